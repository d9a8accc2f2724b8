import {
  createNameMatcher,
  isMatchedByName,
  lastLotDay,
  type NamedProduct,
  recallPhase,
} from '@scanner/domain';
import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import type { RecallNotice } from './tables';

export function stillWarns({ endDate, lots }: RecallNotice, today: string): boolean {
  return recallPhase(endDate, lastLotDay(lots), today) !== 'past';
}

/** A toy or a car is never a possible match for a grocery. Notices of an older release have no brand. */
export function isPossibleMatch(notice: RecallNotice): boolean {
  return Boolean(notice.brand) && notice.category !== 'other' && isMatchedByName(notice);
}

export type PossibleMatcher = (product: NamedProduct) => { id: string }[];

/** The names of the notices for which `isPossibleMatch` holds. Kept in memory, so that a sheet needs no second query. */
export async function loadPossibleMatcher(db: Db): Promise<PossibleMatcher> {
  return createNameMatcher(
    await rowsOf<{ id: string; brand: string; productName: string }>(
      db,
      sql`
        select id, notice ->> 'brand' as brand, notice ->> 'productName' as "productName" from recalls
        where notice -> 'barcodes' = '[]' and notice ->> 'brand' <> '' and notice -> 'category' <> '"other"'`,
    ),
  );
}
