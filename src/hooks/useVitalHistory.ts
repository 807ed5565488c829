import { useQuery } from '@tanstack/react-query';
import { useBaby } from '@/context/baby';
import { useSync } from '@/context/sync';
import { MINUTE, type DayRange } from '@/lib/days';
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

/** Fetches days that this phone has not synced yet. True when that failed, so a gap may not be a real one. */
export function useLacksDays(range: DayRange): boolean {
  const { id } = useBaby();
  const { ensureRange, offline } = useSync();
  return (
    useQuery({ queryKey: ['hasDays', id, range, offline], queryFn: () => ensureRange(id, range) }).data ===
    false
  );
}
