import { api } from '@pondok/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { EmailField, PasswordField, TextField } from '../../components/forms/TextFields';
import { Fact } from '../../components/ui/Card';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction } from '../../lib/queries/hooks';
import { useStudent } from '../../lib/queries/students';
import { useGo, useParams } from '../../lib/routes';

export function StudentAccountScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { studentId } = useParams<'StudentAccount'>();
  const add = useAction(api.addUser);
  const form = useCheckedForm(api.addUser.body, {
    defaults: {
      id: newId(),
      role: 'student',
      studentIds: [studentId],
      fullName: '',
      email: '',
      password: '',
    },
    async onSubmit(body) {
      await add.mutateAsync({ body });
      go.backTo('Student', { id: studentId });
    },
  });
  return (
    <FormScreen form={form}>
      <Fact label={t('student')}>{useStudent(studentId).data?.fullName}</Fact>
      <TextField
        form={form}
        name="fullName"
        label={t('students.accountName')}
        autoCapitalize="words"
      />
      <EmailField form={form} name="email" label={t('email')} autoComplete="off" />
      <PasswordField form={form} name="password" label={t('password')} hint={t('password.hint')} />
    </FormScreen>
  );
}
