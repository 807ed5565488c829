import { PAPERS } from '@/lib/paper';
import type { Paper } from '@/lib/units';
import { t } from '@/locales';
import type { ReportFonts } from '@/services/reports/fontFiles';
import { styleSheet } from './styles';

interface Setting {
  paper: Paper;
  fonts: ReportFonts;
  /** More markup for the head. */
  head?: string;
}

/** A whole document around one sheet or more. Give it only markup from React, which has escaped all that a person typed. */
export const pageHtml = (markup: string, { paper, fonts, head = '' }: Setting): string =>
  `<!doctype html><html lang="${t('document.language')}"><head><meta charset="utf-8">` +
  `<meta name="viewport" content="width=${PAPERS[paper].sheet.width}">${head}` +
  `<style>${styleSheet(paper, fonts)}</style></head><body>${markup}</body></html>`;
