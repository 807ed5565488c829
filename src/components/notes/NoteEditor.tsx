import { StyleSheet } from 'react-native';
import {
  BackHeader,
  Button,
  FormError,
  goBack,
  IconButton,
  Row,
  Screen,
  TextField,
  useConfirm,
} from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useNoteEditor } from '@/hooks/useNoteEditor';
import { failureMessage } from '@/lib/failure';
import type { NoteDraft } from '@/lib/notes';
import { MAX_NOTE_LENGTH, type Note } from '@/lib/records';
import { t } from '@/locales';
import { NotePhotos } from './NotePhotos';

export function NoteEditor({ note, left }: { note: Note | null; left: NoteDraft | null }) {
  const baby = useBaby();
  const confirm = useConfirm();
  const editor = useNoteEditor(note, left);
  const { draft, changed, finish, error } = editor;
  const busy = finish.isPending || finish.isSuccess || editor.pick.isPending;

  const end = (how: Parameters<typeof finish.mutate>[0]) => finish.mutate(how, { onSuccess: goBack });

  async function askThen(how: 'discard' | 'delete') {
    const sure = await confirm({
      title: t(`notes.${how}Title`),
      message: how === 'delete' ? t('notes.deleteMessage') : undefined,
      confirmLabel: t(`common.${how}`),
      destructive: true,
    });
    if (sure) end(how);
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t(note ? 'notes.editTitle' : 'notes.newTitle')}
          subtitle={changed && !error ? t('notes.draftKept') : baby.name}
          right={
            note && (
              <IconButton
                icon="trash-can-outline"
                color="alert"
                label={t('notes.delete')}
                disabled={busy}
                onPress={() => askThen('delete')}
              />
            )
          }
        />
      }
      footer={
        <>
          <FormError message={error && failureMessage(error)} />
          <Row>
            {changed && (
              <Button
                variant="tonal"
                label={t('common.discard')}
                disabled={busy}
                onPress={() => askThen('discard')}
              />
            )}
            <Button grow label={t('notes.save')} loading={busy} onPress={() => end('save')} />
          </Row>
        </>
      }
    >
      <TextField
        multiline
        autoFocus={!note}
        label={t('notes.text')}
        placeholder={t('notes.placeholder')}
        limit={draft.text.length > 0.9 * MAX_NOTE_LENGTH ? MAX_NOTE_LENGTH : undefined}
        value={draft.text}
        onChangeText={editor.type}
        style={styles.text}
      />
      <NotePhotos editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { height: 180 } });
