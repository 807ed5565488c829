import { useBaby } from '@/context/baby';
import { splitUntil } from '@/lib/activity';
import { MINUTE, type Day } from '@/lib/days';
import { readActivity } from '@/services/ingest';
import { useNow } from './useNow';
import { useStoreQuery } from './useStoreQuery';

/** The shown baby's split for a day. Today's grows each minute without another read. */
export function useActivity(day: Day) {
  const { id } = useBaby();
  const now = useNow(MINUTE);
  const query = useStoreQuery(['activity', id, day], (db) => readActivity(db, id, day, Infinity));
  return { ...query, data: query.data && splitUntil(query.data.timeline, now) };
}
