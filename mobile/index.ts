import './src/services/device/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createPhone } from './src/services/phone';

const phone = createPhone();

registerRootComponent(() => createElement(App, { phone }));
