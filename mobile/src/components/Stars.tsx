import { MAX_STARS } from '@scanner/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';

export const STAR_VALUES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

interface Props {
  score: number;
}

function starAt(position: number, score: number): IconName {
  if (score >= position - 0.25) return 'star';
  return score >= position - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ score }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {STAR_VALUES.map((position) => (
        <Icon key={position} name={starAt(position, score)} size={16} tone="caution" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 1 } });
