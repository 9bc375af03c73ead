import { instantOf, type api } from '@pondok/core';
import { Repeated, type Answer, type Call } from '../lib/call';
import { Refusal } from '../lib/refusal';
import { spellClass } from '../models/classNames';
import { containsWords, matching, visibleTo } from '../models/filters';
import { mapPage, readPage } from '../models/paging';
import { isRepeat } from '../models/repeats';
import { replayHistory, saveStanding } from '../models/standings';
import {
  lockStudent,
  newStudentRow,
  readStudent,
  STUDENT_COLUMNS,
  toStudent,
  updateStudent,
} from '../models/students';

export async function listStudents({
  store,
  actor,
  school,
  query,
}: Call<typeof api.listStudents>): Answer<typeof api.listStudents> {
  const since = query.notRecitedSince && instantOf(school, query.notRecitedSince);
  const students = store.db
    .selectFrom('students')
    .select(STUDENT_COLUMNS)
    .where(visibleTo(actor, 'id'))
    .where(matching(['classGroup', '=', query.classGroup], ['active', '=', query.active]))
    .where(containsWords('searchText', query.q))
    .$if(since !== undefined, (all) =>
      all.where((row) =>
        row.or([row('lastRecitedAt', 'is', null), row('lastRecitedAt', '<', since!)]),
      ),
    );
  return mapPage(
    await readPage(students, { by: ['searchText', 'id'], direction: 'asc' }, query),
    toStudent,
  );
}

export function getStudent({
  store,
  params,
}: Call<typeof api.getStudent>): Answer<typeof api.getStudent> {
  return readStudent(store.db, params.id);
}

export function addStudent({
  store,
  actor,
  school,
  body,
  now,
}: Call<typeof api.addStudent>): Answer<typeof api.addStudent> {
  return store.write(async (tx) => {
    const classGroup = await spellClass(tx, body.classGroup);
    const row = newStudentRow(school, { ...body, classGroup }, actor.id, now);
    const inserted = await tx
      .insertInto('students')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) return readStudent(tx, row.id);
    if (await isRepeat(tx, 'students', 'createdBy', body.id, actor.id)) {
      return new Repeated(await readStudent(tx, row.id));
    }
    throw Refusal.ofField('nis', 'nis_taken');
  });
}

export function editStudent({
  store,
  school,
  params,
  body,
}: Call<typeof api.editStudent>): Answer<typeof api.editStudent> {
  return store.write(async (tx) => {
    const { id, classGroup } = await lockStudent(tx, params.id);
    const details = { ...(await readStudent(tx, id)), ...body };
    const holder = await tx
      .selectFrom('students')
      .select('id')
      .where('nis', '=', details.nis)
      .executeTakeFirst();
    if (holder && holder.id !== id) throw Refusal.ofField('nis', 'nis_taken');
    if (details.classGroup !== classGroup)
      details.classGroup = await spellClass(tx, details.classGroup, id);
    await updateStudent(tx, id, details);
    if (body.currentJuz) {
      await saveStanding(
        tx,
        school,
        { id, startingJuz: body.currentJuz },
        await replayHistory(tx, school, id),
      );
    }
    return readStudent(tx, id);
  });
}
