import { lazy } from '../../caching';
import { foldText } from '../../rules/text';
import { isOneEditApart } from '../text/spelling';
import { entriesOf, rowsOf } from '../text/tables';
import { COSMETIC_SYNONYMS } from './synonyms';

/** A name as it is compared: "Peg - 100 Stearate" and "PEG-100 stearate" are the same. */
export function compactName(name: string): string {
  return foldText(name)
    .replace(/[^a-z0-9]/g, '')
    .replaceAll('sulph', 'sulf');
}

/** In shorter names, and in those with a number, one character makes another substance. */
const MISSPELLABLE = /^[a-z]{12,}$/;

/** For compact names. Ethyl and methyl, or sulfate and sulfite, are one letter apart and no misspellings. */
export function isMisspelling(name: string, known: string): boolean {
  return (
    isOneEditApart(name, known) &&
    MISSPELLABLE.test(name) &&
    known.startsWith(name.slice(0, 3)) &&
    known.endsWith(name.slice(-3)) &&
    name.replaceAll('m', '') !== known.replaceAll('m', '')
  );
}

const inciBySynonym = lazy(
  () =>
    new Map(
      [...rowsOf(COSMETIC_SYNONYMS)].flatMap(([inci, [synonyms = '']]) =>
        entriesOf(synonyms).map((synonym) => [compactName(synonym), inci] as const),
      ),
    ),
);

/** Scans of labels read "CI" as "Cl" or "C1". */
const COLOUR_INDEX = /\bc\.?[il1]\.?[\s-]?(\d{5})\b/g;
const BRACKETS = /[([]([^()[\]]*)[)\]]/g;
const MARKS = /[*°†¹²³_]|\d{1,3}(?:[.,]\d+)? ?%|\bf?d ?& ?c\b|\blake\b/g;

function inciName(name: string): string {
  const tidy = name.replace(/\s+/g, ' ').replace(/^[ .]+|[ .]+$/g, '');
  return inciBySynonym().get(compactName(tidy)) ?? tidy;
}

/** The names that one item may be known by, likeliest first. Labels add translations in brackets and after slashes. */
export function namesOfItem(item: string): string[] {
  const name = foldText(item).replace(MARKS, '');
  const colours = [...name.matchAll(COLOUR_INDEX)].map(([, number]) => `ci ${number}`);
  const unbracketed = name.replace(BRACKETS, ' ');
  const bracketed = [...name.matchAll(BRACKETS)].flatMap(([, inside = '']) => inside.split(', '));
  // "Dimethicone/Vinyl Dimethicone Crosspolymer" is one substance, and not another name for dimethicone.
  const alternatives = /polymer|glyceride/.test(name) ? [] : unbracketed.split('/');
  return [...new Set([...colours, unbracketed, ...alternatives, ...bracketed].map(inciName))].filter(Boolean);
}

/** An ingredient's name in "What I avoid". */
export function cosmeticKey(item: string): string {
  const [first = '', ...others] = namesOfItem(item);
  // Both halves of "Aqua/Water" come to one name.
  return first.includes('/') && others.length === 1 ? (others[0] ?? first) : first;
}
