import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../lib/forms';
import { Chips, type Option } from '../ui/Chips';
import { Select } from '../ui/Input';
import { Toggle } from '../ui/Toggle';
import { Labelled } from './Labelled';

interface ChoiceProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Option<Value>[];
}

export function ChipsField<Values extends FieldValues, Value>({
  form,
  name,
  label,
  hint,
  options,
}: ChoiceProps<Values, Value>): ReactElement {
  const { value, onChange, error } = useField<Value, Values>(form, name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Chips
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        disabled={form.disabled}
      />
    </Labelled>
  );
}

export function PickerField<Values extends FieldValues, Value extends string | number>({
  form,
  name,
  label,
  hint,
  options,
}: ChoiceProps<Values, Value>): ReactElement {
  const { value, onChange, error, state } = useField<Value, Values>(form, name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Select label={label} options={options} value={value} onChange={onChange} {...state} />
    </Labelled>
  );
}

export function ToggleField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value = false, onChange } = useField<boolean, Values>(form, name);
  return (
    <Toggle label={label} hint={hint} value={value} onChange={onChange} disabled={form.disabled} />
  );
}
