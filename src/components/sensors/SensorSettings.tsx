import { router } from 'expo-router';
import { useState } from 'react';
import { ListRow, RowGroup, SectionTitle, Skeleton } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import { useSensorStatus, type SensorStatus } from '@/hooks/useSensorStatus';
import { t } from '@/locales';
import { SENSOR_LOOKS } from './sensorLooks';
import { SensorSheet } from './SensorSheet';

export function SensorSettings() {
  const format = useFormat();
  const { body, bottle, isPending } = useSensorStatus(useBaby().id);
  const [openId, setOpenId] = useState<string | null>(null);
  const statuses = [body, bottle].filter((status) => status !== null);
  const opened = statuses.find(({ sensor }) => sensor.id === openId);

  const summaryOf = ({ connection, batteryPct, sensor }: SensorStatus) =>
    [
      t(`sensors.connection.${connection}`),
      batteryPct !== null && t('sensors.settings.batteryLevel', { level: format.percent(batteryPct / 100) }),
      sensor.firmware && t('sensors.settings.firmwareVersion', { version: sensor.firmware }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <SectionTitle title={t('sensors.title')} />
      {isPending ? (
        <Skeleton />
      ) : (
        <RowGroup>
          {statuses.map((status) => (
            <ListRow
              key={status.sensor.id}
              {...SENSOR_LOOKS[status.sensor.kind]}
              title={status.sensor.name}
              detail={summaryOf(status)}
              chevron
              onPress={() => setOpenId(status.sensor.id)}
            />
          ))}
          <ListRow
            icon="bluetooth"
            title={t('sensors.settings.pair')}
            detail={statuses.length === 0 ? t('sensors.settings.empty') : undefined}
            chevron
            onPress={() => router.push('/pairing')}
          />
        </RowGroup>
      )}
      {opened && <SensorSheet status={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}
