import type { SleepFigures, SleepStats } from '@/lib/figures';
import { t } from '@/locales';
import { readSleepFigures } from '@/services/figures';
import { present } from '../../layout';
import { beside, statsBlock } from '../../parts/blocks';
import type { Brief, Section, SectionContent } from '../../section';
import { averageOf, isListed, statOf, trendBlock, trendRow, type Measured } from '../trends';
import { nightBlock, sleepBars, stageBars } from './charts';
import { sleepList, sleepTable } from './tables';

const measures = () =>
  ({
    perDay: { label: t('document.sleep.perDay'), quantity: 'duration', pick: (stats) => stats.minutesPerDay },
    longest: {
      label: t('document.sleep.longest'),
      quantity: 'duration',
      pick: (stats) => stats.longestPerDay,
    },
    score: { label: t('document.sleep.score'), quantity: 'score', pick: (stats) => stats.score },
  }) satisfies Record<string, Measured<SleepStats>>;

function contentOf(brief: Brief, figures: SleepFigures, stats: SleepStats): SectionContent {
  const { format } = brief;
  const { whole, partDays, partDaysCounted, latestNight, coverage } = figures;
  const of = measures();
  const perDay = trendRow(figures, of.perDay, whole.daysCounted);
  const longest = trendRow(figures, of.longest, whole.daysCounted);
  const score = trendRow(figures, of.score, whole.daysWithData);
  const sessions = t('document.sleep.sessions', {
    count: figures.sessions,
    number: format.number(figures.sessions),
  });

  const headline = statsBlock([
    statOf(perDay, averageOf(figures)),
    statOf(longest, averageOf(figures)),
    statOf(score, t('document.sleep.overSleeps', { days: score.basis })),
    {
      label: t('document.sleep.sessionsADay'),
      value: format.number(stats.sessionsPerDay, 1),
      detail: averageOf(figures),
    },
  ]);
  const night = latestNight && nightBlock(brief, latestNight);
  const scores = trendBlock(brief, figures, of.score, 'sleep');
  const detail = isListed(brief, figures)
    ? [night, sleepBars(brief, figures), sleepList(brief, figures)]
    : [
        stageBars(brief, figures),
        scores && beside(scores, trendBlock(brief, figures, of.longest, 'sleep')),
        night,
      ];

  return {
    caption: t('document.keys.average'),
    rows: [perDay, longest, score],
    footnote: partDaysCounted ? t('document.sleep.withParts') : undefined,
    holds: [sessions],
    // A log that was kept by hand says nothing of the hours between sleeps, so they are not gaps.
    coverage: latestNight?.sleeps.some(({ stages }) => stages)
      ? { ...coverage, name: t('document.sleep.stages') }
      : undefined,
    diary: {
      bars: figures.diary,
      legend: [{ label: t('document.sleep.title'), mark: 'box', color: 'diarySleep' }],
      column: {
        title: t('document.sleep.title'),
        cells: figures.byDay
          .slice(-brief.frame.diary.length)
          .map((day) => ({ ...day, text: format.value('duration', day.minutes) })),
      },
    },
    pages: [
      {
        notes: present([
          present([
            t('document.sleep.total', { sessions, total: format.duration(stats.totals.minutes) }),
            stats.longest && t('document.sleep.longestOfAll', { length: format.duration(stats.longest) }),
          ]).join(' '),
          partDaysCounted
            ? t('document.sleep.withParts')
            : partDays.length > 0 && t('document.sleep.withoutParts', { count: partDays.length }),
        ]),
        blocks: present([headline, ...detail, sleepTable(brief, figures, stats)]),
      },
    ],
  };
}

export const sleep: Section = {
  title: t('document.sleep.title'),
  tone: 'sleep',
  icon: 'moon',
  emptyText: t('document.sleep.empty'),

  async read(db, brief) {
    const figures = await readSleepFigures(db, brief.baby.id, brief.frame);
    return figures.whole.stats && contentOf(brief, figures, figures.whole.stats);
  },

  method: () => [{ title: t('document.sleep.methodTitle'), text: t('document.sleep.method') }],
};
