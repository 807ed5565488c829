import { readFileSync } from 'node:fs';
import { MINUTE, SECOND } from '@/lib/days';
import { acknowledge } from '@/services/alerts';
import { placeEntry } from '@/services/store';
import { CALM, heartLimits, pass, startPhone, until } from '../../support/monitor';
import { at, times } from '../../support/nursery';
import { describeWithSharedData, sharedPath } from '../../support/sharedData';

const HIGH = 'Mira: Heart rate is above your limit';
const LOW = 'Mira: Heart rate is below your limit';

async function acknowledgeFirst(phone) {
  await phone.store.write((tx) => acknowledge(tx, phone.overview.alerts[0].event));
  await pass();
}

test('an untouched alert rings when it opens and again after 10 minutes', async () => {
  const phone = await startPhone('03:00', heartLimits(100, 160));
  await phone.wear(170, 170);
  expect([...phone.tray.showing.values()]).toMatchObject([
    {
      body: '170 bpm now · limit 160 · alert at 03:01',
      destination: { babyId: 'mira', metric: 'heartRate' },
    },
  ]);
  await phone.wear(times(13, 170), times(3, 130));
  expect(phone.tray.rung).toEqual([`03:01 ${HIGH}`, `03:11 ${HIGH}`]);
  expect(await phone.alerts()).toMatchObject([{ endedAt: at('03:17') }]);
  expect([phone.overview.alerts, phone.tray.showing.size]).toEqual([[], 1]);
});

test('an acknowledged alert does not ring again', async () => {
  const phone = await startPhone('03:00', heartLimits(100, 160));
  await phone.wear(times(3, 170));
  await acknowledgeFirst(phone);
  expect(phone.tray.showing.size).toBe(0);
  await phone.wear(times(12, 170), times(3, 130));
  expect(phone.tray.rung).toEqual([`03:01 ${HIGH}`]);
  expect(await phone.alerts()).toMatchObject([{ endedAt: at('03:17') }]);
});

test('acknowledging a high alert does not mute a low one', async () => {
  const phone = await startPhone('04:00', heartLimits(100, 160));
  await phone.wear(170, 170);
  await acknowledgeFirst(phone);
  await phone.wear(80, 80);
  expect(phone.tray.rung).toEqual([`04:01 ${HIGH}`, `04:03 ${LOW}`]);
  expect(await phone.alerts()).toHaveLength(2);
});

test('an episode that backfill shows to be over is pointed out, and does not ring', async () => {
  const phone = await startPhone('09:59', heartLimits(100, 160));
  phone.body.setInReach(false);
  await until('10:00');
  await phone.wear(times(5, 130), times(4, 170), times(21, 130));
  phone.tray.rung.length = 0;
  phone.body.setInReach(true);
  await null;
  await phone.wear(128);

  const samples = await phone.samples();
  expect([samples.length, samples.at(-1).heartRate]).toEqual([31, 128]);
  const episode = { startAt: at('10:06'), endedAt: at('10:11'), missed: true };
  expect(await phone.alerts()).toMatchObject([episode]);
  expect(phone.overview.alerts).toMatchObject([{ event: episode, reading: null }]);
  expect(phone.tray.rung).toEqual([]);
});

test('a past episode that spans two chunks of a backfill does not ring, and one still going on does', async () => {
  const rates = [times(115, 130), times(10, 190), times(170, 130), times(5, 70)].flat();
  const before = ({ body }) =>
    rates.forEach((hr, minute) => body.keep({ ...CALM, hr }, at('05:00') + minute * MINUTE));
  const phone = await startPhone('10:00', { before });
  expect(await phone.alerts()).toMatchObject([{ missed: true }, { state: 'open' }]);
  expect(phone.tray.rung).toEqual([`10:00 ${LOW}`]);
});

test('a restart of the app does not ring a firing again, and the next one still rings', async () => {
  const phone = await startPhone('03:00', heartLimits(100, 160));
  await phone.wear(times(4, 170));
  await phone.launch();
  await phone.wear(times(8, 170));
  await phone.launch();
  expect(phone.tray.rung).toEqual([`03:01 ${HIGH}`, `03:11 ${HIGH}`]);
});

test('a notification that the system refuses is tried again', async () => {
  const phone = await startPhone('03:00');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(phone.tray, 'show').mockRejectedValueOnce(new Error('busy'));
  await phone.wear({ pos: 'prone' });
  expect(phone.tray.rung).toEqual(['03:00 Mira: Lying on the tummy']);
});

test('a caregiver’s phone rings once for each firing, however often sync delivers it', async () => {
  const phone = await startPhone('03:00', { before: ({ body }) => body.setInReach(false) });
  const touchesBluetooth = [jest.spyOn(phone.link, 'open'), jest.spyOn(phone.link, 'watchRadio')];
  await phone.launch({ ...phone.store, userId: 'ben' });
  const event = {
    id: 'event',
    babyId: 'mira',
    ownerId: 'anna',
    sensorId: phone.ids.body,
    metric: 'spo2',
    side: 'low',
    startAt: Date.now(),
    firedAt: Date.now(),
    endedAt: null,
    value: 88,
    limit: 92,
    missed: false,
  };
  for (const [firings, extreme] of [
    [1, 88],
    [1, 88],
    [1, 85],
    [2, 85],
    [2, 84],
  ]) {
    await phone.store.write((tx) =>
      placeEntry(tx, 'alertEvent', { ...event, firings, extreme, updatedAt: Date.now() }),
    );
    await pass(MINUTE);
  }
  expect(phone.tray.rung).toEqual(['03:00', '03:03'].map((time) => `${time} Mira: SpO2 is below your limit`));
  touchesBluetooth.forEach((call) => expect(call).not.toHaveBeenCalled());
});

test('a rule that another member switches off ends its event without waiting for a packet', async () => {
  const phone = await startPhone('03:00');
  await phone.wear({ spo2: 85 }, { spo2: 85 });
  const rule = {
    id: 'rule',
    babyId: 'mira',
    ownerId: 'ben',
    metric: 'spo2',
    enabled: false,
    low: 92,
    high: null,
  };
  await phone.store.write((tx) => placeEntry(tx, 'alertRule', { ...rule, updatedAt: Date.now() }));
  await pass();
  expect(await phone.alerts()).toMatchObject([{ state: 'resolved' }]);
  expect(phone.overview.alerts).toEqual([]);
});

test('the most urgent alert comes first, and a stale reading is not called "now"', async () => {
  const phone = await startPhone('03:00');
  await phone.wear(times(2, { tempC: 38.4, hr: 190, spo2: 88 }));
  const shown = () => phone.overview.alerts.map(({ event, reading }) => `${event.metric} ${reading}`);
  expect(shown()).toEqual(['spo2 88', 'heartRate 190', 'skinTemp 38.4']);
  await pass(3 * MINUTE);
  expect(shown()).toEqual(['spo2 null', 'heartRate null', 'skinTemp null']);
});

describeWithSharedData('the real night through the link', () => {
  test('rings its seven alerts once each and finds its two sleeps', async () => {
    const lines = readFileSync(sharedPath('real/night.jsonl'), 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    const packets = lines.filter((line) => line.type === 'body');
    const start = packets[0].ts * SECOND;
    const phone = await startPhone(start, heartLimits(100, 150));
    for (const { type: _, ...packet } of packets) {
      jest.setSystemTime(packet.ts * SECOND);
      phone.body.measure(packet);
      await pass();
    }

    const spans = (await phone.alerts()).map((alert) =>
      [alert.startAt, alert.endedAt].map((ms) => (ms - start) / MINUTE).join('-'),
    );
    expect(spans).toEqual(['43-47', '58-62', '342-345', '349-360', '519-525', '531-536', '540-544']);
    expect(phone.tray.rung.filter((title) => title.includes('Heart rate is above'))).toHaveLength(7);
    expect((await phone.sleeps()).map((sleep) => sleep.score)).toEqual([93, 95]);
  });
});
