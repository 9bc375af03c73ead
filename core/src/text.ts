/** Lower case without accents or apostrophes, so "Nur'aini" and "nuraini" search and sort alike. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'`‘’]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function searchWords(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}

/** Whether every word typed occurs in a text that is already folded. */
export function searchTest(query: string): (folded: string) => boolean {
  const words = searchWords(query);
  return (folded) => words.every((word) => folded.includes(word));
}

/** Orders "7A" before "10A". */
export function compareClasses(left: string, right: string): number {
  const padded = (name: string): string => name.replace(/\d+/g, (run) => run.padStart(6, '0'));
  return padded(left) < padded(right) ? -1 : Number(padded(left) > padded(right));
}
