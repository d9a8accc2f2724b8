import {
  nameInRecalls,
  type Product,
  type Recall,
  type RecallFeedState,
  type Share,
  type SharedItem,
} from '@scanner/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { prepareSheetReader } from '../products/queries';
import { shares } from './tables';

export interface LiveItem extends SharedItem {
  product: Product | null;
  activeRecalls: Recall[];
}

/** A share with today's sheets and recalls. */
export interface LiveShare extends Share {
  items: LiveItem[];
  /** Absent when the share holds only lines of text. */
  feed?: RecallFeedState;
}

export type ShareReader = (token: string, now: Date) => Promise<LiveShare>;

export function prepareShareReader(db: Db): ShareReader {
  const sheetReader = prepareSheetReader(db);

  return async (token, now) => {
    const [stored] = /^[\w-]+$/.test(token)
      ? await db.select().from(shares).where(eq(shares.token, token))
      : [];
    if (!stored) throw new HttpError(404, 'share_unknown', 'No share has this link.');
    if (stored.expiresAt <= now) throw new HttpError(410, 'share_expired', 'This share has expired');

    const barcodes = stored.items.flatMap((item) => item.barcode ?? []);
    const { items: sheets } = await sheetReader.read(barcodes, null, now);
    const sheetOf = new Map<string | null, (typeof sheets)[number]>(
      sheets.map((sheet) => [sheet.barcode, sheet]),
    );
    return {
      token,
      kind: stored.kind,
      barcode: stored.kind === 'product' ? (barcodes[0] ?? null) : null,
      list: stored.list,
      items: stored.items.map((item) => {
        const sheet = sheetOf.get(item.barcode);
        const { product = null, recalls = [] } = sheet ?? {};
        const standInName = sheet && !product ? nameInRecalls(sheet) : undefined;
        const activeRecalls = recalls.filter((recall) => recall.active);
        return { ...item, product, standInName, activeRecalls, recalled: activeRecalls.length > 0 };
      }),
      createdAt: stored.createdAt.toISOString(),
      expiresAt: stored.expiresAt.toISOString(),
      feed: sheets[0],
    };
  };
}
