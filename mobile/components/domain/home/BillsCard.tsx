import { formatRupiah, type StudentHome } from '@pondok/core';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useGo } from '../../../lib/routes';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function BillsCard({
  home: { bills, billsWaiting },
}: {
  studentId: string;
  home: StudentHome;
}): ReactElement {
  const t = useT();
  const go = useGo();
  return (
    <Card title={t('bills')} icon={IconReceipt} onPress={() => go.to('Tabs', { screen: 'Money' })}>
      <Row spread wrap>
        <Text variant="figure" tone={bills.count ? undefined : 'green'}>
          {formatRupiah(bills.totalDue)}
        </Text>
        <Text tone="grey">
          {bills.count ? t('bill.unpaidCount', { n: bills.count }) : t('bill.nothingDue')}
        </Text>
      </Row>
      {billsWaiting > 0 && (
        <Row>
          <Pill tone="gold" label={t('bill.waitingCount', { n: billsWaiting })} />
        </Row>
      )}
    </Card>
  );
}
