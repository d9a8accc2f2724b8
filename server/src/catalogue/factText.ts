import { NUTRIENTS } from '@scanner/domain';

import type { ProductFacts } from '../products/facts';

/** The facts that one cell of the same name holds. */
export const CELL_FACTS = [
  'name',
  'kind',
  'brand',
  'packaging',
  'format',
  'ingredients',
  'allergens',
  'traces',
  'additives',
  'labels',
  'categories',
  'nutriScore',
  'nova',
  'nutritionPer',
  'serving',
  ...NUTRIENTS,
] as const;

export const SHOWN_FACTS = [
  ...CELL_FACTS,
  'makerName',
  'countries',
  'popularity',
  'pageUrl',
  'pagePath',
] as const;
export type ShownFact = (typeof SHOWN_FACTS)[number];

/** As a spreadsheet's cell would give it. */
export function factAsText(value: ProductFacts[ShownFact]): string {
  if (Array.isArray(value)) return value.join(', ') || 'none';
  if (typeof value === 'object')
    return 'below' in value ? `< ${value.below}` : `${value.amount} ${value.unit}`;
  return value === 'notApplicable' ? 'not applicable' : String(value ?? '');
}
