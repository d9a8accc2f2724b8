declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module 'intl-pluralrules';

declare const process: { env: Record<`EXPO_PUBLIC_${string}`, string | undefined> };

declare module 'gs1-barcode-parser-mod' {
  /** Throws a string for text that is not made of GS1 elements. */
  export function parseBarcode(text: string): {
    parsedCodeItems: { ai: string; raw: string; isoDate: string }[];
  };
}
