import { dayStart, phoneTimeZone, SECOND } from '@/lib/days';
import type { SensorKind } from '@/lib/records';
import type { PacketLine, RecordingLine, WirePacket } from '../../../dev/recording';
import { bodyLines } from './body';
import { bottleLines, feedLine, packetCount } from './feeds';
import { measurementLine } from './growth';
import { planDay, type SimulatedBaby } from './routine';

export interface Simulation extends SimulatedBaby {
  /** The window, in ms, up to but not including `to`. It never changes what happens at an instant. */
  from: number;
  to: number;
  name?: string;
  /** Bottle feeds before this come as finished records: far quicker to play, but without a flow chart. */
  bottlePacketsFrom?: number;
}

type Arrival = [at: number, line: RecordingLine];

const arrivalOf = (line: PacketLine): Arrival => [line.ts * SECOND, line];

function* happenings(simulation: Simulation): Generator<RecordingLine> {
  const { to, bottlePacketsFrom = -Infinity } = simulation;
  const from = Math.max(simulation.from, dayStart(simulation.birthDate));
  let bottleSeq = 1;
  // A plan runs from morning to morning, so the small hours of the day of birth are in the one before.
  for (let plan = planDay(simulation, -1); plan.startAt < to; plan = planDay(simulation, plan.age + 1)) {
    const wanted = plan.endAt > from;
    const arrivals = wanted ? bodyLines(simulation, plan).map(arrivalOf) : [];
    for (const feed of plan.age < 0 ? [] : plan.feeds) {
      const asPackets = feed.source === 'bottle' && feed.startAt >= bottlePacketsFrom;
      if (wanted && asPackets) arrivals.push(...bottleLines(simulation, feed, bottleSeq).map(arrivalOf));
      else if (wanted) arrivals.push([feed.endAt, feedLine(simulation, feed)]);
      bottleSeq += packetCount(feed);
    }
    const measurement = wanted && measurementLine(simulation, plan.age);
    if (measurement) arrivals.push([plan.startAt, measurement]);
    for (const [at, line] of arrivals.sort((a, b) => a[0] - b[0])) if (at >= from && at < to) yield line;
  }
}

/** A recording of a believable baby, made a day at a time. Its days follow the clock of the present zone. */
export function* simulateBaby(simulation: Simulation): Generator<RecordingLine> {
  const { name = 'Mira', sex, birthDate, calm } = simulation;
  yield { type: 'baby', name, sex, birthDate, timeZone: phoneTimeZone() };
  // A family that gives tummy time every day has switched the prone alert off.
  if (!calm) yield { type: 'rule', metric: 'position', enabled: false };
  yield* happenings(simulation);
}

/** One sensor's packets from the same recording, as they are on the wire. */
export function* simulatePackets(kind: SensorKind, simulation: Simulation): Generator<WirePacket> {
  for (const line of happenings(simulation)) {
    if (line.type !== kind) continue;
    const { type: _, ...packet } = line;
    yield packet;
  }
}
