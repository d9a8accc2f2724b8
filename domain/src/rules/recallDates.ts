export const RECALL_TIME_ZONE = 'Europe/Paris';
const FRESH_FOR_MS = 24 * 60 * 60 * 1000;

const parisCalendar = new Intl.DateTimeFormat('en-US', {
  timeZone: RECALL_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The date in Paris at that instant, as YYYY-MM-DD. */
export function parisDay(instant: Date): string {
  return parisCalendar.format(instant).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

/** A recall holds through its last day in Paris, and for ever when it has none. */
export function isRecallActive(endDate: string | null, now: Date): boolean {
  return endDate === null || endDate >= parisDay(now);
}

export type RecallFreshness = 'fresh' | 'stale' | 'never' | 'samples';

export function recallFreshness(
  feed: { recallsCheckedAt: string | null; recallsAreSamples: boolean },
  now: Date,
): RecallFreshness {
  if (feed.recallsAreSamples) return 'samples';
  if (feed.recallsCheckedAt === null) return 'never';
  return now.getTime() - Date.parse(feed.recallsCheckedAt) > FRESH_FOR_MS ? 'stale' : 'fresh';
}
