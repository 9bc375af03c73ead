import { api } from '@pondok/core';
import IconUserX from '@tabler/icons-react-native/IconUserX';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { useAction } from '../../../lib/queries/hooks';
import { useUser } from '../../../lib/store/account';
import { ask } from '../../../lib/store/overlays';
import { updateProfile } from '../../../lib/store/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

export function DeletionRequest(): ReactElement {
  const t = useT();
  const { day } = useFormats();
  const { deletionRequestedAt } = useUser();
  const send = useAction(api.requestDeletion);
  const withdraw = useAction(api.withdrawDeletion);
  async function confirmAndSend(): Promise<void> {
    const question = {
      title: t('deletion.request'),
      message: t('deletion.explain'),
      action: t('deletion.send'),
      danger: true,
    };
    if (await ask(question)) await updateProfile({ user: await send.mutateAsync({}) });
  }
  if (!deletionRequestedAt)
    return (
      <Button
        needsSignal
        kind="outline"
        icon={IconUserX}
        label={t('deletion.request')}
        onPress={confirmAndSend}
      />
    );
  return (
    <>
      <Banner text={t('deletion.requestedOn', { date: day(deletionRequestedAt) })} />
      <Button
        needsSignal
        kind="outline"
        label={t('deletion.withdraw')}
        onPress={async () => updateProfile({ user: await withdraw.mutateAsync({}) })}
      />
    </>
  );
}
