import type { GrowthFigures, MeasureFigures } from '@/lib/figures';
import { gainQuantity, growthAge, MEASURES, type Measure } from '@/lib/growth';
import { t } from '@/locales';
import { readGrowthFigures } from '@/services/figures';
import { GrowthChart } from '../../../charts/GrowthChart';
import { present } from '../../layout';
import { beside, chartBlock, statsBlock, type Stat } from '../../parts/blocks';
import type { LegendKey } from '../../parts/Legend';
import { Amount } from '../../parts/text';
import { dateText, daysText } from '../../parts/words';
import type { Brief, KeyRow, Section, SectionContent } from '../../section';
import { entriesTable } from './table';

function rowOf(brief: Brief, measure: Measure, { points, latest, halves }: MeasureFigures): KeyRow {
  const { format, frame } = brief;
  const newestFirst = [...points].reverse();
  return {
    label: t(`document.growth.short.${measure}`),
    aside: typeof latest?.percentile === 'number' ? format.percentile(latest.percentile) : undefined,
    quantity: measure,
    value: latest?.value ?? null,
    first: halves[0]?.value ?? null,
    second: halves[1]?.value ?? null,
    spark: frame.series.map(
      ({ from, to }) => newestFirst.find(({ date }) => from <= date && date <= to)?.value ?? null,
    ),
    dotted: true,
    basis: latest ? dateText(brief, latest.date) : '',
  };
}

function statOf(brief: Brief, measure: Measure, { latest, gain }: MeasureFigures): Stat {
  const { format } = brief;
  const name = t(`document.growth.name.${measure}`);
  if (!latest) return { label: name, value: null };
  return {
    label: t('document.growth.on', { name, date: dateText(brief, latest.date) }),
    value: <Amount quantity={measure} value={latest.value} />,
    accent:
      latest.percentile !== null &&
      (format.units === 'metric' ? format.percentile : format.ordinal)(latest.percentile),
    detail:
      gain &&
      t(gain.perWeek === null ? 'document.growth.changeSince' : 'document.growth.gainSince', {
        change: `${format.changeValue(gainQuantity(measure), gain.perWeek ?? gain.change)} ${format.unit(gainQuantity(measure))}`,
        date: format.date(gain.since, gain.days > 300 ? 'dayMonthYear' : 'dayMonth'),
        days: daysText(gain.days),
      }),
  };
}

function contentOf(brief: Brief, figures: GrowthFigures): SectionContent {
  const { baby, choice, format } = brief;
  const [from, to] = [growthAge(baby, choice.from), growthAge(baby, choice.to)];
  const corrected = from.corrected || MEASURES.some((measure) => figures[measure].points[0]?.corrected);
  const entries = t('document.growth.entries', { count: figures.entriesInRange });
  const legend = present<LegendKey>([
    { label: t('document.growth.inRange'), mark: 'dot', color: 'accent' },
    figures.entries.some(({ earlier }) => earlier) && {
      label: t('document.growth.earlier'),
      mark: 'dot',
      outline: 'accent',
    },
    { label: t('document.growth.curve'), mark: 'line', outline: 'outline' },
  ]);

  function chart(measure: Measure, heights: [number, number], keys?: LegendKey[]) {
    const points = figures[measure].points.map((point) => ({ ...point, hollow: point.earlier }));
    return chartBlock(
      {
        title: t('document.growth.forAge', { name: t(`document.growth.name.${measure}`) }),
        note: present([format.unit(measure), points.length === 0 && t('common.noData')]).join(' · '),
        legend: keys,
      },
      heights,
      <GrowthChart
        sex={baby.sex}
        measure={measure}
        points={points}
        ageDays={to.days}
        reportFromDays={from.days}
        corrected={corrected}
      />,
    );
  }

  return {
    caption: t('document.keys.latest'),
    rows: MEASURES.map((measure) => rowOf(brief, measure, figures[measure])),
    footnote: present([
      brief.frame.halves && t('document.growth.halves'),
      corrected && t('document.growth.corrected'),
    ]).join(' '),
    holds: [entries],
    pages: [
      {
        notes: [
          t('document.growth.source', { entries }),
          present([
            t(`document.growth.standard.${baby.sex}`),
            corrected && t('document.growth.corrected'),
          ]).join(' '),
        ],
        blocks: [
          statsBlock(MEASURES.map((measure) => statOf(brief, measure, figures[measure]))),
          chart('weightKg', [160, 360], legend),
          beside(chart('heightCm', [145, 280]), chart('headCm', [145, 280])),
          entriesTable(brief, figures),
        ],
      },
    ],
  };
}

export const growth: Section = {
  title: t('document.growth.title'),
  tone: 'accent',
  icon: 'ruler',
  emptyText: t('document.growth.empty'),

  async read(db, brief) {
    const figures = await readGrowthFigures(db, brief.baby, brief.frame, brief.choice.earlierGrowth);
    return figures.entries.length > 0 ? contentOf(brief, figures) : null;
  },

  method: () => [{ title: t('document.growth.methodTitle'), text: t('document.growth.method') }],
};
