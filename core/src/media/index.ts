import type { ProblemTable } from '../contract/commonProblems';

export const mediaProblems = {} as const satisfies ProblemTable;

export const mediaApi = {};
