import { z } from 'zod';

import { ALLERGENS } from '../../rules/vocabulary';

export const AVOID_GROUPS = [
  'pork',
  'meatAndFish',
  'animalProducts',
  'palmOil',
  'alcohol',
  'fragranceAllergens',
] as const;
export type AvoidGroup = (typeof AVOID_GROUPS)[number];

/** "What I avoid". This is health data: it stays on the phone and is in no request. */
export const avoidChoices = z.object({
  allergens: z.array(z.enum(ALLERGENS)).default([]),
  groups: z.array(z.enum(AVOID_GROUPS)).default([]),
  /** E numbers. */
  additives: z.array(z.string()).default([]),
  /** INCI names, as `cosmeticKey` gives them. */
  cosmetics: z.array(z.string()).default([]),
  words: z.array(z.string()).default([]),
});
export type AvoidChoices = z.infer<typeof avoidChoices>;

export const NO_CHOICES: AvoidChoices = {
  allergens: [],
  groups: [],
  additives: [],
  cosmetics: [],
  words: [],
};

export function hasChoices({ allergens, groups, additives, cosmetics, words }: AvoidChoices): boolean {
  return [allergens, groups, additives, cosmetics, words].some((chosen) => chosen.length > 0);
}
