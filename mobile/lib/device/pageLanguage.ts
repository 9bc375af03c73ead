export function declareLanguage(_language: string): void {}
