import { api } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/domain/Avatar';
import { ClassFilter } from '../../components/domain/ClassFilter';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { SearchBox } from '../../components/ui/Input';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import { useT } from '../../lib/i18n';
import { useStudents } from '../../lib/queries/students';
import { useGo } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

export function StudentsScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const [search, setSearch] = useState('');
  const [classGroup, setClassGroup] = useState<string>();
  return (
    <ListScreen
      pages={useStudents({ q: search, classGroup })}
      keyOf={({ id }) => id}
      empty={t(search || classGroup ? 'noMatches' : 'students.empty')}
      footer={
        useMay(api.addStudent) && (
          <Row>
            <Button
              grow
              kind="outline"
              label={t('import.title')}
              onPress={() => go.to('RosterImport')}
            />
            <Button
              grow
              needsSignal
              label={t('students.add')}
              onPress={() => go.to('StudentEditor')}
            />
          </Row>
        )
      }
      header={
        <>
          <SearchBox label={t('students.search')} onSearch={setSearch} />
          <ClassFilter value={classGroup} onChange={setClassGroup} />
        </>
      }
      renderItem={(student) => (
        <ListRow
          title={student.fullName}
          leading={<Avatar name={student.fullName} />}
          lines={[
            `${student.classGroup} · ${student.nis} · ${t('juzNumber', { juz: student.currentJuz })}`,
          ]}
          trailing={!student.active && <Pill tone="grey" label={t('students.inactive')} />}
          onPress={() => go.to('Student', { id: student.id })}
        />
      )}
    />
  );
}
