import { least, range } from 'd3-array';
import type { Size } from '@/lib/paper';
import { t } from '@/locales';
import { heightOf, present, stretchOf, type Block } from './layout';
import { methodBlock } from './method';
import { emptyBlock, titleBlock } from './parts/blocks';
import type { Brief, Page, ReadSection, Subject } from './section';
import { summaryBlocks } from './summary';
import { identityBlock, incompleteBlock, questionBlock } from './summary/identity';

const MOST_SHEETS = 6;
/** A page that fills less of its sheet than this is followed at once by the next. */
const THIN = 0.6;
/** A page whose blocks can stretch less than this would rather have two sheets. */
const CRAMPED = 0.15;

export interface Piece extends Block {
  subject: Subject;
  isTitle?: boolean;
}

const about = (subject: Subject, blocks: Block[]): Piece[] => blocks.map((block) => ({ ...block, subject }));

const titlePiece = (subject: Subject, notes: string[]): Piece => ({
  ...titleBlock(subject, notes),
  subject,
  isTitle: true,
});

function piecesOf(section: Subject, { notes, blocks, ...own }: Page): Piece[] {
  const subject = { ...section, ...own };
  return [titlePiece(subject, notes), ...about(subject, blocks)];
}

/** One sheet, or two, cut where that leaves the least paper empty. */
function split(pieces: Piece[], room: number): Piece[][] {
  const stretch = stretchOf(pieces, room);
  if (stretch >= CRAMPED) return [pieces];

  const cuts = range(1, pieces.length).flatMap((cut) => {
    const [before, after] = [pieces[cut - 1], pieces[cut]];
    if (!after?.subject.icon || before?.isTitle) return [];
    const lead = after.isTitle ? [] : [titlePiece(after.subject, [t('document.continued')])];
    return { first: pieces.slice(0, cut), second: [...lead, ...pieces.slice(cut)] };
  });
  const misfit = (sheet: Piece[]) =>
    heightOf(sheet, 'min') > room ? Infinity : Math.max(0, room - heightOf(sheet, 'max')) ** 2;
  // A report may end above the foot of its last sheet, but a hole in its middle looks like a fault.
  const best = least(cuts, ({ first, second }) => 3 * misfit(first) + misfit(second));
  return !best || (stretch >= 0 && heightOf(best.second, 'max') < THIN * room)
    ? [pieces]
    : [best.first, best.second];
}

/** Decides what stands on which sheet. Beside sections with data, an empty one gets a line in the summary and no page. */
export function planSheets(
  brief: Brief,
  sections: readonly ReadSection[],
  body: Size,
  incomplete: boolean,
): Piece[][] {
  const { question } = brief.choice;
  const filled = sections.filter(({ content }) => content);
  const summed = sections.length > 1 && filled.length > 0;
  const front: Subject = (sections.length === 1 && sections[0]) || {
    title: t('document.summary'),
    tone: 'accent',
  };
  const opening = present([
    identityBlock(brief, body.width),
    incomplete && incompleteBlock(),
    ...(summed
      ? summaryBlocks(brief, sections, body.width)
      : [question && questionBlock(question, body.width)]),
  ]);
  const pagesOf = ({ content, emptyText }: ReadSection): Page[] =>
    content?.pages ??
    (summed
      ? []
      : [
          {
            notes: [],
            blocks: [emptyBlock(t('common.noData'), emptyText, (THIN * body.height) / sections.length)],
          },
        ]);

  let run = about(front, opening);
  const runs = [run];
  for (const page of sections.flatMap((section) => pagesOf(section).map((own) => piecesOf(section, own)))) {
    if (filled.length > 0 && heightOf(run, 'max') >= THIN * body.height) runs.push((run = []));
    run.push(...page);
  }
  run.push(...about(run[run.length - 1]?.subject ?? front, [methodBlock(brief, filled, body.width)]));

  let spare = MOST_SHEETS - runs.length;
  return runs.flatMap((pieces) => {
    const sheets = spare > 0 ? split(pieces, body.height) : [pieces];
    spare -= sheets.length - 1;
    return sheets;
  });
}
