import { useIsFocused } from 'expo-router';
import { useBaby } from '@/context/baby';
import type { Day, DayRange } from '@/lib/days';
import { frameOf, type Frame } from '@/lib/figures';
import { periodWindow } from '@/lib/periodViews';
import { readFeedingFigures, readSleepFigures } from '@/services/figures';
import { readFlow } from '@/services/ingest';
import { readFeedScores, readSleepScores } from '@/services/scoreTrends';
import { readFeedDays, readSleepDays, type PageRequest } from '@/services/sessionDays';
import { findRecord, type Db } from '@/services/store';
import { useToday } from './useNow';
import type { Period } from './usePeriod';
import { useReadAhead, useStorePages, useStoreQuery } from './useStoreQuery';

type Reader<Figures> = (db: Db, babyId: string, frame: Frame) => Promise<Figures>;

function useKeyAndRead<Figures>(name: string, read: Reader<Figures>, range: DayRange) {
  const baby = useBaby();
  const key = [name, baby.id, baby.birthDate, range, useToday()];
  return [key, (db: Db) => read(db, baby.id, frameOf(baby, range, Date.now()))] as const;
}

/** The report's figures. The last ones stay while the next load, so the caller must remount for another baby. */
function useFigures<Figures extends object>(name: string, read: Reader<Figures>, range: DayRange) {
  // A bottle feed writes each second, and a tab that is out of sight need not follow it.
  return useStoreQuery(...useKeyAndRead(name, read, range), { keepPrevious: true, enabled: useIsFocused() });
}

/** A year holds thousands of sessions, so its trend is read while the parent looks at the first one. */
function useScores<Scores extends object>(name: string, read: Reader<Scores>, { range, lived }: Period) {
  const shown = useFigures(name, read, range);
  useReadAhead(...useKeyAndRead(name, read, periodWindow('year', lived.to, lived).range), shown.isSuccess);
  return shown;
}

export const useFeedingFigures = (range: DayRange) => useFigures('feedingFigures', readFeedingFigures, range);
export const useSleepFigures = (range: DayRange) => useFigures('sleepFigures', readSleepFigures, range);
export const useFeedScores = (period: Period) => useScores('feedScores', readFeedScores, period);
export const useSleepScores = (period: Period) => useScores('sleepScores', readSleepScores, period);

function useDays<Page extends { next: Day | null }>(
  name: string,
  read: (db: Db, request: PageRequest) => Promise<Page>,
  until: Day,
) {
  const baby = useBaby();
  return useStorePages(
    [name, baby.id, until],
    (db, cursor: Day | null) => read(db, { baby, until: cursor ?? until, now: Date.now() }),
    (page) => page.next,
    { enabled: useIsFocused() },
  );
}

export const useFeedDays = (until: Day) => useDays('feedDays', readFeedDays, until);
export const useSleepDays = (until: Day) => useDays('sleepDays', readSleepDays, until);

/** Null once it is deleted. A link can open a twin's session, so it comes with its own baby. */
export const useFeed = (id: string) =>
  useStoreQuery(['feed', id], async (db) => {
    const feed = await findRecord(db, 'feed', id);
    const baby = feed && (await findRecord(db, 'baby', feed.babyId));
    return feed && baby && { feed, baby, flow: await readFlow(db, feed) };
  });

export const useSleep = (id: string) =>
  useStoreQuery(['sleep', id], async (db) => {
    const sleep = await findRecord(db, 'sleep', id);
    const baby = sleep && (await findRecord(db, 'baby', sleep.babyId));
    return sleep && baby && { sleep, baby };
  });
