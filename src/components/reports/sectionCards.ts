import type { IconName } from '@/components/shared';
import type { Format } from '@/lib/format';
import type { ReportSection } from '@/lib/records';
import { t } from '@/locales';
import type { readRangeContents } from '@/services/figures';
import type { Tone } from '@/theme';

type Contents = Awaited<ReturnType<typeof readRangeContents>>;

interface SectionCard {
  icon: IconName;
  tone: Tone;
  /** What the range holds, or null if nothing. */
  holds(contents: Contents, format: Format): string | null;
}

const days = (count: number) => t('format.days', { count });

export const SECTION_CARDS: Record<ReportSection, SectionCard> = {
  growth: {
    icon: 'ruler',
    tone: 'accent',
    holds: ({ growth }, format) =>
      growth &&
      t('reports.holds.growth', { count: growth.entries, latest: format.date(growth.latest, 'dayMonth') }),
  },
  feeding: {
    icon: 'baby-bottle-outline',
    tone: 'feeding',
    holds: ({ feeding }) =>
      feeding && t('reports.holds.feeding', { count: feeding.feeds, days: days(feeding.days) }),
  },
  sleep: {
    icon: 'weather-night',
    tone: 'sleep',
    holds: ({ sleep }) =>
      sleep && t('reports.holds.sleep', { count: sleep.sessions, days: days(sleep.days) }),
  },
  vitals: {
    icon: 'heart-pulse',
    tone: 'vitals',
    holds: ({ vitals }, format) =>
      vitals && t('reports.holds.vitals', { count: vitals.alerts, tracked: format.percent(vitals.tracked) }),
  },
};
