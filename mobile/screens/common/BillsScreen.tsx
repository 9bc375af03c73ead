import { api, formatRupiah, MAX_PAGE_SIZE } from '@pondok/core';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import type { ReactElement } from 'react';
import { ChildSwitcher, WithStudent } from '../../components/domain/WithStudent';
import { BillRow } from '../../components/domain/bills/BillRows';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { usePages } from '../../lib/queries/hooks';
import { useStudent } from '../../lib/queries/students';
import { useGo, useTitle } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

function StudentBills({ studentId }: { studentId: string }): ReactElement {
  const t = useT();
  const go = useGo();
  const isStaff = useMay(api.getTransfer);
  const mayIssue = useMay(api.runBills);
  const mayPay = useMay(api.sendTransfer);
  const open = usePages(api.listBills, { query: { studentId, open: true, limit: MAX_PAGE_SIZE } });
  const settled = usePages(api.listBills, { query: { studentId, open: false } });
  const student = useStudent(isStaff ? studentId : undefined).data;
  useTitle(student?.fullName);
  const due = [...(open.items ?? [])].sort((left, right) =>
    left.dueDate.localeCompare(right.dueDate),
  );
  const waiting = due.reduce((sum, bill) => sum + bill.pendingAmount, 0);
  const items = open.items && settled.items && [...due, ...settled.items];
  const payButton = mayPay && due.length > 0 && (
    <Button
      grow
      needsSignal
      kind={due.every(({ status }) => status === 'pending') ? 'outline' : 'primary'}
      label={t(isStaff ? 'pay.record' : 'pay.upload')}
      onPress={() => go.to('Pay', { studentId })}
    />
  );
  return (
    <ListScreen
      pages={{
        ...settled,
        items,
        error: open.error ?? settled.error,
        refetch: () => Promise.all([open.refetch(), settled.refetch()]),
      }}
      keyOf={({ id, outstanding }) => `${id} ${outstanding > 0}`}
      empty={t('bill.none')}
      emptyIcon={IconReceipt}
      header={
        <>
          <ChildSwitcher />
          {open.items && (
            <Card
              title={t('finance.title')}
              icon={IconChartBar}
              onPress={() => go.to('StudentFinance', { studentId })}
            >
              <Fact label={t('finance.outstanding')}>
                {formatRupiah(due.reduce((sum, bill) => sum + bill.outstanding, 0))}
              </Fact>
              {waiting > 0 && <Fact label={t('bill.pending')}>{formatRupiah(waiting)}</Fact>}
            </Card>
          )}
        </>
      }
      renderItem={(bill, previous) => (
        <Column>
          {bill.outstanding === 0 && previous?.outstanding !== 0 && (
            <Text variant="strong" tone="grey">
              {t('bill.history')}
            </Text>
          )}
          <BillRow bill={bill} />
        </Column>
      )}
      footer={
        (mayIssue || payButton) && (
          <Row>
            {mayIssue && (
              <Button
                grow
                needsSignal
                kind="outline"
                label={t('run.new')}
                onPress={() => go.to('NewBills', { studentId })}
              />
            )}
            {payButton}
          </Row>
        )
      }
    />
  );
}

export function BillsScreen(): ReactElement {
  return <WithStudent>{(studentId) => <StudentBills studentId={studentId} />}</WithStudent>;
}
