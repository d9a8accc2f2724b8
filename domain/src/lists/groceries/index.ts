import type { Language } from '../../rules/vocabulary';
import type { AisleTable } from '../aisles';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { pt } from './pt';

/** Everyday groceries by aisle. The tables are model-written. */
export const GROCERIES: Record<Language, AisleTable> = { fr, en, it, de, es, pt, nl };
