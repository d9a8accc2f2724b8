import type { AisleTable } from './aisles';

// The tags are those of Open Food Facts' category taxonomy, without their language. The aisles are model-labelled.

/** How a product is kept, or who it is for, decides before what it is: frozen peas are not with the vegetables. */
export const OVERRIDING_CATEGORIES: Partial<AisleTable> = {
  frozen: `frozen-foods, frozen-desserts, ice-creams-and-sorbets, ice-creams, surgeles`,
  baby: `baby-foods, baby-milks, diapers`,
  pets: `pet-food, cat-food, dog-food`,
  pantry: `canned-vegetables, canned-fishes, canned-meals, canned-legumes, canned-fruits, canned-meats`,
};

export const CATEGORIES: Partial<AisleTable> = {
  produce: `fresh-fruits, fresh-vegetables, leaf-salads, fresh-aromatic-plants`,
  bakery: `breads, viennoiseries, brioches, pastries, crepes-and-galettes, sweet-pies`,
  meat: `meats, poultries, sausages, fishes, crustaceans, mollusc, meat-preparations`,
  deli: `prepared-meats, hams, cured-sausages, dry-sausages, smoked-fishes, surimi, rillettes,
    terrines, foies-gras, hummus, meat-alternatives, meat-analogues, tofu, sandwiches,
    pizzas-pies-and-quiches, prepared-salads, tabbouleh, grated-carrots, cold-soups, pie-dough,
    fresh-pastas, refrigerated-meals, fresh-meals`,
  dairy: `dairies, milks, cheeses, yogurts, creams, butters, margarines, eggs, dairy-desserts,
    dairy-drinks, dairy-substitutes, milk-substitutes, plant-based-milk-alternatives,
    non-dairy-desserts, cheese-spreads`,
  pantry: `pastas, noodles, rices, cereal-grains, cereal-semolinas, pulses, lentils, soups,
    mashed-potatoes, tomato-purees, tomato-pastes, coconut-milks-and-creams`,
  condiments: `condiments, sauces, vegetable-oils, olive-oils, vinegars, salts, spices, mustards, pickles,
    broths`,
  baking: `flours, sugars, sweeteners, yeast, cooking-helpers, pastry-helpers, dessert-mixes, starches,
    bread-crumbs, agave-syrups`,
  breakfast: `breakfast-cereals, mueslis, cereal-flakes, sweet-spreads, jams, honeys, hazelnut-spreads,
    nut-butters, peanut-butters, oilseed-purees, maple-syrups, rusks, toasts, crispbreads,
    toasted-bread-rolls, puffed-cereal-cakes, coffees, teas, herbal-teas, instant-beverages,
    cocoa-and-chocolate-powders, pates-a-tartiner`,
  sweets: `biscuits-and-cakes, biscuits, cakes, chocolates, confectioneries, candies, bars,
    cereal-bars, compotes, gingerbreads, biscuits-et-gateaux`,
  snacks: `salty-snacks, appetizers, crisps, crackers, nuts, peanuts, olives, dried-fruits, tapenades,
    popcorn`,
  drinks: `waters, sodas, carbonated-drinks, juices-and-nectars, fruit-juices, fruit-based-beverages,
    iced-teas, flavoured-syrups, energy-drinks, alcoholic-beverages, beers, wines, ciders`,
  cleaning: `detergents, laundry-detergents`,
};

/** Too wide to trust, unless nothing else is known. */
export const BROAD_CATEGORIES: Partial<AisleTable> = {
  produce: `fruits, vegetables, potatoes, mushrooms`,
  meat: `meats-and-their-products, seafood`,
  deli: `meals, salted-spreads, fish-preparations`,
  dairy: `desserts, spreadable-fats`,
  pantry: `canned-foods, dried-products, cereals-and-potatoes, legumes-and-their-products, seeds,
    groceries, fruits-and-vegetables-based-foods`,
  condiments: `fats`,
  baking: `food-additives`,
  breakfast: `breakfasts, spreads, hot-beverages, petit-dejeuners`,
  sweets: `sweet-snacks, cocoa-and-its-products, snacks-sucres`,
  snacks: `snacks, nuts-and-their-products`,
  drinks: `beverages, syrups`,
};
