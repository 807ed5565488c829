import { useState } from 'react';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { DayListScreen } from '@/components/sessions/DayListScreen';
import { NoneYet, NothingEarlier } from '@/components/sessions/emptyLists';
import { ScoreTrend, TREND_HEIGHT, TREND_VIEWS } from '@/components/sessions/ScoreTrend';
import { QueryView } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import { useLatestSessions } from '@/hooks/useLatest';
import { usePeriod } from '@/hooks/usePeriod';
import { useFeedDays, useFeedScores } from '@/hooks/useSessions';
import type { FeedingDay } from '@/lib/figures';
import type { Format } from '@/lib/format';
import type { Feed } from '@/lib/records';
import { t } from '@/locales';
import { BreastfeedSheet } from './BreastfeedSheet';
import { FeedingHeader } from './FeedingHeader';
import { BottleRow, BreastRow } from './FeedRows';

const totalsInWords = (day: FeedingDay, format: Format) =>
  [
    t('feeding.feeds', { count: day.feeds }),
    day.bottleFeeds > 0 && format.quantity('volume', day.bottleMl),
    day.breastfeeds > 0 && t('feeding.breastTotal', { minutes: format.quantity('minutes', day.breastMin) }),
  ]
    .filter(Boolean)
    .join(' · ');

function Feeds() {
  const format = useFormat();
  const period = usePeriod('week');
  const figures = useFeedScores(period);
  const days = useFeedDays(period.range.to);
  const latest = useLatestSessions().data?.feeds;
  const noneYet = latest?.length === 0;
  const [sheet, setSheet] = useState<Feed | 'new' | null>(null);
  const add = () => {
    period.show(period.lived.to);
    setSheet('new');
  };

  return (
    <>
      <DayListScreen
        top={
          <>
            <FeedingHeader latest={latest?.[0]} onAdd={add} />
            {!noneYet && (
              <>
                <PeriodPicker period={period} views={TREND_VIEWS} />
                <QueryView query={figures} height={TREND_HEIGHT}>
                  {(trend) => (
                    <ScoreTrend
                      subject="feeding"
                      trend={trend}
                      scoreOf={({ bottle }) => bottle?.score}
                      days={trend.whole.stats?.bottle?.days ?? 0}
                    />
                  )}
                </QueryView>
              </>
            )}
          </>
        }
        query={days}
        summaryOf={(day) => totalsInWords(day, format)}
        renderSession={(feed) =>
          feed.source === 'bottle' ? <BottleRow feed={feed} /> : <BreastRow feed={feed} onEdit={setSheet} />
        }
        empty={noneYet ? <NoneYet subject="feeding" /> : <NothingEarlier period={period} />}
      />
      {sheet && (
        <BreastfeedSheet stored={sheet === 'new' ? undefined : sheet} onClose={() => setSheet(null)} />
      )}
    </>
  );
}

export const FeedingScreen = () => <Feeds key={useBaby().id} />;
