import { useState, type ReactElement } from 'react';
import { useT } from '../../lib/i18n';
import { SearchBox } from '../ui/Input';
import { Pair } from '../ui/Stack';
import { ClassFilter } from './ClassFilter';

/** A name and a class to narrow a list by, and the controls that set them. */
export function useStudentFilters(): [{ q?: string; classGroup?: string }, ReactElement] {
  const t = useT();
  const [search, setSearch] = useState('');
  const [classGroup, setClassGroup] = useState<string>();
  const q = search || undefined;
  const controls = (
    <Pair>
      <SearchBox label={t('students.nameOrNis')} onSearch={setSearch} />
      <ClassFilter value={classGroup} onChange={setClassGroup} />
    </Pair>
  );
  return [{ q, classGroup }, controls];
}
