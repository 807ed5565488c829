import { BarChart, SpanTimeline } from '@/components/charts';
import { Column, LegendRow } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import type { PositionSplit } from '@/lib/figures';
import { POSITIONS, type Position } from '@/lib/samples';
import { positionSpans } from '@/lib/positions';
import { t } from '@/locales';
import type { PositionHistory } from '@/services/vitalHistory';
import { space, type ColorName } from '@/theme';
import { ChartCard } from './ChartCard';

const COLORS: Record<Position, ColorName> = {
  back: 'vitals',
  left: 'vitalRange',
  right: 'light',
  prone: 'feedingBar',
  upright: 'outline',
};

const nameOf = (position: Position) => t(`vitals.position.${position}`);

function Drawing({ view, now, whole, series, samples, alerts }: PositionHistory) {
  if (view !== 'day') {
    // Each reading stands for a minute.
    const periods = series.map(({ from, to, stats, daysWithData, partial }) => ({
      from,
      to,
      part: partial,
      values: stats && POSITIONS.map((position) => (stats.shares[position] * stats.readings) / daysWithData),
    }));
    return (
      <BarChart
        quantity="duration"
        periods={periods}
        series={POSITIONS.map((position) => ({ color: COLORS[position] }))}
      />
    );
  }
  const spans = positionSpans(samples);
  const lanes = POSITIONS.map((position) => ({
    label: nameOf(position),
    color: COLORS[position],
    spans: spans.filter((span) => span.position === position),
  }));
  return (
    <SpanTimeline
      from={whole.startAt}
      to={whole.endAt}
      until={now}
      lanes={lanes}
      alerts={alerts.map(({ startAt }) => ({ at: startAt }))}
    />
  );
}

export function PositionCard({ history, stats }: { history: PositionHistory; stats: PositionSplit }) {
  const format = useFormat();
  const shareOf = (position: Position) => format.percent(stats.shares[position]);
  const summary = t('vitals.positionSummary', {
    dates: format.range(history.whole.from, history.whole.to),
    shares: POSITIONS.map((position) => `${nameOf(position)} ${shareOf(position)}`).join(', '),
  });
  return (
    <ChartCard
      history={history}
      title={t(`vitals.positionGrain.${history.view}`)}
      help={t('vitals.touch')}
      summary={summary}
      drawing={<Drawing {...history} />}
    >
      <Column gap={space.xs}>
        {POSITIONS.map((position) => (
          <LegendRow
            key={position}
            color={COLORS[position]}
            label={nameOf(position)}
            value={shareOf(position)}
          />
        ))}
      </Column>
    </ChartCard>
  );
}
