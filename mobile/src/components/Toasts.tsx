import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, RADIUS, SPACE, type Theme, useStyles } from '../theme';
import type { ToastMessage } from '../types/feedback';
import type { Emitter } from '../utils/emitter';
import { useKeyboardHeight } from './bottomClearance';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const BRIEF_MS = 2500;
const LONG_MS = 7000;
const READ_AT_A_GLANCE = 60;
/** Clear of the tab bar and a row of buttons, or of Android's own bar under the keyboard. */
const [ABOVE_BARS, ABOVE_KEYBOARD] = [148, 64];
const BELOW_TITLE = 64;
/** What a list leaves under its last row, so that a toast does not cover it. */
export const TOAST_ROOM = 72;

// Without its second argument, the library never hides a toast.
const useGluestackToast = createToastHook(View, View);

interface Props {
  messages: Emitter<ToastMessage>;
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

function addUp(earlier: ToastMessage | undefined, later: ToastMessage): ToastMessage {
  const { tally, action } = later;
  if (!earlier?.tally || !tally || !action || earlier.topic !== later.topic) return later;
  const count = earlier.tally.count + tally.count;
  const onPress = (): void => {
    action.onPress();
    earlier.action?.onPress();
  };
  return {
    ...later,
    text: tally.describe(count),
    tally: { ...tally, count },
    action: { ...action, onPress },
  };
}

function Presenter({ messages }: Pick<Props, 'messages'>): null {
  const { show, close } = useGluestackToast();

  useEffect(() => {
    /** By topic. The first is on screen. */
    const warnings = new Map<string, ToastMessage>();
    let confirmation: { id: string; message: ToastMessage } | undefined;
    let warningId: string | undefined;

    function dismiss(id: string): void {
      // Forgotten before its exit ends, or the next removal would be added to those just undone.
      if (confirmation?.id === id) confirmation = undefined;
      close(id);
    }

    function present(
      message: ToastMessage,
      options: { id?: string; onCloseComplete?: () => void } = {},
    ): string {
      const { text, action, isWarning } = message;
      AccessibilityInfo.announceForAccessibility(text);
      return show({
        ...options,
        placement: isWarning ? 'top' : 'bottom',
        duration: action || isWarning || text.length > READ_AT_A_GLANCE ? LONG_MS : BRIEF_MS,
        render: ({ id }) => <Pill {...message} onDone={() => dismiss(id)} />,
      });
    }

    function showConfirmation(message: ToastMessage): void {
      if (confirmation) close(confirmation.id);
      const id = present(message, {
        onCloseComplete() {
          if (confirmation?.id === id) confirmation = undefined;
        },
      });
      confirmation = { id, message };
    }

    function showFirstWarning(): void {
      const [first] = warnings;
      if (!first) return;
      const [topic, message] = first;
      warningId = present(message, {
        id: warningId,
        onCloseComplete() {
          warnings.delete(topic);
          warningId = undefined;
          showFirstWarning();
        },
      });
    }

    // A confirmation replaces the one before it. A warning replaces one on its topic, or waits its turn.
    return messages.listen((message) => {
      if (message.isWarning) {
        const topic = message.topic ?? message.text;
        const [first] = warnings.set(topic, message).keys();
        if (first === topic) showFirstWarning();
      } else {
        showConfirmation(addUp(confirmation?.message, message));
      }
    });
  }, [messages, show, close]);
  return null;
}

function Pill({ text, action, isWarning, onDone }: ToastMessage & { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * SPACE.screen;
  const keyboardHeight = useKeyboardHeight();
  // The library puts toasts in React Native's SafeAreaView, which is a plain view on Android.
  const safeArea = useSafeAreaInsets();
  const insets = Platform.OS === 'android' ? safeArea : { top: 0, bottom: 0 };
  const bottom = keyboardHeight > 0 ? keyboardHeight + ABOVE_KEYBOARD : insets.bottom + ABOVE_BARS;
  const tone = isWarning ? 'onFill' : 'ground';

  return (
    <View style={[styles.anchor, { width }, isWarning ? { top: insets.top + BELOW_TITLE } : { bottom }]}>
      <View role="alert" style={[styles.pill, isWarning ? styles.warning : styles.confirmation]}>
        <Txt tone={tone} style={styles.text}>
          {text}
        </Txt>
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
        {isWarning && (
          <Touchable label={t('problem.dismiss')} onPress={onDone} style={[styles.action, styles.dismiss]}>
            <Icon name="close" size={20} tone={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

function makeStyles({ colors, handedRow }: Theme) {
  return StyleSheet.create({
    // Absolute, so that the library's containers have no size: they would intercept taps meant for the bars.
    anchor: { position: 'absolute', alignSelf: 'center', alignItems: 'center', pointerEvents: 'box-none' },
    pill: {
      maxWidth: '100%',
      flexDirection: handedRow,
      alignItems: 'center',
      gap: 14,
      paddingHorizontal: 18,
      borderRadius: RADIUS.bar,
      boxShadow: '0 6px 20px rgba(12,8,24,0.3)',
    },
    confirmation: { backgroundColor: colors.text },
    warning: { backgroundColor: colors.highlight },
    text: { paddingVertical: 12 },
    action: { alignItems: 'center', justifyContent: 'center' },
    dismiss: { marginHorizontal: -12 },
    underlined: { textDecorationLine: 'underline' },
  });
}
