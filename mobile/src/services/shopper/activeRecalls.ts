import {
  activeRecalls,
  api,
  type RecallBrief,
  type RecallChanges,
  recallKeysOf,
  type SheetLookup,
} from '@scanner/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce, inBackground, onceUntilSuccess } from '../../utils/tasks';
import { LONG_TIMEOUT_MS, request } from '../api/request';
import { applyChanges } from '../recalls/applyChanges';
import { openRecallFiles, type RecallList } from '../recalls/recallFiles';
import { createNoticeFinder, createRecallIndex, type RecallIndex } from '../recalls/recallIndex';
import type { KeyValueStore } from '../storage/keyValueStore';
import { createSavedValue } from '../storage/savedValue';

const NEVER_CHECKED = { recallsCheckedAt: null, recallsAreSamples: false };
const NO_LIST: RecallList = { ...NEVER_CHECKED, today: '', entries: [], staleBarcodes: [] };

/** The notices that can concern a shopper, kept on the phone so that it can warn with no signal. */
export interface ActiveRecallList {
  index: StoreApi<RecallIndex>;
  load: () => Promise<unknown>;
  /** Fetches what has changed. */
  refresh: () => Promise<void>;
  readNotices: (ids: string[]) => Promise<RecallBrief[]>;
  /** A sheet just fetched can be newer than the list: its recall counts at once, and the list is refreshed. */
  mergeFromSheets: (sheets: SheetLookup[]) => Promise<void>;
}

const bringsNothing = (page: RecallChanges, list: RecallList): boolean =>
  (['cursor', 'today', 'recallsCheckedAt', 'recallsAreSamples'] as const).every(
    (name) => page[name] === list[name],
  );

/** `refreshSheets` fetches again the saved sheets whose notices have changed. */
export function createActiveRecallList(
  storage: KeyValueStore,
  refreshSheets: (isStale: (barcode: string) => boolean) => Promise<void>,
): ActiveRecallList {
  const files = openRecallFiles();
  // Recalled barcodes learnt from sheets, until the list has their notices. The first release kept its whole list here.
  const unlisted = createSavedValue(storage, 'activeRecalls', activeRecalls.omit({ lastDays: true }), {
    ...NEVER_CHECKED,
    barcodes: [],
  });
  let list = NO_LIST;
  let noticesOf = createNoticeFinder(list);

  function buildIndex(): RecallIndex {
    const { barcodes, ...olderFeed } = unlisted.value.getState();
    return createRecallIndex(
      list.recallsCheckedAt ? list : { ...list, ...olderFeed },
      noticesOf,
      new Set(barcodes),
    );
  }
  const index = createStore(buildIndex);
  unlisted.value.subscribe(() => index.setState(buildIndex(), true));

  function show(next: RecallList): void {
    list = next;
    noticesOf = createNoticeFinder(list);
    index.setState(buildIndex(), true);
  }

  const load = onceUntilSuccess(async () => {
    const [saved] = await Promise.all([files.readList(), unlisted.load()]);
    if (saved) show(saved);
  });

  /** Keeps the pages that came even when a later one fails. False when they could not be saved. */
  async function download(): Promise<boolean> {
    const pages: RecallChanges[] = [];
    let isSaved = true;
    try {
      do {
        const query = { cursor: pages.at(-1)?.cursor ?? list.cursor };
        pages.push(await request(api.getRecallChanges, { query }, { timeoutMs: LONG_TIMEOUT_MS }));
      } while (pages.at(-1)?.hasMore);
    } finally {
      if (!pages.every((page) => bringsNothing(page, list))) {
        const changed = applyChanges(list, pages);
        isSaved = await files.save(changed.list, changed.notices);
        show(changed.list);
      }
    }
    return isSaved;
  }

  const refresh = coalesce(async () => {
    await load();
    const learntBefore = unlisted.value.getState();
    if ((await download()) && learntBefore.barcodes.length > 0)
      await unlisted.update((learnt) =>
        learnt === learntBefore ? { ...NEVER_CHECKED, barcodes: [] } : learnt,
      );

    if (list.staleBarcodes.length === 0) return;
    const stale = new Set(list.staleBarcodes);
    await refreshSheets((barcode) => recallKeysOf(barcode).some((key) => stale.has(key)));
    await files.save((list = { ...list, staleBarcodes: [] }), new Map());
  });

  async function readNotice(id: string): Promise<RecallBrief | undefined> {
    const notice = await files.readNotice(id);
    if (!notice && list.cursor && list.entries.some((entry) => entry.id === id)) {
      // A file was lost or damaged.
      list = { ...list, cursor: undefined };
      inBackground(refresh());
    }
    return notice;
  }

  return {
    index,
    load,
    refresh,
    readNotices: async (ids) =>
      (await Promise.all(ids.map(readNotice))).filter((notice) => notice !== undefined),

    async mergeFromSheets(sheets) {
      await load();
      const isActive = ({ recalls }: SheetLookup): boolean => recalls.some((recall) => recall.active);
      const differing = sheets.filter(
        (sheet) => isActive(sheet) !== index.getState().isRecalled(sheet.barcode),
      );
      if (differing.length === 0) return;
      // Only the list takes a recall away: a slow reply can be older than the list.
      const recalled = differing.filter(isActive).map(({ barcode }) => barcode);
      if (recalled.length > 0)
        await unlisted.update((learnt) => ({ ...learnt, barcodes: [...learnt.barcodes, ...recalled] }));
      inBackground(refresh());
    },
  };
}
