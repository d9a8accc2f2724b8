import type { RecallLot } from '@scanner/domain';
import type { TFunction } from 'i18next';

import type { Formats } from '../i18n/formats';

/** One line for each distinct lot, such as "Lot L42A · best before 31 Mar 2027". */
export function describeLots(lots: RecallLot[], t: TFunction, formats: Formats): string[] {
  const lines = lots.map(({ lot, dateKind, from, to }) => {
    const date = [...new Set([from, to])]
      .flatMap((day) => (day === null ? [] : formats.day(day)))
      .join(' – ');
    // The feed also writes phrases there, such as "tous les lots".
    const name = lot !== null && /\blots?\b/i.test(lot) ? lot : lot && t('recall.lot', { lot });
    return [name, date && t(`recall.${dateKind ?? 'other'}`, { date })].filter(Boolean).join(' · ');
  });
  return [...new Set(lines)].filter(Boolean);
}
