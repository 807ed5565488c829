import { sort, sum } from 'd3-array';
import { MINUTE, type Span } from '@/lib/days';
import type { Coverage, PositionSplit, VitalsFigures } from '@/lib/figures';
import { METRICS, POSITIONS, type Metric } from '@/lib/samples';
import { t } from '@/locales';
import { ShareBar } from '../../../charts/ShareBar';
import { Figure } from '../../parts/Figure';
import { tableBlock, type Column } from '../../parts/table';
import type { Brief } from '../../section';
import { cellOf } from '../trends';

type PositionRow = PositionSplit & { name: string };

export function positionTable({ format }: Brief, { positions }: VitalsFigures) {
  if (!positions.all) return null;
  const hours = { evening: format.hour(20), morning: format.hour(6) };
  return tableBlock<PositionRow>({
    title: t('vitals.name.position'),
    note: t('document.vitals.positionNote'),
    rows: (['night', 'day', 'all'] as const).flatMap((time) => {
      const split = positions[time];
      return split ? { ...split, name: t(`document.vitals.times.${time}`, hours) } : [];
    }),
    columns: [
      { head: '', cell: ({ name }) => name },
      ...POSITIONS.map((position): Column<PositionRow> => ({
        head: t(`vitals.position.${position}`),
        look: 'left',
        cell: ({ shares }) => (
          <span className="share">
            <Figure width={56} height={9}>
              <ShareBar share={shares[position]} color="vitals" />
            </Figure>
            {format.percent(shares[position])}
          </span>
        ),
      })),
    ],
  });
}

export function limitsTable({ format, frame }: Brief, { limits, alerts }: VitalsFigures) {
  const limit = (side: 'low' | 'high'): Column<Metric> => ({
    head: t(`document.alerts.columns.${side}`),
    cell: (metric) => metric !== 'position' && cellOf(format, metric, limits[metric][side]),
  });
  return tableBlock<Metric>({
    title: t('document.alerts.limits'),
    note: t('document.alerts.limitsOn', { date: format.date(frame.now, 'dayMonth') }),
    rows: METRICS,
    columns: [
      {
        head: t('document.alerts.columns.reading'),
        cell: (metric) =>
          metric === 'position'
            ? t('vitals.position.prone')
            : `${t(`vitals.name.${metric}`)}, ${format.unit(metric)}`,
      },
      {
        head: t('document.alerts.alert'),
        cell: (metric) => t(limits[metric].enabled ? 'document.alerts.on' : 'document.alerts.off'),
      },
      limit('low'),
      limit('high'),
      {
        head: t('document.alerts.columns.episodes'),
        cell: (metric) => format.number(alerts.filter((episode) => episode.metric === metric).length),
      },
    ],
  });
}

export function gapsTable({ format, frame }: Brief, { gaps }: Coverage) {
  if (gaps.length === 0) return null;
  const minutes = ({ startAt, endAt }: Span) => (endAt - startAt) / MINUTE;
  const when = (at: number) => (frame.days.length > 366 ? format.date(at) : format.dateTime(at));
  return tableBlock<Span>({
    title: t('charts.notTracked'),
    note: t('document.alerts.gapTotal', { count: gaps.length, total: format.duration(sum(gaps, minutes)) }),
    rows: gaps,
    cut: {
      fewest: METRICS.length,
      most: METRICS.length,
      keep: (count) => sort(sort(gaps, (gap) => -minutes(gap)).slice(0, count), ({ startAt }) => startAt),
      leftOut: (count) => t('document.alerts.gapsLeftOut', { count }),
    },
    columns: [
      { head: t('document.table.from'), cell: ({ startAt }) => when(startAt) },
      { head: t('document.table.to'), look: 'left', cell: ({ endAt }) => when(endAt) },
      { head: t('document.table.length'), cell: (gap) => format.duration(minutes(gap)) },
    ],
  });
}
