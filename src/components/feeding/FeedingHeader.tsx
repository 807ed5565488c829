import { StyleSheet } from 'react-native';
import { BabyHeader, HeaderFigure } from '@/components/sessions/BabyHeader';
import { Button, Column, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useNow, useToday } from '@/hooks/useNow';
import { useFeedingFigures } from '@/hooks/useSessions';
import { DAY, MINUTE } from '@/lib/days';
import type { Feed } from '@/lib/records';
import { t } from '@/locales';

/** Feeds are spaced from start to start. */
function SinceLastFeed({ feed }: { feed: Feed }) {
  const format = useFormat();
  const elapsed = Math.max(0, useNow(MINUTE) - feed.startAt);
  return (
    <Column accessible gap={0} style={styles.since}>
      <Text variant="caption" color="secondary">
        {t('feeding.lastFeed')}
      </Text>
      <Text variant="strong">
        {elapsed < DAY
          ? t('feeding.ago', { duration: format.duration(elapsed / MINUTE) })
          : format.ago(elapsed)}
      </Text>
    </Column>
  );
}

export function FeedingHeader({ latest, onAdd }: { latest?: Feed; onAdd: () => void }) {
  const today = useToday();
  const { data } = useFeedingFigures({ from: today, to: today });
  const count = data?.byDay[0]?.feeds ?? 0;
  return (
    <BabyHeader
      title={t('feeding.title')}
      right={
        data &&
        latest && (
          <HeaderFigure
            parts={[{ value: String(count), unit: t('feeding.feedsUnit', { count }) }]}
            caption={t('feeding.soFarToday')}
          />
        )
      }
    >
      <Row wrap>
        {latest && <SinceLastFeed feed={latest} />}
        <Button small grow icon="plus" label={t('feeding.addBreastfeed')} onPress={onAdd} />
      </Row>
    </BabyHeader>
  );
}

// It takes the spare width, so that the button stretches only on a line of its own.
const styles = StyleSheet.create({ since: { flexGrow: 100 } });
