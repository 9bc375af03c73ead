import type { ReactElement } from 'react';
import { useT } from '../../lib/i18n';
import { useIsOnline } from '../../lib/store/connection';
import { useClassNames, useRosters } from '../../lib/store/roster';
import { Select } from '../ui/Input';
import type { Option } from '../ui/Chips';

export function useClassOptions(): Option<string>[] {
  return useClassNames().map((name) => ({ value: name, label: name }));
}

/** False while the classes may still be on their way. */
export function useHasNoClasses(): boolean {
  const isOnline = useIsOnline();
  return useRosters(({ classes, isKnown }) => classes.size === 0 && (isKnown || !isOnline));
}

/** For staff. Undefined is every class. */
export function ClassFilter({
  value,
  onChange,
  disabled,
}: {
  disabled?: boolean;
  value: string | undefined;
  onChange: (classGroup: string | undefined) => void;
}): ReactElement {
  const t = useT();
  const options = [{ value: '', label: t('allClasses') }, ...useClassOptions()];
  return (
    <Select
      label={t('class')}
      options={options}
      disabled={disabled}
      value={value ?? ''}
      onChange={(name) => onChange(name || undefined)}
    />
  );
}
