import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, makeStyles, Row, Text } from '@/components/shared';
import { Pager } from '@/components/shared/layout/Pager';
import { t } from '@/locales';
import { space } from '@/theme';
import { Photo, photoLabel } from './Photo';

interface Props {
  photoIds: string[];
  first: number;
  onClose: () => void;
}

export function PhotoViewer({ photoIds, first, onClose }: Props) {
  const styles = useStyles();
  const [index, setIndex] = useState(first);
  return (
    <Modal animationType="fade" aria-label={t('notes.photos')} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={[StyleSheet.absoluteFill, styles.ground]}>
          <Row style={styles.bar}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <Text variant="subtitle" role="heading" style={styles.title}>
              {photoLabel(index, photoIds)}
            </Text>
            <IconButton
              icon="chevron-left"
              label={t('notes.previousPhoto')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('notes.nextPhoto')}
              disabled={index >= photoIds.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Row>
          <Pager items={photoIds} index={index} onTurn={setIndex}>
            {(id) => <Photo id={id} label={photoLabel(photoIds.indexOf(id), photoIds)} fit="contain" />}
          </Pager>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { backgroundColor: colors.background },
  bar: { padding: space.gutter },
  title: { flex: 1 },
}));
