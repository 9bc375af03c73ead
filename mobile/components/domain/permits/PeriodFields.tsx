import { dateAt, daysBetween, instantOf, shiftDate, usualDeadlines } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { useSchool } from '../../../lib/store/account';
import { useNow } from '../../../lib/useNow';
import { InstantField } from '../../forms/DateFields';
import { Chips, type Option } from '../../ui/Chips';
import { Column } from '../../ui/Stack';

export function thisMinute(): string {
  return `${new Date().toISOString().slice(0, 16)}:00.000Z`;
}

function Shortcuts<Values extends FieldValues>({
  form,
  name,
  label,
  options,
}: FieldProps<Values> & { options: (Option<string> & { caption?: string })[] }): ReactElement {
  const { value, onChange, state } = useField<string, Values>(form, name);
  return (
    <Chips
      fill
      label={label}
      options={options}
      value={value}
      onChange={onChange}
      disabled={state.disabled}
    />
  );
}

/** The pickers for when a student leaves, with the two usual answers a tap away. */
export function StartField<Values extends FieldValues>(field: FieldProps<Values>): ReactElement {
  const t = useT();
  const school = useSchool();
  const [now] = useState(thisMinute);
  const time = '08:00';
  const options = [
    { value: now, label: t('permit.now') },
    {
      value: instantOf(school, shiftDate(dateAt(school, now), 1), time),
      label: t('permit.tomorrow'),
      caption: time,
    },
  ];
  return (
    <Column>
      <InstantField {...field} />
      <Shortcuts {...field} options={options} />
    </Column>
  );
}

/** The pickers for a deadline, with the usual ones that follow `after` a tap away. */
export function DeadlineField<Values extends FieldValues>({
  after,
  ...field
}: FieldProps<Values> & { after: string | undefined }): ReactElement {
  const t = useT();
  const school = useSchool();
  const formats = useFormats();
  const now = useNow();
  const options = usualDeadlines(school, after && after > now ? after : now).map((value) => {
    const daysAhead = daysBetween(dateAt(school, now), dateAt(school, value));
    const near = [t('today'), t('permit.tomorrow')][daysAhead];
    return { value, label: near ?? formats.day(value, 'EEE d MMM'), caption: formats.time(value) };
  });
  return (
    <Column>
      <InstantField {...field} />
      <Shortcuts {...field} options={options} />
    </Column>
  );
}
