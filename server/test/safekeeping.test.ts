import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ok, startSchool } from './support/school';

// 05:00 on 3 March in Jakarta.
const NOW = '2026-03-02T22:00:00.000Z';

async function startOffice() {
  const school = await startSchool({ now: NOW });
  const student = await school.addStudent();
  const hold = (fields = {}) =>
    school.admin.post('/safekeeping-items', {
      studentId: student.id,
      description: 'Ponsel',
      ...fields,
    });
  return { ...school, student, hold };
}

test('an item is returned once, and moves from the held list to the returned one', async () => {
  const { hold, admin, setNow } = await startOffice();
  const id = randomUUID();
  expect([(await hold({ id })).status, (await hold({ id })).status]).toEqual([201, 200]);
  expect(await admin.all('/safekeeping-items?status=held')).toMatchObject([
    { id, receivedAt: NOW, returnedAt: null, photoUrl: null },
  ]);
  const returnedAt = '2026-03-09T03:00:00.000Z';
  setNow(returnedAt);
  const replies = await Promise.all(
    [1, 2].map(() => admin.post(`/safekeeping-items/${id}/return`)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await admin.all('/safekeeping-items?status=held')).toEqual([]);
  expect(await admin.all('/safekeeping-items?status=returned')).toMatchObject([
    { id, status: 'returned', returnedAt, returnedBy: admin.user.id },
  ]);
  expect((await admin.post(`/safekeeping-items/${randomUUID()}/return`)).status).toBe(404);
});

test('the received date is the school’s, and not in the future', async () => {
  const { hold } = await startOffice();
  const stored = async (receivedAt) => (await ok(hold({ receivedAt }))).receivedAt;
  expect(await stored('2026-03-03')).toBe(NOW);
  expect(await stored('2026-03-01')).toBe('2026-02-28T17:00:00.000Z');
  expect(await stored('2026-03-01T09:00:00+07:00')).toBe('2026-03-01T02:00:00.000Z');
  for (const [receivedAt, problem] of [
    ['2026-03-04', 'in_future'],
    ['2026-02-30', 'bad_date'],
    ['kemarin', 'bad_date'],
  ]) {
    expect((await hold({ receivedAt })).body.fieldCodes).toEqual({ receivedAt: problem });
  }
});

test('an item and its photo are open to the student’s accounts and no other family', async () => {
  const { hold, admin, student, addAccount, addStudent } = await startOffice();
  const photo = sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } });
  const { url } = await ok(admin.upload('/media', await photo.png().toBuffer()));
  const { id } = await ok(hold({ photoUrl: url }));
  const seenBy = async (account) => [
    (await account.all('/safekeeping-items')).length,
    (await account.get(`/safekeeping-items/${id}`)).status,
    (await account.get(url)).status,
  ];
  expect(await seenBy(await addAccount('student', student))).toEqual([1, 200, 200]);
  expect(await seenBy(await addAccount('student', await addStudent()))).toEqual([0, 403, 403]);
  for (const photoUrl of [`/media/${randomUUID()}`, 'photo.jpg']) {
    expect((await hold({ photoUrl })).body.fieldCodes).toEqual({ photoUrl: 'unknown_image' });
  }
});
