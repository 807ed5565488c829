import type { Extremes, FeedingFigures, FeedingStats } from '@/lib/figures';
import { t } from '@/locales';
import { BarChart } from '../../../charts/BarChart';
import { chartBlock } from '../../parts/blocks';
import type { Brief } from '../../section';
import { barKeys } from '../trends';

type Picker = (stats: FeedingStats) => { amount: number; extremes: Extremes; feeds: number } | null;

/** A day with feeds of the other kind only is a true zero. A day with no feed at all is a break. */
function barsOf(brief: Brief, { series }: FeedingFigures, pick: Picker) {
  const byDay = brief.frame.grain === 'day';
  const picked = series.map(({ stats }) => stats && pick(stats));
  const periods = series.map(({ from, to, partial, stats }, index) => ({
    from,
    to,
    part: partial,
    values: stats && [picked[index]?.amount ?? 0],
    extremes: byDay ? undefined : picked[index]?.extremes,
  }));
  const digits = byDay || series.length > 26 ? 0 : 1;
  const texts = series.map(({ stats }, index) =>
    stats ? brief.format.number(picked[index]?.feeds ?? 0, digits) : '',
  );
  return { periods, strip: { title: t('document.feeding.feeds'), tone: 'feeding' as const, texts } };
}

export function bottleBars(brief: Brief, figures: FeedingFigures) {
  const bars = barsOf(
    brief,
    figures,
    ({ bottle }) => bottle && { amount: bottle.mlPerDay, extremes: bottle.dayMl, feeds: bottle.feedsPerDay },
  );
  return chartBlock(
    {
      title: t('document.feeding.milkChart'),
      note: t(`document.barUnit.${brief.frame.grain}`, { unit: brief.format.unit('volume') }),
      legend: barKeys(brief, bars.periods, 'feeding'),
    },
    [125, 300],
    <BarChart {...bars} series={[{ color: 'feedingBar' }]} quantity="volume" />,
  );
}

export function breastBars(brief: Brief, figures: FeedingFigures, heights: [number, number]) {
  const bars = barsOf(
    brief,
    figures,
    ({ breast }) =>
      breast && { amount: breast.minutesPerDay, extremes: breast.dayMinutes, feeds: breast.feedsPerDay },
  );
  return chartBlock(
    {
      title: t('document.feeding.breastChart'),
      note: t(`document.barUnit.${brief.frame.grain}`, { unit: t('document.minutes') }),
      legend: barKeys(brief, bars.periods, 'feeding'),
    },
    heights,
    <BarChart {...bars} series={[{ color: 'feedingTint', outline: 'feeding' }]} quantity="minutes" />,
  );
}
