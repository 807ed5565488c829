import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash.isequal';
import { useEffect, useRef, useState } from 'react';
import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import type { NoteDraft } from '@/lib/notes';
import { MAX_NOTE_PHOTOS, type Note } from '@/lib/records';
import { files } from '@/services/files/files';
import { photoPath } from '@/services/files/paths';
import { deleteNote, discardDraft, NEW_NOTE, saveNote, storedDraft } from '@/services/notes/notes';
import { pickPhotos, recoverPickedPhotos, type PhotoSource } from '@/services/notes/pickPhotos';
import { shrinkPhoto } from '@/services/notes/shrinkPhoto';
import { useStoreAction } from './useStoreAction';

/** The state and actions of the editor for `note`, or for a new one, starting from the draft left last time. */
export function useNoteEditor(note: Note | null, left: NoteDraft | null) {
  const store = useStore();
  const { id: babyId } = useBaby();
  const place = { babyId, noteId: note?.id ?? NEW_NOTE };
  const [untouched] = useState<NoteDraft>(() => ({
    id: note?.id ?? left?.id ?? randomUUID(),
    text: note?.text ?? '',
    photoIds: note?.photoIds ?? [],
    added: [],
    picking: false,
  }));
  const [draft, setDraft] = useState(left ?? untouched);
  // Photos are added while the parent goes on typing, so each change starts from the very latest draft.
  const latest = useRef(draft);

  const keep = useStoreAction((tx, next: NoteDraft) =>
    isEqual(next, untouched) ? storedDraft(place).clear(tx) : storedDraft(place).write(tx, next),
  );

  function change(part: Partial<NoteDraft>) {
    latest.current = { ...latest.current, ...part };
    setDraft(latest.current);
    // A failure shows through `error`, and the text stays in the editor.
    return keep.mutateAsync(latest.current).catch(() => undefined);
  }

  async function attach(pickedUri: string) {
    const { jpeg, ...size } = await shrinkPhoto(pickedUri);
    const photo = { id: randomUUID(), babyId, ...size };
    await files.write(photoPath(store.userId, photo), jpeg);
    await change({
      photoIds: [...latest.current.photoIds, photo.id],
      added: [...latest.current.added, photo],
    });
  }

  const pick = useMutation({
    async mutationFn(source: PhotoSource | 'interrupted') {
      await change({ picking: true });
      const room = MAX_NOTE_PHOTOS - latest.current.photoIds.length;
      const picked = await (source === 'interrupted' ? recoverPickedPhotos() : pickPhotos(source, room));
      if (picked === 'denied') return 'denied';
      const failures: unknown[] = [];
      for (const uri of picked.slice(0, room))
        await attach(uri).catch((error: unknown) => failures.push(error));
      if (failures.length > 0) throw failures[0];
      return picked.length > room ? 'tooMany' : 'added';
    },
    onSettled: () => change({ picking: false }),
  });

  const startPick = pick.mutate;
  useEffect(() => {
    if (latest.current.picking) startPick('interrupted');
  }, [startPick]);

  const finish = useMutation({
    mutationFn: (how: 'save' | 'discard' | 'delete') =>
      ({ save: saveNote, discard: discardDraft, delete: deleteNote })[how](
        store,
        files,
        place,
        latest.current,
      ),
  });

  return {
    draft,
    changed: draft.text !== untouched.text || !isEqual(draft.photoIds, untouched.photoIds),
    type(text: string) {
      finish.reset();
      void change({ text });
    },
    removePhoto(photoId: string) {
      pick.reset();
      void change({ photoIds: latest.current.photoIds.filter((id) => id !== photoId) });
    },
    pick,
    finish,
    error: finish.error ?? keep.error,
  };
}
