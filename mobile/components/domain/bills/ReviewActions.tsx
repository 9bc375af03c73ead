import { api, type Payment, type Transfer } from '@pondok/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useCheckedForm } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { useAction } from '../../../lib/queries/hooks';
import { useIsCramped } from '../../../lib/theme';
import { Submit } from '../../forms/FormScreen';
import { ReasonSheet } from '../../forms/ReasonSheet';
import { RupiahField } from '../../forms/TextFields';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const DOUBLE_TAP_MS = 400;
const READY_REASONS = [
  'review.unreadable',
  'review.notReceived',
  'review.wrongAmount',
  'review.duplicate',
] as const;

interface Props {
  transfer: Transfer;
  onDecided: (payment: Payment) => void;
}

function CorrectionSheet({
  transfer: { id, parts },
  onDecided,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const t = useT();
  const confirm = useAction(api.confirmPayment);
  const form = useCheckedForm(api.confirmPayment.body, {
    defaults: { parts: parts.map((part) => ({ id: part.id, amount: part.amount })) },
    onSubmit: (body) => confirm.mutateAsync({ params: { id }, body }).then(onDecided),
  });
  return (
    <Sheet title={t('review.correct')} onClose={onClose}>
      <Text>{t('review.correctHint')}</Text>
      {parts.map((part, index) => (
        <RupiahField
          key={part.id}
          form={form}
          name={`parts.${index}.amount`}
          label={`${part.studentName} · ${part.billTitle}`}
        />
      ))}
      <Submit form={form} submitLabel={t('review.confirm')} />
    </Sheet>
  );
}

/** Confirming is one tap, and rejecting with a ready-made reason two. */
export function ReviewActions({ transfer, onDecided }: Props): ReactElement {
  const t = useT();
  const confirm = useAction(api.confirmPayment);
  const reject = useAction(api.rejectPayment);
  const [sheet, setSheet] = useState<'reject' | 'correct'>();
  // A double tap must not confirm the next proof unseen.
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const isCramped = useIsCramped();
  const params = { id: transfer.id };
  const close = (): void => setSheet(undefined);
  return (
    <Row>
      <Button
        grow={!isCramped}
        needsSignal
        kind="danger"
        label={t('review.reject')}
        onPress={() => setSheet('reject')}
      />
      <Button
        needsSignal
        kind="outline"
        label={t('review.correctShort')}
        spokenLabel={t('review.correct')}
        onPress={() => setSheet('correct')}
      />
      <Button
        grow
        needsSignal
        disabled={!isSettled}
        label={t('review.confirm')}
        onPress={() => confirm.mutateAsync({ params, body: {} }).then(onDecided)}
      />
      {sheet === 'correct' && (
        <CorrectionSheet transfer={transfer} onDecided={onDecided} onClose={close} />
      )}
      {sheet === 'reject' && (
        <ReasonSheet
          title={t('review.rejectTitle')}
          submitLabel={t('review.reject')}
          presets={READY_REASONS.map((key) => t(key))}
          onSubmit={(reason) => reject.mutateAsync({ params, body: { reason } }).then(onDecided)}
          onClose={close}
        />
      )}
    </Row>
  );
}

export function ReverseButton({ id }: { id: string }): ReactElement {
  const t = useT();
  const reverse = useAction(api.reversePayment);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button needsSignal kind="danger" label={t('review.reverse')} onPress={() => setOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={t('review.reverse')}
          message={t('review.reverseHint')}
          submitLabel={t('review.reverse')}
          onSubmit={(reason) => reverse.mutateAsync({ params: { id }, body: { reason } })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
