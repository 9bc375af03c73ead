export function groupDigits(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function formatRupiah(amount: number): string {
  return `${amount < 0 ? '-' : ''}Rp ${groupDigits(Math.abs(amount))}`;
}

/** Reads `500000`, `500.000`, `500,000` or `Rp 500.000,00`. Anything ambiguous is NaN, never a guess. */
export function parseRupiah(typed: string): number {
  const digits = typed.replace(/^\s*rp\.?|\s/gi, '').replace(/,(00|-)$/, '');
  const isWhole = /^(\d+|\d{1,3}(\.\d{3})+|\d{1,3}(,\d{3})+)$/.test(digits);
  return isWhole ? Number(digits.replace(/\D/g, '')) : NaN;
}
