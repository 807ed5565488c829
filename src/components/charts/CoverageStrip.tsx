import { Shape, useCanvas } from './parts/canvas';
import { Hatching } from './parts/marks';
import { boxesPath } from './parts/paths';
import { columnsOf } from './parts/periods';

/** A cell for each period, filled from the bottom by the share that was tracked. Null is a time with nothing to track. */
export function CoverageStrip({ shares }: { shares: readonly (number | null)[] }) {
  const { width, height } = useCanvas();
  const columns = columnsOf({ left: 0, top: 0, right: width, bottom: height }, shares.length);
  const cell = (index: number, share: number) => columns.box(index, columns.step - 1, height * (1 - share));
  return (
    <>
      <Shape d={boxesPath(shares.map((_, index) => cell(index, 1)))} fill="alt" />
      <Hatching boxes={columns.gaps(shares.map((share) => share !== 0))} />
      <Shape
        d={boxesPath(shares.flatMap((share, index) => (share ? cell(index, Math.max(0.1, share)) : [])))}
        fill="accent"
      />
    </>
  );
}
