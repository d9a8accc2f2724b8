import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from './Txt';

export function FactLine({ name, value }: { name: string; value: string | number }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Txt tone="muted">{name}</Txt>
      <Txt selectable>{value}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
});
