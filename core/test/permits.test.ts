import { awayGroupOf, check, newPermitBody, usualDeadlines } from '@pondok/core';
import { expect, test } from 'vitest';

const JAKARTA = { utcOffsetMinutes: 420 };
const wib = (clock) => new Date(`2027-03-${clock}+07:00`).toISOString();

test('the quick deadlines follow the school’s day, and are never past', () => {
  expect(usualDeadlines(JAKARTA, wib('10T05:00'))).toEqual(
    ['10T17:00', '11T17:00', '13T17:00'].map(wib),
  );
  expect(usualDeadlines(JAKARTA, wib('10T17:00'))).toEqual(['11T17:00', '13T17:00'].map(wib));
});

test.each([
  ['10T04:59', 'late'],
  ['10T23:59', 'dueToday'],
  ['11T00:00', 'dueLater'],
])('at 05:00 on the 10th, a deadline of %s is %s', (deadline, group) => {
  const permit = { status: 'approved', startAt: wib('09T08:00'), returnedAt: null } as const;
  expect(
    awayGroupOf(JAKARTA, { ...permit, expectedReturnAt: wib(deadline) }, wib('10T05:00')),
  ).toBe(group);
});

test.each([
  [undefined, 'required'],
  [null, 'required'],
  ['', 'required'],
  ['2027-02-30T10:00:00Z', 'bad_date'],
])('a deadline of %j is refused as %s', (expectedReturnAt, problem) => {
  expect(check(newPermitBody, { expectedReturnAt }).fields.expectedReturnAt).toBe(problem);
});

test.each([
  ['(000) 123-4567', '0001234567'],
  ['\u202a+62 000\u20111234\u202c', '+620001234'],
  [' ', null],
  [undefined, null],
])('the phone number %j is kept as %j', (collectorPhone, kept) => {
  const request = {
    studentId: '00000000-0000-4000-8000-000000000000',
    type: 'leave',
    startAt: wib('10T08:00'),
    expectedReturnAt: wib('10T17:00'),
    reason: 'Membeli kitab',
  };
  expect(check(newPermitBody, { ...request, collectorPhone })).toMatchObject({
    value: { collectorPhone: kept },
  });
});
