import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag, type TagProps } from './Tag';

interface Props {
  tags: TagProps[];
}

export function TagList({ tags }: Props): ReactElement {
  return (
    <View style={styles.tags}>
      {tags.map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
