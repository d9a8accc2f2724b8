import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Theme, useStyles } from '../../theme';

interface Props {
  isFirst: boolean;
  children: ReactNode;
}

/** A ruled line of a card's table, read out as one. */
export function TableRow({ isFirst, children }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View accessible role="listitem" style={[styles.row, !isFirst && styles.ruled]}>
      {children}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: 10,
      paddingVertical: 6,
    },
    ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  });
}
