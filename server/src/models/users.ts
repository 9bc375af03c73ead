import { foldText, type Role, type User } from '@pondok/core';
import type { Selectable } from 'kysely';
import { groupBy } from '../lib/chunks';
import { newId } from '../lib/ids';
import { found, Refusal } from '../lib/refusal';
import type { Db, Tx } from './store';
import type { UserRow } from './tables/foundation';

export interface NewUser {
  id?: string | null;
  email: string;
  fullName: string;
  role: Role;
  passwordHash: string;
  active?: boolean;
  mustChangePassword?: boolean;
  createdBy: string | null;
}

export function userSearchText(fullName: string, email: string | null): string {
  return foldText(`${fullName} ${email ?? ''}`);
}

export async function toUsers(db: Db, rows: Selectable<UserRow>[]): Promise<User[]> {
  if (rows.length === 0) return [];
  const links = await db
    .selectFrom('studentLinks')
    .innerJoin('students', 'students.id', 'studentLinks.studentId')
    .select(['userId', 'students.id', 'students.fullName', 'students.classGroup'])
    .where(
      'userId',
      'in',
      rows.map(({ id }) => id),
    )
    .orderBy('position')
    .execute();
  const linksByUser = groupBy(links, ({ userId }) => userId);
  return rows.map((row) => {
    const students = (linksByUser.get(row.id) ?? []).map(({ userId: _, ...student }) => student);
    return {
      id: row.id,
      email: row.email,
      role: row.role,
      fullName: row.fullName,
      studentId: students[0]?.id ?? null,
      studentIds: students.map(({ id }) => id),
      students,
      active: row.active === 1,
      language: row.language,
      pushToken: row.pushToken,
      prayerNotify: row.prayerNotify === 1,
      mustChangePassword: row.mustChangePassword === 1,
      deletionRequestedAt: row.deletionRequestedAt,
      erasedAt: row.erasedAt,
    };
  });
}

export async function readUser(db: Db, id: string): Promise<User> {
  const rows = await db.selectFrom('users').selectAll().where('id', '=', id).execute();
  return found((await toUsers(db, rows))[0]);
}

export async function hasAnyUser(db: Db): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

export async function insertUser(tx: Tx, user: NewUser, now: string): Promise<string> {
  const inserted = await tx
    .insertInto('users')
    .values({
      id: user.id ?? newId(),
      email: user.email,
      fullName: user.fullName,
      searchText: userSearchText(user.fullName, user.email),
      role: user.role,
      passwordHash: user.passwordHash,
      active: Number(user.active ?? true),
      mustChangePassword: Number(user.mustChangePassword ?? false),
      createdBy: user.createdBy,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw Refusal.ofField('email', 'email_taken');
  return inserted.id;
}

export async function linkStudents(tx: Tx, userId: string, studentIds: string[]): Promise<void> {
  await tx.deleteFrom('studentLinks').where('userId', '=', userId).execute();
  const ids = [...new Set(studentIds)];
  if (ids.length === 0) return;
  const known = await tx.selectFrom('students').select('id').where('id', 'in', ids).execute();
  if (known.length < ids.length) throw Refusal.ofField('studentIds', 'unknown_student');
  const links = ids.map((studentId, position) => ({ userId, studentId, position }));
  await tx.insertInto('studentLinks').values(links).execute();
}

/** Call after a change that could remove an admin, with the school locked since before it. */
export async function requireAnAdmin(tx: Tx): Promise<void> {
  const admin = await tx
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!admin) throw new Refusal('last_admin');
}
