import { isRecallActive, lotsOf, type Recall } from '@scanner/domain';

import type { RecallNotice } from './tables';

/** A notice as people see it, for one product or for all. */
export function presentRecall(notice: RecallNotice, now: Date, barcode?: string): Recall {
  return { ...notice, active: isRecallActive(notice.endDate, now), lots: lotsOf(notice, barcode) };
}
