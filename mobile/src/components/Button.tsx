import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, type Theme, type Tone, useStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const TEXT_COLORS = { action: 'onFill', outline: 'text', danger: 'onRecall', plain: 'good' } satisfies Record<
  string,
  Tone
>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'action',
  icon,
  disabled,
  busy,
  style,
}: Props): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const ink = TEXT_COLORS[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      style={[styles.pill, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={ink} />
      )}
      <Txt variant="label" tone={ink} centered>
        {label}
      </Txt>
    </Touchable>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 7,
      minHeight: 48,
      maxWidth: '100%',
      paddingHorizontal: 18,
      paddingVertical: 8,
      borderRadius: RADIUS.pill,
    },
    action: { backgroundColor: colors.action },
    outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
    danger: { backgroundColor: colors.recall },
    plain: { minHeight: 44, paddingHorizontal: 4 },
  });
}
