import { api, holidayBody, type HolidayOutcome } from '@pondok/core';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ClassFilter } from '../../components/domain/ClassFilter';
import { DeadlineField, StartField } from '../../components/domain/permits/PeriodFields';
import { PermitPill } from '../../components/domain/permits/PermitRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { Labelled } from '../../components/forms/Labelled';
import { TextField } from '../../components/forms/TextFields';
import { ListScreen, wholeList } from '../../components/layout/ListScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { newId } from '../../lib/device/ids';
import { useCheckedForm } from '../../lib/forms';
import { request } from '../../lib/http';
import { useT } from '../../lib/i18n';
import { usePermitText } from '../../lib/i18n/permitText';
import { useAction } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { ask, toast } from '../../lib/store/overlays';

function HolidayForm({ onIssued }: { onIssued: (outcome: HolidayOutcome) => void }): ReactElement {
  const t = useT();
  const words = usePermitText();
  const issuing = useAction(api.issueHoliday);
  const [classGroup, setClassGroup] = useState<string>();
  // A retry finishes the same holiday, but one with other dates must not pass for it.
  const [ids] = useState(() => new Map<string, string>());
  const form = useCheckedForm(holidayBody, {
    defaults: { reason: '' },
    previews: true,
    async onSubmit(fields) {
      const terms = JSON.stringify([fields, classGroup]);
      if (!ids.has(terms)) ids.set(terms, newId());
      const body = { ...fields, classGroup, id: ids.get(terms) };
      const { created, skipped } = await request(api.issueHoliday, {
        body: { ...body, preview: true },
      });
      if (created === 0 && skipped.length > 0)
        return toast(t('holiday.nobodyLeft'), { isError: true });
      const lines = [
        classGroup ?? t('holiday.wholeSchool'),
        words.period(body),
        t('holiday.skipped', { n: skipped.length }),
      ];
      const question = {
        title: t('holiday.confirm', { n: created }),
        message: lines.join('\n'),
        action: t('holiday.issue'),
      };
      if (await ask(question)) onIssued(await issuing.mutateAsync({ body }));
    },
  });
  const startAt = useWatch({ control: form.control, name: 'startAt' });
  return (
    <FormScreen form={form} submitLabel={t('holiday.review')}>
      <Text tone="grey">{t('holiday.intro')}</Text>
      <Labelled label={t('class')}>
        <ClassFilter value={classGroup} onChange={setClassGroup} disabled={form.disabled} />
      </Labelled>
      <StartField form={form} name="startAt" label={t('permit.start')} />
      <DeadlineField
        form={form}
        name="expectedReturnAt"
        label={t('permit.deadline')}
        after={startAt}
      />
      <TextField form={form} name="reason" label={t('reason')} />
    </FormScreen>
  );
}

export function HolidayScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const [outcome, setOutcome] = useState<HolidayOutcome>();
  if (!outcome) return <HolidayForm onIssued={setOutcome} />;
  return (
    <ListScreen
      pages={wholeList(outcome.skipped)}
      keyOf={({ permitId }) => permitId}
      empty={t('holiday.noneSkipped')}
      emptyIcon={IconCircleCheck}
      header={
        <>
          <Banner
            tone="green"
            icon={IconCircleCheck}
            text={t('holiday.issued', { n: outcome.created })}
          />
          {outcome.skipped.length > 0 && (
            <Text variant="title">{t('holiday.skipped', { n: outcome.skipped.length })}</Text>
          )}
        </>
      }
      renderItem={({ permitId, studentName, classGroup, status }) => (
        <ListRow
          title={studentName}
          lines={[classGroup]}
          trailing={<PermitPill status={status} />}
          onPress={() => go.to('Permit', { id: permitId })}
        />
      )}
      footer={<Button label={t('done')} onPress={go.back} />}
    />
  );
}
