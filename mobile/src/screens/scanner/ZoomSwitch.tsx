import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../theme';

/** About 2×. iOS raises its largest zoom to this power; Android multiplies its largest by it. */
export const CLOSE_UP_ZOOM = Platform.select({ ios: 0.15, android: 0.25, default: 0 });

interface Props {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Phones with a large lens cannot focus close up, so a small code is read zoomed, from farther away. */
export function ZoomSwitch({ isOn, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { handedRow } = useTheme();
  return (
    <View style={{ flexDirection: handedRow, justifyContent: 'flex-end' }}>
      <IconButton
        label={t('scanner.zoom')}
        icon={isOn ? 'contract' : 'expand'}
        isOn={isOn}
        onPress={() => onChange(!isOn)}
      />
    </View>
  );
}
