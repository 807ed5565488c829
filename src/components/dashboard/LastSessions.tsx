import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Column, QueryView, Row, Text, TintedIcon, Touchable, type IconName } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useLatestSessions } from '@/hooks/useLatest';
import { useNow } from '@/hooks/useNow';
import { HOUR, MINUTE, type Span } from '@/lib/days';
import { minutesOf } from '@/lib/figures';
import type { Format } from '@/lib/format';
import { isInProgress } from '@/lib/inProgress';
import type { Feed, Sleep } from '@/lib/records';
import { t } from '@/locales';
import { radius, size, type Tone } from '@/theme';

interface Words {
  caption: string;
  value: string;
}

/** A time of day alone is clear only until it comes round again. */
const isRecent = (at: number, now: number) => now - at < 20 * HOUR;

const lengthOf = (span: Span, format: Format) => format.duration(minutesOf(span));

function feedWords(feed: Feed | undefined, now: number, format: Format): Words {
  const caption = t('dashboard.lastFeed');
  if (!feed) return { caption, value: t('dashboard.noneYet') };
  const amount = feed.suckedMl === null ? lengthOf(feed, format) : format.quantity('volume', feed.suckedMl);
  const value = isRecent(feed.startAt, now)
    ? t('dashboard.fedAt', { amount, time: format.time(feed.startAt) })
    : t('dashboard.fedOn', { amount, date: format.date(feed.startAt, 'dayMonth') });
  return { caption, value };
}

function sleepWords(sleep: Sleep | null, now: number, format: Format): Words {
  if (!sleep) return { caption: t('dashboard.lastSleep'), value: t('dashboard.noneYet') };
  if (isInProgress(sleep, now)) {
    return {
      caption: t('dashboard.currentSleep'),
      value: t('dashboard.asleepSince', { time: format.time(sleep.startAt) }),
    };
  }
  const time = isRecent(sleep.endAt, now) ? format.time(sleep.endAt) : format.date(sleep.endAt, 'dayMonth');
  return {
    caption: t('dashboard.wokeAt', { time }),
    value: t('dashboard.slept', { duration: lengthOf(sleep, format) }),
  };
}

function Glance({ icon, tone, href, caption, value }: Words & { icon: IconName; tone: Tone; href: Href }) {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.glance}>
      <TintedIcon icon={icon} tone={tone} size={36} />
      <Column gap={0} style={styles.words}>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        <Text variant="strong">{value}</Text>
      </Column>
    </Touchable>
  );
}

export function LastSessions() {
  const format = useFormat();
  const now = useNow(MINUTE);
  return (
    <QueryView query={useLatestSessions()} height={size.touch}>
      {({ feeds, sleep }) => {
        const lastFeed = feeds.find((feed) => !isInProgress(feed, now));
        return (
          <Row wrap gap={4}>
            <Glance
              icon="baby-bottle-outline"
              tone="feeding"
              href="/feeding"
              {...feedWords(lastFeed, now, format)}
            />
            <Glance icon="weather-night" tone="sleep" href="/sleep" {...sleepWords(sleep, now, format)} />
          </Row>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  glance: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: size.touch,
    borderRadius: radius.sm,
  },
  words: { flexShrink: 1 },
});
