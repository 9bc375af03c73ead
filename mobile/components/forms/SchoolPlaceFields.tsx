import { ZONE_LABELS } from '@pondok/core';
import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { Form } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ChipsField, ToggleField } from './ChoiceFields';
import { NumberField, TextField } from './TextFields';

const ZONES = Object.entries(ZONE_LABELS).map(([value, label]) => ({ value, label }));

/** The school's name, time zone, location and highland switch, in set-up and in the settings. */
export function SchoolPlaceFields<Values extends FieldValues>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  const t = useT();
  const field = (
    name: 'name' | 'timezone' | 'latitude' | 'longitude' | 'highland',
  ): { form: Form<Values>; name: FieldPath<Values>; label: string } => ({
    form,
    name: name as FieldPath<Values>,
    label: t(`school.${name}`),
  });
  return (
    <>
      <TextField {...field('name')} />
      <ChipsField {...field('timezone')} options={ZONES} />
      <Column gap={4}>
        <Row top>
          {/* A numeric keypad has no minus sign on iOS. */}
          <Column grow>
            <NumberField {...field('latitude')} inputMode="text" />
          </Column>
          <Column grow>
            <NumberField {...field('longitude')} inputMode="decimal" />
          </Column>
        </Row>
        <Text variant="small" tone="grey">
          {t('school.locationHint')}
        </Text>
      </Column>
      <ToggleField {...field('highland')} hint={t('school.highlandHint')} />
    </>
  );
}
