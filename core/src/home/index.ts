import { z } from 'zod';
import { billsAttentionSchema } from '../bills';
import { endpoint, EVERY_ROLE, STAFF } from '../contract/endpoint';
import { erasureAttentionSchema } from '../erasure';
import { juzProgressSchema } from '../memorisation';
import { backupAttentionSchema } from '../operations';
import { permitsAttentionSchema } from '../permits';

/** A student has lapsed when no deposit falls on today or the days before, this many in all. */
export const LAPSE_DAYS = 7;

const studentHomeSchema = z.object({
  balance: z.int(),
  bills: z.object({ count: z.int(), totalDue: z.int() }),
  /** How many of those bills have a proof that awaits review. */
  billsWaiting: z.int(),
  currentJuz: juzProgressSchema,
});
export type StudentHome = z.output<typeof studentHomeSchema>;

const attentionSchema = z.object({
  recitation: z.object({ students: z.int(), notToday: z.int(), lapsed: z.int() }),
  bills: billsAttentionSchema,
  permits: permitsAttentionSchema,
  erasure: erasureAttentionSchema,
  backup: backupAttentionSchema,
});
export type Attention = z.output<typeof attentionSchema>;

export const homeApi = {
  getStudentHome: endpoint({
    method: 'GET',
    path: '/students/:id/home',
    summary: 'The figures on a student’s home',
    roles: EVERY_ROLE,
    reply: studentHomeSchema,
  }),
  getAttention: endpoint({
    method: 'GET',
    path: '/attention',
    summary: 'What needs the staff now',
    roles: STAFF,
    reply: attentionSchema,
  }),
};
