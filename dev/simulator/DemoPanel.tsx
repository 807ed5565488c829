import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, ListRow, makeStyles, RowGroup, Sheet, Text, Touchable } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useSensorStatus, type SensorStatus } from '@/hooks/useSensorStatus';
import { radius, size, space } from '@/theme';
import { nearby, streaming } from '.';
import { overrides, sendAtOnce, startFeed } from './stream';

const RACING = { hr: 196 };
const SETTLED = { hr: 134 };

const simulatorOf = (status: SensorStatus | null) =>
  nearby.sensors.find((sensor) => status?.onThisPhone && sensor.hardwareId === status.sensor.hardwareId);

/** Makes things happen to the simulated sensors. Its handle stays in the margin, clear of every control. */
export function DemoPanel() {
  const styles = useStyles();
  const roomy = useWindowDimensions().width > size.column + 200;
  const statuses = useSensorStatus(useBaby().id);
  const [available, setAvailable] = useState(false);
  const [open, setOpen] = useState(false);
  const [feed, setFeed] = useState<{ end(): void } | null>(null);
  const body = simulatorOf(statuses.body);
  const bottle = simulatorOf(statuses.bottle);

  useEffect(() => void streaming.then(setAvailable), []);
  if (!available || !(body ?? bottle)) return null;

  const thenClose = (action: () => void) => () => {
    action();
    setOpen(false);
  };
  const racing = body && overrides.has(body);

  return (
    <>
      <Touchable
        aria-label="Demo controls"
        onPress={() => setOpen(true)}
        style={[styles.handle, roomy && styles.wide]}
      >
        <Icon name="tune-variant" size={roomy ? 18 : 12} color="onAccent" />
        {roomy && (
          <Text variant="strong" color="onAccent">
            Demo
          </Text>
        )}
      </Touchable>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Demo controls"
        subtitle="The sensors are simulated."
      >
        <RowGroup>
          {bottle && (
            <ListRow
              icon="baby-bottle-outline"
              tone="feeding"
              title={feed ? 'End the feed' : 'Start a feed'}
              detail="The bottle sends a packet each second."
              onPress={thenClose(() =>
                feed ? feed.end() : setFeed({ end: startFeed(bottle, () => setFeed(null)) }),
              )}
            />
          )}
          {body && (
            <ListRow
              icon="heart-pulse"
              tone="alert"
              title={racing ? 'Calm the heart rate' : 'Raise the heart rate'}
              detail={
                racing
                  ? 'Three readings in range resolve the alert.'
                  : `Two readings of ${RACING.hr} bpm open an alert.`
              }
              onPress={thenClose(() => {
                if (racing) overrides.delete(body);
                else overrides.set(body, RACING);
                sendAtOnce(body, racing ? SETTLED : RACING, racing ? 3 : 2);
              })}
            />
          )}
          {body && (
            <ListRow
              icon={body.inReach ? 'access-point-off' : 'access-point'}
              tone="vitals"
              title={body.inReach ? 'Drop the link' : 'Restore the link'}
              detail="The body sensor keeps its readings, and sends them when it is back."
              onPress={thenClose(() => body.setInReach(!body.inReach))}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  handle: {
    position: 'absolute',
    right: 0,
    top: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: space.gutter - 1,
    height: size.control,
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.accent,
  },
  wide: { paddingHorizontal: space.md },
}));
