import type { AvoidVerdict } from '../types/avoid';
import type { Contents, Substance } from '../types/contents';
import { overlaps } from './textRuns';

export const isFlagged = ({ findings }: Substance): boolean => findings[0]?.tone === 'caution';

/** A kit repeats ingredients in each of its parts. */
export function distinctCosmetics({ cosmeticLists }: Contents): Substance[] {
  const items = cosmeticLists.flatMap((list) => list.items);
  return [...new Map(items.map((item) => [item.choice.key, item])).values()];
}

/** By its own name, or as part of something avoided: almond oil, for nuts. */
export const isAvoided = ({ choice, ranges }: Substance, verdict: AvoidVerdict | null): boolean =>
  (verdict?.matches ?? []).some(
    ({ key, words }) =>
      key === choice.key || words.some((word) => ranges.some((range) => overlaps(word, range))),
  );
