import { formatRupiah, totalAmount, type Transfer, type TransferWarning } from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { useGo } from '../../../lib/routes';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PaymentPill } from './BillRows';
import { CorrectionNote, PaymentSteps, ReceiptButton } from './PaymentEntry';

function Warning({ warning: { kind, payment } }: { warning: TransferWarning }): ReactElement {
  const t = useT();
  const go = useGo();
  const text = t(`review.${kind}`, {
    name: payment.studentName,
    bill: payment.billTitle,
    status: t(`payment.${payment.status}`).toLowerCase(),
  });
  const onPress = (): void =>
    kind === 'bill_paid'
      ? go.to('Bill', { id: payment.billId })
      : go.to('Transfer', { id: payment.transferId });
  return <Banner tone="red" text={text} action={{ label: t('review.view'), onPress }} />;
}

/** What the treasurer holds against the image: warnings, the sum claimed, and what each bill owes. */
export function TransferFacts({
  transfer: { parts, warnings },
}: {
  transfer: Transfer;
}): ReactElement {
  const t = useT();
  const go = useGo();
  const { date } = useFormats();
  const first = parts[0]!;
  const isPending = first.status === 'pending';
  return (
    <Column gap={6}>
      <Row spread wrap gap={0}>
        <Text variant="figure" tone="green">
          {formatRupiah(totalAmount(parts))}
        </Text>
        <Text tone="grey">{date(first.transferDate)}</Text>
      </Row>
      {warnings.map((warning) => (
        <Warning key={warning.kind + warning.payment.id} warning={warning} />
      ))}
      {parts.map((part) => (
        <Column key={part.id} gap={4}>
          <ListRow
            flat
            title={`${part.studentName} · ${part.classGroup}`}
            lines={[
              part.billTitle,
              isPending
                ? t('review.owesAndClaims', {
                    owes: formatRupiah(part.billOutstanding),
                    claims: formatRupiah(part.amount),
                  })
                : `${t(`payment.${part.method}`)} · ${formatRupiah(part.amount)}`,
            ]}
            trailing={
              !isPending ? (
                <PaymentPill status={part.status} />
              ) : (
                part.amount !== part.billOutstanding && (
                  <Pill
                    tone="gold"
                    label={t(part.amount < part.billOutstanding ? 'review.less' : 'review.more')}
                  />
                )
              )
            }
            onPress={() => go.to('Bill', { id: part.billId })}
          />
          <CorrectionNote payment={part} />
          <ReceiptButton payment={part} />
        </Column>
      ))}
      {!isPending && <PaymentSteps payment={first} />}
    </Column>
  );
}
