import { isRecallActive, type Recall } from '@scanner/domain';

import type { RecallNotice } from './tables';

/** A notice as people see it. For one product, the lots that belong to the notice's other products are left out. */
export function presentRecall(notice: RecallNotice, now: Date, barcode?: string): Recall {
  return {
    ...notice,
    active: isRecallActive(notice.endDate, now),
    lots: notice.lots.filter(
      (lot) => barcode === undefined || lot.barcode === null || lot.barcode === barcode,
    ),
  };
}
