import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import type { Span } from '@/lib/days';
import type { Feed } from '@/lib/records';
import { deleteFeed, restoreFeed } from '@/services/ingest';
import { saveRecord } from '@/services/store';

const BREASTFEED = {
  source: 'breast',
  sensorId: null,
  ongoing: false,
  initialMl: null,
  suckedMl: null,
  avgFlowMlMin: null,
  peakFlowMlMin: null,
  liquidTempC: null,
  score: null,
} as const;

/** Actions on a stored feed or on a new breastfeed, whose id is made once so that a double tap saves one. */
export function useFeedActions(stored?: Feed) {
  const store = useStore();
  const baby = useBaby();
  const [newId] = useState(() => randomUUID());
  const { id, babyId } = stored ?? { id: newId, babyId: baby.id };
  return {
    saveBreastfeed: (span: Span) =>
      store.write((tx) => saveRecord(tx, 'feed', { ...BREASTFEED, ...span, id, babyId })),

    /** Gives the way to undo it. */
    async remove() {
      const removed = await store.write((tx) => deleteFeed(tx, { id }));
      return () => store.write((tx) => restoreFeed(tx, removed));
    },
  };
}
