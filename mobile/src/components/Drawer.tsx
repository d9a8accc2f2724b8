import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, RADIUS, SPACE, type Theme, useStyles } from '../theme';
import { DRIVER, startUnlessMotionIsReduced, useAnimatedValue } from './animation';
import { useBottomMargin } from './bottomClearance';
import { DoubleTapGuard, ignoreSecondTap } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

const RISE = 60;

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
  // A layout animation would run before the Modal has its size, and can leave the sheet out of reach.
  const offset = useAnimatedValue(RISE);
  useLayoutEffect(() => {
    const rise = Animated.timing(offset, { toValue: 0, duration: 160, ...DRIVER });
    return startUnlessMotionIsReduced(rise, () => offset.setValue(0));
  }, [offset]);
  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, []);
  // Hidden while its screen is unfocused, or it would cover a screen opened on top, as from a notification.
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
        <Animated.View style={[styles.sheet, { transform: [{ translateY: offset }] }]}>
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
        <DoubleTapGuard />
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
