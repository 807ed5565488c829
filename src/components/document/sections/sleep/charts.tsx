import { chartPeriods, type Night, type SleepFigures } from '@/lib/figures';
import { DEEPEST_FIRST, type Stage } from '@/lib/samples';
import { t } from '@/locales';
import { BarChart } from '../../../charts/BarChart';
import { Hypnogram, stageLook } from '../../../charts/Hypnogram';
import { chartBlock } from '../../parts/blocks';
import type { LegendKey } from '../../parts/Legend';
import type { Brief } from '../../section';
import { barKeys, sessionBar } from '../trends';

export const stagesIn = (minutes: Record<Stage, number>) =>
  DEEPEST_FIRST.filter((stage) => minutes[stage] > 0);

const stageKey = (stage: Stage): LegendKey => ({ ...stageLook(stage), mark: 'box' });

export function stageBars(brief: Brief, figures: SleepFigures) {
  const { grain } = brief.frame;
  const stages = DEEPEST_FIRST.filter((stage) =>
    figures.series.some(({ stats }) => stats?.stagesPerDay[stage]),
  );
  const periods = chartPeriods(figures).map(({ stats, ...period }) => ({
    ...period,
    values: stats && stages.map((stage) => stats.stagesPerDay[stage]),
    extremes: grain === 'day' ? undefined : stats?.dayMinutes,
  }));
  return chartBlock(
    {
      title: t('document.sleep.chart'),
      note: t(`document.barUnit.${grain}`, { unit: t('document.hours') }),
      legend: [...stages.map(stageKey), ...barKeys(brief, periods, 'text')],
    },
    [110, 300],
    <BarChart periods={periods} series={stages.map(stageLook)} quantity="duration" />,
  );
}

export const sleepBars = (brief: Brief, { diary }: SleepFigures) =>
  chartBlock(
    {
      title: t('document.sleep.stagesChart'),
      note: t('document.hours'),
      legend: DEEPEST_FIRST.map(stageKey),
    },
    [100, 270],
    <BarChart
      periods={diary.map((sleep) =>
        sessionBar(
          brief,
          sleep.startAt,
          DEEPEST_FIRST.map((stage) => sleep[`${stage}Min`]),
        ),
      )}
      series={DEEPEST_FIRST.map(stageLook)}
      quantity="duration"
    />,
  );

export function nightBlock({ format }: Brief, { startAt, endAt, stages, sleeps }: Night) {
  const staged = sleeps.some((sleep) => sleep.stages);
  return chartBlock(
    {
      title: t('document.sleep.night'),
      note: `${format.range(startAt, endAt - 1, { year: false })}, ${format.timeRange(startAt, endAt)}`,
      legend: staged
        ? stagesIn(stages).map((stage) => ({
            ...stageKey(stage),
            value: format.value('duration', stages[stage]),
          }))
        : [],
    },
    staged ? [96, 200] : [62, 76],
    <Hypnogram sleeps={sleeps} captioned />,
  );
}
