import { dateAt, LAPSE_DAYS, shiftDate } from '@pondok/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useState, type ReactElement } from 'react';
import { ClassFilter } from '../../components/domain/ClassFilter';
import { ListScreen } from '../../components/layout/ListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { useStudents } from '../../lib/queries/students';
import { useGo, useParams, useTitle } from '../../lib/routes';
import { useSchool } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';

export function NotRecitedScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { day } = useFormats();
  const isWeek = useParams<'NotRecited'>().span === 'week';
  const [classGroup, setClassGroup] = useState<string>();
  const notRecitedSince = shiftDate(dateAt(useSchool(), useNow()), isWeek ? 1 - LAPSE_DAYS : 0);
  useTitle(t(isWeek ? 'silent.week' : 'silent.today'));
  return (
    <ListScreen
      pages={useStudents({ active: true, classGroup, notRecitedSince })}
      keyOf={({ id }) => id}
      empty={t('silent.empty')}
      emptyIcon={IconCheck}
      header={<ClassFilter value={classGroup} onChange={setClassGroup} />}
      renderItem={({ id, fullName, lastRecitedAt, ...student }) => (
        <ListRow
          title={fullName}
          lines={[
            lastRecitedAt
              ? t('class.lastRecited', { date: day(lastRecitedAt) })
              : t('deposit.empty'),
          ]}
          trailing={<Pill tone="grey" label={student.classGroup} />}
          onPress={() => go.to('Memorisation', { studentId: id })}
        />
      )}
    />
  );
}
