import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { BackHeader, EmptyState, QueryView, Screen } from '@/components/shared';
import { useUser } from '@/context/account';
import { BabyContext, useBaby } from '@/context/baby';
import { useNoteWithDraft } from '@/hooks/useNotes';
import { t } from '@/locales';
import { NEW_NOTE } from '@/services/notes/notes';
import { NoteEditor } from './NoteEditor';

function OpenedNote() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const stored = useNoteWithDraft(id);
  // The editor starts from what was stored when it opened, and is the one that changes it from then on.
  const [opened, setOpened] = useState<typeof stored.data>();
  if (!opened && stored.data && !stored.isFetching) setOpened(stored.data);

  if (opened && (id === NEW_NOTE || opened.note?.ownerId === user.id)) {
    return <NoteEditor note={opened.note} left={opened.draft} />;
  }
  return (
    <Screen header={<BackHeader title={t('notes.title')} />}>
      <QueryView query={{ isError: stored.isError, refetch: stored.refetch, data: opened }}>
        {() => (
          <EmptyState icon="note-off-outline" title={t('notes.goneTitle')} message={t('notes.goneMessage')} />
        )}
      </QueryView>
    </Screen>
  );
}

/** A note stays with the baby that it was begun for, even when a twin's alert switches the one shown. */
export function NoteEditorScreen() {
  const [baby] = useState(useBaby());
  return (
    <BabyContext value={baby}>
      <OpenedNote />
    </BabyContext>
  );
}
