import { activeRecalls, api, isRecallActive, type RecallFeedState, type SheetLookup } from '@scanner/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '../../utils/tasks';
import { exchange, LONG_TIMEOUT_MS } from '../api/request';
import type { KeyValueStore } from '../storage/keyValueStore';
import { createSavedValue } from '../storage/savedValue';

const savedList = activeRecalls.extend({
  etag: z.string().nullable(),
  /** Barcodes of an older list, whose saved sheets have yet to catch up. */
  former: z.array(z.string()).default([]),
});
type SavedList = z.infer<typeof savedList>;

const NO_LIST: SavedList = {
  barcodes: [],
  lastDays: {},
  recallsCheckedAt: null,
  recallsAreSamples: false,
  etag: null,
  former: [],
};

export interface RecallIndex extends RecallFeedState {
  isRecalled: (barcode: string) => boolean;
}

/** The barcodes under recall, kept on the phone so that it can warn with no signal. */
export interface ActiveRecallList {
  index: StoreApi<RecallIndex>;
  load: () => Promise<unknown>;
  refresh: () => Promise<void>;
  /** A sheet just fetched is newer than the list, and corrects it. */
  mergeFromSheets: (sheets: SheetLookup[]) => Promise<void>;
}

function indexOf({ barcodes, lastDays, recallsCheckedAt, recallsAreSamples }: SavedList): RecallIndex {
  const recalled = new Set(barcodes);
  return {
    recallsCheckedAt,
    recallsAreSamples,
    isRecalled: (barcode) => recalled.has(barcode) && isRecallActive(lastDays[barcode] ?? null, new Date()),
  };
}

function corrected(list: SavedList, { barcode, recalls }: SheetLookup): SavedList {
  const ends = recalls.filter((recall) => recall.active).map((recall) => recall.endDate);
  const { [barcode]: _replaced, ...lastDays } = list.lastDays;
  const lastDay = ends.includes(null) ? null : ends.sort().at(-1);
  return {
    ...list,
    barcodes: [...list.barcodes.filter((other) => other !== barcode), ...(ends.length > 0 ? [barcode] : [])],
    lastDays: lastDay ? { ...lastDays, [barcode]: lastDay } : lastDays,
    etag: null,
  };
}

/** `afterChange` gets every barcode of the old list and of the new one. */
export function createActiveRecallList(
  storage: KeyValueStore,
  afterChange: (barcodes: ReadonlySet<string>) => Promise<void>,
): ActiveRecallList {
  const saved = createSavedValue(storage, 'activeRecalls', savedList, NO_LIST);
  const index = createStore(() => indexOf(NO_LIST));
  saved.value.subscribe((list) => index.setState(indexOf(list), true));

  return {
    index,
    load: () => saved.load(),

    refresh: coalesce(async () => {
      const old = await saved.load();
      const { reply, etag } = await exchange(
        api.getActiveRecalls,
        {},
        { etag: old.etag, timeoutMs: LONG_TIMEOUT_MS },
      );
      if (!reply) return;
      // The ETag is kept only once the saved sheets have caught up, so that a break in between is made good.
      const current = new Set(reply.barcodes);
      const former = [...old.former, ...old.barcodes].filter((barcode) => !current.has(barcode));
      await saved.update(() => ({ ...reply, etag: null, former }));
      await afterChange(new Set([...former, ...current]));
      await saved.update((list) => ({ ...list, etag, former: [] }));
    }),

    mergeFromSheets: (sheets) =>
      saved.update((list) =>
        sheets
          .filter(
            ({ barcode, recalls }) =>
              index.getState().isRecalled(barcode) !== recalls.some((one) => one.active),
          )
          .reduce(corrected, list),
      ),
  };
}
