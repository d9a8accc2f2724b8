import { lotsOf, type RecallLot, toBarcodeKey } from '@scanner/domain';

import type { ProductsQuality } from './feed/identification';
import type { RecallNotice } from './tables';

export interface Revision {
  stored: RecallNotice;
  incoming: RecallNotice;
  products: ProductsQuality;
  /** The incoming version is above the stored one. */
  isNewer: boolean;
  /** An older release stored it, and may have read it wrong. */
  isRepair: boolean;
  /** It is understood, is above the last version that named every stored barcode, and is part of a trusted read. */
  canWithdraw: boolean;
}

const isBlank = (value: unknown): boolean => (Array.isArray(value) ? value.length === 0 : !value);

/** A renamed or emptied column must not erase what a notice said. An end date may go: the recall then holds. */
function withStoredTexts({ stored, incoming }: Revision): RecallNotice {
  const given = Object.entries(incoming).filter(([, value]) => !isBlank(value));
  const notice = { ...incoming, ...stored, ...Object.fromEntries(given), endDate: incoming.endDate };
  return incoming.productName === '' ? { ...notice, title: stored.title } : notice;
}

const describeLot = ({ lot, dateKind, from, to }: RecallLot): string =>
  JSON.stringify([lot, dateKind, from, to]);

/** Lots are only added, since a missing one would tell its owner that the notice does not list it. */
function withStoredLots({ stored, incoming, products, isNewer }: Revision): RecallLot[] {
  const isTrusted = products === 'understood' || isNewer;
  const isAboutNewProduct = ({ barcode }: RecallLot): boolean =>
    !stored.lots.some((lot) => lot.barcode === barcode);
  // Such a lot would be shown with every product of the notice.
  const hasLostItsBarcode = ({ barcode }: RecallLot): boolean =>
    barcode === null && stored.barcodes.some((key) => !incoming.barcodes.includes(key));
  const added = incoming.lots.filter(
    (lot) => (isTrusted || isAboutNewProduct(lot)) && !hasLostItsBarcode(lot),
  );
  return [
    ...new Map([...stored.lots, ...added].map((lot) => [`${lot.barcode}${describeLot(lot)}`, lot])).values(),
  ];
}

/** The notice to store when the feed gives another form of one that is stored. */
export function reviseNotice(revision: Revision): RecallNotice {
  const { stored, incoming, products, isNewer, isRepair, canWithdraw } = revision;
  if (canWithdraw && isNewer) return incoming;

  const notice = withStoredTexts(revision);
  const lacking = stored.barcodes.filter((barcode) => !incoming.barcodes.includes(barcode));
  // A notice with one mistyped code is never fully understood, and its other lots must still be correctable.
  const namesEverything = products === 'partial' && lacking.length === 0 && incoming.lots.length > 0;
  // At the same version, only a lot that was mistaken for a barcode may go.
  const isLot = (key: string): boolean => incoming.lots.some(({ lot }) => toBarcodeKey(lot ?? '') === key);
  if ((canWithdraw && (!isRepair || lacking.every(isLot))) || (namesEverything && (isNewer || isRepair)))
    return { ...notice, barcodes: incoming.barcodes, lots: incoming.lots };

  return {
    ...notice,
    barcodes: [...new Set([...stored.barcodes, ...incoming.barcodes])],
    lots: withStoredLots(revision),
  };
}

/** The barcodes whose shoppers must hear again: the risk has changed, or their own product's lots. */
export function revisedBarcodes(before: RecallNotice, after: RecallNotice): string[] {
  const lotsIn = (notice: RecallNotice, barcode: string): string =>
    [...new Set(lotsOf(notice, barcode).map(describeLot))].sort().join();
  return after.barcodes.filter(
    (barcode) => before.risk !== after.risk || lotsIn(before, barcode) !== lotsIn(after, barcode),
  );
}
