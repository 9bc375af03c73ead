import { api, scoreField, type GradeSheet, type GradeSheetKey } from '@pondok/core';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';
import { z } from 'zod';
import { useCheckedForm, useField, type Form } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { useAction } from '../../../lib/queries/hooks';
import { useGo } from '../../../lib/routes';
import { toast } from '../../../lib/store/overlays';
import { FormScreen } from '../../forms/FormScreen';
import { useFaultyField } from '../../forms/revealErrors';
import { ListRow } from '../../ui/ListRow';
import { NumberInput, type NumberInputProps } from '../../ui/NumberInput';
import { Text } from '../../ui/Text';

// By student: undefined is untouched, and null is a score that was emptied.
const typedScores = z.record(z.string(), scoreField.nullish());

interface RowProps extends Pick<NumberInputProps, 'ref' | 'onSubmitEditing'> {
  form: Form<z.input<typeof typedScores>>;
  student: GradeSheet['items'][number];
}

function ScoreRow({ form, student, ...input }: RowProps): ReactElement {
  const t = useT();
  const { studentId, fullName, nis, score } = student;
  const { onChange, error, state } = useField<number>(form, studentId);
  const typed = useWatch({ control: form.control, name: studentId });
  return (
    <View ref={useFaultyField(Boolean(error))}>
      <ListRow
        title={fullName}
        lines={[nis]}
        trailing={
          <NumberInput
            label={t('diniyah.scoreOf', { name: fullName })}
            value={typed === undefined ? score : typed}
            onChange={onChange}
            enterKeyHint="next"
            submitBehavior="submit"
            style={styles.score}
            {...state}
            {...input}
          />
        }
      >
        {error && (
          <Text variant="small" tone="red" role="alert">
            {error}
          </Text>
        )}
      </ListRow>
    </View>
  );
}

interface Props {
  sheetKey: GradeSheetKey;
  students: GradeSheet['items'];
  heading: ReactNode;
}

export function GradeSheetForm({ sheetKey, students, heading }: Props): ReactElement {
  const t = useT();
  const go = useGo();
  const inputs = useRef<(TextInput | null)[]>([]);
  const save = useAction(api.saveGradeSheet);
  const form = useCheckedForm(typedScores, {
    defaults: {},
    async onSubmit(typed) {
      const scores = students.flatMap(({ studentId }) => {
        const score = typed[studentId];
        return score === undefined ? [] : { studentId, score };
      });
      await save.mutateAsync({ body: { ...sheetKey, scores } });
      toast(t('diniyah.gradesSaved'));
      go.backTo('DiniyahGrades');
    },
  });
  return (
    <FormScreen form={form} submitLabel={t('diniyah.saveGrades')}>
      {heading}
      <Text variant="small" tone="grey">
        {t('diniyah.scoreHint')}
      </Text>
      {students.map((student, index) => (
        <ScoreRow
          key={student.studentId}
          form={form}
          student={student}
          ref={(input) => void (inputs.current[index] = input)}
          onSubmitEditing={() => inputs.current[index + 1]?.focus()}
        />
      ))}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ score: { width: 76, textAlign: 'center' } });
