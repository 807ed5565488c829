import type { VitalsFigures } from '@/lib/figures';
import { VITALS, type Sample } from '@/lib/samples';
import { t } from '@/locales';
import { readVitalsFigures } from '@/services/figures';
import { readSamples } from '@/services/ingest';
import { present } from '../../layout';
import { statsBlock } from '../../parts/blocks';
import { alertLabel } from '../../parts/Legend';
import type { Brief, Section, SectionContent } from '../../section';
import { statOf, trendRow } from '../trends';
import { alertsCallout } from './callout';
import { vitalCharts } from './charts';
import { alertsPage } from './episodes';
import { positionTable } from './tables';

const MOST_DAYS_BY_MINUTE = 2;

/** The days to draw minute by minute, where all the readings lie within a day or two. */
function shortStretch({ frame }: Brief, { coverage }: VitalsFigures) {
  const tracked = frame.series.filter((_, index) => coverage.series[index]);
  const [first, last] = [tracked[0], tracked[tracked.length - 1]];
  if (!first || !last || last.offset + last.days - first.offset > MOST_DAYS_BY_MINUTE) return null;
  return { startAt: first.startAt, endAt: last.endAt };
}

function contentOf(brief: Brief, figures: VitalsFigures, samples: Sample[]): SectionContent {
  const { format } = brief;
  const { alerts, coverage } = figures;
  const measured = VITALS.map((vital) => {
    const { whole, shares } = figures[vital];
    const row = trendRow(
      figures[vital],
      { label: t(`vitals.name.${vital}`), quantity: vital, pick: ({ mean }) => mean },
      whole.daysWithData,
    );
    const [min, max] = [whole.stats?.min, whole.stats?.max].map((value) => format.value(vital, value ?? 0));
    const stat = statOf(row, t('document.vitals.spread', { days: row.basis, min, max }));
    return {
      row,
      stat: {
        ...stat,
        accent: shares && t('document.vitals.inside', { share: format.percent(shares.inside) }),
      },
    };
  });

  return {
    caption: t('document.keys.average'),
    rows: measured.map(({ row }) => row),
    holds: [],
    coverage: { ...coverage, name: t('document.vitals.sensor') },
    callout: alertsCallout(alerts),
    diary: {
      alerts: alerts.map((episode) => ({ at: episode.startAt, label: alertLabel(episode) })),
      legend:
        alerts.length > 0 ? [{ label: t('document.alerts.alert'), mark: 'triangle', color: 'alert' }] : [],
    },
    pages: [
      {
        notes: [
          t('document.vitals.tracked', { share: format.percent(coverage.share) }),
          t('document.vitals.skinNote'),
        ],
        blocks: present([
          statsBlock(measured.map(({ stat }) => stat)),
          ...vitalCharts(brief, figures, samples),
          positionTable(brief, figures),
        ]),
      },
      alertsPage(brief, figures),
    ],
  };
}

export const vitals: Section = {
  title: t('document.vitals.title'),
  tone: 'vitals',
  icon: 'heart',
  emptyText: t('document.vitals.empty'),

  async read(db, brief) {
    const figures = await readVitalsFigures(db, brief.baby.id, brief.frame);
    if (figures.coverage.minutes === 0 && figures.alerts.length === 0) return null;
    const stretch = shortStretch(brief, figures);
    return contentOf(
      brief,
      figures,
      stretch ? await readSamples(db, brief.baby.id, stretch.startAt, stretch.endAt) : [],
    );
  },

  method: () => [
    { title: t('document.vitals.methodTitle'), text: t('document.vitals.method') },
    { title: t('document.alerts.methodTitle'), text: t('document.alerts.method') },
  ],
};
