import { createSimulatedLink, type SimulatedLink } from '../../test/sim/link';
import { SimulatedSensor } from '../../test/sim/sensor';

const link = createSimulatedLink([
  new SimulatedSensor('body', 'PB-0000-4F2A'),
  new SimulatedSensor('bottle', 'PF-0000-91C7', { rssi: -71, batteryPct: 58, firmware: '1.1.0' }),
  new SimulatedSensor('body', 'PB-0000-B803', { rssi: -88 }),
]);

/** The demo's surroundings. A sensor that an account has paired already is always among them. */
export const nearby: SimulatedLink = {
  ...link,
  open(target, listener) {
    const { kind, hardwareId } = target;
    if (!link.sensors.some((sensor) => sensor.hardwareId === hardwareId)) {
      link.add(new SimulatedSensor(kind, hardwareId));
    }
    return link.open(target, listener);
  },
};
