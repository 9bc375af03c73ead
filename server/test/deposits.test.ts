import { randomUUID } from 'node:crypto';
import { memorisationSchema } from '@pondok/core';
import { expect, test } from 'vitest';
import { deliveryJob } from '../src/jobs/delivery';
import { ok, startSchool } from './support/school';

const AN_NABA = { surah: 78, ayahStart: 1, ayahEnd: 40 };
const JUZ_30 = { surah: 78, ayahStart: 1, endSurah: 114, ayahEnd: 6 };
const LAST_AYAH = { surah: 114, ayahStart: 6, ayahEnd: 6 };

async function startClass(options?) {
  const school = await startSchool(options);
  const student = await school.addStudent();
  const bodyOf = (fields) => ({ studentId: student.id, type: 'ghaib', grade: 'B', ...fields });
  return {
    ...school,
    student,
    bodyOf,
    record: (fields, by = school.admin) => by.post('/deposits', bodyOf(fields)),
    progress: (id = student.id) => ok(school.admin.get(`/students/${id}/memorisation`)),
  };
}

test('a deposit shows as progress, with the juz derived and the next passage offered', async () => {
  const { record, progress, admin } = await startClass();
  const { status, body } = await record(AN_NABA);
  expect(status).toBe(201);
  expect(body).toMatchObject({ juz: 30, endSurah: null, note: '', recordedBy: admin.user.id });
  const shown = memorisationSchema.parse(await progress());
  expect(shown.juz[29]).toMatchObject({
    ayahsMemorised: 40,
    ayahsTotal: 564,
    status: 'in_progress',
  });
  expect(shown.next).toEqual({ surah: 79, ayahStart: 1, ayahEnd: 15 });
  expect(shown.recent).toEqual([body]);
});

test.each([
  [{ surah: 1, ayahStart: 3, ayahEnd: 9 }, 'ayahEnd', 'Ayah out of range'],
  [{ surah: 1, ayahStart: 0, ayahEnd: 2 }, 'ayahStart', 'Ayah out of range'],
  [{ surah: 1, ayahStart: 5, ayahEnd: 4 }, 'ayahEnd', 'Ayah out of range'],
  [{ ...AN_NABA, juz: 29 }, 'juz', 'The passage is not in this juz'],
  [{ ...AN_NABA, studentId: randomUUID() }, 'studentId', 'There is no such student'],
  [{ ...AN_NABA, surah: 115 }, 'surah', 'This is out of range'],
  [{ ...AN_NABA, note: 'a\u0000b' }, 'note', 'This has characters that cannot be stored'],
  [{ ...AN_NABA, recordedAt: '2026-02-30T05:00:00Z' }, 'recordedAt', 'This is not a valid date'],
])('%j is refused', async (fields, field, message) => {
  const { record, progress } = await startClass();
  expect(await record(fields)).toMatchObject({
    status: 422,
    body: { message, fields: { [field]: message } },
  });
  expect((await progress()).recent).toEqual([]);
});

test('a deposit may be backdated, but not more than a day ahead', async () => {
  const { record } = await startClass({ now: '2026-03-10T00:00:00Z' });
  const backdated = await ok(record({ ...AN_NABA, recordedAt: '2025-01-01T05:00:00+07:00' }));
  expect(backdated.recordedAt).toBe('2024-12-31T22:00:00.000Z');
  expect((await record({ ...AN_NABA, recordedAt: '2026-03-11T00:00:00Z' })).status).toBe(201);
  expect((await record({ ...AN_NABA, recordedAt: '2026-03-11T00:00:01Z' })).body.code).toBe(
    'too_far_ahead',
  );
});

test('05:00 on the 1st, school time, belongs to that day', async () => {
  const { record, admin } = await startClass();
  await record({ ...AN_NABA, recordedAt: '2026-03-01T05:00:00+07:00' });
  expect(await admin.all('/deposits?from=2026-03-01&to=2026-03-01')).toHaveLength(1);
  expect(await admin.all('/deposits?to=2026-02-28')).toHaveLength(0);
});

test('twenty simultaneous copies of a deposit make one record', async () => {
  const { record, admin, addAccount } = await startClass();
  const id = randomUUID();
  const replies = await Promise.all(Array.from({ length: 20 }, () => record({ ...AN_NABA, id })));
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), 201]);
  expect(await admin.all('/deposits')).toHaveLength(1);
  expect((await record({ ...AN_NABA, id }, await addAccount('admin'))).status).toBe(409);
});

test('two teachers finishing a juz at once notify each recipient once', async () => {
  const { record, progress, admin, addAccount, addStudent, student, services } = await startClass();
  const [teacher, guardian] = [await addAccount('admin'), await addAccount('student', student)];
  const others = [await addAccount('leader'), await addAccount('student', await addStudent())];
  await record({ ...JUZ_30, ayahEnd: 5 });
  expect((await progress()).juz[29]).toMatchObject({ ayahsMemorised: 563, completedAt: null });
  await Promise.all([record(LAST_AYAH), record(LAST_AYAH, teacher)]);
  expect((await progress()).juz[29]).toMatchObject({
    status: 'completed',
    completedAt: expect.any(String),
  });
  for (const account of [admin, teacher, guardian]) {
    expect(await account.all('/notifications')).toMatchObject([
      { kind: 'juz_completed', studentId: student.id, detail: { juz: 30 }, readAt: null },
    ]);
  }
  for (const account of others) expect(await account.all('/notifications')).toEqual([]);

  const pushed = [];
  services.push.onReceive((message) => pushed.push(message));
  await Promise.all([deliveryJob.run(services), deliveryJob.run(services)]);
  expect(pushed).toHaveLength(3);
  const news = await ok(guardian.get('/notifications/news?after=0'));
  expect(news).toMatchObject({ unread: 1, messages: [{ count: 1 }] });
  expect((await ok(guardian.get(`/notifications/news?after=${news.position}`))).messages).toEqual(
    [],
  );
  await guardian.post('/notifications/read');
  expect((await ok(guardian.get('/notifications/news'))).unread).toBe(0);
  expect((await ok(admin.get('/notifications/news'))).unread).toBe(1);
});

test('voiding keeps the deposit, reopens the juz and takes the news back', async () => {
  const { record, progress, admin } = await startClass();
  await record({ surah: 67, ayahStart: 1, ayahEnd: 5 });
  const deposit = await ok(record(JUZ_30));
  const voided = await ok(admin.post(`/deposits/${deposit.id}/void`, { reason: 'Wrong student' }));
  expect(voided).toMatchObject({ voidReason: 'Wrong student', voidedByName: 'Admin' });
  const shown = await progress();
  expect(shown.juz[29]).toMatchObject({ status: 'not_started', completedAt: null });
  expect(shown).toMatchObject({ currentJuz: 29, recent: [{ voidedAt: voided.voidedAt }, {}] });
  expect(await admin.all('/notifications')).toEqual([]);
  expect((await admin.post(`/deposits/${deposit.id}/void`, { reason: 'Again' })).status).toBe(409);
});

test('a correction keeps the time, can move to another student, and can be retried', async () => {
  const { record, progress, admin, addStudent, bodyOf } = await startClass();
  const other = await addStudent();
  const mistaken = await ok(record({ ...AN_NABA, recordedAt: '2026-01-05T22:00:00Z' }));
  const correction = bodyOf({
    ...AN_NABA,
    id: randomUUID(),
    studentId: other.id,
    reason: 'Wrong name',
  });
  const corrected = await ok(admin.post(`/deposits/${mistaken.id}/correct`, correction));
  expect(corrected).toMatchObject({ recordedAt: mistaken.recordedAt, replacesId: mistaken.id });
  expect(await ok(admin.post(`/deposits/${mistaken.id}/correct`, correction))).toEqual(corrected);
  expect((await progress()).juz[29].ayahsMemorised).toBe(0);
  expect((await progress(other.id)).juz[29].ayahsMemorised).toBe(40);
});

test('the order of arrival never changes the progress', async () => {
  const { record, progress, addStudent } = await startClass();
  const other = await addStudent();
  const heard = [
    { ...JUZ_30, ayahEnd: 5 },
    LAST_AYAH,
    { surah: 77, ayahStart: 1, ayahEnd: 50 },
    { surah: 76, ayahStart: 1, ayahEnd: 31 },
  ].map((passage, day) => ({ ...passage, recordedAt: `2026-01-1${day}T22:00:00Z` }));
  for (const deposit of heard) await ok(record(deposit));
  for (const deposit of heard.toReversed()) await ok(record({ ...deposit, studentId: other.id }));
  const comparable = ({ juz, next, currentJuz, weeks }) => [
    juz.map(({ studentId, ...rest }) => rest),
    next,
    currentJuz,
    weeks,
  ];
  expect(comparable(await progress(other.id))).toEqual(comparable(await progress()));
  expect((await progress()).next).toMatchObject({ surah: 75, ayahStart: 1 });
});

test('juz brought in count as progress, without a deposit or a notification', async () => {
  const { admin, student } = await startClass();
  const shown = await ok(admin.put(`/students/${student.id}/brought-in`, { juz: [30, 29, 29] }));
  expect(shown.juz[28]).toMatchObject({ status: 'completed', broughtIn: true });
  expect(shown).toMatchObject({ recent: [], next: { surah: 58, ayahStart: 1 } });
  expect(await admin.all('/notifications')).toEqual([]);
  const unticked = await ok(admin.put(`/students/${student.id}/brought-in`, { juz: [30] }));
  expect(unticked.juz[28]).toMatchObject({ status: 'not_started', completedAt: null });
});

test('changing the juz table recomputes progress and each deposit’s juz', async () => {
  const { record, progress, admin } = await startClass();
  await record({ surah: 36, ayahStart: 22, ayahEnd: 27 });
  expect(await progress()).toMatchObject({ currentJuz: 23, recent: [{ juz: 23 }] });
  await ok(admin.patch('/school', { juzTable: 'madinah' }));
  const shown = await progress();
  expect(shown).toMatchObject({ currentJuz: 22, recent: [{ juz: 22 }] });
  expect([shown.juz[21].ayahsMemorised, shown.juz[22].ayahsMemorised]).toEqual([6, 0]);
});

test('the history pages to its end and filters', async () => {
  const { record, admin } = await startClass();
  const recordedAt = '2026-01-05T22:00:00Z';
  for (let ayah = 1; ayah <= 7; ayah++) {
    await record({
      surah: 1,
      ayahStart: ayah,
      ayahEnd: ayah,
      recordedAt,
      type: ayah % 2 ? 'ghaib' : 'nadhor',
    });
  }
  expect((await admin.all('/deposits?limit=2')).map(({ ayahStart }) => ayahStart)).toEqual([
    7, 6, 5, 4, 3, 2, 1,
  ]);
  expect(await admin.all('/deposits?type=nadhor&juz=1')).toHaveLength(3);
  expect(await admin.all('/deposits?juz=2')).toHaveLength(0);
  expect((await admin.get('/deposits?cursor=nonsense')).status).toBe(422);
});

test('an unchanged poll is a 304, and a changed one is not', async () => {
  const { record, admin, student } = await startClass();
  const path = `/students/${student.id}/memorisation`;
  const known = { 'if-none-match': (await admin.get(path)).headers.get('etag') };
  expect((await admin.get(path, known)).status).toBe(304);
  await record(AN_NABA);
  expect((await admin.get(path, known)).status).toBe(200);
});

test('an inactive student leaves the roster but keeps the history', async () => {
  const { record, progress, admin, student, addStudent } = await startClass();
  const classmate = await addStudent();
  const [before] = await admin.all('/classes');
  await record(AN_NABA);
  expect((await admin.all('/classes'))[0].revision).not.toBe(before.revision);
  expect((await ok(admin.get('/attention'))).recitation).toEqual({
    students: 2,
    notToday: 1,
    lapsed: 1,
  });
  await ok(admin.patch(`/students/${student.id}`, { active: false }));
  expect((await ok(admin.get('/roster?classGroup=7A'))).items).toMatchObject([
    { id: classmate.id },
  ]);
  expect((await record(AN_NABA)).body.code).toBe('student_inactive');
  expect((await progress()).recent).toHaveLength(1);
});

test('a student’s screen follows a rename of the teacher, with or without compression', async () => {
  const { record, progress, admin, student } = await startClass();
  await record(AN_NABA);
  await progress();
  await ok(admin.patch(`/users/${admin.user.id}`, { fullName: 'Renamed' }));
  expect((await progress()).recent[0].recordedByName).toBe('Renamed');
  const plain = await admin.get(`/students/${student.id}/memorisation`, {
    'accept-encoding': 'identity',
  });
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(plain.body).toEqual(await progress());
});

test('a list is gzipped for whoever accepts that', async () => {
  const { record, admin } = await startClass();
  for (let times = 0; times < 5; times++) await record(AN_NABA);
  const [gzipped, plain] = await Promise.all(
    ['gzip', 'identity'].map((coding) => admin.get('/deposits', { 'accept-encoding': coding })),
  );
  expect(gzipped.headers.get('content-encoding')).toBe('gzip');
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(gzipped.body).toEqual(plain.body);
});
