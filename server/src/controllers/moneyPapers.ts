import {
  BILLING_MONTH_NAMES,
  dateAt,
  formatReceiptNumber,
  formatRupiah,
  wallClockAt,
  type api,
  type FinanceRow,
} from '@pondok/core';
import { Download, type Answer, type Call } from '../lib/call';
import { MONEY_WORDS, spellInIndonesian } from '../lib/moneyWords';
import { receiptPdf } from '../lib/receiptPdf';
import { found, Refusal } from '../lib/refusal';
import { spreadsheet } from '../lib/spreadsheet';
import { matching } from '../models/filters';
import { readFinanceRows } from '../models/finance';
import { readEveryPage, readPage } from '../models/paging';
import { selectPayments } from '../models/payments';
import { readSchool } from '../models/school';

function fileName(...parts: (string | undefined)[]): string {
  return `${parts
    .filter(Boolean)
    .join('-')
    .replace(/[^\w-]+/g, '_')}.xlsx`;
}

export async function getReceipt({
  store: { db },
  params,
  query: { language },
}: Call<typeof api.getReceipt>): Answer<typeof api.getReceipt> {
  const payment = found(
    await selectPayments(db)
      .select(['nis', 'month'])
      .where('payments.id', '=', params.id)
      .executeTakeFirst(),
  );
  if (payment.status !== 'confirmed') throw new Refusal('payment_not_confirmed');
  const school = await readSchool(db);
  const words = MONEY_WORDS[language];
  const monthOf = (date: string): string =>
    `${BILLING_MONTH_NAMES[language][Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;
  const dayOf = (date: string): string => `${Number(date.slice(8))} ${monthOf(date)}`;
  const lines: [string, string][] = [
    [words.student, payment.studentName],
    [words.nis, payment.nis],
    [words.bill, payment.billTitle],
    [words.month, monthOf(payment.month)],
    [words.method, words[payment.method]],
    [words.paidOn, dayOf(payment.transferDate)],
    [words.confirmedBy, payment.reviewedByName ?? ''],
    [words.confirmedAt, dayOf(dateAt(school, payment.reviewedAt!))],
  ];
  if (language === 'id') lines.push([words.inWords, `${spellInIndonesian(payment.amount)} rupiah`]);
  const number = formatReceiptNumber(payment.receiptNumber!);
  const pdf = await receiptPdf({
    schoolName: school.name,
    heading: words.receipt,
    number,
    lines,
    total: [words.amount, formatRupiah(payment.amount)],
    footer: words.receiptFooter,
  });
  return new Download(pdf, { name: `${number}.pdf` });
}

export async function exportFinanceRecap({
  store,
  actor,
  query,
}: Call<typeof api.exportFinanceRecap>): Answer<typeof api.exportFinanceRecap> {
  const words = MONEY_WORDS[query.language];
  return spreadsheet<FinanceRow>(
    fileName(words.recapFile, query.month, query.classGroup),
    [
      { title: words.nis, width: 12, value: (row) => row.nis },
      { title: words.student, width: 32, value: (row) => row.studentName },
      { title: words.classGroup, width: 8, value: (row) => row.classGroup },
      ...(['billed', 'paid', 'outstanding', 'overpaid'] as const).map((figure) => ({
        title: words[figure],
        width: 15,
        value: (row: FinanceRow) => row[figure],
      })),
    ],
    await readEveryPage((page) => readFinanceRows(store.db, actor, query, page)),
  );
}

export async function exportPayments({
  store,
  school,
  query,
}: Call<typeof api.exportPayments>): Answer<typeof api.exportPayments> {
  const words = MONEY_WORDS[query.language];
  const received = selectPayments(store.db)
    .select(['nis', 'month', 'category'])
    .where('status', '=', 'confirmed')
    .where(
      matching(
        ['transferDate', '>=', query.from],
        ['transferDate', '<=', query.to],
        ['classGroup', '=', query.classGroup],
      ),
    );
  const payments = await readEveryPage((page) =>
    readPage(received, { by: ['transferDate', 'payments.id'], direction: 'asc' }, page),
  );
  return spreadsheet(
    fileName(words.paymentsFile, query.from, query.to, query.classGroup),
    [
      {
        title: words.receiptNumber,
        width: 13,
        value: (row) => formatReceiptNumber(row.receiptNumber!),
      },
      { title: words.paidOn, width: 13, value: (row) => row.transferDate },
      { title: words.nis, width: 12, value: (row) => row.nis },
      { title: words.student, width: 32, value: (row) => row.studentName },
      { title: words.classGroup, width: 8, value: (row) => row.classGroup },
      { title: words.bill, width: 28, value: (row) => row.billTitle },
      { title: words.category, width: 13, value: (row) => words[row.category] },
      { title: words.month, width: 9, value: (row) => row.month },
      { title: words.method, width: 14, value: (row) => words[row.method] },
      { title: words.amount, width: 14, value: (row) => row.amount },
      { title: words.claimed, width: 22, value: (row) => row.claimedAmount },
      { title: words.confirmedBy, width: 24, value: (row) => row.reviewedByName },
      {
        title: words.confirmedAt,
        width: 17,
        value: (row) => wallClockAt(school, row.reviewedAt!).replace('T', ' '),
      },
    ],
    payments,
  );
}
