import { renderToStaticMarkup } from 'react-dom/server.edge';
import { PAPERS } from '@/lib/paper';
import type { Paper } from '@/lib/units';
import { t } from '@/locales';
import type { ReportFonts } from '@/services/reports/fontFiles';
import { styleSheet } from './styles';

interface Setting {
  paper: Paper;
  fonts: ReportFonts;
  title?: string;
}

/** A whole document around the markup of one sheet or more. All that a person typed has passed through React, which escapes it. */
export function pageHtml(markup: string, { paper, fonts, title = t('document.kind') }: Setting): string {
  const head = renderToStaticMarkup(
    <>
      <meta charSet="utf-8" />
      <meta name="viewport" content={`width=${PAPERS[paper].sheet.width}`} />
      <title>{title}</title>
    </>,
  );
  const style = `<style>${styleSheet(paper, fonts)}</style>`;
  return `<!doctype html><html lang="${t('document.language')}"><head>${head}${style}</head><body>${markup}</body></html>`;
}
