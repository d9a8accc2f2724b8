/** Only the web build has an HTML `lang` attribute to set. */
export function declareLanguage(_language: string): void {}
