import { View } from 'react-native';
import { Button, Icon, ListRow, makeStyles, Row, Spinner, Text } from '@/components/shared';
import type { NearbySensor } from '@/hooks/usePairing';
import { serialTail, type SensorStatus, type Signal } from '@/lib/sensors';
import { t } from '@/locales';
import { space } from '@/theme';
import { SENSOR_LOOKS } from './sensorLooks';

const BARS: Record<Signal, number> = { weak: 1, good: 2, strong: 3 };

function SignalBars({ signal }: { signal: Signal }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {Object.values(BARS).map((bar) => (
        <View key={bar} style={[styles.bar, { height: 1 + 4 * bar }, bar <= BARS[signal] && styles.lit]} />
      ))}
    </View>
  );
}

interface Props {
  nearby: NearbySensor;
  /** Its pairing with the baby on show. */
  status: SensorStatus | undefined;
  /** The baby that it is paired with instead. */
  otherBaby: string | undefined;
  onPair: () => void;
}

function PairedMark({ status }: { status: SensorStatus }) {
  if (status.connection === 'connecting') return <Spinner size={20} />;
  return (
    <Row gap={4}>
      <Icon name="check-circle" size={20} color="accent" />
      <Text variant="strong" color="accent">
        {t('sensors.pairing.paired')}
      </Text>
    </Row>
  );
}

export function NearbyRow({ nearby: { hardwareId, kind, signal }, status, otherBaby, onPair }: Props) {
  const name = status?.sensor.name ?? t(`sensors.kind.${kind}`);
  const tail = serialTail(hardwareId);
  const details = status
    ? [t(`sensors.connection.${status.connection}`)]
    : [
        signal && t(`sensors.pairing.signal.${signal}`),
        otherBaby && t('sensors.pairing.pairedWith', { name: otherBaby }),
      ];

  return (
    <ListRow
      {...SENSOR_LOOKS[kind]}
      title={
        <Text variant="strong">
          {`${name} `}
          <Text variant="caption" color="muted">
            {tail}
          </Text>
        </Text>
      }
      detail={
        <Row gap={space.xs}>
          {!status && signal && <SignalBars signal={signal} />}
          <Text variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Row>
      }
      action={
        status ? (
          <PairedMark status={status} />
        ) : (
          <Button
            small
            variant="tonal"
            label={t('sensors.pairing.pair')}
            accessibilityLabel={t('sensors.pairing.pairNamed', { name: `${name} ${tail}` })}
            onPress={onPair}
          />
        )
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1.5, backgroundColor: `${colors.outline}55` },
  lit: { backgroundColor: colors.accent },
}));
