import { randomUUID } from 'node:crypto';
import { billRunOutcomeSchema } from '@pondok/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { billNoticesJob } from '../src/jobs/bills';
import { startBilling, TUITION } from './support/billing';
import { ok, startSchool } from './support/school';

async function startRuns() {
  const school = await startBilling();
  return {
    ...school,
    run: (fields = {}) => school.admin.post('/bill-runs', { ...TUITION, ...fields }),
  };
}

test('a preview says who and how much, saves nothing, and the run then does just that', async () => {
  const { run, admin, addStudent, addBill, student, sibling, parent, inboxOf } = await startRuns();
  await addStudent({ active: false });
  await addBill({ title: 'SPP awal', dueDate: '2026-12-28', month: '2027-01' });
  const late = { dueDate: '2027-02-05', month: '2027-01' };
  const preview = await run({ ...late, preview: true });
  expect(preview.status).toBe(200);
  expect(billRunOutcomeSchema.parse(preview.body)).toMatchObject({
    created: 1,
    skipped: 1,
    total: 500_000,
    month: '2027-01',
    lines: [
      { studentId: student.id, skip: 'already_billed' },
      { studentId: sibling.id, skip: null, amount: 500_000 },
    ],
  });
  expect(await admin.all('/bills')).toHaveLength(1);
  expect(await run(late)).toMatchObject({ status: 201, body: { created: 1, skipped: 1 } });
  expect(await inboxOf(parent)).toEqual(['bill_issued', 'bill_issued']);
});

test('runs sent at once bill no one twice, and a repeated id answers as the first did', async () => {
  const { run, admin } = await startRuns();
  const id = randomUUID();
  const answers = await Promise.all([run({ id }), run(), run(), run()]);
  expect(answers.map(({ body }) => body.created).sort()).toEqual([0, 0, 0, 2]);
  expect(await run({ id })).toMatchObject({ status: 200, body: answers[0].body });
  expect(await admin.all('/bills')).toHaveLength(2);
});

test('another run skips the same title and month, and voided bills never count', async () => {
  const { run, admin, student } = await startRuns();
  const books = { category: 'other', title: 'Uang Kitab' };
  const created = async (fields) => (await ok(run(fields))).created;
  expect(await created({ ...books, classGroup: '8A' })).toBe(1);
  expect(await created({ ...books, title: 'uang  kitab' })).toBe(1);
  expect(await created({ ...books, title: 'Seragam', studentId: student.id })).toBe(1);
  expect(await created({ ...books, month: '2027-02' })).toBe(2);
  expect(await created({})).toBe(2);
  const [newest] = await admin.all('/bills');
  await ok(admin.post(`/bills/${newest.id}/void`, { reason: 'Salah' }));
  expect(await created({})).toBe(1);
  expect(await run({ classGroup: '9Z' })).toMatchObject({
    status: 422,
    body: { code: 'nobody_to_bill' },
  });
});

test('a run that fails part-way leaves nothing', async () => {
  const { run, admin, services } = await startRuns();
  await services.store.alone((db) =>
    sql`alter table "unannouncedBills" rename to elsewhere`.execute(db),
  );
  expect((await run()).status).toBe(500);
  expect([await admin.all('/bills'), await admin.all('/bill-runs')]).toEqual([[], []]);
});

test('a standing discount lowers tuition only, down to no bill at all', async () => {
  const { run, admin, student, sibling } = await startRuns();
  const setDiscount = ({ id }, kind, value) =>
    admin.put('/discounts', { studentId: id, kind, value });
  const amounts = async (fields = {}) =>
    (await ok(run({ ...fields, preview: true }))).lines.map(({ amount, skip }) => skip ?? amount);
  await ok(setDiscount(student, 'percent', 33));
  const exemption = await ok(setDiscount(sibling, 'rupiah', 600_000));
  expect(await amounts({ amount: 1001 })).toEqual([671, 'exempt']);
  expect(await amounts({ category: 'registration' })).toEqual([500_000, 500_000]);
  await ok(setDiscount(student, 'rupiah', 50_000));
  await ok(run());
  expect(await admin.all('/bills')).toMatchObject([{ amount: 450_000, discount: 50_000 }]);
  await ok(admin.post(`/discounts/${exemption.id}/end`));
  expect(await amounts()).toEqual(['already_billed', 500_000]);
  expect(await admin.all('/discounts')).toMatchObject([{ studentId: student.id, value: 50_000 }]);
  for (const value of [0, 101, 2.5])
    expect((await setDiscount(student, 'percent', value)).status).toBe(422);
});

test('repeating last month keeps each class’s rate and takes in newcomers', async () => {
  const { run, admin, addStudent } = await startRuns();
  const repeat = (fields = {}) => admin.post('/bill-runs/repeat', { month: '2027-01', ...fields });
  expect((await repeat()).status).toBe(409);
  const december = { title: 'SPP Desember 2026', dueDate: '2026-12-10' };
  await ok(run({ ...december, classGroup: '8A', amount: 600_000 }));
  await ok(run(december));
  await ok(run({ ...december, category: 'other', title: 'Ujian' }));
  await addStudent();
  expect(await repeat({ preview: true })).toMatchObject({
    status: 200,
    body: { created: 3, skipped: 0, total: 1_600_000 },
  });
  await Promise.all([ok(repeat()), ok(repeat())]);
  const january = await admin.all('/bills?month=2027-01');
  expect(january.map(({ amount }) => amount).sort()).toEqual([500_000, 500_000, 600_000]);
  expect(january[0]).toMatchObject({ title: 'SPP Januari 2027', dueDate: '2027-01-10' });
});

test('a mistaken run is voided in one step, except where money has come in', async () => {
  const { run, admin, payCash } = await startRuns();
  const id = randomUUID();
  await ok(run({ id }));
  await payCash((await admin.all('/bills'))[0], 1000);
  const voidRun = () => admin.post(`/bill-runs/${id}/void`, { reason: 'Salah jumlah' });
  expect(await ok(voidRun())).toEqual({ voided: 1, kept: 1 });
  expect((await admin.all('/bills')).map(({ status }) => status)).toEqual(['unpaid', 'void']);
  expect((await voidRun()).status).toBe(409);
  expect((await admin.post('/bill-runs/repeat', { month: '2027-02' })).status).toBe(409);
});

test('notices that a crash left unsent go out once', async () => {
  const { admin, addStudent, addAccount, services } = await startSchool();
  const guardian = await addAccount('student', await addStudent());
  await ok(
    admin.post('/bill-runs', {
      category: 'other',
      title: 'Kitab',
      amount: 1000,
      dueDate: '2026-01-10',
    }),
  );
  const [{ subjectId: billId }] = await guardian.all('/notifications');
  await services.store.write(async (tx) => {
    await tx.deleteFrom('notifications').execute();
    await tx.insertInto('unannouncedBills').values({ billId }).execute();
  });
  await Promise.all([billNoticesJob.run(services), billNoticesJob.run(services)]);
  expect(await guardian.all('/notifications')).toMatchObject([
    { kind: 'bill_issued', subjectId: billId },
  ]);
});
