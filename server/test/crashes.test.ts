import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { clientOf, ok, peopleOf } from './support/client';
import { emptyHome, FIRST_ADMIN, serverProcess } from './support/operations';

const ROUNDS = 20;
const WRITERS = 6;
const PRICE = 100_000;
// Al-Baqarah 1–141 lies in juz 1 under both tables.
const LAST_AYAH = 141;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Each kind of write varies with a running number, so every run sends the same mix. */
const WRITES = [
  function deposit(create, studentId, turn) {
    const ayahStart = 1 + ((turn * 37) % (LAST_AYAH - 2));
    const passage = { surah: 2, ayahStart, ayahEnd: ayahStart + (turn % 3) };
    return create('/deposits', { studentId, type: 'ghaib', grade: 'ABCD'[turn % 4], ...passage });
  },
  function pocketMoney(create, studentId, turn) {
    const direction = turn % 7 < 3 ? 'in' : 'out';
    return create('/pocket-transactions', {
      studentId,
      direction,
      amount: 1000 * (1 + (turn % 9)),
    });
  },
  async function billAndPayment(create, studentId, turn) {
    const terms = { category: 'other', title: `Kitab ${turn}`, dueDate: '2099-01-01' };
    const bill = await create('/bills', { studentId, amount: PRICE, ...terms });
    const amount = turn % 4 < 2 ? PRICE : PRICE / 4;
    await create('/payments', { billId: bill.id, amount, transferDate: '2025-01-01' });
  },
];

async function expectConsistent(admin, studentId, stored) {
  const own = (path) => stored[path].filter((record) => record.studentId === studentId);
  const home = await ok(admin.get(`/students/${studentId}/home`));

  const ayahs = new Set();
  for (const { grade, ayahStart, ayahEnd } of own('/deposits')) {
    for (let ayah = ayahStart; ayah <= ayahEnd && grade !== 'D'; ayah++) ayahs.add(ayah);
  }
  const { juz } = await ok(admin.get(`/students/${studentId}/memorisation`));
  expect(juz[0].ayahsMemorised).toBe(ayahs.size);

  const signed = ({ direction, amount }) => (direction === 'in' ? amount : -amount);
  expect(home.balance).toBe(sum(own('/pocket-transactions').map(signed)));
  expect(home.balance).toBeGreaterThanOrEqual(0);

  const confirmed = own('/payments').filter(({ status }) => status === 'confirmed');
  expect(confirmed.length).toBeGreaterThan(0);
  for (const bill of own('/bills')) {
    const paid = sum(confirmed.filter(({ billId }) => billId === bill.id).map((p) => p.amount));
    expect(bill).toMatchObject({ paid, outstanding: PRICE - paid });
    expect(bill.status === 'paid').toBe(paid === PRICE);
  }
  expect(home.bills.totalDue).toBe(sum(own('/bills').map(({ outstanding }) => outstanding)));
}

test(`${ROUNDS} rounds of kill -9 lose no acknowledged write`, { timeout: 300_000 }, async () => {
  const home = { ...(await emptyHome()), ...FIRST_ADMIN };
  let server = await serverProcess(home);
  const { admin, addStudent } = await peopleOf(server.url);
  const students = [];
  for (let count = 0; count < 5; count++) students.push((await addStudent()).id);
  const acknowledged = {
    '/deposits': [],
    '/pocket-transactions': [],
    '/bills': [],
    '/payments': [],
  };
  let turns = 0;
  let cutShort = 0;

  for (let round = 0; round < ROUNDS; round++) {
    const client = clientOf(server.url, admin.token);
    let untilKill = 20 + ((round * 7) % 23);
    let killed;
    async function create(path, fields) {
      const { status, body } = await client.post(path, { id: randomUUID(), ...fields });
      if (body.code === 'insufficient_balance') return undefined;
      expect(status, JSON.stringify(body)).toBe(201);
      acknowledged[path].push(body.id);
      if (--untilKill === 0) killed = server.stop('SIGKILL');
      return body;
    }
    async function keepWriting() {
      try {
        while (!killed) {
          const turn = turns++;
          await WRITES[turn % WRITES.length](create, students[turn % students.length], turn);
        }
      } catch (error) {
        // fetch reports a dropped connection as a TypeError.
        if (!killed || !(error instanceof TypeError)) throw error;
        cutShort++;
      }
    }
    await Promise.all(Array.from({ length: WRITERS }, keepWriting));
    await killed;
    server = await serverProcess(home);
  }

  expect(cutShort).toBeGreaterThan(0);
  const survivor = clientOf(server.url, admin.token);
  const stored = {};
  for (const [path, ids] of Object.entries(acknowledged)) {
    stored[path] = await survivor.all(`${path}?limit=200`);
    const kept = new Set(stored[path].map(({ id }) => id));
    expect(ids.length).toBeGreaterThan(ROUNDS);
    expect(ids.filter((id) => !kept.has(id))).toEqual([]);
  }
  for (const studentId of students) await expectConsistent(survivor, studentId, stored);
});
