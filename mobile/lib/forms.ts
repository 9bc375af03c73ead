import { check, isProblemCode } from '@pondok/core';
import { useRef, useState } from 'react';
import {
  set,
  useController,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from './http';
import { errorText, problemText, useT } from './i18n';
import { useIsOnline } from './store/connection';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values, unknown, unknown> {
  submit: () => Promise<void>;
  /** The last save's error, or what no field on screen can show. */
  failure: { text: string; error?: unknown } | undefined;
  /** Offline, for a form that needs a signal. */
  disabled: boolean;
  /** Whether a save is under way or has gone through, so that leaving loses nothing. */
  isSaving: () => boolean;
  /** The names of the fields on screen. */
  shown: Set<string>;
}

interface Options<Schema extends z.ZodType<unknown, FieldValues>> {
  /** Give a create its `id: newId()` here, so that a retry is known as one. */
  defaults: DefaultValues<z.input<Schema>>;
  onSubmit: (values: z.output<Schema>) => Promise<unknown>;
  worksOffline?: boolean;
  /** Submitting only shows a preview, so what was typed still counts as unsaved. */
  previews?: boolean;
}

/** A form checked by the same schema as the server. A failed save keeps everything that was typed. */
export function useCheckedForm<Schema extends z.ZodType<unknown, FieldValues>>(
  schema: Schema,
  { defaults, onSubmit, worksOffline, previews }: Options<Schema>,
): Form<z.input<Schema>> {
  type Values = z.input<Schema>;
  const t = useT();
  const [shown] = useState(() => new Set<string>());
  const [failure, setFailure] = useState<Form<Values>['failure']>();
  const saving = useRef(false);
  const form = useForm<Values, unknown, unknown>({
    defaultValues: defaults,
    resolver(values) {
      const result = check(schema, values);
      if (result.ok) return { values: result.value, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const [name, message] of Object.entries(result.fields))
        set(errors, name, { type: 'rule', message });
      return { values: {}, errors };
    },
  });

  function showProblems(fields: ApiError['fields'], text: string, error?: unknown): void {
    const names = Object.keys(fields).filter((name) => shown.has(name));
    for (const name of names) form.setError(name as FieldPath<Values>, { message: fields[name] });
    setFailure({ text: names.length ? t('form.checkFields') : text, error });
  }

  async function submit(): Promise<void> {
    if (saving.current) return;
    setFailure(undefined);
    const result = check(schema, form.getValues());
    saving.current = result.ok;
    try {
      await form.handleSubmit((values) => onSubmit(values as z.output<Schema>))();
      if (!result.ok) showProblems(result.fields, problemText(Object.values(result.fields)[0]!));
      else if (!previews) form.reset(form.getValues());
    } catch (error) {
      showProblems(error instanceof ApiError ? error.fields : {}, errorText(error), error);
    } finally {
      saving.current = false;
    }
  }

  const disabled = !useIsOnline() && !worksOffline;
  return { ...form, submit, failure, disabled, shown, isSaving: () => saving.current };
}

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export interface Field<Value> {
  value: Value | undefined;
  onChange: (value: Value | null | undefined) => void;
  error: string | undefined;
  /** Spread onto the control. */
  state: { invalid: boolean; disabled: boolean };
}

/** Binds a control to a form's field. */
export function useField<Value, Values extends FieldValues = FieldValues>(
  form: Form<Values>,
  name: FieldPath<Values>,
): Field<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  form.shown.add(name);
  const code = fieldState.error?.message ?? '';
  return {
    value: field.value ?? undefined,
    // React Hook Form reads undefined as "back to the default".
    onChange: (value) => field.onChange(value ?? null),
    error: isProblemCode(code) ? problemText(code) : undefined,
    state: { invalid: fieldState.invalid, disabled: form.disabled },
  };
}
