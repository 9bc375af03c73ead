import { foldText, searchTest } from '@pondok/core';
import { useMemo, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useStudent } from '../../lib/queries/students';
import { useEnrolled, useRosterEntry, type Enrolled } from '../../lib/store/roster';
import { useHasNoClasses } from '../domain/ClassFilter';
import { Opener } from '../ui/Input';
import { ListRow } from '../ui/ListRow';
import { SearchSheet } from '../ui/SearchSheet';
import { Empty } from '../ui/States';
import { Labelled } from './Labelled';

/** For staff: searches the active students on the device, so it needs no signal. */
export function StudentSheet({
  onPick,
  onClose,
}: {
  onPick: (student: Enrolled) => void;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const [search, setSearch] = useState('');
  const students = useEnrolled();
  const index = useMemo(
    () =>
      students.map((student) => ({
        student,
        text: foldText(`${student.fullName} ${student.nis} ${student.classGroup}`),
      })),
    [students],
  );
  const isWanted = searchTest(search);
  const hasNoClasses = useHasNoClasses();
  return (
    <SearchSheet
      title={t('student')}
      searchLabel={t('students.search')}
      search={search}
      onSearch={setSearch}
      onClose={onClose}
      items={index.filter(({ text }) => isWanted(text))}
      placeholder={hasNoClasses && <Empty text={t('class.noRoster')} />}
      renderItem={({ student }) => (
        <ListRow
          flat
          title={student.fullName}
          lines={[`${student.classGroup} · ${student.nis}`]}
          onPress={() => {
            onClose();
            onPick(student);
          }}
        />
      )}
    />
  );
}

export function StudentField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  onPick,
}: FieldProps<Values> & { onPick?: (student: Enrolled) => void }): ReactElement {
  const { value, onChange, error, state } = useField<string, Values>(form, name);
  const [isOpen, setOpen] = useState(false);
  const enrolled = useRosterEntry(value);
  const student = useStudent(enrolled ? undefined : value).data ?? enrolled;
  function pick(picked: Enrolled): void {
    onChange(picked.id);
    onPick?.(picked);
  }
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Opener
        label={label}
        value={student && `${student.fullName} · ${student.classGroup}`}
        onPress={() => setOpen(true)}
        {...state}
      />
      {isOpen && <StudentSheet onPick={pick} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}
