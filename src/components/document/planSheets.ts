import type { Size } from '@/lib/paper';
import { t } from '@/locales';
import type { Tone } from '@/theme';
import { present, split, type Block } from './layout';
import { methodBlock } from './method';
import { emptyBlock, titleBlock } from './parts/blocks';
import type { Brief, Page, ReadSection } from './section';
import { summaryBlocks } from './summary';
import { identityBlock, incompleteBlock, questionBlock } from './summary/identity';

const MOST_SHEETS = 6;

export interface PlannedSheet {
  title: string;
  tone: Tone;
  blocks: readonly Block[];
}

function sheetOf(section: ReadSection, { notes, blocks, ...own }: Page): PlannedSheet {
  const subject = { ...section, ...own };
  return { title: subject.title, tone: subject.tone, blocks: [titleBlock(subject, notes), ...blocks] };
}

/** Decides what stands on which sheet. A section without data gets a line in the summary, and no page. */
export function planSheets(
  brief: Brief,
  sections: readonly ReadSection[],
  { width, height }: Size,
  incomplete: boolean,
): PlannedSheet[] {
  const { question } = brief.choice;
  const alone = sections.length === 1;
  const pagesOf = ({ content, emptyText }: ReadSection): Page[] =>
    content?.pages ?? (alone ? [{ notes: [], blocks: [emptyBlock(t('common.noData'), [emptyText])] }] : []);
  const pages = present<PlannedSheet>([
    !alone && { title: t('document.summary'), tone: 'accent', blocks: summaryBlocks(brief, sections, width) },
    ...sections.flatMap((section) => pagesOf(section).map((page) => sheetOf(section, page))),
  ]);

  const opening = present([
    identityBlock(brief, width),
    incomplete && incompleteBlock(),
    alone && question && questionBlock(question, width),
  ]);
  const closing = methodBlock(
    brief,
    sections.filter(({ content }) => content),
    width,
  );

  return pages.flatMap((page, index) => {
    const blocks = [
      ...(index === 0 ? opening : []),
      ...page.blocks,
      ...(index === pages.length - 1 ? [closing] : []),
    ];
    const mayRunOn = alone || (index === pages.length - 1 && pages.length < MOST_SHEETS);
    return (mayRunOn ? split(blocks, height) : [blocks]).map((run) => ({ ...page, blocks: run }));
  });
}
