import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { LIST_NAMES } from '@scanner/domain';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Explanation } from '../../components/Explanation';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { useListSizes } from '../../hooks/lists';
import type { TabRoutes } from '../../types/routes';
import { joinDetails } from '../../utils/productText';
import { BasketProgress } from './BasketProgress';
import { ListRows } from './ListRows';
import { ListTitle } from './ListTitle';

export function ListsTab({ route, navigation: tab }: BottomTabScreenProps<TabRoutes, 'Lists'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
          tab.setParams({ list: name });
        }}
      />
      {search !== null && !isEmpty && (
        <SearchField autoFocus label={t('lists.search')} value={search} onChangeText={setSearch} />
      )}
      {!isEmpty && <BasketProgress list={list} />}
    </>
  );
  const footer = (
    <ButtonRow>
      <Button
        label={t('lists.add')}
        icon="add"
        variant="outline"
        onPress={() => navigation.navigate('AddToList', { list })}
      />
      {isEmpty ? (
        <Button label={t('lists.openScanner')} icon="scan" onPress={() => tab.navigate('Scan')} />
      ) : (
        <Button
          label={t('lists.scanToTick')}
          icon="scan"
          onPress={() => navigation.navigate('ScanToTick', { list })}
        />
      )}
    </ButtonRow>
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
    <Page fixed header={header} footer={footer}>
      <ListRows key={list} list={list} search={settledSearch} whenNone={whenNone} />
    </Page>
  );
}
