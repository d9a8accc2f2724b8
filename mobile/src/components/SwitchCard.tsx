import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { type Theme, useStyles, useTheme } from '../theme';
import { Card } from './Card';
import { Txt } from './Txt';

interface Props {
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  children?: ReactNode;
}

export function SwitchCard({ label, hint, isOn, onChange, children }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Txt variant="label" style={styles.name}>
          {label}
        </Txt>
        <Switch
          accessibilityLabel={label}
          value={isOn}
          trackColor={{ true: colors.selected, false: colors.muted }}
          hitSlop={12}
          onValueChange={onChange}
        />
      </View>
      <Txt variant="detail" tone="muted">
        {hint}
      </Txt>
      {children}
    </Card>
  );
}

function makeStyles({ handedRow }: Theme) {
  return StyleSheet.create({
    card: { marginTop: 8 },
    line: { flexDirection: handedRow, alignItems: 'center', gap: 14 },
    name: { flex: 1 },
  });
}
