import { api, dateAt } from '@pondok/core';
import type { ReactElement } from 'react';
import { ClassField } from '../../components/domain/diniyah/ClassField';
import { SuggestedField } from '../../components/domain/diniyah/SuggestedField';
import { DateField } from '../../components/forms/DateFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo, useParams } from '../../lib/routes';
import { useSchool } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';

export function NewSessionScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { classGroup } = useParams<'DiniyahNewSession'>();
  const labels = useReply(api.getDiniyahLabels, {}, { pollMs: false }).data;
  const add = useAction(api.addSession);
  const form = useCheckedForm(api.addSession.body, {
    defaults: { id: newId(), classGroup, subject: '', date: dateAt(useSchool(), useNow()) },
    async onSubmit(body) {
      const { id } = await add.mutateAsync({ body });
      go.instead('DiniyahAttendance', { id });
    },
  });
  return (
    <FormScreen form={form} submitLabel={t('diniyah.startSession')}>
      <ClassField form={form} name="classGroup" />
      <DateField form={form} name="date" label={t('date')} />
      <SuggestedField
        form={form}
        name="subject"
        label={t('diniyah.subject')}
        suggestions={labels?.subjects}
      />
    </FormScreen>
  );
}
