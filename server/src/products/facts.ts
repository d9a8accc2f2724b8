import type { DataCredit, NutriScore, Nutrient, Nutrition, ProductKind, Serving } from '@scanner/domain';

/** Where facts and photos come from, the highest-ranking first. `product_facts(p)` merges them in SQL. */
export const LAYERS = ['console', 'supplied', 'open', 'shopper'] as const;
export type Layer = (typeof LAYERS)[number];

/** A label's "< 0.5 g" is `{ below: 0.5 }`. */
export type Amount = number | { below: number };

export const numberOf = (amount: Amount): number => (typeof amount === 'number' ? amount : amount.below);

export const openCreditOf = (kind?: ProductKind): DataCredit =>
  kind === 'beauty' ? 'openBeautyFacts' : 'openFoodFacts';

/** The front photo in Open Food Facts' download. */
export interface FrontPhoto {
  /** Without size and extension: `3` as uploaded, or `front_fr.7` as their site turned and cropped it. */
  name: string;
  /** Degrees clockwise that turn it upright. */
  angle?: number;
}

/**
 * What one source says about a product. A fact that it lacks is absent, never null, and the shape is
 * flat, so that `older || newer` in SQL merges two of these without blanking anything.
 */
export interface ProductFacts extends Partial<Record<Nutrient, Amount>> {
  name?: string;
  kind?: ProductKind;
  brand?: string;
  makerName?: string;
  /** What makers are matched against: every brand of the row, and its maker's folded name. */
  brandKeys?: string[];
  makerKey?: string;
  packaging?: string;
  format?: string;
  nutriScore?: NutriScore | 'notApplicable';
  nova?: number;
  /** Always set together with its marks. */
  ingredients?: string;
  ingredientMarks?: [start: number, end: number][];
  /** An empty list is a maker's "none". */
  allergens?: string[];
  traces?: string[];
  additives?: string[];
  labels?: string[];
  nutritionPer?: Nutrition['per'];
  serving?: Serving;
  /** Open Food Facts' tags, from general to specific. */
  categories?: string[];
  /** Where it is sold, as ISO 3166 codes in lower case. */
  countries?: string[];
  /** How many people scanned it with the source's own app. */
  popularity?: number;
  frontPhoto?: FrontPhoto;
  pageUrl?: string;
  /** The product's page in its maker's store, such as `/products/miel`. */
  pagePath?: string;
  credit?: DataCredit;
  updatedOn?: string;
  /** Shown only where no layer has the fact itself, such as a brand standing in for a missing name. */
  fallback?: Pick<ProductFacts, 'name' | 'categories'>;
}

/** A maker can also clear a fact: null hides what the lower layers say. */
export type ConsoleFacts = { [Fact in keyof ProductFacts]?: ProductFacts[Fact] | null };

/** Only the operator's files decide who a product belongs to. */
export function withoutMakerLinks(facts: ConsoleFacts): ConsoleFacts {
  return { ...facts, makerName: undefined, makerKey: undefined, brandKeys: undefined };
}

export type ConsoleAuthors = Partial<Record<keyof ProductFacts, { author: string; at: string }>>;
