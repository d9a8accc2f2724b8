import { APP_PATH } from './vocabulary';

/** The server's addresses that open in the app where it is installed: shares, and the app's own screens. */
export const APP_LINK_PREFIXES = ['/s/', `${APP_PATH}/`];
