import { nameInRecalls, type ProductPreview, type ProductSummary } from '@scanner/domain';
import { hasChoices } from '@scanner/domain/ingredients/choices';

import { photoFiles } from '../services/storage/photoFiles';
import type { ProductLine, SavedSheet } from '../types/sheet';
import { joinDetails, makerOf, productName } from '../utils/productText';
import { useShopper } from './appServices';
import { useAvoidChoices, useAvoidVerdictOf } from './avoid';
import { useRecallIndex } from './recallState';
import { useRow } from './rows';
import { useLocalSheet } from './sheet';

type LineMaker = (
  barcode: string,
  product: ProductSummary | ProductPreview | null | undefined,
  standInName?: string,
) => ProductLine;

const uriOf = (url: string | null | undefined): string | null => (url ? photoFiles.uriOf(url) : null);

export const photoUriOf = (product: ProductSummary | null | undefined): string | null =>
  uriOf(product?.photoUrl);

export const thumbnailUriOf = (product: ProductSummary | null | undefined): string | null =>
  uriOf(product?.thumbnailUrl ?? product?.photoUrl);

/** For products that came with something else, such as a share. Those with ingredients are tagged with what is avoided. */
export function useLineOf(): LineMaker {
  const { isRecalled, markOf } = useRecallIndex();
  const verdictOf = useAvoidVerdictOf();
  return (barcode, product, standInName) => ({
    name: productName(barcode, product, standInName),
    detail: joinDetails(makerOf(product), product?.format),
    kind: product?.kind ?? null,
    aisle: product?.aisle,
    photoUri: thumbnailUriOf(product),
    grade: product?.nutriScore ?? null,
    recalled: isRecalled(barcode),
    recallMark: markOf(barcode, product),
    avoid: product && 'ingredients' in product ? verdictOf(product) : null,
  });
}

export function useProductSummary(barcode: string): ProductSummary | null {
  return useRow(useShopper().sheets.summaries, barcode)?.product ?? null;
}

/** From what the phone knows, which may be only the barcode. */
export function useProductLine(barcode: string): ProductLine {
  const summary = useRow(useShopper().sheets.summaries, barcode);
  const line = useLineOf()(barcode, summary?.product, summary?.standInName);
  // Summaries hold no ingredients, so that thousands load fast. Only a row in view reads its sheet.
  const needsSheet = hasChoices(useAvoidChoices()) && barcode !== '';
  const sheet = useLocalSheet(needsSheet ? barcode : undefined);
  const verdictOf = useAvoidVerdictOf();
  return sheet === undefined ? line : { ...line, avoid: verdictOf(sheet?.product ?? null) };
}

/** For a screen that has the sheet, and need not read every saved summary. */
export function useSheetLine(barcode: string, sheet: SavedSheet | null): ProductLine {
  return useLineOf()(barcode, sheet?.product, sheet ? nameInRecalls(sheet) : undefined);
}

/** The row of a list entry that is typed text, not a product. */
export function textLine(text: string): ProductLine {
  return {
    name: text,
    detail: '',
    kind: 'text',
    photoUri: null,
    grade: null,
    recalled: false,
    recallMark: null,
    avoid: null,
  };
}
