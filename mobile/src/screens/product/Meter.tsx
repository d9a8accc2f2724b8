import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Txt } from '../../components/Txt';
import { RADIUS, type Tone, useTheme } from '../../theme';

const NAME_WIDTH = 96;
/** On a narrower screen the bar would be a dot, so it goes under the words. */
const ROOM_FOR_BAR = 350;

interface Props {
  name: string;
  /** From 0 to 1. */
  share: number;
  tone: Tone;
  /** The value in words: the bar only decorates it. */
  children: ReactNode;
}

/** A named bar with its value, read out as one line. */
export function Meter({ name, share, tone, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= ROOM_FOR_BAR;
  const bar = (
    <View style={[styles.track, !isInline && styles.ownLine, { backgroundColor: colors.hairline }]}>
      <View style={[styles.fill, { width: `${Math.min(share, 1) * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
  return (
    <View accessible style={styles.row}>
      <Txt style={isInline ? { width: NAME_WIDTH * fontScale } : styles.wideName}>{name}</Txt>
      {isInline && bar}
      {children}
      {!isInline && bar}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  track: { flexGrow: 1, flexBasis: 8, borderRadius: RADIUS.pill },
  ownLine: { flexBasis: '100%', marginTop: 2 },
  wideName: { flexGrow: 1 },
  fill: { height: 8, minWidth: 8, borderRadius: RADIUS.pill },
});
