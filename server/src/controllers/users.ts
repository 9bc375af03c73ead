import type { api, Role, User } from '@pondok/core';
import { Repeated, type Answer, type Call } from '../lib/call';
import { Refusal } from '../lib/refusal';
import { hashPassword, newTemporaryPassword } from '../lib/secrets';
import { containsWords, matching } from '../models/filters';
import { readPage } from '../models/paging';
import { isRepeat } from '../models/repeats';
import { lockSchool, noteNamesChanged } from '../models/school';
import { endSessions, replacePassword } from '../models/sessions';
import type { Tx } from '../models/store';
import {
  insertUser,
  linkStudents,
  readUser,
  requireAnAdmin,
  toUsers,
  userSearchText,
} from '../models/users';

function requireLinksFit(role: Role, studentIds: string[] | undefined): void {
  if (role !== 'student' && studentIds?.length) {
    throw Refusal.ofField('studentIds', 'staff_with_students');
  }
}

async function readLivingUser(tx: Tx, id: string): Promise<User> {
  await lockSchool(tx);
  const user = await readUser(tx, id);
  if (user.erasedAt) throw new Refusal('account_erased');
  return user;
}

export async function listUsers({
  store,
  query,
}: Call<typeof api.listUsers>): Answer<typeof api.listUsers> {
  const { studentId, deletionRequested } = query;
  const users = store.db
    .selectFrom('users')
    .selectAll()
    .where('erasedAt', 'is', null)
    .where(matching(['role', '=', query.role]))
    .where(containsWords('searchText', query.q))
    .$if(deletionRequested !== undefined, (all) =>
      all.where('deletionRequestedAt', deletionRequested ? 'is not' : 'is', null),
    )
    .$if(studentId !== undefined, (all) =>
      all.where(
        'id',
        'in',
        store.db.selectFrom('studentLinks').select('userId').where('studentId', '=', studentId!),
      ),
    );
  const page = await readPage(users, { by: ['searchText', 'id'], direction: 'asc' }, query);
  return { ...page, items: await toUsers(store.db, page.items) };
}

export function getUser({ store, params }: Call<typeof api.getUser>): Answer<typeof api.getUser> {
  return readUser(store.db, params.id);
}

export async function addUser({
  store,
  actor,
  body,
  now,
}: Call<typeof api.addUser>): Answer<typeof api.addUser> {
  requireLinksFit(body.role, body.studentIds);
  const passwordHash = await hashPassword(body.password);
  return store.write(async (tx) => {
    await lockSchool(tx);
    if (await isRepeat(tx, 'users', 'createdBy', body.id, actor.id)) {
      return new Repeated(await readUser(tx, body.id!));
    }
    const id = await insertUser(tx, { ...body, passwordHash, createdBy: actor.id }, now);
    await linkStudents(tx, id, body.studentIds ?? []);
    return readUser(tx, id);
  });
}

export async function editUser({
  store,
  actor,
  params,
  body,
}: Call<typeof api.editUser>): Answer<typeof api.editUser> {
  const hash = body.password && (await hashPassword(body.password));
  return store.write(async (tx) => {
    const { id, email, fullName, role, active } = {
      ...(await readLivingUser(tx, params.id)),
      ...body,
    };
    requireLinksFit(role, body.studentIds);
    const holder = await tx
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (holder && holder.id !== id) throw Refusal.ofField('email', 'email_taken');
    await tx
      .updateTable('users')
      .set({
        email,
        fullName,
        role,
        active: Number(active),
        searchText: userSearchText(fullName, email),
      })
      .$if(!active, (update) => update.set({ pushToken: null }))
      .where('id', '=', id)
      .execute();
    await requireAnAdmin(tx);
    if (body.fullName) await noteNamesChanged(tx);
    if (body.studentIds || role !== 'student') await linkStudents(tx, id, body.studentIds ?? []);
    if (role === 'student') await forgetOthersNotices(tx, id);
    if (hash)
      await replacePassword(tx, id, { hash, temporary: false, keepSession: actor.sessionHash });
    if (!active) await endSessions(tx, id);
    return readUser(tx, id);
  });
}

/** An inbox must not go on naming students whom the account can no longer read. */
async function forgetOthersNotices(tx: Tx, userId: string): Promise<void> {
  const linked = tx.selectFrom('studentLinks').select('studentId').where('userId', '=', userId);
  await tx
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where((row) => row.or([row('studentId', 'is', null), row('studentId', 'not in', linked)]))
    .execute();
}

export async function resetPassword({
  store,
  params,
}: Call<typeof api.resetPassword>): Answer<typeof api.resetPassword> {
  const temporaryPassword = newTemporaryPassword();
  const hash = await hashPassword(temporaryPassword);
  await store.write(async (tx) => {
    const { id } = await readLivingUser(tx, params.id);
    await replacePassword(tx, id, { hash, temporary: true });
  });
  return { temporaryPassword };
}
