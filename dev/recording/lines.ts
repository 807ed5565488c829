import { parseISO } from 'date-fns';
import { z } from 'zod';
import { DEFAULT_LIMITS, LIMIT_BOUNDS, type Limit } from '@/lib/alerts';
import { MEASURES } from '@/lib/growth';
import type { Mark } from '@/lib/packets';
import { MAX_NAME_LENGTH, SEXES, type SensorKind } from '@/lib/records';
import { METRICS } from '@/lib/samples';

/** A time without an offset is read in the zone that the recording is played in. */
export const instantOf = (time: string): number => parseISO(time).getTime();

/** The name under which the system knows a zone, or null if it knows none. */
export function knownZone(timeZone: string): string | null {
  try {
    const name = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return /^[+-]/.test(name) ? null : name;
  } catch {
    return null;
  }
}

const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?$/;

const textLike = (example: string, isValid: (text: string) => unknown) =>
  z.string(`must be ${example}`).refine(isValid, `must be ${example}`);

const day = z.iso.date('must be a date like 2026-12-10');
const time = textLike(
  'a time like 2026-12-10T08:00:00+01:00',
  (text) => ISO_TIME.test(text) && !Number.isNaN(instantOf(text)),
);
const number = z.number('must be a number');
const amount = number.nonnegative('cannot be negative').nullish();
const minutes = z.int('must be a whole number of minutes').nonnegative('cannot be negative');

function oneOf<const Names extends readonly string[]>(names: Names) {
  const meant = (typed: unknown) =>
    names.find((name) => name.toLowerCase() === String(typed).trim().toLowerCase());
  return z.preprocess(meant, z.enum(names, `must be one of ${names.join(', ')}`));
}

const babyLine = z.object({
  type: z.literal('baby'),
  name: z
    .string('must be text')
    .trim()
    .min(1, 'cannot be empty')
    .max(MAX_NAME_LENGTH, `can have at most ${MAX_NAME_LENGTH} characters`),
  sex: oneOf(SEXES),
  birthDate: day,
  dueDate: day.nullish(),
  timeZone: textLike('a zone like Europe/Berlin', knownZone),
});

const ruleFields = z.object({
  type: z.literal('rule'),
  metric: oneOf(METRICS),
  enabled: z.boolean('must be true or false'),
  low: number.nullish(),
  high: number.nullish(),
  proneAlert: z.boolean('must be true or false').optional(),
});

/** A limit that a rule leaves out is the default one. Null is none. */
export function limitOf(rule: z.infer<typeof ruleFields>): Limit {
  const usual = DEFAULT_LIMITS[rule.metric];
  if (rule.metric === 'position') return { ...usual, enabled: rule.enabled && rule.proneAlert !== false };
  const { enabled, low = usual.low, high = usual.high } = rule;
  return { enabled, low, high };
}

const ruleLine = ruleFields.superRefine((rule, context) => {
  if (rule.metric === 'position') return;
  const refuse = (field: string, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const { min, max } = LIMIT_BOUNDS[rule.metric];
  const { low, high } = limitOf(rule);
  for (const [field, value] of Object.entries({ low, high })) {
    if (value !== null && (value < min || value > max)) refuse(field, `must be from ${min} to ${max}`);
  }
  if (low !== null && high !== null && low >= high) refuse('low', `must be under the high limit, ${high}`);
});

const feedLine = z
  .object({
    type: z.literal('feed'),
    source: oneOf(['bottle', 'breast']),
    startAt: time,
    endAt: time,
    initialMl: amount,
    suckedMl: amount,
    avgFlowMlMin: amount,
    peakFlowMlMin: amount,
    liquidTempC: amount,
    score: z.int('must be a whole number from 0 to 100').min(0).max(100).nullish(),
  })
  .refine((feed) => instantOf(feed.endAt) >= instantOf(feed.startAt), {
    path: ['endAt'],
    error: 'is before startAt',
  });

const sleepLine = z
  .object({
    type: z.literal('sleep'),
    startAt: time,
    endAt: time,
    awakeMin: minutes,
    lightMin: minutes,
    deepMin: minutes,
    remMin: minutes,
  })
  .refine((sleep) => instantOf(sleep.endAt) > instantOf(sleep.startAt), {
    path: ['endAt'],
    error: 'must be after startAt',
  });

const measurementLine = z
  .object({ type: z.literal('measurement'), date: day, weightKg: amount, heightCm: amount, headCm: amount })
  .refine(
    (entry) => MEASURES.some((measure) => typeof entry[measure] === 'number'),
    `a measurement needs at least one of ${MEASURES.join(', ')}`,
  );

export const RECORD_LINES = {
  baby: babyLine,
  rule: ruleLine,
  feed: feedLine,
  sleep: sleepLine,
  measurement: measurementLine,
};

export type LineOf<Type extends keyof typeof RECORD_LINES> = z.infer<(typeof RECORD_LINES)[Type]>;

/** A packet as on the wire. Its readings are for the app's own decoder to judge. */
export type WirePacket = Mark & { bat?: number; [reading: string]: unknown };
export type PacketLine = WirePacket & { type: SensorKind };

export type RecordingLine = LineOf<keyof typeof RECORD_LINES> | PacketLine;

export const isPacketLine = (line: RecordingLine): line is PacketLine =>
  line.type === 'body' || line.type === 'bottle';
