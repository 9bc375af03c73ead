/** Screen readers pick their voice from it. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
