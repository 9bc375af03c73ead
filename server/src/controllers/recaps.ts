import {
  monthBounds,
  type api,
  type DepositType,
  type Page,
  type RecapFilters,
  type RecapStudent,
} from '@pondok/core';
import { sql, type AliasedRawBuilder, type Expression, type SqlBool } from 'kysely';
import type { Actor, Answer, Call } from '../lib/call';
import { mapInSlices } from '../lib/chunks';
import { attendanceOf, sessionsIn } from '../models/diniyah';
import { matching, visibleTo } from '../models/filters';
import { readPage } from '../models/paging';
import type { Store } from '../models/store';

const STUDENTS_PER_SLICE = 10;

interface Counter<Counts> {
  /** The records counted. A student who has left is listed only while having some. */
  table: 'deposits' | 'attendance';
  counted: Expression<SqlBool>;
  count(studentId: string): Promise<Counts>;
}

/** Pages the students first, so a page costs the same in a school of any size. */
async function readRecap<Counts>(
  { store, actor, query }: { store: Store; actor: Actor; query: RecapFilters },
  { table, counted, count }: Counter<Counts>,
): Promise<Page<RecapStudent & Counts>> {
  // The offset keeps PostgreSQL from hashing the whole table to answer for a few students.
  const hasRecords = sql<SqlBool>`exists (
    select 1 from ${sql.table(table)} where "studentId" = students.id and ${counted} limit 1 offset 0)`;
  const students = store.db
    .selectFrom('students')
    .select(['id', 'fullName', 'nis', 'classGroup', 'searchText'])
    .where(visibleTo(actor, 'id', query.studentId))
    .where(matching(['classGroup', '=', query.classGroup]))
    .$if(!query.studentId, (all) =>
      all.where((row) => row.or([row('active', '=', 1), hasRecords])),
    );
  const page = await readPage(students, { by: ['searchText', 'id'], direction: 'asc' }, query);
  const items = await mapInSlices(page.items, STUDENTS_PER_SLICE, async (slice) => {
    const rows = [];
    for (const { id, fullName, nis, classGroup } of slice) {
      rows.push({ studentId: id, studentName: fullName, nis, classGroup, ...(await count(id)) });
    }
    return rows;
  });
  return { items, nextCursor: page.nextCursor };
}

export function getRecitationRecap(
  call: Call<typeof api.getRecitationRecap>,
): Answer<typeof api.getRecitationRecap> {
  const { store, school, query } = call;
  const month = query.month ? monthBounds(school, query.month) : undefined;
  const inMonth = matching(['recordedAt', '>=', month?.start], ['recordedAt', '<', month?.end]);
  const counted = sql<SqlBool>`"voidedAt" is null and ${inMonth}`;
  const depositsOf = <Type extends DepositType>(type: Type): AliasedRawBuilder<number, Type> =>
    sql<number>`count(*) filter (where type = ${type})`.as(type);
  return readRecap(call, {
    table: 'deposits',
    counted,
    count: (studentId) =>
      store.db
        .selectFrom('deposits')
        .select([
          depositsOf('ghaib'),
          depositsOf('nadhor'),
          depositsOf('murojaah'),
          depositsOf('tasmi'),
        ])
        .where('studentId', '=', studentId)
        .where(counted)
        .executeTakeFirstOrThrow(),
  });
}

export function getAttendanceRecap(
  call: Call<typeof api.getAttendanceRecap>,
): Answer<typeof api.getAttendanceRecap> {
  const { store, query } = call;
  return readRecap(call, {
    table: 'attendance',
    counted: sessionsIn(query.month),
    count: (studentId) => attendanceOf(store.db, studentId, query.month),
  });
}
