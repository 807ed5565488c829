import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { use, useEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BabyContext } from '@/context/baby';
import { t } from '@/locales';
import { radius, space } from '@/theme';
import { IconButton } from '../controls/Button';
import { Text, TextOrNode } from '../display/Text';
import { useClearance } from '../layout/clearance';
import { column, InsideFrame, useEdges } from '../layout/insets';
import { Column, Row } from '../layout/Stacks';
import { makeStyles } from '../useTheme';
import { useOpenTask } from './interruptions';
import { useAskToDiscard } from './unsaved';
import { useDismissKey } from './useDismissKey';

interface Props extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Something typed would be lost, so closing asks first. */
  dirty?: boolean;
}

const LEAVE = FadeOut.duration(150);

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** The shown baby can be deleted from another phone, and a form begun for one must never be saved to the next. */
function useCloseWithBaby(onClose: () => void) {
  const babyId = use(BabyContext)?.id;
  const [openedFor] = useState(babyId);
  useEffect(() => {
    if (babyId !== openedFor) onClose();
  }, [babyId, openedFor, onClose]);
}

/** A screen's sheet lies under the banners as it is. Any other lies over them, and begins where they end. */
function useRoomAbove() {
  const { top } = useEdges();
  const { banners } = useClearance();
  const { height } = useWindowDimensions();
  return use(InsideFrame) || banners === 0
    ? { marginTop: 0, top, scrimTop: -height }
    : { marginTop: banners + space.xs, top: 0, scrimTop: 0 };
}

function OpenSheet({ onClose, title, subtitle, dirty = false, children }: Props) {
  const styles = useStyles();
  const { marginTop, top, scrimTop } = useRoomAbove();
  const { bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState<number>();
  const discard = useAskToDiscard();
  const dismiss = async () => {
    if (!dirty || (await discard())) onClose();
  };
  useDismissKey(dismiss);
  useCloseWithBaby(onClose);
  useOpenTask({ dirty, close: onClose });
  // It rises only for its own inputs, and would open behind the screen's keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      exiting={LEAVE}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height - top)}
      style={[styles.layer, { marginTop }]}
    >
      <Animated.View entering={FadeIn} style={[StyleSheet.absoluteFill, { top: scrimTop }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={styles.scrim} />
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={top}
        // A sheet that may fill all of its room stays where it was when a banner takes some away.
        maxDynamicContentSize={room && room - space.xl}
        enablePanDownToClose={!dirty}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottom + space.lg }]}>
            <Row>
              <Column grow gap={0}>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                <TextOrNode color="muted">{subtitle}</TextOrNode>
              </Column>
              <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
            </Row>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

/** Children mount only while it is open, and in the `AppFrame`, outside any provider of the screen's own. */
export function Sheet(props: Props) {
  if (!props.open) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginVertical: space.sm,
    backgroundColor: colors.outline,
  },
  content: { ...column, paddingHorizontal: space.lg, gap: space.md },
}));
