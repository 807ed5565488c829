import { router } from 'expo-router';
import { useMemo } from 'react';
import { BackHeader, Button, EmptyState, ListScreen, QueryView } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useNotes, useNoteWithDraft } from '@/hooks/useNotes';
import { t } from '@/locales';
import { NEW_NOTE } from '@/services/notes/notes';
import { NoteCard } from './NoteCard';

export function NotesScreen() {
  const { name } = useBaby();
  const notes = useNotes();
  const rows = useMemo(() => notes.data?.pages.flat() ?? [], [notes.data]);
  const unfinished = useNoteWithDraft(NEW_NOTE).data?.draft;
  return (
    <ListScreen
      header={<BackHeader title={t('notes.title')} subtitle={t('notes.about', { name })} />}
      footer={
        <Button
          icon={unfinished ? 'pencil-outline' : 'plus'}
          label={t(unfinished ? 'notes.resume' : 'notes.write')}
          onPress={() => router.push(`/notes/${NEW_NOTE}`)}
        />
      }
      empty={
        <QueryView query={notes}>
          {() => (
            <EmptyState
              icon="note-text-outline"
              title={t('notes.emptyTitle')}
              message={t('notes.emptyMessage')}
            />
          )}
        </QueryView>
      }
      rows={rows}
      keyOf={({ id }) => id}
      renderRow={(note) => <NoteCard note={note} />}
      onEndReached={() => notes.hasNextPage && notes.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
