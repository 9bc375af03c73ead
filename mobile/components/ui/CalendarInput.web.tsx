import { dateField } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useLanguage, useT } from '../../lib/i18n';
import { formatDate } from '../../lib/i18n/format';
import { FONTS, RADIUS, TOUCH, useColors } from '../../lib/theme';
import type { CalendarInputProps } from './CalendarInput';
import { Text } from './Text';

export function CalendarInput({
  label,
  mode,
  value,
  onChange,
  invalid,
  disabled,
}: CalendarInputProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  // A year passes through 0002 and 0020 on its way to 2027, and must not be wiped meanwhile.
  const [unfinished, setUnfinished] = useState('');
  function change(typed: string): void {
    const isWhole = mode === 'time' ? Boolean(typed) : dateField.safeParse(typed).success;
    setUnfinished(isWhole ? '' : typed);
    onChange(isWhole ? typed : undefined);
  }
  return (
    <View>
      <input
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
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
      {/* A browser spells dates in its own language, where 01/06 may be January or June. */}
      {!isFocused && (
        <View
          aria-hidden
          style={[styles.cover, { backgroundColor: disabled ? colors.page : colors.card }]}
        >
          <Text numberOfLines={1} tone={value ? undefined : 'grey'}>
            {(value && mode === 'date' ? formatDate(language, value) : value) ?? t('choose')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 10,
    right: 32,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
