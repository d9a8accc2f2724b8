/** Which other changes a change depends on. */
export interface Scope {
  /** What it changes, as a path. Without one, it depends on no other change. */
  subject?: string;
  /** It states the whole of its subject, so earlier changes to that subject no longer matter. */
  overwrites: boolean;
}

interface Queued extends Scope {
  /** It keeps failing for a cause of its own, so other changes may pass it. */
  isStuck: boolean;
  attempts: number;
}

export const covers = ({ subject }: Scope, earlier: Scope): boolean =>
  subject !== undefined && earlier.subject?.startsWith(subject) === true;

/**
 * What a lane does next. Changes go in order. Only a stuck one is passed, and only by changes to other
 * subjects; stuck ones then take turns. One that a later change overwrites is obsolete, and is not sent.
 */
export function nextInLane<Entry>(
  entries: Iterable<Entry>,
  describe: (entry: Entry) => Queued,
): { entry: Entry; isObsolete: boolean } | undefined {
  const passed: (Queued & { entry: Entry })[] = [];
  let retry: (typeof passed)[number] | undefined;

  for (const entry of entries) {
    const queued = { ...describe(entry), entry };
    const blocker = passed.find((earlier) => covers(queued, earlier));
    if (blocker && queued.overwrites) return { entry: blocker.entry, isObsolete: true };
    if (!blocker && !queued.isStuck) return { entry, isObsolete: false };
    if (!blocker && queued.attempts < (retry?.attempts ?? Infinity)) retry = queued;
    passed.push(queued);
  }
  return retry && { entry: retry.entry, isObsolete: false };
}
