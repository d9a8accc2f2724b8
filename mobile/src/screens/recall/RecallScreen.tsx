import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { LoadStateView } from '../../components/LoadStateView';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useOpenPage } from '../../hooks/externalLinks';
import { useRecall } from '../../hooks/recall';
import type { ScreenProps } from '../../types/routes';
import { AlertOutcomeCard } from './AlertOutcomeCard';
import { RecallFacts } from './RecallFacts';

export function RecallScreen({ route, navigation }: ScreenProps<'Recall'>): ReactElement {
  const { t } = useTranslation();
  const { id, barcode } = route.params;
  const { recall, phase, alert, settle, waiting } = useRecall(id, barcode);
  const openPage = useOpenPage(t('common.noConnection'));
  const cameFromSheet = navigation.getState().routes.some(({ name }) => name === 'Product');

  const sheetUrl = recall?.sheetUrl;
  // The phone's list keeps only a part of each notice.
  const isPartial = recall !== undefined && sheetUrl === undefined && waiting.state !== 'loading';
  const official = sheetUrl ? (
    <Button label={t('recall.official')} icon="open-outline" onPress={() => openPage(sheetUrl)} />
  ) : undefined;
  return (
    <Page header={<TitleBar hasBack title={t('recall.title')} />} footer={official}>
      {recall ? (
        <RecallFacts recall={recall} phase={phase} barcode={barcode} />
      ) : (
        <LoadStateView {...waiting} />
      )}
      {isPartial && <Note icon="cloud-offline-outline" text={t('recall.partial')} />}
      {alert && <AlertOutcomeCard outcome={alert.outcome} onSettle={settle} />}
      {barcode && !cameFromSheet && (
        <Button
          label={t('recall.seeProduct')}
          variant="outline"
          onPress={() => navigation.replace('Product', { barcode })}
        />
      )}
    </Page>
  );
}
