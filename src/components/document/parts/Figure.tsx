import type { ReactNode } from 'react';
import { printPalette } from '@/theme';
import { PaperCanvas, type Canvas, type PenText } from '../../charts/parts/canvas';
import { useReport } from './context';

const FONT_SIZE = 10;

// Most labels are muted and of one size, so they inherit both, which keeps the markup small.
const Text = ({ bold, fontSize, fill, ...text }: PenText) => (
  <text
    {...text}
    fill={fill === printPalette.muted ? undefined : fill}
    fontSize={fontSize === FONT_SIZE ? undefined : fontSize}
    fontWeight={bold ? 700 : undefined}
  />
);

interface FigureProps {
  width: number;
  height: number;
  /** Without one it is decoration. */
  label?: string;
  children: ReactNode;
}

/** Puts one drawing on paper, as SVG markup. */
export function Figure({ width, height, label, children }: FigureProps) {
  const { format } = useReport();
  const canvas: Canvas = {
    Path: 'path',
    Text,
    colors: printPalette,
    format,
    fontSize: FONT_SIZE,
    width,
    height,
  };
  const name = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <svg viewBox={`0 0 ${width} ${height}`} fontSize={FONT_SIZE} fill={printPalette.muted} {...name}>
      <PaperCanvas value={canvas}>{children}</PaperCanvas>
    </svg>
  );
}
