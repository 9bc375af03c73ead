import type { ProblemTable } from '../contract/commonProblems';

export const rosterImportProblems = {} as const satisfies ProblemTable;

export const rosterImportApi = {};
