import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Theme, useStyles } from '../theme';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

export interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  selected: Value;
  nameOf: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** One of many, as pills that wrap. For two or three, `Segments` reads better. */
export function Choices<Value extends string>({
  label,
  values,
  selected,
  nameOf,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          label={nameOf(value)}
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={[styles.pill, value === selected && styles.selected]}
        >
          <Txt variant="label" tone={value === selected ? 'onFill' : 'text'} centered>
            {nameOf(value)}
          </Txt>
        </Touchable>
      ))}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    pill: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 12,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    selected: { backgroundColor: colors.selected },
  });
}
