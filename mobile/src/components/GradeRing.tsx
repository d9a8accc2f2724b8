import type { NutriScore } from '@scanner/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, useTheme } from '../theme';
import { Txt } from './Txt';

const TONES: Record<NutriScore | '?' | '–', Tone> = {
  A: 'good',
  B: 'good',
  C: 'caution',
  D: 'danger',
  E: 'danger',
  '?': 'caution',
  '–': 'muted',
};

interface Props {
  mark: keyof typeof TONES;
  size: number;
}

/** Our own ring: the official Nutri-Score logo is a trademark. Its parent's accessibility label must give the grade. */
export function GradeRing({ mark, size }: Props): ReactElement {
  const tone = TONES[mark];
  const ring = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: size > 40 ? 3 : 2,
    borderColor: useTheme().colors[tone],
    borderStyle: mark === '?' || mark === '–' ? 'dashed' : 'solid',
  } as const;

  return (
    <View aria-hidden style={[styles.center, ring]}>
      <Txt variant="heading" tone={tone} allowFontScaling={false} style={{ fontSize: size * 0.46 }}>
        {mark}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
