import { instantOf, wallClockAt } from '@pondok/core';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { useSchool } from '../../lib/store/account';
import { Button } from '../ui/Button';
import { CalendarInput } from '../ui/CalendarInput';
import { Column, Pair } from '../ui/Stack';
import { Labelled } from './Labelled';

export function DateField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value, onChange, error, state } = useField<string, Values>(form, name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <CalendarInput mode="date" label={label} value={value} onChange={onChange} {...state} />
    </Labelled>
  );
}

/** An instant, entered by the school's clock and labelled with its zone. */
export function InstantField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const t = useT();
  const school = useSchool();
  const { value, onChange, error, state } = useField<string, Values>(form, name);
  const [half, setHalf] = useState<(string | undefined)[]>([]);
  const [date, time] = value ? wallClockAt(school, value).split('T') : half;
  function change(newDate: string | undefined, newTime: string | undefined): void {
    setHalf([newDate, newTime]);
    // Half an instant is empty text, which fails even where the field is optional.
    onChange(newDate && newTime ? instantOf(school, newDate, newTime) : '');
  }
  return (
    <Labelled label={`${label} (${useFormats().zone})`} hint={hint} error={error}>
      <Pair>
        <CalendarInput
          mode="date"
          label={`${label}: ${t('date')}`}
          value={date}
          onChange={(picked) => change(picked, time)}
          {...state}
        />

        <CalendarInput
          mode="time"
          label={`${label}: ${t('time')}`}
          value={time}
          onChange={(picked) => change(date, picked)}
          {...state}
        />
      </Pair>
    </Labelled>
  );
}

export interface DateRange {
  from?: string;
  to?: string;
}

/** The `from` and `to` of a history's filter. */
export function DateRangeFilter({
  value,
  onChange,
}: {
  value: DateRange;
  onChange: (range: DateRange) => void;
}): ReactElement {
  const t = useT();
  const picker = (end: keyof DateRange): ReactElement => (
    <Labelled label={t(end)}>
      <CalendarInput
        mode="date"
        label={t(end)}
        value={value[end]}
        onChange={(date) => onChange({ from: value.from, to: value.to, [end]: date })}
      />
    </Labelled>
  );
  return (
    <Column gap={0}>
      <Pair>
        {picker('from')}
        {picker('to')}
      </Pair>
      {(value.from || value.to) && (
        <Button
          kind="plain"
          icon={IconX}
          label={t('clear')}
          onPress={() => onChange({ from: undefined, to: undefined })}
        />
      )}
    </Column>
  );
}
