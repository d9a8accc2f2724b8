import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT } from './src/components/Icon';
import { PhoneContext } from './src/hooks/phone';
import { Shell } from './src/navigation/Shell';
import type { Phone } from './src/services/phone';
import { FONT_FILES } from './src/theme/fonts';

export function App({ phone }: { phone: Phone }): ReactElement {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  return (
    <PhoneContext value={phone}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Shell canDrawText={hasFonts || fontError !== null} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PhoneContext>
  );
}
