import { Linking } from 'react-native';
import { Banner, Chip, FormError, Hint, Row, SectionTitle } from '@/components/shared';
import type { useNoteEditor } from '@/hooks/useNoteEditor';
import { failureMessage } from '@/lib/failure';
import { MAX_NOTE_PHOTOS as limit } from '@/lib/records';
import { t } from '@/locales';
import { PhotoGrid } from './PhotoGrid';

/** The editor's photos, with the ways to add more. */
export function NotePhotos({ editor }: { editor: ReturnType<typeof useNoteEditor> }) {
  const { pick, removePhoto } = editor;
  const { photoIds } = editor.draft;
  const closed = photoIds.length >= limit || pick.isPending;
  return (
    <>
      <SectionTitle
        title={t('notes.photos')}
        right={t('notes.photoCount', { count: photoIds.length, limit })}
      />
      <PhotoGrid photoIds={photoIds} onRemove={pick.isPending ? undefined : removePhoto} />
      <Row>
        <Chip
          grow
          icon="camera-outline"
          label={t('notes.camera')}
          disabled={closed}
          onPress={() => pick.mutate('camera')}
        />
        <Chip
          grow
          icon="image-multiple-outline"
          label={t('notes.library')}
          disabled={closed}
          onPress={() => pick.mutate('library')}
        />
      </Row>
      {pick.data === 'denied' && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t('notes.deniedTitle')}
          detail={t('notes.deniedDetail')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {pick.data === 'tooMany' && (
        <Banner tone="warning" icon="image-off-outline" title={t('notes.tooMany', { limit })} />
      )}
      <FormError message={pick.error && failureMessage(pick.error, t('notes.photoFailed'))} />
      <Hint>{t('notes.privacy')}</Hint>
    </>
  );
}
