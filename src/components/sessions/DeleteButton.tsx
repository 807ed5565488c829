import { useRef } from 'react';
import { Button, useToast } from '@/components/shared';
import { failureMessage } from '@/lib/failure';

type Undo = () => Promise<unknown>;

interface Props {
  label: string;
  /** What the toast says. */
  done: string;
  remove: () => Promise<Undo>;
  onDeleted: () => void;
}

/** Deletes at once, and offers Undo in a toast that outlives the screen or sheet. */
export function DeleteButton({ label, done, remove, onDeleted }: Props) {
  const toast = useToast();
  // A second tap would delete nothing, and its toast would take the place of the one that can undo.
  const started = useRef(false);
  const report = (error: unknown) => toast(failureMessage(error));

  async function deleteIt() {
    if (started.current) return;
    started.current = true;
    try {
      const undo = await remove();
      toast(done, { onUndo: () => void undo().catch(report) });
      onDeleted();
    } catch (error) {
      started.current = false;
      report(error);
    }
  }

  return (
    <Button small variant="text" tone="alert" icon="trash-can-outline" label={label} onPress={deleteIt} />
  );
}
