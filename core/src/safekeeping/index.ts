import type { ProblemTable } from '../contract/commonProblems';

export const safekeepingProblems = {} as const satisfies ProblemTable;

export const safekeepingApi = {};
