import {
  formatRupiah,
  totalAmount,
  type Bill,
  type BillStatus,
  type PaymentStatus,
  type Transfer,
} from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { useGo } from '../../../lib/routes';
import type { Tone } from '../../../lib/theme';
import { useNow } from '../../../lib/useNow';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { StoredImage } from '../StoredImage';

const LONG_TITLE = 40;
const BILL_TONES: Record<BillStatus, Tone> = {
  unpaid: 'grey',
  pending: 'gold',
  paid: 'green',
  overdue: 'red',
  void: 'grey',
};
const PAYMENT_TONES: Record<PaymentStatus, Tone> = {
  pending: 'gold',
  confirmed: 'green',
  rejected: 'red',
};

export function BillPill({ status }: { status: BillStatus }): ReactElement {
  return <Pill label={useT()(`bill.${status}`)} tone={BILL_TONES[status]} />;
}

export function PaymentPill({ status }: { status: PaymentStatus }): ReactElement {
  return <Pill label={useT()(`payment.${status}`)} tone={PAYMENT_TONES[status]} />;
}

export function BillRow({ bill, named }: { bill: Bill; named?: boolean }): ReactElement {
  const t = useT();
  const go = useGo();
  const { date } = useFormats();
  const isPartPaid = bill.paid > 0 && bill.outstanding > 0;
  return (
    <ListRow
      title={bill.title}
      stacked={bill.title.length > LONG_TITLE}
      struck={bill.status === 'void'}
      lines={[
        named && `${bill.studentName} · ${bill.classGroup}`,
        t('bill.dueOn', { date: date(bill.dueDate) }),
        isPartPaid && t('bill.remainderOf', { amount: formatRupiah(bill.amount) }),
      ]}
      trailing={
        <>
          <Text variant="strong">{formatRupiah(isPartPaid ? bill.outstanding : bill.amount)}</Text>
          <BillPill status={bill.status} />
        </>
      }
      onPress={() => go.to('Bill', { id: bill.id })}
    />
  );
}

export function TransferRow({
  transfer: { id, parts, warnings },
}: {
  transfer: Transfer;
}): ReactElement {
  const t = useT();
  const go = useGo();
  const { date, day } = useFormats();
  const thisYear = day(useNow(), 'yyyy');
  const names = [...new Set(parts.map(({ studentName }) => studentName))].join(', ');
  const { proofUrl, method, status, transferDate, billTitle } = parts[0]!;
  return (
    <ListRow
      title={names}
      stacked={names.length > LONG_TITLE}
      lines={[
        parts.length > 1 ? t('bill.count', { n: parts.length }) : billTitle,
        `${t(`payment.${method}`)} · ${date(transferDate, transferDate.startsWith(thisYear) ? 'd MMM' : undefined)}`,
      ]}
      leading={proofUrl && <StoredImage thumbnail url={proofUrl} label={t('payment.proof')} />}
      trailing={
        <>
          <Text variant="strong">{formatRupiah(totalAmount(parts))}</Text>
          {status !== 'pending' && <PaymentPill status={status} />}
          {warnings.length > 0 && <Pill tone="red" label={t('review.check')} />}
        </>
      }
      onPress={() => go.to('Transfer', { id })}
    />
  );
}
