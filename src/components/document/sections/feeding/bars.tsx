import { chartPeriods, type Extremes, type FeedingFigures, type FeedingStats } from '@/lib/figures';
import type { Feed } from '@/lib/records';
import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import { BarChart, type BarSeries } from '../../../charts/BarChart';
import { chartBlock } from '../../parts/blocks';
import type { Brief } from '../../section';
import { barKeys, sessionBar } from '../trends';

interface Kind {
  quantity: Quantity;
  look: BarSeries;
  perDay: (stats: FeedingStats) => { amount: number; extremes: Extremes; feeds: number } | null;
  perFeed: (feed: FeedingFigures['diary'][number]) => number | null;
}

const KINDS: Record<Feed['source'], Kind> = {
  bottle: {
    quantity: 'volume',
    look: { color: 'feedingBar' },
    perDay: ({ bottle }) =>
      bottle && { amount: bottle.mlPerDay, extremes: bottle.dayMl, feeds: bottle.feedsPerDay },
    perFeed: ({ suckedMl }) => suckedMl,
  },
  breast: {
    quantity: 'minutes',
    look: { color: 'feedingTint', outline: 'feeding' },
    perDay: ({ breast }) =>
      breast && { amount: breast.minutesPerDay, extremes: breast.dayMinutes, feeds: breast.feedsPerDay },
    perFeed: ({ minutes }) => minutes,
  },
};

/** A day with feeds of the other kind only is a true zero. A day with no feed at all is a break. */
export function dailyBars(
  brief: Brief,
  figures: FeedingFigures,
  source: Feed['source'],
  heights: [number, number],
) {
  const { format, frame } = brief;
  const { quantity, look, perDay } = KINDS[source];
  const byDay = frame.grain === 'day';
  const periods = chartPeriods(figures).map(({ stats, ...period }) => {
    const day = stats && perDay(stats);
    return {
      ...period,
      values: stats && [day?.amount ?? 0],
      extremes: byDay ? undefined : day?.extremes,
      feeds: stats ? format.number(day?.feeds ?? 0, byDay ? 0 : 1) : '',
    };
  });
  return chartBlock(
    {
      title: t(`document.feeding.eachDay.${source}`),
      note: t(`document.barUnit.${frame.grain}`, { unit: format.unit(quantity) }),
      legend: barKeys(brief, periods, 'feeding'),
    },
    heights,
    <BarChart
      periods={periods}
      series={[look]}
      quantity={quantity}
      strip={{
        title: t('document.feeding.feeds'),
        tone: 'feeding',
        texts: periods.map(({ feeds }) => feeds),
      }}
    />,
  );
}

export function feedBars(brief: Brief, { diary }: FeedingFigures, source: Feed['source']) {
  const { quantity, look, perFeed } = KINDS[source];
  const feeds = diary.filter((feed) => feed.source === source);
  return chartBlock(
    { title: t(`document.feeding.eachFeed.${source}`), note: brief.format.unit(quantity) },
    [110, 330],
    <BarChart
      periods={feeds.map((feed) => sessionBar(brief, feed.at, [perFeed(feed) ?? 0]))}
      series={[look]}
      quantity={quantity}
    />,
  );
}
