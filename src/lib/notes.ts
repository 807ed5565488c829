import { z } from 'zod';
import { t } from '@/locales';
import { MAX_NOTE_LENGTH, photoShape } from './records';

const attachmentShape = photoShape.pick({ id: true, babyId: true, width: true, height: true });

/** A note as it stands in the editor. It is stored at each change, so that a killed app loses nothing. */
export const noteDraftShape = z.object({
  id: z.string(),
  text: z.string(),
  photoIds: z.array(z.string()),
  /** Photos picked since the note was last saved. */
  added: z.array(attachmentShape),
  /** The camera or library is open, which is when Android may kill the app. */
  picking: z.boolean(),
});
export type NoteDraft = z.infer<typeof noteDraftShape>;

/** Why a draft cannot be saved, or null if it can. */
export function noteProblem({ text, photoIds }: NoteDraft): string | null {
  const excess = text.trim().length - MAX_NOTE_LENGTH;
  if (excess > 0) return t('notes.tooLong', { count: excess, limit: MAX_NOTE_LENGTH });
  return text.trim() === '' && photoIds.length === 0 ? t('notes.blank') : null;
}
