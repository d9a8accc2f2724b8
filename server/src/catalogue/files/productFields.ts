import type { Cells } from './columns';
import type { Layout } from './spreadsheet';

const names = (list: string): string[] => list.split(' | ');

/** Ours in English, ours in French, then other usual ones and Open Food Facts' own. */
export const PRODUCT_HEADINGS = {
  barcode: names('barcode | code-barres | code-barre | ean | ean13 | code ean | gtin | code'),
  name: names(
    'name | nom | product_name | nom du produit | produit | product | désignation | libellé | product_name_fr',
  ),
  frenchName: names('product_name_fr'),
  genericName: names('generic_name | dénomination générique | generic_name_fr'),
  brand: names('brand | marque'),
  brands: names('brands | marques | brands_fr | brands_en'),
  maker: names('maker | fabricant | manufacturer | producteur'),
  brandOwner: names('brand_owner | propriétaire de la marque'),
  kind: names('kind | type | product_type'),
  packaging: names('packaging | emballage | conditionnement | conditionnements'),
  packagingParts: names('packaging_fr | packaging_en | packaging_tags'),
  format: names('format | contenance | poids net | quantity | quantité'),
  ingredients: names('ingredients | ingredients_text | liste des ingrédients | ingredients list'),
  frenchIngredients: names('ingredients_text_fr'),
  allergens: names('allergens | allergènes'),
  allergenTags: names('allergens_tags | allergens_fr | allergens_en'),
  traces: names('traces'),
  traceTags: names('traces_tags | traces_fr | traces_en'),
  additives: names('additives_tags | additives | additifs'),
  labels: names('labels | labels_fr | labels_en'),
  labelTags: names('labels_tags'),
  categories: names('categories_tags | categories | category | catégorie | categories_fr | main_category_fr'),
  countries: names('countries_tags | countries | pays de vente | countries_fr | countries_en'),
  popularity: names('unique_scans_n'),
  nutriScore: names('nutri_score | nutriscore_grade | nutrition_grade_fr'),
  nova: names('nova | nova_group | groupe nova'),
  storeUrl: names('store_url | boutique'),
  energyKcal: names('energy_kcal | énergie_kcal | energy-kcal_100g | kcal'),
  energyKj: names('energy_kj | énergie_kj | energy_100g | energy-kj_100g'),
  fat: names('fat | matières grasses | lipides | fat_100g'),
  saturates: names(
    'saturates | acides gras saturés | dont acides gras saturés | saturated fat | saturated-fat_100g',
  ),
  carbohydrate: names('carbohydrate | glucides | carbohydrates | carbohydrates_100g'),
  sugars: names('sugars | sucres | dont sucres | sugars_100g'),
  fibre: names('fibre | fibres | fiber | fibres alimentaires | fiber_100g'),
  protein: names('protein | protéines | proteins | proteins_100g'),
  salt: names('salt | sel | salt_100g'),
  nutritionPer: names('nutrition_data_per | valeurs pour'),
  serving: names("serving_size | portion | taille d'une portion | serving"),
  // These two explain an energy value that the other amounts do not.
  alcohol: names('alcohol | alcool | alcohol_100g'),
  polyols: names('polyols | polyols_100g'),
  // No label gives these two, so a row that has them holds estimates.
  galactose: names('galactose_100g'),
  phylloquinone: names('phylloquinone_100g'),
  sourcePage: names('url'),
  frontPhoto: names('image_front_url | image_url'),
  modifiedAt: names('last_modified_t | last_modified_datetime'),

  // Only the layouts below, or the JSONL dump, have the rest.
  frontPhotoAngle: [],
  otherBarcode: [],
  netWeight: [],
  volume: [],
  rowLabel: [],
  handle: [],
  id: [],
  sku: [],
  parent: [],
  option1: [],
  option2: [],
  option3: [],
} satisfies Record<string, string[]>;

export type ProductField = keyof typeof PRODUCT_HEADINGS;
export type ProductCells = Cells<ProductField>;

/** An export has none of these. */
export const SPREADSHEET_ONLY_FIELDS = ['maker', 'storeUrl'] as const;

/** In a shop, "Quantity" is the stock, and "Type" and "Categories" are the shop's own. */
const SHOP_HEADINGS = {
  format: names('format | contenance | poids net'),
  kind: names('kind'),
  categories: [],
};

export const PRODUCT_LAYOUTS: Record<string, Layout<ProductField>> = {
  shopify: {
    recognisedBy: names('handle | url handle'),
    headings: {
      ...SHOP_HEADINGS,
      barcode: ['variant barcode', ...PRODUCT_HEADINGS.barcode],
      name: ['title', ...PRODUCT_HEADINGS.name],
      brand: names('brand | marque | vendor'),
      handle: names('handle | url handle'),
      option1: names('option1 value'),
      option2: names('option2 value'),
      option3: names('option3 value'),
    },
  },
  wooCommerce: {
    recognisedBy: names('GTIN, UPC, EAN, or ISBN | GTIN, UPC, EAN ou ISBN | in stock? | en stock ? | ugs'),
    headings: {
      ...SHOP_HEADINGS,
      barcode: ['GTIN, UPC, EAN, or ISBN', 'GTIN, UPC, EAN ou ISBN', ...PRODUCT_HEADINGS.barcode],
      id: names('id'),
      sku: names('sku | ugs'),
      parent: names('parent'),
      option1: names("attribute 1 value(s) | valeur(s) de l'attribut 1"),
      option2: names("attribute 2 value(s) | valeur(s) de l'attribut 2"),
      option3: names("attribute 3 value(s) | valeur(s) de l'attribut 3"),
    },
  },
  prestaShop: {
    recognisedBy: names(
      'url rewritten | url réécrite | minimal quantity | quantité minimale | price tax excluded',
    ),
    headings: { ...SHOP_HEADINGS, otherBarcode: names('upc') },
  },
  producersTemplate: {
    recognisedBy: names('identifiant produit du producteur | langue principale | main language'),
    headings: {
      // Its first column has no heading, and marks the rows of help.
      rowLabel: [''],
      // Its "Producteur" is a sentence with an address, which must not enrol a maker.
      maker: [],
      format: names('quantité | quantity'),
      netWeight: names('poids net | net weight'),
      volume: names('volume'),
      countries: names('pays | countries'),
      storeUrl: names('lien vers la page du produit sur le site officiel du fabricant'),
    },
  },
};
