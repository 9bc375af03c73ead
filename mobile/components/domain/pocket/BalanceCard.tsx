import { api } from '@pondok/core';
import IconWallet from '@tabler/icons-react-native/IconWallet';
import type { ReactElement } from 'react';
import { useReply } from '../../../lib/queries/hooks';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { Loaded } from '../../ui/States';
import { Balance } from './Balance';

export function BalanceCard({ studentId }: { studentId: string }): ReactElement {
  return (
    <Loaded query={useReply(api.getPocket, { params: { id: studentId } })}>
      {({ studentName, classGroup, balance }) => (
        <Card title={studentName} icon={IconWallet} aside={<Pill tone="grey" label={classGroup} />}>
          <Balance amount={balance} />
        </Card>
      )}
    </Loaded>
  );
}
