import {
  JUZ_NUMBERS,
  progressInJuz,
  suggestPassage,
  type api,
  type JuzTable,
  type Memorisation,
} from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { newId } from '../lib/ids';
import { found } from '../lib/refusal';
import { replyCache, type Rendered } from '../lib/replyCache';
import { readRecentDeposits } from '../models/deposits';
import { prepared } from '../models/prepared';
import { standingOf } from '../models/standings';
import type { Db } from '../models/store';
import { lockStudent } from '../models/students';
import { settleStanding } from './standings';

export const selectProgress = prepared((db: Db, args: { id: string }) =>
  db
    .selectFrom('students')
    .select(['fullName', 'classGroup', 'currentJuz', 'standing'])
    .where('id', '=', args.id),
);

async function readMemorisation(db: Db, table: JuzTable, id: string): Promise<Memorisation> {
  const student = found((await selectProgress(db, { id }))[0]);
  const standing = standingOf(student);
  return {
    studentName: student.fullName,
    classGroup: student.classGroup,
    currentJuz: student.currentJuz,
    juz: JUZ_NUMBERS.map((juz) => progressInJuz(table, id, standing, juz)),
    recent: await readRecentDeposits(db, { studentId: id }),
    next: suggestPassage(table, standing.bookmark, student.currentJuz, 'ghaib'),
    bookmark: standing.bookmark,
    weeks: standing.weeks,
  };
}

const selectVersion = prepared((db: Db, args: { id: string }) =>
  db
    .selectFrom('students')
    .crossJoin('school')
    .select(['revision', 'namesRevision'])
    .where('students.id', '=', args.id),
);

const cached = replyCache<Memorisation>();

export async function getMemorisation({
  store: { db },
  school: { juzTable },
  params: { id },
}: Call<typeof api.getMemorisation>): Promise<Rendered<Memorisation>> {
  const { revision, namesRevision } = found((await selectVersion(db, { id }))[0]);
  return cached(id, `${revision} ${namesRevision} ${juzTable}`, () =>
    readMemorisation(db, juzTable, id),
  );
}

export function setBroughtIn({
  store,
  actor,
  school,
  params,
  body,
  now,
}: Call<typeof api.setBroughtIn>): Answer<typeof api.setBroughtIn> {
  return store.write(async (tx) => {
    const student = await lockStudent(tx, params.id);
    const { broughtIn } = standingOf(student);
    for (const juz of broughtIn.filter((ticked) => !body.juz.includes(ticked))) {
      await tx
        .updateTable('broughtInJuz')
        .set({ voidedAt: now, voidedBy: actor.id })
        .where('studentId', '=', student.id)
        .where('juz', '=', juz)
        .where('voidedAt', 'is', null)
        .execute();
    }
    for (const juz of new Set(body.juz.filter((ticked) => !broughtIn.includes(ticked)))) {
      const row = {
        id: newId(),
        studentId: student.id,
        juz,
        recordedBy: actor.id,
        recordedAt: now,
      };
      await tx.insertInto('broughtInJuz').values(row).execute();
    }
    await settleStanding(tx, school, student);
    return readMemorisation(tx, school.juzTable, student.id);
  });
}
