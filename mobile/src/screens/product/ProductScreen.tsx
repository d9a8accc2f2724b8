import { barcodeUse, toBarcodeKey } from '@scanner/domain';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { AvoidWarning } from '../../components/AvoidWarning';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { RecallFreshnessLine } from '../../components/RecallFreshnessLine';
import { TitleBar } from '../../components/TitleBar';
import { avoidWarningKey, useAvoidHaptic, useAvoidVerdict } from '../../hooks/avoid';
import { useOnNewWarning } from '../../hooks/newWarning';
import { useSheet } from '../../hooks/sheet';
import type { Routes, ScreenProps } from '../../types/routes';
import { OfflineSheetNote } from '../offline/OfflineSheetNote';
import { ActionBar } from './ActionBar';
import { HeaderActions } from './HeaderActions';
import { KnownProduct } from './KnownProduct';
import { RecallNotices } from './RecallNotices';
import { NoSheetYet, SavedCopyNote, ShopCodeNote } from './SheetNotes';
import { UnknownProduct } from './UnknownProduct';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactElement {
  const barcode = toBarcodeKey(route.params.barcode);
  return barcode === null ? <UnreadableCode /> : <Sheet {...route.params} barcode={barcode} />;
}

function UnreadableCode(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page header={<TitleBar hasBack />}>
      <EmptyState icon="barcode-outline" title={t('scanner.unreadable')} />
    </Page>
  );
}

/** Its first frame is what a scan waits for, so what most sheets lack has its hooks in a component of its own. */
function Sheet({ barcode, ...pack }: Routes['Product']): ReactElement {
  const { sheet, recalls, isStale, waiting } = useSheet(barcode);
  const product = sheet?.product ?? null;
  const verdict = useAvoidVerdict(product);
  useAvoidHaptic(verdict);
  const use = barcodeUse(barcode);
  // An unknown shop label has an explanation of its own.
  const isReusedCode = use === 'shopBrand' || (use === 'shopLabel' && sheet?.product !== null);

  // A warning that arrives while the shopper reads further down would go unseen.
  const scrollView = useRef<ScrollView>(null);
  useOnNewWarning(recalls.warningKey + avoidWarningKey(verdict), () =>
    scrollView.current?.scrollTo({ y: 0, animated: false }),
  );

  return (
    <Page
      scrollRef={scrollView}
      header={
        <TitleBar hasBack>
          <AfterFirstFrame>
            <HeaderActions barcode={barcode} sheet={sheet} />
          </AfterFirstFrame>
        </TitleBar>
      }
      footer={
        <AfterFirstFrame>
          <ActionBar barcode={barcode} product={product} />
        </AfterFirstFrame>
      }
    >
      <RecallNotices
        showsTitles={!product || isReusedCode}
        barcode={barcode}
        recalls={recalls}
        pack={pack}
        onRetry={waiting.retry}
      />
      {verdict && <AvoidWarning verdict={verdict} />}
      {sheet?.isFromCatalogue && (
        <AfterFirstFrame>
          <OfflineSheetNote builtAt={sheet.savedAt} isStale={isStale} />
        </AfterFirstFrame>
      )}
      {sheet && !sheet.isFromCatalogue && isStale && <SavedCopyNote savedAt={sheet.savedAt} />}
      {isReusedCode && <ShopCodeNote />}
      {!sheet && <NoSheetYet waiting={waiting} />}
      {sheet && (product ? <KnownProduct product={product} /> : <UnknownProduct barcode={barcode} />)}
      {(sheet || waiting.state !== 'loading') && (
        <AfterFirstFrame>
          <RecallFreshnessLine feed={recalls.feed} />
        </AfterFirstFrame>
      )}
    </Page>
  );
}
