import type { Attention } from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { Banner } from '../../ui/Banner';

export function BackupBanner({ attention }: { attention: Attention }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const { warning, lastBackupAt } = attention.backup;
  if (!warning) return null;
  const sentences = [
    t(`backup.${warning}`),
    lastBackupAt && t('backup.newest', { when: formats.moment(lastBackupAt) }),
    t('backup.advice'),
  ];
  return <Banner tone="red" text={sentences.filter(Boolean).join(' ')} />;
}
