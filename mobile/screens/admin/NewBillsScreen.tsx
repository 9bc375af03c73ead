import { api, type BillRunOutcome, type InputOf } from '@pondok/core';
import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useClassOptions } from '../../components/domain/ClassFilter';
import { BillTermsFields } from '../../components/domain/bills/BillTermsFields';
import { RunPreviewSheet } from '../../components/domain/bills/RunPreviewSheet';
import { ChipsField, PickerField } from '../../components/forms/ChoiceFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { StudentField } from '../../components/forms/StudentField';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { request } from '../../lib/http';
import { useT } from '../../lib/i18n';
import { useAction } from '../../lib/queries/hooks';
import { useGo, useParams } from '../../lib/routes';

const AUDIENCES = ['everyone', 'oneClass', 'oneStudent'] as const;

const schema = api.runBills.body
  .extend({ audience: z.enum(AUDIENCES) })
  .refine((run) => run.audience !== 'oneClass' || Boolean(run.classGroup), {
    path: ['classGroup'],
    error: 'required',
    when: () => true,
  })
  .refine((run) => run.audience !== 'oneStudent' || Boolean(run.studentId), {
    path: ['studentId'],
    error: 'required',
    when: () => true,
  });

export function NewBillsScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { studentId } = useParams<'NewBills'>();
  const classes = useClassOptions();
  const run = useAction(api.runBills);
  const [draft, setDraft] = useState<{
    body: InputOf<typeof api.runBills>;
    preview: BillRunOutcome;
  }>();
  const isIssued = useRef(false);
  const form = useCheckedForm(schema, {
    previews: true,
    defaults: {
      audience: studentId ? 'oneStudent' : 'everyone',
      studentId,
      category: studentId ? 'other' : 'tuition',
      title: '',
    },
    async onSubmit({ audience, ...fields }) {
      const body = {
        ...fields,
        studentId: audience === 'oneStudent' ? fields.studentId : null,
        classGroup: audience === 'oneClass' ? fields.classGroup : null,
      };
      const preview = await request(api.runBills, { body: { ...body, preview: true } });
      setDraft({ body: { ...body, id: newId() }, preview });
    },
  });
  const audience = useWatch({ control: form.control, name: 'audience' });
  return (
    <FormScreen form={{ ...form, isSaving: () => isIssued.current }} submitLabel={t('run.preview')}>
      <ChipsField
        form={form}
        name="audience"
        label={t('run.audience')}
        options={AUDIENCES.map((value) => ({ value, label: t(`run.${value}`) }))}
      />
      {audience === 'oneClass' && (
        <PickerField form={form} name="classGroup" label={t('class')} options={classes} />
      )}
      {audience === 'oneStudent' && (
        <StudentField form={form} name="studentId" label={t('student')} />
      )}
      <BillTermsFields form={form} tuitionHint={t('bill.tuitionHint')} />
      {draft && (
        <RunPreviewSheet
          preview={draft.preview}
          onIssue={async () => {
            const outcome = await run.mutateAsync({ body: draft.body });
            isIssued.current = true;
            go.back();
            return outcome;
          }}
          onClose={() => setDraft(undefined)}
        />
      )}
    </FormScreen>
  );
}
