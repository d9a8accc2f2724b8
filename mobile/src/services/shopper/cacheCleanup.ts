import type { Unsubscribe } from '../../utils/emitter';
import { evictWhenFull } from '../storage/storageFull';
import type { ShopperContext } from './context';
import type { History } from './history';
import type { Lists } from './lists';
import type { ScannedLots } from './scannedLots';
import type { Sheets } from './sheets';

interface Subjects {
  sheets: Sheets;
  lists: Lists;
  history: History;
  scannedLots: ScannedLots;
}

/** Removes saved sheets when their scans are deleted, and when storage is full. */
export function startCacheCleanup(
  { storage, queryClient }: ShopperContext,
  { sheets, lists, history, scannedLots }: Subjects,
): Unsubscribe {
  const listedBarcodes = async (): Promise<Set<string | null>> =>
    new Set([...(await lists.load()).values()].map((entry) => entry.barcode));

  async function unlistedIn(folder: string): Promise<string[]> {
    const listed = await listedBarcodes();
    return (await storage.keysIn(folder)).filter((barcode) => !listed.has(barcode));
  }

  history.onDeleted(async (deleted) => {
    const remaining = new Set([...history.current().values()].map((scan) => scan.barcode));
    const saved = new Set([...(await unlistedIn('sheets')), ...(await unlistedIn('summaries'))]);
    const forgotten = [...saved].filter(
      (barcode) => !remaining.has(barcode) && (deleted === 'all' || deleted.barcode === barcode),
    );
    await sheets.evict(forgotten, { keepSummaries: new Set() });
    // The notices that were opened name products too.
    queryClient.removeQueries({ queryKey: ['recall'], type: 'inactive' });
    await scannedLots.keepOnly(remaining);
  });

  // Only from storage: what is on screen stays there.
  const remove = (folder: string, keys: string[]): Promise<void> =>
    storage.write(keys.map((key) => [`${folder}/${key}`, undefined]));

  return evictWhenFull([
    { yieldsToCaches: true, run: async () => remove('sheets', await unlistedIn('sheets')) },
    { yieldsToCaches: true, run: () => storage.write([['queries', undefined]]) },
    { yieldsToCaches: false, run: async () => remove('summaries', await unlistedIn('summaries')) },
    { yieldsToCaches: false, run: async () => remove('sheets', await storage.keysIn('sheets')) },
  ]);
}
