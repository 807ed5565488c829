import { Image, StyleSheet, type ImageResizeMode } from 'react-native';
import { Column, Icon, Text } from '@/components/shared';
import { usePhotoUri } from '@/hooks/useNotes';
import { t } from '@/locales';

interface Props {
  id: string;
  label: string;
  fit: ImageResizeMode;
}

export const photoLabel = (index: number, ids: string[]) =>
  t('notes.photo', { position: index + 1, count: ids.length });

/** Fills its parent with a note's photo. */
export function Photo({ id, label, fit }: Props) {
  const uri = usePhotoUri(id);
  if (uri) return <Image accessibilityLabel={label} source={{ uri }} resizeMode={fit} style={styles.fill} />;
  if (uri === undefined) return null;
  return (
    <Column align="center" gap={2} style={styles.fill}>
      <Icon name="cloud-download-outline" color="muted" />
      <Text variant="caption" color="muted" center>
        {t('notes.photoPending')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, justifyContent: 'center' } });
