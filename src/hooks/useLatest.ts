import { useBaby } from '@/context/baby';
import { limitsInForce, openAlerts } from '@/services/alerts';
import { readLatestSamples, readLatestSessions } from '@/services/latest';
import { useStoreQuery } from './useStoreQuery';

/** In one read, so that a reading is never shown without the alert that it opened. */
export function useLatestReadings() {
  const { id } = useBaby();
  return useStoreQuery(['latestReadings', id], async (db) => ({
    samples: await readLatestSamples(db, id, Date.now()),
    limits: await limitsInForce(db, id),
    alerts: await openAlerts(db, id),
  }));
}

export function useLatestSessions() {
  const { id } = useBaby();
  return useStoreQuery(['latestSessions', id], (db) => readLatestSessions(db, id));
}
