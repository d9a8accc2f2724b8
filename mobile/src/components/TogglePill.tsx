import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Theme, useStyles } from '../theme';
import { GroupHeading } from './GroupHeading';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  label: string;
  isOn: boolean;
  /** Shown while it is on. */
  icon?: IconName;
  onToggle: () => void;
}

export function TogglePill({ label, isOn, icon = 'checkmark', onToggle }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      label={label}
      onPress={onToggle}
      style={[styles.pill, isOn && styles.on]}
    >
      <Icon name={isOn ? icon : 'add'} size={16} tone={isOn ? 'onFill' : 'muted'} />
      <Txt variant="label" tone={isOn ? 'onFill' : 'text'}>
        {label}
      </Txt>
    </Touchable>
  );
}

export function PillGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <>
      <GroupHeading title={title} />
      <View role="group" aria-label={title} style={styles.group}>
        {children}
      </View>
    </>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    pill: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingLeft: 12,
      paddingRight: 16,
      paddingVertical: 6,
      borderRadius: RADIUS.bar,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    on: { backgroundColor: colors.selected },
  });
}
