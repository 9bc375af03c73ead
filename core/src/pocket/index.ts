import type { ProblemTable } from '../contract/commonProblems';

export const pocketProblems = {} as const satisfies ProblemTable;

export const pocketApi = {};
