import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Theme, useStyles } from '../theme';
import { wrappable } from '../utils/productText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Txt } from './Txt';

interface Props {
  makerName: string;
  /** In full, never cut short: its end is what says where the link leads. */
  host: string;
  onPress: () => void;
}

export function StoreCard({ makerName, host, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const title = makerName ? t('store.buyFrom', { maker: makerName }) : t('store.buy');

  return (
    <Card action={{ label: `${title}, ${host}`, role: 'link', onPress }} style={styles.card}>
      <View style={styles.badge}>
        <Icon name="storefront-outline" tone="good" />
      </View>
      <View style={styles.texts}>
        <Txt variant="label">{title}</Txt>
        <Txt variant="code" tone="muted">
          {wrappable(host)}
        </Txt>
      </View>
      <Icon name="open-outline" size={20} tone="muted" />
    </Card>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    badge: { padding: 10, borderRadius: RADIUS.input, borderWidth: 1.5, borderColor: colors.good },
    texts: { flex: 1, gap: 3 },
  });
}
