export const openSystemSettings = (): Promise<boolean> => Promise.resolve(false);
