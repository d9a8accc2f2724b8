import { and, isNull, lt, lte, sql } from 'drizzle-orm';

import type { Dependencies } from '../dependencies';
import { householdInvitations } from '../households/tables';
import { rateWindows } from '../http/tables';
import { listItems } from '../lists/tables';
import { makerSessions, signInCodes } from '../makers/tables';
import { ratings } from '../ratings/tables';
import { repeatEvery } from '../repeat';
import { operatorSessions, submissions } from '../review/tables';
import { latestSince } from '../scans/latest';
import { latestScans } from '../scans/tables';
import { shares } from '../shares/tables';
import { DAY_MS, HOUR_MS, addMilliseconds } from '../time';
import type { Db } from './database';

/** Far longer than any request can be on its way. */
const TOMBSTONE_DAYS = 180;
const APPROVED_REPORT_DAYS = 90;

/** Removes what has run out. Any number of processes can run this at once. */
async function deleteExpiredRows(db: Db, now: Date): Promise<void> {
  const longAgo = addMilliseconds(now, -TOMBSTONE_DAYS * DAY_MS);
  const statements = [
    db.delete(rateWindows).where(lte(rateWindows.endsAt, now)),
    db.delete(signInCodes).where(lt(signInCodes.expiresAt, now)),
    db.delete(makerSessions).where(lt(makerSessions.expiresAt, now)),
    db.delete(operatorSessions).where(lt(operatorSessions.expiresAt, now)),
    db
      .delete(submissions)
      .where(lt(submissions.approvedAt, addMilliseconds(now, -APPROVED_REPORT_DAYS * DAY_MS))),
    db.delete(latestScans).where(lt(latestScans.scannedAt, latestSince(now))),
    db.delete(householdInvitations).where(lt(householdInvitations.expiresAt, now)),
    db.delete(listItems).where(lt(listItems.removedAt, longAgo)),
    db.delete(ratings).where(and(isNull(ratings.criteria), lt(ratings.updatedAt, longAgo))),
    // The row stays, so that its link still says "expired".
    db
      .update(shares)
      .set({ items: [] })
      .where(and(lt(shares.expiresAt, now), sql`${shares.items} <> '[]'`)),
  ];
  for (const statement of statements) await statement;
}

export function startHousekeeping({ database, clock, log }: Dependencies): { stop(): Promise<void> } {
  return repeatEvery(HOUR_MS, 'housekeeping', log, () =>
    database.withSession(({ db }) => deleteExpiredRows(db, clock())),
  );
}
