import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../components/announce';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadStateView } from '../../components/LoadStateView';
import { Note } from '../../components/Note';
import type { ProductSearch } from '../../hooks/productSearch';

interface Props extends Pick<ProductSearch, 'status' | 'retry'> {
  /** Of the rows above. */
  count: number;
}

/** Below the results: why there are none, or no more. */
export function SearchStatus({ status, count, retry }: Props): ReactElement | null {
  const { t } = useTranslation();
  useAnnouncement(status === 'done' ? t('search.shown', { number: count }) : undefined);

  if (status === 'idle' || status === 'done') {
    if (count > 0) return null;
    const title = t(status === 'idle' ? 'search.field' : 'search.nothing');
    return <EmptyState icon="search" title={title} body={t('search.hint')} />;
  }
  if (status === 'loading' || count === 0)
    return <LoadStateView state={status} retry={retry} offlineHint={t('search.nothingOffline')} />;
  return (
    <View style={styles.note}>
      <Note icon="cloud-offline-outline" text={t(`search.${status}`)}>
        <IconButton label={t('common.retry')} icon="refresh" variant="bare" onPress={retry} />
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: 14 } });
