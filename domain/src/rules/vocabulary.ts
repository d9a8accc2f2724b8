export const APP_NAME = 'Product Scanner';
export const APP_SCHEME = 'productscanner';
/** Where the server serves the app's web build. */
export const APP_PATH = '/app';

export const LANGUAGES = ['fr', 'en', 'it', 'de', 'es', 'pt', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The 14 allergens of EU regulation 1169/2011, by their Open Food Facts names. The app translates these. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soybeans',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame-seeds',
  'sulphur-dioxide-and-sulphites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** The labels that the app translates. Any other is shown in the language supplied. */
export const COMMON_LABELS = [
  'organic',
  'vegan',
  'vegetarian',
  'no-gluten',
  'no-lactose',
  'no-added-sugar',
  'no-preservatives',
  'no-colorings',
  'no-palm-oil',
  'no-gmos',
  'fair-trade',
  'made-in-france',
] as const;
export type CommonLabel = (typeof COMMON_LABELS)[number];

/** In the order of a nutrition table. Energy is in kcal, the others in grams. */
export const NUTRIENTS = [
  'energyKcal',
  'fat',
  'saturates',
  'carbohydrate',
  'sugars',
  'fibre',
  'protein',
  'salt',
] as const;
export type Nutrient = (typeof NUTRIENTS)[number];
