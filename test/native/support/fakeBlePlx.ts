// Stands in for react-native-ble-plx's native module, so that the library's own JavaScript runs above it.
// Written from its BleModule.java, BlePlxModule.java and BlePlx.m. The sensor's side is written from
// docs/sensor-protocol.md, and shares no code with the adapter.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const own = (id) => `7b1d${id}-5a3e-4c8f-9b62-e4a07c31d9f5`;
const standard = (id) => `0000${id}-0000-1000-8000-00805f9b34fb`;
const serviceOf = (sensor) => own(sensor.kind === 'body' ? '0100' : '0200');
const [LIVE, HISTORY, CONTROL, STATUS] = ['0001', '0002', '0003', '0004'].map(own);

const CODES = {
  cancelled: 2,
  poweredOff: 102,
  failed: 200,
  disconnected: 201,
  already: 203,
  notFound: 204,
  notConnected: 205,
  noService: 302,
  noCharacteristic: 404,
  locationOff: 601,
};
const errorText = (name) => JSON.stringify({ errorCode: CODES[name], attErrorCode: null, reason: null });
const failure = (name) => new Error(errorText(name));
const emit = (event, value) => Promise.resolve().then(() => DeviceEventEmitter.emit(event, value));

/** The phone's Bluetooth stack. Tests read and change it. */
export const stack = {};

export function resetStack(sensors) {
  ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'].forEach((event) =>
    DeviceEventEmitter.removeAllListeners(event),
  );
  Object.assign(stack, {
    state: 'PoweredOn',
    devices: new Map(sensors.map((sensor, index) => [`AA:00:00:00:00:0${index}`, sensor])),
    pending: new Map(),
    links: new Map(),
    clients: [],
    scanStarts: [],
    dials: [],
    scan: null,
    sensorMtu: 517,
    refuseConnections: false,
    locationOff: false,
    losesFrame: () => false,
  });
  sensors.forEach((sensor) => sensor.events.on('reach', followReach));
}

export function setAdapterState(state) {
  stack.state = state;
  emit('StateChangeEvent', state);
  if (state === 'PoweredOn') return;
  [...stack.links.keys(), ...stack.pending.keys()].forEach((id) => end(id, 'poweredOff'));
}

export function linkUp(id, requestMTU) {
  // iOS negotiates for itself. Android stays at 23 unless asked.
  const mtu = Math.min(stack.sensorMtu, Platform.OS === 'ios' ? 185 : (requestMTU ?? 23));
  stack.links.set(id, { id, sensor: stack.devices.get(id), mtu, discovered: false, monitors: new Map() });
}

function followReach() {
  for (const { id, sensor } of stack.links.values()) if (!sensor.inReach) end(id, 'disconnected');
  for (const [id, { resolve, options }] of stack.pending) {
    if (!stack.devices.get(id)?.inReach) continue;
    stack.pending.delete(id);
    linkUp(id, options?.requestMTU);
    resolve({ id, mtu: 23 });
  }
}

function end(id, cause) {
  stack.pending.get(id)?.reject(failure(cause));
  stack.links.get(id)?.monitors.forEach((monitor) => monitor.stop(cause));
  stack.pending.delete(id);
  stack.links.delete(id);
  emit('DisconnectionEvent', [null, { id }]);
}

function gatt(id, service) {
  const link = stack.links.get(id);
  if (!link) throw failure('notConnected');
  const services = [serviceOf(link.sensor), standard('180a'), standard('180f')];
  if (service && !(link.discovered && services.includes(service))) throw failure('noService');
  return link;
}

function notify(link, characteristic, text) {
  const monitor = link.monitors.get(characteristic);
  const bytes = Buffer.from(text);
  const room = link.mtu - 4;
  for (let start = 0; monitor && (start === 0 || start < bytes.length); start += room) {
    const header =
      (start === 0 ? 0x80 : 0) | (start + room >= bytes.length ? 0x40 : 0) | (monitor.frames % 64);
    const value = Buffer.concat([Buffer.of(header), bytes.subarray(start, start + room)]).toString('base64');
    if (!stack.losesFrame(monitor.frames++)) emit('ReadEvent', [null, { value }, monitor.transactionId]);
  }
}

function advertise(serviceUuids) {
  for (const [id, sensor] of stack.devices) {
    if (!sensor.inReach || stack.links.has(id) || !serviceUuids.includes(serviceOf(sensor))) continue;
    const device = { id, rssi: sensor.rssi, serviceUUIDs: [serviceOf(sensor)] };
    emit('ScanEvent', [null, { ...device, localName: null }]);
    emit('ScanEvent', [null, { ...device, localName: sensor.hardwareId }]);
  }
}

NativeModules.BlePlx = {
  ...Object.fromEntries(
    ['Scan', 'Read', 'StateChange', 'RestoreState', 'Disconnection'].map((name) => [
      `${name}Event`,
      `${name}Event`,
    ]),
  ),
  addListener() {},
  removeListeners() {},
  createClient: (restoreIdentifier) => void stack.clients.push(restoreIdentifier),
  destroyClient: async () => {},
  state: async () => stack.state,

  async startDeviceScan(serviceUuids) {
    stack.scanStarts.push(Date.now());
    if (stack.locationOff) return emit('ScanEvent', [errorText('locationOff'), null]);
    stack.scan = setInterval(() => advertise(serviceUuids), 300);
  },
  async stopDeviceScan() {
    clearInterval(stack.scan);
    stack.scan = null;
  },

  isDeviceConnected: async (id) => stack.links.has(id),
  async connectToDevice(id, options) {
    stack.dials.push({ at: Date.now(), ...options });
    if (stack.state !== 'PoweredOn') throw failure('poweredOff');
    if (stack.links.has(id)) throw failure('already');
    if (Platform.OS === 'ios' && !stack.devices.has(id)) throw failure('notFound');
    return new Promise((resolve, reject) => {
      stack.pending.set(id, { resolve, reject, options });
      if (stack.refuseConnections) end(id, 'failed');
      else followReach();
    });
  },
  async cancelDeviceConnection(id) {
    if (!stack.links.has(id) && !stack.pending.has(id)) throw failure('notConnected');
    end(id, 'cancelled');
    return { id };
  },

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    gatt(id).discovered = true;
    return { id };
  },
  servicesForDevice: async (id) => [{ uuid: serviceOf(gatt(id).sensor) }],

  async readCharacteristicForDevice(id, service, characteristic) {
    const { sensor } = gatt(id, service);
    const { seq, ts } = sensor.status();
    const value = {
      [standard('2a25')]: Buffer.from(`${sensor.hardwareId}\0\0`),
      [standard('2a26')]: Buffer.from(sensor.firmware),
      [standard('2a19')]: Buffer.of(sensor.batteryPct),
      [STATUS]: Buffer.from(Uint32Array.of(seq, ts).buffer),
    }[characteristic];
    if (!value) throw failure('noCharacteristic');
    return { value: value.toString('base64') };
  },

  async writeCharacteristicForDevice(id, service, characteristic, value) {
    const link = gatt(id, service);
    const command = Buffer.from(value, 'base64');
    if (characteristic !== CONTROL) throw failure('noCharacteristic');
    if (command[0] === 1) link.sensor.setClock(command.readUInt32LE(1));
    if (command[0] === 2) {
      const after = command.length > 1 ? { seq: command.readUInt32LE(1), ts: command.readUInt32LE(5) } : null;
      for (const text of link.sensor.backfill(after)) notify(link, HISTORY, text);
      notify(link, HISTORY, '');
    }
    return { value };
  },

  async monitorCharacteristicForDevice(id, service, characteristic, transactionId) {
    const link = gatt(id, service);
    const onPacket = (text) => notify(link, LIVE, text);
    if (characteristic === LIVE) link.sensor.events.on('packet', onPacket);
    return new Promise((_, reject) => {
      function stop(cause) {
        link.sensor.events.off('packet', onPacket);
        link.monitors.delete(characteristic);
        reject(failure(cause));
      }
      link.monitors.set(characteristic, { transactionId, stop, frames: 0 });
    });
  },
  async cancelTransaction(transactionId) {
    for (const { monitors } of stack.links.values()) {
      monitors.forEach((monitor) => monitor.transactionId === transactionId && monitor.stop('cancelled'));
    }
  },
};

NativeModules.RNBackgroundActions = {
  addListener() {},
  removeListeners() {},
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
};
