import { linkUp, resetStack, setAdapterState, stack } from './support/fakeBlePlx';
import { AppState, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { BleManager } from 'react-native-ble-plx';
import { MINUTE, SECOND } from '@/lib/days';
import { createBluetoothLink } from '../../adapters/bluetooth/link';
import { SimulatedSensor } from '../sim/sensor';
import { describeLinkContract, listenTo, pass } from '../support/linkContract';

const ADDRESS = 'AA:00:00:00:00:00';
const isAndroid = Platform.OS === 'android';
let granted, appStateListeners;

function setAppState(status) {
  AppState.currentState = status;
  appStateListeners.forEach((listener) => listener(status));
}

const setVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => {
  granted = true;
  appStateListeners = [];
  setVersion(isAndroid ? 34 : '26.0');
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => appStateListeners.push(listener));
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => granted);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  setAppState('active');
});

afterEach(async () => {
  await new BleManager().destroy();
  await BackgroundService.stop();
  jest.clearAllMocks();
});

describeLinkContract('The Bluetooth link', (sensors) => {
  resetStack(sensors);
  return {
    link: createBluetoothLink(),
    setBluetooth: (on) => setAdapterState(on ? 'PoweredOn' : 'PoweredOff'),
  };
});

describe('the Bluetooth link', () => {
  let body, other, link;

  beforeEach(() => {
    jest.useFakeTimers();
    body = new SimulatedSensor('body', 'PB-0000-4F2A');
    other = new SimulatedSensor('body', 'PB-0000-B803');
    resetStack([body, other]);
    link = createBluetoothLink();
  });

  function watchStates() {
    const states = [];
    link.watchRadio((state) => states.push(state));
    return states;
  }

  test('leaves Bluetooth alone until it is needed, and then asks to be restored', () => {
    expect(stack.clients).toEqual([]);
    watchStates();
    listenTo(link, body);
    expect(stack.clients).toEqual(['pipit-sensors']);
  });

  test('joins a packet cut to the smallest MTU, and discards one that lost a frame', async () => {
    stack.sensorMtu = 23;
    const { heard } = listenTo(link, body, ADDRESS);
    await pass();
    // Without its second frame this would still parse, as a heart rate of 18.
    stack.losesFrame = (frame) => frame === 1;
    body.transmit('{"seq":12345,"hr":128,"bat":7,"spo2":98}');
    const whole = Array.from({ length: 30 }, () => body.measure({ hr: 128, pos: 'back', stage: 'light' }));
    await pass();
    expect(heard.packets).toEqual(whole);
  });

  test('after a loss it waits for the sensor with no timer and no timeout, and asks for the MTU again', async () => {
    listenTo(link, body, ADDRESS);
    await pass(MINUTE);
    body.setInReach(false);
    await pass(0);
    expect(stack.pending.get(ADDRESS).options).toEqual({ requestMTU: 247, autoConnect: true });
    await pass(10 * MINUTE);
    expect([stack.dials.length, stack.scan]).toEqual([2, null]);
  });

  test('backs off while connections fail', async () => {
    stack.refuseConnections = true;
    const { heard } = listenTo(link, body, ADDRESS);
    await pass(100 * SECOND);
    const waits = stack.dials.slice(1).map(({ at }, index) => (at - stack.dials[index].at) / SECOND);
    expect(waits.slice(0, 8)).toEqual(isAndroid ? [0, 1, 2, 4, 8, 15, 30, 30] : [0, 1, 2, 4, 4, 4, 4, 4]);
    stack.refuseConnections = false;
    await pass(30 * SECOND);
    expect(heard.greetings).toHaveLength(1);
  });

  test.each([
    ['has changed', 'AA:00:00:00:00:99'],
    ['now belongs to another sensor', 'AA:00:00:00:00:01'],
  ])('finds a sensor by its serial number when its address %s', async (_, address) => {
    const { heard } = listenTo(link, body, address);
    await pass(5 * SECOND);
    other.measure({ hr: 99 });
    await pass();
    expect(heard).toMatchObject({ greetings: [{ address: ADDRESS }], packets: [] });
    expect([...stack.links.keys(), ...stack.pending.keys()]).toEqual([ADDRESS]);
  });

  test('takes over a connection that the system restored, and subscribes again', async () => {
    linkUp(ADDRESS);
    const { heard } = listenTo(link, body, ADDRESS);
    await pass();
    const text = body.measure({ hr: 128 });
    await pass();
    expect([heard.packets, stack.dials]).toEqual([[text], []]);
  });

  test('gives up a backfill that stalls, and connects afresh', async () => {
    const { heard, backfill } = listenTo(link, body, ADDRESS);
    await pass();
    stack.losesFrame = () => true;
    const outcome = backfill(null).catch(() => 'rejected');
    await pass(MINUTE);
    expect([await outcome, heard.greetings.length]).toEqual(['rejected', 2]);
  });

  test('starts fewer than five scans in 30 seconds, and catches up afterwards', async () => {
    watchStates();
    await pass();
    for (let visit = 0; visit < 10; visit += 1) link.scan(() => {})();
    const onFound = jest.fn();
    link.scan(onFound);
    await pass(30 * SECOND);
    expect(stack.scanStarts).toHaveLength(4);
    await pass(2 * SECOND);
    expect(onFound).toHaveBeenCalled();
  });

  test('reports a denied permission, and connects once it has been given in Settings', async () => {
    if (isAndroid) granted = false;
    else stack.state = 'Unauthorized';
    const states = watchStates();
    const { heard } = listenTo(link, body, ADDRESS);
    await link.requestAccess();
    await pass();
    expect([states, stack.dials]).toEqual([['denied'], []]);
    expect(NativeModules.RNBackgroundActions.start).not.toHaveBeenCalled();

    granted = true;
    setAdapterState('PoweredOn');
    setAppState('active');
    await pass();
    expect([states, heard.greetings.length]).toEqual([['denied', 'ready'], 1]);
  });

  test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('asks only Android for permissions, at API level %i for %j', async (version, names) => {
    setVersion(version);
    await link.requestAccess();
    const asked = [[names.map((name) => `android.permission.${name}`)]];
    expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual(isAndroid ? asked : []);
  });

  test('says when Location is off, and still connects to a known address', async () => {
    stack.locationOff = true;
    const states = watchStates();
    link.scan(() => {});
    const { heard } = listenTo(link, body, ADDRESS);
    await pass();
    expect([states.at(-1), heard.greetings.length]).toEqual(['locationOff', 1]);
  });

  test('runs one foreground service, on Android only, started in the foreground and kept while any session is open', async () => {
    const { start } = NativeModules.RNBackgroundActions;
    setAppState('background');
    const sessions = [listenTo(link, body), listenTo(link, other)];
    await pass();
    expect(start).not.toHaveBeenCalled();

    setAppState('active');
    sessions[0].close();
    await pass();
    expect(start.mock.calls).toMatchObject(
      isAndroid ? [[{ foregroundServiceType: ['connectedDevice'] }]] : [],
    );
    expect(BackgroundService.isRunning()).toBe(isAndroid);

    sessions[1].close();
    await pass();
    expect(BackgroundService.isRunning()).toBe(false);
  });
});
