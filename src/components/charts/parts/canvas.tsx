import { createContext, useContext, type JSXElementConstructor } from 'react';
import { useRequired } from '@/context/required';
import type { Format } from '@/lib/format';
import type { ColorName, Palette } from '@/theme';

export interface PenPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinejoin?: 'round';
}

export interface PenText {
  x: number;
  y: number;
  fill: string;
  textAnchor?: 'start' | 'middle' | 'end';
  fontSize: number;
  bold?: boolean;
  children: string;
}

/** What a chart is drawn with and on: react-native-svg on a screen, SVG markup in the report. */
export interface Canvas {
  Path: 'path' | JSXElementConstructor<PenPath>;
  Text: JSXElementConstructor<PenText>;
  colors: Palette;
  format: Format;
  fontSize: number;
  width: number;
  height: number;
  /** How much of the height, at the top, is kept for the readout. */
  headroom?: number;
}

// React Native and the markup renderer keep a context's value in the same slot, so they cannot share one.
export const ScreenCanvas = createContext<Canvas | null>(null);
export const PaperCanvas = createContext<Canvas | null>(null);

export const useCanvas = () => useRequired(useContext(PaperCanvas) ? PaperCanvas : ScreenCanvas);

interface ShapeProps {
  d: string;
  fill?: ColorName;
  stroke?: ColorName;
  weight?: number;
  dash?: string;
}

export function Shape({ d, fill, stroke, weight, dash }: ShapeProps) {
  const { Path, colors } = useCanvas();
  if (!d) return null;
  return (
    <Path
      d={d}
      fill={fill ? colors[fill] : 'none'}
      stroke={stroke && colors[stroke]}
      strokeWidth={weight}
      strokeDasharray={dash}
      strokeLinejoin={weight && weight > 1 ? 'round' : undefined}
    />
  );
}

interface LabelProps {
  x: number;
  /** The middle of the line of text. */
  y: number;
  anchor?: PenText['textAnchor'];
  color?: ColorName;
  bold?: boolean;
  scale?: number;
  children: string;
}

export function Label({ x, y, anchor, color = 'muted', bold, scale = 1, children }: LabelProps) {
  const { Text, colors, fontSize } = useCanvas();
  const size = fontSize * scale;
  const half = (value: number) => Math.round(value * 2) / 2;
  return (
    <Text
      x={half(x)}
      y={half(y + size * 0.35)}
      fill={colors[color]}
      textAnchor={anchor}
      fontSize={size}
      bold={bold}
    >
      {children}
    </Text>
  );
}
