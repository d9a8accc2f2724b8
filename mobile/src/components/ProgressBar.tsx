import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Theme, useStyles } from '../theme';

interface Props {
  fraction: number;
}

/** Decoration: the text beside it gives the figures. */
export function ProgressBar({ fraction }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.filled, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: { height: 6, borderRadius: 3, backgroundColor: colors.hairline, overflow: 'hidden' },
    filled: { height: 6, borderRadius: 3, backgroundColor: colors.selected },
  });
}
