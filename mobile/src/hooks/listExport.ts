import { type ListName, printedBarcode, toCsv } from '@scanner/domain';
import { useTranslation } from 'react-i18next';

import { shareCsv } from '../services/device/shareDialog';
import type { ListEntry, ListOrder } from '../types/list';
import type { ProductLine, SavedSummary } from '../types/sheet';
import { lineAsText } from '../utils/lineAsText';
import { listableOf } from '../utils/listEntries';
import { listMessage } from '../utils/listMessage';
import { makerOf } from '../utils/productText';
import { useShopper } from './appServices';
import { useListEntries, useListSlots } from './lists';
import { textLine, useLineOf } from './productLine';
import { useShare } from './sharing';
import { useToast } from './toast';

const COLUMNS = ['name', 'maker', 'format', 'barcode', 'quantity', 'inBasket', 'note', 'recall'] as const;

interface ListExport {
  /** Null when everything is ticked, which leaves nothing to buy. */
  asLink: (() => void) | null;
  asCsv: () => void;
  isSharing: boolean;
}

/** Sends a list in the order shown. */
export function useListExport(list: ListName, order: ListOrder, onDone: () => void): ListExport {
  const { t, i18n } = useTranslation();
  const { sheets } = useShopper();
  const { share, isSharing } = useShare(onDone);
  const lineOf = useLineOf();
  const toast = useToast();
  const title = t(`lists.${list}`);

  const byKey = new Map(useListEntries(list).map((entry) => [entry.key, entry]));
  const entries = useListSlots(list, order)?.flatMap(({ key }) => byKey.get(key) ?? []) ?? [];
  const wanted = entries.filter(({ ticked }) => !ticked || list === 'favourite');
  const summaryOf = (key: string): SavedSummary | undefined => sheets.summaries.rows.getState()?.get(key);

  function entryLine({ key, text }: ListEntry): ProductLine {
    const { product, standInName } = summaryOf(key) ?? {};
    return text === null ? lineOf(key, product, standInName) : textLine(text);
  }

  function asLink(): void {
    const lines = wanted.map((entry) => lineAsText(entryLine(entry), t, entry.quantity));
    const message = { title, lines, andMore: (count: number) => t('share.andMore', { number: count }) };
    const items = wanted.map((entry) => ({ ...listableOf(entry), quantity: entry.quantity }));
    share({
      text: listMessage(message),
      withLink: (url) => listMessage({ ...message, url }),
      subject: { kind: 'list', list, items },
    });
  }

  function asCsv(): void {
    const rows = entries.map((entry) => {
      const [product, line] = [summaryOf(entry.key)?.product, entryLine(entry)];
      return [
        line.name,
        makerOf(product),
        product?.format ?? '',
        entry.barcode === null ? '' : printedBarcode(entry.barcode),
        entry.quantity,
        t(entry.ticked ? 'csv.yes' : 'csv.no'),
        entry.note,
        // Left empty rather than "no": many notices name no barcode.
        // A spreadsheet would show the soft hyphen that lets a long tag wrap.
        line.recallMark ? t(`recall.marks.${line.recallMark}`).replaceAll('\u00ad', '') : '',
      ];
    });
    // Where the comma is the decimal mark, spreadsheets expect semicolons.
    const content = toCsv(
      [COLUMNS.map((name) => t(`csv.${name}`)), ...rows],
      i18n.language === 'en' ? ',' : ';',
    );
    void shareCsv(`${title}.csv`, content)
      .catch(() => toast({ text: t('common.failed') }))
      .finally(onDone);
  }

  return { asLink: wanted.length > 0 ? asLink : null, asCsv, isSharing };
}
