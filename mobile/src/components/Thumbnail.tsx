import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import type { ProductLine } from '../types/sheet';
import { AisleIcon } from './AisleIcon';
import { Icon, type IconName } from './Icon';

const PLACEHOLDERS: Record<NonNullable<ProductLine['kind']> | 'none', IconName> = {
  food: 'nutrition-outline',
  beauty: 'sparkles-outline',
  text: 'pencil',
  none: 'barcode-outline',
};

interface Props extends Pick<ProductLine, 'photoUri' | 'kind' | 'aisle'> {
  size: number;
}

export function Thumbnail({ photoUri, kind, aisle, size }: Props): ReactElement {
  const { colors } = useTheme();
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  const frame = {
    width: size,
    height: size,
    borderRadius: Math.min(size / 4, 18),
    backgroundColor: colors.raised,
  };

  return (
    <View aria-hidden style={[styles.frame, frame]}>
      {photoUri && photoUri !== brokenUri ? (
        <Image
          source={photoUri}
          recyclingKey={photoUri}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          onError={() => setBrokenUri(photoUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : aisle ? (
        <AisleIcon aisle={aisle} size={size * 0.5} tone="muted" />
      ) : (
        <Icon name={PLACEHOLDERS[kind ?? 'none']} size={size * 0.42} tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
