import type { InboxItem, PermitEventAction } from '@pondok/core';
import IconClockExclamation from '@tabler/icons-react-native/IconClockExclamation';
import IconDoorEnter from '@tabler/icons-react-native/IconDoorEnter';
import IconDoorExit from '@tabler/icons-react-native/IconDoorExit';
import { t } from '../i18n';
import type { NoticeWording, Notices } from './wording';

const opens: NoticeWording['opens'] = ({ subjectId }) => ['Permit', { id: subjectId! }];

function told(action: unknown, { studentName }: InboxItem): string {
  return t(`notice.permit.${action as PermitEventAction}`, { name: studentName });
}

export const permitsNotices = {
  permit_requested: {
    icon: IconDoorExit,
    one: (item) => told('requested', item),
    many: (n) => t('notice.permits.requested', { n }),
    opens,
  },
  permit_decided: {
    icon: IconDoorExit,
    one: (item) => told(item.detail.status, item),
    many: (n) => t('notice.permits.decided', { n }),
    opens,
  },
  permit_late: {
    icon: IconClockExclamation,
    one: (item) => told('late', item),
    many: (n) => t('notice.permits.late', { n }),
    opens,
  },
  permit_changed: {
    icon: IconDoorEnter,
    one: (item) => told(item.detail.action, item),
    many: (n) => t('notice.permits.changed', { n }),
    opens,
  },
} satisfies Notices;
