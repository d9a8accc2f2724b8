import type { RecallBrief, RecallFeedState } from '@scanner/domain';

import { reportIfUnexpected } from '../../utils/errors';
import { fileStore } from '../files/fileStore';

/** A release that changes these files names another folder, and so downloads the list again. */
const FOLDER = 'recalls/1';
/** At the feed's full size each holds about 300 notices: little to read for a sheet, or to rewrite for an update. */
const DETAIL_FILES = 64;

/** What rows need of a notice. */
export interface RecallEntry {
  id: string;
  barcodes: string[];
  /** Only for a notice with an end date. */
  ends?: { procedure: string; lots: string | null };
  /** Only for a notice with no barcode. */
  names?: { brand: string; productName: string };
  /** From another database than the server's present one. It still warns until the new list is complete. */
  isOutdated?: true;
}

export interface RecallList extends RecallFeedState {
  cursor?: string;
  /** The server's day when it last answered, or empty. */
  today: string;
  entries: RecallEntry[];
  /** Their notices have changed, and their saved sheets have yet to catch up. */
  staleBarcodes: string[];
}

type Details = Record<string, RecallBrief | undefined>;

/** The list, which is read at start, and the notices' details, which are read when a screen needs one. */
export interface RecallFiles {
  readList: () => Promise<RecallList | undefined>;
  readNotice: (id: string) => Promise<RecallBrief | undefined>;
  /** An undefined notice is removed. With no room it gives false, and the notices last until the app closes. */
  save: (list: RecallList, notices: ReadonlyMap<string, RecallBrief | undefined>) => Promise<boolean>;
}

function detailsPath(id: string): string {
  const hash = [...id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0);
  return `${FOLDER}/details-${hash % DETAIL_FILES}.json`;
}

/** Not checked against a schema, which would take seconds on a phone: each reply was checked when it came. */
const readJson = <Value>(path: string): Promise<Value | undefined> =>
  fileStore
    .readText(path)
    .then((text) => (text === undefined ? undefined : (JSON.parse(text) as Value)))
    // A damaged file counts as a missing one, and is downloaded again.
    .catch(() => undefined);

export function openRecallFiles(): RecallFiles {
  const unsaved = new Map<string, Details>();
  const readDetails = async (path: string): Promise<Details> =>
    unsaved.get(path) ?? (await readJson(path)) ?? {};

  return {
    readList: () => readJson(`${FOLDER}/list.json`),
    readNotice: async (id) =>
      Object.values(await readDetails(detailsPath(id))).find((notice) => notice?.id === id),

    async save(list, notices) {
      for (const [id, notice] of notices) {
        const path = detailsPath(id);
        const details = unsaved.get(path) ?? (await readDetails(path));
        unsaved.set(path, Object.assign(details, { [id]: notice }));
      }
      try {
        for (const [path, details] of unsaved) {
          await fileStore.write(path, JSON.stringify(details));
          unsaved.delete(path);
        }
        // Last, because it holds the cursor: after a crash, the same changes are fetched again.
        await fileStore.write(`${FOLDER}/list.json`, JSON.stringify(list));
        return true;
      } catch (error) {
        reportIfUnexpected(error);
        return false;
      }
    },
  };
}
