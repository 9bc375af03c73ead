import { api, ROLES, type User } from '@pondok/core';
import IconUserX from '@tabler/icons-react-native/IconUserX';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { LinkedStudentsField } from '../../components/domain/settings/LinkedStudentsField';
import { TemporaryPassword } from '../../components/domain/settings/TemporaryPassword';
import { ChipsField, ToggleField } from '../../components/forms/ChoiceFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { EmailField, PasswordField, TextField } from '../../components/forms/TextFields';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Pending } from '../../components/ui/States';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo, useParams, useTitle } from '../../lib/routes';
import { useUser } from '../../lib/store/account';
import { toast } from '../../lib/store/overlays';
import { updateProfile } from '../../lib/store/session';

const editedFields = api.addUser.body.partial({ password: true });

function AccountForm({ user }: { user?: User }): ReactElement {
  const t = useT();
  const go = useGo();
  const isSelf = useUser().id === user?.id;
  const add = useAction(api.addUser);
  const edit = useAction(api.editUser);
  useTitle(user && t('account.edit'));
  const form = useCheckedForm(
    user ? editedFields : (api.addUser.body as unknown as typeof editedFields),
    {
      defaults: user
        ? { ...user, email: user.email ?? '' }
        : { id: newId(), fullName: '', email: '', password: '', role: 'student', studentIds: [] },
      async onSubmit({ password, ...fields }) {
        const body = { ...fields, studentIds: fields.role === 'student' ? fields.studentIds : [] };
        const saved = await (user
          ? edit.mutateAsync({ params: { id: user.id }, body })
          : add.mutateAsync({ body: { ...body, password: password! } }));
        toast(t('saved'));
        go.backTo('Accounts');
        if (isSelf) await updateProfile({ user: saved });
      },
    },
  );
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <FormScreen form={form}>
      <TextField form={form} name="fullName" label={t('fullName')} autoCapitalize="words" />
      <EmailField form={form} name="email" label={t('email')} />
      {!user && (
        <PasswordField
          form={form}
          name="password"
          label={t('password')}
          hint={t('password.hint')}
        />
      )}
      <ChipsField
        form={form}
        name="role"
        label={t('account.role')}
        options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
      />
      {role === 'student' && (
        <LinkedStudentsField form={form} name="studentIds" label={t('account.students')} />
      )}
      {user && (
        <>
          <ToggleField
            form={form}
            name="active"
            label={t('students.active')}
            hint={t('account.activeHint')}
          />
          {/* It would end this very session before the password could be read. */}
          {!isSelf && <TemporaryPassword user={user} />}
          <Button
            kind="danger"
            icon={IconUserX}
            label={t('erasure.title')}
            onPress={() => go.to('Erasure', { id: user.id })}
          />
        </>
      )}
    </FormScreen>
  );
}

export function AccountEditorScreen(): ReactElement {
  const { id = '' } = useParams<'AccountEditor'>();
  const user = useReply(api.getUser, { params: { id } }, { enabled: !!id, fleeting: true });
  return id && !user.data ? (
    <Screen>
      <Pending {...user} />
    </Screen>
  ) : (
    <AccountForm user={user.data} />
  );
}
