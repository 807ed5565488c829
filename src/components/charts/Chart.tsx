import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { fonts, typography } from '@/typography';
import { ScreenCanvas, type PenText } from './parts/canvas';
import { TouchContext } from './parts/Readout';

interface ChartProps {
  height: number;
  /** Without one, the chart fills the width that it is given. */
  width?: number;
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** Names the range or measure that is drawn. A touched value goes when it changes. */
  subject?: string | number;
  /** Leaves touches to whatever holds the chart. */
  still?: boolean;
  /** Shows a touched value over the heading above the chart, where it hides no data. That must hold no control. */
  readsAbove?: boolean;
  children: ReactNode;
}

const HEADROOM = 44;

/** A finger hides what it points at, so the reading stays a while after it lifts. */
const READING_STAYS_MS = 5000;

const Text = ({ bold, ...text }: PenText) => (
  <SvgText {...text} fontFamily={bold ? fonts.bold : fonts.regular} />
);

/** Puts one drawing on a screen, in the theme's colours and the user's units. */
export function Chart({
  height: ownHeight,
  width: fixedWidth,
  summary,
  subject,
  still,
  readsAbove,
  children,
}: ChartProps) {
  const { colors } = useTheme();
  const format = useFormat();
  const [measured, setMeasured] = useState(0);
  const width = fixedWidth ?? measured;
  const headroom = readsAbove ? HEADROOM : 0;
  const height = ownHeight + headroom;
  const canvas = useMemo(
    () => ({ Path, Text, colors, format, fontSize: typography.caption.fontSize, width, height, headroom }),
    [colors, format, width, height, headroom],
  );

  const picture = (
    <View
      accessible
      role="img"
      aria-label={summary}
      collapsable={false}
      style={{ height, width: fixedWidth ?? '100%', marginTop: -headroom }}
      onLayout={({ nativeEvent }) => setMeasured(Math.floor(nativeEvent.layout.width))}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <ScreenCanvas value={canvas}>{children}</ScreenCanvas>
        </Svg>
      )}
    </View>
  );
  return still ? picture : <TouchToRead subject={subject}>{picture}</TouchToRead>;
}

function TouchToRead({ subject, children }: Pick<ChartProps, 'subject' | 'children'>) {
  const [touchX, setTouchX] = useState<number | null>(null);
  const [drawn, setDrawn] = useState(subject);
  if (drawn !== subject) {
    setDrawn(subject);
    setTouchX(null);
  }

  useEffect(() => {
    if (touchX === null) return;
    const timer = setTimeout(() => setTouchX(null), READING_STAYS_MS);
    return () => clearTimeout(timer);
  }, [touchX]);

  const gesture = useMemo(() => {
    const follow = ({ x }: { x: number }) => setTouchX(x);
    // A drag up or down is left to the screen, which scrolls.
    const drag = Gesture.Pan()
      .activeOffsetX([-6, 6])
      .failOffsetY([-14, 14])
      .runOnJS(true)
      .onStart(follow)
      .onUpdate(follow);
    return Gesture.Race(
      drag,
      Gesture.Tap().maxDuration(READING_STAYS_MS).maxDistance(14).runOnJS(true).onStart(follow),
    );
  }, []);

  return (
    <TouchContext value={touchX}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        {children}
      </GestureDetector>
    </TouchContext>
  );
}
