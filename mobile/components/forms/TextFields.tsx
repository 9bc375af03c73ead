import { groupDigits, parseRupiah } from '@pondok/core';
import IconEye from '@tabler/icons-react-native/IconEye';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { IconButton } from '../ui/Button';
import { Input, type InputProps } from '../ui/Input';
import { NumberInput, type NumberInputProps } from '../ui/NumberInput';
import { Column, Row } from '../ui/Stack';
import { Labelled } from './Labelled';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> & Omit<InputProps, 'value'>;

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const { value = '', onChange, error, state } = useField<string, Values>(form, name);
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <Input value={value} onChangeText={onChange} {...state} {...input} />
    </Labelled>
  );
}

export function EmailField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues>({
  form,
  name,
  hint,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const t = useT();
  const { value = '', onChange, error, state } = useField<string, Values>(form, name);
  const [visible, setVisible] = useState(false);
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <Row gap={0}>
        <Column grow>
          <Input
            value={value}
            onChangeText={onChange}
            secureTextEntry={!visible}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="new-password"
            {...state}
            {...input}
          />
        </Column>
        <IconButton
          label={t(visible ? 'password.hide' : 'password.show')}
          icon={visible ? IconEyeOff : IconEye}
          onPress={() => setVisible(!visible)}
        />
      </Row>
    </Labelled>
  );
}

type NumberFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<NumberInputProps, 'value' | 'onChange'>;

export function NumberField<Values extends FieldValues>({
  form,
  name,
  hint,
  ...input
}: NumberFieldProps<Values>): ReactElement {
  const { value, onChange, error, state } = useField<number, Values>(form, name);
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <NumberInput value={value} onChange={onChange} {...state} {...input} />
    </Labelled>
  );
}

/** Whole rupiah, where a typed `500.000` is five hundred thousand. */
export function RupiahField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
): ReactElement {
  return <NumberField parse={parseRupiah} show={groupDigits} placeholder="Rp" {...props} />;
}
