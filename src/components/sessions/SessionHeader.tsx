import { BackHeader } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useInProgress } from '@/hooks/useInProgress';
import type { Baby, Feed, Sleep } from '@/lib/records';
import { t } from '@/locales';

/** Says whose session it is and when, once it has loaded. */
export function SessionHeader({
  title,
  baby,
  session,
}: {
  title: string;
  baby?: Baby;
  session?: Feed | Sleep;
}) {
  const format = useFormat();
  const inProgress = useInProgress(session);
  if (!baby || !session) return <BackHeader title={title} />;
  const { startAt, endAt } = session;
  const times = inProgress
    ? t('sessions.since', { time: format.time(startAt) })
    : format.timeRange(startAt, endAt);
  return (
    <BackHeader
      title={inProgress ? t('sessions.inProgress', { title }) : title}
      subtitle={`${format.date(startAt, 'weekdayShort')} · ${times} · ${baby.name}`}
    />
  );
}
