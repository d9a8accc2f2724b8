import { aProduct, backend, barcodeNumber } from './backend';
import { settle } from './launchApp';
import { launchAt } from './touch';

/** Starts the app on a sheet, and waits for the cards that are drawn after its first frames. */
export async function openSheet(barcode, preferences = undefined) {
  const started = await launchAt(`product/${barcode}`, { preferences });
  await settle();
  return started;
}

/** The same for a new product, `barcodeNumber(1)`. */
export function openSheetWith(fields, preferences = undefined) {
  backend.addProducts(aProduct(barcodeNumber(1), fields));
  return openSheet(barcodeNumber(1), preferences);
}
