import { api, CALC_METHODS, JUZ_TABLES, PRAYERS } from '@pondok/core';
import type { ReactElement } from 'react';
import { ChipsField, PickerField } from '../../components/forms/ChoiceFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { Labelled } from '../../components/forms/Labelled';
import { SchoolPlaceFields } from '../../components/forms/SchoolPlaceFields';
import { NumberField } from '../../components/forms/TextFields';
import { Column, Row } from '../../components/ui/Stack';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { useSchool } from '../../lib/store/account';
import { toast } from '../../lib/store/overlays';
import { updateProfile } from '../../lib/store/session';

const METHODS = CALC_METHODS.map((value) => ({
  value,
  label: value === 'kemenag' ? 'Kemenag RI' : value.replace(/\B[A-Z]/g, ' $&'),
}));
const NO_OFFSETS = Object.fromEntries(PRAYERS.map((prayer) => [prayer, 0]));
const OFFSET_CELL = { flexBasis: '30%' } as const;

export function SchoolDetailsScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  // Bank accounts have their own screen, and a stale copy must not overwrite them.
  const { bankAccounts, ...school } = useSchool();
  const edit = useAction(api.editSchool);
  const form = useCheckedForm(api.editSchool.body, {
    defaults: { ...school, prayerOffsets: { ...NO_OFFSETS, ...school.prayerOffsets } },
    async onSubmit(body) {
      await updateProfile({ school: await edit.mutateAsync({ body }) });
      toast(t('saved'));
      go.back();
    },
  });
  return (
    <FormScreen form={form}>
      <SchoolPlaceFields form={form} />
      <PickerField form={form} name="calcMethod" label={t('prayer.method')} options={METHODS} />
      <Labelled label={t('prayer.offsets')} hint={t('prayer.offsetsHint')}>
        <Row wrap top>
          {PRAYERS.map((prayer) => (
            <Column key={prayer} style={OFFSET_CELL}>
              <NumberField
                form={form}
                name={`prayerOffsets.${prayer}`}
                label={t(`prayer.${prayer}`)}
                inputMode="text"
              />
            </Column>
          ))}
        </Row>
      </Labelled>
      <ChipsField
        form={form}
        name="juzTable"
        label={t('juzTable.label')}
        hint={t('juzTable.hint')}
        options={JUZ_TABLES.map((value) => ({ value, label: t(`juzTable.${value}`) }))}
      />
    </FormScreen>
  );
}
