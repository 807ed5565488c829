import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, makeStyles, Row, Text } from '@/components/shared';
import { useOpenTask } from '@/components/shared/feedback/interruptions';
import { useDismissKey } from '@/components/shared/feedback/useDismissKey';
import { Pager } from '@/components/shared/layout/Pager';
import { BabyContext, useBaby } from '@/context/baby';
import { t } from '@/locales';
import { space } from '@/theme';
import { Photo, photoLabel } from './Photo';

interface Props {
  photoIds: string[];
  first: number;
  onClose: () => void;
}

/** It fills the frame below the banners. A system modal would cover an alert. */
export function PhotoViewer({ photoIds, first, onClose }: Props) {
  const styles = useStyles();
  const [index, setIndex] = useState(first);
  useDismissKey(onClose);
  useOpenTask({ dirty: false, close: onClose });
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <BabyContext value={useBaby()}>
        <SafeAreaView
          role="dialog"
          aria-modal
          aria-label={t('notes.photos')}
          onAccessibilityEscape={onClose}
          edges={['bottom']}
          style={styles.ground}
        >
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
      </BabyContext>
    </Portal>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.background },
  bar: { padding: space.gutter },
  title: { flex: 1 },
}));
