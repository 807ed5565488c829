import type { FeedingFigures } from '@/lib/figures';
import type { Format } from '@/lib/format';
import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import { tableBlock, type Column } from '../../parts/table';
import type { Brief } from '../../section';
import { cellOf, keepLatest, averagesTable } from '../tables';

type Feed = FeedingFigures['diary'][number];

const QUANTITIES = {
  milk: 'volume',
  size: 'volume',
  amount: 'volume',
  bottleLength: 'minutes',
  duration: 'minutes',
  flow: 'flow',
  temperature: 'milkTemp',
  score: 'score',
  breast: 'minutes',
} satisfies Record<string, Quantity>;

const headed = (format: Format, name: keyof typeof QUANTITIES) => ({
  head: t(`document.feeding.columns.${name}`, { unit: format.unit(QUANTITIES[name]) }),
  quantity: QUANTITIES[name],
});

export function feedingTable(brief: Brief, figures: FeedingFigures) {
  const { format } = brief;
  return averagesTable(brief, figures, [
    { ...headed(format, 'milk'), pick: ({ bottle }) => bottle?.mlPerDay },
    { head: t('document.feeding.columns.bottles'), pick: ({ bottle }) => bottle?.feedsPerDay },
    { ...headed(format, 'size'), pick: ({ bottle }) => bottle?.mlPerFeed },
    { ...headed(format, 'bottleLength'), pick: ({ bottle }) => bottle?.minutesPerFeed },
    { ...headed(format, 'flow'), pick: ({ bottle }) => bottle?.flowMlMin },
    { ...headed(format, 'temperature'), pick: ({ bottle }) => bottle?.liquidTempC },
    { ...headed(format, 'score'), pick: ({ bottle }) => bottle?.score },
    { head: t('document.feeding.columns.breastfeeds'), pick: ({ breast }) => breast?.feedsPerDay },
    { ...headed(format, 'breast'), pick: ({ breast }) => breast?.minutesPerDay },
  ]);
}

export function feedList({ format }: Brief, { diary }: FeedingFigures) {
  const column = (name: keyof typeof QUANTITIES, pick: (feed: Feed) => number | null): Column<Feed> => ({
    head: headed(format, name).head,
    cell: (feed) => cellOf(format, QUANTITIES[name], pick(feed)),
    optional: true,
  });
  return tableBlock<Feed>({
    title: t('document.feeding.list'),
    rows: diary,
    cut: keepLatest(diary),
    columns: [
      { head: t('document.table.began'), cell: ({ at }) => format.dateTime(at, 'weekdayShort') },
      {
        head: t('document.feeding.columns.kind'),
        cell: ({ source }) => t(`document.feeding.source.${source}`),
        look: 'left',
      },
      { ...column('amount', (feed) => feed.suckedMl), look: 'key' },
      column('duration', (feed) => feed.minutes || null),
      column('flow', (feed) => feed.avgFlowMlMin),
      column('temperature', (feed) => feed.liquidTempC),
      column('score', (feed) => feed.score),
    ],
  });
}
