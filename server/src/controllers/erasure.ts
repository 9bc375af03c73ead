import type { api } from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { Refusal } from '../lib/refusal';
import { describeFault } from '../middleware/errors';
import { billsDueFrom } from '../models/billFigures';
import {
  clearErasableImages,
  countHeldItems,
  countPendingProofs,
  eraseAccount,
  eraseFamilyContacts,
  eraseStudent,
  isLinkedToAnother,
  retractDeletionNotices,
} from '../models/erasure';
import { notify } from '../models/notifications';
import { balanceOf } from '../models/pocket';
import { lockSchool, noteNamesChanged } from '../models/school';
import { QUICK_REWRITE_ROWS, scrubFiles } from '../models/scrub';
import { readUser, requireAnAdmin } from '../models/users';

export function requestDeletion({
  store,
  actor,
  now,
}: Call<typeof api.requestDeletion>): Answer<typeof api.requestDeletion> {
  return store.write(async (tx) => {
    const isNew = await tx
      .updateTable('users')
      .set({ deletionRequestedAt: now })
      .where('id', '=', actor.id)
      .where('deletionRequestedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (isNew) {
      await notify(tx, [{ kind: 'deletion_requested', studentId: null, subjectId: actor.id }], {
        to: ['admin'],
        now,
        except: actor.id,
      });
    }
    return readUser(tx, actor.id);
  });
}

export function withdrawDeletion({
  store,
  actor,
}: Call<typeof api.withdrawDeletion>): Answer<typeof api.withdrawDeletion> {
  return store.write(async (tx) => {
    await tx
      .updateTable('users')
      .set({ deletionRequestedAt: null })
      .where('id', '=', actor.id)
      .execute();
    await retractDeletionNotices(tx, actor.id);
    return readUser(tx, actor.id);
  });
}

export async function previewErasure({
  store: { db },
  params,
}: Call<typeof api.previewErasure>): Answer<typeof api.previewErasure> {
  const user = await readUser(db, params.id);
  const students = user.students.map(async (student) => ({
    ...student,
    shared: await isLinkedToAnother(db, student.id, user.id),
    balance: await balanceOf(db, student.id),
    bills: (await billsDueFrom(db, student.id)).bills,
    heldItems: await countHeldItems(db, student.id),
  }));
  return {
    students: await Promise.all(students),
    pendingProofs: user.role === 'student' ? await countPendingProofs(db, user.id) : 0,
  };
}

export async function eraseUser({
  store,
  log,
  isDemo,
  params,
  body,
  now,
}: Call<typeof api.eraseUser>): Answer<typeof api.eraseUser> {
  await store.write(async (tx) => {
    await lockSchool(tx);
    const user = await readUser(tx, params.id);
    if (user.erasedAt) throw new Refusal('account_erased');
    for (const studentId of body.eraseStudents ? user.studentIds : []) {
      if (!(await isLinkedToAnother(tx, studentId, user.id))) {
        await eraseStudent(tx, studentId, user.id);
      }
    }
    await eraseAccount(tx, user.id, now);
    await requireAnAdmin(tx);
    await noteNamesChanged(tx);
    if (user.role === 'student') await eraseFamilyContacts(tx, user.id);
    await clearErasableImages(tx);
  });
  // The erasure stands even if this fails: a job tries again. The demo has no files.
  if (!isDemo) {
    await scrubFiles(store, QUICK_REWRITE_ROWS).catch((error) =>
      log(`scrub: ${describeFault(error)}`),
    );
  }
  return readUser(store.db, params.id);
}
