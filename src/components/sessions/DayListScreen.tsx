import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice, Column, ListScreen, QueryView, SectionTitle, Spinner } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import type { Day } from '@/lib/days';
import type { DaysPage } from '@/services/sessionDays';
import { space } from '@/theme';

interface Props<Session, Totals> {
  top: ReactNode;
  query: UseInfiniteQueryResult<InfiniteData<DaysPage<Session, Totals>>>;
  summaryOf: (totals: Totals) => string;
  renderSession: (session: Session, day: Day) => ReactNode;
  /** Goes under the first day's title. */
  legend?: ReactNode;
  empty: ReactElement;
}

/** Sessions under a title and totals for each day, newest first, read a page at a time. */
export function DayListScreen<Session extends { id: string; source?: string }, Totals extends { date: Day }>({
  top,
  query,
  summaryOf,
  renderSession,
  legend,
  empty,
}: Props<Session, Totals>) {
  const format = useFormat();
  const today = useToday();
  const pages = query.isError ? undefined : query.data?.pages;
  const rows = useMemo(
    () =>
      (pages ?? [])
        .flatMap((page) => page.days)
        .flatMap((day) => [null, ...day.sessions].map((session) => ({ ...day, session }))),
    [pages],
  );

  return (
    <ListScreen
      top={top}
      rows={rows}
      keyOf={({ totals, session }) => `${totals.date} ${session?.id}`}
      kindOf={({ session }) => (session ? (session.source ?? 'session') : 'day')}
      renderRow={({ totals, sessions, session }, { first }) =>
        session ? (
          <CardSlice first={session === sessions[0]} last={session === sessions.at(-1)}>
            {renderSession(session, totals.date)}
          </CardSlice>
        ) : (
          <Column gap={4} style={[styles.title, !first && styles.spaced]}>
            <SectionTitle title={format.relativeDay(totals.date, today)} right={summaryOf(totals)} />
            {first && legend}
          </Column>
        )
      }
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      end={query.hasNextPage && !query.isError && <Spinner />}
      empty={
        <QueryView query={query} height={240}>
          {() => empty}
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({ title: { paddingBottom: space.sm }, spaced: { paddingTop: space.md } });
