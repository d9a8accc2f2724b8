import type { Aisle } from '@scanner/domain';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Tone, useTheme } from '../theme';

/** Outlines on a 24-point grid. The app's icon font has no bread, tin or sweet. */
const OUTLINES: Record<Aisle, string> = {
  produce: 'M12 8C8 5.5 4 8 4 12.5S7.5 22 12 20.5C16.5 22 20 17 20 12.5S16 5.5 12 8ZM12 8c0-3 1.5-5 4-5',
  bakery: 'M6 11C2 9.5 3 4 9 4h6c6 0 7 5.5 3 7v9H6ZM10 12l3-3M11 16l3-3',
  meat: 'M6 12c4-8 12-7 16 0-4 7-12 8-16 0ZM6 12 2 8v8ZM17.5 11v.1M14 8c-1 2.5-1 5.5 0 8',
  deli: 'M2 19h20M4 16a8 8 0 0 1 16 0ZM12 8V5M10 5h4',
  dairy: 'M8 3h8v3l2 4v11H6V10l2-4ZM8 6h8M6 10h12M6 16c4-3 8 2 12-1',
  pantry: 'M5 6c0-4 14-4 14 0S5 10 5 6v12c0 4 14 4 14 0V6M5 13c0 4 14 4 14 0',
  condiments: 'M10 2h4v5l3 4v11H7V11l3-4ZM10 5h4M12 13c-3 4-1 5 0 5s3-1 0-5Z',
  baking: 'M3 12h18c0 4-2 6-5 7v2H8v-2c-3-1-5-3-5-7ZM13 12l6-9M6 12c0-4 5-4 6-1',
  breakfast: 'M4 9h13v5a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4ZM17 10h2a2.5 2.5 0 0 1 0 5h-2M3 21h16M8 3v3M13 3v3',
  sweets: 'M12 3a9 9 0 1 0 9 9c-3 0-4-2-4-4-3 0-5-2-5-5ZM8 9v.1M8 15v.1M12 12v.1M14 17v.1',
  snacks: 'M5 3h14l-1 3c1 4 1 8 0 12l1 3H5l1-3C5 14 5 10 6 6ZM6 6h12M6 18h12M9 13c0-4 6-5 6-2s-5 5-6 2Z',
  drinks: 'M6 8h12l-1.5 13h-9ZM12 16l2-13 4 1M6.5 12h11',
  baby: 'M8 10h8v10l-2 2h-4l-2-2ZM7 10V7h10v3ZM10 7c1-2 0-5 2-5s1 3 2 5M8 14h3M8 17h3',
  hygiene: 'M12 3C9 7 5.5 11 5.5 14.5a6.5 6.5 0 0 0 13 0C18.5 11 15 7 12 3ZM15 15a3 3 0 0 1-3 3',
  cleaning: 'M8 3h8v3h-4v3l3 5v7H6v-8l3-4V6H7ZM9 9h3M14 6l1 3M19 3l2-1M19 6l2 1',
  pets: 'M12 12c-3 0-7 6-4 8 2 1 3-1 4-1s2 2 4 1c3-2-1-8-4-8ZM4 9a1.5 2 0 1 0 .1 0M9 4a1.5 2 0 1 0 .1 0M15 4a1.5 2 0 1 0 .1 0M20 9a1.5 2 0 1 0 .1 0',
  frozen:
    'M12 2v20M3.5 7l17 10M20.5 7l-17 10M9 4l3 3 3-3M9 20l3-3 3 3M3.5 10.5l4-1-1-4M20.5 13.5l-4 1 1 4M3.5 13.5l4 1-1 4M20.5 10.5l-4-1 1-4',
};

interface Props {
  aisle: Aisle;
  size?: number;
  tone?: Tone;
}

/** Decorative: its parent must have the accessibility label. */
export function AisleIcon({ aisle, size = 22, tone = 'text' }: Props): ReactElement {
  const color = useTheme().colors[tone];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={OUTLINES[aisle]}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
