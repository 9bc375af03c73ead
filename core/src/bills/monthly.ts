import { shiftDate, shiftMonth } from '../time';
import type { BillTerms } from './bill';
import type { DiscountKind } from './kinds';

export const BILLING_MONTH_NAMES = {
  en: 'January February March April May June July August September October November December'.split(
    ' ',
  ),
  id: 'Januari Februari Maret April Mei Juni Juli Agustus September Oktober November Desember'.split(
    ' ',
  ),
};

/** What a standing discount takes off a month's tuition. A percentage is rounded down. */
export function discountOn(
  amount: number,
  discount: { kind: DiscountKind; value: number } | undefined,
): number {
  if (!discount) return 0;
  if (discount.kind === 'percent') return Math.floor((amount * discount.value) / 100);
  return Math.min(amount, discount.value);
}

/** Indonesian comes first, since four months are spelt alike in both languages. */
const MONTH_SPELLINGS = [BILLING_MONTH_NAMES.id, BILLING_MONTH_NAMES.en].flatMap((names) => [
  names,
  names.map((name) => name.slice(0, 3)),
]);

function titleForNextMonth(title: string, month: string): string {
  const next = shiftMonth(month, 1);
  const [year, number] = month.split('-');
  const [nextYear, nextNumber] = next.split('-');
  for (const names of MONTH_SPELLINGS) {
    const named = new RegExp(`\\b${names[Number(number) - 1]}\\b(\\s+${year}\\b(?!/))?`, 'i');
    if (!named.test(title)) continue;
    return title.replace(named, (found, withYear: string | undefined) => {
      const name = names[Number(nextNumber) - 1]!;
      const cased = found === found.toUpperCase() ? name.toUpperCase() : name;
      return withYear ? `${cased} ${nextYear}` : cased;
    });
  }
  return title.replace(month, next).replace(`${number}/${year}`, `${nextNumber}/${nextYear}`);
}

function sameDayNextMonth(date: string): string {
  const month = shiftMonth(date.slice(0, 7), 1);
  const lastDay = shiftDate(`${shiftMonth(month, 1)}-01`, -1);
  return [`${month}-${date.slice(8)}`, lastDay].sort()[0]!;
}

/** The same bill a month on: "SPP Desember 2026" becomes "SPP Januari 2027". */
export function termsForNextMonth(terms: BillTerms): BillTerms {
  return {
    category: terms.category,
    amount: terms.amount,
    title: titleForNextMonth(terms.title, terms.month),
    dueDate: sameDayNextMonth(terms.dueDate),
    month: shiftMonth(terms.month, 1),
  };
}
