import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLanguage, useT } from '../../lib/i18n';
import { formatDate } from '../../lib/i18n/format';
import { Button } from './Button';
import { Opener } from './Input';
import { Sheet } from './Sheet';

export interface CalendarInputProps {
  label: string;
  /** The value is `YYYY-MM-DD` or `HH:mm`: a wall clock's reading, in no time zone. */
  mode: 'date' | 'time';
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  invalid?: boolean;
  disabled?: boolean;
}

export function CalendarInput({
  label,
  mode,
  value,
  onChange,
  ...state
}: CalendarInputProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const [draft, setDraft] = useState<Date>();
  const close = (): void => setDraft(undefined);
  function open(): void {
    const local = mode === 'date' ? `${value}T12:00:00` : `2000-01-15T${value}:00`;
    setDraft(value ? new Date(local) : new Date());
  }
  function accept(picked: Date): void {
    close();
    onChange(format(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  }
  return (
    <>
      <Opener
        label={label}
        value={value && mode === 'date' ? formatDate(language, value) : value}
        onPress={open}
        {...state}
      />
      {draft && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={draft}
          is24Hour
          onValueChange={(_, picked) => accept(picked)}
          onDismiss={close}
        />
      )}
      {draft && Platform.OS === 'ios' && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            mode={mode}
            value={draft}
            display="spinner"
            locale={language === 'id' ? 'id-ID' : 'en-GB'}
            onValueChange={(_, picked) => setDraft(picked)}
          />
          <Button label={t('done')} onPress={() => accept(draft)} />
        </Sheet>
      )}
    </>
  );
}
