import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { LoadStateView } from '../../components/LoadStateView';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useOpenPage } from '../../hooks/externalLinks';
import { useRecall } from '../../hooks/recall';
import type { ScreenProps } from '../../types/routes';
import { RecallFacts } from './RecallFacts';

export function RecallScreen({ route, navigation }: ScreenProps<'Recall'>): ReactElement {
  const { t } = useTranslation();
  const { id, barcode } = route.params;
  const { recall, waiting } = useRecall(id, barcode);
  const openPage = useOpenPage(t('common.noConnection'));
  const cameFromSheet = navigation.getState().routes.some(({ name }) => name === 'Product');

  const official = recall?.sheetUrl ? (
    <Button label={t('recall.official')} icon="open-outline" onPress={() => openPage(recall.sheetUrl)} />
  ) : undefined;
  return (
    <Page header={<TitleBar hasBack title={t('recall.title')} />} footer={official}>
      {recall ? <RecallFacts recall={recall} barcode={barcode} /> : <LoadStateView {...waiting} />}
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
