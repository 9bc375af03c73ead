import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { ADMIN, endpoint, EVERY_ROLE } from '../contract/endpoint';
import {
  classField,
  dateField,
  flagFilter,
  idField,
  pageFilters,
  pageOf,
  requiredText,
  searchFilter,
} from '../contract/fields';
import { juzField } from '../memorisation/deposit';
import { foldText } from '../text';

export const studentsProblems = {
  nis_taken: [409, 'Another student has this NIS'],
  unknown_student: [422, 'There is no such student'],
  student_inactive: [422, 'This student is no longer active'],
} as const satisfies ProblemTable;

export const GENDERS = ['male', 'female'] as const;
export const DEFAULT_STARTING_JUZ = 30;

export const studentSchema = z.object({
  id: z.string(),
  nis: z.string(),
  fullName: z.string(),
  gender: z.enum(GENDERS),
  classGroup: z.string(),
  active: z.boolean(),
  currentJuz: z.int(),
  startingJuz: z.int(),
  ayahsMemorised: z.int(),
  lastRecitedAt: z.string().nullable(),
});
export type Student = z.output<typeof studentSchema>;

export const studentFields = z.object({
  nis: requiredText(30),
  fullName: requiredText(120),
  gender: z.enum(GENDERS),
  classGroup: classField,
  active: z.boolean().optional(),
  currentJuz: juzField.optional(),
});
export type StudentFields = z.output<typeof studentFields>;

export function studentSearchText(fullName: string, nis: string): string {
  return foldText(`${fullName} ${nis}`);
}

export const studentsApi = {
  listStudents: endpoint({
    method: 'GET',
    path: '/students',
    summary: 'Students by name',
    roles: EVERY_ROLE,
    query: z.object({
      ...pageFilters,
      q: searchFilter,
      classGroup: classField.optional(),
      active: flagFilter.optional(),
      notRecitedSince: dateField.optional(),
    }),
    reply: pageOf(studentSchema),
  }),
  addStudent: endpoint({
    method: 'POST',
    path: '/students',
    summary: 'Add a student',
    roles: ADMIN,
    body: studentFields.extend({ id: idField.nullish() }),
    reply: studentSchema,
    creates: true,
  }),
  getStudent: endpoint({
    method: 'GET',
    path: '/students/:id',
    summary: 'One student',
    roles: EVERY_ROLE,
    reply: studentSchema,
  }),
  editStudent: endpoint({
    method: 'PATCH',
    path: '/students/:id',
    summary: 'Edit or deactivate a student',
    roles: ADMIN,
    body: studentFields.partial(),
    reply: studentSchema,
  }),
};
