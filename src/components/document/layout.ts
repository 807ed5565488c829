import { least, range, sum } from 'd3-array';
import type { ReactNode } from 'react';
import { PAPERS, type Size } from '@/lib/paper';
import type { Paper } from '@/lib/units';

// Print engines break pages differently, and some lose rows as they do. So the report sizes every block
// itself, and hands them sheets that never need breaking.

export const MARGINS = { side: 44, top: 74, bottom: 60 };

/** The area between a sheet's margins, its header and its footer. */
export function bodyOf(paper: Paper): Size {
  const { width, height } = PAPERS[paper].sheet;
  return { width: width - 2 * MARGINS.side, height: height - MARGINS.top - MARGINS.bottom };
}

/** A full-width piece of a page, which can be drawn at any height from `min` to `max`. */
export interface Block {
  min: number;
  max: number;
  draw: (height: number, width: number) => ReactNode;
}

export interface PlacedBlock extends Block {
  height: number;
}

export const fixedBlock = (height: number, content: ReactNode): Block => ({
  min: height,
  max: height,
  draw: () => content,
});

/** Drops the places in a list that a condition left empty. */
export const present = <Item>(items: readonly (Item | false | null | undefined | '' | 0)[]) =>
  items.filter((item): item is Item => Boolean(item));

const GAP = { min: 8, max: 22 };

const heightOf = (blocks: readonly Block[], bound: 'min' | 'max') =>
  sum(blocks, (block) => block[bound]) + GAP[bound] * (blocks.length - 1);

/** Stretches all blocks, and the gaps between them, by the same share of what each can give. */
export function fill(blocks: readonly Block[], room: number): { blocks: PlacedBlock[]; gap: number } {
  const tightest = heightOf(blocks, 'min');
  const share = Math.min(1, (room - tightest) / (heightOf(blocks, 'max') - tightest));
  const stretch = ({ min, max }: typeof GAP) => Math.floor(min + (max - min) * share);
  return { blocks: blocks.map((block) => ({ ...block, height: stretch(block) })), gap: stretch(GAP) };
}

/** One sheet's worth, or else two, cut where that leaves the least paper empty. */
export function split(blocks: readonly Block[], room: number): (readonly Block[])[] {
  if (heightOf(blocks, 'min') <= room) return [blocks];
  const misfit = (run: readonly Block[]) =>
    heightOf(run, 'min') > room ? Infinity : Math.max(0, room - heightOf(run, 'max')) ** 2;
  const cuts = range(1, blocks.length).map((cut) => [blocks.slice(0, cut), blocks.slice(cut)] as const);
  // A report may end above the foot of its last sheet, but a hole in its middle looks like a fault.
  return [...(least(cuts, ([first, second]) => 4 * misfit(first) + misfit(second)) ?? [blocks])];
}
