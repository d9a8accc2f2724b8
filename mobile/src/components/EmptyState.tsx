import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Theme, useStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, failed or blocked state. */
export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.block}>
      <View style={styles.ring}>
        <Icon name={icon} size={30} tone="caution" />
      </View>
      <Txt variant="heading" role="heading" aria-level={2} centered>
        {title}
      </Txt>
      {body && (
        <Txt tone="muted" centered>
          {body}
        </Txt>
      )}
      {children}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    block: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 12,
      paddingVertical: 24,
      paddingHorizontal: 8,
    },
    ring: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 36,
      borderWidth: 3,
      borderStyle: 'dashed',
      borderColor: colors.caution,
    },
  });
}
