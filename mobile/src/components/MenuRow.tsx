import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  detail?: string;
  tone?: 'text' | 'danger';
  busy?: boolean;
}

export function MenuRow({ label, icon, onPress, detail, tone = 'text', busy }: Props): ReactElement {
  return (
    <Card
      action={{ label: detail ? `${label}, ${detail}` : label, onPress, disabled: busy }}
      style={styles.row}
    >
      <Icon name={icon} tone={tone === 'text' ? 'good' : tone} />
      <View style={styles.texts}>
        <Txt variant="label" tone={tone}>
          {label}
        </Txt>
        {detail && (
          <Txt variant="detail" tone="muted">
            {detail}
          </Txt>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 14, borderRadius: RADIUS.row },
  texts: { flex: 1 },
});
