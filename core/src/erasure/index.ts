import { z } from 'zod';
import { userSchema } from '../accounts';
import { ADMIN, endpoint, EVERY_ROLE, STAFF } from '../contract/endpoint';

/** Stands where a name or title has been erased, in either language. */
export const ERASED_TEXT = '—';

export const erasureProblems = {};

export const erasurePreviewSchema = z.object({
  /** The account's proofs that await review. Their images stay until then. */
  pendingProofs: z.int(),
  students: z.array(
    z.object({
      id: z.string(),
      fullName: z.string(),
      classGroup: z.string(),
      /** Another account links to this student, who is therefore never erased with this one. */
      shared: z.boolean(),
      balance: z.int(),
      bills: z.object({ count: z.int(), totalDue: z.int() }),
      heldItems: z.int(),
    }),
  ),
});
export type ErasurePreview = z.output<typeof erasurePreviewSchema>;

export const erasureApi = {
  requestDeletion: endpoint({
    method: 'POST',
    path: '/me/deletion-request',
    summary: 'Ask the admins to erase one’s account',
    roles: EVERY_ROLE,
    reply: userSchema,
  }),
  withdrawDeletion: endpoint({
    method: 'POST',
    path: '/me/deletion-request/cancel',
    summary: 'Take back one’s deletion request',
    roles: EVERY_ROLE,
    reply: userSchema,
  }),
  previewErasure: endpoint({
    method: 'GET',
    path: '/users/:id/erasure-preview',
    summary: 'What is still open for an account’s students: balance, bills and held items',
    roles: STAFF,
    reply: erasurePreviewSchema,
  }),
  eraseUser: endpoint({
    method: 'POST',
    path: '/users/:id/erase',
    summary: 'Erase an account’s personal data for good, and if asked its students’',
    roles: ADMIN,
    body: z.object({ eraseStudents: z.boolean().nullish() }),
    reply: userSchema,
  }),
};

export const erasureAttentionSchema = z.object({ requests: z.int() });
