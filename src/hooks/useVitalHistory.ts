import { useBaby } from '@/context/baby';
import { MINUTE } from '@/lib/days';
import { readVitalHistory, type VitalQuery } from '@/services/vitalHistory';
import { useNow } from './useNow';
import { useStoreQuery } from './useStoreQuery';

/** The last chart stays while the next loads, so the caller must remount for another baby. */
export function useVitalHistory(query: VitalQuery) {
  const baby = useBaby();
  // A silent sensor writes nothing, and its gap must still grow.
  const minute = useNow(MINUTE);
  return useStoreQuery(
    ['vitalHistory', baby.id, query, minute],
    (db) => readVitalHistory(db, baby, query, Date.now()),
    {
      keepPrevious: true,
    },
  );
}
