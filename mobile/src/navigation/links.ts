import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { APP_PATH, APP_SCHEME, LIST_NAMES, type ListName, toBarcodeKey } from '@scanner/domain';

import { SERVER_URL } from '../config/serverAddress';
import type { Routes } from '../types/routes';
import { isOneOf } from '../utils/productText';

/** A link can hold anything, so each parameter is put in the form that screens expect. */
const parse = {
  barcode: (spelling: string): string => toBarcodeKey(spelling) ?? spelling,
  list: (name: string): ListName => (isOneOf(LIST_NAMES, name) ? name : 'repurchase'),
};

/** A share's public address leads into the app, and the web build's own prefix means nothing to it. */
const inApp = (path: string): string =>
  path.replace(/^\/?app(\/|(?=\?)|$)/, '/').replace(/^\/?s\//, '/share/');

export const LINKS: LinkingOptions<Routes> = {
  prefixes: [`${APP_SCHEME}://`, SERVER_URL],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Scan: '',
          Lists: { path: 'lists', parse },
          History: 'history',
          Inbox: 'inbox',
          Settings: 'settings',
        },
      },
      Product: { path: 'product/:barcode', parse },
      Photo: { path: 'product/:barcode/photo', parse },
      Rate: { path: 'product/:barcode/rate', parse },
      Conversation: { path: 'product/:barcode/messages', parse },
      Recall: { path: 'recall/:id', parse },
      AddToList: { path: 'lists/:list/add', parse },
      ScanToTick: { path: 'lists/:list/scan', parse },
      Share: 'share/:token',
      Sources: 'sources',
      Maker: 'maker',
      MakerThread: 'maker/threads/:id',
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(inApp(path), config);
    // A browser's address bar would show this path as it is, without the prefix, and a reload would miss the app.
    const focused: { path?: string } | undefined = state && findFocusedRoute(state);
    delete focused?.path;
    return state;
  },
  getPathFromState: (state, config) => APP_PATH + getPathFromState(state, config),
};
