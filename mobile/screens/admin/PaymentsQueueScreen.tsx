import { ADMIN, api } from '@pondok/core';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconFilePlus from '@tabler/icons-react-native/IconFilePlus';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { TransferRow } from '../../components/domain/bills/BillRows';
import { StudentSheet } from '../../components/forms/StudentField';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Tiles } from '../../components/ui/Tiles';
import { useT } from '../../lib/i18n';
import { usePages } from '../../lib/queries/hooks';
import { useGo, type Destination, type Tile } from '../../lib/routes';
import { useIsCramped } from '../../lib/theme';

const SHORTCUTS: (Tile & { to: Destination })[] = [
  { label: 'run.title', icon: IconFilePlus, tone: 'green', roles: ADMIN, to: ['BillRuns'] },
  { label: 'bill.all', icon: IconReceipt, tone: 'gold', roles: ADMIN, to: ['AllBills'] },
  { label: 'finance.title', icon: IconChartBar, tone: 'blue', roles: ADMIN, to: ['Finance'] },
];

/** Under large text, tiles would leave no room for the queue. */
function Shortcuts(): ReactElement {
  const t = useT();
  const go = useGo();
  if (!useIsCramped()) return <Tiles tiles={SHORTCUTS} />;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row>
        {SHORTCUTS.map(({ label, to }) => (
          <Button key={label} kind="outline" label={t(label)} onPress={() => go.to(...to)} />
        ))}
      </Row>
    </ScrollView>
  );
}

export function PaymentsQueueScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const [isChoosing, setChoosing] = useState(false);
  const pages = usePages(api.listTransfers, { query: { status: 'pending' } });
  const oldest = pages.items?.[0];
  return (
    <ListScreen
      pages={pages}
      keyOf={({ id }) => id}
      empty={t('review.none')}
      header={
        <>
          <Shortcuts />
          <Row spread>
            <Text variant="title" tone="green" role="heading">
              {t('review.waiting')}
            </Text>
            <Button
              kind="plain"
              label={t('bill.history')}
              onPress={() => go.to('PaymentHistory')}
            />
          </Row>
        </>
      }
      renderItem={(transfer) => <TransferRow transfer={transfer} />}
      footer={
        <Row>
          <Button
            grow
            needsSignal
            kind="outline"
            label={t('pay.recordCash')}
            onPress={() => setChoosing(true)}
          />
          {oldest && (
            <Button
              grow
              label={t('review.start', { n: pages.first?.waiting })}
              onPress={() => go.to('Transfer', { id: oldest.id })}
            />
          )}
          {isChoosing && (
            <StudentSheet
              onPick={({ id }) => go.to('Pay', { studentId: id })}
              onClose={() => setChoosing(false)}
            />
          )}
        </Row>
      }
    />
  );
}
