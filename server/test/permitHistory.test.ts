import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { awayDuring } from '../src/models/permitFigures';
import { hoursOn, NOW, period, startGate } from './support/permits';
import { ok } from './support/school';

const reasonsOf = (permits) => permits.map(({ reason }) => reason);

/** Each permit's reason is its name in the tests. */
async function startHistory() {
  const gate = await startGate();
  const { grant, act, request, addStudent } = gate;
  const nuraini = await addStudent({ fullName: 'Nur’aini Lubis', classGroup: '8B' });
  const umar = await addStudent({ fullName: 'Umar Hakim', classGroup: '8B' });
  const overstay = await grant({
    reason: 'overstay',
    startAt: '2027-03-01T05:00:00+07:00',
    expectedReturnAt: '2027-03-02T17:00:00+07:00',
    collectorName: 'Ibu Contoh',
    collectorPhone: '0001234567',
  });
  await ok(act(overstay, 'return', { returnedAt: '2027-03-03T05:00:00+07:00' }));
  const refused = await ok(
    request({ reason: 'refused', collectorPhone: '0009999999', ...period(-100, -98) }),
  );
  await ok(act(refused, 'reject'));
  const errand = await grant({ reason: 'errand', type: 'leave', ...period(-30, -20) });
  await ok(act(errand, 'return', { returnedAt: hoursOn(-24) }));
  await grant({ reason: 'missing', studentId: nuraini.id, type: 'sick', ...period(-72, -48) });
  await grant({ reason: 'planned', studentId: umar.id, ...period(48, 72) });
  await gate.runJob();
  return { ...gate, nuraini, umar };
}

test('the history is searched by name, class, type, status and overlapping dates', async () => {
  const { admin, umar } = await startHistory();
  const expected = {
    'limit=2': ['planned', 'errand', 'missing', 'refused', 'overstay'],
    'q=NURAINI': ['missing'],
    'q=%25': [],
    'classGroup=8B': ['planned', 'missing'],
    'classGroup=8B&type=home': ['planned'],
    [`studentId=${umar.id}`]: ['planned'],
    'status=returned': ['errand', 'overstay'],
    'to=2027-02-28': [],
    'to=2027-03-01': ['overstay'],
    'from=2027-03-02&to=2027-03-02': ['overstay'],
    'from=2027-03-03&to=2027-03-03': ['overstay'],
    'from=2027-03-04&to=2027-03-05': [],
    'from=2027-03-10&to=2027-03-10': ['missing'],
    'from=2027-03-09&limit=1': ['planned', 'errand', 'missing'],
  };
  for (const [query, reasons] of Object.entries(expected)) {
    expect(reasonsOf(await admin.all(`/permits?${query}`)), query).toEqual(reasons);
  }
});

test('a date finds permits that began months before it', async () => {
  const { admin, grant, act, addStudent, runJob } = await startGate();
  const found = async () => reasonsOf(await admin.all('/permits?from=2027-03-09&to=2027-03-09'));
  await grant({ reason: 'long late', ...period(-9000, -8990) });
  await runJob();
  expect(await found()).toEqual(['long late']);
  const { id: studentId } = await addStudent();
  await ok(
    act(await grant({ reason: 'long ill', studentId, ...period(-12_000, -11_990) }), 'return'),
  );
  expect(await found()).toEqual(['long late', 'long ill']);
});

test('a guardian reads only their own child’s permits', async () => {
  const { guardian, admin, umar } = await startHistory();
  expect(reasonsOf(await guardian.all('/permits'))).toEqual(['errand', 'refused', 'overstay']);
  expect(await guardian.all('/permits?q=umar')).toEqual([]);
  const [other] = await admin.all(`/permits?studentId=${umar.id}`);
  for (const path of [
    `/permits/${other.id}`,
    `/permits?studentId=${umar.id}`,
    `/students/${umar.id}/permit-summary`,
    '/permits/queue',
    '/permits/away',
    '/permits/export',
  ]) {
    expect((await guardian.get(path)).status, path).toBe(403);
  }
});

test('a student’s record counts the permits they left on, and the queue shows it', async () => {
  const { request, guardian, leader, admin, student, addStudent, setNow } = await startHistory();
  const record = { leave: 1, home: 1, sick: 0, daysAway: 2.3, timesLate: 1 };
  const permit = await ok(request(period(30, 40)));
  expect(await ok(guardian.get(`/students/${student.id}/permit-summary`))).toMatchObject({
    ...record,
    open: { id: permit.id },
  });
  setNow(hoursOn(1));
  const later = await ok(request({ studentId: (await addStudent()).id, ...period(2, 3) }, admin));
  expect(await leader.all('/permits/queue?limit=1')).toMatchObject([
    { id: permit.id, recent: { ...record, lastReturnedAt: hoursOn(-24) } },
    { id: later.id, recent: { home: 0, lastReturnedAt: null } },
  ]);
  expect(await leader.all('/permits?status=pending')).toMatchObject([
    { id: permit.id },
    { id: later.id },
  ]);
});

test('the board lists the late, then those due today, with a number the school has accepted', async () => {
  const { grant, leader, addStudent } = await startHistory();
  const next = { reason: 'tomorrow', collectorPhone: '0005555555', ...period(-1, 15) };
  await grant({ ...next, studentId: (await addStudent()).id });
  await grant({ reason: 'today', ...period(-1, 13) });
  expect(await leader.all('/permits/away?limit=2')).toMatchObject([
    { reason: 'missing', contact: null },
    { reason: 'today', contact: { name: 'Ibu Contoh', phone: '0001234567' } },
    { reason: 'tomorrow', contact: { name: null, phone: '0005555555' } },
  ]);
  expect(reasonsOf(await leader.all('/permits/away?classGroup=8B'))).toEqual(['missing']);
  const { permits } = await ok(leader.get('/attention'));
  expect(permits).toEqual({ pending: 0, away: 3, late: 1, dueToday: 1 });
});

test('who was away during a span follows the real returns', async () => {
  const { services, student, nuraini, umar } = await startHistory();
  const ids = [student.id, nuraini.id, umar.id];
  const during = async (from, to) =>
    Object.fromEntries(await awayDuring(services.store.db, ids, { from, to }));
  expect(await during(hoursOn(-26), hoursOn(-25))).toEqual({
    [student.id]: 'leave',
    [nuraini.id]: 'sick',
  });
  expect(await during(hoursOn(-23), NOW)).toEqual({ [nuraini.id]: 'sick' });
  expect(await during(hoursOn(-101), hoursOn(-97))).toEqual({});
});

test('the export holds what the search finds, in the school’s time, with text kept as text', async () => {
  const { leader, grant } = await startHistory();
  await grant({ reason: '=1+1 <b> & “عيد”' });
  const reply = await leader.get('/permits/export?classGroup=7A&type=home&language=en');
  expect(reply.headers.get('content-disposition')).toContain('permits-2027-03-10.xlsx');
  const [{ data }] = await readExcelFile(reply.body);
  const rows = data
    .slice(1)
    .map((row) => Object.fromEntries(row.map((cell, at) => [data[0][at], cell])));
  expect(rows).toMatchObject([
    { Reason: '=1+1 <b> & “عيد”', Status: 'Approved' },
    { Reason: 'refused', Status: 'Rejected', 'Minutes late': null },
    {
      'Leaves (WIB)': '2027-03-01 05:00',
      'Returned at (WIB)': '2027-03-03 05:00',
      'Minutes late': 720,
      Phone: '0001234567',
    },
  ]);
});
