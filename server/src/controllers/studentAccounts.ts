import { lettersOf, MAX_SLIPS, type AccountSlip, type api } from '@pondok/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { Download, type Answer, type Call } from '../lib/call';
import { newId } from '../lib/ids';
import { Refusal } from '../lib/refusal';
import { hashPassword, newTemporaryPassword } from '../lib/secrets';
import { matching } from '../models/filters';
import { lockSchool, readSchool } from '../models/school';
import type { Db, Tx } from '../models/store';
import type { StudentRow } from '../models/tables/foundation';
import { insertUser, linkStudents } from '../models/users';

/** No such domain exists, so a made-up name is never someone's real address. */
const SIGN_IN_DOMAIN = '@santri.pondok';

type NamedSlip = AccountSlip & Pick<StudentRow, 'fullName' | 'nis' | 'classGroup'>;

/** A deactivated account counts: someone chose to shut that family out. */
function needsAccount(classGroup?: string): Expression<SqlBool> {
  return sql`${matching(['students.active', '=', true], ['classGroup', '=', classGroup])}
    and not exists (
      select 1 from "studentLinks" join users on users.id = "userId"
      where "studentId" = students.id and users."erasedAt" is null)`;
}

export async function countWithoutAccount({
  store,
  query,
}: Call<typeof api.countWithoutAccount>): Answer<typeof api.countWithoutAccount> {
  const { students } = await store.db
    .selectFrom('students')
    .select((row) => row.fn.countAll().as('students'))
    .where(needsAccount(query.classGroup))
    .executeTakeFirstOrThrow();
  return { students: Number(students) };
}

function claimSignInName(nis: string, taken: Set<string | null>): string {
  const stem = lettersOf(nis) || 'santri';
  let email = stem + SIGN_IN_DOMAIN;
  for (let rival = 2; taken.has(email); rival++) email = `${stem}-${rival}${SIGN_IN_DOMAIN}`;
  taken.add(email);
  return email;
}

/** Passwords reach the admin before any account has them, so a lost reply loses nothing. */
export async function draftSlips({
  store,
  body,
}: Call<typeof api.draftSlips>): Answer<typeof api.draftSlips> {
  const students = await store.db
    .selectFrom('students')
    .select(['id', 'nis'])
    .where(needsAccount(body.classGroup))
    .orderBy('classGroup')
    .orderBy('searchText')
    .limit(MAX_SLIPS)
    .execute();
  const madeUp = await store.db
    .selectFrom('users')
    .select('email')
    .where('email', 'like', `%${SIGN_IN_DOMAIN}`)
    .execute();
  const taken = new Set(madeUp.map(({ email }) => email));
  return {
    slips: students.map(({ id, nis }) => ({
      id: newId(),
      studentId: id,
      email: claimSignInName(nis, taken),
      password: newTemporaryPassword(),
    })),
  };
}

async function withStudents(db: Db, slips: AccountSlip[]): Promise<NamedSlip[]> {
  const students = await db
    .selectFrom('students')
    .select(['id', 'fullName', 'nis', 'classGroup'])
    .where(
      'id',
      'in',
      slips.map(({ studentId }) => studentId),
    )
    .execute();
  const byId = new Map(students.map((student) => [student.id, student]));
  return slips.map((slip, index) => {
    const student = byId.get(slip.studentId);
    if (!student) throw Refusal.ofField(`slips.${index}.studentId`, 'unknown_student');
    return { ...student, ...slip };
  });
}

export async function printSlips({
  store,
  body: { slips, language, address },
}: Call<typeof api.printSlips>): Answer<typeof api.printSlips> {
  const named = await withStudents(store.db, slips);
  const { name: schoolName } = await readSchool(store.db);
  const { slipsPdf } = await import('../lib/roster/slipsPdf');
  return new Download(await slipsPdf(named, { schoolName, address, language }), {
    name: language === 'id' ? 'slip-akun.pdf' : 'account-slips.pdf',
  });
}

let hashing: Promise<unknown> = Promise.resolve();

/** One at a time across all callers, which leaves the other hashing threads to sign-ins. */
function hashInTurn(password: string): Promise<string> {
  const turn = hashing.then(() => hashPassword(password));
  hashing = turn.catch(() => {});
  return turn;
}

/** True once the slip has its account, which a retried call finds by the slip's id. */
async function openAccount(
  tx: Tx,
  slip: NamedSlip & { passwordHash: string },
  { actor, now }: Call<typeof api.openStudentAccounts>,
): Promise<boolean> {
  const holder = await tx
    .selectFrom('users')
    .select(['id', 'email'])
    .where((user) => user.or([user('id', '=', slip.id), user('email', '=', slip.email)]))
    .executeTakeFirst();
  if (holder) return holder.id === slip.id && holder.email === slip.email;
  const stillWithout = await tx
    .selectFrom('students')
    .select('id')
    .where('id', '=', slip.studentId)
    .where(needsAccount())
    .executeTakeFirst();
  if (!stillWithout) return false;
  await insertUser(
    tx,
    { ...slip, role: 'student', mustChangePassword: true, createdBy: actor.id },
    now,
  );
  await linkStudents(tx, slip.id, [slip.studentId]);
  return true;
}

export async function openStudentAccounts(
  call: Call<typeof api.openStudentAccounts>,
): Answer<typeof api.openStudentAccounts> {
  const named = await withStudents(call.store.db, call.body.slips);
  const slips = await Promise.all(
    named.map(async (slip) => ({ ...slip, passwordHash: await hashInTurn(slip.password) })),
  );
  return call.store.write(async (tx) => {
    await lockSchool(tx);
    const skipped = [];
    for (const slip of slips) {
      if (await openAccount(tx, slip, call)) continue;
      skipped.push({ studentId: slip.studentId, fullName: slip.fullName });
    }
    return { opened: slips.length - skipped.length, skipped };
  });
}
