import { aProduct, backend, barcodeNumber } from './backend';
import { launchAt } from './touch';

export const openSheet = (barcode, preferences = undefined) =>
  launchAt(`product/${barcode}`, { preferences });

/** Starts the app on the sheet of a new product, `barcodeNumber(1)`. */
export function openSheetWith(fields, preferences = undefined) {
  backend.addProducts(aProduct(barcodeNumber(1), fields));
  return openSheet(barcodeNumber(1), preferences);
}
