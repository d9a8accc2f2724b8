import type { IngredientFacts } from '@scanner/domain/ingredients';
import type { AvoidChoices } from '@scanner/domain/ingredients/choices';
import { useStore } from 'zustand';

import { haptics } from '../services/device/beeps';
import { ingredientTables } from '../services/ingredients/loadTables';
import { avoidVerdict } from '../services/shopper/avoid';
import type { AvoidChoice, AvoidVerdict } from '../types/avoid';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { useOnNewWarning } from './newWarning';

export const useAvoidChoices = (): AvoidChoices =>
  useStore(useShopper().avoid.value, ({ choices }) => choices);

export function useAvoidToggle(choice: AvoidChoice): { isAvoided: boolean; toggle: () => void } {
  const { avoid } = useShopper();
  const isAvoided = useStore(avoid.value, ({ choices }) =>
    choices[choice.list].some((key) => key === choice.key),
  );
  return { isAvoided, toggle: () => inBackground(avoid.set(choice, !isAvoided)) };
}

export function useAddAvoided(): (choice: AvoidChoice) => Promise<void> {
  const { avoid } = useShopper();
  return (choice) => avoid.set(choice, true);
}

/** Sheets offer "What I avoid" until the shopper has opened or dismissed it once. */
export function useAvoidOffer(): { isDue: boolean; dismiss: () => void } {
  const { avoid } = useShopper();
  return {
    isDue: useStore(avoid.value, ({ wasOffered }) => !wasOffered),
    dismiss: () => inBackground(avoid.markOffered()),
  };
}

/** For several products at once. Pass null for one whose ingredients are not on the phone. */
export function useAvoidVerdictOf(): (facts: IngredientFacts | null) => AvoidVerdict | null {
  const choices = useAvoidChoices();
  const tables = useStore(ingredientTables);
  return (facts) => avoidVerdict(facts, choices, tables);
}

/** Null when nothing is avoided, or while there is no product. */
export function useAvoidVerdict(product: IngredientFacts | null | undefined): AvoidVerdict | null {
  const verdictOf = useAvoidVerdictOf();
  return product ? verdictOf(product) : null;
}

export const avoidWarningKey = (verdict: AvoidVerdict | null): string =>
  verdict?.matches.map(({ key }) => key).join() ?? '';

/** Vibrates once, when a match appears. */
export function useAvoidHaptic(verdict: AvoidVerdict | null): void {
  useOnNewWarning(avoidWarningKey(verdict), haptics.avoid);
}
