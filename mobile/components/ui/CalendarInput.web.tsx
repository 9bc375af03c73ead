import { dateField } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { FONTS, RADIUS, TOUCH, useColors } from '../../lib/theme';
import type { CalendarInputProps } from './CalendarInput';

export function CalendarInput({
  label,
  mode,
  value,
  onChange,
  invalid,
  disabled,
}: CalendarInputProps): ReactElement {
  const colors = useColors();
  // A year passes through 0002 and 0020 on its way to 2027, and must not be wiped meanwhile.
  const [unfinished, setUnfinished] = useState('');
  function change(typed: string): void {
    const isWhole = mode === 'time' ? Boolean(typed) : dateField.safeParse(typed).success;
    setUnfinished(isWhole ? '' : typed);
    onChange(isWhole ? typed : undefined);
  }
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      disabled={disabled}
      value={value ?? unfinished}
      onChange={({ target }) => change(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        height: TOUCH,
        padding: '0 10px',
        border: `${invalid ? 2 : 1}px solid ${invalid ? colors.accent.red : colors.inputBorder}`,
        borderRadius: RADIUS.control,
        background: disabled ? colors.page : colors.card,
        color: colors.text,
        colorScheme: useColorScheme() ?? 'light',
        font: `16px ${FONTS.body}`,
      }}
    />
  );
}
