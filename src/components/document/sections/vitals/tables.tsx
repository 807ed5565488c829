import { sort, sum } from 'd3-array';
import type { Span } from '@/lib/days';
import { minutesOf, type Coverage, type PositionSplit, type VitalsFigures } from '@/lib/figures';
import { METRICS, POSITIONS, VITALS, type Metric } from '@/lib/samples';
import { t } from '@/locales';
import { ShareBar } from '../../../charts/ShareBar';
import { Figure } from '../../parts/Figure';
import { tableBlock, type Column } from '../../parts/table';
import { lengthText, needsYear } from '../../parts/words';
import type { Brief } from '../../section';
import { byPeriod, cellOf, rowsOf } from '../tables';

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

export function readingsTable(brief: Brief, figures: VitalsFigures) {
  const { format } = brief;
  const rows = rowsOf(figures.heartRate).map((period, index) => ({
    ...period,
    index,
    daysCounted: Math.max(...VITALS.map((vital) => rowsOf(figures[vital])[index]?.daysWithData ?? 0)),
  }));
  const columns = VITALS.flatMap((vital) =>
    (['mean', 'min', 'max'] as const).map((figure): Column<(typeof rows)[number]> => ({
      head: t(`document.vitals.columns.${figure}`, {
        name: t(`document.vitals.short.${vital}`),
        unit: format.unit(vital),
      }),
      look: figure === 'mean' ? 'key ruled' : undefined,
      optional: true,
      cell: ({ index }) => cellOf(format, vital, rowsOf(figures[vital])[index]?.stats?.[figure]),
    })),
  );
  return byPeriod(brief, t('document.vitals.allReadings'), rows, columns);
}

export function gapsTable(brief: Brief, { gaps }: Coverage) {
  if (gaps.length === 0) return null;
  const { format } = brief;
  const when = (at: number) => (needsYear(brief) ? format.date(at) : format.dateTime(at));
  return tableBlock<Span>({
    title: t('charts.notTracked'),
    note: t('document.alerts.gapTotal', {
      count: gaps.length,
      total: lengthText(format, sum(gaps, minutesOf)),
    }),
    rows: gaps,
    cut: {
      fewest: METRICS.length,
      most: METRICS.length,
      keep: (count) => sort(sort(gaps, (gap) => -minutesOf(gap)).slice(0, count), ({ startAt }) => startAt),
      leftOut: (count) => t('document.alerts.gapsLeftOut', { count }),
    },
    columns: [
      { head: t('document.table.from'), cell: ({ startAt }) => when(startAt) },
      { head: t('document.table.to'), look: 'left', cell: ({ endAt }) => when(endAt) },
      { head: t('document.table.length'), cell: (gap) => lengthText(format, minutesOf(gap)) },
    ],
  });
}
