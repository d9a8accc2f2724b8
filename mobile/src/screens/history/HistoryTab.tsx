import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { TitleBar } from '../../components/TitleBar';
import { useHasScanned } from '../../hooks/history';
import { LatestProducts } from './LatestProducts';
import { OwnScans } from './OwnScans';

const PARTS = ['mine', 'latest'] as const;

export function HistoryTab(): ReactElement {
  const { t } = useTranslation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('mine');
  const [search, setSearch] = useState<string | null>(null);
  const canSearch = useHasScanned() && part === 'mine';

  const header = (
    <>
      <TitleBar title={t('tabs.History')}>
        {canSearch && (
          <IconButton
            label={t('history.search')}
            icon="search"
            isOn={search !== null}
            onPress={() => setSearch(search === null ? '' : null)}
          />
        )}
      </TitleBar>
      <Choices
        kind="tabs"
        label={t('tabs.History')}
        values={PARTS}
        selected={part}
        nameOf={(name) => t(`history.${name}`)}
        onSelect={setPart}
      />
      {canSearch && search !== null && (
        <SearchField label={t('search.field')} value={search} onChangeText={setSearch} autoFocus />
      )}
    </>
  );
  return (
    <Page fixed header={header}>
      {part === 'mine' ? <OwnScans search={search ?? ''} /> : <LatestProducts />}
    </Page>
  );
}
