import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';

export const operationsProblems = {} as const satisfies ProblemTable;

export const operationsApi = {};

export const backupAttentionSchema = z.object({});
