import type { DataCredit, NutriScore, Nutrient, Nutrition, ProductKind } from '@scanner/domain';

/**
 * What one source says about a product. A fact that it lacks is absent, never null, and the shape is
 * flat, so that `older || newer` in SQL merges two of these without blanking anything.
 */
export interface ProductFacts extends Partial<Record<Nutrient, number>> {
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
  allergens?: string[];
  traces?: string[];
  additives?: string[];
  labels?: string[];
  nutritionPer?: Nutrition['per'];
  pageUrl?: string;
  credit?: DataCredit;
  updatedOn?: string;
}
