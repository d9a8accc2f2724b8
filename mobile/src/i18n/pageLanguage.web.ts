/** A screen reader picks its voice by it. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
