import IconLogout from '@tabler/icons-react-native/IconLogout';
import type { ReactElement } from 'react';
import { useT } from '../../lib/i18n';
import { useDepositQueue } from '../../lib/store/depositQueue';
import { ask } from '../../lib/store/overlays';
import { signOut } from '../../lib/store/session';
import { Button } from '../ui/Button';

export function SignOutButton(): ReactElement {
  const t = useT();
  const n = useDepositQueue(({ entries }) => entries.length);
  async function leave(): Promise<void> {
    const warning = {
      title: t('queue.count', { n }),
      message: t('queue.signOutMessage'),
      action: t('signOut'),
      danger: true,
    };
    if (n === 0 || (await ask(warning))) await signOut();
  }
  return <Button kind="danger" icon={IconLogout} label={t('signOut')} onPress={leave} />;
}
