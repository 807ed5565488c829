import { Chart, TrendChart } from '@/components/charts';
import { Card, Column, HeroNumber, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { keyFigure, valuesOf, type Trend } from '@/lib/figures';
import { t } from '@/locales';

export const TREND_VIEWS = ['week', 'month', 'year'] as const;
export const TREND_HEIGHT = 196;

interface Props<Stats> {
  subject: 'feeding' | 'sleep';
  trend: Trend<Stats>;
  scoreOf: (stats: Stats) => number | null | undefined;
  /** The days that the average rests on. */
  days: number;
}

export function ScoreTrend<Stats>({ subject, trend, scoreOf, days }: Props<Stats>) {
  const format = useFormat();
  const title = t(`${subject}.score`);
  const average = keyFigure(trend, scoreOf).value;
  const periods = valuesOf(trend, scoreOf);
  const scores = periods.flatMap(({ value }) => (value === null ? [] : format.value('score', value)));
  const basis = [
    t('sessions.averageOf', { count: days }),
    trend.series.some((period) => period.days > 1) && t('sessions.byWeek'),
    periods.some(({ part, value }) => part && value !== null) && t('sessions.partDays'),
  ];

  return (
    <Card dense>
      <Row>
        <Column grow gap={0}>
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" color="muted">
            {average === null ? t(`${subject}.noScores`) : basis.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {average !== null && (
          <HeroNumber variant="title" color={subject} value={format.value('score', average)} />
        )}
      </Row>
      {average !== null && (
        <Chart
          readsAbove
          height={124}
          subject={trend.whole.from + trend.whole.to}
          summary={t('sessions.trendSummary', {
            title,
            average: format.quantity('score', average),
            first: scores[0],
            last: scores.at(-1),
          })}
        >
          <TrendChart periods={periods} quantity="score" color={subject} />
        </Chart>
      )}
    </Card>
  );
}
