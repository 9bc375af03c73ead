import type { DiniyahSession } from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';

export function SessionRow({
  session,
  onPress,
}: {
  session: DiniyahSession;
  onPress?: () => void;
}): ReactElement {
  const t = useT();
  const { classGroup, subject, date, takenAt } = session;
  return (
    <ListRow
      title={`${classGroup} · ${subject}`}
      lines={[useFormats().date(date, 'EEEE, d MMM yyyy')]}
      trailing={
        <Pill
          tone={takenAt ? 'green' : 'gold'}
          label={t(takenAt ? 'diniyah.taken' : 'diniyah.notTaken')}
        />
      }
      onPress={onPress}
    />
  );
}
