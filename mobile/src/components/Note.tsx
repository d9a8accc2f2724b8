import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Theme, useStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  text: string;
  tone?: 'caution' | 'muted';
  children?: ReactNode;
}

/** A short secondary message about the content beside it. */
export function Note({ icon, text, tone = 'caution', children }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.note}>
      <Icon name={icon} size={17} tone={tone} />
      <Txt variant="detail" tone={tone} style={styles.text}>
        {text}
      </Txt>
      {children}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 9,
      paddingHorizontal: 14,
      borderRadius: RADIUS.row,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    text: { flex: 1, paddingVertical: 12 },
  });
}
