import { max, mean, range, sum } from 'd3-array';
import { SECOND } from '@/lib/days';
import { roundTo } from '@/lib/units';
import type { LineOf, PacketLine } from '../../../dev/recording';
import { diceFor } from './dice';
import type { PlannedFeed, SimulatedBaby } from './routine';

const BATTERY_PACKETS = 60_000;

export const packetCount = (feed: PlannedFeed) =>
  feed.source === 'bottle' ? (feed.endAt - feed.startAt) / SECOND + 1 : 0;

/** The baby sucks in bursts and tires, while the milk cools. */
function readingsOf({ seed }: SimulatedBaby, feed: PlannedFeed) {
  const dice = diceFor(seed, 'bottle', feed.startAt);
  const seconds = packetCount(feed);
  const [burst, warmth, effort] = [dice.between(11, 19), dice.around(37.3, 0.25), dice.wander(0.95, 0.04)];
  const strengths = range(seconds).map((second) => {
    const eagerness = Math.min(1, (second + 5) / 30) * (1.25 - (0.6 * second) / seconds);
    return Math.max(0.1, eagerness * (1 + 0.3 * Math.sin(second / burst) + effort()));
  });
  const mlPerStrength = feed.ml / sum(strengths.slice(1));
  let remaining = Math.ceil((feed.ml + 5) / 30) * 30;
  return strengths.map((strength, second) => {
    if (second > 0) remaining -= strength * mlPerStrength;
    return {
      remainingMl: roundTo(remaining, 1),
      flowMlMin: roundTo(strength * mlPerStrength * 60, 1),
      tempC: roundTo(warmth - second / 900, 1),
    };
  });
}

export const bottleLines = (baby: SimulatedBaby, feed: PlannedFeed, firstSeq: number): PacketLine[] =>
  readingsOf(baby, feed).map(({ remainingMl, flowMlMin, tempC }, second) => ({
    type: 'bottle',
    seq: firstSeq + second,
    ts: feed.startAt / SECOND + second,
    remainingMl,
    flowMlMin,
    tempC,
    bat: Math.round(100 - (65 * (firstSeq % BATTERY_PACKETS)) / BATTERY_PACKETS),
  }));

/** The feed as a finished record. */
export function feedLine(baby: SimulatedBaby, feed: PlannedFeed): LineOf<'feed'> {
  const line = {
    type: 'feed' as const,
    source: feed.source,
    startAt: new Date(feed.startAt).toISOString(),
    endAt: new Date(feed.endAt).toISOString(),
  };
  if (feed.source === 'breast') return line;
  const readings = readingsOf(baby, feed);
  const initialMl = readings[0]!.remainingMl;
  return {
    ...line,
    initialMl,
    suckedMl: roundTo(initialMl - readings.at(-1)!.remainingMl, 1),
    avgFlowMlMin: mean(readings, (reading) => reading.flowMlMin),
    peakFlowMlMin: max(readings, (reading) => reading.flowMlMin),
    liquidTempC: mean(readings, (reading) => reading.tempC),
  };
}
