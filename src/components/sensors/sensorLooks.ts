import type { IconName } from '@/components/shared';
import type { SensorKind } from '@/lib/records';
import type { Tone } from '@/theme';

export const SENSOR_LOOKS: Record<SensorKind, { icon: IconName; tone: Tone }> = {
  body: { icon: 'heart-pulse', tone: 'vitals' },
  bottle: { icon: 'baby-bottle-outline', tone: 'feeding' },
};
