import { api, POCKET_DIRECTIONS } from '@pondok/core';
import type { ReactElement } from 'react';
import { BalanceCard } from '../../components/domain/pocket/BalanceCard';
import { ChipsField } from '../../components/forms/ChoiceFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { RupiahField, TextField } from '../../components/forms/TextFields';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction } from '../../lib/queries/hooks';
import { useGo, useParams } from '../../lib/routes';
import { toast } from '../../lib/store/overlays';

export function PocketEntryScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { studentId, direction } = useParams<'PocketEntry'>();
  const add = useAction(api.addPocketTransaction);
  const form = useCheckedForm(api.addPocketTransaction.body, {
    defaults: { id: newId(), studentId, direction, note: '' },
    async onSubmit(body) {
      await add.mutateAsync({ body });
      toast(t('saved'));
      go.backTo('Pocket', { studentId });
    },
  });
  return (
    <FormScreen form={form}>
      <BalanceCard studentId={studentId} />
      <ChipsField
        form={form}
        name="direction"
        label={t('type')}
        options={POCKET_DIRECTIONS.map((value) => ({ value, label: t(`pocket.${value}`) }))}
      />
      <RupiahField form={form} name="amount" label={t('pocket.amount')} />
      <TextField form={form} name="note" label={t('note')} />
    </FormScreen>
  );
}
