import { api, DISCOUNT_KINDS, formatRupiah, type Discount } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../components/forms/ChoiceFields';
import { Submit } from '../../components/forms/FormScreen';
import { StudentField } from '../../components/forms/StudentField';
import { NumberField, RupiahField, TextField } from '../../components/forms/TextFields';
import { ListScreen } from '../../components/layout/ListScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction, usePages } from '../../lib/queries/hooks';
import { useMay } from '../../lib/store/account';

function DiscountSheet({
  discount,
  onClose,
}: {
  discount: Partial<Discount>;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const set = useAction(api.setDiscount);
  const end = useAction(api.endDiscount);
  const [isEnding, setEnding] = useState(false);
  const { id, studentId, kind = 'percent', value, note = '' } = discount;
  const form = useCheckedForm(api.setDiscount.body, {
    defaults: { studentId, kind, value, note },
    onSubmit: (body) => set.mutateAsync({ body }).then(onClose),
  });
  const isPercent = useWatch({ control: form.control, name: 'kind' }) === 'percent';
  // Asked in this sheet, since iOS shows one at a time.
  if (id && isEnding) {
    return (
      <Sheet title={discount.studentName!} onClose={onClose}>
        <Text>{t('discount.endQuestion')}</Text>
        <Button
          needsSignal
          kind="danger"
          label={t('discount.end')}
          onPress={() => end.mutateAsync({ params: { id } }).then(onClose)}
        />
        {/* Last, where a double tap lands. */}
        <Button kind="outline" label={t('cancel')} onPress={() => setEnding(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={discount.studentName ?? t('discount.add')} onClose={onClose}>
      {!id && <StudentField form={form} name="studentId" label={t('student')} />}
      <ChipsField
        form={form}
        name="kind"
        label={t('type')}
        options={DISCOUNT_KINDS.map((each) => ({ value: each, label: t(`discount.${each}`) }))}
      />
      {isPercent ? (
        <NumberField
          form={form}
          name="value"
          label={t('discount.value')}
          hint={t('discount.percentHint')}
          placeholder="%"
        />
      ) : (
        <RupiahField form={form} name="value" label={t('discount.value')} />
      )}
      <TextField form={form} name="note" label={t('note')} />
      <Submit form={form} />
      {id && (
        <Button
          needsSignal
          kind="danger"
          label={t('discount.end')}
          onPress={() => setEnding(true)}
        />
      )}
    </Sheet>
  );
}

export function DiscountsScreen(): ReactElement {
  const t = useT();
  const mayEdit = useMay(api.setDiscount);
  const [editing, setEditing] = useState<Partial<Discount>>();
  return (
    <ListScreen
      pages={usePages(api.listDiscounts)}
      keyOf={({ id }) => id}
      empty={t('discount.none')}
      header={
        <>
          <Banner tone="blue" text={t('discount.hint')} />
          {editing && <DiscountSheet discount={editing} onClose={() => setEditing(undefined)} />}
        </>
      }
      renderItem={(discount) => (
        <ListRow
          title={discount.studentName}
          lines={[discount.classGroup, discount.note]}
          trailing={
            <Text variant="strong">
              {discount.kind === 'percent' ? `${discount.value}%` : formatRupiah(discount.value)}
            </Text>
          }
          onPress={mayEdit ? () => setEditing(discount) : undefined}
        />
      )}
      footer={
        mayEdit && <Button needsSignal label={t('discount.add')} onPress={() => setEditing({})} />
      }
    />
  );
}
