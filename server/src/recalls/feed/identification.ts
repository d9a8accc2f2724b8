import type { RecallLot } from '@scanner/domain';
import { z } from 'zod';

import { barcodesInCell, barcodesInText, labelledBarcodes, withoutLabelledBarcodes } from './barcodes';
import { type Cells, CELLS_PER_PRODUCT, DATE, DATE_KIND, splitProducts } from './productCells';
import { lotWording } from './wording';

/**
 * How well a notice's products were read. Only `understood` ones can take a barcode away. `partial` ones are
 * missing, are free text, or have a code that is no barcode.
 */
export type ProductsQuality = 'understood' | 'partial' | 'unknownShape';

export interface Identification {
  barcodes: string[];
  lots: RecallLot[];
  /** Products whose code is given but is no barcode. */
  badCodes: number;
  quality: ProductsQuality;
}

/** Of a key: its padding, and the digits that one company's products share. */
const COMPANY_PREFIX_LENGTH = 7;

/** The feed's own kind of date and date, still joined by a separator that this release does not know. */
const UNSPLIT_CELLS = /(consommation|minimale|recommandée)\W+\d{4}-\d\d-\d\d|\d{8}.*\Wnon concern/i;

const calendarDay = z.iso.date().regex(/^[12]/);

export function dayOrNull(text: string | undefined): string | null {
  return calendarDay.safeParse(text?.slice(0, 10)).data ?? null;
}

function dateKindOf(label: string): RecallLot['dateKind'] {
  if (/limite de consommation/i.test(label)) return 'useBy';
  return /durabilit|recommand|optimale/i.test(label) ? 'bestBefore' : 'other';
}

function lotOf([, lot = '', dateKind = '', first, last]: Cells): Omit<RecallLot, 'barcode'> | null {
  const [from, to] = [dayOrNull(first), dayOrNull(last)];
  const details = {
    lot: lotWording(withoutLabelledBarcodes(lot)) || null,
    dateKind: (from ?? to) ? dateKindOf(dateKind) : null,
    from,
    to,
  };
  return (details.lot ?? details.dateKind) ? details : null;
}

/** Beside a barcode, a long number in the lot's cell is a lot, unless it is labelled or of the same company. */
function barcodesOf([code = '', lot = '']: Cells): string[] {
  const own = barcodesInCell(code);
  const isSibling = (key: string): boolean =>
    own.some((other) => other.startsWith(key.slice(0, COMPANY_PREFIX_LENGTH)));
  const inLot = barcodesInText(lot).filter((key) => own.length === 0 || isSibling(key));
  return [...new Set([...own, ...labelledBarcodes(lot), ...inLot])];
}

function readProduct(cells: Cells): Identification {
  if (cells.length > CELLS_PER_PRODUCT || UNSPLIT_CELLS.test(`${cells[0]} ${cells[1]}`)) {
    // Which lot goes with which barcode is unknown, and a wrong lot would reassure the wrong shopper.
    const barcodes = [
      ...barcodesInCell(cells[0] ?? ''),
      ...cells.flatMap((cell) => barcodesInText(cell ?? '')),
    ];
    return { barcodes, lots: [], badCodes: 0, quality: 'unknownShape' };
  }
  const [code = '', , dateKind = '', ...dates] = cells;
  const barcodes = barcodesOf(cells);
  const isBadCode = /\d/.test(code) && barcodesInCell(code).length === 0;
  const details = lotOf(cells);
  // "See the attached list" says nothing about which products are meant.
  const isLotAlone = DATE_KIND.test(dateKind) && /\d/.test(cells.join());
  const quality = !isBadCode && (barcodes.length > 0 || isLotAlone) ? 'understood' : 'partial';
  return {
    barcodes,
    lots: details
      ? (barcodes.length > 0 ? barcodes : [null]).map((barcode) => ({ barcode, ...details }))
      : [],
    badCodes: Number(isBadCode),
    quality: dates.every((date) => !date || DATE.test(date)) ? quality : 'unknownShape',
  };
}

export function readIdentification(field: unknown): Identification {
  const products = splitProducts(field)?.map(readProduct);
  if (!products?.length)
    return { barcodes: [], lots: [], badCodes: 0, quality: products ? 'partial' : 'unknownShape' };

  const lots = new Map(products.flatMap((product) => product.lots).map((lot) => [JSON.stringify(lot), lot]));
  const worst = (['unknownShape', 'partial'] as const).find((quality) =>
    products.some((product) => product.quality === quality),
  );
  return {
    barcodes: [...new Set(products.flatMap((product) => product.barcodes))],
    lots: [...lots.values()],
    badCodes: products.reduce((sum, product) => sum + product.badCodes, 0),
    quality: worst ?? 'understood',
  };
}
