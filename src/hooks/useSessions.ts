import { useIsFocused } from 'expo-router';
import { useBaby } from '@/context/baby';
import type { Day, DayRange } from '@/lib/days';
import { frameOf, type Frame } from '@/lib/figures';
import { readFeedingFigures, readSleepFigures } from '@/services/figures';
import { readFlow } from '@/services/ingest';
import { readFeedScores, readSleepScores } from '@/services/scoreTrends';
import { readFeedDays, readSleepDays, type PageRequest } from '@/services/sessionDays';
import { findRecord, type Db } from '@/services/store';
import { useToday } from './useNow';
import { useStorePages, useStoreQuery } from './useStoreQuery';

/** The report's figures. The last ones stay while the next load, so the caller must remount for another baby. */
function useFigures<Figures extends object>(
  name: string,
  read: (db: Db, babyId: string, frame: Frame) => Promise<Figures>,
  range: DayRange,
) {
  const baby = useBaby();
  return useStoreQuery(
    [name, baby.id, baby.birthDate, range, useToday()],
    (db) => read(db, baby.id, frameOf(baby, range, Date.now())),
    // A bottle feed writes each second, and a tab that is out of sight need not follow it.
    { keepPrevious: true, enabled: useIsFocused() },
  );
}

export const useFeedingFigures = (range: DayRange) => useFigures('feedingFigures', readFeedingFigures, range);
export const useSleepFigures = (range: DayRange) => useFigures('sleepFigures', readSleepFigures, range);
export const useFeedScores = (range: DayRange) => useFigures('feedScores', readFeedScores, range);
export const useSleepScores = (range: DayRange) => useFigures('sleepScores', readSleepScores, range);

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
