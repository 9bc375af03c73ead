import { sql, type Expression, type SqlBool } from 'kysely';
import type { Actor } from '../lib/call';
import { containsWords, matching, visibleTo } from './filters';
import type { Db } from './store';

const FEW_STUDENTS = 200;

export interface StudentFilters {
  studentId?: string | undefined;
  classGroup?: string | undefined;
  q?: string | undefined;
}

export interface StudentScope {
  condition: Expression<SqlBool>;
  /** A few students' records are fetched and sorted; for many it is quicker to walk all in order. */
  isFew: boolean;
}

/** Keeps a list to the students whom the account may read and the filters ask for. */
export async function studentScope(
  db: Db,
  actor: Pick<Actor, 'studentIds'>,
  column: string,
  { studentId, classGroup, q }: StudentFilters,
): Promise<StudentScope> {
  if (!q && !classGroup) {
    const isFew = Boolean(studentId ?? actor.studentIds);
    return { condition: visibleTo(actor, column, studentId), isFew };
  }
  const students = db
    .selectFrom('students as wanted')
    .select('wanted.id')
    .where(visibleTo(actor, 'wanted.id', studentId))
    .where(matching(['wanted.classGroup', '=', classGroup]))
    .where(containsWords('wanted.searchText', q));
  const some = await students.limit(FEW_STUDENTS + 1).execute();
  const isFew = some.length <= FEW_STUDENTS;
  const condition = isFew
    ? visibleTo({ studentIds: some.map(({ id }) => id) }, column)
    : sql<SqlBool>`exists ${students.whereRef('wanted.id', '=', sql.ref(column))}`;
  return { condition, isFew };
}
