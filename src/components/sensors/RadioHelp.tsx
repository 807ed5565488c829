import { EmptyState, type IconName } from '@/components/shared';
import { t } from '@/locales';
import type { RadioState } from '@/services/sensorLink';
import { systemSettings } from '@/services/systemSettings';

type Obstacle = Exclude<RadioState, 'ready'>;

const HELP: Record<Obstacle, { icon: IconName; openSettings: (() => void) | null }> = {
  denied: { icon: 'bluetooth-settings', openSettings: systemSettings.app },
  off: { icon: 'bluetooth-off', openSettings: systemSettings.bluetooth },
  locationOff: { icon: 'map-marker-off-outline', openSettings: systemSettings.location },
  unavailable: { icon: 'cellphone', openSettings: null },
};

/** Says why no scan can run, and leads to where that is put right. */
export function RadioHelp({ state }: { state: Obstacle }) {
  const { icon, openSettings } = HELP[state];
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={t(`sensors.radio.${state}.title`)}
      message={t(`sensors.radio.${state}.message`)}
      action={openSettings ? { label: t('common.openSettings'), onPress: openSettings } : undefined}
    />
  );
}
