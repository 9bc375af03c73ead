import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { PickerField } from '../../forms/ChoiceFields';
import { useClassOptions, useHasNoClasses } from '../ClassFilter';

export function ClassField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, 'form' | 'name'>,
): ReactElement {
  const t = useT();
  const hint = useHasNoClasses() ? t('class.noRoster') : undefined;
  return <PickerField {...field} label={t('class')} hint={hint} options={useClassOptions()} />;
}
