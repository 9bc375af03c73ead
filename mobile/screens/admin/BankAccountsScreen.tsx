import { api, type BankAccount } from '@pondok/core';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextFields';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Pending } from '../../components/ui/States';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { toast } from '../../lib/store/overlays';
import { updateProfile } from '../../lib/store/session';

const schema = api.editSchool.body.pick({ bankAccounts: true }).required();

function BankAccountsForm({ bankAccounts }: { bankAccounts: BankAccount[] }): ReactElement {
  const t = useT();
  const go = useGo();
  const edit = useAction(api.editSchool);
  const form = useCheckedForm(schema, {
    defaults: { bankAccounts },
    async onSubmit(body) {
      await updateProfile({ school: await edit.mutateAsync({ body }) });
      toast(t('saved'));
      go.back();
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'bankAccounts' });
  return (
    <FormScreen form={form}>
      <Banner tone="blue" text={t('bank.hint')} />
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          title={t('bank.nth', { n: index + 1 })}
          aside={
            <IconButton
              label={t('bank.remove')}
              icon={IconTrash}
              disabled={form.disabled}
              onPress={() => remove(index)}
            />
          }
        >
          <TextField form={form} name={`bankAccounts.${index}.bank`} label={t('bank.name')} />
          <TextField
            form={form}
            name={`bankAccounts.${index}.number`}
            label={t('bank.number')}
            inputMode="numeric"
          />
          <TextField
            form={form}
            name={`bankAccounts.${index}.holder`}
            label={t('bank.holder')}
            autoCapitalize="words"
          />
        </Card>
      ))}
      <Button
        needsSignal
        kind="outline"
        icon={IconPlus}
        label={t('bank.add')}
        onPress={() => append({ bank: '', number: '', holder: '' })}
      />
    </FormScreen>
  );
}

export function BankAccountsScreen(): ReactElement {
  const query = useReply(api.getSchool, {}, { pollMs: false, fresh: true });
  if (query.data && query.isFetchedAfterMount)
    return <BankAccountsForm bankAccounts={query.data.bankAccounts} />;
  return (
    <Screen>
      <Pending {...query} />
    </Screen>
  );
}
