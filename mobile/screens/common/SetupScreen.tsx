import { api } from '@pondok/core';
import type { ReactElement } from 'react';
import { Submit } from '../../components/forms/FormScreen';
import { SchoolPlaceFields } from '../../components/forms/SchoolPlaceFields';
import { EmailField, PasswordField, TextField } from '../../components/forms/TextFields';
import { Gate } from '../../components/layout/Gate';
import { Text } from '../../components/ui/Text';
import { useServerFacts } from '../../components/domain/DemoPanel';
import { forgetOpenedLink } from '../../lib/device/address';
import { useCheckedForm } from '../../lib/forms';
import { request } from '../../lib/http';
import { useT } from '../../lib/i18n';
import { beginSession } from '../../lib/store/session';
import { SignInScreen } from './SignInScreen';

export function SetupScreen({ code }: { code: string }): ReactElement {
  const t = useT();
  const { setupNeeded } = useServerFacts();
  const form = useCheckedForm(api.setUpSchool.body, {
    defaults: {
      code,
      name: '',
      timezone: 'Asia/Jakarta',
      latitude: null,
      longitude: null,
      highland: false,
      fullName: '',
      email: '',
      password: '',
    },
    async onSubmit(body) {
      const signedIn = await request(api.setUpSchool, { body });
      forgetOpenedLink();
      await beginSession(signedIn);
    },
  });
  // The link was used already.
  if (setupNeeded === false) return <SignInScreen />;
  return (
    <Gate subtitle={t('setup.title')} failure={form.failure}>
      <SchoolPlaceFields form={form} />
      <Text variant="title" tone="green" role="heading">
        {t('setup.admin')}
      </Text>
      <TextField form={form} name="fullName" label={t('fullName')} autoCapitalize="words" />
      <EmailField form={form} name="email" label={t('email')} autoComplete="username" />
      <PasswordField form={form} name="password" label={t('password')} hint={t('password.hint')} />
      <Submit form={form} kind="gold" submitLabel={t('setup.submit')} />
    </Gate>
  );
}
