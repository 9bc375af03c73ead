import { api, type Attention } from '@pondok/core';
import IconUserX from '@tabler/icons-react-native/IconUserX';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useGo } from '../../../lib/routes';
import { useMay } from '../../../lib/store/account';
import { Banner } from '../../ui/Banner';

export function DeletionBanner({ attention }: { attention: Attention }): ReactElement | null {
  const t = useT();
  const go = useGo();
  const n = attention.erasure.requests;
  if (!useMay(api.eraseUser) || n === 0) return null;
  return (
    <Banner
      icon={IconUserX}
      text={t('deletion.count', { n })}
      action={{ label: t('seeAll'), onPress: () => go.to('DeletionRequests') }}
    />
  );
}
