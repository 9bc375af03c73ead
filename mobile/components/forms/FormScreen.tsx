import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { Form } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { ask } from '../../lib/store/overlays';
import { SPACE } from '../../lib/theme';
import { Screen } from '../layout/Screen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useHoldSheet } from '../ui/Sheet';
import { FaultyFields, useRevealErrors } from './revealErrors';

interface SubmitProps<Values extends FieldValues> {
  form: Form<Values>;
  /** By default "Save". */
  submitLabel?: string;
  kind?: 'primary' | 'gold' | 'danger';
}

/** A form's main button, under whatever stopped the last save. */
export function Submit<Values extends FieldValues>({
  form,
  submitLabel,
  kind,
}: SubmitProps<Values>): ReactElement {
  const t = useT();
  const { isValid, dirtyFields } = useFormState({ control: form.control });
  useHoldSheet(Object.keys(dirtyFields).length > 0);
  const isMended = isValid && !form.failure?.error;
  return (
    <>
      {form.disabled ? (
        <Banner text={t('offline.form')} />
      ) : (
        form.failure && !isMended && <Banner tone="red" text={form.failure.text} />
      )}
      <Button
        kind={kind}
        label={submitLabel ?? t('save')}
        onPress={form.submit}
        disabled={form.disabled}
      />
    </>
  );
}

/** Asks before a screen with unsaved input is left. */
export function useLeaveGuard(hasUnsaved: boolean, isSaving: () => boolean = () => false): void {
  const t = useT();
  const navigation = useNavigation();
  usePreventRemove(hasUnsaved, async ({ data }) => {
    const question = { title: t('form.discardTitle'), action: t('form.discard'), danger: true };
    if (isSaving() || (await ask(question))) navigation.dispatch(data.action);
  });
}

export function FormScreen<Values extends FieldValues>({
  children,
  ...submit
}: SubmitProps<Values> & { children: ReactNode }): ReactElement {
  const { dirtyFields } = useFormState({ control: submit.form.control });
  useLeaveGuard(Object.keys(dirtyFields).length > 0, submit.form.isSaving);
  const { faulty, scroll, content } = useRevealErrors(submit.form.failure);
  return (
    <Screen scrollRef={scroll} footer={<Submit {...submit} />}>
      <View ref={content} collapsable={false} style={{ gap: SPACE.between }}>
        <FaultyFields value={faulty}>{children}</FaultyFields>
      </View>
    </Screen>
  );
}
