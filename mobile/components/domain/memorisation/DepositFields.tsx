import {
  DEPOSIT_GRADES,
  DEPOSIT_TYPES,
  suggestPassage,
  type depositCorrectionSchema,
  type DepositType,
  type Passage,
} from '@pondok/core';
import { useEffect, useRef, type ReactElement } from 'react';
import type { z } from 'zod';
import { useField, type Form } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { useClassRoster } from '../../../lib/queries/memorisation';
import { useSchool } from '../../../lib/store/account';
import { useRosterEntry } from '../../../lib/store/roster';
import { PickerField } from '../../forms/ChoiceFields';
import { InstantField } from '../../forms/DateFields';
import { StudentField } from '../../forms/StudentField';
import { TextField } from '../../forms/TextFields';
import { Button } from '../../ui/Button';
import { Pair } from '../../ui/Stack';
import { AyahSteppers, PassagePlace } from './PassageInputs';
import { isWhole, PassageStrip } from './PassageStrip';

export type DepositValues = Omit<z.input<typeof depositCorrectionSchema>, 'reason'> & {
  reason?: string;
};

const PASSAGE_FIELDS = ['surah', 'endSurah', 'ayahStart', 'ayahEnd'] as const;

function setPassage(
  form: Pick<Form<DepositValues>, 'setValue'>,
  passage: Partial<Passage>,
  shouldDirty: boolean,
): void {
  for (const name of PASSAGE_FIELDS)
    form.setValue(name, (passage[name] ?? null) as number, { shouldDirty });
}

/** The full deposit form. With `suggests`, the passage follows the student and type until it is edited. */
export function DepositFields({
  form,
  suggests,
}: {
  form: Form<DepositValues>;
  suggests: boolean;
}): ReactElement {
  const t = useT();
  const { juzTable } = useSchool();
  const surah = useField<number, DepositValues>(form, 'surah');
  const endSurah = useField<number, DepositValues>(form, 'endSurah');
  const ayahStart = useField<number, DepositValues>(form, 'ayahStart');
  const ayahEnd = useField<number, DepositValues>(form, 'ayahEnd');
  const type = useField<DepositType, DepositValues>(form, 'type').value!;
  const recordedAt = useField<string, DepositValues>(form, 'recordedAt');
  const enrolled = useRosterEntry(useField<string, DepositValues>(form, 'studentId').value);
  const place = useClassRoster(enrolled?.classGroup)?.find(({ id }) => id === enrolled?.id);
  const suggestion = JSON.stringify(
    (place && suggestPassage(juzTable, place.bookmark, place.currentJuz, type)) ?? {},
  );
  const isEdited = useRef(!suggests);
  const { setValue, clearErrors } = form;
  useEffect(() => {
    if (isEdited.current) return;
    setPassage({ setValue }, JSON.parse(suggestion), false);
    clearErrors([...PASSAGE_FIELDS]);
  }, [suggestion, setValue, clearErrors]);

  const passage = {
    surah: surah.value,
    endSurah: endSurah.value,
    ayahStart: ayahStart.value,
    ayahEnd: ayahEnd.value,
  };
  const inputs = {
    value: passage,
    errors: { surah: surah.error, ayahStart: ayahStart.error, ayahEnd: ayahEnd.error },
    onChange(changed: Partial<Passage>) {
      isEdited.current = true;
      setPassage(form, changed, true);
      if (form.failure) void form.trigger([...PASSAGE_FIELDS]);
    },
  };
  return (
    <>
      <StudentField form={form} name="studentId" label={t('student')} />
      <Pair>
        <PickerField
          form={form}
          name="type"
          label={t('type')}
          options={DEPOSIT_TYPES.map((value) => ({ value, label: t(`deposit.${value}`) }))}
        />

        <PickerField
          form={form}
          name="grade"
          label={t('deposit.grade')}
          options={DEPOSIT_GRADES.map((value) => ({
            value,
            label: `${value} · ${t(`deposit.${value}`)}`,
          }))}
        />
      </Pair>
      <PassagePlace {...inputs} />
      <AyahSteppers {...inputs} backward={place?.bookmark.last[type]?.heading === 'backward'} />
      {isWhole(passage) && <PassageStrip passage={passage} />}
      <TextField form={form} name="note" label={t('note')} multiline />
      {recordedAt.value === undefined ? (
        <Button
          kind="plain"
          label={t('deposit.earlier')}
          onPress={() => recordedAt.onChange(new Date().toISOString())}
        />
      ) : (
        <InstantField form={form} name="recordedAt" label={t('deposit.heardAt')} />
      )}
    </>
  );
}
