import {
  createNameMatcher,
  type NamedProduct,
  type RecallFeedState,
  recallKeysOf,
  recallPhase,
} from '@scanner/domain';

import type { RecallMark, RecallMatch } from '../../types/recall';
import { gravestMark, isRedMark, markOf, matchByCode } from '../../utils/recallMarks';
import type { RecallEntry, RecallList } from './recallFiles';

export interface IndexedNotice {
  id: string;
  match: RecallMatch;
  mark: RecallMark | null;
}

export interface RecallIndex extends RecallFeedState {
  /** The server's day when it last answered, or empty. */
  today: string;
  /** Changes with the notices. */
  cursor: string | undefined;
  noticesOf: (barcode: string, product?: NamedProduct | null) => IndexedNotice[];
  markOf: (barcode: string, product?: NamedProduct | null) => RecallMark | null;
  /** An active notice names this barcode, or the weighed item that it is a pack of. */
  isRecalled: (barcode: string) => boolean;
}

function groupByBarcode(entries: RecallEntry[]): Map<string, RecallEntry[]> {
  const groups = new Map<string, RecallEntry[]>();
  for (const entry of entries)
    for (const barcode of entry.barcodes) if (!groups.get(barcode)?.push(entry)) groups.set(barcode, [entry]);
  return groups;
}

/** Its lookup tables are built on first use, so that they do not slow start-up. */
export function createNoticeFinder({ entries, today }: RecallList): RecallIndex['noticesOf'] {
  let byBarcode: Map<string, RecallEntry[]> | undefined;
  let byName: ((product: NamedProduct) => RecallEntry[]) | undefined;

  function indexed({ id, ends }: RecallEntry, match: RecallMatch): IndexedNotice {
    const phase = recallPhase(ends?.procedure ?? null, ends?.lots ?? null, today);
    return { id, match, mark: markOf({ match, phase }) };
  }

  function possibleMatches(product: NamedProduct): RecallEntry[] {
    byName ??= createNameMatcher(
      entries.flatMap((entry) => (entry.names ? { ...entry, ...entry.names } : [])),
    );
    return byName(product);
  }

  return (barcode, product) => [
    ...recallKeysOf(barcode)
      .flatMap((key) => (byBarcode ??= groupByBarcode(entries)).get(key) ?? [])
      .map((entry) => indexed(entry, matchByCode(barcode))),
    ...(product ? possibleMatches(product) : []).map((entry) => indexed(entry, 'name')),
  ];
}

/** `alsoRecalled` are barcodes known to be recalled although the list lacks their notice. */
export function createRecallIndex(
  { recallsCheckedAt, recallsAreSamples, today, cursor }: RecallList,
  noticesOf: RecallIndex['noticesOf'],
  alsoRecalled: ReadonlySet<string>,
): RecallIndex {
  const markOfProduct: RecallIndex['markOf'] = (barcode, product) =>
    alsoRecalled.has(barcode)
      ? markOf({ match: matchByCode(barcode), phase: 'active' })
      : gravestMark(noticesOf(barcode, product).map(({ mark }) => mark));
  return {
    recallsCheckedAt,
    recallsAreSamples,
    today,
    cursor,
    noticesOf,
    markOf: markOfProduct,
    isRecalled: (barcode) => isRedMark(markOfProduct(barcode)),
  };
}
