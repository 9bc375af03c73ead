import { api, formatReceiptNumber, formatRupiah, type Payment } from '@pondok/core';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import { useState, type ReactElement } from 'react';
import { useLanguage, useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { download } from '../../../lib/queries/hooks';
import { useGo } from '../../../lib/routes';
import { useMay } from '../../../lib/store/account';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { StoredImage } from '../StoredImage';
import { PaymentPill } from './BillRows';
import { ProofViewer } from './ProofViewer';

/** Every step of a payment, with who took it and when. */
export function PaymentSteps({ payment }: { payment: Payment }): ReactElement {
  const t = useT();
  const { moment } = useFormats();
  const wasConfirmed = payment.receiptNumber !== null;
  const steps = [
    [
      'payment.sentBy',
      payment.submittedByName,
      payment.method === 'transfer' && payment.submittedAt,
    ],
    [
      wasConfirmed ? 'payment.confirmedBy' : 'payment.rejectedBy',
      payment.reviewedByName,
      payment.reviewedAt,
    ],
    ['payment.reversedBy', payment.reversedByName, payment.reversedAt],
  ] as const;
  return (
    <Column gap={4}>
      {payment.rejectReason ? (
        <Banner tone="red" text={`${t('reason')}: ${payment.rejectReason}`} />
      ) : null}
      {steps.map(
        ([step, name, at]) =>
          at && (
            <Text key={step} variant="small" tone="grey">
              {t(step, { name, when: moment(at) })}
            </Text>
          ),
      )}
    </Column>
  );
}

export function CorrectionNote({ payment }: { payment: Payment }): ReactElement | null {
  const t = useT();
  if (payment.claimedAmount === payment.amount) return null;
  return (
    <Text variant="small" tone="gold">
      {t('payment.corrected', { amount: formatRupiah(payment.claimedAmount) })}
    </Text>
  );
}

export function ReceiptButton({ payment }: { payment: Payment }): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  if (payment.status !== 'confirmed') return null;
  return (
    <Button
      needsSignal
      kind="outline"
      icon={IconReceipt}
      label={t('payment.receipt', { number: formatReceiptNumber(payment.receiptNumber!) })}
      onPress={() => download(api.getReceipt, { params: { id: payment.id }, query: { language } })}
    />
  );
}

/** A payment on its bill's screen. Staff open its transfer, and a family its image. */
export function PaymentEntry({ payment }: { payment: Payment }): ReactElement {
  const t = useT();
  const go = useGo();
  const { date } = useFormats();
  const isStaff = useMay(api.getTransfer);
  const [isViewing, setViewing] = useState(false);
  const { proofUrl } = payment;
  const open = isStaff
    ? () => go.to('Transfer', { id: payment.transferId })
    : proofUrl
      ? () => setViewing(true)
      : undefined;
  return (
    <Column>
      <ListRow
        flat
        title={formatRupiah(payment.amount)}
        lines={[`${t(`payment.${payment.method}`)} · ${date(payment.transferDate)}`]}
        leading={proofUrl && <StoredImage thumbnail url={proofUrl} label={t('payment.proof')} />}
        trailing={<PaymentPill status={payment.status} />}
        onPress={open}
      />
      <CorrectionNote payment={payment} />
      <PaymentSteps payment={payment} />
      <ReceiptButton payment={payment} />
      {isViewing && proofUrl && (
        <Sheet tall title={t('payment.proof')} onClose={() => setViewing(false)}>
          <ProofViewer url={proofUrl} />
        </Sheet>
      )}
    </Column>
  );
}
