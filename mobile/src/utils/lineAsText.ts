import type { TFunction } from 'i18next';

import type { ProductLine } from '../types/sheet';
import { joinDetails } from './productText';

/** A product as a message names it, so that it makes sense without the link. */
export function lineAsText({ name, detail, recalled }: ProductLine, t: TFunction, quantity = 1): string {
  const text = joinDetails(quantity > 1 ? `${quantity} × ${name}` : name, !name.includes(detail) && detail);
  return recalled ? `${text} (${t('share.recalled')})` : text;
}
