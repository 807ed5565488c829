import { DAY, MINUTE } from '@/lib/days';
import { isInProgress } from '@/lib/inProgress';
import type { Feed, Sleep } from '@/lib/records';
import { useNow } from './useNow';

export function useInProgress(session: Feed | Sleep | undefined): boolean {
  // The rows of finished sessions need not wake each minute.
  const now = useNow(session?.ongoing ? MINUTE : DAY);
  return session !== undefined && isInProgress(session, now);
}
