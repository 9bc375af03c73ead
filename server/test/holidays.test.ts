import { randomUUID } from 'node:crypto';
import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { deliveryJob } from '../src/jobs/delivery';
import { readSchool } from '../src/models/school';
import { newStudentRow } from '../src/models/students';
import { inventedStudent } from '../src/seeds/people';
import { actionsOf, hoursOn, NOW, period, startGate } from './support/permits';
import { ok } from './support/school';

const HOLIDAY = { reason: 'Libur semester', ...period(1, 48) };

async function enrol({ services: { store } }, count) {
  const school = await readSchool(store.db);
  const rows = Array.from({ length: count }, (_, index) =>
    newStudentRow(school, inventedStudent(index, 24), null, NOW),
  );
  await store.write((tx) => tx.insertInto('students').values(rows).execute());
}

test('a holiday gives a class approved permits, and lists who was skipped', async () => {
  const { admin, leader, guardian, student, request, addStudent, read } = await startGate();
  const open = await ok(request());
  const classmate = await addStudent();
  await addStudent({ active: false });
  await addStudent({ classGroup: '8B' });
  const body = { ...HOLIDAY, id: randomUUID(), classGroup: '7A' };
  const outcome = {
    created: 1,
    skipped: [{ permitId: open.id, studentName: student.fullName, status: 'pending' }],
  };
  for (const by of [leader, guardian]) expect((await by.post('/holidays', body)).status).toBe(403);
  expect(await admin.post('/holidays', { ...body, preview: true })).toMatchObject({
    status: 200,
    body: outcome,
  });
  expect(await admin.all('/permits?status=approved')).toEqual([]);
  expect(await admin.post('/holidays', body)).toMatchObject({ status: 201, body: outcome });
  expect(await admin.post('/holidays', body)).toMatchObject({ status: 200, body: outcome });
  const issued = await admin.all('/permits?status=approved');
  expect(issued).toMatchObject([{ studentId: classmate.id, type: 'home', holidayId: body.id }]);
  expect(actionsOf(await read(issued[0]))).toEqual(['requested', 'approved']);
  expect((await admin.post('/holidays', { ...HOLIDAY, classGroup: '9Z' })).status).toBe(422);
});

test('two holidays and a request at once leave each student one permit', async () => {
  const gate = await startGate();
  await enrol(gate, 249);
  const [first, second, request] = await Promise.all([
    ok(gate.admin.post('/holidays', HOLIDAY)),
    ok(gate.admin.post('/holidays', HOLIDAY)),
    gate.request(),
  ]);
  expect(first.created + second.created + Number(request.status === 201)).toBe(250);
  expect(first.created + first.skipped.length).toBe(250);
  expect(await gate.admin.all('/permits?limit=200&q=a')).toHaveLength(
    (await gate.admin.all('/students?limit=200&q=a')).length,
  );
});

test('six hundred permits turning late together ring an admin once, with a count', async () => {
  const gate = await startGate();
  const { admin, services } = gate;
  await enrol(gate, 599);
  await ok(admin.patch('/me', { pushToken: 'office' }));
  expect(await ok(admin.post('/holidays', HOLIDAY))).toEqual({ created: 600, skipped: [] });
  gate.setNow(hoursOn(49));
  const rings = [];
  const push = { send: async (token, { item, count }) => rings.push([token, item.kind, count]) };
  const deliver = () => deliveryJob.run({ ...services, push });
  await Promise.all([gate.runJob(), deliver(), gate.runJob(), deliver()]);
  await deliver();
  expect(rings.filter(([token]) => token === 'office')).toEqual([['office', 'permit_late', 600]]);
  expect((await ok(admin.get('/attention'))).permits).toMatchObject({ away: 600, late: 600 });
  const [{ data }] = await readExcelFile(await ok(admin.get('/permits/export?status=late')));
  expect(new Set(data.slice(1).map(([nis]) => nis)).size).toBe(600);
});

test('returns are ticked off in bulk, skipping those that cannot take one', async () => {
  const { admin, leader, grant, act, addStudent, read } = await startGate();
  const grantAnother = async (times) => grant({ studentId: (await addStudent()).id, ...times });
  const late = await grantAnother(period(-5, -2));
  const closed = await grantAnother(period(-5, 2));
  const upcoming = await grantAnother(period(1, 2));
  await ok(act(closed, 'return'));
  const skipped = [closed.id, upcoming.id, randomUUID()];
  const body = { ids: [late.id, late.id, ...skipped], returnedAt: hoursOn(-1) };
  expect((await leader.post('/permits/returns', body)).status).toBe(403);
  expect((await admin.post('/permits/returns', { ...body, returnedAt: hoursOn(1) })).status).toBe(
    422,
  );
  expect(await ok(admin.post('/permits/returns', body))).toEqual({ returned: [late.id], skipped });
  expect(await read(late)).toMatchObject({ status: 'returned', minutesLate: 60 });
});

test('a holiday can be called off as a whole, but only before it starts', async () => {
  const { admin, addStudent, setNow } = await startGate();
  await addStudent();
  const [mistaken, real] = [randomUUID(), randomUUID()];
  const cancel = (id) => admin.post(`/holidays/${id}/cancel`, { reason: 'Salah tanggal' });
  await ok(admin.post('/holidays', { ...HOLIDAY, id: mistaken }));
  expect(await ok(cancel(mistaken))).toEqual({ cancelled: 2 });
  expect((await ok(admin.post('/holidays', { ...HOLIDAY, id: real }))).created).toBe(2);
  setNow(hoursOn(2));
  expect((await cancel(real)).status).toBe(409);
  expect((await cancel(randomUUID())).status).toBe(404);
  expect(await admin.all('/permits/away')).toHaveLength(2);
});
