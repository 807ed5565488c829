import { MINUTE } from '@/lib/days';
import type { SleepFigures, SleepRow, SleepStats } from '@/lib/figures';
import { DEEPEST_FIRST } from '@/lib/samples';
import { t } from '@/locales';
import { tableBlock } from '../../parts/table';
import type { Brief } from '../../section';
import { keepLatest, averagesTable, type StatsColumn } from '../tables';
import { stagesIn } from './charts';

export const sleepTable = (brief: Brief, figures: SleepFigures, whole: SleepStats) =>
  averagesTable(brief, figures, [
    { head: t('document.sleep.columns.perDay'), quantity: 'duration', pick: (stats) => stats.minutesPerDay },
    ...stagesIn(whole.stagesPerDay).map((stage): StatsColumn<SleepStats> => ({
      head: t(stage === 'awake' ? 'document.sleep.columns.awake' : `charts.stages.${stage}`),
      quantity: 'duration',
      pick: (stats) => stats.stagesPerDay[stage],
    })),
    { head: t('document.sleep.columns.longest'), quantity: 'duration', pick: (stats) => stats.longestPerDay },
    { head: t('document.sleep.columns.sessions'), pick: (stats) => stats.sessionsPerDay },
    { head: t('document.sleep.columns.score'), quantity: 'score', pick: (stats) => stats.score },
  ]);

export const sleepList = ({ format }: Brief, { diary }: SleepFigures) =>
  tableBlock<SleepRow>({
    title: t('document.sleep.list'),
    note: t('document.sleep.listNote'),
    rows: diary,
    cut: keepLatest(diary),
    columns: [
      { head: t('document.table.from'), cell: ({ startAt }) => format.dateTime(startAt, 'weekdayShort') },
      { head: t('document.table.to'), cell: ({ endAt }) => format.time(endAt) },
      {
        head: t('document.table.length'),
        cell: ({ startAt, endAt }) => format.duration((endAt - startAt) / MINUTE),
        look: 'key',
      },
      ...DEEPEST_FIRST.map((stage) => ({
        head: t(`charts.stages.${stage}`),
        cell: (sleep: SleepRow) => sleep[`${stage}Min`] > 0 && format.duration(sleep[`${stage}Min`]),
        optional: true,
      })),
      { head: t('document.sleep.columns.score'), cell: ({ score }) => format.value('score', score) },
    ],
  });
