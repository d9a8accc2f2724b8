import { printedBarcode, type ProductSummary } from '@scanner/domain';
import { useStore } from 'zustand';

import { photoFiles } from '../services/storage/photoFiles';
import type { ProductLine } from '../types/sheet';
import { joinDetails, makerOf } from '../utils/productText';
import { useShopper } from './phone';
import { useRow } from './rows';

type LineMaker = (barcode: string, product: ProductSummary | null | undefined) => ProductLine;

export const photoUriOf = (product: ProductSummary | null | undefined): string | null =>
  product?.photoUrl ? photoFiles.uriOf(product.photoUrl) : null;

/** For products that came with something else, such as a share. */
export function useLineOf(): LineMaker {
  const { isRecalled } = useStore(useShopper().activeRecalls.index);
  return (barcode, product) => ({
    name: product?.name ?? printedBarcode(barcode),
    detail: joinDetails(makerOf(product), product?.format),
    kind: product?.kind ?? null,
    photoUri: photoUriOf(product),
    grade: product?.nutriScore ?? null,
    recalled: isRecalled(barcode),
  });
}

export function useProductSummary(barcode: string): ProductSummary | null {
  return useRow(useShopper().sheets.summaries, barcode)?.product ?? null;
}

/** From what the phone knows, which may be only the barcode. */
export function useProductLine(barcode: string): ProductLine {
  return useLineOf()(barcode, useProductSummary(barcode));
}

/** A list's line that is no product. */
export function textLine(text: string): ProductLine {
  return { name: text, detail: '', kind: 'text', photoUri: null, grade: null, recalled: false };
}
