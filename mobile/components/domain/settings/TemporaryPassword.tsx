import { api, type User } from '@pondok/core';
import IconKey from '@tabler/icons-react-native/IconKey';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useAction } from '../../../lib/queries/hooks';
import { ask } from '../../../lib/store/overlays';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function TemporaryPassword({ user }: { user: User }): ReactElement {
  const t = useT();
  const reset = useAction(api.resetPassword);
  async function issue(): Promise<void> {
    const message = t('account.resetMessage', { name: user.fullName });
    if (await ask({ title: t('account.temporary'), message, action: t('account.reset') }))
      await reset.mutateAsync({ params: { id: user.id } });
  }
  if (!reset.data)
    return (
      <Button
        needsSignal
        kind="outline"
        icon={IconKey}
        label={t('account.reset')}
        onPress={issue}
      />
    );
  return (
    <Card title={t('account.temporary')} icon={IconKey}>
      <Text variant="figure" selectable testID="temporary-password">
        {reset.data.temporaryPassword}
      </Text>
      <Text variant="small" tone="grey">
        {t('account.temporaryHint')}
      </Text>
    </Card>
  );
}
