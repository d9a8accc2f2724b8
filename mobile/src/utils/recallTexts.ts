import { checkLot, foldText } from '@scanner/domain';
import type { TFunction } from 'i18next';

import type { Formats } from '../i18n/formats';
import type { RecallWarning } from '../types/recall';

/** RappelConso offers these six instructions and no other. */
const INSTRUCTIONS = new Map(
  Object.entries({
    'ne plus consommer': 'stopEating',
    'ne plus utiliser le produit': 'stopUsing',
    'rapporter le produit au point de vente': 'takeBack',
    'contacter le point de vente': 'contactShop',
    'contacter le service consommateur': 'contactCustomerService',
    'detruire le produit': 'destroy',
  } as const),
);

/** Any other instruction stays as the notice wrote it. */
export function translateAdvice(advice: string[], t: TFunction): string[] {
  return advice.map((text) => {
    const instruction = INSTRUCTIONS.get(foldText(text));
    return instruction ? t(`recall.instructions.${instruction}`) : text;
  });
}

export interface BannerTexts {
  headline: string;
  /** Why the match is uncertain, or that the recall has ended. */
  remarks: string[];
  /** What the notice says about the lot in hand. */
  verdict: string | null;
  isLotNamed: boolean;
}

/** `packLot` is the lot read from the pack's code. It never takes the warning away. */
export function bannerTexts(
  { recall, match, phase }: RecallWarning,
  packLot: string | undefined,
  t: TFunction,
  formats: Formats,
): BannerTexts {
  // A notice without lots can concern any pack, so it must not be said to leave this one out.
  const namesLots = recall.lots.some(({ lot }) => lot !== null);
  const verdict = packLot && namesLots ? checkLot(recall.lots, packLot) : null;
  const isLotNamed = verdict === 'named';

  function headline(): string {
    if (match !== 'barcode') return t(match === 'name' ? 'recall.possible' : 'recall.mayBe');
    if (isLotNamed) return t(phase === 'active' ? 'recall.lotIsRecalled' : 'recall.lotWasRecalled');
    if (phase !== 'active') return t('recall.endedBanner');
    return t(recall.lots.length > 0 ? 'recall.banner' : 'recall.recalled');
  }

  const remarks = [
    match === 'name' && t('recall.sameName'),
    match === 'weighedPack' && t('recall.sameLabel'),
    match !== 'barcode' && recall.shops && t('recall.soldAt', { shops: recall.shops }),
    phase !== 'active' && recall.endDate && t('recall.endedOn', { date: formats.day(recall.endDate) }),
  ];
  return {
    headline: headline(),
    remarks: remarks.flatMap((remark) => remark || []),
    verdict: verdict && t(isLotNamed ? 'recall.lotFromCode' : `recall.verdicts.${verdict}`, { lot: packLot }),
    isLotNamed,
  };
}
