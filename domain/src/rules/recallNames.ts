import { barcodeUse } from './barcode';

/** A name for an unknown product, taken from its recall. None for a code that shops reuse. */
export function nameInRecalls({
  barcode,
  recalls,
}: {
  barcode: string;
  recalls: { title: string }[];
}): string | undefined {
  return barcodeUse(barcode) === 'product' ? recalls.find(({ title }) => title !== '')?.title : undefined;
}
