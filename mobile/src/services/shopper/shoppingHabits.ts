import { type Aisle, aisle, lastAskedAt } from '@scanner/domain';
import { z } from 'zod';

import type { ListEntry } from '../../types/list';
import { createSubjectIndex, type Subject } from '../../utils/listEntries';
import type { KeyValueStore } from '../storage/keyValueStore';
import { createSavedValue, type SavedValue } from '../storage/savedValue';

const MOST_REMEMBERED = 300;

const subject = z.object({ barcode: z.string().nullable(), text: z.string().nullable() });

/** Each list has its latest first, and the oldest are forgotten. */
const habits = z.object({
  cleared: z.array(subject.extend({ times: z.number() })).default([]),
  movedToAisle: z.array(subject.extend({ aisle })).default([]),
  warnedEntries: z.array(z.string()).default([]),
  /** The aisles that the shopper's walk starts with. The others follow in their usual order. */
  firstAisles: z.array(aisle).default([]),
});
export type Habits = z.infer<typeof habits>;

/** The shopper's aisle choices and past purchases. They are stored only on the phone. */
export interface ShoppingHabits extends SavedValue<Habits> {
  countCleared: (entries: Subject[]) => Promise<void>;
  rememberAisle: (entry: Subject, aisle: Aisle) => Promise<void>;
  toggleFirstAisle: (aisle: Aisle) => Promise<void>;
  /** Whether a recall has interrupted this entry's tick since it was last asked for. */
  wasWarned: (entry: ListEntry) => boolean;
  markWarned: (entry: ListEntry) => Promise<void>;
}

const warningKey = (entry: ListEntry): string => `${entry.key} ${lastAskedAt(entry)}`;

export function createShoppingHabits(storage: KeyValueStore): ShoppingHabits {
  const saved = createSavedValue(storage, 'shoppingHabits', habits, habits.parse({}));

  const updateList = <Name extends keyof Habits>(
    name: Name,
    next: (list: Habits[Name]) => Habits[Name],
  ): Promise<void> => saved.update((all) => ({ ...all, [name]: next(all[name]).slice(0, MOST_REMEMBERED) }));

  return {
    ...saved,

    async countCleared(entries) {
      if (entries.length === 0) return;
      await updateList('cleared', (cleared) => {
        const earlier = entries.map(createSubjectIndex(cleared).find);
        const counted = entries.map(({ barcode, text }, at) => ({
          barcode,
          text,
          times: (earlier[at]?.times ?? 0) + 1,
        }));
        return [...counted, ...cleared.filter((item) => !earlier.includes(item))];
      });
    },

    rememberAisle: ({ barcode, text }, aisle) =>
      updateList('movedToAisle', (moved) => {
        const earlier = createSubjectIndex(moved).find({ barcode, text });
        return [{ barcode, text, aisle }, ...moved.filter((item) => item !== earlier)];
      }),

    toggleFirstAisle: (aisle) =>
      updateList('firstAisles', (first) =>
        first.includes(aisle) ? first.filter((other) => other !== aisle) : [...first, aisle],
      ),

    wasWarned: (entry) => saved.value.getState().warnedEntries.includes(warningKey(entry)),
    markWarned: (entry) => updateList('warnedEntries', (keys) => [...new Set([warningKey(entry), ...keys])]),
  };
}
