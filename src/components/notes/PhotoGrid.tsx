import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, makeStyles, Touchable } from '@/components/shared';
import { t } from '@/locales';
import { radius } from '@/theme';
import { Photo, photoLabel } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photoIds: string[];
  onRemove?: (id: string) => void;
}

/** A note's photos, three to a row. Tapping one fills the screen with it. */
export function PhotoGrid({ photoIds, onRemove }: Props) {
  const styles = useStyles();
  const [viewed, setViewed] = useState<number | null>(null);
  if (photoIds.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photoIds.map((id, index) => (
        <View key={id} style={styles.cell}>
          <Touchable
            aria-label={photoLabel(index, photoIds)}
            onPress={() => setViewed(index)}
            style={styles.tile}
          >
            <Photo id={id} label="" fit="cover" />
          </Touchable>
          {onRemove && (
            <View style={styles.remove}>
              <IconButton
                icon="close"
                label={t('notes.removePhoto', { position: index + 1 })}
                onPress={() => onRemove(id)}
              />
            </View>
          )}
        </View>
      ))}
      {viewed !== null && <PhotoViewer photoIds={photoIds} first={viewed} onClose={() => setViewed(null)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '33.33%', padding: 3 },
  tile: { aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.alt },
  remove: { position: 'absolute', top: 5, right: 5 },
}));
