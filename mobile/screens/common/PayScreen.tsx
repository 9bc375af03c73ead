import {
  amountToOffer,
  api,
  dateAt,
  formatRupiah,
  MAX_PAGE_SIZE,
  PAYMENT_METHODS,
  type Bill,
} from '@pondok/core';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { HowToPay } from '../../components/domain/bills/HowToPay';
import { ChipsField, ToggleField } from '../../components/forms/ChoiceFields';
import { DateField } from '../../components/forms/DateFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { PhotoField } from '../../components/forms/PhotoField';
import { RupiahField } from '../../components/forms/TextFields';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Stack';
import { Empty, Pending } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { paymentFormSchema, requireStoredAsSent } from '../../lib/paymentForm';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo, useParams, useTitle, type Routes } from '../../lib/routes';
import { useMay, useSchool } from '../../lib/store/account';
import { toast } from '../../lib/store/overlays';
import { uploadPhoto } from '../../lib/uploadPhoto';
import { useNow } from '../../lib/useNow';

/** The bill that was opened comes first, then its student's others, then the siblings'. */
function inOrder(bills: Bill[], { studentId, billId }: Routes['Pay']): Bill[] {
  const rank = (bill: Bill): string =>
    `${Number(bill.id !== billId)}${Number(bill.studentId !== studentId)}${bill.studentId}${bill.dueDate}`;
  return [...bills].sort((left, right) => rank(left).localeCompare(rank(right)));
}

function PayForm({ open }: { open: Bill[] }): ReactElement {
  const t = useT();
  const go = useGo();
  const params = useParams<'Pay'>();
  const today = dateAt(useSchool(), useNow());
  const isOffice = useMay(api.confirmPayment);
  const send = useAction(api.sendTransfer);
  // The list must not shift under a form that is being filled in.
  const [bills] = useState(() => inOrder(open, params));
  const hasSiblings = bills.some(({ studentId }) => studentId !== params.studentId);
  const form = useCheckedForm(paymentFormSchema(today), {
    defaults: {
      id: newId(),
      method: isOffice ? 'cash' : 'transfer',
      transferDate: today,
      lines: bills.map((bill) => ({
        billId: bill.id,
        amount: amountToOffer(bill),
        isChosen: params.billId
          ? bill.id === params.billId
          : bill.studentId === params.studentId && bill.status !== 'pending',
      })),
    },
    async onSubmit({ id, method, photo, transferDate, lines }) {
      const parts = lines.flatMap((line) =>
        line.isChosen ? { billId: line.billId, amount: line.amount } : [],
      );
      const body = {
        id,
        transferDate,
        parts,
        proofUrl: method === 'cash' ? null : await uploadPhoto(photo!),
      };
      const stored = await send.mutateAsync({ body });
      requireStoredAsSent(body, stored.parts);
      toast(t(method === 'cash' ? 'pay.recorded' : isOffice ? 'pay.queued' : 'pay.sent'));
      // Whoever paid cash is waiting for a receipt, which a bill's own screen already shows.
      if (method === 'cash' && !params.billId) go.instead('Transfer', { id: stored.id });
      else go.back();
    },
  });
  const [lines, method] = useWatch({ control: form.control, name: ['lines', 'method'] });
  const total = lines.reduce((sum, line) => sum + ((line.isChosen && line.amount) || 0), 0);
  const action = t(method === 'cash' ? 'pay.recordCash' : 'pay.send');
  return (
    <FormScreen form={form} submitLabel={total ? `${action} · ${formatRupiah(total)}` : action}>
      {!hasSiblings && (
        <Text variant="title">{`${bills[0]!.studentName} · ${bills[0]!.classGroup}`}</Text>
      )}
      {isOffice && (
        <ChipsField
          form={form}
          name="method"
          label={t('pay.method')}
          options={PAYMENT_METHODS.map((value) => ({ value, label: t(`payment.${value}`) }))}
        />
      )}
      {method === 'transfer' && (
        <PhotoField form={form} name="photo" label={t('payment.proof')} hint={t('pay.photoHint')} />
      )}
      <DateField
        form={form}
        name="transferDate"
        label={t(method === 'cash' ? 'date' : 'pay.transferDate')}
      />
      <Card title={t('pay.covers')} icon={IconReceipt}>
        {bills.map((bill, index) => (
          <Column key={bill.id} gap={4}>
            <ToggleField
              form={form}
              name={`lines.${index}.isChosen`}
              label={hasSiblings ? `${bill.title} · ${bill.studentName}` : bill.title}
              hint={`${t('bill.remainder')} ${formatRupiah(bill.outstanding)}${bill.pendingAmount ? ` · ${t('pay.alreadyWaiting')}` : ''}`}
            />
            {lines[index]?.isChosen && (
              <RupiahField form={form} name={`lines.${index}.amount`} label={t('bill.amount')} />
            )}
          </Column>
        ))}
      </Card>
      {!isOffice && <HowToPay label={t('bill.total')} amount={total} />}
    </FormScreen>
  );
}

export function PayScreen(): ReactElement {
  const t = useT();
  const { studentId } = useParams<'Pay'>();
  const isOffice = useMay(api.confirmPayment);
  useTitle(isOffice ? t('pay.record') : undefined);
  const query = useReply(
    api.listBills,
    { query: { open: true, limit: MAX_PAGE_SIZE, studentId: isOffice ? studentId : undefined } },
    { fleeting: true, pollMs: false, fresh: true },
  );
  // Amounts are filled in from a fresh reply, and the form outlives whatever is fetched later.
  const [open, setOpen] = useState<Bill[]>();
  if (!open && query.isFetchedAfterMount && query.isSuccess) setOpen(query.data.items);
  if (open?.length) return <PayForm open={open} />;
  return (
    <Screen>
      {open ? <Empty icon={IconReceipt} text={t('bill.nothingDue')} /> : <Pending {...query} />}
    </Screen>
  );
}
