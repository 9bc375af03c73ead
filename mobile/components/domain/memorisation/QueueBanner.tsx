import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useGo } from '../../../lib/routes';
import { useDepositQueue } from '../../../lib/store/depositQueue';
import { Banner } from '../../ui/Banner';

export function QueueBanner(): ReactElement | null {
  const t = useT();
  const go = useGo();
  const entries = useDepositQueue((queue) => queue.entries);
  const refused = entries.filter(({ refusal }) => refusal).length;
  const onPress = (): void => go.to('Queue');
  if (refused)
    return (
      <Banner
        tone="red"
        text={t('queue.refusedCount', { n: refused })}
        action={{ label: t('queue.fix'), onPress }}
      />
    );
  if (entries.length === 0) return null;
  return (
    <Banner
      icon={IconCloudUpload}
      text={t('queue.count', { n: entries.length })}
      action={{ label: t('seeAll'), onPress }}
    />
  );
}
