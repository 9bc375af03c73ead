import { expect, test } from 'vitest';
import { ok, startSchool } from './support/school';

async function startRecaps() {
  const school = await startSchool({ now: '2026-04-10T03:00:00Z' });
  const { admin, addStudent } = school;
  const passage = { surah: 78, ayahStart: 1, ayahEnd: 5, grade: 'D' };
  return {
    ...school,
    students: [await addStudent(), await addStudent(), await addStudent({ classGroup: '8A' })],
    recite: ({ id }, type, recordedAt) =>
      ok(admin.post('/deposits', { ...passage, studentId: id, type, recordedAt })),
  };
}

test('recitations are counted by type in the school’s month, without the voided', async () => {
  const { students, recite, admin } = await startRecaps();
  const [student] = students;
  await recite(student, 'ghaib', '2026-02-28T23:59:59+07:00');
  await recite(student, 'ghaib', '2026-03-01T00:00:00+07:00');
  await recite(student, 'ghaib', '2026-03-31T23:59:59+07:00');
  await recite(student, 'nadhor', '2026-03-15T05:00:00+07:00');
  await recite(student, 'tasmi', '2026-04-01T05:00:00+07:00');
  const mistake = await recite(student, 'murojaah', '2026-03-15T05:00:00+07:00');
  await ok(admin.post(`/deposits/${mistake.id}/void`, { reason: 'Salah nama' }));
  expect(await admin.all('/recaps/recitation?month=2026-03&classGroup=7A&limit=1')).toMatchObject([
    { studentId: student.id, ghaib: 2, nadhor: 1, murojaah: 0, tasmi: 0 },
    { studentId: students[1].id, ghaib: 0, nadhor: 0, murojaah: 0, tasmi: 0 },
  ]);
  expect(await admin.all(`/recaps/recitation?studentId=${student.id}`)).toMatchObject([
    { ghaib: 3, tasmi: 1 },
  ]);
  expect((await admin.get('/recaps/recitation?month=2026-13')).status).toBe(422);
});

test('attendance is counted by the session’s date', async () => {
  const { students, admin } = await startRecaps();
  const studentId = students[0].id;
  for (const [date, mark] of [
    ['2026-02-28', 'absent'],
    ['2026-03-01', 'sick'],
    ['2026-03-31', 'absent'],
    ['2026-04-01', 'present'],
  ]) {
    const { id } = await ok(admin.post('/sessions', { classGroup: '7A', subject: 'Fiqih', date }));
    await ok(admin.put(`/sessions/${id}/attendance`, { marks: [{ studentId, mark }] }));
  }
  expect(await admin.all('/recaps/attendance?month=2026-03')).toMatchObject([
    { studentId, present: 0, permitted: 0, sick: 1, absent: 1, percent: 50 },
    { sessions: 2, percent: 0 },
    { classGroup: '8A', sessions: 0, percent: null },
  ]);
});

test('a student who has left stays in the months they recited in', async () => {
  const { students, recite, admin } = await startRecaps();
  await recite(students[2], 'ghaib', '2026-03-15T05:00:00+07:00');
  await ok(admin.patch(`/students/${students[2].id}`, { active: false }));
  expect(await admin.all('/recaps/recitation?month=2026-03')).toHaveLength(3);
  expect(await admin.all('/recaps/recitation?month=2026-04')).toHaveLength(2);
});

test.each(['recitation', 'attendance'])('a family’s %s recap is its own', async (kind) => {
  const { students, addAccount } = await startRecaps();
  const own = await addAccount('student', students[1]);
  expect(await own.all(`/recaps/${kind}`)).toMatchObject([{ studentId: students[1].id }]);
  expect((await own.get(`/recaps/${kind}?studentId=${students[0].id}`)).status).toBe(403);
});
