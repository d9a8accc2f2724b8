import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, type Theme, useStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TEXT_COLORS = { outline: 'text', bare: 'muted', action: 'onFill' } as const;

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  disabled?: boolean;
  /** Makes it a switch. */
  isOn?: boolean;
}

export function IconButton({ icon, variant = 'outline', isOn, ...control }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Touchable
      {...control}
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      style={[styles.round, variant !== 'bare' && styles[variant]]}
    >
      <Icon name={icon} tone={isOn ? 'caution' : TEXT_COLORS[variant]} />
    </Touchable>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
    outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
    action: { backgroundColor: colors.action },
  });
}
