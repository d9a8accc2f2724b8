import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLUMN_WIDTH, RADIUS, SPACE, type Theme, useStyles } from '../theme';
import type { ToastMessage } from '../types/notice';
import type { Signal } from '../utils/signal';
import { useKeyboardHeight } from './bottomClearance';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const BRIEF_MS = 2500;
const LONG_MS = 7000;
/** Clear of the tab bar and a row of buttons, or of Android's own bar under the keyboard. */
const [ABOVE_BARS, ABOVE_KEYBOARD] = [148, 64];

// Without its second argument, the library never hides a toast.
const useGluestackToast = createToastHook(View, View);

interface Props {
  messages: Signal<ToastMessage>;
  children: ReactNode;
}

export function Toasts({ messages, children }: Props): ReactElement {
  return (
    <OverlayProvider>
      <ToastProvider>
        <Presenter messages={messages} />
        {children}
      </ToastProvider>
    </OverlayProvider>
  );
}

function Presenter({ messages }: Pick<Props, 'messages'>): null {
  const { show, close } = useGluestackToast();
  const lastId = useRef<string>(undefined);

  useEffect(
    () =>
      messages.listen((message) => {
        // A confirmation replaces the one before it; a warning stays for its full time.
        if (!message.isWarning && lastId.current) close(lastId.current);
        AccessibilityInfo.announceForAccessibility(message.text);
        const shownId = show({
          placement: message.isWarning ? 'top' : 'bottom',
          duration: message.action || message.isWarning ? LONG_MS : BRIEF_MS,
          render: ({ id }) => <Pill {...message} onDone={() => close(id)} />,
        });
        if (!message.isWarning) lastId.current = shownId;
      }),
    [messages, show, close],
  );
  return null;
}

function Pill({ text, action, isWarning, onDone }: ToastMessage & { onDone: () => void }): ReactElement {
  const styles = useStyles(makeStyles);
  const maxWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * SPACE.screen;
  const keyboardHeight = useKeyboardHeight();
  const marginBottom = keyboardHeight > 0 ? keyboardHeight + ABOVE_KEYBOARD : ABOVE_BARS;
  const tone = isWarning ? 'onFill' : 'ground';

  return (
    <View
      role="alert"
      style={[
        styles.pill,
        isWarning ? styles.warning : [styles.confirmation, { marginBottom }],
        { maxWidth },
      ]}
    >
      <View style={styles.text}>
        <Txt tone={tone}>{text}</Txt>
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            onDone();
            action.onPress();
          }}
          style={styles.action}
        >
          <Txt variant="label" tone={tone} style={styles.underlined}>
            {action.label}
          </Txt>
        </Touchable>
      )}
    </View>
  );
}

function makeStyles({ colors, thumbward }: Theme) {
  return StyleSheet.create({
    pill: {
      flexDirection: thumbward,
      alignItems: 'center',
      gap: 14,
      paddingHorizontal: 18,
      borderRadius: RADIUS.bar,
      boxShadow: '0 6px 20px rgba(12,8,24,0.3)',
      pointerEvents: 'box-none',
    },
    confirmation: { backgroundColor: colors.text },
    warning: { marginTop: 64, backgroundColor: colors.notice },
    text: { flexShrink: 1, paddingVertical: 12, pointerEvents: 'none' },
    action: { justifyContent: 'center' },
    underlined: { textDecorationLine: 'underline' },
  });
}
