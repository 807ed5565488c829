import { useRef } from 'react';
import { useToast } from '@/components/shared';
import { failureMessage } from '@/lib/failure';

type Undo = () => Promise<unknown>;

/** Deletes at once, and offers Undo in a toast that outlives the screen or sheet. */
export function useDeleteWithUndo(remove: () => Promise<Undo>, message: string, onDeleted: () => void) {
  const toast = useToast();
  // A second tap would delete nothing, and its toast would take the place of the one that can undo.
  const started = useRef(false);
  const report = (error: unknown) => toast(failureMessage(error));

  return async () => {
    if (started.current) return;
    started.current = true;
    try {
      const undo = await remove();
      toast(message, { onUndo: () => void undo().catch(report) });
      onDeleted();
    } catch (error) {
      started.current = false;
      report(error);
    }
  };
}
