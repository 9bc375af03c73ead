import {
  api,
  currentJuzOf,
  moveBookmark,
  suggestPassage,
  type Bookmark,
  type DepositGrade,
  type DepositType,
  type JuzTable,
  type Passage,
  type Student,
} from '@pondok/core';
import type { Dice } from './dice';
import type { Cast, Stage } from './stage';

const HISTORY_DAYS = 182;
const GRADE_ODDS: DepositGrade[] = ['A', 'A', 'A', 'A', 'B', 'B', 'B', 'C', 'C', 'D'];
const AN_NAS: Passage = { surah: 114, ayahStart: 1, ayahEnd: 6 };

/** What a student with this bookmark would plausibly recite next. */
export function inventedRecitation(
  dice: Dice,
  table: JuzTable,
  bookmark: Bookmark,
  pace: number,
): Passage & { type: DepositType; grade: DepositGrade } {
  const otherType = bookmark.memorised.length && dice.chance(0.75) ? 'murojaah' : 'nadhor';
  const wanted = dice.chance(pace) ? 'ghaib' : otherType;
  const juz = currentJuzOf(table, bookmark, 30);
  const startsAtTheBack = wanted === 'ghaib' && !bookmark.memorised.length && dice.chance(0.6);
  const passage = startsAtTheBack ? AN_NAS : suggestPassage(table, bookmark, juz, wanted);
  return {
    ...(passage ?? AN_NAS),
    type: passage ? wanted : 'murojaah',
    grade: dice.pick(GRADE_ODDS),
  };
}

async function seedStudent(
  stage: Stage,
  cast: Cast,
  student: Student,
  index: number,
): Promise<void> {
  const { act, dice, daysAgo, school } = stage;
  const by = cast.teachers[index % 2]!;
  const juz = index % 9 === 1 ? [29, 30] : [];
  let { bookmark } = await act(api.setBroughtIn, {
    by,
    at: daysAgo(185, '09:00'),
    params: { id: student.id },
    body: { juz },
  });
  const pace = index < 2 ? 0.55 : dice.between(25, 70) / 100;
  // A few have lapsed, and only some have been heard yet today.
  const lastDay = index % 17 === 5 ? 9 : Number(index % 5 !== 3);
  for (let day = HISTORY_DAYS; day >= lastDay; day--) {
    if (day > lastDay && dice.chance(0.3)) continue;
    const at = daysAgo(day, `05:${dice.between(10, 59)}`);
    const body = {
      ...inventedRecitation(dice, school.juzTable, bookmark, pace),
      studentId: student.id,
    };
    bookmark = moveBookmark(
      school.juzTable,
      bookmark,
      await act(api.recordDeposit, { by, at, body }),
    );
  }
}

export async function seedMemorisation(stage: Stage, cast: Cast): Promise<void> {
  for (const [index, student] of cast.students.entries())
    await seedStudent(stage, cast, student, index);
}
