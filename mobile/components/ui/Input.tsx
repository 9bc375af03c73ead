import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { Picker } from '@react-native-picker/picker';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useT } from '../../lib/i18n';
import { FONTS, RADIUS, themedStyles, TOUCH, useColors } from '../../lib/theme';
import type { Option } from './Chips';
import { Text } from './Text';
import { Touch } from './Touch';

interface ControlProps {
  label: string;
  invalid?: boolean;
  disabled?: boolean;
}

export type InputProps = ComponentProps<typeof TextInput> &
  ControlProps & { ref?: React.Ref<TextInput> };

export function Input({ label, invalid, disabled, style, ...rest }: InputProps): ReactElement {
  const styles = useControlStyles();
  return (
    <TextInput
      aria-label={label}
      readOnly={disabled}
      placeholderTextColor={useColors().muted}
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        styles.box,
        styles.text,
        rest.multiline && styles.multiline,
        invalid && styles.invalid,
        disabled && styles.disabled,
        style,
      ]}
    />
  );
}

/** Holds its own text and reports it after a pause, so that typing redraws no list and floods no server. */
export function SearchBox({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (search: string) => void;
}): ReactElement {
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), 200);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);
  return (
    <Input
      label={label}
      placeholder={label}
      value={typed}
      onChangeText={setTyped}
      inputMode="search"
      autoCorrect={false}
      maxLength={100}
    />
  );
}

/** Looks like an input, and opens a sheet or a picker. */
export function Opener({
  label,
  value,
  onPress,
  invalid,
  disabled,
}: ControlProps & { value: string | undefined; onPress: () => void }): ReactElement {
  const t = useT();
  const styles = useControlStyles();
  return (
    <Touch
      aria-label={`${label}: ${value ?? t('choose')}`}
      onPress={onPress}
      disabled={disabled}
      style={[styles.box, styles.opener, invalid && styles.invalid]}
    >
      <Text tone={value ? undefined : 'grey'}>{value ?? t('choose')}</Text>
      <View>
        <IconChevronDown size={18} color={useColors().muted} />
      </View>
    </Touch>
  );
}

interface SelectProps<Value> extends ControlProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** The platform's own picker. */
export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  invalid,
  disabled,
}: SelectProps<Value>): ReactElement {
  const t = useT();
  const styles = useControlStyles();
  const isChosen = options.some((option) => option.value === value);
  function choose(picked: string): void {
    const option = options.find((candidate) => String(candidate.value) === picked);
    if (option) onChange(option.value);
  }
  return (
    <View
      style={[styles.box, styles.pickerBox, invalid && styles.invalid, disabled && styles.disabled]}
    >
      <Picker
        aria-label={label}
        prompt={label}
        enabled={!disabled}
        selectedValue={isChosen ? String(value) : '?'}
        onValueChange={choose}
        dropdownIconColor={useColors().muted}
        style={[styles.text, styles.picker]}
        itemStyle={[styles.text, styles.wheel]}
      >
        {!isChosen && <Picker.Item value="?" label={t('choose')} />}
        {options.map((option) => (
          <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
        ))}
      </Picker>
    </View>
  );
}

export const useControlStyles = themedStyles((colors) => ({
  box: {
    minHeight: TOUCH,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  // Under 16, iOS Safari zooms in on a focused input.
  text: { fontFamily: FONTS.body, fontSize: 16, color: colors.text },
  multiline: { minHeight: 76, paddingVertical: 8, textAlignVertical: 'top' },
  invalid: { borderColor: colors.accent.red, borderWidth: 2 },
  disabled: { backgroundColor: colors.page },
  opener: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  pickerBox: { paddingHorizontal: 8, justifyContent: 'center' },
  picker: { minHeight: TOUCH - 2, borderWidth: 0, backgroundColor: colors.card },
  wheel: { height: 120 },
}));
