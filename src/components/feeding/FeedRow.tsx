import { router } from 'expo-router';
import { RowScore } from '@/components/sessions/RowScore';
import { ListRow } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useInProgress } from '@/hooks/useInProgress';
import { minutesOf } from '@/lib/figures';
import type { Feed } from '@/lib/records';
import { t } from '@/locales';

const ICONS = { bottle: 'baby-bottle-outline', breast: 'mother-nurse' } as const;

/** A line breaks between facts, and never between a number and its unit. */
const listed = (...facts: (string | false)[]) =>
  facts.flatMap((fact) => (fact ? fact.replace(/ /g, '\u00a0') : [])).join(' · ');

export function FeedRow({ feed }: { feed: Feed }) {
  const { source, suckedMl, avgFlowMlMin, liquidTempC } = feed;
  const format = useFormat();
  const inProgress = useInProgress(feed);
  return (
    <ListRow
      icon={ICONS[source]}
      tone="feeding"
      title={listed(
        inProgress ? t('feeding.feedingNow') : format.time(feed.startAt),
        suckedMl === null ? t(`feeding.source.${source}`) : format.quantity('volume', suckedMl),
      )}
      detail={listed(
        feed.endAt > feed.startAt && format.duration(minutesOf(feed)),
        avgFlowMlMin !== null && format.quantity('flow', avgFlowMlMin),
        liquidTempC !== null && format.quantity('milkTemp', liquidTempC),
      )}
      right={<RowScore score={feed.score} inProgress={inProgress} tone="feeding" />}
      chevron
      onPress={() => router.navigate(`/feed/${feed.id}`)}
    />
  );
}
