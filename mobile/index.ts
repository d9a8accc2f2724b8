import './src/services/device/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createAppServices } from './src/services/appServices';
import { startCrashReports } from './src/services/crashReports';
import { keepAppForOffline } from './src/services/device/installation';
import { checkRecallsInBackground } from './src/services/push/backgroundCheck';
import { inBackground } from './src/utils/tasks';

const services = createAppServices();

inBackground(startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN));
checkRecallsInBackground(() => services.load().then(() => services.shopper.getState().checkRecalls()));
keepAppForOffline();
registerRootComponent(() => createElement(App, { services }));
