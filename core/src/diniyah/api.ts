import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { ADMIN, endpoint, EVERY_ROLE, STAFF } from '../contract/endpoint';
import {
  classField,
  dateField,
  dateRangeFilters,
  idField,
  pageFilters,
  pageOf,
} from '../contract/fields';
import { attendanceTallySchema, markField } from './attendance';
import { gradeSchema, scoreField, subjectField, termField, termReportSchema } from './grades';

export const diniyahProblems = {
  not_in_class: [422, 'This student is not in this class'],
  score_out_of_range: [422, 'Enter a whole score from 0 to 100'],
} as const satisfies ProblemTable;

const MAX_STUDENTS_PER_SAVE = 2000;

export const diniyahSessionSchema = z.object({
  id: z.string(),
  classGroup: z.string(),
  subject: z.string(),
  date: z.string(),
  /** When attendance was first saved. */
  takenAt: z.string().nullable(),
  createdBy: z.string(),
  createdAt: z.string(),
});
export type DiniyahSession = z.output<typeof diniyahSessionSchema>;

const attendanceSchema = pageOf(
  z.object({ sessionId: z.string(), studentId: z.string(), mark: markField }),
);

const classmateSchema = z.object({ studentId: z.string(), nis: z.string(), fullName: z.string() });

const rollSchema = z.object({
  session: diniyahSessionSchema,
  items: z.array(classmateSchema.extend({ mark: markField.nullable(), startingMark: markField })),
});
export type Roll = z.output<typeof rollSchema>;

export const gradeSheetKeySchema = z.object({
  classGroup: classField,
  subject: subjectField,
  term: termField,
});
export type GradeSheetKey = z.output<typeof gradeSheetKeySchema>;

const gradeSheetSchema = pageOf(classmateSchema.extend({ score: z.int().nullable() }));
export type GradeSheet = z.output<typeof gradeSheetSchema>;

export const diniyahApi = {
  listSessions: endpoint({
    method: 'GET',
    path: '/sessions',
    summary: 'Diniyah sessions, newest first',
    roles: EVERY_ROLE,
    query: z.object({ ...pageFilters, ...dateRangeFilters, classGroup: classField.optional() }),
    reply: pageOf(diniyahSessionSchema),
  }),
  addSession: endpoint({
    method: 'POST',
    path: '/sessions',
    summary: 'Add a Diniyah session',
    roles: ADMIN,
    body: z.object({
      id: idField.nullish(),
      classGroup: classField,
      subject: subjectField,
      date: dateField,
    }),
    reply: diniyahSessionSchema,
    creates: true,
  }),
  getRoll: endpoint({
    method: 'GET',
    path: '/sessions/:id/roll',
    summary: 'A session’s students, each with the saved mark and the one to start from',
    roles: STAFF,
    reply: rollSchema,
  }),
  getAttendance: endpoint({
    method: 'GET',
    path: '/sessions/:id/attendance',
    summary: 'The marks saved for a session',
    roles: EVERY_ROLE,
    reply: attendanceSchema,
  }),
  markAttendance: endpoint({
    method: 'PUT',
    path: '/sessions/:id/attendance',
    summary: 'Mark students, replacing their earlier marks and leaving the others’',
    roles: ADMIN,
    body: z.object({
      marks: z
        .array(z.object({ studentId: idField, mark: markField }))
        .min(1)
        .max(MAX_STUDENTS_PER_SAVE),
    }),
    reply: attendanceSchema,
  }),
  listGrades: endpoint({
    method: 'GET',
    path: '/grades',
    summary: 'Grades, the last added first',
    roles: EVERY_ROLE,
    query: z.object({ ...pageFilters, studentId: idField.optional() }),
    reply: pageOf(gradeSchema),
  }),
  setGrade: endpoint({
    method: 'PUT',
    path: '/grades',
    summary: 'Set a student’s one score for a subject and term',
    roles: ADMIN,
    body: z.object({
      studentId: idField,
      subject: subjectField,
      term: termField,
      score: scoreField,
    }),
    reply: gradeSchema,
  }),
  getGradeSheet: endpoint({
    method: 'GET',
    path: '/grade-sheet',
    summary: 'A class with its scores for a subject and term',
    roles: STAFF,
    query: gradeSheetKeySchema,
    reply: gradeSheetSchema,
  }),
  saveGradeSheet: endpoint({
    method: 'PUT',
    path: '/grade-sheet',
    summary: 'Set several scores at once, all or none; a null score removes the grade',
    roles: ADMIN,
    body: gradeSheetKeySchema.extend({
      scores: z
        .array(z.object({ studentId: idField, score: scoreField.nullable() }))
        .max(MAX_STUDENTS_PER_SAVE),
    }),
    reply: gradeSheetSchema,
  }),
  getDiniyahLabels: endpoint({
    method: 'GET',
    path: '/diniyah-labels',
    summary: 'The subjects and terms used lately, for a form to offer',
    roles: STAFF,
    reply: z.object({ subjects: z.array(z.string()), terms: z.array(z.string()) }),
  }),
  getDiniyahReport: endpoint({
    method: 'GET',
    path: '/students/:id/diniyah',
    summary: 'A student’s attendance so far, and grades by term',
    roles: EVERY_ROLE,
    reply: z.object({
      studentName: z.string(),
      classGroup: z.string(),
      attendance: attendanceTallySchema,
      terms: z.array(termReportSchema),
    }),
  }),
};
