import { greatest, groups, sort } from 'd3-array';
import { MINUTE } from '@/lib/days';
import type { Episode, EpisodeChart, VitalsFigures } from '@/lib/figures';
import type { Format } from '@/lib/format';
import { t } from '@/locales';
import { ReadingsChart } from '../../../charts/ReadingsChart';
import { present } from '../../layout';
import { beside, chartBlock, emptyBlock } from '../../parts/blocks';
import { AlertBadge, alertLabel } from '../../parts/Legend';
import { tableBlock } from '../../parts/table';
import { dateText, daysText, needsYear } from '../../parts/words';
import type { Brief, Page } from '../../section';
import { gapsTable, limitsTable, readingsTable } from './tables';

/** With no more episodes than this, and none to draw, the page has room for a table of readings. */
const FEWEST_ROWS = 5;

export const readingText = (format: Format, { metric }: Episode, value: number | null) =>
  metric === 'position' || value === null ? null : format.quantity(metric, value);

/** Which to keep when not all fit: those drawn, the furthest past each limit, then the longest. */
export function mostTelling({ alerts, episodeCharts }: VitalsFigures, count: number): Episode[] {
  const furthest = groups(alerts, ({ metric, side }) => metric + side).map(([, episodes]) =>
    greatest(episodes, ({ extreme, limit, minutes }) =>
      extreme === null ? minutes : Math.abs(extreme - (limit ?? 0)),
    ),
  );
  const ranked = present([
    ...episodeCharts.map(({ episode }) => episode),
    ...furthest,
    ...sort(
      alerts,
      ({ minutes }) => -minutes,
      ({ number }) => -number,
    ),
  ]);
  const kept = [...new Set(ranked.map(({ number }) => number))].slice(0, count);
  return alerts.filter(({ number }) => kept.includes(number));
}

function episodesTable(brief: Brief, figures: VitalsFigures) {
  const { format } = brief;
  const { alerts } = figures;
  const badged = alerts.every(alertLabel);
  function outcome({ missed, acknowledgedAt }: Episode) {
    if (missed) return t('document.alerts.missed');
    return (
      acknowledgedAt !== null && t('document.alerts.acknowledgedAt', { time: format.time(acknowledgedAt) })
    );
  }
  return tableBlock<Episode>({
    title: t('document.alerts.table'),
    rows: alerts,
    cut: {
      fewest: figures.episodeCharts.length > 0 ? 9 : FEWEST_ROWS,
      most: 20,
      keep: (count) => mostTelling(figures, count),
      leftOut: (count) => t('document.alerts.leftOut', { count }),
    },
    columns: [
      {
        head: t('document.alerts.columns.number'),
        cell: (episode) => (badged ? <AlertBadge label={alertLabel(episode)} /> : episode.number),
      },
      {
        head: t('document.alerts.columns.time'),
        look: 'left',
        cell: ({ startAt }) => format.dateTime(startAt, needsYear(brief) ? 'dayMonthYear' : 'weekdayShort'),
      },
      {
        head: t('document.alerts.columns.reading'),
        look: 'left',
        cell: ({ metric }) => t(`vitals.name.${metric}`),
      },
      {
        head: t('document.alerts.columns.limit'),
        look: 'left',
        cell: (episode) =>
          t(`document.alerts.side.${episode.side}`, { limit: readingText(format, episode, episode.limit) }),
      },
      {
        head: t('document.alerts.columns.furthest'),
        look: 'key',
        cell: (episode) => readingText(format, episode, episode.extreme),
      },
      {
        head: t('document.alerts.columns.lasted'),
        cell: ({ minutes, endedAt }) =>
          endedAt === null
            ? t('document.alerts.soFar', { length: format.duration(minutes) })
            : format.duration(minutes),
      },
      { head: t('document.alerts.columns.outcome'), cell: outcome, optional: true },
    ],
  });
}

function episodeChart(brief: Brief, { episode, startAt, endAt, points }: EpisodeChart) {
  const { format, frame } = brief;
  const { number, metric, side, limit, extreme, minutes } = episode;
  const peak = points.find(({ value }) => value === extreme);
  return chartBlock(
    {
      title: t('document.alerts.episode', { number }),
      note: `${t(`vitals.name.${metric}`)}, ${format.unit(metric)} ${t('document.vitals.eachMinute')} · ${dateText(brief, episode.startAt)}`,
    },
    [105, 240],
    <ReadingsChart
      from={startAt}
      to={endAt}
      until={frame.now}
      points={points}
      quantity={metric}
      limits={{ low: side === 'low' ? limit : null, high: side === 'high' ? limit : null }}
      alerts={peak && [{ ...peak, label: alertLabel(episode) }]}
      highlight={{ startAt: episode.startAt, endAt: episode.startAt + minutes * MINUTE }}
    />,
  );
}

export function alertsPage(brief: Brief, figures: VitalsFigures): Page {
  const { alerts, episodeCharts, coverage } = figures;
  const [longest, next] = episodeCharts.map((chart) => episodeChart(brief, chart));
  return {
    title: t('document.alerts.title'),
    icon: 'bell',
    notes: present([
      t('document.alerts.episodesIn', { count: alerts.length, days: daysText(brief.frame.days.length) }),
      coverage.gaps.length > 0 && t('document.alerts.noneInGaps'),
    ]),
    blocks: present([
      alerts.length > 0
        ? episodesTable(brief, figures)
        : emptyBlock(t('document.alerts.none'), t('document.alerts.noneText'), 120),
      longest ? beside(longest, next) : alerts.length <= FEWEST_ROWS && readingsTable(brief, figures),
      beside(limitsTable(brief, figures), gapsTable(brief, coverage)),
    ]),
  };
}
