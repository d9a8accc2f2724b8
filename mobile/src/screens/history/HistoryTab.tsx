import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { LatestProducts } from './LatestProducts';
import { OwnScans } from './OwnScans';

const PARTS = ['mine', 'latest'] as const;

export function HistoryTab(): ReactElement {
  const { t } = useTranslation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('mine');

  const header = (
    <>
      <TitleBar title={t('tabs.History')} />
      <Choices
        kind="tabs"
        label={t('tabs.History')}
        values={PARTS}
        selected={part}
        nameOf={(name) => t(`history.${name}`)}
        onSelect={setPart}
      />
    </>
  );
  return (
    <Page fixed header={header}>
      {part === 'mine' ? <OwnScans /> : <LatestProducts />}
    </Page>
  );
}
