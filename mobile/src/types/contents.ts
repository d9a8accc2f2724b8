import type { Finding, LabelConflict, Span } from '@scanner/domain/ingredients';

import type { AvoidChoice } from './avoid';

export type TextRange = Pick<Span, 'start' | 'end'>;

/** An additive or a cosmetic ingredient, explained in the app's language. */
export interface Substance {
  title: string;
  plainName: string | null;
  role: string | null;
  explanation: string | null;
  /** Most important first. */
  findings: Finding[];
  choice: AvoidChoice;
  /** Where the ingredient text names it. */
  ranges: TextRange[];
}

/** Each allergen once, under its strongest evidence. */
export interface AllergenEvidence {
  declared: string[];
  named: string[];
  traces: string[];
}

/** What a product's label says, read with today's rules. */
export interface Contents {
  /** False without a text, or in a language that the app cannot read: finding nothing then proves nothing. */
  isReadable: boolean;
  allergens: AllergenEvidence;
  allergenRanges: TextRange[];
  additives: Substance[];
  /** A kit has a list for each part. Empty for food, and for a text that is no list. */
  cosmeticLists: { title: string | null; items: Substance[] }[];
  /** Directions and footnotes that were copied with a cosmetic's list. */
  notes: string[];
  /** The product's labels, with the translations that the tables have. */
  labelNames: Map<string, string>;
  conflicts: LabelConflict[];
}
