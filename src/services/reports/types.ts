import type { Paper } from '@/lib/units';

/** What the preview shows. */
export interface ReportPages {
  paper: Paper;
  pages: { title: string; markup: string }[];
}

export interface ReportDocument extends ReportPages {
  html: string;
}

/** A PDF that has no lasting place yet. */
export interface Printed {
  keep(folder: string, fileName: string): Promise<void>;
  discard(): void;
}

export interface Printer {
  print(html: string, paper: Paper): Promise<Printed>;
  /** Resolves alike whether the parent sent it or closed the sheet. */
  share(folder: string, fileName: string): Promise<void>;
}
