import { type ComponentType, type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { LoadStateView } from '../components/LoadStateView';
import { Page } from '../components/Page';
import { useIsOnline } from '../hooks/appServices';
import { inBackground } from '../utils/tasks';
import type * as Screens from './deferredScreens';

/** Preloading any sooner would slow the camera's start. */
export const PRELOAD_DELAY_MS = 500;

const screens = createStore<typeof Screens | 'loading' | 'offline'>(() => 'loading');

/** A browser downloads them, which can fail and is then tried again. */
function loadDeferredScreens(): void {
  inBackground(
    import('./deferredScreens').then(
      (loaded) => screens.setState(loaded, true),
      (error: Error) => {
        screens.setState('offline', true);
        if (error.name !== 'AsyncRequireError') throw error;
      },
    ),
  );
}

export function usePreloadedScreens(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    const timer = setTimeout(loadDeferredScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline]);
}

function Placeholder({ state }: { state: 'loading' | 'offline' }): ReactElement {
  useEffect(loadDeferredScreens, []);
  return (
    <Page>
      <LoadStateView state={state} retry={loadDeferredScreens} />
    </Page>
  );
}

/** Unlike `React.lazy`, it draws a loaded screen in its first frame, and does not keep a failure for good. */
function createDeferred(name: keyof typeof Screens): ComponentType {
  return function Deferred(props): ReactElement {
    const loaded = useStore(screens);
    if (typeof loaded === 'string') return <Placeholder state={loaded} />;
    const Screen = loaded[name] as ComponentType;
    return <Screen {...props} />;
  };
}

const components: Partial<Record<keyof typeof Screens, unknown>> = {};

/** Always the same component for a name, or each render of the navigator would remount the screen. */
export function deferred<Name extends keyof typeof Screens>(name: Name): (typeof Screens)[Name] {
  return (components[name] ??= createDeferred(name)) as (typeof Screens)[Name];
}
