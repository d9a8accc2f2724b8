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

/** The latest date on any of these lots. */
export function lastLotDay(lots: { from: string | null; to: string | null }[]): string | null {
  const days = lots.flatMap(({ from, to }) => [from ?? [], to ?? []].flat());
  return days.sort().at(-1) ?? null;
}

/** `ended`: the procedure is over, but its lots are still in date and can be in a cupboard. */
export type RecallPhase = 'active' | 'ended' | 'past';

/** `today` is the server's day in Paris. A phone's own clock can be wrong, and would then hide a recall. */
export function recallPhase(endDate: string | null, lotsEnd: string | null, today: string): RecallPhase {
  if (endDate === null || endDate >= today) return 'active';
  return lotsEnd !== null && lotsEnd >= today ? 'ended' : 'past';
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
