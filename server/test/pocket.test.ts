import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok, startSchool } from './support/school';

async function startPocket() {
  const school = await startSchool();
  const student = await school.addStudent();
  const post = (direction, amount, fields = {}, by = school.admin) =>
    by.post('/pocket-transactions', { studentId: student.id, direction, amount, ...fields });
  return {
    ...school,
    student,
    post,
    undo: (id) => school.admin.post(`/pocket-transactions/${id}/reverse`, { reason: 'Salah nama' }),
    balance: async () => (await ok(school.admin.get(`/students/${student.id}/pocket`))).balance,
  };
}

test('a spend may empty the balance but not exceed it', async () => {
  const { post, balance, admin, student } = await startPocket();
  expect(await balance()).toBe(0);
  expect((await post('in', 20_000, { note: 'Kiriman' })).status).toBe(201);
  expect(await post('out', 25_000)).toMatchObject({
    status: 422,
    body: { message: 'Insufficient balance', fields: { amount: 'Insufficient balance' } },
  });
  expect((await ok(admin.get(`/students/${student.id}/home`))).balance).toBe(20_000);
  await ok(post('out', 20_000));
  expect(await balance()).toBe(0);
  expect(await admin.all(`/pocket-transactions?studentId=${student.id}&limit=1`)).toMatchObject([
    { direction: 'out', amount: 20_000, note: '', createdBy: admin.user.id },
    { direction: 'in', amount: 20_000, note: 'Kiriman', studentName: student.fullName },
  ]);
});

test('simultaneous spends never take the balance below zero', async () => {
  const { post, balance } = await startPocket();
  await ok(post('in', 50_000));
  const replies = await Promise.all(Array.from({ length: 20 }, () => post('out', 15_000)));
  const statuses = replies.map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(3).fill(201), ...Array(17).fill(422)]);
  expect(await balance()).toBe(5000);
});

test('a retried entry counts once, even when it took the last rupiah', async () => {
  const { post, balance, addAccount } = await startPocket();
  await ok(post('in', 10_000));
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(() => post('out', 10_000, { id })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect((await post('in', 1, { id }, await addAccount('admin'))).status).toBe(409);
  expect(await balance()).toBe(0);
});

test('a mistake is undone once, by an opposite entry that the balance must cover', async () => {
  const { post, undo, balance, admin } = await startPocket();
  const topUp = await ok(post('in', 30_000));
  const spend = await ok(post('out', 10_000));
  expect((await undo(topUp.id)).body.code).toBe('insufficient_balance');
  const replies = await Promise.all([undo(spend.id), undo(spend.id)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const [opposite, undone] = await admin.all('/pocket-transactions');
  expect(opposite).toMatchObject({ direction: 'in', reversesId: spend.id, note: 'Salah nama' });
  expect(undone).toEqual({ ...spend, reversedAt: opposite.createdAt });
  expect((await undo(opposite.id)).status).toBe(409);
  expect((await undo(randomUUID())).status).toBe(404);
  expect(await balance()).toBe(30_000);
});

test('bad entries are refused by field, and large balances stay exact', async () => {
  const { post, balance } = await startPocket();
  for (const amount of [0, -5, 1.5, '100', 1_000_000_001]) {
    expect((await post('in', amount)).body.fieldCodes).toEqual({ amount: 'amount_out_of_range' });
  }
  const unknown = await post('in', 1, { studentId: randomUUID() });
  expect(unknown.body.fieldCodes).toEqual({ studentId: 'unknown_student' });
  for (let times = 0; times < 5; times++) await ok(post('in', 1_000_000_000));
  expect(await balance()).toBe(5_000_000_000);
});

test('a student who has left can be paid out, and accounts see only their own', async () => {
  const { post, admin, student, addAccount, addStudent } = await startPocket();
  const own = await addAccount('student', student);
  const stranger = await addAccount('student', await addStudent());
  await ok(post('in', 5000));
  await ok(admin.patch(`/students/${student.id}`, { active: false }));
  await ok(post('out', 5000));
  expect(await own.all('/pocket-transactions')).toHaveLength(2);
  expect(await stranger.all('/pocket-transactions')).toEqual([]);
  expect((await stranger.get(`/students/${student.id}/pocket`)).status).toBe(403);
  expect((await post('in', 5000, {}, own)).status).toBe(403);
});
