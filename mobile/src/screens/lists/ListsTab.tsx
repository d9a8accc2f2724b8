import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { LIST_NAMES } from '@scanner/domain';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Explanation } from '../../components/Explanation';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { useListSizes } from '../../hooks/lists';
import type { TabRoutes } from '../../types/routes';
import { joinDetails } from '../../utils/productText';
import { BasketProgress } from './BasketProgress';
import { ListButtons } from './ListButtons';
import { ListRows } from './ListRows';
import { ListTitle } from './ListTitle';

export function ListsTab({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Lists'>): ReactElement {
  const { t } = useTranslation();
  const sizes = useListSizes();
  const list = route.params?.list ?? 'repurchase';
  const isEmpty = sizes[list] === 0;
  const [search, setSearch] = useState<string | null>(null);
  const settledSearch = useDeferredValue(isEmpty ? '' : (search ?? ''));

  const header = (
    <>
      <ListTitle
        list={list}
        size={sizes[list]}
        isSearching={search !== null}
        onSearch={(isOn) => setSearch(isOn ? '' : null)}
      />
      <Segments
        kind="tabs"
        label={t('tabs.Lists')}
        values={LIST_NAMES}
        selected={list}
        nameOf={(name) => joinDetails(t(`lists.${name}`), String(sizes[name]))}
        onSelect={(name) => {
          setSearch(null);
          navigation.setParams({ list: name });
        }}
      />
      {search !== null && !isEmpty && (
        <SearchField autoFocus label={t('lists.search')} value={search} onChangeText={setSearch} />
      )}
      {!isEmpty && <BasketProgress list={list} />}
    </>
  );
  const whenNone = isEmpty ? (
    <Explanation
      icon={list === 'favourite' ? 'heart-outline' : 'basket-outline'}
      title={t('lists.empty')}
      body={t('lists.emptyHint')}
    />
  ) : (
    <Explanation icon="search" title={t('common.noMatch')} />
  );

  return (
    <Page fixed header={header} footer={<ListButtons list={list} isEmpty={isEmpty} />}>
      <ListRows key={list} list={list} search={settledSearch} whenNone={whenNone} />
    </Page>
  );
}
