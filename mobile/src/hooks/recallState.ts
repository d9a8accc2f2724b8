import { lotsOf, type RecallBrief } from '@scanner/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { RecallIndex } from '../services/recalls/recallIndex';
import { type KnownRecall, RECALL_MARKS, type RecallWarning, type SheetRecalls } from '../types/recall';
import type { SavedSheet } from '../types/sheet';
import { gravestMark, isRedMark, markOf, matchByCode, phaseOf } from '../utils/recallMarks';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';

export function useRecallIndex(): RecallIndex {
  const { index, load } = useShopper().activeRecalls;
  useEffect(() => inBackground(load()), [load]);
  return useStore(index);
}

/** What a row says about recalls. Without the product, it cannot find possible matches. */
export const useRecallMarkOf = (): RecallIndex['markOf'] => useRecallIndex().markOf;

/** These notices as the phone's list has them, once read from its files. */
export function useListedNotices(ids: string[]): RecallBrief[] {
  const { activeRecalls } = useShopper();
  const { data = [] } = useQuery({
    queryKey: ['listedNotices', useRecallIndex().cursor, ids],
    queryFn: () => activeRecalls.readNotices(ids),
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
  });
  return data.filter(({ id }) => ids.includes(id));
}

/** The recalls of a sheet together with those of the phone's list, which also knows products never seen. */
export function useSheetRecalls(barcode: string, sheet: SavedSheet | null): SheetRecalls {
  const index = useRecallIndex();
  const indexed = index.noticesOf(barcode, sheet?.product);
  const listed = useListedNotices(indexed.map(({ id }) => id));
  const onSheet = sheet ? [...sheet.recalls, ...sheet.possibleRecalls] : [];
  const isSheetNewer = sheet !== null && (sheet.recallsCheckedAt ?? '') >= (index.recallsCheckedAt ?? '');

  const known = new Map<string, KnownRecall>();
  for (const recall of isSheetNewer ? [...listed, ...onSheet] : [...onSheet, ...listed])
    known.set(recall.id, recall);
  const all = [...known.values()]
    .sort((one, other) => other.startDate.localeCompare(one.startDate))
    .map((recall): RecallWarning => ({
      recall: { ...recall, lots: lotsOf(recall, barcode) },
      match: recall.barcodes.length === 0 ? 'name' : matchByCode(barcode),
      phase: phaseOf(recall, index.today, barcode),
    }));
  const warnings = RECALL_MARKS.flatMap((mark) => all.filter((warning) => markOf(warning) === mark));

  const mark = gravestMark(warnings.map(markOf));
  const recalling = indexed.filter((notice) => isRedMark(notice.mark));
  const isExplained = isRedMark(mark) || (recalling.length > 0 && recalling.every(({ id }) => known.has(id)));
  const isAwaitingDetails = index.isRecalled(barcode) && !isExplained;
  return {
    warnings,
    past: all.filter(({ phase }) => phase === 'past').map(({ recall }) => recall),
    isAwaitingDetails,
    mark: isAwaitingDetails ? index.markOf(barcode) : mark,
    warningKey: [isAwaitingDetails && barcode, ...warnings.map(({ recall }) => recall.id)]
      .filter(Boolean)
      .join(),
    feed: isSheetNewer ? sheet : index,
  };
}
