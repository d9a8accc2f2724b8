import { barcodeUse, isRecallActive, printedBarcode, toBarcodeKey } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Explanation } from '../../components/Explanation';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { RecallBanner } from '../../components/RecallBanner';
import { RecallFreshnessLine } from '../../components/RecallFreshnessLine';
import { TitleBar } from '../../components/TitleBar';
import { WaitingView } from '../../components/WaitingView';
import { photoUriOf } from '../../hooks/productLine';
import { useSheet } from '../../hooks/sheet';
import { useFormats } from '../../i18n/formats';
import type { ScreenProps } from '../../types/routes';
import { ProductCards } from './ProductCards';

export function ProductScreen({ route, navigation }: ScreenProps<'Product'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const barcode = toBarcodeKey(route.params.barcode) ?? route.params.barcode;
  const { sheet, recalls, isStale, waiting } = useSheet(barcode);
  const active = sheet?.recalls.filter((recall) => isRecallActive(recall.endDate, new Date())) ?? [];
  const use = barcodeUse(barcode);
  const unknown =
    use === 'shopLabel' || use === 'publication'
      ? { title: t(`unknown.${use}Title`), body: t(`unknown.${use}Body`) }
      : { title: t('unknown.title') };

  return (
    <Page header={<TitleBar title={printedBarcode(barcode)} hasBack />}>
      {active.map((recall) => (
        <RecallBanner
          key={recall.id}
          recall={recall}
          onPress={() => navigation.navigate('Recall', { id: recall.id, barcode })}
        />
      ))}
      {recalls.isAwaitingDetails && <RecallBanner recall={null} onPress={waiting.retry} />}
      {sheet && isStale && (
        <Note
          icon="cloud-offline-outline"
          text={t('sheet.savedCopy', { date: formats.date(sheet.savedAt) })}
        />
      )}
      {(use === 'shopBrand' || (use === 'shopLabel' && sheet?.product)) && (
        <Note icon="information-circle-outline" text={t('sheet.shopCode')} />
      )}
      {!sheet && <WaitingView {...waiting} offlineHint={t('sheet.offlineHint')} />}
      {sheet &&
        (sheet.product ? (
          <ProductCards product={sheet.product} photoUri={photoUriOf(sheet.product)} />
        ) : (
          <Explanation icon="help" {...unknown} />
        ))}
      {sheet?.recalls.map(
        (recall) =>
          recall.endDate &&
          !active.includes(recall) && (
            <Note
              key={recall.id}
              icon="time-outline"
              tone="muted"
              text={t('recall.past', { date: formats.day(recall.endDate) })}
            />
          ),
      )}
      {sheet && <RecallFreshnessLine feed={sheet} />}
    </Page>
  );
}
