import { api, dateAt, gradeSheetKeySchema, termOn } from '@pondok/core';
import type { ReactElement } from 'react';
import { ClassField } from '../../components/domain/diniyah/ClassField';
import { SuggestedField } from '../../components/domain/diniyah/SuggestedField';
import { Submit } from '../../components/forms/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useReply } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { useSchool } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';

/** Chooses the grade sheet to open. It writes nothing, so a cached sheet opens offline too. */
export function GradesScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const labels = useReply(api.getDiniyahLabels, {}, { pollMs: false }).data;
  const form = useCheckedForm(gradeSheetKeySchema, {
    defaults: { subject: '', term: termOn(dateAt(useSchool(), useNow())) },
    onSubmit: async (key) => go.to('DiniyahGradeSheet', key),
    worksOffline: true,
  });
  return (
    <Screen footer={<Submit form={form} submitLabel={t('diniyah.openSheet')} />}>
      <ClassField form={form} name="classGroup" />
      <SuggestedField
        form={form}
        name="subject"
        label={t('diniyah.subject')}
        suggestions={labels?.subjects}
      />
      <SuggestedField
        form={form}
        name="term"
        label={t('diniyah.term')}
        suggestions={labels?.terms}
      />
    </Screen>
  );
}
