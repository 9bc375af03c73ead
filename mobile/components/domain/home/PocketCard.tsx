import type { StudentHome } from '@pondok/core';
import IconWallet from '@tabler/icons-react-native/IconWallet';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useGo } from '../../../lib/routes';
import { Card } from '../../ui/Card';
import { Balance } from '../pocket/Balance';

export function PocketCard({
  studentId,
  home,
}: {
  studentId: string;
  home: StudentHome;
}): ReactElement {
  const t = useT();
  const go = useGo();
  return (
    <Card
      title={t('pocket.title')}
      icon={IconWallet}
      onPress={() => go.to('Pocket', { studentId })}
    >
      <Balance amount={home.balance} />
    </Card>
  );
}
