import { Banner, Button, useToast, type IconName } from '@/components/shared';
import type { Concern } from '@/hooks/useConcerns';
import { useStoreAction } from '@/hooks/useStoreAction';
import type { Notice, Wording } from '@/lib/concerns';
import { failureMessage } from '@/lib/failure';
import { t } from '@/locales';
import { acknowledge, type Alert } from '@/services/alerts';
import type { Destination } from '@/services/notify/types';
import { systemSettings } from '@/services/systemSettings';

const NOTICE_LOOKS: Record<Notice['kind'], { icon: IconName; openSettings?: (() => void) | null }> = {
  cannotSave: { icon: 'database-alert-outline' },
  bluetoothOff: { icon: 'bluetooth-off', openSettings: systemSettings.bluetooth },
  bluetoothDenied: { icon: 'bluetooth-off', openSettings: systemSettings.app },
  disconnected: { icon: 'access-point-off' },
  slipped: { icon: 'heart-off-outline' },
  wrongClock: { icon: 'clock-alert-outline' },
};

type OnOpen = (destination: Destination) => void;

function AlertBanner({ event, title, detail, onOpen }: Wording & { event: Alert; onOpen: OnOpen }) {
  const toast = useToast();
  const acknowledging = useStoreAction((tx) => acknowledge(tx, event));
  const isOver = event.state === 'resolved';
  const tone = isOver ? 'warning' : 'alert';
  return (
    <Banner tone={tone} icon={isOver ? 'history' : 'alert'} title={title} detail={detail}>
      <Button
        small
        grow
        tone={tone}
        label={t('alerts.acknowledge')}
        onPress={() => acknowledging.mutate(undefined, { onError: (error) => toast(failureMessage(error)) })}
      />
      <Button
        small
        grow
        variant="outlined"
        tone={tone}
        label={t('alerts.seeChart')}
        onPress={() => onOpen(event)}
      />
    </Banner>
  );
}

export function ConcernBanner({ concern, onOpen }: { concern: Concern; onOpen: OnOpen }) {
  const { title, detail } = concern;
  if ('event' in concern) return <AlertBanner event={concern.event} {...{ title, detail, onOpen }} />;
  const { icon, openSettings } = NOTICE_LOOKS[concern.notice.kind];
  const action = openSettings ? { label: t('common.openSettings'), onPress: openSettings } : undefined;
  return <Banner tone="warning" {...{ icon, title, detail, action }} />;
}
