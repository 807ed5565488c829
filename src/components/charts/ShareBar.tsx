import type { ColorName } from '@/theme';
import { Shape, useCanvas } from './parts/canvas';
import { boxesPath } from './parts/paths';

/** A share from 0 to 1. However small, it shows. */
export function ShareBar({ share, color }: { share: number; color: ColorName }) {
  const { width, height } = useCanvas();
  const bar = (right: number) => boxesPath([{ left: 0, top: 0, right, bottom: height }], 2.5);
  return (
    <>
      <Shape d={bar(width)} fill="alt" />
      {share > 0 && <Shape d={bar(Math.max(1.5, width * share))} fill={color} />}
    </>
  );
}
