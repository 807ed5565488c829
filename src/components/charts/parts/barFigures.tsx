import { tintOf, type Tone } from '@/theme';
import { Label, Shape, useCanvas } from './canvas';
import { boxesPath } from './paths';
import type { Columns } from './periods';

interface FigureRowProps {
  columns: Columns;
  texts: readonly string[];
  y: (index: number) => number;
}

export function FigureRow({ columns, texts, y }: FigureRowProps) {
  return texts.map((text, index) =>
    text ? (
      <Label key={index} x={columns.x(index)} y={y(index)} anchor="middle" color="secondary">
        {text}
      </Label>
    ) : null,
  );
}

/** A tinted row of figures under the bars, one for each period. */
export interface Strip {
  title: string;
  tone: Tone;
  texts: readonly string[];
}

export function StripRow({ columns, title, tone, texts }: Strip & { columns: Columns }) {
  const { width, height, fontSize } = useCanvas();
  const middle = height - fontSize * 0.85;
  return (
    <>
      <Shape
        d={boxesPath([{ left: 0, right: width, top: height - fontSize * 1.7, bottom: height }], 5)}
        fill={tintOf(tone)}
      />
      <Label x={4} y={middle} color={tone} bold>
        {title}
      </Label>
      <FigureRow columns={columns} texts={texts} y={() => middle} />
    </>
  );
}
