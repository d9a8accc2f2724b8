import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT } from './src/components/Icon';
import { PhoneContext } from './src/hooks/phone';
import { Root } from './src/navigation/Root';
import type { Phone } from './src/services/phone';
import { FONT_FILES } from './src/theme/fonts';

export function App({ phone }: { phone: Phone }): ReactElement | null {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  if (!hasFonts && !fontError) return null;
  return (
    <PhoneContext value={phone}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <Root />
      </SafeAreaProvider>
    </PhoneContext>
  );
}
