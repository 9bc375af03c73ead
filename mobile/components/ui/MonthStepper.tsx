import { shiftMonth } from '@pondok/core';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement } from 'react';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

export function MonthStepper({
  value,
  onChange,
  disabled,
}: {
  value: string;
  onChange: (month: string) => void;
  disabled?: boolean;
}): ReactElement {
  const t = useT();
  return (
    <Row spread>
      <IconButton
        label={t('previousMonth')}
        icon={IconChevronLeft}
        disabled={disabled}
        onPress={() => onChange(shiftMonth(value, -1))}
      />
      <Text variant="title" aria-live="polite">
        {useFormats().month(value)}
      </Text>
      <IconButton
        label={t('nextMonth')}
        icon={IconChevronRight}
        disabled={disabled}
        onPress={() => onChange(shiftMonth(value, 1))}
      />
    </Row>
  );
}
