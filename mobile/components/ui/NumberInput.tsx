import { useState, type ReactElement } from 'react';
import { Input, type InputProps } from './Input';

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Null when empty, NaN when the text is no number. */
  onChange: (value: number | null) => void;
  parse?: (typed: string) => number;
  show?: (value: number) => string;
}

function parseDecimal(typed: string): number {
  return /^\s*-?\d+([.,]\d*)?\s*$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}

/** Keeps the text as typed for as long as it means the value given. */
export function NumberInput({
  value,
  onChange,
  parse = parseDecimal,
  show = String,
  ...rest
}: NumberInputProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const read = (text: string): number | null => (text.trim() ? parse(text) : null);
  const isOwn = typed !== undefined && Object.is(read(typed), value ?? null);
  const shown = typeof value === 'number' && !Number.isNaN(value) ? show(value) : '';
  return (
    <Input
      inputMode="numeric"
      selectTextOnFocus
      {...rest}
      value={isOwn ? typed : shown}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      onBlur={() => !Number.isNaN(value) && setTyped(undefined)}
    />
  );
}
