import IconAward from '@tabler/icons-react-native/IconAward';
import { t } from '../i18n';
import type { Notices } from './wording';

export const memorisationNotices = {
  juz_completed: {
    icon: IconAward,
    one: ({ studentName, detail }) =>
      t('notice.juzCompleted', { name: studentName, juz: detail.juz }),
    many: (n) => t('notice.juzCompletedMany', { n }),
    opens: ({ studentId, detail }) => ['Juz', { studentId: studentId!, juz: String(detail.juz) }],
  },
} satisfies Notices;
