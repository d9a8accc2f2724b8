import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, type Theme, useStyles, useTheme } from '../theme';

/** A floating frosted bar. Its tint is dense enough for text over anything, with or without the blur. */
export function BlurBackground({ style, children, ...view }: ViewProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View {...view} style={[styles.bar, style]}>
      <BlurView tint={useTheme().scheme} intensity={40} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      {children}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    bar: {
      borderRadius: RADIUS.bar + 4,
      borderWidth: 1,
      borderColor: colors.hairline,
      overflow: 'hidden',
      boxShadow: '0 6px 20px rgba(12,8,24,0.16)',
    },
    tint: { backgroundColor: colors.blurTint },
  });
}
