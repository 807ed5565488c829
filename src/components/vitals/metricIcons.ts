import type { IconName } from '@/components/shared';
import type { Metric } from '@/lib/samples';

export const METRIC_ICONS: Record<Metric, IconName> = {
  heartRate: 'heart-pulse',
  skinTemp: 'thermometer',
  spo2: 'water-percent',
  position: 'baby-face-outline',
};
