import type { Cells } from './columns';

/** Ours in English, ours in French, then other usual ones and Open Food Facts' own. */
export const PRODUCT_HEADINGS = {
  barcode: ['barcode', 'code-barres', 'code-barre', 'ean', 'ean13', 'code ean', 'gtin', 'code'],
  name: ['name', 'nom', 'product_name', 'nom du produit', 'produit', 'product', 'désignation', 'libellé'],
  brand: ['brand', 'marque'],
  maker: ['maker', 'fabricant', 'manufacturer', 'producteur'],
  kind: ['kind', 'type', 'product_type'],
  packaging: ['packaging', 'emballage', 'conditionnement'],
  format: ['format', 'contenance', 'poids net', 'quantity', 'quantité'],
  ingredients: ['ingredients', 'ingredients_text'],
  allergens: ['allergens', 'allergènes'],
  traces: ['traces'],
  additives: ['additives_tags', 'additives', 'additifs'],
  labels: ['labels'],
  nutriScore: ['nutri_score', 'nutriscore_grade', 'nutrition_grade_fr'],
  nova: ['nova', 'nova_group'],
  storeUrl: ['store_url', 'boutique'],
  energyKcal: ['energy_kcal', 'énergie_kcal', 'energy-kcal_100g', 'kcal'],
  energyKj: ['energy_kj', 'énergie_kj', 'energy_100g', 'energy-kj_100g'],
  fat: ['fat', 'matières grasses', 'lipides', 'fat_100g'],
  saturates: ['saturates', 'acides gras saturés', 'dont acides gras saturés', 'saturated-fat_100g'],
  carbohydrate: ['carbohydrate', 'glucides', 'carbohydrates', 'carbohydrates_100g'],
  sugars: ['sugars', 'sucres', 'dont sucres', 'sugars_100g'],
  fibre: ['fibre', 'fibres', 'fiber', 'fiber_100g'],
  protein: ['protein', 'protéines', 'proteins', 'proteins_100g'],
  salt: ['salt', 'sel', 'salt_100g'],
  nutritionPer: ['nutrition_data_per'],
  brands: ['brands', 'marques'],
  brandOwner: ['brand_owner'],
  allergenTags: ['allergens_tags'],
  traceTags: ['traces_tags'],
  labelTags: ['labels_tags'],
  sourcePage: ['url'],
  modifiedAt: ['last_modified_t'],
} as const;

export type ProductField = keyof typeof PRODUCT_HEADINGS;
export type ProductCells = Cells<ProductField>;

/** An export has none of these. */
export const SPREADSHEET_ONLY_FIELDS = ['maker', 'storeUrl'] as const;
