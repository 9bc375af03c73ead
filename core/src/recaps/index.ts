import type { ProblemTable } from '../contract/commonProblems';

export const recapsProblems = {} as const satisfies ProblemTable;

export const recapsApi = {};
