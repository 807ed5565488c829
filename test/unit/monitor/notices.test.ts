import { mean } from 'd3-array';
import { DEFAULT_LIMITS } from '@/lib/alerts';
import { MINUTE, SECOND } from '@/lib/days';
import { tileOf } from '@/lib/tiles';
import { unpairSensor } from '@/services/monitor';
import { CALM, pass, startPhone, until } from '../../support/monitor';
import { at, drinking, times } from '../../support/nursery';

const heartTile = async (phone) =>
  tileOf(await phone.samples(), 'heartRate', DEFAULT_LIMITS.heartRate, Date.now());
const connections = (phone) => phone.overview.sensors.map((status) => status.connection);

test('a packet that is delivered again and again does not keep a reading fresh', async () => {
  const phone = await startPhone('02:00');
  const last = phone.body.measure({ ...CALM, seq: 500 });
  setInterval(() => phone.body.transmit(last), MINUTE);

  await until('02:03:00');
  expect((await heartTile(phone)).state).toBe('live');
  await until('02:03:01');
  expect((await heartTile(phone)).state).toBe('stale');
  await until('02:04:59');
  expect(phone.notices()).toEqual([]);
  await until('02:05:01');
  expect([phone.notices(), connections(phone)[0]]).toEqual([['disconnected'], 'disconnected']);
  await until('02:10');
  expect((await heartTile(phone)).reading.age).toBe(10 * MINUTE);
  expect(await phone.samples()).toHaveLength(1);
  expect(phone.tray.rung).toEqual(['02:05 Mira: Body sensor disconnected']);
});

test('placeholders are missing readings, and the rest of their packets is kept', async () => {
  const phone = await startPhone('02:00');
  await phone.wear({ hr: 120, spo2: 97 }, times(2, { hr: 0, spo2: 255 }));
  expect((await heartTile(phone)).state).toBe('missing');
  await phone.wear({ hr: 130, spo2: 98 }, { hr: 140, spo2: 96 });
  const samples = await phone.samples();
  expect([mean(samples, (sample) => sample.heartRate), mean(samples, (sample) => sample.spo2)]).toEqual([
    130, 97,
  ]);
  expect(samples.map((sample) => sample.skinTemp)).toEqual(times(5, 365));
  expect(phone.tray.rung).toEqual([]);
});

test('a clock that runs ahead is flagged, and neither fills tomorrow nor keeps a tile live', async () => {
  const phone = await startPhone('12:00');
  phone.body.measure({ ...CALM, seq: 50, ts: at('12:00:45') / SECOND });
  await pass();
  expect([(await heartTile(phone)).reading.age, phone.notices()]).toEqual([0, []]);

  await until('12:01');
  phone.body.clockOffset = 24 * 3600;
  phone.body.measure(CALM);
  await until('12:04:01');
  expect([(await heartTile(phone)).state, phone.notices()]).toEqual(['stale', ['wrongClock']]);
  await until('12:06:01');
  expect(phone.notices()).toContain('disconnected');

  await phone.launch();
  expect((await phone.samples()).map((sample) => sample.ts * SECOND)).toEqual([at('12:00'), at('12:01')]);
});

test('a clock that is stuck an hour behind does not silence an alert', async () => {
  const before = ({ body }) => Object.assign(body, { clockOffset: -3600, clockStuck: true });
  const phone = await startPhone('12:00', { before });
  await phone.wear(200, 200);
  expect(phone.tray.rung).toEqual(['12:01 Mira: Heart rate is above your limit']);
  expect(phone.notices()).toEqual(['wrongClock']);
});

test('a reading buffered under a fast clock is not taken for a fresh one', async () => {
  const before = ({ body }) => Object.assign(body, { clockOffset: 600 }).keep(CALM, at('11:50'));
  const phone = await startPhone('12:00', { before });
  expect(await heartTile(phone)).toMatchObject({ state: 'stale', reading: { age: 10 * MINUTE } });
});

test.each([{ hr: 0, spo2: 0 }, { spo2: 0 }])(
  'packets with %j are reported once, after 5 minutes',
  async (gaps) => {
    const phone = await startPhone('01:00');
    await phone.wear(128, times(4, gaps));
    expect(phone.notices()).toEqual([]);
    await phone.wear(times(20, gaps));
    expect([phone.notices(), phone.tray.rung]).toEqual([['slipped'], ['01:05 Mira: Check the body sensor']]);
    await phone.wear(128);
    expect([phone.notices(), phone.tray.showing.size]).toEqual([[], 0]);
  },
);

test('each packet puts the disconnect notification off, and it still comes if the app is killed', async () => {
  const phone = await startPhone('01:00');
  await phone.wear(times(8, 128));
  await phone.monitor.stop();
  await phone.wear(times(10, 128));
  expect(phone.tray.rung).toEqual(['01:12 Mira: Body sensor disconnected']);

  await phone.launch();
  expect([(await phone.samples()).length, phone.tray.showing.size, phone.notices()]).toEqual([18, 0, []]);
});

test('unpairing lets go of the sensor, ends its alert and calls the notification off', async () => {
  const phone = await startPhone('01:00');
  await phone.wear(200, 200);
  const unpairing = phone.store.write((tx) => unpairSensor(tx, phone.ids.body));
  await phone.wear(times(10, 200));
  await unpairing;
  expect([phone.body.isSubscribed(), (await phone.samples()).length, phone.tray.rung.length]).toEqual([
    false,
    2,
    1,
  ]);
  expect(phone.overview).toMatchObject({ alerts: [], notices: [] });
});

test('a full disk is reported once, and what it lost is fetched again when there is room', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await startPhone('01:00');
  let full = false;
  const write = (job) =>
    full ? Promise.reject(new Error('database or disk is full')) : phone.store.write(job);
  await phone.launch({ ...phone.store, write });
  await phone.wear(121);
  full = true;
  await phone.wear(122, 123, 124);
  expect([phone.notices(), phone.tray.rung]).toEqual([
    ['cannotSave'],
    ['01:01 Readings are not being saved'],
  ]);

  full = false;
  await pass(MINUTE);
  expect((await phone.samples()).map((sample) => sample.heartRate)).toEqual([121, 122, 123, 124]);
  expect(phone.notices()).toEqual([]);
});

test('rubbish is counted and dropped, and the link stays up', async () => {
  const phone = await startPhone('01:00');
  ['{"seq":', '{"hr":128}', `{"seq":1,"ts":1,"x":"${'x'.repeat(600)}"}`].forEach((text) =>
    phone.body.transmit(text),
  );
  await phone.wear(128);
  expect(phone.overview.sensors[0]).toMatchObject({ connection: 'connected', dropped: 3 });
  expect(await phone.samples()).toHaveLength(1);
});

test('Bluetooth going off is reported at once', async () => {
  const phone = await startPhone('01:00');
  phone.link.setRadio('off');
  await pass();
  expect([phone.tray.rung, connections(phone)]).toEqual([
    ['01:00 Bluetooth is off'],
    ['disconnected', 'idle'],
  ]);
  phone.link.setRadio('ready');
  await pass();
  expect([phone.notices(), connections(phone)]).toEqual([[], ['connected', 'connected']]);
});

test('another member sees the battery, and believes "connected" only while packets come', async () => {
  const phone = await startPhone('01:00');
  await phone.wear({ bat: 22 }, { bat: 20 });
  await phone.launch({ ...phone.store, userId: 'ben' });
  expect(phone.overview.sensors[0]).toMatchObject({
    connection: 'connected',
    batteryPct: 20,
    lowBattery: true,
    onThisPhone: false,
  });
  await until('01:06:01');
  expect([connections(phone)[0], phone.notices()]).toEqual(['disconnected', ['disconnected']]);
});

test.each([
  ['three minutes pass', () => pass(3.5 * MINUTE)],
  ['the bottle disconnects', (phone) => phone.bottle.setInReach(false)],
])('a feed ends when %s', async (_, happen) => {
  const phone = await startPhone('08:00');
  for (const reading of drinking(120, 100, 90)) {
    phone.bottle.measure(reading);
    await pass(SECOND);
  }
  expect(await phone.feeds()).toMatchObject([{ ongoing: true }]);
  await happen(phone);
  await pass();
  expect(await phone.feeds()).toMatchObject([{ ongoing: false, suckedMl: 20, endAt: at('08:01:30') }]);
});
