import { desc, eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import type { Measure } from '@/lib/growth';
import { measurements, type Measurement } from '@/lib/records';
import { removeRecord, saveRecord } from '@/services/store';
import { useStoreQuery } from './useStoreQuery';

/** All of them, newest first: the charts need every one, and a childhood has a few hundred at most. */
export function useMeasurements() {
  const { id: babyId } = useBaby();
  return useStoreQuery(['measurements', babyId], (db) =>
    db
      .select()
      .from(measurements)
      .where(eq(measurements.babyId, babyId))
      .orderBy(desc(measurements.date), desc(measurements.updatedAt)),
  );
}

/** Actions on a stored measurement or on a new one, whose id is made once so that a double tap saves one. */
export function useMeasurementActions(babyId: string, stored?: Measurement) {
  const store = useStore();
  const [id] = useState(() => stored?.id ?? randomUUID());
  return {
    save: (values: Pick<Measurement, 'date' | Measure>) =>
      store.write((tx) => saveRecord(tx, 'measurement', { id, babyId, ...values })),

    /** Gives the way to undo it. */
    async remove() {
      const removed = await store.write((tx) => removeRecord(tx, 'measurement', id));
      return async () => removed && store.write((tx) => saveRecord(tx, 'measurement', removed));
    },
  };
}
