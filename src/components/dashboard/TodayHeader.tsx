import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { Banner, HeaderCard, Icon, IconButton, Row, Text, type IconName } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useSensorStatus } from '@/hooks/useSensorStatus';
import { SENSOR_KINDS, type SensorKind } from '@/lib/records';
import type { SensorStatus } from '@/lib/sensors';
import { t } from '@/locales';
import { space, type ColorName } from '@/theme';
import { typography } from '@/typography';

const CONNECTION_LOOKS = {
  connected: ['bluetooth-connect', 'accent'],
  connecting: ['bluetooth-settings', 'muted'],
  disconnected: ['bluetooth-off', 'alert'],
  idle: ['bluetooth-off', 'muted'],
  unpaired: ['bluetooth-off', 'muted'],
} satisfies Record<string, [IconName, ColorName]>;

const BATTERY_ICONS = ['battery-10', 'battery-30', 'battery-50', 'battery-70', 'battery'] as const;

function SensorState({ kind, status }: { kind: SensorKind; status: SensorStatus | null }) {
  const format = useFormat();
  const connection = status?.connection ?? 'unpaired';
  const [icon, color] = CONNECTION_LOOKS[connection];
  const state = t(`dashboard.connection.${connection}`);
  const pct = status?.batteryPct ?? null;
  const level = pct === null ? null : format.percent(pct / 100);
  const batteryInk = status?.lowBattery ? 'alert' : 'secondary';
  const spoken = [
    `${t(`sensors.kind.${kind}`)} ${state}`,
    level && t('sensors.settings.batteryLevel', { level }),
  ];
  return (
    <Row gap={2} accessible role="group" aria-label={spoken.filter(Boolean).join(', ')}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color="secondary">
        <Text variant="captionStrong" color="secondary">
          {t(`dashboard.sensor.${kind}`)}
        </Text>
        {` ${state}`}
      </Text>
      {pct !== null && (
        <Row gap={0}>
          <Icon name={BATTERY_ICONS[Math.round(pct / 25)] ?? 'battery'} size={13} color={batteryInk} />
          <Text variant="caption" color={batteryInk}>
            {level}
          </Text>
        </Row>
      )}
    </Row>
  );
}

/** The baby, the sensors' state, and what the sensors need from the parent. */
export function TodayHeader() {
  const baby = useBaby();
  const format = useFormat();
  const today = useToday();
  const sensors = useSensorStatus(baby.id);

  return (
    <>
      <HeaderCard
        eyebrow={format.date(today, 'weekdayLong')}
        title={
          <Row wrap gap={0} role="heading" style={styles.name}>
            <BabySwitcher />
            <Text color="secondary" style={styles.age}>
              {format.age(baby.birthDate, today)}
            </Text>
          </Row>
        }
        right={
          <IconButton
            icon="cog-outline"
            label={t('dashboard.settings')}
            onPress={() => router.navigate('/settings')}
          />
        }
      >
        <Row spread wrap gap={4} style={styles.sensors}>
          {!sensors.isPending &&
            SENSOR_KINDS.map((kind) => <SensorState key={kind} kind={kind} status={sensors[kind]} />)}
        </Row>
      </HeaderCard>
      {!sensors.isPending && !sensors.body && (
        <Banner
          tone="vitals"
          icon="bluetooth"
          title={t('dashboard.pair.title')}
          detail={t('dashboard.pair.detail')}
          action={{ label: t('dashboard.pair.action'), onPress: () => router.navigate('/pairing') }}
        />
      )}
      {SENSOR_KINDS.filter((kind) => sensors[kind]?.lowBattery).map((kind) => (
        <Banner
          key={kind}
          tone="warning"
          icon="battery-alert-variant-outline"
          title={t('dashboard.lowBattery.title', { sensor: t(`sensors.kind.${kind}`) })}
          detail={t(`dashboard.lowBattery.${kind}`, {
            level: format.percent((sensors[kind]?.batteryPct ?? 0) / 100),
          })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // The switcher's touch target is taller than its text.
  name: { marginVertical: -4 },
  age: { paddingTop: space.xs, paddingBottom: 4, paddingLeft: 2 },
  sensors: { minHeight: typography.caption.lineHeight },
});
