import { api, newPermitBody, PERMIT_TYPES, type Permit, type PermitContact } from '@pondok/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useSubjectId } from '../../components/domain/WithStudent';
import {
  DeadlineField,
  StartField,
  thisMinute,
} from '../../components/domain/permits/PeriodFields';
import { PickerField, ToggleField } from '../../components/forms/ChoiceFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { StudentField } from '../../components/forms/StudentField';
import { TextField } from '../../components/forms/TextFields';
import { Banner } from '../../components/ui/Banner';
import { Chip } from '../../components/ui/Chips';
import { Text } from '../../components/ui/Text';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { ApiError } from '../../lib/http';
import { errorText, useT } from '../../lib/i18n';
import { dotted, usePermitText } from '../../lib/i18n/permitText';
import { useAction } from '../../lib/queries/hooks';
import { usePermitSummary } from '../../lib/queries/permits';
import { useGo } from '../../lib/routes';
import { useMay, useUser } from '../../lib/store/account';
import { ask, toast } from '../../lib/store/overlays';

type Obstacle = Pick<Permit, 'type' | 'status' | 'startAt' | 'expectedReturnAt'>;

export function PermitRequestScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const words = usePermitText();
  const { students } = useUser();
  const isOffice = useMay(api.approvePermit);
  const filing = useAction(api.requestPermit);
  const form = useCheckedForm(newPermitBody, {
    defaults: {
      id: newId(),
      studentId: useSubjectId(),
      type: 'leave',
      startAt: thisMinute(),
      reason: '',
      approve: false,
    },
    async onSubmit(body) {
      const permit = await filing.mutateAsync({ body }).catch(leadToObstacle);
      toast(t(body.approve ? 'saved' : 'permit.sent'));
      go.instead('Permit', { id: permit.id });
    },
  });
  const [studentId, startAt, approve] = useWatch({
    control: form.control,
    name: ['studentId', 'startAt', 'approve'],
  });
  const { open, contact } = usePermitSummary(studentId).data ?? {};

  function describe(permit: Obstacle): string {
    return t('permit.inTheWay', {
      type: t(`permit.type.${permit.type}`),
      status: t(`permit.status.${permit.status}`),
      period: words.period(permit),
    });
  }

  function leadToObstacle(error: unknown): never {
    if (error instanceof ApiError && error.code === 'permit_already_open') {
      const obstacle = error.details as Obstacle & { permitId: string };
      const question = {
        title: errorText(error),
        message: describe(obstacle),
        action: t('permit.openIt'),
      };
      void ask(question).then((yes) => yes && go.to('Permit', { id: obstacle.permitId }));
    }
    throw error;
  }

  function reuse({ name, phone }: PermitContact): void {
    form.setValue('collectorName', name, { shouldDirty: true });
    form.setValue('collectorPhone', phone, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen form={form} submitLabel={t(approve ? 'save' : 'permit.send')}>
      {isOffice ? (
        <StudentField form={form} name="studentId" label={t('student')} />
      ) : (
        <Text variant="title">{students.find(({ id }) => id === studentId)?.fullName}</Text>
      )}
      {open && (
        <Banner
          text={describe(open)}
          action={{
            label: t('permit.showDetails'),
            onPress: () => go.to('Permit', { id: open.id }),
          }}
        />
      )}
      <PickerField
        form={form}
        name="type"
        label={t('type')}
        options={PERMIT_TYPES.map((value) => ({ value, label: t(`permit.type.${value}`) }))}
      />
      <StartField form={form} name="startAt" label={t('permit.start')} />
      <DeadlineField
        form={form}
        name="expectedReturnAt"
        label={t('permit.deadline')}
        after={startAt}
      />
      <TextField form={form} name="reason" label={t('reason')} multiline />
      {contact && (
        <Chip
          label={t('permit.asBefore', { who: dotted(contact.name, contact.phone) })}
          disabled={form.disabled}
          onPress={() => reuse(contact)}
        />
      )}
      <TextField
        form={form}
        name="collectorName"
        label={t('permit.collectorOptional')}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="collectorPhone"
        label={t('permit.phoneOptional')}
        hint={t('permit.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      {isOffice && (
        <ToggleField
          form={form}
          name="approve"
          label={t('permit.approveAtOnce')}
          hint={t('permit.approveAtOnceHint')}
        />
      )}
    </FormScreen>
  );
}
