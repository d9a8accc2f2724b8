import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme, translucent } from '../theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export interface TagProps {
  text: string;
  tone: 'good' | 'caution' | 'danger' | 'muted';
  icon?: IconName;
}

export function Tag({ text, tone, icon }: TagProps): ReactElement {
  const color = useTheme().colors[tone];
  return (
    <View style={[styles.tag, { borderColor: color, backgroundColor: translucent(color) }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Txt variant="tag" tone={tone}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
});
