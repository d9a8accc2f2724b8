import type { UserSettings } from '@scanner/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import logo1 from '../../assets/logos/logo-1.png';
import logo2 from '../../assets/logos/logo-2.png';
import logo3 from '../../assets/logos/logo-3.png';
import logo4 from '../../assets/logos/logo-4.png';

const PICTURES = { 1: logo1, 2: logo2, 3: logo3, 4: logo4 };

interface Props {
  variant: UserSettings['logo'];
  size: number;
}

export function Logo({ variant, size }: Props): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={PICTURES[variant]}
      style={{ width: size, height: size }}
    />
  );
}
