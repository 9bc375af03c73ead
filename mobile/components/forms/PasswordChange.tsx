import { api } from '@pondok/core';
import type { ReactElement } from 'react';
import { useCheckedForm } from '../../lib/forms';
import { request } from '../../lib/http';
import { useT } from '../../lib/i18n';
import { toast } from '../../lib/store/overlays';
import { updateProfile } from '../../lib/store/session';
import { Submit } from './FormScreen';
import { PasswordField } from './TextFields';

export function PasswordChange({ onChanged }: { onChanged?: () => void }): ReactElement {
  const t = useT();
  const form = useCheckedForm(api.changePassword.body, {
    defaults: { current: '', next: '' },
    async onSubmit(body) {
      await updateProfile({ user: await request(api.changePassword, { body }) });
      toast(t('password.changed'));
      onChanged?.();
    },
  });
  return (
    <>
      <PasswordField
        form={form}
        name="current"
        label={t('password.current')}
        autoComplete="current-password"
      />
      <PasswordField
        form={form}
        name="next"
        label={t('password.next')}
        hint={t('password.hint')}
        onSubmitEditing={form.submit}
      />
      <Submit form={form} submitLabel={t('password.change')} />
    </>
  );
}
