import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { ADMIN, endpoint, EVERY_ROLE, ROLES, STAFF } from '../contract/endpoint';
import {
  flagFilter,
  idField,
  pageFilters,
  pageOf,
  requiredText,
  searchFilter,
} from '../contract/fields';

export const accountsProblems = {
  wrong_credentials: [401, 'Email or password incorrect'],
  password_change_required: [403, 'Choose a new password first'],
  email_taken: [409, 'Another account has this email'],
  last_admin: [409, 'The school needs at least one active administrator'],
  account_erased: [409, 'This account has been erased'],
  bad_email: [422, 'Enter an email address'],
  password_length: [422, 'A password has 8 to 200 characters'],
  wrong_password: [422, 'This is not your current password'],
  same_password: [422, 'Choose a password that differs from the current one'],
  staff_with_students: [422, 'Only a student account can be linked to students'],
} as const satisfies ProblemTable;

export const LANGUAGES = ['en', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export const emailField = z.string().trim().toLowerCase().max(200).pipe(z.email('bad_email'));
export const passwordField = z.string().min(8, 'password_length').max(200, 'password_length');
export const personNameField = requiredText(120);

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  fullName: z.string(),
  studentId: z.string().nullable(),
  studentIds: z.array(z.string()),
  students: z.array(z.object({ id: z.string(), fullName: z.string(), classGroup: z.string() })),
  active: z.boolean(),
  language: z.enum(LANGUAGES).nullable(),
  pushToken: z.string().nullable(),
  prayerNotify: z.boolean(),
  mustChangePassword: z.boolean(),
  deletionRequestedAt: z.string().nullable(),
  erasedAt: z.string().nullable(),
});
export type User = z.output<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.output<typeof signedInSchema>;

const userFields = z.object({
  email: emailField,
  password: passwordField,
  role: z.enum(ROLES),
  fullName: personNameField,
  studentIds: z.array(idField).max(20).optional(),
  active: z.boolean().optional(),
});

export const accountsApi = {
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Start a session',
    roles: 'public',
    body: z.object({
      email: requiredText(200).toLowerCase(),
      password: z.string().min(1).max(200),
    }),
    reply: signedInSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session and forget the push token',
    roles: EVERY_ROLE,
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    roles: EVERY_ROLE,
    reply: userSchema,
  }),
  editMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change one’s own preferences',
    roles: EVERY_ROLE,
    body: z.object({
      prayerNotify: z.boolean().optional(),
      pushToken: requiredText(500).nullish(),
      language: z.enum(LANGUAGES).nullish(),
    }),
    reply: userSchema,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary: 'Change one’s password, which ends one’s other sessions',
    roles: EVERY_ROLE,
    body: z
      .object({ current: z.string().min(1).max(200), next: passwordField })
      .refine(({ current, next }) => current !== next, { path: ['next'], error: 'same_password' }),
    reply: userSchema,
  }),
  listUsers: endpoint({
    method: 'GET',
    path: '/users',
    summary: 'Accounts by name',
    roles: STAFF,
    query: z.object({
      ...pageFilters,
      q: searchFilter,
      role: z.enum(ROLES).optional(),
      studentId: idField.optional(),
      deletionRequested: flagFilter.optional(),
    }),
    reply: pageOf(userSchema),
  }),
  addUser: endpoint({
    method: 'POST',
    path: '/users',
    summary: 'Make an account',
    roles: ADMIN,
    body: userFields.extend({ id: idField.nullish() }),
    reply: userSchema,
    creates: true,
  }),
  getUser: endpoint({
    method: 'GET',
    path: '/users/:id',
    summary: 'One account',
    roles: STAFF,
    reply: userSchema,
  }),
  editUser: endpoint({
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Edit, link or deactivate an account',
    roles: ADMIN,
    body: userFields.partial(),
    reply: userSchema,
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/users/:id/reset-password',
    summary: 'Issue a temporary password, which ends that account’s sessions',
    roles: ADMIN,
    reply: z.object({ temporaryPassword: z.string() }),
  }),
};
