import type { ProblemTable } from '../contract/commonProblems';

export const diniyahProblems = {} as const satisfies ProblemTable;

export const diniyahApi = {};
