import { readPayload, type FieldErrors, type PayloadClass, type Reading } from '@frp/core';
import { useRef } from 'react';
import { get, set, useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form';
import { failureMessage, isFailure } from '@/services/api';

type FormReader<Values, Payload> = (values: Values) => Reading<Payload, FieldErrors>;

/** A resolver from a function that gives the clean payload or a sentence per (dotted) field. */
export const readerResolver =
  <Values extends FieldValues, Payload>(
    read: FormReader<Values, Payload>,
  ): Resolver<Values, unknown, Payload> =>
  (values) => {
    const reading = read(values);
    if (reading.ok) return { values: reading.value, errors: {} };
    const errors = {};
    for (const [field, message] of Object.entries(reading.error)) {
      set(errors, field, { type: 'invalid', message });
    }
    return { values: {}, errors };
  };

/** A resolver that checks a form by the very class that the server checks its request by. */
export const payloadResolver = <Values extends FieldValues, Payload extends object>(
  type: PayloadClass<Payload>,
): Resolver<Values, unknown, Payload> => readerResolver((values) => readPayload(type, values));

/** Puts a failure's sentences beside their fields, and anything else in the form's root error. */
export function showFailure<Values extends FieldValues, Payload>(
  form: UseFormReturn<Values, unknown, Payload>,
  error: unknown,
): void {
  const faults = isFailure(error) ? Object.entries(error.fields) : [];
  const own = faults.filter(([field]) => get(form.getValues(), field) !== undefined);
  own.forEach(([field, message], index) =>
    form.setError(field as Path<Values>, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  if (own.length > 0) return;
  form.setError('root', { type: 'server', message: faults[0]?.[1] ?? failureMessage(error) });
}

export interface SubmittingForm<Values extends FieldValues, Payload> extends UseFormReturn<
  Values,
  unknown,
  Payload
> {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no field. */
  problem: string | undefined;
}

/** A form that checks its values, sends them, and shows what failed while keeping what was typed. */
export function useSubmitForm<Values extends FieldValues, Payload>(
  resolver: Resolver<Values, unknown, Payload>,
  defaultValues: Values,
  send: (payload: Payload) => Promise<unknown>,
): SubmittingForm<Values, Payload> {
  const form = useForm<Values, unknown, Payload>({
    resolver,
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { isSubmitting: busy, errors } = form.formState;
  const handle = form.handleSubmit((payload) =>
    send(payload).catch((error: unknown) => showFailure(form, error)),
  );
  // `busy` turns true only at the next render, which a quick second tap can beat.
  const sending = useRef(false);
  const submit = (): void => {
    if (sending.current) return;
    sending.current = true;
    void handle().finally(() => (sending.current = false));
  };
  return { ...form, submit, busy, problem: errors.root?.message };
}
