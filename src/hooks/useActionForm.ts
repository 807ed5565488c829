import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { failureMessage } from '@/lib/failure';

/** A form that hands its checked values to `action`. If that fails, `failure` says why and the values stay. */
export function useActionForm<Typed extends FieldValues, Checked>(
  shape: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  action: (values: Checked) => Promise<unknown>,
) {
  const form = useForm<Typed, unknown, Checked>({ resolver: zodResolver(shape), defaultValues });
  const { isSubmitting: busy, isDirty: dirty, isSubmitted, errors } = form.formState;

  // Left alone, the form checks only the field that changed, and an error that it caused in another stays up.
  const { subscribe, trigger } = form;
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && trigger() });
  }, [isSubmitted, subscribe, trigger]);

  const fail = (error: unknown) => form.setError('root', { message: failureMessage(error) });
  const run = form.handleSubmit((values) => action(values).catch(fail));
  const submit = () => {
    if (!busy) void run();
  };
  return { ...form, busy, dirty, failure: errors.root?.message, fail, submit };
}
