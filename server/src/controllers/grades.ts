import {
  foldText,
  reportsByTerm,
  type api,
  type Grade,
  type GradeSheet,
  type GradeSheetKey,
} from '@pondok/core';
import type { Actor, Answer, Call } from '../lib/call';
import { newId } from '../lib/ids';
import {
  attendanceOf,
  lastForEachStudent,
  requireAmong,
  selectActiveClass,
} from '../models/diniyah';
import { visibleTo } from '../models/filters';
import { readPage } from '../models/paging';
import type { Db, Tx } from '../models/store';
import { lockStudent, readStudent } from '../models/students';

const GRADE_COLUMNS = [
  'id',
  'studentId',
  'subject',
  'term',
  'score',
  'gradedBy',
  'gradedAt',
] as const;

const LABELS_OFFERED = 12;
const RECORDS_SEARCHED_FOR_LABELS = 1000;

function saveScores(
  tx: Tx,
  { actor, now }: { actor: Actor; now: string },
  { subject, term }: Pick<Grade, 'subject' | 'term'>,
  scores: Pick<Grade, 'studentId' | 'score'>[],
): Promise<Grade[]> {
  const keys = { subjectKey: foldText(subject), termKey: foldText(term) };
  const stamp = { subject, term, gradedBy: actor.id, gradedAt: now };
  return tx
    .insertInto('grades')
    .values(
      scores.map(({ studentId, score }) => ({ id: newId(), studentId, score, ...keys, ...stamp })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['studentId', 'termKey', 'subjectKey'])
        .doUpdateSet((row) => ({ ...stamp, score: row.ref('excluded.score') })),
    )
    .returning(GRADE_COLUMNS)
    .execute();
}

async function readSheet(
  db: Db,
  { classGroup, subject, term }: GradeSheetKey,
): Promise<GradeSheet> {
  const items = await selectActiveClass(db, classGroup)
    .leftJoin('grades', (join) =>
      join
        .onRef('grades.studentId', '=', 'students.id')
        .on('termKey', '=', foldText(term))
        .on('subjectKey', '=', foldText(subject)),
    )
    .select('score')
    .execute();
  return { items, nextCursor: null };
}

export function setGrade(call: Call<typeof api.setGrade>): Answer<typeof api.setGrade> {
  const { store, body } = call;
  return store.write(async (tx) => {
    await lockStudent(tx, body.studentId, 'studentId');
    return (await saveScores(tx, call, body, [body]))[0]!;
  });
}

export function saveGradeSheet(
  call: Call<typeof api.saveGradeSheet>,
): Answer<typeof api.saveGradeSheet> {
  const { store, body } = call;
  const scores = lastForEachStudent(body.scores);
  const given = scores.flatMap(({ studentId, score }) =>
    score === null ? [] : { studentId, score },
  );
  const cleared = scores.filter(({ score }) => score === null).map(({ studentId }) => studentId);
  return store.write(async (tx) => {
    const inClass = await selectActiveClass(tx, body.classGroup).execute();
    await requireAmong(tx, inClass, 'scores', body.scores);
    if (given.length) await saveScores(tx, call, body, given);
    if (cleared.length) {
      await tx
        .deleteFrom('grades')
        .where('studentId', 'in', cleared)
        .where('termKey', '=', foldText(body.term))
        .where('subjectKey', '=', foldText(body.subject))
        .execute();
    }
    return readSheet(tx, body);
  });
}

export function getGradeSheet({
  store,
  query,
}: Call<typeof api.getGradeSheet>): Answer<typeof api.getGradeSheet> {
  return readSheet(store.db, query);
}

export function listGrades({
  store,
  actor,
  query,
}: Call<typeof api.listGrades>): Answer<typeof api.listGrades> {
  const grades = store.db
    .selectFrom('grades')
    .select(GRADE_COLUMNS)
    .where(visibleTo(actor, 'studentId', query.studentId));
  return readPage(grades, { by: ['id'], direction: 'desc' }, query);
}

export async function getDiniyahReport({
  store: { db },
  params: { id },
}: Call<typeof api.getDiniyahReport>): Answer<typeof api.getDiniyahReport> {
  const { fullName, classGroup } = await readStudent(db, id);
  const grades = await db
    .selectFrom('grades')
    .select(GRADE_COLUMNS)
    .where('studentId', '=', id)
    .orderBy('id')
    .execute();
  const attendance = await attendanceOf(db, id);
  return { studentName: fullName, classGroup, attendance, terms: reportsByTerm(grades) };
}

function distinctLabels(newestFirst: string[]): string[] {
  const spellings = new Map([...new Set(newestFirst)].map((label) => [foldText(label), label]));
  return [...spellings.values()].slice(0, LABELS_OFFERED).sort();
}

export async function getDiniyahLabels({
  store: { db },
}: Call<typeof api.getDiniyahLabels>): Answer<typeof api.getDiniyahLabels> {
  const sessions = await db
    .selectFrom('diniyahSessions')
    .select('subject')
    .orderBy('date', 'desc')
    .limit(RECORDS_SEARCHED_FOR_LABELS)
    .execute();
  const grades = await db
    .selectFrom('grades')
    .select(['subject', 'term'])
    .orderBy('id', 'desc')
    .limit(RECORDS_SEARCHED_FOR_LABELS)
    .execute();
  return {
    subjects: distinctLabels([...sessions, ...grades].map(({ subject }) => subject)),
    terms: distinctLabels(grades.map(({ term }) => term)),
  };
}
