import { randomUUID } from 'node:crypto';
import { permitDetailSchema, shiftInstant } from '@pondok/core';
import { expect, test } from 'vitest';
import { permitsJobs } from '../src/jobs/permits';
import { startJobs } from '../src/jobs/schedule';
import { actionsOf, hoursOn, NOW, period, startGate } from './support/permits';
import { ok } from './support/school';

test('a timeline tells who did what and when, from the request to the return', async () => {
  const { request, act, runJob, setNow, admin, leader, guardian } = await startGate();
  const collector = { collectorName: 'Ibu Contoh', collectorPhone: '+62 812-0000-111' };
  const { status, body: permit } = await request({ ...period(1, 5), ...collector });
  expect(status).toBe(201);
  await ok(act(permit, 'approve', { reason: 'Hati-hati' }, leader));
  setNow(hoursOn(6));
  await runJob();
  await ok(act(permit, 'extend', { expectedReturnAt: hoursOn(8), reason: 'Banjir' }));
  setNow(hoursOn(10));
  await runJob();
  await ok(act(permit, 'return', { returnedAt: hoursOn(9.5) }));

  const shown = permitDetailSchema.strict().parse(await ok(guardian.get(`/permits/${permit.id}`)));
  expect(shown).toMatchObject({
    status: 'returned',
    collectorPhone: '+628120000111',
    decidedBy: leader.user.id,
    returnedAt: hoursOn(9.5),
    wasLate: true,
    minutesLate: 90,
  });
  expect(shown.events.map((event) => Object.values(event))).toEqual([
    ['requested', NOW, guardian.user.id, guardian.user.fullName, null, hoursOn(5)],
    ['approved', NOW, leader.user.id, leader.user.fullName, 'Hati-hati', hoursOn(5)],
    ['late', hoursOn(6), null, null, null, hoursOn(5)],
    ['extended', hoursOn(6), admin.user.id, admin.user.fullName, 'Banjir', hoursOn(8)],
    ['late', hoursOn(10), null, null, null, hoursOn(8)],
    ['returned', hoursOn(10), admin.user.id, admin.user.fullName, null, hoursOn(8)],
  ]);
});

test('a pending, approved or late permit blocks another, until it is closed', async () => {
  const { request, act, runJob } = await startGate();
  const permit = await ok(request(period(-2, -1)));
  const expectBlockedBy = async (status) =>
    expect(await request()).toMatchObject({
      status: 422,
      body: {
        message: 'This student already has an open permit',
        details: { permitId: permit.id, status },
      },
    });
  await expectBlockedBy('pending');
  await ok(act(permit, 'approve'));
  await expectBlockedBy('approved');
  await runJob();
  await expectBlockedBy('late');
  await ok(act(permit, 'return'));
  expect((await request()).status).toBe(201);
});

test.each([
  [period(2, 2), 'expectedReturnAt', 'return_not_after_start'],
  [
    { startAt: '2027-03-10T12:00:00Z', expectedReturnAt: '2027-03-10T18:00:00+07:00' },
    'expectedReturnAt',
    'return_not_after_start',
  ],
  [{ startAt: '2027-02-30T10:00:00Z' }, 'startAt', 'bad_date'],
  [{ type: 'holiday' }, 'type', 'invalid'],
  [{ reason: '  ' }, 'reason', 'required'],
  [{ collectorPhone: 'tanya ibu' }, 'collectorPhone', 'bad_collector_phone'],
  [{ studentId: randomUUID() }, 'studentId', 'unknown_student'],
])('a request with %j is refused at %s', async (fields, field, code) => {
  const { request, admin } = await startGate();
  const { status, body } = await request(fields, admin);
  expect([status, body.fieldCodes]).toEqual([422, { [field]: code }]);
});

test('only an admin or the student’s own account may file, and only an admin approve at once', async () => {
  const { request, addStudent, admin, leader, student, inbox, guardian } = await startGate();
  const other = await addStudent({ active: false });
  expect((await request({}, leader)).status).toBe(403);
  expect((await request({ studentId: other.id })).status).toBe(403);
  expect((await request({ approve: true })).status).toBe(403);
  expect((await request({ studentId: other.id }, admin)).body.code).toBe('student_inactive');
  const permit = await ok(request({ approve: true }, admin));
  expect(actionsOf(permit)).toEqual(['requested', 'approved']);
  expect(await inbox(leader, 'permit_requested')).toEqual([]);
  expect(await inbox(guardian, 'permit_decided')).toMatchObject([{ studentId: student.id }]);
});

test('a request sent twice is stored once, and its id is nobody else’s', async () => {
  const { request, admin, inbox } = await startGate();
  const id = randomUUID();
  const replies = await Promise.all([request({ id }), request({ id })]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect((await request({ id }, admin)).status).toBe(409);
  expect(await inbox(admin, 'permit_requested')).toHaveLength(1);
});

test('staff hear of a request, and whoever asked hears of the decision', async () => {
  const { request, act, admin, leader, guardian, inbox } = await startGate();
  const permit = await ok(request());
  for (const staff of [admin, leader]) {
    expect(await inbox(staff, 'permit_requested')).toMatchObject([{ subjectId: permit.id }]);
  }
  await ok(act(permit, 'reject', { reason: 'Ujian' }, leader));
  expect(await inbox(guardian, 'permit_decided')).toMatchObject([
    { detail: { status: 'rejected' } },
  ]);
  expect(await inbox(admin, 'permit_decided')).toEqual([]);
  expect(await guardian.all('/permits')).toMatchObject([{ lastNote: 'Ujian' }]);

  const filed = await ok(request({}, admin));
  await ok(act(filed, 'approve', {}, leader));
  expect(await inbox(admin, 'permit_decided')).toMatchObject([{ subjectId: filed.id }]);
  await ok(act(filed, 'return'));
  expect(await inbox(guardian, 'permit_changed')).toMatchObject([
    { detail: { action: 'returned' } },
  ]);
});

test('each missed deadline is told once, however many jobs run', async () => {
  const { grant, act, read, runJob, setNow, admin, leader, guardian, inbox } = await startGate();
  const permit = await grant(period(-2, 0));
  const told = () =>
    Promise.all(
      [admin, guardian, leader].map(async (who) => (await inbox(who, 'permit_late')).length),
    );
  await runJob();
  expect((await read(permit)).status).toBe('approved');
  setNow(shiftInstant(NOW, 1));
  await Promise.all([runJob(), runJob(), runJob()]);
  await runJob();
  expect(await read(permit)).toMatchObject({ status: 'late', wasLate: true });
  expect(await told()).toEqual([1, 1, 0]);

  const extended = await ok(
    act(permit, 'extend', { expectedReturnAt: hoursOn(1), reason: 'Macet' }),
  );
  expect(extended).toMatchObject({ status: 'approved', wasLate: false });
  await runJob();
  expect(await told()).toEqual([1, 1, 0]);
  setNow(hoursOn(2));
  await Promise.all([runJob(), runJob()]);
  expect(await told()).toEqual([2, 2, 0]);
});

test('the status job runs at start-up, and at least every 15 seconds', async () => {
  const { grant, read, services } = await startGate();
  const permit = await grant(period(-2, -1));
  await startJobs(services, permitsJobs)();
  expect((await read(permit)).status).toBe('late');
  expect(permitsJobs[0].everyMs).toBeLessThanOrEqual(15_000);
});

test.each([
  [hoursOn(-3), false, 0],
  [hoursOn(-2), false, 0],
  [shiftInstant(hoursOn(-2), 1000), true, 1],
  [undefined, true, 120],
])('a late permit returned at %s was late: %s', async (returnedAt, wasLate, minutesLate) => {
  const { grant, act, runJob } = await startGate();
  const permit = await grant(period(-5, -2));
  await runJob();
  expect(await ok(act(permit, 'return', { returnedAt }))).toMatchObject({ wasLate, minutesLate });
});

test('a return lies between the start and now, and an extension moves the deadline on', async () => {
  const { grant, act } = await startGate();
  const permit = await grant(period(-5, 2));
  const refusal = async (action, body) => (await act(permit, action, body)).body.fieldCodes;
  expect(await refusal('return', { returnedAt: hoursOn(-6) })).toEqual({
    returnedAt: 'returned_before_start',
  });
  expect(await refusal('return', { returnedAt: hoursOn(0.1) })).toEqual({
    returnedAt: 'in_future',
  });
  expect(await refusal('extend', { expectedReturnAt: hoursOn(2), reason: 'Macet' })).toEqual({
    expectedReturnAt: 'extension_not_later',
  });
  expect(await refusal('extend', { expectedReturnAt: hoursOn(3) })).toEqual({ reason: 'required' });
  expect((await act({ id: randomUUID() }, 'return')).status).toBe(404);
});

test('“did not leave” needs a reason, and then counts as neither away nor late', async () => {
  const { grant, act, runJob, admin, student } = await startGate();
  const permit = await grant(period(-50, -2));
  await runJob();
  expect((await act(permit, 'cancel')).body.fieldCodes).toEqual({ reason: 'required' });
  const cancelled = await ok(act(permit, 'cancel', { reason: 'Tidak jadi dijemput' }));
  expect(cancelled).toMatchObject({ status: 'cancelled', wasLate: false, minutesLate: null });
  expect(await admin.all('/permits/away')).toEqual([]);
  expect(await ok(admin.get(`/students/${student.id}/permit-summary`))).toMatchObject({
    home: 0,
    daysAway: 0,
    timesLate: 0,
    open: null,
  });
});
