import { foldText } from '@scanner/domain';

import { memoize } from './memoize';
import { distinct, shortText, splitList } from './text';

const MAX_CATEGORIES = 30;

/** Plain words become a French tag, as they do in Open Food Facts when its taxonomy lacks them. */
const tagOf = memoize((item) => {
  const language = /^[a-z]{2}:/.exec(item)?.[0] ?? 'fr:';
  const words = foldText(shortText(item) ?? '').match(/[\p{L}\p{N}]+/gu);
  return words ? language + words.join('-') : undefined;
});

/** From general to specific. */
export function readCategories(cell: string | undefined): string[] | undefined {
  return distinct(splitList(cell).slice(-MAX_CATEGORIES).map(tagOf), String);
}
