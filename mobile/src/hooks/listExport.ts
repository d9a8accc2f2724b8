import { type ListName, printedBarcode, toCsv } from '@scanner/domain';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../i18n/formats';
import { shareCsv } from '../services/device/shareDialog';
import { entryId } from '../services/shopper/lists';
import type { ListEntry } from '../types/list';
import type { ProductLine, SavedSummary } from '../types/sheet';
import { arrangeList } from '../utils/arrangeList';
import { lineAsText } from '../utils/lineAsText';
import { makerOf } from '../utils/productText';
import { usePreferences, useShopper } from './appServices';
import { entriesOf } from './lists';
import { textLine, useLineOf } from './productLine';
import { useShare } from './sharing';
import { useToast } from './toast';

const COLUMNS = ['name', 'maker', 'format', 'barcode', 'quantity', 'inBasket'] as const;

/** Sends a whole list, in the order shown. */
export function useListExport(
  list: ListName,
  onDone: () => void,
): { asLink: () => void; asCsv: () => void; isSharing: boolean } {
  const { t, i18n } = useTranslation();
  const { lists, sheets } = useShopper();
  const { listOrder: order } = usePreferences();
  const { compare } = useFormats();
  const { share, isSharing } = useShare(onDone);
  const lineOf = useLineOf();
  const toast = useToast();
  const title = t(`lists.${list}`);

  const summaryOf = (key: string): SavedSummary | undefined => sheets.summaries.rows.getState()?.get(key);

  function entryLine({ key, text }: ListEntry): ProductLine {
    const { product, standInName } = summaryOf(key) ?? {};
    return text === null ? lineOf(key, product, standInName) : textLine(text);
  }

  function orderedEntries(): ListEntry[] {
    const rows = lists.current();
    return arrangeList(entriesOf(rows, list), { order, search: '', summaryOf, compare }).flatMap(
      (slot) => (slot.kind === 'entry' && rows.get(entryId({ list, key: slot.key }))) || [],
    );
  }

  function asLink(): void {
    const entries = orderedEntries();
    const lines = entries.map((entry) => lineAsText(entryLine(entry), t, entry.quantity));
    const items = entries.map(({ key, text, quantity }) =>
      text === null ? { barcode: key, quantity } : { text, quantity },
    );
    share({ text: [title, ...lines].join('\n• '), subject: { kind: 'list', list, items } });
  }

  function asCsv(): void {
    const rows = orderedEntries().map((entry) => {
      const product = summaryOf(entry.key)?.product;
      return [
        entryLine(entry).name,
        makerOf(product),
        product?.format ?? '',
        entry.barcode === null ? '' : printedBarcode(entry.barcode),
        entry.quantity,
        t(entry.ticked ? 'csv.yes' : 'csv.no'),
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

  return { asLink, asCsv, isSharing };
}
