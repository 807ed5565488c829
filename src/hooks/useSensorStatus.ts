import { useContext } from 'react';
import { OverviewContext } from '@/context/monitor';
import type { SensorKind } from '@/lib/records';
import type { SensorStatus } from '@/lib/sensors';

export type { SensorStatus };

/** A baby's sensors, each null while none of its kind is paired. */
export function useSensorStatus(babyId: string) {
  const overview = useContext(OverviewContext);
  const statusOf = (kind: SensorKind) =>
    overview?.sensors.find(({ sensor }) => sensor.babyId === babyId && sensor.kind === kind) ?? null;
  return { body: statusOf('body'), bottle: statusOf('bottle'), isPending: overview === null };
}
