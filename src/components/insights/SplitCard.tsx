import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Divider, HeroNumber, Row, Swatch, Text, useTheme } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { ACTIVITIES, type Activity, type ActivityKind } from '@/lib/activity';
import { t } from '@/locales';
import { space } from '@/theme';
import { ACTIVITY_COLORS } from './activityColors';

/** Time that was not tracked is an empty outline, so that it never reads as something the baby did. */
const lookOf = (kind: ActivityKind) =>
  ({ color: kind === 'untracked' ? 'alt' : ACTIVITY_COLORS[kind], outline: ACTIVITY_COLORS[kind] }) as const;

function SplitBar({ minutes }: Pick<Activity, 'minutes'>) {
  const { colors } = useTheme();
  const format = useFormat();
  const summary = ACTIVITIES.map(
    (kind) => `${t(`insights.kinds.${kind}`)} ${format.duration(minutes[kind])}`,
  );
  return (
    <Row accessible role="img" aria-label={summary.join(', ')} gap={3}>
      {ACTIVITIES.filter((kind) => minutes[kind] > 0).map((kind) => {
        const { color, outline } = lookOf(kind);
        return (
          <View
            key={kind}
            style={[
              styles.part,
              { flexGrow: minutes[kind], backgroundColor: colors[color], borderColor: colors[outline] },
            ]}
          />
        );
      })}
    </Row>
  );
}

export function SplitCard({ title, activity: { minutes, total } }: { title: string; activity: Activity }) {
  const format = useFormat();
  return (
    <Card>
      <Row spread wrap>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        <Text color="muted">{format.quantity('minutes', total)}</Text>
      </Row>
      <SplitBar minutes={minutes} />
      {ACTIVITIES.map((kind, index) => (
        <Fragment key={kind}>
          {index > 0 && <Divider />}
          <Row accessible role="group">
            <Swatch {...lookOf(kind)} />
            <Column grow gap={0}>
              <Text variant="strong">{t(`insights.kinds.${kind}`)}</Text>
              <Text variant="caption" color="muted">
                {t('insights.share', {
                  minutes: format.quantity('minutes', minutes[kind]),
                  percent: format.percent(minutes[kind] / total),
                })}
              </Text>
            </Column>
            <HeroNumber variant="heading" parts={format.parts('duration', minutes[kind])} />
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { height: space.xxl, flexBasis: 0, minWidth: 4, borderRadius: 9, borderWidth: 1 },
});
