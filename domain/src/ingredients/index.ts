export { additiveCode, mergeAdditives } from './additives/codes';
export type { AdditiveWord } from './additives/findAdditives';
export { type DeclaredAllergens, readAllergenCell } from './allergens/declared';
export type { AllergenWord } from './allergens/findAllergens';
export { type IngredientFacts, type IngredientReading, readIngredients } from './readIngredients';
export type { Span } from './text/words';
