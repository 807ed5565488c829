import type { Notice } from '@/lib/concerns';
import { DAY, SECOND } from '@/lib/days';
import { babies, users, type Sensor, type Units } from '@/lib/records';
import { readingOf, type Metric, type Sample } from '@/lib/samples';
import { hasSlipped, SILENCE_LIMIT, statusOf, type SensorStatus } from '@/lib/sensors';
import { isLive } from '@/lib/tiles';
import { openAlerts, readAlerts, type Alert } from '../alerts';
import { readLatestSamples } from '../latest';
import type { RadioState } from '../sensorLink';
import type { Db } from '../store';
import type { ChannelState } from './channel';

/** An episode that no phone heard live is pointed out for as long as a backfill can reach. */
const MISSED_FOR = DAY;
const MOST_URGENT_FIRST: Metric[] = ['spo2', 'heartRate', 'position', 'skinTemp'];

/** The state of monitoring for all of the account's babies. */
export interface Overview {
  babyNames: Record<string, string>;
  units: Units;
  sensors: SensorStatus[];
  /** Those that nobody has acknowledged: open ones, the most urgent first, and then missed ones. */
  alerts: { event: Alert; reading: number | null }[];
  notices: Notice[];
  /** When each body sensor that this phone has reached was last heard. */
  vigils: { babyId: string; heardAt: number }[];
  /** When silence alone would add a notice. */
  staleAt: number;
}

export const UNREADABLE: Overview = {
  babyNames: {},
  units: 'metric',
  sensors: [],
  alerts: [],
  notices: [{ kind: 'cannotSave' }],
  vigils: [],
  staleAt: Infinity,
};

interface Links {
  radio: RadioState | null;
  stateOf(sensor: Sensor): ChannelState | undefined;
  /** Just after launch the sensor and the server have not answered yet, so silence says nothing. */
  quietUntil: number;
}

function liveReading(samples: Sample[] | undefined, { metric, endedAt }: Alert, now: number) {
  const last = samples?.at(-1);
  if (!last || metric === 'position' || endedAt !== null) return null;
  return isLive(last.ts * SECOND, now) ? readingOf(last, metric) : null;
}

async function readUnacknowledged(db: Db, babyIds: string[], now: number): Promise<Alert[]> {
  const urgency = (event: Alert) => MOST_URGENT_FIRST.indexOf(event.metric);
  const events = (await openAlerts(db)).sort((a, b) => urgency(a) - urgency(b) || b.startAt - a.startAt);
  for (const babyId of babyIds) {
    const recent = await readAlerts(db, babyId, now - MISSED_FOR, now);
    events.push(...recent.filter((event) => event.missed && event.endedAt !== null).reverse());
  }
  return events.filter((event) => event.acknowledgedBy === null);
}

function phoneNotices(links: Links, paired: Sensor[]): Notice[] {
  const own = paired.flatMap((sensor) => links.stateOf(sensor) ?? []);
  const notices: Notice[] = [];
  if (own.some((link) => link.cannotSave)) notices.push({ kind: 'cannotSave' });
  if (links.radio === 'off') notices.push({ kind: 'bluetoothOff' });
  if (links.radio === 'denied') notices.push({ kind: 'bluetoothDenied' });
  return notices;
}

async function readSensor(db: Db, sensor: Sensor, links: Links, now: number) {
  const { babyId } = sensor;
  const link = links.stateOf(sensor);
  const isBody = sensor.kind === 'body';
  const samples = isBody ? await readLatestSamples(db, babyId, now) : [];
  const sampledAt = (samples.at(-1)?.ts ?? 0) * SECOND;
  const heardAt = Math.max(sampledAt, sensor.lastSeenAt ?? 0) || sensor.updatedAt;

  const notices: Notice[] = [];
  const silentAt = isBody ? Math.max(heardAt + SILENCE_LIMIT, links.quietUntil) : Infinity;
  if (now >= silentAt && !link?.catchingUp) notices.push({ kind: 'disconnected', babyId, since: heardAt });
  if (now - sampledAt < SILENCE_LIMIT && hasSlipped(samples)) notices.push({ kind: 'slipped', babyId });
  if (link?.clockWrong) notices.push({ kind: 'wrongClock', babyId });

  const status = statusOf(sensor, link, heardAt, now);
  const vigil = isBody && link?.reached ? [{ babyId, heardAt }] : [];
  return { status, samples, notices, vigil, staleAt: now < silentAt ? silentAt : Infinity };
}

export async function readOverview(db: Db, paired: Sensor[], links: Links, now: number): Promise<Overview> {
  const family = await db.select({ id: babies.id, name: babies.name }).from(babies);
  const babyNames = Object.fromEntries(family.map(({ id, name }) => [id, name]));
  const [user] = await db.select({ units: users.units }).from(users);
  const sensors = [];
  for (const sensor of paired) sensors.push(await readSensor(db, sensor, links, now));
  const samples = new Map(
    sensors
      .filter((each) => each.samples.length > 0)
      .map((each) => [each.status.sensor.babyId, each.samples]),
  );
  const events = await readUnacknowledged(db, Object.keys(babyNames), now);

  return {
    babyNames,
    units: user?.units ?? 'metric',
    sensors: sensors.map((each) => each.status),
    alerts: events.map((event) => ({ event, reading: liveReading(samples.get(event.babyId), event, now) })),
    notices: [...phoneNotices(links, paired), ...sensors.flatMap((each) => each.notices)],
    vigils: sensors.flatMap((each) => each.vigil),
    staleAt: Math.min(...sensors.map((each) => each.staleAt)),
  };
}
