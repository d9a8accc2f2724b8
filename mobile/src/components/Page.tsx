import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, SPACE, type Theme, useStyles } from '../theme';
import { useBottomClearance, useKeyboardHeight } from './bottomClearance';

interface Props {
  /** Fills the screen behind all the rest. */
  backdrop?: ReactNode;
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below it, clear of the keyboard, the tab bar and the home bar. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a `RowList`. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Page({ backdrop, header, footer, fixed, scrollRef, children }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  const { top, bottom } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const keyboardHeight = useKeyboardHeight();
  // KeyboardAvoidingView waits for an event, and Android sends none to a page that opens under an open keyboard.
  const avoidance =
    Platform.OS === 'android'
      ? { style: [styles.page, { paddingBottom: keyboardHeight > 0 ? keyboardHeight + bottom : 0 }] }
      : { style: styles.page, behavior: 'padding' as const };

  return (
    // Android draws edge to edge and no longer shrinks the window, so both systems need the padding.
    <KeyboardAvoidingView {...avoidance}>
      {backdrop}
      <View style={[styles.column, styles.header, { paddingTop: top + 12 }]}>{header}</View>
      {fixed ? (
        <View style={[styles.column, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: footer ? SPACE.cards : clearance },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.column, styles.footer, { paddingBottom: clearance }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.ground },
    column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
    fill: { flex: 1 },
    header: { gap: 12, paddingHorizontal: SPACE.screen, paddingBottom: 12 },
    content: { flexGrow: 1, gap: SPACE.cards, paddingHorizontal: SPACE.screen },
    footer: { gap: SPACE.rows, paddingHorizontal: SPACE.inCard, paddingTop: 8 },
  });
}
