import { palettes } from './theme';

const { accent: body, feedingBar: beak, text: pupil, onAccent: eye } = palettes.light;
const wing = '#2A4D40';
const breast = '#EBD3AC';

const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Pipit's bird as SVG paths on a square of 100, back to front, for screens and for the report. */
export const MARK_PATHS = [
  { d: 'M47 80v14M61 80v14', stroke: beak, strokeWidth: 3.5, strokeLinecap: 'round' },
  { d: 'M32 72L3 36L30 43Z', fill: wing, stroke: wing, strokeWidth: 3, strokeLinejoin: 'round' },
  { d: 'M80 33L98 38L83 47Z', fill: beak, stroke: beak, strokeWidth: 2, strokeLinejoin: 'round' },
  { d: disc(53, 50, 34), fill: body },
  { d: 'M87 50A34 34 0 0 1 53 84A34 34 0 0 1 87 50Z', fill: breast },
  { d: 'M23 49A18 18 0 0 0 59 49Z', fill: wing, transform: 'rotate(12 41 49)' },
  { d: disc(69, 36, 5.2), fill: eye },
  { d: disc(70, 36, 3), fill: pupil },
] as const;
