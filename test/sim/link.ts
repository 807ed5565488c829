import mitt from 'mitt';
import type {
  RadioState,
  SensorLink,
  SensorListener,
  SensorSession,
  SensorTarget,
} from '@/services/sensorLink';
import type { SimulatedSensor } from './sensor';

const ADVERTISING_MS = 500;

export interface SimulatedLink extends SensorLink {
  sensors: SimulatedSensor[];
  add(sensor: SimulatedSensor): SimulatedSensor;
  setRadio(state: RadioState): void;
}

export function createSimulatedLink(nearby: SimulatedSensor[] = []): SimulatedLink {
  const changes = mitt<{ change: undefined; radio: RadioState }>();
  const sensors: SimulatedSensor[] = [];
  let radio: RadioState = 'ready';

  const reachable = (sensor: SimulatedSensor) => radio === 'ready' && sensor.inReach;

  function onChange(listener: () => void) {
    changes.on('change', listener);
    return () => changes.off('change', listener);
  }

  function add(sensor: SimulatedSensor) {
    sensors.push(sensor);
    sensor.events.on('reach', () => changes.emit('change'));
    changes.emit('change');
    return sensor;
  }

  function open({ hardwareId }: SensorTarget, listener: SensorListener): SensorSession {
    let connection: { sensor: SimulatedSensor } | null = null;
    let closed = false;

    function hangUp() {
      connection?.sensor.events.off('packet', listener.onPacket);
      connection = null;
    }

    async function update() {
      if (connection && !reachable(connection.sensor)) {
        hangUp();
        listener.onDisconnected();
      }
      // Connecting is never immediate.
      await null;
      const sensor = sensors.find((each) => each.hardwareId === hardwareId && reachable(each));
      if (closed || connection || !sensor) return;
      connection = { sensor };
      const { firmware, batteryPct } = sensor;
      const status = sensor.status();
      sensor.setClock(Math.floor(Date.now() / 1000));
      sensor.events.on('packet', listener.onPacket);
      listener.onConnected({ address: `simulated:${hardwareId}`, firmware, batteryPct, status });
    }

    const stop = onChange(update);
    update();

    return {
      async backfill(after, onPacket) {
        const used = connection;
        for (const text of used?.sensor.backfill(after) ?? []) {
          await null;
          if (connection !== used) break;
          onPacket(text);
        }
        if (!used || connection !== used) throw new Error('The sensor is not connected');
      },
      close() {
        closed = true;
        stop();
        hangUp();
      },
    };
  }

  nearby.forEach(add);

  return {
    sensors,
    add,
    open,
    setRadio(state) {
      radio = state;
      changes.emit('radio', state);
      changes.emit('change');
    },
    requestAccess: async () => {},
    watchRadio(listener) {
      listener(radio);
      changes.on('radio', listener);
      return () => changes.off('radio', listener);
    },
    scan(onFound) {
      const timer = setInterval(() => {
        for (const { hardwareId, kind, rssi } of sensors.filter(reachable))
          onFound({ hardwareId, kind, rssi });
      }, ADVERTISING_MS);
      return () => clearInterval(timer);
    },
  };
}
