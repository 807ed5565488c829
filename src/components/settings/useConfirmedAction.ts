import { useMutation } from '@tanstack/react-query';
import { useConfirm, useToast } from '@/components/shared';
import { failureMessage } from '@/lib/failure';

/** An action that asks first, and says so if it fails. */
export function useConfirmedAction(action: () => Promise<unknown>) {
  const confirm = useConfirm();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: (error) => toast(failureMessage(error)),
  });
  const ask = async (question: Parameters<typeof confirm>[0]) => {
    if (!isPending && (await confirm({ ...question, destructive: true }))) mutate();
  };
  return { ask, busy: isPending };
}
