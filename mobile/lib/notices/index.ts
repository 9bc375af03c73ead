import type { InboxItem, PushMessage, Role } from '@pondok/core';
import IconBell from '@tabler/icons-react-native/IconBell';
import { t } from '../i18n';
import type { Destination } from '../routes';
import { billsNotices } from './bills';
import { memorisationNotices } from './memorisation';
import { permitsNotices } from './permits';
import { settingsNotices } from './settings';
import type { Notices, NoticeWording } from './wording';

export const NOTICES: Notices = {
  ...memorisationNotices,
  ...billsNotices,
  ...permitsNotices,
  ...settingsNotices,
};

// A phone's app can be older than the school's server.
const UNKNOWN_KIND: NoticeWording = {
  icon: IconBell,
  one: () => t('inbox.news'),
  many: () => t('inbox.news'),
  opens: () => ['Inbox'],
};

export function wordingOf({ kind }: InboxItem): NoticeWording {
  return NOTICES[kind] ?? UNKNOWN_KIND;
}

export function describeMessage({ item, count }: PushMessage): string {
  return count > 1 ? wordingOf(item).many(count) : wordingOf(item).one(item);
}

export function destinationOf({ item, count }: PushMessage, role: Role): Destination {
  return count > 1 ? ['Inbox'] : wordingOf(item).opens(item, role);
}
