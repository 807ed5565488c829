import { and, desc, eq, sql } from 'drizzle-orm';
import { noteDraftShape, noteProblem, type NoteDraft } from '@/lib/notes';
import { notes, type Note } from '@/lib/records';
import { Refusal } from '@/lib/refusal';
import { photoPath, type Files } from '../files/paths';
import { findRecord, preference, removeRecord, saveRecord, type Db, type Store } from '../store';

export const NOTES_PAGE = 20;

/** Stands for a note's id until the note is first saved. */
export const NEW_NOTE = 'new';

/** Where the editor for one note, or for a new one, keeps its draft. */
export interface DraftPlace {
  babyId: string;
  noteId: string;
}

export const storedDraft = ({ babyId, noteId }: DraftPlace) =>
  preference(`noteDraft:${noteId}`, noteDraftShape, babyId);

/** A page of notes, newest first. */
export function readNotes(db: Db, babyId: string, after: Note | null) {
  const older = after
    ? sql`(${notes.createdAt}, ${notes.id}) < (${after.createdAt}, ${after.id})`
    : undefined;
  return db
    .select()
    .from(notes)
    .where(and(eq(notes.babyId, babyId), older))
    .orderBy(desc(notes.createdAt), desc(notes.id))
    .limit(NOTES_PAGE);
}

async function removePhotoFiles(
  store: Store,
  files: Files,
  babyId: string,
  photoIds: string[],
): Promise<void> {
  for (const id of photoIds) await files.remove(photoPath(store.userId, { id, babyId }));
}

export async function saveNote(
  store: Store,
  files: Files,
  place: DraftPlace,
  draft: NoteDraft,
): Promise<void> {
  const problem = noteProblem(draft);
  if (problem) throw new Refusal(problem);
  const { id, photoIds, added } = draft;
  const { babyId } = place;
  const dropped = await store.write(async (tx) => {
    const before = await findRecord(tx.db, 'note', id);
    const createdAt = before?.createdAt ?? tx.now;
    await saveRecord(tx, 'note', { id, babyId, text: draft.text.trim(), photoIds, createdAt });
    for (const photo of added) {
      if (photoIds.includes(photo.id)) await saveRecord(tx, 'photo', { ...photo, noteId: id });
    }
    const everHeld = [...(before?.photoIds ?? []), ...added.map((photo) => photo.id)];
    const unused = everHeld.filter((photoId) => !photoIds.includes(photoId));
    for (const photoId of unused) await removeRecord(tx, 'photo', photoId);
    await storedDraft(place).clear(tx);
    return unused;
  });
  await removePhotoFiles(store, files, babyId, dropped);
}

export async function discardDraft(store: Store, files: Files, place: DraftPlace): Promise<void> {
  const draft = await store.read(storedDraft(place).read);
  await store.write(storedDraft(place).clear);
  await removePhotoFiles(store, files, place.babyId, draft?.added.map((photo) => photo.id) ?? []);
}

export async function deleteNote(store: Store, files: Files, place: DraftPlace): Promise<void> {
  const photoIds = await store.write(async (tx) => {
    const held = (await removeRecord(tx, 'note', place.noteId))?.photoIds ?? [];
    for (const id of held) await removeRecord(tx, 'photo', id);
    return held;
  });
  await removePhotoFiles(store, files, place.babyId, photoIds);
  await discardDraft(store, files, place);
}
