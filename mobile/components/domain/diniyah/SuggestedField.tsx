import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { Labelled } from '../../forms/Labelled';
import { Chips } from '../../ui/Chips';
import { Input } from '../../ui/Input';

/** Free text, with what was used lately a tap away so that spellings stay alike. */
export function SuggestedField<Values extends FieldValues>({
  form,
  name,
  label,
  suggestions = [],
}: FieldProps<Values> & { suggestions?: string[] }): ReactElement {
  const t = useT();
  const { value = '', onChange, error, state } = useField<string, Values>(form, name);
  return (
    <>
      <Labelled label={label} error={error}>
        <Input
          label={label}
          value={value}
          onChangeText={onChange}
          autoCapitalize="words"
          {...state}
        />
      </Labelled>
      {suggestions.length > 0 && (
        <Chips
          label={t('diniyah.recent', { label })}
          options={suggestions.map((text) => ({ value: text, label: text }))}
          value={value}
          onChange={onChange}
          disabled={state.disabled}
        />
      )}
    </>
  );
}
