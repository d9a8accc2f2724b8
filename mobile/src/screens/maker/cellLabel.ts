import { type CellField, type Nutrient, NUTRIENTS } from '@scanner/domain';
import type { ParseKeys, TFunction } from 'i18next';

import { isOneOf } from '../../utils/productText';

const LABELS: Partial<Record<string, ParseKeys>> = {
  name: 'editor.name',
  brand: 'editor.brand',
  kind: 'unknown.kind',
  packaging: 'editor.packaging',
  format: 'editor.format',
  ingredients: 'sheet.ingredients',
  allergens: 'sheet.allergens',
  traces: 'editor.mayContain',
  additives: 'sheet.additives',
  labels: 'sheet.labels',
  nutriScore: 'sheet.nutriScore',
  nova: 'editor.nova',
  nutritionPer: 'editor.amountsPer',
  serving: 'editor.serving',
  storeUrl: 'maker.pageUrl',
  pageUrl: 'maker.pageUrl',
} satisfies Record<Exclude<CellField, Nutrient> | 'pageUrl', ParseKeys>;

export function cellValue(field: string, value: string, t: TFunction): string {
  return field === 'kind' && (value === 'food' || value === 'beauty') ? t(`unknown.${value}`) : value;
}

export function cellLabel(field: string, t: TFunction): string {
  if (isOneOf(NUTRIENTS, field))
    return `${t(`nutrient.${field}`)} (${field === 'energyKcal' ? 'kcal' : 'g'})`;
  const label = LABELS[field];
  return label ? t(label) : field;
}
