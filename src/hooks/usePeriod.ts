import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useBaby } from '@/context/baby';
import { useSync } from '@/context/sync';
import type { Day, DayRange } from '@/lib/days';
import { periodWindow, type PeriodView } from '@/lib/periodViews';
import { useToday } from './useNow';

/** The day, week, month or year that a screen shows. */
export function usePeriod(firstView: PeriodView) {
  const today = useToday();
  const lived = { from: useBaby().birthDate, to: today };
  const [view, setView] = useState(firstView);
  // Null follows today, so that a chart left open moves on at midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const show = (day: Day) => setPicked(day === today ? null : day);
  return { view, setView, show, lived, ...periodWindow(view, picked ?? today, lived) };
}

export type Period = ReturnType<typeof usePeriod>;

/** Fetches days that this phone has not synced yet. True when that failed, so a gap may not be a real one. */
export function useLacksDays(range: DayRange): boolean {
  const { id } = useBaby();
  const { ensureRange, offline } = useSync();
  return (
    useQuery({ queryKey: ['hasDays', id, range, offline], queryFn: () => ensureRange(id, range) }).data ===
    false
  );
}
