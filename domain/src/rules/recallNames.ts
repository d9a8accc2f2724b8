import { barcodeUse } from './barcode';

/** A recall names a product that the catalogue lacks, unless shops reuse its code. */
export function nameInRecalls({
  barcode,
  recalls,
}: {
  barcode: string;
  recalls: { title: string }[];
}): string | undefined {
  return barcodeUse(barcode) === 'product' ? recalls.find(({ title }) => title !== '')?.title : undefined;
}
