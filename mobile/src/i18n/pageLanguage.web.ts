/** Sets the HTML `lang` attribute, without which a screen reader would use the wrong voice. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
