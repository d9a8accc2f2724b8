import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ICON_FONT } from './src/components/Icon';
import { AppServicesContext, CurrentShopperContext } from './src/hooks/appServices';
import { AppShell } from './src/navigation/AppShell';
import type { AppServices } from './src/services/appServices';
import { FONT_FILES } from './src/theme/fonts';

export function App({ services }: { services: AppServices }): ReactElement {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const shopper = useStore(services.shopper);
  return (
    <AppServicesContext value={services}>
      <CurrentShopperContext value={shopper}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppShell canDrawText={hasFonts || fontError !== null} />
        </SafeAreaProvider>
      </CurrentShopperContext>
    </AppServicesContext>
  );
}
