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
