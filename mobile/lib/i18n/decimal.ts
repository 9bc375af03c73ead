import { useLanguage } from '.';

/** Writes a fraction with a comma in Indonesian, and a missing figure as a dash. */
export function useDecimal(): (value: number | null, unit?: string) => string {
  const separator = useLanguage() === 'id' ? ',' : '.';
  return (value, unit = '') =>
    value === null ? '–' : String(value).replace('.', separator) + unit;
}
