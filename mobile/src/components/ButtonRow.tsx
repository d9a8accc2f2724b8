import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Theme, useStyles } from '../theme';

interface Props {
  /** Put the main action last: it is drawn on the side of the chosen hand. */
  children: ReactNode;
}

export function ButtonRow({ children }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

function makeStyles({ handedRow }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: handedRow, flexWrap: 'wrap', gap: SPACE.rows },
    cell: { flexGrow: 1, minWidth: '34%', maxWidth: '100%' },
  });
}
