import { LONGEST_RECALL_SEARCH, type RecallScope, recallScope } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { LoadStateView } from '../../components/LoadStateView';
import { RecallFreshnessLine } from '../../components/RecallFreshnessLine';
import { RowList } from '../../components/RowList';
import { SearchField } from '../../components/SearchField';
import { useRecallSearch } from '../../hooks/recallSearch';
import { useRecallIndex } from '../../hooks/recallState';
import { SPACE } from '../../theme';
import { RecallRow } from './RecallRow';

export function AllRecalls(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState<RecallScope>('foodAndBeauty');
  const { items: recalls, waiting, loadMore } = useRecallSearch(typed, scope);
  const feed = useRecallIndex();

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('allRecalls.search')}
          placeholder={t('allRecalls.placeholder')}
          value={typed}
          onChangeText={setTyped}
          maxLength={LONGEST_RECALL_SEARCH}
        />
      </View>
      <RowList
        // Other results start at their top.
        key={recalls?.[0]?.id}
        data={recalls}
        keyExtractor={(recall) => recall.id}
        renderItem={({ item }) => <RecallRow recall={item} />}
        onEndReached={waiting ? undefined : loadMore}
        ListHeaderComponent={
          <Choices
            kind="pills"
            label={t('allRecalls.scope')}
            values={recallScope.options}
            selected={scope}
            nameOf={(name) => t(`allRecalls.${name}`)}
            onSelect={setScope}
          />
        }
        ListHeaderComponentStyle={styles.scope}
        ListEmptyComponent={
          waiting ? null : (
            <EmptyState icon="search" title={t('allRecalls.nothing')} body={t('allRecalls.nothingHint')} />
          )
        }
        ListFooterComponent={waiting ? <LoadStateView {...waiting} /> : <RecallFreshnessLine feed={feed} />}
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.screen, paddingBottom: SPACE.rows },
  scope: { paddingBottom: SPACE.rows },
  footer: { paddingTop: SPACE.cards },
});
