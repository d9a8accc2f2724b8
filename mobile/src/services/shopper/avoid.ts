import type { IngredientFacts } from '@scanner/domain/ingredients';
import { type AvoidChoices, avoidChoices, hasChoices, NO_CHOICES } from '@scanner/domain/ingredients/choices';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { AvoidChoice, AvoidVerdict } from '../../types/avoid';
import { inBackground } from '../../utils/tasks';
import { type IngredientTables, loadIngredientTables } from '../ingredients/loadTables';
import type { KeyValueStore } from '../storage/keyValueStore';
import { createSavedValue } from '../storage/savedValue';

const savedAvoid = z.object({ choices: avoidChoices, wasOffered: z.boolean() });

/** "What I avoid" is health data. It is given storage alone, so that it cannot reach the outbox or a request. */
export interface Avoid {
  value: StoreApi<z.infer<typeof savedAvoid>>;
  load: () => Promise<void>;
  set: (choice: AvoidChoice, isAvoided: boolean) => Promise<void>;
  markOffered: () => Promise<void>;
}

export function createAvoid(storage: KeyValueStore): Avoid {
  const saved = createSavedValue(storage, 'avoid', savedAvoid, { choices: NO_CHOICES, wasOffered: false });
  return {
    value: saved.value,
    async load() {
      if (hasChoices((await saved.load()).choices)) inBackground(loadIngredientTables());
    },
    set: ({ list, key }, isAvoided) =>
      saved.update(({ choices }) => {
        const others = choices[list].filter((chosen) => chosen !== key);
        return { choices: { ...choices, [list]: isAvoided ? [...others, key] : others }, wasOffered: true };
      }),
    markOffered: () =>
      saved.update((current) => (current.wasOffered ? current : { ...current, wasOffered: true })),
  };
}

const UNCHECKED: AvoidVerdict = { matches: [], missing: 'unchecked' };
/** Rows are drawn again at each tick, and reading a label each time would slow a list. */
const verdicts = new WeakMap<IngredientFacts, { choices: AvoidChoices; verdict: AvoidVerdict }>();

/** Null when nothing is avoided. `facts` is null for a product whose ingredients are not on the phone. */
export function avoidVerdict(
  facts: IngredientFacts | null,
  choices: AvoidChoices,
  tables: IngredientTables | null,
): AvoidVerdict | null {
  if (!hasChoices(choices)) return null;
  if (!facts || !tables) return UNCHECKED;
  const known = verdicts.get(facts);
  if (known?.choices === choices) return known.verdict;
  const verdict: AvoidVerdict = tables.checkAvoided(facts, choices);
  if (facts.kind === 'beauty')
    verdict.plainNameOf = (word, language) => tables.explainCosmetic(word, language).plainName;
  verdicts.set(facts, { choices, verdict });
  return verdict;
}
