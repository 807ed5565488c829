import mitt from 'mitt';

const ADVERTISING_MS = 500;

/** A SensorLink to simulated sensors. Beyond the interface it has `sensors`, `add` and `setRadio`. */
export function createSimulatedLink(nearby = []) {
  const changes = mitt();
  const sensors = [];
  let radio = 'ready';

  const reachable = (sensor) => radio === 'ready' && sensor.inReach;

  function onChange(listener) {
    changes.on('change', listener);
    return () => changes.off('change', listener);
  }

  function add(sensor) {
    sensors.push(sensor);
    sensor.events.on('reach', () => changes.emit('change'));
    changes.emit('change');
    return sensor;
  }

  function open({ hardwareId }, listener) {
    let connection = null;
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
