/** Phones decode barcodes natively. */
export const loadDecoder = (): Promise<void> => Promise.resolve();
