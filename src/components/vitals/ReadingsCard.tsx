import { RangeChart, ReadingsChart } from '@/components/charts';
import { Row, Stat } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { SECOND } from '@/lib/days';
import type { VitalStats } from '@/lib/figures';
import { readingOf, STAGES } from '@/lib/samples';
import { t } from '@/locales';
import type { VitalHistory } from '@/services/vitalHistory';
import { ChartCard } from './ChartCard';

const GAP = { min: null, mean: null, max: null };

function Drawing({ metric, view, now, whole, series, samples, limit, alerts }: VitalHistory) {
  const marks = {
    quantity: metric,
    limits: limit.enabled ? limit : undefined,
    alerts: alerts.flatMap(({ startAt, extreme }) =>
      extreme === null ? [] : [{ at: startAt, value: extreme }],
    ),
  };
  if (view !== 'day') {
    const periods = series.map((period) => ({ ...period, ...(period.stats ?? GAP), part: period.partial }));
    return <RangeChart hourly={view === 'week'} periods={periods} {...marks} />;
  }
  const notes = STAGES.map((stage) => t(`vitals.stage.${stage}`));
  const points = samples.map((sample) => ({
    at: sample.ts * SECOND,
    value: readingOf(sample, metric),
    note: notes[sample.stage ?? -1],
  }));
  return <ReadingsChart from={whole.startAt} to={whole.endAt} until={now} points={points} {...marks} />;
}

export function ReadingsCard({ history, stats }: { history: VitalHistory; stats: VitalStats }) {
  const { metric, view, whole, alerts } = history;
  const format = useFormat();
  const summary = t('vitals.summary', {
    name: t(`vitals.name.${metric}`),
    dates: format.range(whole.from, whole.to),
    readings: t('vitals.readings', { count: stats.readings }),
    min: format.quantity(metric, stats.min),
    mean: format.quantity(metric, stats.mean),
    max: format.quantity(metric, stats.max),
    alerts: t('vitals.alertCount', { count: alerts.length }),
  });
  return (
    <ChartCard
      history={history}
      title={t(`vitals.grain.${view}`, { unit: format.unit(metric) })}
      help={t(view === 'day' ? 'vitals.touch' : 'vitals.touchSpread')}
      summary={summary}
      drawing={<Drawing {...history} />}
    >
      <Row wrap>
        {(['min', 'mean', 'max'] as const).map((figure) => (
          <Stat key={figure} label={t(`vitals.${figure}`)} parts={format.parts(metric, stats[figure])} />
        ))}
      </Row>
    </ChartCard>
  );
}
