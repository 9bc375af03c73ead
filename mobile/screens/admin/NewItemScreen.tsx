import { api, dateAt, dateField, instantOf } from '@pondok/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { DateField } from '../../components/forms/DateFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { PhotoField } from '../../components/forms/PhotoField';
import { StudentField } from '../../components/forms/StudentField';
import { TextField } from '../../components/forms/TextFields';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction } from '../../lib/queries/hooks';
import { useGo, useParams } from '../../lib/routes';
import { useSchool } from '../../lib/store/account';
import { uploadPhoto } from '../../lib/uploadPhoto';
import { useNow } from '../../lib/useNow';

// Until the form is saved, its photo is a file on the device.
const newItemSchema = api.addSafekeepingItem.body.extend({
  photoUrl: z.string().nullish(),
  receivedAt: dateField,
});

export function NewItemScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const school = useSchool();
  const today = dateAt(school, useNow());
  const { studentId } = useParams<'SafekeepingNew'>();
  const add = useAction(api.addSafekeepingItem);
  const form = useCheckedForm(newItemSchema, {
    defaults: { id: newId(), studentId, description: '', receivedAt: today },
    async onSubmit(item) {
      const photoUrl = item.photoUrl && (await uploadPhoto(item.photoUrl));
      // Sent as the server will store it, so that a retry is seen to be the same item.
      const receivedAt = item.receivedAt === today ? null : instantOf(school, item.receivedAt);
      const { id } = await add.mutateAsync({ body: { ...item, photoUrl, receivedAt } });
      go.instead('SafekeepingItem', { id });
    },
  });
  return (
    <FormScreen form={form}>
      <StudentField form={form} name="studentId" label={t('student')} />
      <TextField form={form} name="description" label={t('safekeeping.description')} multiline />
      <DateField form={form} name="receivedAt" label={t('safekeeping.receivedDate')} />
      <PhotoField form={form} name="photoUrl" label={t('safekeeping.photo')} />
    </FormScreen>
  );
}
