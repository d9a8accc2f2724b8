import { lazy } from '../../caching';
import { withoutNegated } from '../text/negations';
import { findPhrases, indexPhrases } from '../text/phrases';
import { rowsOf } from '../text/tables';
import { spanOf, splitWords } from '../text/words';
import type { AdditiveWord } from './findAdditives';
import { ROLE_SYNONYMS } from './roles';
import { ROLE_NAMES } from './texts';

const roleIndex = lazy(() => {
  const names = [...rowsOf(ROLE_NAMES)].map(([role, cells]): [string, string] => [role, cells.join()]);
  return indexPhrases<string>([Object.fromEntries(names), ROLE_SYNONYMS]);
});

/** What may lie between a function and its additives: a space, a colon up to the next comma, or an open bracket. */
const WITHIN_REACH = /^\s*(?::[^,;.:()[\]]*|[([][^;.:()[\]]*)?$/;
const ITEM_DASH = /\s[-–—]\s/;

/** The function that a label gives each additive, by code: E450 raises a cake, but is a ham's stabiliser. */
export function statedRoles(text: string, additives: AdditiveWord[]): Map<string, string> {
  if (additives.length === 0) return new Map();
  const words = splitWords(text);
  const roles = withoutNegated(words, findPhrases(roleIndex(), words))
    .map((hit) => ({ role: hit.meaning, ...spanOf(text, words, hit) }))
    // The "acid" of "citric acid" is no function.
    .filter((role) => !additives.some(({ start, end }) => start <= role.start && role.start < end));

  return new Map(
    additives.flatMap(({ code, start }) => {
      const nearest = roles.filter(({ end }) => end <= start).at(-1);
      const between = text.slice(nearest?.end, start);
      return nearest && WITHIN_REACH.test(between) && !ITEM_DASH.test(between) ? [[code, nearest.role]] : [];
    }),
  );
}
