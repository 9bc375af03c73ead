import { api, DEFAULT_STARTING_JUZ, GENDERS, JUZ_NUMBERS, type Student } from '@pondok/core';
import type { ReactElement } from 'react';
import { ChipsField, PickerField, ToggleField } from '../../components/forms/ChoiceFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextFields';
import { Screen } from '../../components/layout/Screen';
import { Pending } from '../../components/ui/States';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction } from '../../lib/queries/hooks';
import { useStudent } from '../../lib/queries/students';
import { useGo, useParams, useTitle } from '../../lib/routes';
import { useClassNames } from '../../lib/store/roster';

function StudentForm({ student }: { student?: Student }): ReactElement {
  const t = useT();
  const go = useGo();
  const add = useAction(api.addStudent);
  const edit = useAction(api.editStudent);
  const classes = useClassNames();
  useTitle(student && t('students.edit'));
  const form = useCheckedForm(api.addStudent.body, {
    defaults: student
      ? { ...student, currentJuz: student.startingJuz }
      : {
          id: newId(),
          nis: '',
          fullName: '',
          classGroup: '',
          active: true,
          currentJuz: DEFAULT_STARTING_JUZ,
        },
    async onSubmit(body) {
      const { id } = await (student
        ? edit.mutateAsync({ params: { id: student.id }, body })
        : add.mutateAsync({ body }));
      go.backTo('Student', { id });
    },
  });
  return (
    <FormScreen form={form}>
      <TextField form={form} name="fullName" label={t('fullName')} autoCapitalize="words" />
      <TextField form={form} name="nis" label={t('students.nis')} autoCorrect={false} />
      <ChipsField
        form={form}
        name="gender"
        label={t('students.gender')}
        options={GENDERS.map((value) => ({ value, label: t(`students.${value}`) }))}
      />
      <TextField
        form={form}
        name="classGroup"
        label={t('class')}
        hint={classes.slice(0, 12).join(', ')}
        autoCapitalize="characters"
      />
      <PickerField
        form={form}
        name="currentJuz"
        label={t('students.startingJuz')}
        hint={t('students.startingJuzHint')}
        options={JUZ_NUMBERS.map((juz) => ({ value: juz, label: t('juzNumber', { juz }) }))}
      />
      {student && (
        <ToggleField
          form={form}
          name="active"
          label={t('students.active')}
          hint={t('students.activeHint')}
        />
      )}
    </FormScreen>
  );
}

export function StudentEditorScreen(): ReactElement {
  const { id } = useParams<'StudentEditor'>();
  const student = useStudent(id);
  if (id && !student.data)
    return (
      <Screen>
        <Pending {...student} />
      </Screen>
    );
  return <StudentForm student={student.data} />;
}
