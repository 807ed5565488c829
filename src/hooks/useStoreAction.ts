import { useMutation } from '@tanstack/react-query';
import { useStore } from '@/context/account';
import type { Tx } from '@/services/store';

/** A mutation that is one transaction. Show its `error` through `failureMessage`. */
export function useStoreAction<Input = void, Result = unknown>(
  change: (tx: Tx, input: Input) => PromiseLike<Result>,
) {
  const store = useStore();
  return useMutation({ mutationFn: (input: Input) => store.write((tx) => change(tx, input)) });
}
