/** Screen readers choose their voice by this. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
