import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { Txt } from '../../components/Txt';
import { RADIUS, SPACE, type Theme, useStyles } from '../../theme';

const HEIGHT = 160;
const TRAVEL = HEIGHT / 2 - 24;

const SWEEP: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: -TRAVEL }] },
    to: { transform: [{ translateY: TRAVEL }] },
  },
  animationDuration: 1500,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface Props {
  isSweeping: boolean;
}

export function Viewfinder({ isSweeping }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const isStill = useReducedMotion() || !isSweeping;

  return (
    <View style={styles.stage}>
      <View aria-hidden style={styles.frame}>
        <Animated.View style={[styles.line, !isStill && SWEEP]} />
      </View>
      <Txt variant="heading" centered>
        {t('scanner.aim')}
      </Txt>
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    stage: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 18,
      padding: SPACE.screen,
      paddingBottom: 110,
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    frame: {
      width: 264,
      height: HEIGHT,
      justifyContent: 'center',
      borderRadius: RADIUS.card + 4,
      borderWidth: 3,
      borderColor: colors.selected,
      // Shades all that lies outside the frame, so that text stays readable over a bright shelf.
      boxShadow: `0 0 0 2000px ${colors.ground}b3`,
    },
    line: { height: 3, marginHorizontal: 16, borderRadius: 2, backgroundColor: colors.selected },
  });
}
