import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Txt } from '../../components/Txt';
import { RADIUS, type Tone, useTheme } from '../../theme';

const NAME_WIDTH = 96;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={styles.row}>
      <Txt style={{ width: NAME_WIDTH * fontScale }}>{name}</Txt>
      <View style={[styles.track, { backgroundColor: colors.hairline }]}>
        <View
          style={[styles.fill, { width: `${Math.min(share, 1) * 100}%`, backgroundColor: colors[tone] }]}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  track: { flexGrow: 1, flexBasis: 8, borderRadius: RADIUS.pill },
  fill: { height: 8, minWidth: 8, borderRadius: RADIUS.pill },
});
