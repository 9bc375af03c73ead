import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok, startSchool } from './support/school';

async function startClass() {
  const school = await startSchool({ now: '2026-03-10T12:30:00Z' });
  const { admin, addStudent } = school;
  const students = [await addStudent(), await addStudent(), await addStudent()];
  const addSession = (fields = {}) =>
    ok(
      admin.post('/sessions', {
        classGroup: '7A',
        subject: 'Fiqih',
        date: '2026-03-10',
        ...fields,
      }),
    );
  const mark = (session, ...pairs) =>
    admin.put(`/sessions/${session.id}/attendance`, {
      marks: pairs.map(([student, given]) => ({ studentId: student.id, mark: given })),
    });
  return {
    ...school,
    students,
    addSession,
    mark,
    roll: async (session) => (await ok(admin.get(`/sessions/${session.id}/roll`))).items,
    report: (student) => ok(admin.get(`/students/${student.id}/diniyah`)),
  };
}

test('a student has one mark a session, however often or simultaneously it is sent', async () => {
  const { students, addSession, mark, admin } = await startClass();
  const [first, second] = students;
  const session = await addSession();
  await Promise.all([1, 2, 3].map(() => ok(mark(session, [first, 'present']))));
  expect(await admin.all(`/sessions/${session.id}/attendance`)).toEqual([
    { sessionId: session.id, studentId: first.id, mark: 'present' },
  ]);
  await ok(mark(session, [second, 'absent']));
  const { items } = await ok(mark(session, [first, 'absent'], [first, 'sick']));
  expect(items.map((item) => item.mark)).toEqual(['sick', 'absent']);
});

test('a repeated session id makes no second session', async () => {
  const { admin, addAccount } = await startClass();
  const body = { id: randomUUID(), classGroup: '7A', subject: 'Nahwu', date: '2026-03-10' };
  const replies = await Promise.all([1, 2].map(() => admin.post('/sessions', body)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect((await (await addAccount('admin')).post('/sessions', body)).status).toBe(409);
  expect(await admin.all('/sessions')).toHaveLength(1);
});

test('a save with a stranger in it is refused whole', async () => {
  const { students, addSession, addStudent, mark, admin } = await startClass();
  const session = await addSession();
  for (const [stranger, problem] of [
    [await addStudent({ classGroup: '8A' }), 'not_in_class'],
    [{ id: randomUUID() }, 'unknown_student'],
  ]) {
    const { body } = await mark(session, [students[0], 'present'], [stranger, 'present']);
    expect(body.fieldCodes).toEqual({ 'marks.1.studentId': problem });
  }
  expect(await admin.all('/sessions')).toMatchObject([{ takenAt: null }]);
  expect((await mark({ id: randomUUID() }, [students[0], 'present'])).status).toBe(404);
});

test('the percentage is over the sessions taken while the student was in the class', async () => {
  const { students, addSession, addStudent, mark, roll, report, admin } = await startClass();
  const [steady, mover, overlooked] = students;
  const taken = [];
  for (const given of ['present', 'permitted', 'sick', 'absent', 'absent']) {
    taken.push(await addSession());
    await ok(mark(taken.at(-1), [steady, given], [mover, 'present']));
  }
  await addSession({ subject: 'Never taken' });
  const newcomer = await addStudent();
  expect((await report(newcomer)).attendance).toMatchObject({ sessions: 0, percent: null });
  await ok(admin.patch(`/students/${mover.id}`, { classGroup: '8A' }));
  await ok(mark(await addSession(), [steady, 'present'], [newcomer, 'present']));
  await ok(mark(taken[0], [mover, 'absent'], [overlooked, 'present']));

  const counts = { present: 2, permitted: 1, sick: 1, absent: 2 };
  expect((await report(steady)).attendance).toEqual({ ...counts, sessions: 6, percent: 66.7 });
  expect((await report(mover)).attendance).toMatchObject({ sessions: 5, percent: 80 });
  expect((await report(newcomer)).attendance).toMatchObject({ sessions: 1, percent: 100 });
  expect((await report(overlooked)).attendance).toMatchObject({ sessions: 6, percent: 16.7 });
  expect((await roll(taken[0])).map(({ studentId }) => studentId)).toEqual(
    students.map(({ id }) => id),
  );
});

test('a student away on a permit starts as permitted or sick, until back', async () => {
  const { students, addSession, roll, admin, setNow } = await startClass();
  const permits = [];
  for (const [index, type] of ['home', 'sick'].entries()) {
    const permit = await ok(
      admin.post('/permits', {
        studentId: students[index].id,
        type,
        startAt: '2026-03-10T12:00:00Z',
        expectedReturnAt: '2026-03-12T10:00:00Z',
        reason: 'Contoh',
      }),
    );
    permits.push(await ok(admin.post(`/permits/${permit.id}/approve`)));
  }
  const starting = async (date) =>
    (await roll(await addSession({ date }))).map(({ startingMark }) => startingMark);
  expect(await starting('2026-03-09')).toEqual(['present', 'present', 'present']);
  expect(await starting('2026-03-10')).toEqual(['permitted', 'sick', 'present']);
  setNow('2026-03-11T03:00:00Z');
  await ok(admin.post(`/permits/${permits[0].id}/return`));
  setNow('2026-03-11T12:30:00Z');
  expect(await starting('2026-03-11')).toEqual(['present', 'sick', 'present']);
  expect(await starting('2026-03-10')).toEqual(['permitted', 'sick', 'present']);
});

test('a student account sees its classes’ sessions and only its own marks', async () => {
  const { students, addSession, mark, addAccount } = await startClass();
  const session = await addSession();
  await addSession({ classGroup: '8A' });
  await ok(mark(session, [students[0], 'sick'], [students[1], 'absent']));
  const own = await addAccount('student', students[0]);
  expect(await own.all('/sessions')).toMatchObject([{ id: session.id }]);
  expect(await own.all(`/sessions/${session.id}/attendance`)).toMatchObject([{ mark: 'sick' }]);
  expect((await own.get(`/sessions/${session.id}/roll`)).status).toBe(403);
  expect((await own.get(`/students/${students[1].id}/diniyah`)).status).toBe(403);
});

test('there is one grade for a student, subject and term, however they are spelt', async () => {
  const { students, admin, report } = await startClass();
  const grade = (subject, term, score) =>
    admin.put('/grades', { studentId: students[0].id, subject, term, score });
  const { id } = await ok(grade('nahwu', 'ganjil', 50));
  expect(await grade(' Nahwu', 'Ganjil', 0)).toMatchObject({ status: 200, body: { id, score: 0 } });
  await ok(grade('Fiqih', 'Genap', 90));
  await ok(grade('Fiqih', 'Ganjil', 75));
  for (const score of [-1, 101, 80.5, '80']) {
    expect((await grade('Fiqih', 'Genap', score)).body.code).toBe('score_out_of_range');
  }
  expect(await admin.all('/grades?limit=2')).toHaveLength(3);
  expect((await report(students[0])).terms).toMatchObject([
    { term: 'Genap', average: 90 },
    { term: 'Ganjil', average: 37.5, grades: [{ subject: 'Fiqih' }, { subject: 'Nahwu' }] },
  ]);
  expect(await ok(admin.get('/diniyah-labels'))).toEqual({
    subjects: ['Fiqih', 'Nahwu'],
    terms: ['Ganjil', 'Genap'],
  });
});

test('a grade sheet sets, keeps and removes scores, all or none', async () => {
  const { students, admin } = await startClass();
  const key = { classGroup: '7A', subject: 'Tajwid', term: 'Genap' };
  const save = (...pairs) =>
    admin.put('/grade-sheet', {
      ...key,
      scores: pairs.map(([index, score]) => ({ studentId: students[index].id, score })),
    });
  await ok(save([0, 80], [1, 70], [2, 60]));
  await ok(save([0, 100], [2, null]));
  expect((await save([0, 10], [1, 101])).body.fieldCodes).toEqual({
    'scores.1.score': 'score_out_of_range',
  });
  const sheet = await admin.all(`/grade-sheet?${new URLSearchParams(key)}`);
  expect(sheet.map(({ score }) => score)).toEqual([100, 70, null]);
});
