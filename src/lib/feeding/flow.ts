import { decode, encode } from 'vlq';

/** One bottle packet's readings, to a hundredth. */
export interface FlowPoint {
  /** Epoch seconds. */
  ts: number;
  remainingMl: number | null;
  flowMlMin: number | null;
  tempC: number | null;
}

// No reading is negative, which leaves -1 for a missing one.
const toCode = (reading: number | null) => (reading === null ? -1 : Math.round(reading * 100));
const fromCode = (code: number) => (code < 0 ? null : code / 100);

/** Rounds as packing does, so that a feed's figures are the same before and after it is packed. */
export const flowPointOf = ({ ts, remainingMl, flowMlMin, tempC }: FlowPoint): FlowPoint => ({
  ts,
  remainingMl: fromCode(toCode(remainingMl)),
  flowMlMin: fromCode(toCode(flowMlMin)),
  tempC: fromCode(toCode(tempC)),
});

export const hasFlow = (point: FlowPoint) => point.flowMlMin !== null && point.flowMlMin > 0;

const byFlowOrder = (a: FlowPoint, b: FlowPoint) =>
  a.ts - b.ts ||
  toCode(b.remainingMl) - toCode(a.remainingMl) ||
  toCode(a.flowMlMin) - toCode(b.flowMlMin) ||
  toCode(a.tempC) - toCode(b.tempC);

/** All the points in order of time, each one once. */
export const mergeFlows = (flows: FlowPoint[][]): FlowPoint[] =>
  flows
    .flat()
    .sort(byFlowOrder)
    .filter((point, index, sorted) => index === 0 || byFlowOrder(sorted[index - 1]!, point) !== 0);

/** The first second, then each point as its difference from the one before: about six letters a point. */
export function packFlow(points: FlowPoint[]): string {
  const firstTs = points[0]?.ts ?? 0;
  const steps: number[] = [];
  let before: FlowPoint = { ts: firstTs, remainingMl: 0, flowMlMin: 0, tempC: 0 };
  for (const point of points) {
    steps.push(
      point.ts - before.ts,
      toCode(point.remainingMl) - toCode(before.remainingMl),
      toCode(point.flowMlMin) - toCode(before.flowMlMin),
      toCode(point.tempC) - toCode(before.tempC),
    );
    before = point;
  }
  return `${firstTs}:${encode(steps)}`;
}

export function unpackFlow(packed: string): FlowPoint[] {
  const [firstTs, letters = ''] = packed.split(':');
  const steps = decode(letters);
  const points: FlowPoint[] = [];
  let [ts, remaining, flow, temp] = [Number(firstTs), 0, 0, 0];
  for (let at = 0; at + 3 < steps.length; at += 4) {
    ts += steps[at]!;
    remaining += steps[at + 1]!;
    flow += steps[at + 2]!;
    temp += steps[at + 3]!;
    points.push({ ts, remainingMl: fromCode(remaining), flowMlMin: fromCode(flow), tempC: fromCode(temp) });
  }
  return points;
}
