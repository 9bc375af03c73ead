import type { ReactElement } from 'react';
import { PasswordChange } from '../../components/forms/PasswordChange';
import { Gate } from '../../components/layout/Gate';
import { Button } from '../../components/ui/Button';
import { useT } from '../../lib/i18n';
import { signOut } from '../../lib/store/session';

export function NewPasswordScreen(): ReactElement {
  const t = useT();
  return (
    <Gate subtitle={t('password.temporary')}>
      <PasswordChange />
      <Button kind="plain" label={t('signOut')} onPress={signOut} />
    </Gate>
  );
}
