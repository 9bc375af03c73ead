import { formatRupiah } from '@pondok/core';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconCircleX from '@tabler/icons-react-native/IconCircleX';
import IconPhotoCheck from '@tabler/icons-react-native/IconPhotoCheck';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import { t, type TextKey } from '../i18n';
import type { Notices, NoticeWording } from './wording';

function wordingOf(key: TextKey): NoticeWording['one'] {
  return ({ studentName, detail }) =>
    t(key, { name: studentName, amount: formatRupiah(Number(detail.amount)) });
}

const opensBill: NoticeWording['opens'] = ({ subjectId }) => ['Bill', { id: subjectId! }];

export const billsNotices = {
  bill_issued: {
    icon: IconReceipt,
    one: wordingOf('notice.billIssued'),
    many: (n) => t('notice.billIssuedMany', { n }),
    opens: opensBill,
  },
  payment_submitted: {
    icon: IconPhotoCheck,
    one: wordingOf('notice.proofSent'),
    many: (n) => t('notice.proofSentMany', { n }),
    opens: ({ subjectId }) => ['Transfer', { id: subjectId! }],
  },
  payment_confirmed: {
    icon: IconCircleCheck,
    one: wordingOf('notice.paymentConfirmed'),
    many: (n) => t('notice.paymentConfirmedMany', { n }),
    opens: opensBill,
  },
  payment_rejected: {
    icon: IconCircleX,
    one: wordingOf('notice.paymentRejected'),
    many: (n) => t('notice.paymentRejectedMany', { n }),
    opens: opensBill,
  },
} satisfies Notices;
