import IconLink from '@tabler/icons-react-native/IconLink';
import IconUnlink from '@tabler/icons-react-native/IconUnlink';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { useStudent } from '../../../lib/queries/students';
import { Labelled } from '../../forms/Labelled';
import { StudentSheet } from '../../forms/StudentField';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function LinkedStudent({
  id,
  disabled,
  onUnlink,
}: {
  id: string;
  disabled: boolean;
  onUnlink: () => void;
}): ReactElement {
  const t = useT();
  const student = useStudent(id).data;
  const name = student ? `${student.fullName} · ${student.classGroup}` : t('loading');
  return (
    <Row>
      <Column grow>
        <Text>{name}</Text>
      </Column>
      <IconButton
        icon={IconUnlink}
        label={`${t('students.unlink')} ${name}`}
        disabled={disabled}
        onPress={onUnlink}
      />
    </Row>
  );
}

export function LinkedStudentsField<Values extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const t = useT();
  const { value: ids = [], onChange, error, state } = useField<string[], Values>(form, name);
  const [isPicking, setPicking] = useState(false);
  const without = (id: string): string[] => ids.filter((other) => other !== id);
  return (
    <Labelled label={label} error={error}>
      {ids.map((id) => (
        <LinkedStudent
          key={id}
          id={id}
          disabled={state.disabled}
          onUnlink={() => onChange(without(id))}
        />
      ))}
      <Button
        kind="outline"
        icon={IconLink}
        label={t('account.linkStudent')}
        disabled={state.disabled}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <StudentSheet
          onPick={({ id }) => onChange([...without(id), id])}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
