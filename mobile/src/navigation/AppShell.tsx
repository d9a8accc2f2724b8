import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, use } from 'react';
import { useColorScheme } from 'react-native';

import { LoadStateView } from '../components/LoadStateView';
import { Page } from '../components/Page';
import { SystemBars } from '../components/SystemBars';
import { Toasts } from '../components/Toasts';
import { usePreferences, useShopper, useStartUp } from '../hooks/appServices';
import { ToastContext } from '../hooks/toast';
import { ThemeContext, themeFor } from '../theme';
import { RootStack } from './RootStack';

interface Props {
  canDrawText: boolean;
}

/** What surrounds every screen. */
export function AppShell({ canDrawText }: Props): ReactElement | null {
  const waiting = useStartUp();
  const { queryClient } = useShopper();
  const { theme, handedness } = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;
  const toasts = use(ToastContext);
  if (!canDrawText || waiting?.state === 'loading') return null;

  return (
    <ThemeContext value={themeFor(scheme, handedness)}>
      <SystemBars followsSystem={theme === 'system'} />
      <QueryClientProvider client={queryClient}>
        <Toasts messages={toasts}>
          {waiting ? (
            <Page>
              <LoadStateView {...waiting} />
            </Page>
          ) : (
            <RootStack />
          )}
        </Toasts>
      </QueryClientProvider>
    </ThemeContext>
  );
}
