import { amountToOffer, api, formatRupiah, hasLivePayments, type BillDetail } from '@pondok/core';
import IconCash from '@tabler/icons-react-native/IconCash';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import { useState, type ReactElement } from 'react';
import { BillPill } from '../../components/domain/bills/BillRows';
import { HowToPay } from '../../components/domain/bills/HowToPay';
import { PaymentEntry } from '../../components/domain/bills/PaymentEntry';
import { ReasonSheet } from '../../components/forms/ReasonSheet';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo, useParams } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

function BillCard({ bill }: { bill: BillDetail }): ReactElement {
  const t = useT();
  const { date, month, moment } = useFormats();
  return (
    <Card title={bill.title} aside={<BillPill status={bill.status} />}>
      {bill.voidedAt && (
        <Banner
          tone="grey"
          text={`${t('bill.voidedBy', { name: bill.voidedByName, when: moment(bill.voidedAt) })}. ${bill.voidReason ?? ''}`}
        />
      )}
      <Fact label={t('student')}>{`${bill.studentName} · ${bill.classGroup}`}</Fact>
      <Fact label={t('bill.month')}>{`${month(bill.month)} · ${t(`bill.${bill.category}`)}`}</Fact>
      <Fact label={t('bill.dueDate')}>{date(bill.dueDate)}</Fact>
      {bill.discount > 0 && <Fact label={t('bill.discounted')}>{formatRupiah(bill.discount)}</Fact>}
      <Fact label={t('bill.amount')}>{formatRupiah(bill.amount)}</Fact>
      {bill.paid > 0 && <Fact label={t('finance.paid')}>{formatRupiah(bill.paid)}</Fact>}
      {bill.paid > 0 && bill.outstanding > 0 && (
        <Fact label={t('bill.remainder')}>{formatRupiah(bill.outstanding)}</Fact>
      )}
      {bill.overpaid > 0 && (
        <Fact label={t('finance.overpaid')}>{formatRupiah(bill.overpaid)}</Fact>
      )}
    </Card>
  );
}

function BillTrail({ bill }: { bill: BillDetail }): ReactElement {
  const t = useT();
  const { date, month, moment } = useFormats();
  return (
    <Card title={t('bill.history')} icon={IconHistory}>
      {bill.edits.map((edit) => (
        <Column key={edit.id} gap={0}>
          <Text variant="small">
            {t('bill.editedBy', { name: edit.editedByName, when: moment(edit.editedAt) })}
          </Text>
          <Text variant="small" tone="grey">
            {[
              edit.studentName,
              edit.title,
              t(`bill.${edit.category}`),
              month(edit.month),
              formatRupiah(edit.amount),
              t('bill.dueOn', { date: date(edit.dueDate) }),
            ].join(' · ')}
          </Text>
        </Column>
      ))}
      <Text variant="small">
        {t('bill.issuedBy', { name: bill.createdByName, when: moment(bill.createdAt) })}
      </Text>
    </Card>
  );
}

function BillButtons({ bill }: { bill: BillDetail }): ReactElement {
  const t = useT();
  const go = useGo();
  const mayEdit = useMay(api.editBill);
  const voidBill = useAction(api.voidBill);
  const [isVoiding, setVoiding] = useState(false);
  const params = { id: bill.id };
  const payLabel = mayEdit
    ? 'pay.record'
    : bill.payments[0]?.status === 'rejected'
      ? 'pay.again'
      : 'pay.upload';
  const mayVoid = mayEdit && !hasLivePayments(bill);
  const editButton = mayEdit && (
    <Button
      needsSignal
      kind="outline"
      label={t('edit')}
      grow={mayVoid || bill.outstanding === 0}
      onPress={() => go.to('BillEditor', params)}
    />
  );
  return (
    <>
      {mayVoid && (
        <Row>
          <Button
            grow
            needsSignal
            kind="danger"
            label={t('bill.voidIt')}
            onPress={() => setVoiding(true)}
          />
          {editButton}
        </Row>
      )}
      <Row>
        {!mayVoid && editButton}
        {bill.outstanding > 0 && (
          <Button
            grow
            needsSignal
            kind={bill.status === 'pending' ? 'outline' : 'primary'}
            label={t(payLabel)}
            onPress={() => go.to('Pay', { studentId: bill.studentId, billId: bill.id })}
          />
        )}
      </Row>
      {isVoiding && (
        <ReasonSheet
          title={t('bill.voidIt')}
          message={t('bill.voidHint')}
          submitLabel={t('bill.voidIt')}
          onSubmit={(reason) => voidBill.mutateAsync({ params, body: { reason } })}
          onClose={() => setVoiding(false)}
        />
      )}
    </>
  );
}

export function BillScreen(): ReactElement {
  const t = useT();
  const query = useReply(api.getBill, { params: useParams<'Bill'>() });
  const mayEdit = useMay(api.editBill);
  const mayPay = useMay(api.sendTransfer);
  const { data } = query;
  const hasButtons = data && !data.voidedAt && (mayEdit || (mayPay && data.outstanding > 0));
  return (
    <Screen footer={hasButtons && <BillButtons bill={data} />}>
      <Loaded query={query}>
        {(bill) => (
          <>
            <BillCard bill={bill} />
            {bill.payments.length > 0 && (
              <Card title={t('payments')} icon={IconCash}>
                {bill.payments.map((payment) => (
                  <PaymentEntry key={payment.id} payment={payment} />
                ))}
              </Card>
            )}
            {bill.outstanding > bill.pendingAmount && (
              <HowToPay
                label={t(bill.pendingAmount ? 'bill.leftToSend' : 'bill.remainder')}
                amount={amountToOffer(bill)}
              />
            )}
            <BillTrail bill={bill} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
