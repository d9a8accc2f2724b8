import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface Props {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton label={t('common.back')} icon="chevron-back" onPress={onBack} />}
      {title !== undefined && (
        <View style={styles.titles}>
          <Txt variant={onBack ? 'heading' : 'title'} role="heading" aria-level={1}>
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
