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
  sheetLookup,
} from '@scanner/domain';
import type { FetchQueryOptions } from '@tanstack/react-query';

import { type SavedSheet, savedSheet, type SavedSummary, savedSummary } from '../../types/sheet';
import { afterNextFrame, inBackground, inBatches } from '../../utils/tasks';
import { isApiError } from '../api/errors';
import { type Collection, createCollection, isSameData } from '../storage/collection';
import type { Edit } from '../storage/keyValueStore';
import type { ShopperContext } from './context';

const LOCAL = 'localSheet';
const localKey = (barcode: string): [string, string] => [LOCAL, barcode];
const refreshKey = (barcode: string): [string, string] => ['sheet', barcode];

export interface Sheets {
  summaries: Collection<SavedSummary>;
  /** The phone's copy, or null. It never expires. */
  read: (barcode: string) => Promise<SavedSheet | null>;
  savedBarcodes: () => Promise<string[]>;
  /** One request. A code that the catalogue lacks is an answer too, with its recalls. */
  fetch: (barcode: string) => Promise<SavedSheet>;
  /** The saved copy, else the offline catalogue's. Saving a sheet updates it. */
  localQuery: (barcode: string) => FetchQueryOptions<SavedSheet | null>;
  /** For when the offline catalogue has changed. */
  rereadLocal: () => Promise<void>;
  /** `fetch` as a query, so that all who want the same sheet share one request. */
  refreshQuery: (barcode: string) => FetchQueryOptions<SavedSheet>;
  fetchMany: (barcodes: string[]) => Promise<void>;
  keep: (sheet: ProductSheet) => Promise<void>;
  setScore: (barcode: string, score: ProductScore) => Promise<void>;
  /** Takes in summaries that came with something else. One that differs marks its sheet as out of date. */
  mergeSummaries: (products: ProductSummary[]) => Promise<void>;
  evict: (barcodes: string[], options: { keepSummaries: ReadonlySet<string> }) => Promise<void>;
}

/** Parsing sorts the sheet's fields into the product's and the recalls'. */
const lookupOf = (sheet: ProductSheet): SheetLookup => sheetLookup.parse({ ...sheet, product: sheet });

const dated = (lookup: SheetLookup): SavedSheet => ({ ...lookup, savedAt: Date.now() });

const withScore = (sheet: SavedSheet, score: ProductScore): SavedSheet => ({
  ...sheet,
  product: sheet.product && { ...sheet.product, ...score },
});

function summaryOf(sheet: SavedSheet): SavedSummary {
  const known = sheet.product
    ? { product: productSummary.parse(sheet.product) }
    : { product: null, standInName: nameInRecalls(sheet) };
  return { ...known, sheetSavedAt: sheet.savedAt };
}

export function createSheets(
  { storage, call, queryClient }: ShopperContext,
  onFetched: (sheets: SheetLookup[]) => Promise<void>,
  readOffline: (barcode: string) => Promise<SavedSheet | null> = () => Promise.resolve(null),
): Sheets {
  const summaries = createCollection(storage, 'summaries', savedSummary);

  /** Sheets that are being written, or that a full phone could not store. */
  const unwritten = new Map<string, SavedSheet>();
  const latestScores = new Map<string, ProductScore>();

  async function read(barcode: string): Promise<SavedSheet | null> {
    const stored = unwritten.get(barcode) ?? (await storage.read(`sheets/${barcode}`, savedSheet));
    // The network can answer while the phone's copy is being read, and its sheet is the newer.
    return unwritten.get(barcode) ?? stored ?? null;
  }

  /** History and the lists name their rows from the summaries. */
  async function keepFirstSummary(sheet: SavedSheet): Promise<void> {
    if (await storage.read(`summaries/${sheet.barcode}`, savedSummary)) return;
    await summaries.write([[sheet.barcode, { ...summaryOf(sheet), sheetSavedAt: null }]]);
  }

  async function readLocal(barcode: string): Promise<SavedSheet | null> {
    const saved = await read(barcode);
    if (saved?.product) return saved;
    const offline = await readOffline(barcode);
    if (offline && !saved) inBackground(afterNextFrame().then(() => keepFirstSummary(offline)));
    return offline && offline.savedAt > (saved?.savedAt ?? 0) ? offline : saved;
  }

  async function store(sheets: SavedSheet[]): Promise<void> {
    for (const sheet of sheets) {
      unwritten.set(sheet.barcode, sheet);
      const key = localKey(sheet.barcode);
      if (queryClient.getQueryState(key)) queryClient.setQueryData(key, sheet);
    }
    await storage.write(sheets.map((sheet) => [`sheets/${sheet.barcode}`, sheet]));
    for (const sheet of sheets) if (unwritten.get(sheet.barcode) === sheet) unwritten.delete(sheet.barcode);
    await summaries.write(sheets.map((sheet) => [sheet.barcode, summaryOf(sheet)]));
  }

  /** Call it as a request leaves: a score that arrives before the reply is newer than the one in the reply. */
  function keepingNewerScores(): (lookup: SheetLookup) => SavedSheet {
    const before = new Map(latestScores);
    return (lookup) => {
      const score = latestScores.get(lookup.barcode);
      return score && score !== before.get(lookup.barcode) ? withScore(dated(lookup), score) : dated(lookup);
    };
  }

  const save = async (sheets: SavedSheet[]): Promise<void> =>
    void (await Promise.all([store(sheets), onFetched(sheets)]));

  async function fetch(barcode: string): Promise<SavedSheet> {
    const toSaved = keepingNewerScores();
    const lookup = await call(api.getSheet, { params: { barcode } }).then(lookupOf, (error: unknown) => {
      if (!isApiError(error, 'product_unknown')) throw error;
      return { barcode, product: null, ...parseTolerantly(recallCheck, error.extra.body) };
    });
    const sheet = toSaved(lookup);
    // Not awaited, so that the sheet still shows when storage is full.
    inBackground(save([sheet]));
    return sheet;
  }

  return {
    summaries,
    read,
    savedBarcodes: () => storage.keysIn('sheets'),

    fetch,
    localQuery: (barcode) => ({
      queryKey: localKey(barcode),
      queryFn: () => readLocal(barcode),
      staleTime: Infinity,
    }),
    rereadLocal: () => queryClient.invalidateQueries({ queryKey: [LOCAL] }),
    refreshQuery: (barcode) => ({ queryKey: refreshKey(barcode), queryFn: () => fetch(barcode) }),

    async fetchMany(barcodes) {
      for (const batch of inBatches(barcodes, LIMITS.sheetsPerLookup)) {
        const toSaved = keepingNewerScores();
        await save((await call(api.lookUpSheets, { body: { barcodes: batch } })).items.map(toSaved));
      }
    },

    keep: (sheet) => save([dated(lookupOf(sheet))]),

    async setScore(barcode, score) {
      latestScores.set(barcode, score);
      const sheet = await read(barcode);
      if (sheet?.product) await store([withScore(sheet, score)]);
    },

    async mergeSummaries(products) {
      if (products.length === 0) return;
      const known = await summaries.load();
      const changed = products.filter((product) => !isSameData(known.get(product.barcode)?.product, product));
      await summaries.write(changed.map((product) => [product.barcode, { product, sheetSavedAt: null }]));
    },

    async evict(barcodes, { keepSummaries }) {
      const known = await summaries.load();
      const evicted = new Set<unknown>(barcodes);
      for (const barcode of barcodes) unwritten.delete(barcode);
      queryClient.removeQueries({ predicate: ({ queryKey }) => evicted.has(queryKey[1]) });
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
