import { isRecallActive, lotsOf, type Recall, type RecallFeedState } from '@scanner/domain';

import type { FeedRecord } from './queries';
import type { RecallNotice } from './tables';

/** A notice as people see it, for one product or for all. */
export function presentRecall(notice: RecallNotice, now: Date, barcode?: string): Recall {
  return { ...notice, active: isRecallActive(notice.endDate, now), lots: lotsOf(notice, barcode) };
}

export function presentFeedState(feed: FeedRecord | undefined): RecallFeedState {
  return {
    recallsCheckedAt: feed?.checkedAt?.toISOString() ?? null,
    recallsAreSamples: feed?.samples ?? false,
  };
}
