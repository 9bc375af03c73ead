import { accountsApi, accountsProblems } from './accounts';
import { billsApi, billsProblems } from './bills';
import { diniyahApi, diniyahProblems } from './diniyah';
import { erasureApi, erasureProblems } from './erasure';
import { mediaApi, mediaProblems } from './media';
import { memorisationApi, memorisationProblems } from './memorisation';
import { operationsApi, operationsProblems } from './operations';
import { permitsApi, permitsProblems } from './permits';
import { pocketApi, pocketProblems } from './pocket';
import { recapsApi, recapsProblems } from './recaps';
import { rosterImportApi, rosterImportProblems } from './rosterImport';
import { safekeepingApi, safekeepingProblems } from './safekeeping';
import { schoolApi, schoolProblems } from './school';
import { studentsApi, studentsProblems } from './students';
import { commonProblems } from './contract/commonProblems';
import { homeApi } from './home';
import { notificationsApi } from './notifications';

/** Every route of a school's server, and so the one table of who may do what. */
export const api = {
  ...accountsApi,
  ...schoolApi,
  ...studentsApi,
  ...memorisationApi,
  ...notificationsApi,
  ...homeApi,
  ...mediaApi,
  ...billsApi,
  ...permitsApi,
  ...pocketApi,
  ...diniyahApi,
  ...safekeepingApi,
  ...recapsApi,
  ...erasureApi,
  ...rosterImportApi,
  ...operationsApi,
};

export const problems = {
  ...commonProblems,
  ...accountsProblems,
  ...schoolProblems,
  ...studentsProblems,
  ...memorisationProblems,
  ...mediaProblems,
  ...billsProblems,
  ...permitsProblems,
  ...pocketProblems,
  ...diniyahProblems,
  ...safekeepingProblems,
  ...recapsProblems,
  ...erasureProblems,
  ...rosterImportProblems,
  ...operationsProblems,
};
export type ProblemCode = keyof typeof problems;

export function isProblemCode(code: string): code is ProblemCode {
  return Object.prototype.hasOwnProperty.call(problems, code);
}
