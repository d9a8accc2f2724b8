/** A phone has no page to label. */
export function declareLanguage(_language: string): void {}
