import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Txt } from '../../components/Txt';
import { PALETTES, SPACE } from '../../theme';
import { VIEWFINDER, viewfinderOrigin } from '../../utils/viewfinder';
import { useSweep } from './useSweep';

const { ground, selected } = PALETTES.dark;
const { width: WIDTH, height: HEIGHT } = VIEWFINDER;
const CORNER = 24;

function frameAt(left: number, top: number): string {
  const turn = (x: number, y: number): string => `a${CORNER},${CORNER} 0 0 1 ${x * CORNER},${y * CORNER}`;
  const [across, down] = [WIDTH - 2 * CORNER, HEIGHT - 2 * CORNER];
  return `M${left + CORNER},${top}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h-${across}${turn(-1, -1)}v-${down}${turn(1, -1)}z`;
}

interface Props {
  isSweeping: boolean;
}

/** A clear frame in a dark overlay, which keeps text readable over a bright camera image. */
export const Viewfinder = memo(function Viewfinder({ isSweeping }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const sweep = useSweep(isSweeping);
  const { x: left, y: top } = viewfinderOrigin({ width, height });
  const frame = frameAt(left, top);

  return (
    <View style={[styles.stage, { paddingTop: top }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Path
            d={`M0,0H${width}V${2 * height}H0z${frame}`}
            fill={ground}
            fillOpacity={0.7}
            fillRule="evenodd"
          />
          <Path d={frame} fill="none" stroke={selected} strokeWidth={3} />
        </Svg>
      </View>
      <View aria-hidden style={styles.frame}>
        <Animated.View style={[styles.line, sweep]} />
      </View>
      <Txt variant="heading" centered>
        {t('scanner.aim')}
      </Txt>
    </View>
  );
});

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    gap: 18,
    paddingHorizontal: SPACE.screen,
    pointerEvents: 'none',
  },
  frame: { width: WIDTH, height: HEIGHT, justifyContent: 'center' },
  line: { height: 3, marginHorizontal: 16, borderRadius: 2, backgroundColor: selected },
});
