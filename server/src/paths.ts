import { fileURLToPath } from 'node:url';

// This file and the bundle made from it, dist/cli.js, both sit one folder below server/.
const inServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inServer('migrations');
export const SAMPLES_DIR = inServer('samples');
export const WEB_BUILD_DIR = inServer('../mobile/dist/web');

// Threads and child processes cannot load TypeScript, so these are bundles even when the sources run.
export const CLEANING_THREAD = inServer('dist/cleaningThread.js');
export const PHOTO_CHILD = inServer('dist/photoChild.js');
export const WORKBOOK_CHILD = inServer('dist/workbookChild.js');
export const FEED_CHILD = inServer('dist/feedChild.js');
