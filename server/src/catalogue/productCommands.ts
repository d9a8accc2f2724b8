import { printedBarcode } from '@scanner/domain';

import type { Cli } from '../cli/cli';
import { formatCount, print, tableLines } from '../cli/printing';
import { withDatabase } from '../cli/withDatabase';
import { parseBarcode, parseCount } from './arguments';
import { missingProducts } from './missing';
import { provenanceLines } from './provenance';
import { removeProduct, restoreProduct } from './removal';

const MISSING_SHOWN = 50;

const collectBarcodes = (typed: string, earlier: string[] = []): string[] => [
  ...earlier,
  parseBarcode(typed),
];

/** All of the barcodes, or none. */
function applyToAll(outcome: string, apply: typeof removeProduct, barcodes: string[]): Promise<void> {
  return withDatabase(async ({ db }) => {
    const distinct = [...new Set(barcodes)];
    await db.transaction(async (tx) => {
      for (const barcode of distinct) await apply(tx, barcode);
    });
    print(distinct.map((barcode) => `${outcome} ${printedBarcode(barcode)}.`));
  });
}

function listMissing({ limit }: { limit: number }): Promise<void> {
  return withDatabase(async (database) => {
    const missing = await database.withSession(({ db }) => missingProducts(db, limit));
    const rows = missing.map(({ barcode, shoppers, scans }) => [
      printedBarcode(barcode),
      formatCount(shoppers),
      formatCount(scans),
    ]);
    print(
      rows.length > 0
        ? tableLines([['Barcode', 'Shoppers', 'Scans'], ...rows])
        : ['No scanned product is missing.'],
    );
  });
}

export function productCommands({ program }: Cli): void {
  const product = program
    .command('product')
    .description('Look into the catalogue, and take products out of it');
  product
    .command('show')
    .description("Show a product's facts, and where each came from")
    .argument('<barcode>', 'in any spelling', parseBarcode)
    .action((barcode: string) => withDatabase(async ({ db }) => print(await provenanceLines(db, barcode))));
  product
    .command('remove')
    .description('Take products out of the catalogue. Imports skip them until they are restored')
    .argument('<barcodes...>', 'in any spelling', collectBarcodes)
    .action((barcodes: string[]) => applyToAll('Removed', removeProduct, barcodes));
  product
    .command('restore')
    .description('Put removed products back as they were')
    .argument('<barcodes...>', 'in any spelling', collectBarcodes)
    .action((barcodes: string[]) => applyToAll('Restored', restoreProduct, barcodes));
  product
    .command('missing')
    .description('List the most scanned barcodes that the catalogue lacks')
    .option('--limit <count>', 'how many to list', parseCount, MISSING_SHOWN)
    .action(listMissing);
}
