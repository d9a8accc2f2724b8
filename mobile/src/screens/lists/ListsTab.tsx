import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { LIST_NAMES } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useKeyboardHeight } from '../../components/bottomClearance';
import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { useListOrder, useListSizes, useListSlots } from '../../hooks/lists';
import type { TabRoutes } from '../../types/routes';
import { joinDetails } from '../../utils/productText';
import { BasketProgress } from './BasketProgress';
import { DroppedWarning } from './DroppedWarning';
import { ListButtons } from './ListButtons';
import { ListRows } from './ListRows';
import { ListTitle } from './ListTitle';

export function ListsTab({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Lists'>): ReactElement {
  const { t } = useTranslation();
  const sizes = useListSizes();
  const list = route.params?.list ?? 'repurchase';
  const isEmpty = sizes[list] === 0;
  const [search, setSearch] = useState<string | null>(null);
  const isSearching = search !== null;
  const order = useListOrder(list).selected;
  const slots = useListSlots(list, order, search ?? '');

  // The keyboard leaves little room, and the results need all of it.
  const isTyping = useKeyboardHeight() > 0;

  const header = (
    <>
      <ListTitle
        list={list}
        order={order}
        size={sizes[list]}
        isSearching={isSearching}
        onSearch={(isOn) => setSearch(isOn ? '' : null)}
      />
      {isSearching ? (
        <SearchField autoFocus label={t('lists.search')} value={search} onChangeText={setSearch} />
      ) : (
        <Choices
          kind="tabs"
          label={t('tabs.Lists')}
          values={LIST_NAMES}
          selected={list}
          nameOf={(name) => joinDetails(t(`lists.${name}`), String(sizes[name]))}
          onSelect={(name) => navigation.setParams({ list: name })}
        />
      )}
      {!isEmpty && !isTyping && (
        <BasketProgress list={list} shownKeys={search ? slots?.map(({ key }) => key) : undefined} />
      )}
    </>
  );
  const whenNone = isEmpty ? (
    <EmptyState
      icon={list === 'favourite' ? 'heart-outline' : 'basket-outline'}
      title={t('lists.empty')}
      body={t('lists.emptyHint')}
    />
  ) : (
    <EmptyState icon="search" title={t('common.noMatch')} />
  );

  const footer = !isSearching && (
    <>
      <DroppedWarning />
      <ListButtons list={list} isEmpty={isEmpty} />
    </>
  );

  return (
    <Page fixed header={header} footer={footer}>
      <ListRows
        key={list}
        list={list}
        slots={slots}
        arrangement={`${order} ${search}`}
        whenNone={whenNone}
        aboveFooter={!isSearching}
      />
    </Page>
  );
}
