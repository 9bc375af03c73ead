import {
  api,
  depositCorrectionSchema,
  isTooFarAhead,
  newDepositSchema,
  passageOf,
  type Deposit,
} from '@pondok/core';
import { useState, type ReactElement } from 'react';
import {
  DepositFields,
  type DepositValues,
} from '../../components/domain/memorisation/DepositFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextFields';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Pending } from '../../components/ui/States';
import { buzzSuccess } from '../../lib/device/haptics';
import { newId } from '../../lib/device/ids';
import { useCheckedForm, type Form } from '../../lib/forms';
import { ApiError } from '../../lib/http';
import { problemText, useT } from '../../lib/i18n';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo, useParams, useTitle } from '../../lib/routes';
import { changeEntry, enqueueDeposit, entryFor } from '../../lib/store/depositQueue';
import { enrolledName } from '../../lib/store/roster';

function NewDeposit(): ReactElement {
  const go = useGo();
  const { studentId, fixes } = useParams<'DepositEntry'>();
  const [refused] = useState(() => (entryFor(fixes)?.refusal ? entryFor(fixes) : undefined));
  const form = useCheckedForm(newDepositSchema, {
    worksOffline: true,
    defaults: refused?.deposit ?? { studentId, type: 'ghaib', note: '' },
    async onSubmit(values) {
      const now = new Date().toISOString();
      const recordedAt = values.recordedAt ?? now;
      if (isTooFarAhead(recordedAt, now))
        throw new ApiError(422, 'too_far_ahead', { recordedAt: 'too_far_ahead' });
      await enqueueDeposit(
        { ...values, id: newId(), recordedAt },
        enrolledName(values.studentId) ?? refused?.studentName ?? '',
      );
      buzzSuccess();
      if (!refused) return go.backTo('Memorisation', { studentId: values.studentId });
      await changeEntry(refused.deposit.id, () => undefined);
      go.back();
    },
  });
  return (
    <FormScreen form={form}>
      {refused?.refusal && <Banner tone="red" text={problemText(refused.refusal)} />}
      <DepositFields form={form as Form<DepositValues>} suggests={!refused} />
    </FormScreen>
  );
}

function Correction({ mistaken }: { mistaken: Deposit }): ReactElement {
  const t = useT();
  const go = useGo();
  const correct = useAction(api.correctDeposit);
  const { studentId, type, grade, note, recordedAt } = mistaken;
  useTitle(t('deposit.correctTitle'));
  const form = useCheckedForm(depositCorrectionSchema, {
    defaults: {
      id: newId(),
      ...passageOf(mistaken),
      studentId,
      type,
      grade,
      note,
      recordedAt,
      reason: '',
    },
    async onSubmit(body) {
      await correct.mutateAsync({ params: { id: mistaken.id }, body });
      go.backTo('Memorisation', { studentId: body.studentId });
    },
  });
  return (
    <FormScreen form={form}>
      <TextField form={form} name="reason" label={t('reason')} />
      <DepositFields form={form as unknown as Form<DepositValues>} suggests={false} />
    </FormScreen>
  );
}

export function DepositEntryScreen(): ReactElement {
  const { corrects } = useParams<'DepositEntry'>();
  const mistaken = useReply(
    api.getDeposit,
    { params: { id: corrects ?? '' } },
    { enabled: Boolean(corrects), pollMs: false },
  );
  if (!corrects) return <NewDeposit />;
  return mistaken.data ? (
    <Correction mistaken={mistaken.data} />
  ) : (
    <Screen>
      <Pending {...mistaken} />
    </Screen>
  );
}
