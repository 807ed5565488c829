import { sum } from 'd3-array';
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
  /** How far past `max` it may go, sooner than leave the foot of a sheet empty. */
  spare?: number;
  /** It grows only into room that the others cannot use. */
  yields?: boolean;
  draw: (height: number, width: number) => ReactNode;
}

export const fixedBlock = (height: number, content: ReactNode): Block => ({
  min: height,
  max: height,
  draw: () => content,
});

/** Drops the places in a list that a condition left empty. */
export const present = <Item>(items: readonly (Item | false | null | undefined | '' | 0)[]) =>
  items.filter((item): item is Item => Boolean(item));

const GAP = { min: 9, max: 26 };

export const heightOf = (blocks: readonly Block[], bound: 'min' | 'max') =>
  sum(blocks, (block) => block[bound]) + GAP[bound] * (blocks.length - 1);

/** The share of its give that each block takes to fill the room. Under 0 they do not fit; over 1, room is left. */
export function stretchOf(blocks: readonly Block[], room: number): number {
  const tightest = heightOf(blocks, 'min');
  const held = sum(blocks, ({ min, max, yields }) => (yields ? max - min : 0));
  return (room - tightest) / (heightOf(blocks, 'max') - held - tightest);
}

/** Each block's height, and the gap between them. */
export function fill(blocks: readonly Block[], room: number): { heights: number[]; gap: number } {
  const share = Math.min(1, stretchOf(blocks, room));
  const stretch = ({ min, max }: typeof GAP) => Math.floor(min + (max - min) * share);
  const left = room - heightOf(blocks, 'max');
  const beyond = Math.min(1, Math.max(0, left) / (sum(blocks, ({ spare }) => spare) || 1));
  const heightFor = ({ min, max, spare = 0, yields }: Block) =>
    yields ? Math.max(min, max + Math.min(0, left)) : stretch({ min, max }) + Math.floor(spare * beyond);
  return { heights: blocks.map(heightFor), gap: stretch(GAP) };
}
