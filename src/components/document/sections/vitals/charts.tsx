import { startOfHour } from 'date-fns/startOfHour';
import { HOUR, SECOND } from '@/lib/days';
import type { VitalsFigures } from '@/lib/figures';
import { readingOf, VITALS, type Sample, type Vital } from '@/lib/samples';
import { t } from '@/locales';
import { RangeChart } from '../../../charts/RangeChart';
import { ReadingsChart } from '../../../charts/ReadingsChart';
import { TypicalDayChart } from '../../../charts/TypicalDayChart';
import { fixedBlock, present, type Block } from '../../layout';
import { beside, chartBlock } from '../../parts/blocks';
import { alertLabel, gapKey, Legend, partDayKey, type LegendKey } from '../../parts/Legend';
import { daysText } from '../../parts/words';
import type { Brief } from '../../section';

const NOTHING = { min: null, mean: null, max: null };

function legendBlock(figures: VitalsFigures, drawn: Vital[], byMinute: boolean) {
  const periods = drawn.flatMap((vital) => figures[vital].series);
  const keys = present<LegendKey>([
    { label: t('document.vitals.range'), mark: 'column', color: 'vitalRange' },
    {
      label: t(byMinute ? 'document.vitals.readingOrMean' : 'document.vitals.mean'),
      mark: 'line',
      outline: 'vitals',
    },
    !byMinute && periods.some(({ partial }) => partial) && partDayKey('vitals'),
    drawn.some((vital) => figures.limits[vital].enabled) && {
      label: t('document.vitals.limit'),
      mark: 'dashes',
      outline: 'alert',
    },
    figures.alerts.length > 0 && { label: t('document.alerts.alert'), mark: 'triangle', color: 'alert' },
    gapKey(),
  ]);
  return fixedBlock(16, <Legend keys={keys} />);
}

function chartsOf(
  { format, frame }: Brief,
  figures: VitalsFigures,
  samples: Sample[],
  vital: Vital,
  count: number,
): Block[] {
  const alone = count === 1;
  const heights = [105, count === VITALS.length ? 215 : 345] as const;
  const { series, typicalDay, whole, tracked } = figures[vital];
  const alerts = figures.alerts
    .filter(({ metric }) => metric === vital)
    .map((episode) => ({ at: episode.startAt, value: episode.extreme ?? 0, label: alertLabel(episode) }));
  const shared = {
    quantity: vital,
    limits: figures.limits[vital].enabled ? figures.limits[vital] : undefined,
  };
  const points = samples
    .map((sample) => ({ at: sample.ts * SECOND, value: readingOf(sample, vital) }))
    .filter(({ value }) => value !== null);
  const [first, last] = [points[0], points[points.length - 1]];

  const overTime = chartBlock(
    {
      title: t(`vitals.name.${vital}`),
      note: [
        `${format.unit(vital)} ${t(first ? 'document.vitals.eachMinute' : `document.each.${frame.grain}`)}`,
        first && last
          ? format.range(first.at, last.at, { year: false })
          : t('document.vitals.shareTracked', { share: format.percent(tracked) }),
        t('document.alerts.count', { count: alerts.length }),
      ].join(' · '),
    },
    heights,
    first && last ? (
      <ReadingsChart
        {...shared}
        from={+startOfHour(first.at)}
        to={+startOfHour(last.at) + HOUR}
        until={frame.now}
        points={points}
        alerts={alerts}
        limitLabels={alone ? 'beside' : 'none'}
      />
    ) : (
      <RangeChart
        {...shared}
        periods={series.map(({ from, to, partial, stats }) => ({
          from,
          to,
          part: partial,
          ...(stats ?? NOTHING),
        }))}
        alerts={alerts}
        limitLabels={alone ? 'beside' : 'none'}
      />
    ),
  );
  const byHour = chartBlock(
    {
      title: t('document.vitals.typicalDay'),
      note: t('document.vitals.byHour', { days: daysText(whole.daysWithData) }),
      minor: !alone,
    },
    heights,
    <TypicalDayChart {...shared} hours={typicalDay.map((stats) => stats ?? NOTHING)} sharesAxis={!alone} />,
  );
  return alone ? [overTime, byHour] : [beside(overTime, byHour, { share: 0.61, gutter: 14 })];
}

/** Each vital that has readings, over the range and over a typical day. With samples, the first is minute by minute. */
export function vitalCharts(brief: Brief, figures: VitalsFigures, samples: Sample[]): Block[] {
  const drawn = VITALS.filter((vital) => figures[vital].whole.stats);
  if (drawn.length === 0) return [];
  return [
    legendBlock(figures, drawn, samples.length > 0),
    ...drawn.flatMap((vital) => chartsOf(brief, figures, samples, vital, drawn.length)),
  ];
}
