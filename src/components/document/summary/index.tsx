import type { Coverage } from '@/lib/figures';
import { t } from '@/locales';
import { DiaryChart } from '../../charts/DiaryChart';
import { present, type Block } from '../layout';
import { beside, chartBlock } from '../parts/blocks';
import { gapKey } from '../parts/Legend';
import type { Brief, ReadSection, SectionContent } from '../section';
import { coverageBlock } from './coverage';
import { questionBlock } from './identity';
import { keyFiguresBlock } from './keyFigures';

const GUTTER = 12;
const LONG_QUESTION = 150;
const DIARY_ROW = { min: 14, max: 30 };

function diaryBlock({ frame, format }: Brief, contents: readonly SectionContent[], coverage?: Coverage) {
  const layers = present(contents.map(({ diary }) => diary));
  const { diary: days, now } = frame;
  const [first] = days;
  if (!first || layers.length === 0) return null;

  const gaps = coverage?.gaps.filter(({ endAt }) => endAt > first.startAt) ?? [];
  const hasPartDays = layers.some(({ column }) => column?.cells.some(({ partial }) => partial));
  const legend = present([
    ...layers.flatMap((layer) => layer.legend),
    gaps.length > 0 && gapKey(),
    hasPartDays && { label: `* ${t('document.partDay')}` },
  ]);
  return chartBlock(
    { title: t('document.diary', { count: days.length, date: format.date(first.day, 'dayMonth') }), legend },
    [16 + days.length * DIARY_ROW.min, 16 + days.length * DIARY_ROW.max],
    <DiaryChart days={days} layers={layers} gaps={gaps} now={now} />,
  );
}

/** The first page of a report with several sections, after the identity block. It stands alone. */
export function summaryBlocks(brief: Brief, sections: readonly ReadSection[], width: number): Block[] {
  const { question } = brief.choice;
  const contents = present(sections.map(({ content }) => content));
  // Where two sections know the sensor's coverage, the later one, vitals, counts every kind of reading.
  const coverage = present(contents.map((content) => content.coverage)).pop();
  const coverageCard = (room: number) =>
    coverageBlock(
      brief,
      coverage,
      contents.flatMap(({ holds }) => holds),
      Math.round(room),
    );
  const shared = width - GUTTER;
  const share = question.length > LONG_QUESTION ? 0.56 : 0.52;
  return present([
    question
      ? beside(questionBlock(question, shared * share), coverageCard(shared * (1 - share)), {
          share,
          gutter: GUTTER,
        })
      : coverageCard(width),
    keyFiguresBlock(sections, width),
    ...contents.map(({ callout }) => callout),
    diaryBlock(brief, contents, coverage),
  ]);
}
