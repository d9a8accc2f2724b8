import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Theme, useStyles } from '../theme';
import type { ChoiceProps } from './Choices';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const ROLES = { tabs: ['tablist', 'tab'], choice: ['radiogroup', 'radio'] } as const;

interface Props<Value> extends ChoiceProps<Value> {
  /** Tabs switch what the screen shows; a choice is a setting. */
  kind: keyof typeof ROLES;
}

export function Segments<Value extends string>({
  label,
  kind,
  values,
  selected,
  nameOf,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles(makeStyles);
  const [groupRole, role] = ROLES[kind];

  return (
    <View role={groupRole} aria-label={label} style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role={role}
          label={nameOf(value)}
          {...{ [kind === 'tabs' ? 'aria-selected' : 'aria-checked']: value === selected }}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selected && styles.selected]}
        >
          <Txt variant="label" tone={value === selected ? 'onFill' : 'muted'} centered style={styles.name}>
            {nameOf(value)}
          </Txt>
        </Touchable>
      ))}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: RADIUS.bar - 2,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    segment: {
      flexGrow: 1,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: RADIUS.pill,
    },
    selected: { backgroundColor: colors.selected },
    name: { fontSize: 15 },
  });
}
