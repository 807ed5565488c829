import { router } from 'expo-router';
import { memo } from 'react';
import { RowScore } from '@/components/sessions/RowScore';
import { Icon, ListRow } from '@/components/shared';
import { useAuthor } from '@/hooks/useAuthor';
import { useFormat } from '@/hooks/useFormat';
import { useInProgress } from '@/hooks/useInProgress';
import { minutesOf } from '@/lib/figures';
import type { Feed } from '@/lib/records';
import { t } from '@/locales';

/** A line breaks between facts, and never between a number and its unit. */
const listed = (...facts: (string | false)[]) =>
  facts.flatMap((fact) => (fact ? fact.replace(/ /g, '\u00a0') : [])).join(' · ');

export const BottleRow = memo(function BottleRow({ feed }: { feed: Feed }) {
  const { suckedMl, avgFlowMlMin, liquidTempC } = feed;
  const format = useFormat();
  const inProgress = useInProgress(feed);
  return (
    <ListRow
      icon="baby-bottle-outline"
      tone="feeding"
      title={listed(
        inProgress ? t('feeding.feedingNow') : format.time(feed.startAt),
        suckedMl === null ? t('feeding.source.bottle') : format.quantity('volume', suckedMl),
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
});

/** A breastfeed has no more to show than its row, so a tap goes straight to editing it. */
export const BreastRow = memo(function BreastRow({
  feed,
  onEdit,
}: {
  feed: Feed;
  onEdit: (feed: Feed) => void;
}) {
  const format = useFormat();
  const { mine, name } = useAuthor(feed);
  const title = listed(format.time(feed.startAt), t('feeding.source.breast'));
  const duration = format.duration(minutesOf(feed));
  return (
    <ListRow
      icon="mother-nurse"
      tone="feeding"
      title={title}
      detail={mine ? duration : `${duration} · ${t('sessions.by', { name })}`}
      right={mine && <Icon name="pencil-outline" size={20} color="muted" />}
      accessibilityLabel={`${title}, ${duration}, ${t('common.edit')}`}
      onPress={mine ? () => onEdit(feed) : undefined}
    />
  );
});
