import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';

export const permitsProblems = {} as const satisfies ProblemTable;

export const permitsApi = {};

export const permitsAttentionSchema = z.object({ pending: z.int(), late: z.int() });
