import type * as Sealing from '@scanner/domain/sealing';

/** Run on first use, so that the app starts without it. `import()` would need a network in the web build. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const sealing = (): typeof Sealing => require('@scanner/domain/sealing') as typeof Sealing;
