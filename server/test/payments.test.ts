import { randomUUID } from 'node:crypto';
import { paymentSchema, transferSchema } from '@pondok/core';
import { expect, test } from 'vitest';
import { freshImage, startBilling, TODAY } from './support/billing';
import { ok } from './support/school';

test('a proof makes the bill pending and reduces nothing until it is confirmed', async () => {
  const { addBill, sendProof, decide, billNow, homeCard, admin, parent, inboxOf, student } =
    await startBilling();
  const bill = await addBill();
  const sent = await sendProof(bill);
  expect(sent.status).toBe(201);
  expect(paymentSchema.parse(sent.body)).toMatchObject({
    status: 'pending',
    studentId: student.id,
    receiptNumber: null,
  });
  expect(await billNow(bill)).toMatchObject({ status: 'pending', outstanding: 500_000 });
  expect(await homeCard()).toEqual({ count: 1, totalDue: 500_000 });
  expect(await ok(decide(sent.body, 'confirm'))).toMatchObject({
    status: 'confirmed',
    reviewedBy: admin.user.id,
    receiptNumber: 1,
  });
  expect((await billNow(bill)).status).toBe('paid');
  expect(await homeCard()).toEqual({ count: 0, totalDue: 0 });
  expect([await inboxOf(admin), await inboxOf(parent)]).toEqual([
    ['payment_submitted'],
    ['payment_confirmed', 'bill_issued'],
  ]);
  expect(await sendProof(bill)).toMatchObject({ status: 409, body: { code: 'bill_paid' } });
});

test('rejecting one proof recomputes from the others, and the payer sees why', async () => {
  const { addBill, sendProof, decide, billNow, parent } = await startBilling();
  const bill = await addBill({ dueDate: '2026-12-10' });
  const [first, second] = [await ok(sendProof(bill)), await ok(sendProof(bill))];
  expect((await decide(first, 'reject', { reason: ' ' })).status).toBe(422);
  await ok(decide(first, 'reject'));
  expect((await billNow(bill)).status).toBe('pending');
  await ok(decide(second, 'reject', { reason: 'Buram' }));
  expect(await billNow(bill, parent)).toMatchObject({
    status: 'overdue',
    payments: [{ rejectReason: 'Buram' }, { rejectReason: 'Tidak masuk' }],
  });
});

test('a retry makes no second payment, even after the first has paid the bill', async () => {
  const { addBill, upload, decide, parent, admin } = await startBilling();
  const bill = await addBill();
  const body = {
    id: randomUUID(),
    billId: bill.id,
    amount: bill.amount,
    transferDate: TODAY,
    proofUrl: await upload(),
  };
  const answers = await Promise.all([1, 2, 3].map(() => parent.post('/payments', body)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  await ok(decide(body, 'confirm'));
  expect(await parent.post('/payments', body)).toMatchObject({
    status: 200,
    body: { status: 'confirmed' },
  });
  expect((await admin.post('/payments', body)).status).toBe(409);
  expect(await admin.all('/payments')).toHaveLength(1);
});

test('a proof needs the payer’s own image, a real bill, and a date that has come in the school’s zone', async () => {
  const { addBill, sendProof, upload, admin, setNow } = await startBilling();
  const bill = await addBill();
  for (const fields of [
    { proofUrl: undefined },
    { proofUrl: await upload(admin) },
    { proofUrl: 'proof.jpg' },
    { billId: randomUUID() },
    { amount: -5 },
    { transferDate: '2027-01-07' },
  ]) {
    const { status, body } = await sendProof(bill, fields);
    expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(fields)]);
  }
  setNow('2027-01-06T17:00:00Z');
  expect((await sendProof(bill, { transferDate: '2027-01-07' })).status).toBe(201);
});

test('a corrected amount keeps the claim, and cash is confirmed at once', async () => {
  const { addBill, sendProof, decide, payCash, billNow } = await startBilling();
  const bill = await addBill();
  expect(await ok(decide(await ok(sendProof(bill)), 'confirm', { amount: 450_000 }))).toMatchObject(
    { amount: 450_000, claimedAmount: 500_000 },
  );
  expect(await payCash(bill, 60_000)).toMatchObject({
    status: 'confirmed',
    method: 'cash',
    proofUrl: null,
    receiptNumber: 2,
  });
  expect(await billNow(bill)).toMatchObject({
    status: 'paid',
    paid: 510_000,
    outstanding: 0,
    overpaid: 10_000,
  });
});

test('of two admins deciding at once the first wins, and receipt numbers have no gaps', async () => {
  const { addBill, sendProof, decide, addAccount, admin } = await startBilling();
  const colleague = await addAccount('admin');
  const payments = [];
  for (let count = 0; count < 6; count++) payments.push(await ok(sendProof(await addBill())));
  const statuses = await Promise.all(
    payments.map(async (payment, index) => {
      const answers = await Promise.all([
        decide(payment, 'confirm'),
        decide(payment, index % 2 ? 'confirm' : 'reject', {}, colleague),
      ]);
      return answers.map(({ status }) => status).sort();
    }),
  );
  expect(statuses).toEqual(payments.map(() => [200, 409]));
  const numbers = (await admin.all('/payments?status=confirmed')).map(
    ({ receiptNumber }) => receiptNumber,
  );
  expect(numbers.sort()).toEqual(numbers.map((_, index) => index + 1));
});

test('a reversal rejects the payment, keeps both steps, and withdraws the receipt', async () => {
  const { addBill, sendProof, decide, billNow, addAccount, admin, parent } = await startBilling();
  const colleague = await addAccount('admin');
  const bill = await addBill();
  const payment = await ok(sendProof(bill));
  expect((await decide(payment, 'reverse')).status).toBe(409);
  await ok(decide(payment, 'confirm'));
  expect(await ok(decide(payment, 'reverse', {}, colleague))).toMatchObject({
    status: 'rejected',
    rejectReason: 'Tidak masuk',
    reviewedBy: admin.user.id,
    reversedBy: colleague.user.id,
    receiptNumber: 1,
  });
  expect(await billNow(bill)).toMatchObject({ status: 'unpaid', paid: 0 });
  expect((await parent.get(`/payments/${payment.id}/receipt`)).status).toBe(409);
  expect((await decide(payment, 'confirm')).status).toBe(409);
});

test('one transfer pays siblings’ bills, raises no warning, and is decided as one', async () => {
  const { addBill, upload, decide, parent, admin, sibling, addAccount } = await startBilling();
  const bills = [
    await addBill(),
    await addBill({ dueDate: '2026-12-10' }),
    await addBill({ studentId: sibling.id }),
  ];
  const body = {
    id: randomUUID(),
    transferDate: TODAY,
    proofUrl: await upload(),
    parts: bills.map(({ id, amount }) => ({ billId: id, amount })),
  };
  const { parts } = await ok(parent.post('/transfers', body));
  expect((await parent.post('/transfers', body)).status).toBe(200);
  expect(parts).toMatchObject(bills.map(() => ({ transferId: body.id, proofUrl: body.proofUrl })));
  const queue = await ok(admin.get('/transfers?status=pending'));
  expect(queue.waiting).toBe(1);
  expect(queue.items.map((item) => transferSchema.parse(item).warnings)).toEqual([[]]);
  const siblingOnly = await addAccount('student', sibling);
  expect(await siblingOnly.all('/payments')).toHaveLength(1);
  expect((await siblingOnly.get(body.proofUrl)).status).toBe(200);

  const states = async () =>
    (await admin.all('/payments')).map(({ status, amount }) => `${status} ${amount}`).sort();
  expect(
    (await decide(parts[0], 'confirm', { parts: [{ id: randomUUID(), amount: 1 }] })).status,
  ).toBe(422);
  await ok(decide(parts[1], 'confirm', { amount: 1, parts: [{ id: parts[2].id, amount: 2 }] }));
  expect(await states()).toEqual(['confirmed 1', 'confirmed 2', 'confirmed 500000']);
  await ok(decide(parts[2], 'reverse'));
  expect(await states()).toEqual(['rejected 1', 'rejected 2', 'rejected 500000']);
});

test('a transfer is stored whole or not at all', async () => {
  const { addBill, upload, payCash, parent, admin } = await startBilling();
  const [open, paid] = [await addBill(), await addBill()];
  await payCash(paid);
  const proofUrl = await upload();
  const send = (...bills) =>
    parent.post('/transfers', {
      transferDate: TODAY,
      proofUrl,
      parts: bills.map(({ id }) => ({ billId: id, amount: 5 })),
    });
  expect(await send(open, paid)).toMatchObject({
    status: 409,
    body: { fieldCodes: { 'parts.1.billId': 'bill_paid' } },
  });
  expect([(await send(open, open)).status, (await send()).status]).toEqual([422, 422]);
  expect(await admin.all('/payments?status=pending')).toEqual([]);
});

test('the queue runs oldest first, and warns of repeats and of a bill paid meanwhile', async () => {
  const { addBill, sendProof, upload, payCash, decide, admin, parent, sibling } =
    await startBilling();
  const image = await freshImage();
  const [own, siblings, settled] = [
    await addBill(),
    await addBill({ studentId: sibling.id }),
    await addBill({ amount: 7 }),
  ];
  const first = await ok(sendProof(own, { proofUrl: await upload(parent, image) }));
  const sameImage = await ok(sendProof(siblings, { proofUrl: await upload(parent, image) }));
  const sameDetails = await ok(sendProof(own));
  const tooLate = await ok(sendProof(settled));
  await payCash(settled, 8);
  const queue = async () =>
    (await admin.all('/transfers?status=pending&limit=2')).map(({ id, warnings }) => [
      id,
      ...warnings.map(({ kind, payment }) => [kind, payment.id]),
    ]);
  expect(await queue()).toEqual([
    [first.id],
    [sameImage.id, ['same_image', first.id]],
    [sameDetails.id, ['same_details', first.id]],
    [tooLate.id, ['bill_paid', tooLate.id]],
  ]);
  await ok(decide(sameImage, 'confirm'));
  expect((await queue())[0]).toEqual([first.id, ['same_image', sameImage.id]]);
});

test('a transfer waits on the home card, and its receipts are numbered as it is listed', async () => {
  const { addBill, upload, decide, parent, admin, student } = await startBilling();
  const bills = [];
  for (const day of [30, 10, 20]) bills.push(await addBill({ dueDate: `2027-01-${day}` }));
  await addBill();
  const waiting = async () => (await ok(parent.get(`/students/${student.id}/home`))).billsWaiting;
  const { id } = await ok(
    parent.post('/transfers', {
      transferDate: TODAY,
      proofUrl: await upload(),
      parts: bills.map(({ id, amount }) => ({ billId: id, amount })),
    }),
  );
  expect(await waiting()).toBe(3);
  await ok(decide({ id }, 'confirm'));
  expect(await waiting()).toBe(0);
  const { parts } = await ok(admin.get(`/transfers/${id}`));
  expect(parts.map(({ receiptNumber }) => receiptNumber)).toEqual([1, 2, 3]);
});
