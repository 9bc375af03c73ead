import { expect, test } from 'vitest';
import { amountToOffer, termsForNextMonth } from '../src';

test.each([
  ['2026-12', 'SPP Desember 2026', 'SPP Januari 2027'],
  ['2027-04', 'SPP APRIL', 'SPP MEI'],
  ['2027-01', 'January tuition', 'February tuition'],
  ['2026-12', 'Syahriah Des 2026/2027', 'Syahriah Jan 2026/2027'],
  ['2026-12', 'SPP 12/2026', 'SPP 01/2027'],
  ['2027-05', 'SPP Meilina', 'SPP Meilina'],
])('after %s, "%s" becomes "%s"', (month, title, next) => {
  const terms = { category: 'tuition', amount: 1, title, month, dueDate: `${month}-10` } as const;
  expect(termsForNextMonth(terms).title).toBe(next);
});

test('a due date at the month’s end stays inside the next month', () => {
  const terms = {
    category: 'tuition',
    amount: 1,
    title: 'SPP',
    month: '2026-12',
    dueDate: '2027-01-31',
  } as const;
  expect(termsForNextMonth(terms)).toMatchObject({ month: '2027-01', dueDate: '2027-02-28' });
});

test('a payment form offers what no proof covers yet', () => {
  expect(amountToOffer({ paid: 0, outstanding: 500, pendingAmount: 200 })).toBe(300);
  expect(amountToOffer({ paid: 0, outstanding: 500, pendingAmount: 500 })).toBe(500);
});
