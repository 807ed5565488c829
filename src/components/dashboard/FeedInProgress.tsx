import { router } from 'expo-router';
import { Card, Column, HeroNumber, Icon, ProgressBar, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useLatestSessions } from '@/hooks/useLatest';
import { useNow } from '@/hooks/useNow';
import { MINUTE } from '@/lib/days';
import { isInProgress } from '@/lib/inProgress';
import { t } from '@/locales';
import { space } from '@/theme';

export function FeedInProgress() {
  const format = useFormat();
  const now = useNow(MINUTE);
  const feed = useLatestSessions().data?.feeds.find((recent) => isInProgress(recent, now));
  if (!feed) return null;

  const { startAt, endAt, avgFlowMlMin, liquidTempC } = feed;
  const sucked = feed.suckedMl ?? 0;
  // After a refill the starting amount is no longer the whole.
  const initialMl = feed.initialMl !== null && sucked <= feed.initialMl ? feed.initialMl : null;
  const unit = format.unit('volume');
  const details = [
    avgFlowMlMin !== null && format.quantity('flow', avgFlowMlMin),
    liquidTempC !== null && format.quantity('milkTemp', liquidTempC),
  ];

  return (
    <Card tone="feeding" onPress={() => router.navigate(`/feed/${feed.id}`)}>
      <Column gap={4}>
        <Row spread wrap gap={2}>
          <Row gap={space.xs}>
            <Icon name="baby-bottle-outline" size={18} color="feeding" />
            <Text variant="strong" color="feeding">
              {t('dashboard.feed.title')}
            </Text>
          </Row>
          <Text variant="caption" color="muted">
            {t('dashboard.feed.since', {
              duration: format.duration((endAt - startAt) / MINUTE),
              time: format.time(startAt),
            })}
          </Text>
        </Row>
        <Row spread wrap gap={2} align="baseline">
          <HeroNumber
            value={format.value('volume', sucked)}
            unit={
              initialMl ? t('dashboard.feed.of', { unit, whole: format.quantity('volume', initialMl) }) : unit
            }
          />
          <Text variant="label" color="secondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Row>
        {initialMl ? (
          <ProgressBar tone="feeding" label={t('dashboard.feed.drunk')} progress={sucked / initialMl} />
        ) : null}
      </Column>
    </Card>
  );
}
