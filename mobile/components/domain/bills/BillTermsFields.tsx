import type { billTermsFields } from '@pondok/core';
import { BILL_CATEGORIES, monthAt } from '@pondok/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useField, type Form } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { useSchool } from '../../../lib/store/account';
import { useNow } from '../../../lib/useNow';
import { PickerField } from '../../forms/ChoiceFields';
import { DateField } from '../../forms/DateFields';
import { Labelled } from '../../forms/Labelled';
import { RupiahField, TextField } from '../../forms/TextFields';
import { MonthStepper } from '../../ui/MonthStepper';

type Terms = z.input<typeof billTermsFields>;

/** What a new bill and an edited one share. The month follows the due date until it is stepped. */
export function BillTermsFields<Values extends Terms>({
  form: whole,
  isAmountFixed,
  tuitionHint,
}: {
  form: Form<Values>;
  isAmountFixed?: boolean;
  tuitionHint?: string;
}): ReactElement {
  const t = useT();
  const form = whole as unknown as Form<Terms>;
  const thisMonth = monthAt(useSchool(), useNow());
  const dueDate = useWatch({ control: form.control, name: 'dueDate' });
  const isTuition = useWatch({ control: form.control, name: 'category' }) === 'tuition';
  const month = useField<string, Terms>(form, 'month');
  return (
    <>
      <PickerField
        form={form}
        name="category"
        label={t('bill.category')}
        hint={isTuition ? tuitionHint : undefined}
        options={BILL_CATEGORIES.map((value) => ({ value, label: t(`bill.${value}`) }))}
      />
      <TextField form={form} name="title" label={t('bill.titleField')} />
      {!isAmountFixed && <RupiahField form={form} name="amount" label={t('bill.amount')} />}
      <DateField form={form} name="dueDate" label={t('bill.dueDate')} />
      <Labelled label={t('bill.month')} hint={t('bill.monthHint')} error={month.error}>
        <MonthStepper
          value={month.value ?? (dueDate?.slice(0, 7) || thisMonth)}
          onChange={month.onChange}
          disabled={form.disabled}
        />
      </Labelled>
    </>
  );
}
