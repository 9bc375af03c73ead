import { financeRecapSchema } from '@pondok/core';
import { strFromU8, unzipSync, unzlibSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { spellInIndonesian } from '../src/lib/moneyWords';
import { startBilling } from './support/billing';
import { ok } from './support/school';

test('the recap goes by a bill’s month, and an overpayment hides no other debt', async () => {
  const { addBill, payCash, admin, student, sibling } = await startBilling();
  await payCash(await addBill({ dueDate: '2027-02-05', month: '2027-01' }), 700_000);
  await addBill({ amount: 300_000 });
  await addBill({ studentId: sibling.id, dueDate: '2026-12-10' });
  const recap = async (filter) =>
    financeRecapSchema.parse(await ok(admin.get(`/recaps/finance?${filter}`)));
  const january = { billed: 800_000, paid: 700_000, outstanding: 300_000, overpaid: 200_000 };
  expect(await recap('month=2027-01')).toMatchObject({
    items: [{ studentId: student.id, ...january }, { billed: 0 }],
    totals: january,
  });
  expect((await recap('limit=1')).totals).toMatchObject({
    billed: 1_300_000,
    outstanding: 800_000,
  });
  await ok(admin.patch(`/students/${sibling.id}`, { active: false }));
  expect(await recap('classGroup=8A')).toMatchObject({
    items: [{ active: false }],
    totals: { billed: 500_000 },
  });
  expect((await recap('month=2027-01')).items).toHaveLength(1);
  const { items } = await ok(admin.get('/recaps/finance/months'));
  expect(items.slice(3)).toMatchObject([
    { month: '2026-11', billed: 0 },
    { billed: 500_000 },
    january,
  ]);
});

test('arrears are listed longest overdue first, and summed by age', async () => {
  const { addBill, payCash, sendProof, admin, student, sibling } = await startBilling();
  await addBill({ dueDate: '2027-01-06' });
  await ok(sendProof(await addBill({ dueDate: '2026-12-07', amount: 30 })));
  await addBill({ dueDate: '2026-12-06', amount: 31 });
  await payCash(await addBill({ studentId: sibling.id, dueDate: '2026-09-01' }), 100_000);
  expect(await admin.all('/recaps/arrears?limit=1')).toMatchObject([
    { studentId: sibling.id, amount: 400_000, daysOverdue: 127 },
    { studentId: student.id, amount: 61, bills: 2, daysOverdue: 31 },
  ]);
  const { ages } = await ok(admin.get('/recaps/arrears'));
  expect(ages.map(({ amount }) => amount)).toEqual([30, 31, 0, 400_000]);
  expect((await ok(admin.get('/attention'))).bills).toEqual({
    proofsWaiting: 1,
    studentsInArrears: 2,
    arrears: 400_061,
  });
});

test('exports keep names as text and amounts as numbers', async () => {
  const { addBill, payCash, sendProof, addStudent, admin } = await startBilling();
  const { id } = await addStudent({ fullName: '=1+1', nis: '007', classGroup: '9A' });
  const bill = await addBill({ studentId: id });
  await payCash(bill, 200_000, '2027-01-02');
  await payCash(bill, 1000, '2026-12-31');
  await ok(sendProof(await addBill()));
  const recap = await ok(admin.get('/recaps/finance/export?classGroup=9A&language=en'));
  expect(await readSheet(recap)).toEqual([
    ['NIS', 'Student', 'Class', 'Billed', 'Paid', 'Outstanding', 'Overpaid'],
    ['007', '=1+1', '9A', 500_000, 201_000, 299_000, 0],
  ]);
  const received = await ok(admin.get('/payments/export?from=2027-01-01'));
  const [, ...rows] = await readSheet(received);
  expect(rows.map((row) => [...row.slice(0, 4), row[9]])).toEqual([
    ['KW-000001', '2027-01-02', '007', '=1+1', 200_000],
  ]);
  for (const file of [recap, received])
    expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

/** The characters that a PDF's fonts have glyphs for. A missing one is mapped to nothing. */
function printedCharacters(pdf) {
  const streams = [...pdf.toString('latin1').matchAll(/stream\n(.*?)\nendstream/gs)];
  const maps = streams
    .map(([, bytes]) => strFromU8(unzlibSync(Buffer.from(bytes, 'latin1')), true))
    .filter((text) => text.includes('beginbfrange'));
  return [...maps.join().matchAll(/<([0-9a-f]{4})>/g)].map(([, code]) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

test.each(['Nur’aini Zoë Şükrü Nguyễn', 'Muḥammad ʿĀṣim'])(
  'a receipt prints %s',
  async (fullName) => {
    const { addBill, payCash, admin, parent, student } = await startBilling();
    await ok(admin.patch(`/students/${student.id}`, { fullName }));
    const payment = await payCash(await addBill());
    const { headers, body } = await parent.get(`/payments/${payment.id}/receipt`);
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-disposition')).toContain('KW-000001.pdf');
    expect(printedCharacters(body)).toEqual(expect.arrayContaining([...fullName]));
  },
);

test.each([
  [11, 'sebelas'],
  [1015, 'seribu lima belas'],
  [1_150_000, 'satu juta seratus lima puluh ribu'],
  [110_021, 'seratus sepuluh ribu dua puluh satu'],
  [1_000_000_000, 'satu miliar'],
])('%i is spelt out', (amount, words) => {
  expect(spellInIndonesian(amount)).toBe(words);
});
