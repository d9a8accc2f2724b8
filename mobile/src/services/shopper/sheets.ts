import {
  api,
  LIMITS,
  nameInRecalls,
  parseTolerantly,
  type ProductScore,
  type ProductSheet,
  type ProductSummary,
  productSummary,
  recallCheck,
  type SheetLookup,
} from '@scanner/domain';

import { type SavedSheet, savedSheet, type SavedSummary, savedSummary } from '../../types/sheet';
import { inBackground, inBatches } from '../../utils/tasks';
import { isApiError } from '../api/errors';
import { type Collection, createCollection, isSameData } from '../storage/collection';
import type { Edit } from '../storage/keyValueStore';
import type { ShopperContext } from './context';

export const savedSheetKey = (barcode: string): [string, string] => ['savedSheet', barcode];

export interface Sheets {
  summaries: Collection<SavedSummary>;
  /** The phone's copy, or null. It never expires. */
  read: (barcode: string) => Promise<SavedSheet | null>;
  savedBarcodes: () => Promise<string[]>;
  /** One request. A code that the catalogue lacks is an answer too, with its recalls. */
  fetch: (barcode: string) => Promise<SavedSheet>;
  /** `fetch` as a query, so that all who want the same sheet share one request. */
  refreshQuery: (barcode: string) => { queryKey: [string, string]; queryFn: () => Promise<number> };
  fetchMany: (barcodes: string[]) => Promise<void>;
  keep: (sheet: ProductSheet) => Promise<void>;
  setScore: (barcode: string, score: ProductScore) => Promise<void>;
  /** Takes in summaries that came with something else. One that differs marks its sheet as out of date. */
  mergeSummaries: (products: ProductSummary[]) => Promise<void>;
  evict: (barcodes: string[], options: { keepSummaries: ReadonlySet<string> }) => Promise<void>;
}

function lookupOf({ recalls, recallsCheckedAt, recallsAreSamples, ...product }: ProductSheet): SheetLookup {
  return { barcode: product.barcode, product, recalls, recallsCheckedAt, recallsAreSamples };
}

function summaryOf(sheet: SavedSheet): SavedSummary {
  const known = sheet.product
    ? { product: productSummary.parse(sheet.product) }
    : { product: null, standInName: nameInRecalls(sheet) };
  return { ...known, sheetSavedAt: sheet.savedAt };
}

export function createSheets(
  { storage, call, queryClient }: ShopperContext,
  onFetched: (sheets: SheetLookup[]) => Promise<void>,
): Sheets {
  const summaries = createCollection(storage, 'summaries', savedSummary);

  async function read(barcode: string): Promise<SavedSheet | null> {
    const shown = (): SavedSheet | null | undefined => queryClient.getQueryData(savedSheetKey(barcode));
    // The network can answer while the phone's copy is being read, and its sheet is the newer.
    const stored = shown() ?? (await storage.read(`sheets/${barcode}`, savedSheet));
    return shown() ?? stored ?? null;
  }

  async function store(sheets: SavedSheet[]): Promise<void> {
    for (const sheet of sheets) {
      const key = savedSheetKey(sheet.barcode);
      if (sheets.length === 1 || queryClient.getQueryState(key)) queryClient.setQueryData(key, sheet);
    }
    await storage.write(sheets.map((sheet) => [`sheets/${sheet.barcode}`, sheet]));
    await summaries.write(sheets.map((sheet) => [sheet.barcode, summaryOf(sheet)]));
  }

  const dated = (lookup: SheetLookup): SavedSheet => ({ ...lookup, savedAt: Date.now() });
  const save = async (sheets: SavedSheet[]): Promise<void> =>
    void (await Promise.all([store(sheets), onFetched(sheets)]));

  async function fetch(barcode: string): Promise<SavedSheet> {
    const lookup = await call(api.getSheet, { params: { barcode } }).then(lookupOf, (error: unknown) => {
      if (!isApiError(error, 'product_unknown')) throw error;
      return { barcode, product: null, ...parseTolerantly(recallCheck, error.extra.body) };
    });
    const sheet = dated(lookup);
    // A full phone must still show the sheet.
    inBackground(save([sheet]));
    return sheet;
  }

  return {
    summaries,
    read,
    savedBarcodes: () => storage.keysIn('sheets'),

    fetch,
    refreshQuery: (barcode) => ({
      queryKey: ['sheet', barcode],
      queryFn: async () => (await fetch(barcode)).savedAt,
    }),

    async fetchMany(barcodes) {
      for (const batch of inBatches(barcodes, LIMITS.sheetsPerLookup)) {
        await save((await call(api.lookUpSheets, { body: { barcodes: batch } })).items.map(dated));
      }
    },

    keep: (sheet) => save([dated(lookupOf(sheet))]),

    async setScore(barcode, score) {
      const sheet = await read(barcode);
      if (sheet?.product) await store([{ ...sheet, product: { ...sheet.product, ...score } }]);
    },

    async mergeSummaries(products) {
      if (products.length === 0) return;
      const known = await summaries.load();
      const changed = products.filter((product) => !isSameData(known.get(product.barcode)?.product, product));
      await summaries.write(changed.map((product) => [product.barcode, { product, sheetSavedAt: null }]));
    },

    async evict(barcodes, { keepSummaries }) {
      const known = await summaries.load();
      await storage.write(barcodes.map((barcode) => [`sheets/${barcode}`, undefined]));
      await summaries.write(
        barcodes.map((barcode): Edit<SavedSummary> => {
          const summary = keepSummaries.has(barcode) ? known.get(barcode) : undefined;
          return [barcode, summary && { ...summary, sheetSavedAt: null }];
        }),
      );
    },
  };
}
