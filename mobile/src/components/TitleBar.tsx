import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

/** The bar never scrolls away, and must leave room for a keyboard and the content. */
const MAX_TEXT_SCALE = 1.4;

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
          <Txt
            variant={hasBack ? 'heading' : 'title'}
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {title}
          </Txt>
          {subtitle && (
            <Txt variant="detail" tone="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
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
