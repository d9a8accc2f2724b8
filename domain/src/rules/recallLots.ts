/** The lots of a notice that can concern one product: those of its other products are left out. */
export function lotsOf<Lot extends { barcode: string | null }>(
  { lots }: { lots: Lot[] },
  barcode?: string,
): Lot[] {
  return lots.filter((lot) => barcode === undefined || lot.barcode === null || lot.barcode === barcode);
}
