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
  barcodes: (list: string): string[] => list.split(','),
  list: (name: string): ListName => (isOneOf(LIST_NAMES, name) ? name : 'repurchase'),
};

/** Links in our scheme lack the web build's prefix, and a share's public address leads into the app. */
function underAppPath(link: string): string {
  const path = link.replace(/^\/?/, '/').replace(/^\/s\//, '/share/');
  return path.split(/[/?]/)[1] === APP_PATH.slice(1) ? path : APP_PATH + path;
}

/** Where Back leads after a link to these screens, rather than to the shopper's tabs. */
const PARENTS: Record<string, keyof Routes> = {
  MakerThread: 'Maker',
  MakerProduct: 'Maker',
  MakerUpload: 'Maker',
  ReviewItem: 'Review',
};

export const LINKS: LinkingOptions<Routes> = {
  prefixes: [`${APP_SCHEME}://`, SERVER_URL],
  config: {
    path: APP_PATH.slice(1),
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
      OfflineCatalogue: 'offline',
      Search: 'search',
      Product: { path: 'product/:barcode', parse },
      Photo: { path: 'product/:barcode/photo', parse },
      Rate: { path: 'product/:barcode/rate', parse },
      Compare: { path: 'compare/:barcodes', parse },
      CompareScan: { path: 'compare/:barcodes/scan', parse },
      Avoid: 'avoid',
      Conversation: { path: 'product/:barcode/messages', parse },
      Recalls: 'recalls',
      Recall: { path: 'recall/:id', parse },
      AddToList: { path: 'lists/:list/add', parse },
      ScanToTick: { path: 'lists/:list/scan', parse },
      Household: 'household',
      JoinHousehold: 'join/:token',
      Share: 'share/:token',
      Sources: 'sources',
      Maker: 'maker',
      MakerThread: 'maker/threads/:id',
      MakerProduct: { path: 'maker/products/:barcode', parse },
      MakerUpload: 'maker/upload',
      MakerApply: 'maker/apply',
      AddPhoto: { path: 'product/:barcode/add-photo', parse },
      Report: { path: 'product/:barcode/report', parse },
      Review: 'review',
      ReviewItem: 'review/:id',
    },
  },
  getStateFromPath(path, config) {
    // On a phone the library leaves a link's fragment in its last parameter.
    const state = getStateFromPath(underAppPath(path.replace(/#.*/, '')), config);
    // A browser's address bar would keep this spelling of the link, in place of the one below.
    const focused: { path?: string } | undefined = state && findFocusedRoute(state);
    delete focused?.path;
    const parent = PARENTS[state?.routes.at(-1)?.name ?? ''];
    if (parent) state?.routes.splice(-1, 0, { name: parent });
    return state;
  },
  getPathFromState(state, config) {
    const path = getPathFromState(state, config);
    return path === APP_PATH ? `${APP_PATH}/` : path;
  },
};
