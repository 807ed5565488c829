import { greatest } from 'd3-array';
import { Chart, SpanTimeline } from '@/components/charts';
import { Card, Column, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { ACTIVITIES, type ActivitySpan } from '@/lib/activity';
import { daySpan, type Day } from '@/lib/days';
import { minutesOf } from '@/lib/figures';
import { t } from '@/locales';
import { ACTIVITY_COLORS } from './activityColors';

export function TimelineCard({ day, timeline }: { day: Day; timeline: ActivitySpan[] }) {
  const format = useFormat();
  const { startAt, endAt } = daySpan(day);
  const lanes = ACTIVITIES.filter((kind) => kind !== 'untracked').map((kind) => {
    const spans = timeline.filter((span) => span.kind === kind);
    return {
      spans,
      label: t(`insights.kinds.${kind}`),
      color: ACTIVITY_COLORS[kind],
      longest: greatest(spans, minutesOf),
    };
  });
  const parts = lanes.flatMap(({ label, spans, longest }) =>
    longest
      ? t('insights.stretches', {
          kind: label,
          count: spans.length,
          longest: format.duration(minutesOf(longest)),
          time: format.time(longest.startAt),
        })
      : [],
  );
  return (
    <Card>
      <Column gap={0}>
        <Text variant="subtitle" role="heading">
          {t('insights.timeline')}
        </Text>
        <Text variant="caption" color="muted">
          {t('insights.timelineHint')}
        </Text>
      </Column>
      <Chart
        readsAbove
        height={140}
        subject={startAt}
        summary={t('insights.timelineSummary', { parts: parts.join('. ') })}
      >
        <SpanTimeline from={startAt} to={endAt} until={timeline.at(-1)?.endAt} lanes={lanes} />
      </Chart>
    </Card>
  );
}
