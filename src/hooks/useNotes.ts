import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import type { Note } from '@/lib/records';
import { files } from '@/services/files/files';
import { photoPath } from '@/services/files/paths';
import { NOTES_PAGE, readNotes, storedDraft } from '@/services/notes/notes';
import { findRecord } from '@/services/store';
import { useStorePages, useStoreQuery } from './useStoreQuery';

export function useNotes() {
  const baby = useBaby();
  return useStorePages(
    ['notes', baby.id],
    (db, after: Note | null) => readNotes(db, baby.id, after),
    (page) => page[NOTES_PAGE - 1] ?? null,
  );
}

/** A note as it is saved, and the draft that its editor was left with. Either may be null. */
export function useNoteWithDraft(noteId: string) {
  const { id: babyId } = useBaby();
  return useStoreQuery(['note', babyId, noteId], async (db) => {
    const note = await findRecord(db, 'note', noteId);
    return {
      note: note?.babyId === babyId ? note : null,
      draft: await storedDraft({ babyId, noteId }).read(db),
    };
  });
}

/** Undefined while it is looked up, and null while the photo is on its way from another phone. */
export function usePhotoUri(id: string): string | null | undefined {
  const { userId } = useStore();
  const { id: babyId } = useBaby();
  const uri = useStoreQuery(['photo', babyId, id], async (db) => {
    // The file is written before its record, so reading the record makes this look again when it arrives.
    await findRecord(db, 'photo', id);
    return files.uri(photoPath(userId, { id, babyId }));
  });
  return uri.data;
}
