import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Theme, useStyles } from '../theme';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const TAB = { group: 'tablist', role: 'tab', state: 'aria-selected' } as const;
const RADIO = { group: 'radiogroup', role: 'radio', state: 'aria-checked' } as const;

interface Props<Value> {
  /** Tabs switch what the screen shows. A setting is segments for two or three values, and pills for more. */
  kind: 'tabs' | 'segments' | 'pills';
  label: string;
  values: readonly Value[];
  selected: Value;
  nameOf: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function Choices<Value extends string>({
  kind,
  label,
  values,
  selected,
  nameOf,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles(makeStyles);
  const { group, role, state } = kind === 'tabs' ? TAB : RADIO;
  const isTrack = kind !== 'pills';
  const idleTone = isTrack ? 'muted' : 'text';

  return (
    <View role={group} aria-label={label} style={[styles.group, isTrack ? styles.track : styles.spaced]}>
      {values.map((value) => (
        <Touchable
          key={value}
          role={role}
          label={nameOf(value)}
          {...{ [state]: value === selected }}
          onPress={() => onSelect(value)}
          style={[styles.choice, !isTrack && styles.pill, value === selected && styles.selected]}
        >
          <Txt
            variant="label"
            tone={value === selected ? 'onFill' : idleTone}
            centered
            style={isTrack && styles.segmentName}
          >
            {nameOf(value)}
          </Txt>
        </Touchable>
      ))}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  const outlined = { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card };
  return StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap' },
    track: { ...outlined, padding: 3, borderRadius: RADIUS.bar - 2 },
    spaced: { gap: 8 },
    choice: {
      flexGrow: 1,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: RADIUS.pill,
    },
    pill: { ...outlined, paddingHorizontal: 12 },
    selected: { backgroundColor: colors.selected },
    segmentName: { fontSize: 15 },
  });
}
