import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Tag } from './Tag';
import { Txt } from './Txt';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  detail?: string;
  /** A tag at the far end, such as "New". */
  flag?: string;
  tone?: 'text' | 'danger';
  busy?: boolean;
}

export function MenuRow({ label, icon, onPress, detail, flag, tone = 'text', busy }: Props): ReactElement {
  return (
    <Card
      action={{ label: [flag, label, detail].filter(Boolean).join(', '), onPress, disabled: busy }}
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
      {flag && <Tag text={flag} tone="good" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 14, borderRadius: RADIUS.row },
  texts: { flex: 1 },
});
