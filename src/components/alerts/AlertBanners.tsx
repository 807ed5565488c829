import { useEffect, useEffectEvent, useState } from 'react';
import { Icon, makeStyles, Sheet, Text, Touchable } from '@/components/shared';
import { useConcerns, type Concern } from '@/hooks/useConcerns';
import { t } from '@/locales';
import { notifications } from '@/services/notify/notifications';
import { radius, size, space, tintOf } from '@/theme';
import { ConcernBanner } from './ConcernBanner';
import { useOpenDestination } from './useOpenDestination';

/** One line for all the concerns after the first, which opens them in a sheet. */
function MoreConcerns({ concerns, next }: { concerns: Concern[]; next: Concern }) {
  const styles = useStyles();
  const open = useOpenDestination();
  const [listed, setListed] = useState(false);
  const tone = 'event' in next && next.event.state === 'open' ? 'alert' : 'warning';

  return (
    <>
      <Touchable aria-live="polite" onPress={() => setListed(true)} style={[styles.more, styles[tone]]}>
        <Text variant="strong" color={tone} style={styles.count}>
          {t('alerts.more', { number: concerns.length - 1 })}
        </Text>
        <Text numberOfLines={1} style={styles.title}>
          {next.title}
        </Text>
        <Icon name="chevron-down" color={tone} />
      </Touchable>
      <Sheet open={listed} onClose={() => setListed(false)} title={t('alerts.all')}>
        {concerns.map((concern) => (
          <ConcernBanner key={concern.id} concern={concern} onOpen={open} />
        ))}
      </Sheet>
    </>
  );
}

/** The most urgent alert or notice, of any baby, above every screen. It also follows tapped notifications. */
export function AlertBanners() {
  const concerns = useConcerns();
  const open = useOpenDestination();
  const [first, next] = concerns;

  const onTapped = useEffectEvent(open);
  useEffect(() => notifications.onOpen((destination) => onTapped(destination)), []);

  return (
    <>
      {first && <ConcernBanner key={first.id} concern={first} onOpen={open} />}
      {next && <MoreConcerns concerns={concerns} next={next} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  alert: { backgroundColor: colors[tintOf('alert')] },
  warning: { backgroundColor: colors[tintOf('warning')] },
  count: { flexShrink: 0 },
  title: { flex: 1 },
}));
