import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from './Txt';

interface Props {
  title: string;
  children?: ReactNode;
}

export function GroupHeading({ title, children }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <Txt variant="tag" tone="muted" role="heading" aria-level={2}>
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingTop: 6,
  },
});
