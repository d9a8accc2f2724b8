/** Phones decode barcodes natively. */
export const loadDecoder = (): Promise<unknown> => Promise.resolve();
