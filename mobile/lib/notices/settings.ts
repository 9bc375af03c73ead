import IconUserX from '@tabler/icons-react-native/IconUserX';
import { t } from '../i18n';
import type { Notices } from './wording';

export const settingsNotices = {
  deletion_requested: {
    icon: IconUserX,
    one: () => t('deletion.count', { n: 1 }),
    many: (n) => t('deletion.count', { n }),
    opens: () => ['DeletionRequests'],
  },
} satisfies Notices;
