import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme';
import type { LoadState } from '../types/loading';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props extends LoadState {
  offlineHint?: string;
}

export function LoadStateView({ state, retry, offlineHint }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (state === 'loading') {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        size="large"
        color={colors.good}
        style={styles.spinner}
      />
    );
  }
  const explanation =
    state === 'offline'
      ? ({
          icon: 'cloud-offline-outline',
          title: t('common.noConnection'),
          body: offlineHint ?? t('common.noConnectionHint'),
        } as const)
      : ({ icon: 'alert', title: t('common.failed'), body: t('common.failedHint') } as const);
  return (
    <EmptyState {...explanation}>
      <Button label={t('common.retry')} icon="refresh" onPress={retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 40 } });
