import { api } from '@pondok/core';
import type { ReactElement } from 'react';
import { MARK_TONES } from '../../components/domain/diniyah/MarkCounts';
import { RollForm } from '../../components/domain/diniyah/RollForm';
import { SessionRow } from '../../components/domain/diniyah/SessionRow';
import { ListScreen, wholeList } from '../../components/layout/ListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { useT } from '../../lib/i18n';
import { useReply } from '../../lib/queries/hooks';
import { useParams } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

export function AttendanceScreen(): ReactElement {
  const t = useT();
  const { id } = useParams<'DiniyahAttendance'>();
  const mayMark = useMay(api.markAttendance);
  const roll = useReply(api.getRoll, { params: { id } });
  const heading = roll.data && <SessionRow session={roll.data.session} />;
  if (mayMark && roll.data?.items.length) return <RollForm roll={roll.data} heading={heading} />;
  return (
    <ListScreen
      pages={wholeList(roll.data?.items, roll)}
      keyOf={({ studentId }) => studentId}
      empty={t('diniyah.noStudents')}
      header={heading}
      renderItem={({ fullName, nis, mark }) => (
        <ListRow
          title={fullName}
          lines={[nis]}
          trailing={
            <Pill
              tone={mark ? MARK_TONES[mark] : 'grey'}
              label={t(mark ? `mark.${mark}` : 'diniyah.unmarked')}
            />
          }
        />
      )}
    />
  );
}
