import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, IconButton, Row, Text, TintedIcon } from '@/components/shared';
import { useAuthor } from '@/hooks/useAuthor';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { MINUTE } from '@/lib/days';
import type { Note } from '@/lib/records';
import { t } from '@/locales';
import { space } from '@/theme';
import { PhotoGrid } from './PhotoGrid';

const FOLDED_LINES = 6;
const isLong = (text: string) => text.length > 480 || text.split('\n').length > FOLDED_LINES;

export function NoteCard({ note }: { note: Note }) {
  const format = useFormat();
  const now = useNow(MINUTE);
  const { mine, name } = useAuthor(note);
  const [unfolded, setUnfolded] = useRecyclingState(false, [note.id]);
  const long = isLong(note.text);
  const when = `${format.relativeDay(note.createdAt, now)}, ${format.time(note.createdAt)}`;
  return (
    <Card role="article" style={styles.card}>
      <Row>
        <TintedIcon icon="note-text-outline" tone={mine ? 'accent' : 'feeding'} />
        <Column grow gap={1}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="muted">
            {note.updatedAt > note.createdAt ? t('notes.edited', { when }) : when}
          </Text>
        </Column>
        {mine && (
          <IconButton
            plain
            icon="pencil-outline"
            label={t('notes.editTitle')}
            onPress={() => router.push(`/notes/${note.id}`)}
          />
        )}
      </Row>
      {note.text !== '' && (
        <Text variant="lead" numberOfLines={long && !unfolded ? FOLDED_LINES : undefined}>
          {note.text}
        </Text>
      )}
      {long && (
        <Button
          small
          variant="text"
          label={t(unfolded ? 'notes.showLess' : 'notes.showAll')}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      <PhotoGrid photoIds={note.photoIds} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.sm, padding: space.md } });
