import { randomUUID } from 'node:crypto';
import { billDetailSchema } from '@pondok/core';
import { expect, test } from 'vitest';
import { startBilling, TODAY, TUITION } from './support/billing';
import { ok, startSchool } from './support/school';

test('a bill takes the month of its due date, tells the family, and is stored once', async () => {
  const { admin, student, parent, inboxOf, homeCard } = await startBilling();
  const body = { ...TUITION, id: randomUUID(), studentId: student.id };
  const first = await admin.post('/bills', body);
  expect(first.status).toBe(201);
  expect(billDetailSchema.parse(first.body)).toMatchObject({
    month: '2027-01',
    status: 'unpaid',
    paid: 0,
    outstanding: 500_000,
    overpaid: 0,
    payments: [],
  });
  expect(await admin.post('/bills', { ...body, amount: 1 })).toMatchObject({
    status: 200,
    body: first.body,
  });
  expect(await inboxOf(parent)).toEqual(['bill_issued']);
  expect(await homeCard()).toEqual({ count: 1, totalDue: 500_000 });
});

test('a bill is overdue from the first minute after its due date, school time', async () => {
  const { addBill, billNow, setNow, admin } = await startBilling();
  const bill = await addBill();
  setNow('2027-01-10T16:59:59Z');
  expect((await billNow(bill)).status).toBe('unpaid');
  expect(await admin.all('/bills?status=overdue')).toEqual([]);
  setNow('2027-01-10T17:00:00Z');
  expect((await billNow(bill)).status).toBe('overdue');
  expect(await admin.all('/bills?status=overdue')).toMatchObject([{ id: bill.id }]);
});

test('bills are found by name, class and month, and payments by transfer date', async () => {
  const { admin, addBill, payCash, sibling } = await startBilling();
  const [first, second] = [
    await addBill(),
    await addBill({ studentId: sibling.id, month: '2026-12' }),
  ];
  for (const filter of ['q=santri+002', 'classGroup=8A', 'month=2026-12']) {
    expect(await admin.all(`/bills?${filter}`)).toMatchObject([{ id: second.id }]);
  }
  expect(await admin.all('/bills?q=nobody')).toEqual([]);
  for (const date of ['2027-01-03', '2027-01-01', '2027-01-02']) await payCash(first, 1, date);
  expect(await admin.all('/payments?from=2027-01-02&limit=1')).toMatchObject([
    { transferDate: '2027-01-03' },
    { transferDate: '2027-01-02' },
  ]);
});

test('bad fields are refused by name', async () => {
  const { admin, student } = await startBilling();
  for (const fields of [
    { amount: 0 },
    { amount: 1.5 },
    { amount: 1_000_000_001 },
    { amount: '500' },
    { title: '  ' },
    { dueDate: '2027-02-30' },
    { month: '2027-13' },
    { category: 'fine' },
    { studentId: randomUUID() },
  ]) {
    const { status, body } = await admin.post('/bills', {
      ...TUITION,
      studentId: student.id,
      ...fields,
    });
    expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(fields)]);
  }
  expect(await admin.all('/bills')).toEqual([]);
});

test('an edit keeps the old values, and the month follows the due date unless set apart', async () => {
  const { admin, addBill } = await startBilling();
  const { id } = await addBill();
  const edit = (fields) => ok(admin.patch(`/bills/${id}`, fields));
  expect(await edit({ amount: 400_000, dueDate: '2027-02-05' })).toMatchObject({
    outstanding: 400_000,
    month: '2027-02',
    edits: [{ amount: 500_000, dueDate: '2027-01-10', editedBy: admin.user.id }],
  });
  await edit({ month: '2027-01' });
  expect((await edit({ dueDate: '2027-03-01' })).month).toBe('2027-01');
  expect((await edit({ amount: 400_000 })).edits).toHaveLength(3);
});

test('a live payment fixes the amount and the student, and bars voiding', async () => {
  const { admin, addBill, sendProof, decide, sibling } = await startBilling();
  const bill = await addBill();
  const payment = await ok(sendProof(bill, { amount: 1000 }));
  const attempts = async () => [
    (await admin.patch(`/bills/${bill.id}`, { amount: 9 })).status,
    (await admin.patch(`/bills/${bill.id}`, { studentId: sibling.id })).status,
    (await admin.post(`/bills/${bill.id}/void`, { reason: 'Salah' })).status,
  ];
  expect(await attempts()).toEqual([409, 409, 409]);
  await ok(decide(payment, 'confirm'));
  expect(await attempts()).toEqual([409, 409, 409]);
  expect(
    await ok(admin.patch(`/bills/${bill.id}`, { title: 'SPP', amount: bill.amount })),
  ).toMatchObject({ title: 'SPP', paid: 1000 });
  await ok(decide(payment, 'reverse'));
  expect(await attempts()).toEqual([200, 200, 200]);
});

test('a voided bill stays listed, leaves the totals and takes nothing more', async () => {
  const { admin, addBill, sendProof, homeCard } = await startBilling();
  const bill = await addBill();
  expect((await admin.post(`/bills/${bill.id}/void`)).status).toBe(422);
  await ok(admin.post(`/bills/${bill.id}/void`, { reason: 'Salah santri' }));
  expect(await admin.all('/bills')).toMatchObject([
    { status: 'void', outstanding: 0, voidReason: 'Salah santri', voidedBy: admin.user.id },
  ]);
  expect(await homeCard()).toEqual({ count: 0, totalDue: 0 });
  expect((await sendProof(bill)).body.code).toBe('bill_voided');
  expect((await admin.patch(`/bills/${bill.id}`, { title: 'x' })).status).toBe(409);
  expect((await admin.post(`/bills/${bill.id}/void`, { reason: 'Lagi' })).status).toBe(409);
});

test('a bill moved to another family shows it nothing of the first', async () => {
  const { admin, addBill, sendProof, decide, addStudent, addAccount, parent, billNow, inboxOf } =
    await startBilling();
  const other = await addStudent();
  const stranger = await addAccount('student', other);
  const bill = await addBill();
  await ok(decide(await ok(sendProof(bill)), 'reject'));
  await ok(admin.patch(`/bills/${bill.id}`, { studentId: other.id }));
  expect(await billNow(bill, stranger)).toMatchObject({ payments: [], edits: [] });
  expect((await parent.get(`/bills/${bill.id}`)).status).toBe(403);
  expect([await inboxOf(parent), await inboxOf(stranger)]).toEqual([[], ['bill_issued']]);
});

test('a family reaches only its own money, and a leader reads all and writes none', async () => {
  const { addBill, sendProof, decide, addStudent, addAccount, student, upload } =
    await startBilling();
  const stranger = await addAccount('student', await addStudent());
  const leader = await addAccount('leader');
  const bill = await addBill();
  const payment = await ok(sendProof(bill, { amount: 1 }));
  await ok(decide(payment, 'confirm'));
  for (const path of [
    `/bills/${bill.id}`,
    `/bills?studentId=${student.id}`,
    `/payments/${payment.id}`,
    `/payments?studentId=${student.id}`,
    `/payments/${payment.id}/receipt`,
    payment.proofUrl,
    `/recaps/finance?studentId=${student.id}`,
    `/recaps/finance/months?studentId=${student.id}`,
    '/recaps/finance/export',
    '/payments/export',
    '/recaps/arrears',
    '/transfers',
    `/transfers/${payment.id}`,
    '/discounts',
    '/bill-runs',
  ]) {
    expect([path, (await stranger.get(path)).status, (await leader.get(path)).status]).toEqual([
      path,
      403,
      200,
    ]);
  }
  expect([await stranger.all('/bills'), await stranger.all('/payments')]).toEqual([[], []]);
  expect((await ok(stranger.get('/recaps/finance'))).totals.billed).toBe(0);
  const proof = {
    billId: bill.id,
    amount: 1,
    transferDate: TODAY,
    proofUrl: await upload(stranger),
  };
  for (const path of [
    '/bills',
    `/bills/${bill.id}/void`,
    '/bill-runs',
    '/bill-runs/repeat',
    '/payments',
    '/transfers',
    ...['confirm', 'reject', 'reverse'].map((action) => `/payments/${payment.id}/${action}`),
  ]) {
    for (const account of [stranger, leader]) {
      expect([path, (await account.post(path, { ...proof, parts: [proof] })).status]).toEqual([
        path,
        403,
      ]);
    }
  }
});

test('a name that hundreds share finds their bills and no others', async () => {
  const { admin, addStudent } = await startSchool();
  await Promise.all(
    Array.from({ length: 210 }, (_, index) => addStudent({ fullName: `Ahmad ${index}` })),
  );
  await addStudent({ fullName: 'Zaid' });
  await addStudent({ fullName: 'Ahmad Lain', classGroup: '9C' });
  const run = { category: 'other', title: 'Kitab', amount: 1000, dueDate: '2027-01-10' };
  await ok(admin.post('/bill-runs', run));
  expect(await admin.all('/bills?q=ahmad')).toHaveLength(211);
  expect(await admin.all('/bills?q=ahmad&classGroup=7A&month=2027-01')).toHaveLength(210);
});
