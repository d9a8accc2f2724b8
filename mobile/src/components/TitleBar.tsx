import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface Props {
  title?: string;
  subtitle?: string;
  hasBack?: boolean;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function TitleBar({ title, subtitle, hasBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {hasBack && (
        <IconButton label={t('common.back')} icon="chevron-back" onPress={() => navigation.goBack()} />
      )}
      {title !== undefined && (
        <View style={styles.titles}>
          <Txt variant={hasBack ? 'heading' : 'title'} role="heading" aria-level={1}>
            {title}
          </Txt>
          {subtitle && (
            <Txt variant="detail" tone="muted">
              {subtitle}
            </Txt>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
    minHeight: TOUCH_TARGET,
  },
  titles: { flex: 1 },
});
