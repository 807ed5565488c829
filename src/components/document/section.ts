import type { Coverage, Frame } from '@/lib/figures';
import type { Format } from '@/lib/format';
import type { Baby } from '@/lib/records';
import type { ReportChoice } from '@/lib/report';
import type { Quantity } from '@/lib/units';
import type { Db } from '@/services/store';
import type { Tone } from '@/theme';
import type { DiaryLayer } from '../charts/DiaryChart';
import type { Block } from './layout';
import type { IconName } from './parts/Icon';
import type { LegendKey } from './parts/Legend';

/** What every part of a report is told. */
export interface Brief {
  baby: Baby;
  choice: ReportChoice;
  format: Format;
  frame: Frame;
  timeZone: string;
}

export interface Subject {
  title: string;
  tone: Tone;
  icon?: IconName;
}

export interface Page extends Partial<Subject> {
  /** Up to two lines beside the title. */
  notes: string[];
  blocks: Block[];
}

/** A row of the summary's key figures. */
export interface KeyRow {
  label: string;
  aside?: string;
  quantity: Quantity;
  value: number | null;
  first: number | null;
  second: number | null;
  spark: (number | null)[];
  dotted?: boolean;
  /** What the value rests on: "29 days". */
  basis: string;
}

export interface MethodLine {
  title: string;
  text: string;
}

export interface SectionContent {
  /** What kind of figures the rows are: "Average". */
  caption: string;
  rows: KeyRow[];
  /** A sentence for under the key figures. */
  footnote?: string;
  /** What the range holds: "130 bottle feeds". */
  holds: string[];
  /** More for the summary page. */
  callout?: Block;
  /** How much was tracked, and of what. */
  coverage?: Coverage & { name: string };
  diary?: DiaryLayer & { legend: LegendKey[] };
  pages: Page[];
}

/** All that one checkbox puts in a report. Nothing else reads the store, so an unchecked section cannot show. */
export interface Section extends Required<Subject> {
  /** Null when the range holds nothing. */
  read: (db: Db, brief: Brief) => Promise<SectionContent | null>;
  /** Says what is missing then. */
  emptyText: string;
  method: (brief: Brief) => MethodLine[];
}

export interface ReadSection extends Section {
  content: SectionContent | null;
}
