import { renderToStaticMarkup } from 'react-dom/server.edge';
import { frameOf } from '@/lib/figures';
import { REPORT_SECTIONS } from '@/lib/records';
import type { Paper } from '@/lib/units';
import type { ReportFonts } from '@/services/reports/fontFiles';
import type { Store } from '@/services/store';
import { bodyOf } from './layout';
import { pageHtml } from './pageHtml';
import { ReportContext } from './parts/context';
import { Sheet } from './parts/Sheet';
import { planSheets } from './planSheets';
import type { Brief } from './section';
import { SECTIONS } from './sections';

interface ReportOrder extends Omit<Brief, 'frame'> {
  paper: Paper;
  now: number;
  fonts: ReportFonts;
  /** This phone could not fetch all of the range. */
  incomplete?: boolean;
}

interface ComposedReport {
  html: string;
  /** Each sheet alone, which `pageHtml` turns into a document for a preview. */
  pages: { title: string; markup: string }[];
}

/** Reads the checked sections and sets them as one HTML document that loads nothing. */
export async function composeReport(store: Pick<Store, 'read'>, order: ReportOrder): Promise<ComposedReport> {
  const { baby, choice, format, timeZone, paper, now, fonts, incomplete = false } = order;
  const brief: Brief = { baby, choice, format, timeZone, frame: frameOf(baby, choice, now) };
  const checked = REPORT_SECTIONS.filter((name) => choice.sections.includes(name)).map(
    (name) => SECTIONS[name],
  );
  const sections = await store.read((db) =>
    Promise.all(checked.map(async (section) => ({ ...section, content: await section.read(db, brief) }))),
  );

  const body = bodyOf(paper);
  const sheets = planSheets(brief, sections, body, incomplete);
  const report = { ...brief, titles: sheets.map((pieces) => pieces.map(({ subject }) => subject.title)) };
  const pages = sheets.map((pieces, index) => ({
    title: pieces[0]?.subject.title ?? '',
    markup: renderToStaticMarkup(
      <ReportContext value={report}>
        <Sheet pieces={pieces} number={index + 1} body={body} />
      </ReportContext>,
    ),
  }));

  const head = renderToStaticMarkup(<title>{`${baby.name}, ${format.range(choice.from, choice.to)}`}</title>);
  return { html: pageHtml(pages.map(({ markup }) => markup).join(''), { paper, fonts, head }), pages };
}
