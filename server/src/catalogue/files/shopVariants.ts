import type { Row } from './columns';
import { tooManyRows } from './fileTooLarge';
import type { ProductCells, ProductField } from './productFields';

/** A variant can come before its product, so a shop's export is held in memory. */
const MAX_SHOP_ROWS = 100_000;
const MEASURE = /^(\d+ ?[x×] ?)?\d+([.,]\d+)? ?(k?g|gr|[mcd]?l|litres?|(fl\.? ?)?oz)$/i;
const NO_OPTION = 'Default Title';

const optionsOf = ({ option1, option2, option3 }: ProductCells): string[] =>
  [option1, option2, option3].flatMap((option) => (option && option !== NO_OPTION ? option : []));

/** What other rows call this one: Shopify repeats the handle, and WooCommerce gives the SKU or the id. */
const referencesTo = ({ handle, sku, id }: ProductCells): string[] =>
  [handle, sku, id && `id:${id}`].flatMap((reference) => reference ?? []);

/** An option that is a measure is the format. Any other, such as a flavour, completes a variant's name. */
function completed(own: ProductCells, product: ProductCells | undefined): ProductCells {
  const filled = Object.fromEntries(Object.entries(own).filter(([, cell]) => cell !== undefined));
  const cells: ProductCells = { ...product, ...filled, barcode: own.barcode };
  const options = optionsOf(own);
  const measure = options.find((option) => MEASURE.test(option));
  cells.format = own.format ?? measure ?? cells.format;
  if (product) cells.name = [product.name, ...options.filter((option) => option !== measure)].join(', ');
  return cells;
}

/** Gives each variant its product's cells, and drops the rows that only group variants or add a picture. */
export async function* resolveVariants(
  rows: AsyncIterable<Row<ProductField>>,
): AsyncGenerator<Row<ProductField>> {
  const shopRows: { line: number; cells: ProductCells }[] = [];
  const products = new Map<string | undefined, ProductCells>();
  for await (const row of rows) {
    if ('fault' in row || !('handle' in row.cells || 'parent' in row.cells)) {
      yield row;
      continue;
    }
    if (shopRows.push(row) > MAX_SHOP_ROWS) throw tooManyRows(MAX_SHOP_ROWS);
    if (!row.cells.name || row.cells.parent) continue;
    for (const reference of referencesTo(row.cells))
      if (!products.has(reference)) products.set(reference, row.cells);
  }

  const parents = new Set(shopRows.map(({ cells }) => products.get(cells.parent)));
  for (const { line, cells } of shopRows) {
    const isPicture = !cells.name && optionsOf(cells).length === 0;
    if (!cells.barcode && (isPicture || parents.has(cells))) continue;
    yield { line, cells: completed(cells, products.get(cells.handle ?? cells.parent)) };
  }
}
