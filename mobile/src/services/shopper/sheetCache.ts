import { coalesce, inBackground } from '../../utils/tasks';
import { loadIngredientTables } from '../ingredients/loadTables';
import { photoFiles } from '../storage/photoFiles';
import type { History } from './history';
import type { Lists } from './lists';
import type { Sheets } from './sheets';

export const MAX_UNLISTED_SHEETS = 500;
/** Evicting reads all of history, so it waits until there is a batch to do. */
const EVICTION_SLACK = 50;
const LISTED_SHEET_AGE_MS = 24 * 60 * 60 * 1000;

export interface SheetCache {
  /** Brings listed products' sheets and photos onto the phone, and fills in scans made offline. */
  prefetchSheets: () => Promise<void>;
  /** Drops the oldest sheets that are on no list. */
  trim: () => Promise<void>;
}

export function createSheetCache(sheets: Sheets, lists: Lists, history: History): SheetCache {
  async function listedBarcodes(): Promise<Set<string>> {
    return new Set([...(await lists.load()).values()].flatMap((entry) => entry.barcode ?? []));
  }

  return {
    prefetchSheets: coalesce(async () => {
      // A browser must have the tables before it loses the network, or saved sheets could not be explained.
      inBackground(loadIngredientTables());
      const listed = [...(await listedBarcodes())];
      // History counts only once a screen has loaded it.
      const scanned = [...history.current().values()].map((scan) => scan.barcode);
      if (listed.length + scanned.length === 0) return photoFiles.keepOnly([]);

      const known = await sheets.summaries.load();
      const isOld = (barcode: string): boolean =>
        Date.now() - (known.get(barcode)?.sheetSavedAt ?? 0) > LISTED_SHEET_AGE_MS;
      await sheets.fetchMany([
        ...new Set([...listed.filter(isOld), ...scanned.filter((code) => !known.has(code))]),
      ]);

      const fresh = await sheets.summaries.load();
      const products = listed.flatMap((barcode) => fresh.get(barcode)?.product ?? []);
      // The rows' small pictures are downloaded first.
      await photoFiles.keepOnly([
        ...products.flatMap(({ thumbnailUrl }) => thumbnailUrl ?? []),
        ...products.flatMap(({ photoUrl }) => photoUrl ?? []),
      ]);
    }),

    async trim() {
      const listed = await listedBarcodes();
      const unlisted = (await sheets.savedBarcodes()).filter((barcode) => !listed.has(barcode));
      if (unlisted.length <= MAX_UNLISTED_SHEETS + EVICTION_SLACK) return;

      const known = await sheets.summaries.load();
      const savedAt = (barcode: string): number => known.get(barcode)?.sheetSavedAt ?? 0;
      const oldest = unlisted.sort((one, other) => savedAt(other) - savedAt(one)).slice(MAX_UNLISTED_SHEETS);
      const scanned = new Set([...(await history.load()).values()].map((scan) => scan.barcode));
      await sheets.evict(oldest, { keepSummaries: scanned });
    },
  };
}
