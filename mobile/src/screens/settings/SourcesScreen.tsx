import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { RecallFreshnessLine } from '../../components/RecallFreshnessLine';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { useRecallIndex } from '../../hooks/recallState';

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const feed = useRecallIndex();
  return (
    <Page header={<TitleBar hasBack title={t('settings.sources')} />}>
      <Card title={t('inbox.recalls')}>
        <Txt>{t('sources.recalls')}</Txt>
      </Card>
      <Card title={t('maker.products')}>
        <Txt>{t('sources.products')}</Txt>
      </Card>
      <Card title={t('sheet.ingredients')}>
        <Txt>{t('sources.ingredients')}</Txt>
      </Card>
      <Card title={t('sheet.nutriScore')}>
        <Txt>{t('sources.nutriScore')}</Txt>
      </Card>
      <RecallFreshnessLine feed={feed} />
    </Page>
  );
}
