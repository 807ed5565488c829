import type { Paper } from './units';

export interface Size {
  width: number;
  height: number;
}

/**
 * `points` is the page size for expo-print. `sheet` is the size at which a page is laid out, before it is
 * scaled to the paper. It is a hair shorter than the paper, so that rounding never spills a blank page.
 */
export const PAPERS: Record<Paper, { points: Size; sheet: Size }> = {
  a4: { points: { width: 595, height: 842 }, sheet: { width: 793, height: 1120 } },
  letter: { points: { width: 612, height: 792 }, sheet: { width: 816, height: 1053 } },
};
