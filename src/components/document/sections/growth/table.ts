import type { GrowthEntry, GrowthFigures } from '@/lib/figures';
import type { Format } from '@/lib/format';
import { gainQuantity, MEASURES, type Measure } from '@/lib/growth';
import { t } from '@/locales';
import { tableBlock, type Column } from '../../parts/table';
import type { Brief } from '../../section';

/** A report of growth alone can give its entries a sheet of their own. */
const ROWS = { alone: { fewest: 40, most: 40 }, shared: { fewest: 6, most: 17 } };

function columnsOf(format: Format, measure: Measure): Column<GrowthEntry>[] {
  const gained = gainQuantity(measure);
  return [
    {
      head: `${t(`document.growth.short.${measure}`)}\n${format.unit(measure)}`,
      look: 'key ruled',
      cell: ({ [measure]: point }) => point && format.value(measure, point.value),
    },
    {
      head: t('document.growth.columns.percentile'),
      cell: ({ [measure]: point }) =>
        typeof point?.percentile === 'number' && format.ordinal(point.percentile),
    },
    {
      head: t('document.growth.columns.gain', { unit: format.unit(gained) }),
      cell({ [measure]: point }) {
        if (!point?.gain) return null;
        const { perWeek, change, days } = point.gain;
        if (perWeek !== null) return format.changeValue(gained, perWeek);
        return t('document.growth.changeIn', { change: format.changeValue(gained, change), days });
      },
    },
  ];
}

export const entriesTable = ({ baby, choice, format }: Brief, { entries }: GrowthFigures) =>
  tableBlock<GrowthEntry>({
    title: t('document.growth.table'),
    note: t(
      entries.some(({ earlier }) => earlier)
        ? 'document.growth.tableNoteEarlier'
        : 'document.growth.tableNote',
    ),
    rows: entries,
    lookOf: ({ earlier }) => (earlier ? 'faint' : undefined),
    cut: {
      ...(choice.sections.length === 1 ? ROWS.alone : ROWS.shared),
      keep: (count) => entries.slice(0, count),
      leftOut: (count) => t('document.growth.leftOut', { count }),
    },
    columns: [
      { head: t('document.growth.columns.date'), look: 'key', cell: ({ date }) => format.date(date) },
      { head: t('document.growth.columns.age'), cell: ({ date }) => format.ageShort(baby.birthDate, date) },
      ...MEASURES.flatMap((measure) => columnsOf(format, measure)),
    ],
  });
