import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, type Theme, useStyles, useTheme } from '../theme';
import { useAnnouncement } from './announce';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export interface FieldProps extends TextInputProps {
  label: string;
  /** With an icon, the label is drawn inside the field, as its placeholder. */
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Controls inside the field, on the thumb's side. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, icon, hint, error, children, onBlur, ...input }: FieldProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!icon && <Txt variant="label">{label}</Txt>}
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <View style={styles.entry}>
          {icon && <Icon name={icon} size={20} tone="muted" />}
          <TextInput
            aria-label={label}
            placeholder={icon && label}
            placeholderTextColor={colors.muted}
            keyboardAppearance={scheme}
            {...input}
            onFocus={() => setFocused(true)}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={styles.input}
          />
        </View>
        {children}
      </View>
      {(error ?? hint) && (
        <Txt variant="detail" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Txt>
      )}
    </View>
  );
}

function makeStyles({ colors, handedRow }: Theme) {
  return StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: handedRow,
      alignItems: 'center',
      paddingHorizontal: 4,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.raised,
    },
    focused: { borderColor: colors.good },
    invalid: { borderColor: colors.danger },
    entry: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 10 },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      maxHeight: 140,
      paddingVertical: 14,
      fontSize: 16,
      color: colors.text,
      // The box shows the focus.
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  });
}
