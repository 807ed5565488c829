import { sum } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { ACTIVITY_COLORS } from '@/components/insights/activityColors';
import { Column, LegendRow, QueryView, Row, Text, useTheme } from '@/components/shared';
import { useActivity } from '@/hooks/useActivity';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { ACTIVITIES, type Activity } from '@/lib/activity';
import { daySpan, MINUTE, type Day } from '@/lib/days';
import { t } from '@/locales';
import { space, type ColorName } from '@/theme';

const SIZE = 88;
const THICKNESS = 11;
/** A sliver between two arcs, as a share of the circle. */
const SEAM = 0.006;

function Arc({ from, share, color }: { from: number; share: number; color: ColorName }) {
  const { colors } = useTheme();
  return (
    <CircularProgress
      size={SIZE}
      width={THICKNESS}
      rotation={360 * from}
      fill={100 * share}
      tintColor={colors[color]}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The whole circle is the whole day, so the ring closes at midnight. */
function Ring({ day, minutes }: { day: Day; minutes: Activity['minutes'] }) {
  const { startAt, endAt } = daySpan(day);
  const shares = ACTIVITIES.map((kind) => (minutes[kind] * MINUTE) / (endAt - startAt));
  return (
    <View accessible role="img" aria-label={t('dashboard.ring.summary')} style={styles.ring}>
      <Arc from={0} share={1} color="border" />
      {ACTIVITIES.map((kind, index) => (
        <Arc
          key={kind}
          from={sum(shares.slice(0, index))}
          share={Math.max(shares[index]! - SEAM, shares[index]! / 2)}
          color={ACTIVITY_COLORS[kind]}
        />
      ))}
      <Text variant="figure" maxFontSizeMultiplier={1} style={styles.today}>
        {t('common.today')}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {t('dashboard.ring.soFar')}
      </Text>
    </View>
  );
}

export function ActivityRing() {
  const today = useToday();
  const format = useFormat();
  return (
    <QueryView query={useActivity(today)} height={SIZE}>
      {({ minutes }) => (
        <Row gap={space.lg}>
          <Ring day={today} minutes={minutes} />
          <Column grow gap={2}>
            {ACTIVITIES.map((kind) => (
              <LegendRow
                key={kind}
                color={ACTIVITY_COLORS[kind]}
                label={t(`insights.kinds.${kind}`)}
                value={format.duration(minutes[kind])}
              />
            ))}
          </Column>
        </Row>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  today: { fontSize: 16, lineHeight: 19 },
});
