import type { InboxItem, NotificationKind, Role } from '@pondok/core';
import type { Destination, Icon } from '../routes';

export interface NoticeWording {
  icon: Icon;
  one: (item: InboxItem) => string;
  /** For several of a kind that arrive together. */
  many: (count: number) => string;
  opens: (item: InboxItem, role: Role) => Destination;
}

export type Notices = Partial<Record<NotificationKind, NoticeWording>>;
