import './src/services/device/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { startCrashReports } from './src/services/crashReports';
import { createPhone } from './src/services/phone';
import { checkRecallsInBackground } from './src/services/push/backgroundCheck';
import { inBackground } from './src/utils/tasks';

const phone = createPhone();

inBackground(startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN));
checkRecallsInBackground(() => phone.load().then(() => phone.shopper.getState().checkRecalls()));
registerRootComponent(() => createElement(App, { phone }));
