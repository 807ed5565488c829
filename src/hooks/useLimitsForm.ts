import { useEffect } from 'react';
import { useStore } from '@/context/account';
import { DEFAULT_LIMITS, type Limits } from '@/lib/alerts';
import { limitsShape, typedLimits } from '@/lib/alerts/form';
import { VITALS } from '@/lib/samples';
import { saveLimits } from '@/services/alerts';
import { useActionForm } from './useActionForm';
import { useFormat } from './useFormat';

export function useLimitsForm(babyId: string, inForce: Limits, onSaved: () => void) {
  const store = useStore();
  const format = useFormat();
  const form = useActionForm(limitsShape(inForce, format), typedLimits(inForce, format), save);
  const { reset, formState } = form;

  async function save(limits: Limits): Promise<void> {
    await store.write((tx) => saveLimits(tx, babyId, limits));
    reset(typedLimits(limits, format));
    onSaved();
  }

  // Another member's change fills the fields that have not been touched here, so that saving cannot undo it.
  useEffect(
    () => reset(typedLimits(inForce, format), { keepDirtyValues: true, keepErrors: true }),
    [inForce, format, reset],
  );

  return {
    ...form,
    refused: VITALS.filter((vital) => formState.errors[vital]),
    fillDefaults: () => reset(typedLimits(DEFAULT_LIMITS, format), { keepDefaultValues: true }),
  };
}

export type LimitsControl = ReturnType<typeof useLimitsForm>['control'];
