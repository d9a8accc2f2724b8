import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, type Theme, useStyles } from '../theme';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  title?: string;
  /** A note at the far end of the title. */
  aside?: string;
  /** Makes the whole card one control. */
  action?: { label: string; role?: 'button' | 'link'; disabled?: boolean; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, aside, action, style, children }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  if (action) {
    return (
      <Touchable {...action} style={[styles.card, style]}>
        {children}
      </Touchable>
    );
  }
  return (
    <View style={[styles.card, style]}>
      {title && (
        <View style={styles.heading}>
          <Txt variant="label" role="heading" aria-level={2}>
            {title}
          </Txt>
          {aside && (
            <Txt variant="code" tone="muted">
              {aside}
            </Txt>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      gap: SPACE.rows,
      padding: SPACE.inCard,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 4,
    },
  });
}
