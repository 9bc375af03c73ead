import { HOUR_MS, shiftInstant } from '@pondok/core';
import { markLatePermits } from '../../src/jobs/permits';
import { ok, startSchool } from './school';

/** 10:00 on a Wednesday in Jakarta. */
export const NOW = '2027-03-10T03:00:00.000Z';
export const hoursOn = (hours) => shiftInstant(NOW, hours * HOUR_MS);
export const period = (from, until) => ({
  startAt: hoursOn(from),
  expectedReturnAt: hoursOn(until),
});

/** A school with one student, their guardian and a leader, and its clock stopped at `NOW`. */
export async function startGate() {
  const school = await startSchool({ now: NOW });
  const student = await school.addStudent();
  const guardian = await school.addAccount('student', student);
  const leader = await school.addAccount('leader');
  const bodyOf = (fields = {}) => ({
    studentId: student.id,
    type: 'home',
    reason: 'Acara keluarga',
    ...period(-2, 5),
    ...fields,
  });
  return {
    ...school,
    student,
    guardian,
    leader,
    bodyOf,
    request: (fields?, by = guardian) => by.post('/permits', bodyOf(fields)),
    grant: (fields?) => ok(school.admin.post('/permits', bodyOf({ approve: true, ...fields }))),
    act: ({ id }, action, body?, by = school.admin) => by.post(`/permits/${id}/${action}`, body),
    read: ({ id }) => ok(school.admin.get(`/permits/${id}`)),
    runJob: () => markLatePermits(school.services),
    inbox: async (who, kind) =>
      (await who.all('/notifications?limit=200')).filter((item) => item.kind === kind),
  };
}

export const actionsOf = (permit) => permit.events.map(({ action }) => action);
