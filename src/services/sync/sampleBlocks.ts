import { max } from 'd3-array';
import { z } from 'zod';
import { SECOND } from '@/lib/days';
import { readPacket, sampleOf } from '@/lib/packets';
import { HAPPENED_AT, parseEntry } from '@/lib/records/cloud';
import { POSITIONS, STAGES, VITAL_SCALE, type Sample } from '@/lib/samples';
import type { Version } from './adopt';
import type { Fields } from './server';

const RIDING_KINDS = ['sensor', 'feed', 'sleep', 'alertEvent'] as const;

interface SampleBlock {
  id: string;
  babyId: string;
  ownerId: string;
  sensorId: string;
  samples: Sample[];
}

const packSample = ({ ts, heartRate, skinTemp, spo2, position, stage }: Sample) =>
  [ts, heartRate, skinTemp, spo2, position, stage].join();

/**
 * Each sample lies under its seq, so a repeat overwrites itself.
 * Riders are the progress of ongoing records, which saves each of them a write of its own.
 */
export const packBlock = ({ samples, ...block }: SampleBlock, riders: Version[]): Fields => ({
  ...block,
  samples: Object.fromEntries(samples.map((sample) => [sample.seq, packSample(sample)])),
  progress: JSON.stringify(riders),
  [HAPPENED_AT]: (max(samples, (sample) => sample.ts) ?? 0) * SECOND,
});

const SEQ = /^\d{1,15}$/;
const PACKED_SAMPLE = /^\d{1,10}(,\d*){5}$/;

/** A pulled sample goes through the same checks as a packet from the sensor. */
function unpackSample([seq, packed]: [string, string]): Sample[] {
  if (!SEQ.test(seq) || !PACKED_SAMPLE.test(packed)) return [];
  const [ts, hr, skinTemp = NaN, spo2, position = NaN, stage = NaN] = packed.split(',').map(parseFloat);
  const tempC = skinTemp / VITAL_SCALE.skinTemp;
  const packet = readPacket('body', {
    seq: 0,
    ts,
    hr,
    tempC,
    spo2,
    pos: POSITIONS[position],
    stage: STAGES[stage],
  });
  return packet?.kind === 'body' ? [{ ...sampleOf(packet), seq: Number(seq) }] : [];
}

const ridersShape = z.array(z.object({ kind: z.enum(RIDING_KINDS), entry: z.unknown() }));

function unpackRiders(progress: string): Version[] {
  try {
    return ridersShape.parse(JSON.parse(progress)).flatMap((rider) => {
      const entry = parseEntry(rider.kind, rider.entry);
      return entry ? [{ kind: rider.kind, entry }] : [];
    });
  } catch {
    return [];
  }
}

const blockShape = z.object({
  ownerId: z.string(),
  sensorId: z.string(),
  samples: z
    .record(z.string(), z.string())
    .transform((packed) => Object.entries(packed).flatMap(unpackSample)),
  progress: z.string().transform(unpackRiders),
});

/** Leaves out whatever is malformed or impossible. Null if the document is no block at all. */
export const unpackBlock = (fields: Fields) => blockShape.safeParse(fields).data ?? null;
