import { t } from '@/locales';
import { countHeld } from '@/services/sync/queue';
import { dismissUnsaved, readUnsaved, typedInto } from '@/services/sync/unsaved';
import { useFormat } from './useFormat';
import { useStoreAction } from './useStoreAction';
import { useStoreQuery } from './useStoreQuery';

/** The edits that sync has undone, oldest first, each with what was typed into it. */
export function useUnsavedEdits() {
  const format = useFormat();
  const { data = [] } = useStoreQuery(['unsavedEdits'], readUnsaved);
  const edits = data.map((edit) => {
    const lines = typedInto(edit.entry).map((typed) =>
      typeof typed === 'string' ? typed : `${t(`growth.measure.${typed[0]}`)} ${format.quantity(...typed)}`,
    );
    return { ...edit, typed: lines.join('\n') };
  });
  return { edits, dismiss: useStoreAction(dismissUnsaved).mutate };
}

/** Whether the server is denying something that cannot be undone, such as readings. */
export const useHasHeldChanges = () => Boolean(useStoreQuery(['heldChanges'], countHeld).data);
