import type { Criterion, ProductKind } from '@scanner/domain';

/** All seven for each kind, those that suit it first. */
export const CRITERIA_BY_KIND: Record<ProductKind, Criterion[]> = {
  food: ['taste', 'price', 'texture', 'packaging', 'ecology', 'scent', 'efficacy'],
  beauty: ['efficacy', 'scent', 'texture', 'price', 'packaging', 'ecology', 'taste'],
};
