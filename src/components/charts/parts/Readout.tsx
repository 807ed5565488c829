import { createContext, useContext } from 'react';
import { Label, PaperCanvas, Shape, useCanvas } from './canvas';
import { boxesPath, dotsPath, down, type Box } from './paths';
import { clamp } from './plot';
import { textWidth } from './textWidth';

/** Where the finger is, across the chart. Only the readout listens, so dragging redraws nothing else. */
export const TouchContext = createContext<number | null>(null);

export interface Reading {
  x: number;
  y?: number;
  title: string;
  detail: string;
}

export function Readout({ plot, read }: { plot: Box; read: (touchX: number) => Reading | undefined }) {
  const { fontSize, width } = useCanvas();
  const touchX = useContext(TouchContext);
  const onPaper = useContext(PaperCanvas) !== null;
  const reading = touchX === null || onPaper ? undefined : read(clamp(touchX, plot.left, plot.right));
  if (!reading) return null;

  const { x, y, title, detail } = reading;
  const half = Math.max(textWidth(title, fontSize * 1.3), textWidth(detail, fontSize)) / 2 + 10;
  const tall = fontSize * 3.7;
  const aside = x > width / 2 ? x - half - 10 : x + half + 10;
  const centre = clamp(y !== undefined && y < tall + 6 ? aside : x, half, width - half);
  return (
    <>
      <Shape d={down(x, Math.min(tall, plot.top), plot.bottom)} stroke="text" />
      {y !== undefined && <Shape d={dotsPath([[x, y]], 5)} fill="text" stroke="card" weight={2} />}
      <Shape
        d={boxesPath([{ left: centre - half, right: centre + half, top: 0, bottom: tall }], 14)}
        fill="text"
      />
      <Label x={centre} y={fontSize * 1.2} anchor="middle" color="card" scale={1.25} bold>
        {title}
      </Label>
      <Label x={centre} y={fontSize * 2.6} anchor="middle" color="card">
        {detail}
      </Label>
    </>
  );
}
