import { type Product, sheetLookup } from '@scanner/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OfflineStatus } from '../../types/offline';
import type { SavedSheet } from '../../types/sheet';
import type { Unsubscribe } from '../../utils/emitter';
import { createQueue, inBackground, onceUntilSuccess } from '../../utils/tasks';
import { watchWifi } from '../device/wifi';
import { downloadCopy } from './download';
import { readState, removeAllFiles } from './files';
import { createReader, type OfflineReader } from './reader';

const UPDATE_EVERY_MS = 24 * 60 * 60 * 1000;
/** A weak signal comes back with no event from the system. */
const RETRY_MS = 15_000;

type AppStatus = StoreApi<{ isOnline: boolean; isInFront: boolean }>;

/** Public data, so it belongs to the phone and outlasts "Delete my data". */
export interface OfflineCatalogue {
  status: StoreApi<OfflineStatus>;
  load: () => Promise<void>;
  /** Dated by the catalogue. Its recalls come from the phone's own list. */
  readSheet: (barcode: string) => Promise<SavedSheet | null>;
  search: (query: string) => Promise<Product[]>;
  /** The shopper's own request, so it runs on any network. A failure is told in `status`. */
  download: () => Promise<void>;
  remove: () => Promise<void>;
  /** Resumes and updates when the network allows, until the returned function is called. */
  keepUpdated: (app: AppStatus) => Unsubscribe;
}

export function createOfflineCatalogue(onChanged: () => void): OfflineCatalogue {
  const status = createStore<OfflineStatus>(() => ({
    isWanted: null,
    copy: null,
    progress: null,
    problem: null,
  }));
  const enqueue = createQueue();
  let reader: OfflineReader | null = null;
  let isOnWifi = false;
  /** Only a download that was asked for on mobile data goes on there. */
  let mayUseMobileData = false;
  let isUnfinished = false;
  let isRemoving = false;

  async function reload(): Promise<void> {
    const state = await readState();
    if (isRemoving) return;
    const isNew = reader?.copy.builtAt !== state.copy?.builtAt && status.getState().isWanted !== null;
    reader = state.copy && createReader(state.copy, () => (isUnfinished = true));
    status.setState(state);
    if (isNew) onChanged();
  }
  const load = onceUntilSuccess(reload);
  const mayContinue = (): boolean => !isRemoving && (isOnWifi || mayUseMobileData);

  async function download(): Promise<void> {
    const showProgress = (progress: number): void => status.setState({ progress, problem: null });
    if (isRemoving) return;
    showProgress(0);
    const outcome = await downloadCopy({ onProgress: showProgress, mayContinue });
    isUnfinished = outcome !== 'done';
    mayUseMobileData &&= isUnfinished;
    const problem = outcome === 'done' || outcome === 'paused' || isRemoving ? null : outcome;
    await reload().finally(() => status.setState({ progress: null, problem }));
  }

  function isDue(): boolean {
    const { isWanted, copy } = status.getState();
    const isOld = Math.abs(Date.now() - (copy?.checkedAt ?? 0)) > UPDATE_EVERY_MS;
    return isWanted === true && (isOld || isUnfinished) && mayContinue();
  }

  async function updateIfDue(): Promise<void> {
    await load();
    // Another browser tab may have updated or removed it.
    if (isDue()) await reload();
    if (isDue()) await download();
  }

  return {
    status,
    load,

    async readSheet(barcode) {
      await load();
      let product = await reader?.read(barcode);
      // The file may be missing because another tab has replaced it.
      if (!product && reader && isUnfinished) product = await reload().then(() => reader?.read(barcode));
      if (!product || !reader) return null;
      const sheet = { barcode, product: null, recalls: [], recallsCheckedAt: null, recallsAreSamples: false };
      return {
        ...sheetLookup.parse(sheet),
        product,
        isFromCatalogue: true,
        savedAt: Date.parse(reader.copy.builtAt),
      };
    },

    search: (query) => load().then(() => reader?.search(query) ?? []),

    download() {
      mayUseMobileData = !isOnWifi;
      status.setState({ isWanted: true, progress: 0 });
      return enqueue(download);
    },

    remove() {
      [reader, isRemoving, mayUseMobileData] = [null, true, false];
      status.setState({ isWanted: false, copy: null, progress: null, problem: null });
      onChanged();
      return enqueue(() => removeAllFiles().finally(() => (isRemoving = false)));
    },

    keepUpdated(app) {
      function check(): void {
        const { isOnline, isInFront } = app.getState();
        if (isOnline && isInFront) inBackground(enqueue(updateIfDue));
      }
      let retry: ReturnType<typeof setTimeout> | undefined;
      const stops = [
        () => clearTimeout(retry),
        status.subscribe(({ problem }) => {
          clearTimeout(retry);
          if (problem === 'offline') retry = setTimeout(check, RETRY_MS);
        }),
        app.subscribe(check),
        watchWifi((isUnmetered) => {
          isOnWifi = isUnmetered;
          check();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
