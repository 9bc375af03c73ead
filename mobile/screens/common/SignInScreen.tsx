import { api } from '@pondok/core';
import type { ReactElement } from 'react';
import { DemoSwitch, useServerFacts } from '../../components/domain/DemoPanel';
import { HeldSession } from '../../components/domain/settings/HeldSession';
import { Submit } from '../../components/forms/FormScreen';
import { Labelled } from '../../components/forms/Labelled';
import { EmailField, PasswordField } from '../../components/forms/TextFields';
import { Gate } from '../../components/layout/Gate';
import { Banner } from '../../components/ui/Banner';
import { Chip } from '../../components/ui/Chips';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useCheckedForm } from '../../lib/forms';
import { request } from '../../lib/http';
import { problemText, useT } from '../../lib/i18n';
import { useSession } from '../../lib/store/account';
import { beginSession, useHeldSession } from '../../lib/store/session';

export function SignInScreen(): ReactElement {
  const t = useT();
  const server = useServerFacts();
  const expired = useSession((session) => session.expired);
  const form = useCheckedForm(api.signIn.body, {
    worksOffline: true,
    defaults: { email: useHeldSession.getState().email, password: '' },
    onSubmit: async (body) => beginSession(await request(api.signIn, { body })),
  });
  function signInAs(credentials: { email: string; password: string }): void {
    form.reset(credentials);
    void form.submit();
  }
  return (
    <Gate subtitle={t('signIn.tagline')}>
      <HeldSession />
      {server.setupNeeded && <Banner tone="blue" text={t('signIn.setupNeeded')} />}
      {expired && <Banner tone="blue" text={problemText('signed_out')} />}
      {server.demo && (
        <Labelled label={t('demo.title')}>
          <Row gap={6}>
            {server.demo.accounts.map(({ role, ...credentials }) => (
              <Chip
                grow
                key={role}
                label={t(`role.${role}`)}
                onPress={() => signInAs(credentials)}
              />
            ))}
          </Row>
        </Labelled>
      )}
      <EmailField form={form} name="email" label={t('email')} autoComplete="username" />
      <PasswordField
        form={form}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <Submit form={form} kind="gold" submitLabel={t('signIn')} />
      <Text variant="small" tone="grey" centred>
        {t('signIn.forgot')}
      </Text>
      <DemoSwitch {...server} />
    </Gate>
  );
}
