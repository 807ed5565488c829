import { eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import { sensors, type Sensor } from '@/lib/records';
import { Refusal } from '@/lib/refusal';
import { sensorIdOf } from '@/lib/sensors';
import { t } from '@/locales';
import { settle } from '../ingest';
import type { FoundSensor } from '../sensorLink';
import { findRecord, preference, saveRecord, type Db, type Tx } from '../store';

type Candidate = Pick<FoundSensor, 'hardwareId' | 'kind'>;

/** Where this phone last reached the sensor. It means nothing to another phone. */
export const addressOf = ({ id, babyId }: Sensor) => preference(`sensorAddress:${id}`, z.string(), babyId);

/** What the sensor buffered before this time belongs to an earlier pairing. */
export const handoverOf = ({ id, babyId }: Sensor) => preference(`sensorHandover:${id}`, z.number(), babyId);

/** The sensors in use, for all babies, body sensors first. */
export const readPairedSensors = (db: Db): Promise<Sensor[]> =>
  db.select().from(sensors).where(ne(sensors.state, 'unpaired')).orderBy(sensors.kind, sensors.id);

/** The pairings that must end first: a baby has one sensor of each kind, and a sensor has one baby. */
export const displacedBy = (found: Candidate, babyId: string, paired: Sensor[]) =>
  paired.filter(
    (sensor) =>
      sensor.hardwareId === found.hardwareId || (sensor.babyId === babyId && sensor.kind === found.kind),
  );

/** Changes a sensor unless it has been unpaired meanwhile. */
export async function updateSensor(tx: Tx, id: string, change: Partial<Sensor>): Promise<void> {
  const sensor = await findRecord(tx.db, 'sensor', id);
  if (sensor && sensor.state !== 'unpaired') await saveRecord(tx, 'sensor', { ...sensor, ...change });
}

export async function unpairSensor(tx: Tx, id: string): Promise<void> {
  await updateSensor(tx, id, { state: 'unpaired' });
  await settle(tx, id, 'unpair');
}

/** Assigns a sensor to the baby. The monitor sees the record and connects. */
export async function pairSensor(tx: Tx, babyId: string, found: Candidate): Promise<Sensor> {
  const { hardwareId, kind } = found;
  const id = sensorIdOf(babyId, tx.userId, hardwareId);
  for (const other of displacedBy(found, babyId, await readPairedSensors(tx.db))) {
    if (other.id === id) return other;
    if (other.ownerId !== tx.userId) throw new Refusal(t('sensors.pairing.taken', { sensor: other.name }));
    await unpairSensor(tx, other.id);
  }

  const pairings = await tx.db.select().from(sensors).where(eq(sensors.hardwareId, hardwareId));
  const own = pairings.find((sensor) => sensor.id === id);
  const sensor = await saveRecord(tx, 'sensor', {
    name: t(`sensors.kind.${kind}`),
    firmware: '',
    batteryPct: null,
    ...own,
    id,
    babyId,
    kind,
    hardwareId,
    lastSeenAt: tx.now,
    state: 'connecting',
  });

  const since = pairings.filter((other) => other !== own && other.updatedAt >= (own?.updatedAt ?? 0));
  if (since.length > 0) {
    // Another baby may have worn it until now. This baby's other pairing stored all up to its end.
    const ends = since.map((other) => (other.babyId === babyId ? other.updatedAt : tx.now));
    await handoverOf(sensor).write(tx, Math.max(...ends));
  }
  return sensor;
}
