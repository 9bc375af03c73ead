import { inflateSync } from 'node:zlib';
import { ACCOUNTS_PER_CALL } from '@pondok/core';
import { expect, test } from 'vitest';
import { ok, startSchool } from './support/school';

const draft = async (admin, body?) => (await ok(admin.post('/student-accounts/slips', body))).slips;
const missing = async (admin) => (await ok(admin.get('/student-accounts/missing'))).students;

/** The text of each page, from the hex strings in its content stream. */
function pagesOf(pdf) {
  return [...pdf.toString('latin1').matchAll(/stream\n([^]*?)\nendstream/g)].map(([, stream]) =>
    [...String(inflateSync(Buffer.from(stream, 'latin1'))).matchAll(/<([0-9a-f]+)>/g)]
      .map(([, hex]) => Buffer.from(hex, 'hex').toString('latin1'))
      .join(''),
  );
}

test('slips go to active students without an account, and sign in once opened', async () => {
  const { admin, anyone, addStudent, addAccount, signIn } = await startSchool();
  const student = await addStudent({ nis: '24.001' });
  await addStudent({ nis: '24/001', classGroup: '7B' });
  await addStudent({ active: false });
  await addAccount('student', await addStudent());
  expect(await draft(admin, { classGroup: '7B' })).toHaveLength(1);
  const slips = await draft(admin);
  expect(slips.map(({ email }) => email)).toEqual(['24001@santri.pondok', '24001-2@santri.pondok']);

  // Had that reply been lost, there would be no account to be locked out of.
  expect(await missing(admin)).toBe(2);
  expect((await anyone.post('/auth/login', slips[0])).status).toBe(401);

  expect(await ok(admin.post('/student-accounts', { slips }))).toEqual({ opened: 2, skipped: [] });
  const family = await signIn(slips[0]);
  expect(family.user).toMatchObject({ role: 'student', studentIds: [student.id] });
  expect((await family.get('/students')).body.code).toBe('password_change_required');
  expect(await missing(admin)).toBe(0);
  expect(await draft(admin)).toEqual([]);
});

test('a retry changes nothing, and of two admins’ slips only one set works', async () => {
  const { admin, addStudent, signIn } = await startSchool();
  const { id, fullName } = await addStudent();
  const sets = [await draft(admin), await draft(admin)];
  const open = (slips) => ok(admin.post('/student-accounts', { slips }));
  const results = await Promise.all(sets.map(open));
  const winner = results.findIndex(({ opened }) => opened === 1);
  expect(results[1 - winner]).toEqual({ opened: 0, skipped: [{ studentId: id, fullName }] });

  const family = await signIn(sets[winner][0]);
  await ok(family.post('/me/password', { current: family.password, next: 'our own password' }));
  expect(await open(sets[winner])).toEqual({ opened: 1, skipped: [] });
  await signIn({ email: family.email, password: 'our own password' });
  expect(await admin.all('/users?role=student')).toHaveLength(1);
});

test('slips print ten to a page, and a call takes only as many as it can hash in time', async () => {
  const { admin, addStudent } = await startSchool();
  await addStudent({ fullName: 'Aḥmad Zaé' });
  for (let count = 0; count < ACCOUNTS_PER_CALL; count++) await addStudent();
  const slips = await draft(admin);
  const address = 'https://pondok.example';
  const pages = pagesOf(await ok(admin.post('/student-accounts/slips/print', { slips, address })));
  expect(pages).toHaveLength(3);
  for (const [index, { email, password }] of slips.entries()) {
    expect(pages[Math.floor(index / 10)]).toContain(
      `${email}Kata sandi sementara${password}${address}`,
    );
  }
  expect(pages[0]).toContain('Ahmad Zaé');
  expect((await admin.post('/student-accounts', { slips })).status).toBe(422);
});
