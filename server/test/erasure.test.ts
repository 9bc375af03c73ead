import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { clearReviewedProofs, scrubAfterErasures } from '../src/jobs/erasure';
import { BLANKS } from '../src/models/personalText';
import { QUICK_REWRITE_ROWS } from '../src/models/scrub';
import { PASSWORD } from './support/client';
import { POSTGRES_URL } from './support/database';
import { ok, startSchool } from './support/school';

const NOON = '2027-03-10T05:00:00.000Z';
const BILL = { category: 'tuition', amount: 500_000, dueDate: '2027-03-20' };

/** Every byte that the database keeps of its tables, or on PostgreSQL every live row. */
async function storedText({ store, settings }) {
  if (POSTGRES_URL) {
    const tables = await store.db.introspection.getTables();
    const reads = tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(store.db));
    return JSON.stringify(await Promise.all(reads)).toLowerCase();
  }
  return readdirSync(settings.dataDir)
    .filter((name) => /\.(db|sqlite)(-wal)?$/.test(name))
    .map((name) => readFileSync(path.join(settings.dataDir, name), 'latin1'))
    .join()
    .toLowerCase();
}

async function uploadBy(client, background) {
  const image = sharp({ create: { width: 60, height: 40, channels: 3, background } });
  return (await ok(client.upload('/media', await image.png().toBuffer()))).url;
}

async function sendProof(payer, bill, background = 'teal') {
  const proofUrl = await uploadBy(payer, background);
  const proof = { billId: bill.id, amount: 200_000, transferDate: '2027-03-09', proofUrl };
  return ok(payer.post('/payments', proof));
}

/** A family with a word starting "rahasia" in every place that takes a person's text. */
async function startFamily() {
  const school = await startSchool({ now: NOON });
  const { admin } = school;
  const child = await school.addStudent({ fullName: 'Rahasia Anak', nis: 'rahasia-nis' });
  const studentId = child.id;
  const login = { email: 'akunwali@pondok.example', password: PASSWORD };
  const account = { ...login, role: 'student', fullName: 'Akunwali', studentIds: [studentId] };
  await ok(admin.post('/users', account));
  const guardian = await school.signIn(login);
  await ok(guardian.patch('/me', { pushToken: 'akunwali-token' }));

  const passage = { type: 'ghaib', surah: 114, ayahStart: 1, ayahEnd: 6, grade: 'A' };
  const deposit = await ok(admin.post('/deposits', { studentId, ...passage, note: 'rahasia 1' }));
  await ok(admin.post(`/deposits/${deposit.id}/void`, { reason: 'rahasia 2' }));

  const bill = await ok(admin.post('/bills', { ...BILL, studentId, title: 'rahasia 3' }));
  await ok(admin.patch(`/bills/${bill.id}`, { title: 'rahasia 4' }));
  const mistake = await ok(admin.post('/bills', { ...BILL, studentId, title: 'rahasia 5' }));
  await ok(admin.post(`/bills/${mistake.id}/void`, { reason: 'rahasia 6' }));
  await ok(admin.put('/discounts', { studentId, kind: 'percent', value: 10, note: 'rahasia 7' }));
  const rejected = await sendProof(guardian, bill, 'red');
  await ok(admin.post(`/payments/${rejected.id}/reject`, { reason: 'rahasia 8' }));
  const payment = await sendProof(guardian, bill);
  await ok(admin.post(`/payments/${payment.id}/confirm`));

  const permit = await ok(
    guardian.post('/permits', {
      studentId,
      type: 'home',
      startAt: '2027-03-11T01:00:00Z',
      expectedReturnAt: '2027-03-12T01:00:00Z',
      reason: 'rahasia 9',
      collectorName: 'Akunwali',
      collectorPhone: '081200009999',
    }),
  );
  await ok(admin.post(`/permits/${permit.id}/reject`, { reason: 'rahasia 10' }));

  const topUp = { studentId, direction: 'in', amount: 20_000, note: 'rahasia 11' };
  await ok(admin.post('/pocket-transactions', topUp));
  const photoUrl = await uploadBy(admin, 'gold');
  await ok(admin.post('/safekeeping-items', { studentId, description: 'rahasia 12', photoUrl }));

  const erase = (body = {}) => admin.post(`/users/${guardian.user.id}/erase`, body);
  return { ...school, child, guardian, bill, payment, photoUrl, erase };
}

test('a request reaches the admins once, and can be taken back', async () => {
  const { admin, addAccount } = await startSchool();
  const leader = await addAccount('leader');
  const first = await ok(leader.post('/me/deletion-request'));
  expect(first.deletionRequestedAt).not.toBeNull();
  expect(await ok(leader.post('/me/deletion-request'))).toEqual(first);
  expect(await admin.all('/notifications')).toMatchObject([
    { kind: 'deletion_requested', subjectId: first.id },
  ]);
  expect(await admin.all('/users?deletionRequested=true')).toEqual([first]);

  await ok(leader.post('/me/deletion-request/cancel'));
  expect(await admin.all('/users?deletionRequested=true')).toEqual([]);
  expect(await admin.all('/notifications')).toEqual([]);
});

test('the preview tells of the balance, unpaid bills, held items and proofs', async () => {
  const { admin, guardian, bill } = await startFamily();
  await sendProof(guardian, bill, 'navy');
  expect(await ok(admin.get(`/users/${guardian.user.id}/erasure-preview`))).toMatchObject({
    pendingProofs: 1,
    students: [
      { shared: false, balance: 20_000, bills: { count: 1, totalDue: 300_000 }, heldItems: 1 },
    ],
  });
});

test('erasing an account ends its access and leaves its student', async () => {
  const { admin, anyone, guardian, child, payment, photoUrl, erase, services } =
    await startFamily();
  await ok(guardian.post('/me/deletion-request'));
  expect(await storedText(services)).toContain('akunwali');

  expect(await ok(erase())).toMatchObject({ email: null, active: false, erasedAt: NOON });
  expect(await storedText(services)).not.toMatch(/akunwali|081200009999/);
  expect((await guardian.get('/me')).status).toBe(401);
  expect((await anyone.post('/auth/login', guardian)).status).toBe(401);
  expect((await admin.get(payment.proofUrl)).status).toBe(404);
  expect((await admin.get(photoUrl)).status).toBe(200);
  expect(await ok(admin.get(`/students/${child.id}`))).toMatchObject({ fullName: 'Rahasia Anak' });
  expect((await erase()).body.code).toBe('account_erased');
  expect(await admin.all('/users?deletionRequested=true')).toEqual([]);
});

test('erasing the students too leaves the amounts, and none of their text', async () => {
  const { admin, child, photoUrl, erase, services, logged } = await startFamily();
  const books = async () => [
    (await ok(admin.get('/recaps/finance'))).totals,
    await ok(admin.get(`/students/${child.id}/home`)),
  ];
  const before = await books();
  const progress = async () =>
    JSON.stringify(await ok(admin.get(`/students/${child.id}/memorisation`)));
  expect(await progress()).toContain('rahasia');
  expect(await storedText(services)).toContain('rahasia 12');

  await ok(erase({ eraseStudents: true }));
  expect((await storedText(services)).match(/.{0,20}(rahasia|akunwali).{0,20}/)).toBeNull();
  expect(await books()).toEqual(before);
  expect(await progress()).not.toMatch(/rahasia/i);
  expect((await admin.get(photoUrl)).status).toBe(404);
  expect(await services.store.db.selectFrom('media').select('id').execute()).toEqual([]);
  expect(await ok(admin.get(`/students/${child.id}`))).toMatchObject({ active: false });
  expect(logged.filter((line) => line.startsWith('scrub'))).toEqual([]);
});

test('a student whom another account links to is not erased', async () => {
  const { admin, child, erase, addAccount } = await startFamily();
  await addAccount('student', child);
  await ok(erase({ eraseStudents: true }));
  expect(await ok(admin.get(`/students/${child.id}`))).toMatchObject({
    fullName: 'Rahasia Anak',
    active: true,
  });
});

test.each([false, true])(
  'a pending proof keeps its image until it is reviewed (eraseStudents: %s)',
  async (eraseStudents) => {
    const { admin, guardian, bill, erase, services } = await startFamily();
    const pending = await sendProof(guardian, bill, 'navy');
    await ok(erase({ eraseStudents }));
    await clearReviewedProofs(services);
    expect((await admin.get(pending.proofUrl)).status).toBe(200);

    await ok(admin.post(`/payments/${pending.id}/confirm`));
    await clearReviewedProofs(services);
    expect((await admin.get(pending.proofUrl)).status).toBe(404);
    expect(await ok(admin.get(`/payments/${pending.id}`))).toMatchObject({
      amount: 200_000,
      proofUrl: null,
    });
  },
);

test('what an erased admin uploaded stays, and the last admin cannot be erased', async () => {
  const { admin, photoUrl, addAccount } = await startFamily();
  const path = `/users/${admin.user.id}/erase`;
  expect((await admin.post(path)).body.code).toBe('last_admin');
  const successor = await addAccount('admin');
  await ok(successor.post(path));
  expect((await successor.get(photoUrl)).status).toBe(200);
});

test('the rewrite keeps references enforced', async () => {
  const { admin, addAccount, services } = await startSchool();
  for (const { user } of [await addAccount('leader'), await addAccount('leader')]) {
    await ok(admin.post(`/users/${user.id}/erase`));
    const orphan = { tokenHash: user.id, userId: 'nobody', expiresAt: NOON };
    await expect(
      services.store.write((tx) => tx.insertInto('authSessions').values(orphan).execute()),
    ).rejects.toThrow(/foreign key/i);
  }
});

test.skipIf(POSTGRES_URL)('stale copies in a long table are gone after the night', async () => {
  const { admin, addStudent, addAccount, services, setNow } = await startSchool({ now: NOON });
  const [leaving, staying] = [await addStudent(), await addStudent()];
  const guardian = await addAccount('student', leaving);
  await services.store.write(async (tx) => {
    await sql`with recursive n(i) as (select 0 union all select i + 1 from n where i < ${QUICK_REWRITE_ROWS})
      insert into "pocketTransactions"
      select 'entry' || i, iif(i % 2, ${leaving.id}, ${staying.id}), 'in', 1,
        iif(i % 2, 'rahasia', 'biasa'), null, ${admin.user.id}, ${NOON} from n`.execute(tx);
    // Rows that grow make pages split, which is what leaves copies behind.
    for (let step = 0; step < 30_000; step += 1) {
      const id = `entry${(step * step * 31 + step * 7919) % (QUICK_REWRITE_ROWS + 1)}`;
      await sql`update "pocketTransactions" set note = note || ${'.'.repeat(step % 90)}
        where id = ${id}`.execute(tx);
    }
  });
  await ok(admin.post(`/users/${guardian.user.id}/erase`, { eraseStudents: true }));
  await scrubAfterErasures(services);
  expect((await storedText(services)).includes('rahasia')).toBe(true);

  setNow('2027-03-11T01:30:00+07:00');
  await scrubAfterErasures(services);
  expect((await storedText(services)).includes('rahasia')).toBe(false);
  expect((await ok(admin.get(`/students/${staying.id}/home`))).balance).toBe(10_001);
});

const IDS_AND_TIMES = /^(id|by|at|date|month)$|(Id|By|At|Date)$/;
const CODES = /^(type|status|kind|category|classGroup)$/;
const IMPERSONAL = {
  school: 'name timezone calcMethod prayerOffsets juzTable bankAccounts',
  users: 'role language',
  students: 'gender standing standingBasis',
  authSessions: 'tokenHash',
  failedSignIns: 'attemptKey',
  deposits: 'grade',
  notifications: 'detail',
  // These go with the image.
  media: 'hash',
  payments: 'method proofUrl proofHash',
  permitEvents: 'action',
  pocketTransactions: 'direction',
  diniyahSessions: 'subject',
  attendance: 'mark',
  grades: 'subject term subjectKey termKey',
};

test('every text column is either erased or known to be impersonal', async () => {
  const { services } = await startSchool();
  const tables = await services.store.db.introspection.getTables();
  const unclassified = tables.flatMap(({ name: table, columns }) =>
    columns
      .filter(({ dataType }) => /text|char|json/i.test(dataType))
      .filter(({ name }) => !IDS_AND_TIMES.test(name) && !CODES.test(name))
      .filter(({ name }) => !(name in (BLANKS[table] ?? {})))
      .filter(({ name }) => !IMPERSONAL[table]?.split(' ').includes(name))
      .map(({ name }) => `${table}.${name}`),
  );
  expect(unclassified, 'add each to BLANKS in personalText.ts, or to IMPERSONAL').toEqual([]);
});

test('reading goes on while a rewrite holds the writes, on a session due for renewal too', async () => {
  const { admin, services, setNow } = await startSchool();
  setNow(Date.now() + 2 * 24 * 3_600_000);
  const { status } = await services.store.alone(() => admin.get('/students'));
  expect(status).toBe(200);
  const expiry = () => services.store.db.selectFrom('authSessions').select('expiresAt').execute();
  const renewed = new Date(Date.parse(services.clock()) + 60 * 24 * 3_600_000).toISOString();
  await expect.poll(expiry, { timeout: 20_000 }).toEqual([{ expiresAt: renewed }]);
});
