import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, RADIUS, SPACE, type Theme, useStyles } from '../theme';
import { useBottomMargin } from './bottomClearance';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that rises from the bottom. It is open for as long as it is mounted. */
export function Drawer({ title, onClose, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { top } = useSafeAreaInsets();
  const bottom = useBottomMargin();
  // It would cover a screen that opens over its own, as from a notification. It comes back with its own.
  if (!useIsFocused()) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + 24 }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View entering={SlideInDown.duration(180)} style={styles.sheet}>
          <View style={styles.heading}>
            <Txt variant="heading" role="heading" aria-level={2}>
              {title}
            </Txt>
            <IconButton label={t('common.close')} icon="close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + 8 }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: COLUMN_WIDTH,
      alignSelf: 'center',
      borderTopLeftRadius: RADIUS.bar,
      borderTopRightRadius: RADIUS.bar,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.hairline,
      backgroundColor: colors.ground,
    },
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 12,
      padding: SPACE.screen,
      paddingBottom: 12,
    },
    content: { gap: SPACE.rows, paddingHorizontal: SPACE.screen },
  });
}
