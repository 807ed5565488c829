import { MINUTE } from '@/lib/days';
import {
  expectedMl,
  FLOW_POINTS,
  FULL_FLOW_ML_MIN,
  MIN_SCORED_DURATION,
  MIN_SCORED_ML,
  VOLUME_POINTS,
} from '@/lib/feeding';
import type { FeedingFigures, FeedingStats } from '@/lib/figures';
import { t } from '@/locales';
import { readFeedingFigures } from '@/services/figures';
import { present } from '../../layout';
import { beside, statsBlock } from '../../parts/blocks';
import type { Brief, Section, SectionContent } from '../../section';
import { averageOf, isListed, statOf, trendBlock, trendRow, type Measured } from '../trends';
import { dailyBars, feedBars } from './bars';
import { feedingLayer } from './diary';
import { feedList, feedingTable } from './tables';

const measures = () =>
  ({
    milk: {
      label: t('document.feeding.milk'),
      quantity: 'volume',
      pick: ({ bottle }) => bottle?.mlPerDay ?? 0,
    },
    breast: {
      label: t('document.feeding.breast'),
      quantity: 'minutes',
      pick: ({ breast }) => breast?.minutesPerDay ?? 0,
    },
    score: { label: t('document.feeding.score'), quantity: 'score', pick: ({ bottle }) => bottle?.score },
    flow: { label: t('document.feeding.flow'), quantity: 'flow', pick: ({ bottle }) => bottle?.flowMlMin },
    size: { label: t('document.feeding.size'), quantity: 'volume', pick: ({ bottle }) => bottle?.mlPerFeed },
    length: {
      label: t('document.feeding.bottleLength'),
      quantity: 'minutes',
      pick: ({ bottle }) => bottle?.minutesPerFeed,
    },
    breastLength: {
      label: t('document.feeding.breastLength'),
      quantity: 'minutes',
      pick: ({ breast }) => breast?.minutesPerFeed,
    },
  }) satisfies Record<string, Measured<FeedingStats>>;

function contentOf(
  brief: Brief,
  figures: FeedingFigures,
  { bottle, breast, totals }: FeedingStats,
): SectionContent {
  const { format } = brief;
  const of = measures();
  const counted = figures.whole.daysCounted;
  const breastDays = figures.byDay.filter(({ breastfeeds }) => breastfeeds > 0).length;
  const daily = present([
    bottle && { row: trendRow(figures, of.milk, counted), feeds: bottle.feedsPerDay },
    breast && { row: trendRow(figures, of.breast, counted), feeds: breast.feedsPerDay },
  ]);
  const perFeed = [of.score, of.flow, of.size, of.length, of.breastLength]
    .map((figure) => ({
      figure,
      row: trendRow(figures, figure, figure === of.breastLength ? breastDays : (bottle?.days ?? 0)),
    }))
    .filter(({ row }) => row.value !== null);

  const headline = statsBlock(
    [
      ...daily.map(({ row, feeds }) => ({
        ...statOf(row, averageOf(figures)),
        accent: t('document.feeding.feedsADay', { feeds: format.number(feeds, 1) }),
      })),
      ...perFeed.map(({ row }) => statOf(row, t('document.feeding.overFeeds', { days: row.basis }))),
    ].slice(0, 4),
  );

  const chief = bottle ? 'bottle' : 'breast';
  const both = bottle && breast;
  function overTime() {
    const trends = perFeed.map(({ figure }) => trendBlock(brief, figures, figure, 'feeding'));
    const pair = (index: number) => trends[index] && beside(trends[index], trends[index + 1]);
    return [
      dailyBars(brief, figures, chief, [125, 300]),
      pair(0),
      both ? dailyBars(brief, figures, 'breast', [105, 190]) : pair(2),
    ];
  }
  const feedByFeed = () => [
    beside(feedBars(brief, figures, chief), both && feedBars(brief, figures, 'breast')),
    feedList(brief, figures),
  ];
  const detail = isListed(brief, figures) ? feedByFeed() : overTime();

  const bottleFeeds = t('document.feeding.bottleFeeds', {
    count: totals.bottleFeeds,
    number: format.number(totals.bottleFeeds),
  });
  const breastfeeds = t('document.feeding.breastfeeds', {
    count: totals.breastfeeds,
    number: format.number(totals.breastfeeds),
  });

  return {
    caption: t('document.keys.average'),
    rows: [...daily, ...perFeed].map(({ row }) => row).slice(0, 3),
    footnote: figures.partDaysCounted ? t('document.feeding.withParts') : undefined,
    holds: present([bottle && bottleFeeds, breast && breastfeeds]),
    diary: feedingLayer(brief, figures),
    pages: [
      {
        notes: present([
          bottle &&
            t('document.feeding.bottleTotal', {
              feeds: bottleFeeds,
              total: format.quantity('volume', totals.bottleMl),
            }),
          breast &&
            t('document.feeding.breastTotal', {
              feeds: breastfeeds,
              total: format.quantity('minutes', totals.breastMin),
            }),
        ]),
        blocks: present([headline, ...detail, feedingTable(brief, figures)]),
      },
    ],
  };
}

export const feeding: Section = {
  title: t('document.feeding.title'),
  tone: 'feeding',
  icon: 'bottle',
  emptyText: t('document.feeding.empty'),

  async read(db, brief) {
    const figures = await readFeedingFigures(db, brief.baby.id, brief.frame);
    return figures.whole.stats && contentOf(brief, figures, figures.whole.stats);
  },

  method: ({ format }) => [
    {
      title: t('document.feeding.methodTitle'),
      text: t('document.feeding.method', {
        volumePoints: VOLUME_POINTS,
        flowPoints: FLOW_POINTS,
        volume: format.quantity('volume', expectedMl(Infinity)),
        flow: format.quantity('flow', FULL_FLOW_ML_MIN),
        shortest: format.duration(MIN_SCORED_DURATION / MINUTE),
        smallest: format.quantity('volume', MIN_SCORED_ML),
      }),
    },
  ],
};
