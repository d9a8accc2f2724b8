/** On a phone the app's files are installed already. */
export const keepAppForOffline = (): void => undefined;
