import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';

export const erasureProblems = {} as const satisfies ProblemTable;

export const erasureApi = {};

export const erasureAttentionSchema = z.object({ requests: z.int() });
