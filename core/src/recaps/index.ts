import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { endpoint, EVERY_ROLE } from '../contract/endpoint';
import { classField, idField, monthField, pageFilters, pageOf } from '../contract/fields';
import { attendanceTallySchema } from '../diniyah';

export const recapsProblems = {} as const satisfies ProblemTable;

/** Without a month, a recap counts the whole history. */
const recapFilters = z.object({
  ...pageFilters,
  month: monthField.optional(),
  classGroup: classField.optional(),
  studentId: idField.optional(),
});
export type RecapFilters = z.output<typeof recapFilters>;

const recapStudentSchema = z.object({
  studentId: z.string(),
  studentName: z.string(),
  nis: z.string(),
  classGroup: z.string(),
});
export type RecapStudent = z.output<typeof recapStudentSchema>;

export const recapsApi = {
  getRecitationRecap: endpoint({
    method: 'GET',
    path: '/recaps/recitation',
    summary: 'Each student’s deposits by type, without the voided ones',
    roles: EVERY_ROLE,
    query: recapFilters,
    reply: pageOf(
      recapStudentSchema.extend({
        ghaib: z.int(),
        nadhor: z.int(),
        murojaah: z.int(),
        tasmi: z.int(),
      }),
    ),
  }),
  getAttendanceRecap: endpoint({
    method: 'GET',
    path: '/recaps/attendance',
    summary: 'Each student’s Diniyah marks and attendance percentage',
    roles: EVERY_ROLE,
    query: recapFilters,
    reply: pageOf(recapStudentSchema.extend(attendanceTallySchema.shape)),
  }),
};
