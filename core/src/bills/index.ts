import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';

export const billsProblems = {} as const satisfies ProblemTable;

export const billsApi = {};

export const billsAttentionSchema = z.object({ proofsWaiting: z.int() });

export * from './kinds';
