import { type ListName, printedBarcode, type ProductSummary } from '@scanner/domain';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../i18n/formats';
import { shareCsv } from '../services/device/shareDialog';
import { entryId } from '../services/shopper/lists';
import type { ListEntry } from '../types/list';
import { arrangeList, entryName } from '../utils/arrangeList';
import { toCsv } from '../utils/csv';
import { lineAsText } from '../utils/lineAsText';
import { makerOf } from '../utils/productText';
import { entriesOf } from './lists';
import { usePreferences, useShopper } from './phone';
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

  const productOf = (key: string): ProductSummary | null | undefined =>
    sheets.summaries.rows.getState()?.get(key)?.product;

  function orderedEntries(): ListEntry[] {
    const rows = lists.current();
    return arrangeList(entriesOf(rows, list), { order, search: '', productOf, compare }).flatMap(
      (slot) => (slot.kind === 'entry' && rows.get(entryId({ list, key: slot.key }))) || [],
    );
  }

  function asLink(): void {
    const entries = orderedEntries();
    const lines = entries.map(({ key, text, quantity }) =>
      lineAsText(text === null ? lineOf(key, productOf(key)) : textLine(text), t, quantity),
    );
    const items = entries.map(({ key, text, quantity }) =>
      text === null ? { barcode: key, quantity } : { text, quantity },
    );
    share({ text: [title, ...lines].join('\n• '), subject: { kind: 'list', list, items } });
  }

  function asCsv(): void {
    const rows = orderedEntries().map((entry) => {
      const product = productOf(entry.key);
      return [
        entryName(entry, product),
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
