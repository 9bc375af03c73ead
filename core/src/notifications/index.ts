import { z } from 'zod';
import { endpoint, EVERY_ROLE } from '../contract/endpoint';
import { idField, pageFilters, pageOf } from '../contract/fields';

export const NOTIFICATION_KINDS = [
  'juz_completed',
  'permit_requested',
  'permit_decided',
  'permit_late',
  'permit_changed',
  'bill_issued',
  'payment_submitted',
  'payment_confirmed',
  'payment_rejected',
  'deletion_requested',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const inboxItemSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  studentId: z.string().nullable(),
  studentName: z.string().nullable(),
  /** The record that a tap opens. */
  subjectId: z.string().nullable(),
  /** Figures and codes for the wording. Never personal text, so erasure has none to find here. */
  detail: z.record(z.string(), z.union([z.string(), z.number()])),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type InboxItem = z.output<typeof inboxItemSchema>;

/** One ring of a phone: the newest item of a kind, and how many arrived with it. */
export interface PushMessage {
  item: InboxItem;
  count: number;
}

export interface PushGateway {
  /** This device's push token, or null where it cannot receive. */
  register(): Promise<string | null>;
  /** Returns the way to stop listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

/** Items that arrive together ring once for each kind. */
export function bundleByKind(newestFirst: readonly InboxItem[]): PushMessage[] {
  const messages = new Map<NotificationKind, PushMessage>();
  for (const item of newestFirst) {
    const message = messages.get(item.kind);
    if (message) message.count += 1;
    else messages.set(item.kind, { item, count: 1 });
  }
  return [...messages.values()];
}

export const notificationsApi = {
  listNotifications: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'One’s own inbox, newest first',
    roles: EVERY_ROLE,
    query: z.object(pageFilters),
    reply: pageOf(inboxItemSchema),
  }),
  getInboxNews: endpoint({
    method: 'GET',
    path: '/notifications/news',
    summary: 'The unread count, and the unread items after a position, bundled by kind',
    roles: EVERY_ROLE,
    query: z.object({ after: z.coerce.number().int().min(0).optional() }),
    reply: z.object({
      unread: z.int(),
      position: z.int(),
      messages: z.array(z.object({ item: inboxItemSchema, count: z.int() })),
    }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one item read, or without an id all of them',
    roles: EVERY_ROLE,
    body: z.object({ id: idField.optional() }),
  }),
};
