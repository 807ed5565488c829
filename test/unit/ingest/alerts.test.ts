import { DEFAULT_LIMITS } from '@/lib/alerts';
import { limitsInForce } from '@/services/alerts';
import { placeEntry } from '@/services/store';
import { at, bodyPackets, heartRates, openNursery, times } from '../../support/nursery';

let phone;
beforeEach(async () => {
  phone = await openNursery();
  await phone.setLimit(at('00:00'), 'heartRate', { low: 100, high: 160 });
});

/** Packets whose seq is their minute of the day. */
const from = (time, readings) => bodyPackets(at(time), readings, (at(time) - at('00:00')) / 60_000);
const hear = (time, ...rates) => phone.hear(from(time, heartRates(...rates)));

const pullRule = (time, limit) =>
  phone.store.write((tx) =>
    placeEntry(tx, 'alertRule', {
      id: 'theirs',
      babyId: phone.babyId,
      ownerId: 'ben',
      updatedAt: at(time),
      metric: 'heartRate',
      ...DEFAULT_LIMITS.heartRate,
      ...limit,
    }),
  );

describe('opening and resolving', () => {
  test('check 4: two readings of 170 over a limit of 160 give one open event that fires once', async () => {
    await hear('03:00', 170);
    expect(await phone.alerts()).toEqual([]);
    await hear('03:01', 170);
    expect(await phone.alerts()).toMatchObject([
      { state: 'open', side: 'high', value: 170, limit: 160, firings: 1 },
    ]);
    expect(phone.rings()).toEqual([at('03:01')]);
  });

  test('an event that is open for over a day goes on firing, keeps its extreme and resolves', async () => {
    await phone.setLimit(at('01:00'), 'heartRate', { enabled: false });
    await phone.setLimit(at('02:00'), 'heartRate', { low: 100, high: 160 });
    const packets = from('03:00', heartRates(170, 170, 210, times(1510, 170), 130, 130, 170, 130, 80, 80));
    const timeOf = (index) => packets.at(index).ts * 1000;
    await phone.hear(packets.slice(0, 2));
    phone.store.clock.now = timeOf(1499);
    await phone.backfill(packets.slice(2, 1500));
    await phone.hear(packets.slice(1500));

    expect(await phone.alerts()).toMatchObject([
      { side: 'high', startAt: at('03:01'), endedAt: timeOf(-1), value: 170, extreme: 210, firings: 3 },
      { side: 'low', startAt: timeOf(-1), state: 'open', firings: 1 },
    ]);
  });

  test('check 5: a rule that is off creates no events', async () => {
    await phone.setLimit(at('02:00'), 'spo2', { enabled: false, low: 92 });
    await phone.hear(from('03:00', times(5, { spo2: 85 })));
    expect(await phone.alerts()).toEqual([]);
  });

  test('all four rules start switched on, and readings beyond what can be typed still alert', async () => {
    phone = await openNursery();
    await phone.hear(from('03:00', times(2, { hr: 35, tempC: 38.1, spo2: 60, pos: 'prone' })));
    const found = (await phone.ringing()).map(({ metric, side, limit }) => `${metric} ${side} ${limit}`);
    expect(found.sort()).toEqual([
      'heartRate low 100',
      'position prone null',
      'skinTemp high 38',
      'spo2 low 92',
    ]);
  });

  test('a reading on the limit is inside it', async () => {
    await hear('03:00', 99, 100, 130, 160, 160, 161, 130, 130, 130, 130);
    expect(await phone.alerts()).toEqual([]);
  });

  test('a missing reading neither counts toward a run nor resets it', async () => {
    await hear('03:00', 175, 0, 255, 170, 130, 0, 130, 130);
    expect(await phone.alerts()).toMatchObject([
      { startAt: at('03:03'), endedAt: at('03:07'), value: 170, extreme: 175 },
    ]);
  });

  test.each([
    ['03:05:00', 1],
    ['03:06:00', 0],
  ])('a second high reading at %s after one at 03:00 opens %d', async (time, events) => {
    await hear('03:00', 170);
    await hear(time, 170);
    expect(await phone.alerts()).toHaveLength(events);
  });

  test('silence never resolves an event, and starts the count back in range again', async () => {
    await hear('03:00', 170, 170, 130, 130);
    await phone.settle('body', at('09:00'), 'disconnect');
    await hear('09:00', 130, 130);
    expect(await phone.ringing()).toHaveLength(1);
    await hear('09:02', 130);
    expect(await phone.alerts()).toMatchObject([{ state: 'resolved', endedAt: at('09:02') }]);
  });

  test('prone fires on the first sample and resolves after three others', async () => {
    await phone.hear(
      from(
        '03:00',
        ['back', 'prone', 'left', 'back', 'upright'].map((pos) => ({ pos })),
      ),
    );
    expect(await phone.alerts()).toMatchObject([
      { side: 'prone', startAt: at('03:01'), endedAt: at('03:04'), extreme: null },
    ]);
  });

  test('unpairing ends an open event at its last reading, for good', async () => {
    await hear('03:00', 170, 170, 170);
    await phone.settle('body', at('03:04'), 'unpair');
    await phone.settle('body', at('03:05'));
    await hear('08:00', 130);
    expect(await phone.alerts()).toMatchObject([{ endedAt: at('03:02') }]);
  });
});

describe('firing', () => {
  test('an open event fires again after 10 min', async () => {
    await hear('03:00', times(15, 170), 130, 130, 130);
    expect(phone.rings()).toEqual([at('03:01'), at('03:11')]);
    expect(await phone.alerts()).toMatchObject([{ endedAt: at('03:17'), missed: false }]);
  });

  test('an acknowledged one does not, and stays marked until it resolves', async () => {
    await hear('03:00', times(4, 170));
    await phone.acknowledge(at('03:03'));
    await hear('03:04', times(11, 170), 130, 130);
    expect(await phone.ringing()).toMatchObject([
      { state: 'acknowledged', acknowledgedBy: 'anna', acknowledgedAt: at('03:03') },
    ]);
    await hear('03:17', 130);
    expect(phone.rings()).toEqual([at('03:01')]);
    expect(await phone.alerts()).toMatchObject([{ state: 'resolved', endedAt: at('03:17') }]);
  });

  test('acknowledging high never mutes low', async () => {
    await hear('04:00', 170, 170);
    await phone.acknowledge(at('04:01:30'));
    await hear('04:02', 80, 80);
    expect(phone.rings()).toEqual([at('04:01'), at('04:03')]);
    expect(await phone.alerts()).toMatchObject([
      { side: 'high', state: 'acknowledged' },
      { side: 'low', state: 'open' },
    ]);
  });

  test('history played in bulk reads as if heard live', async () => {
    const packets = from('03:00', heartRates(times(15, 170), 130, 130, 130));
    await phone.backfill(packets.map((packet) => ({ ...packet, heardAt: packet.ts * 1000 })));
    expect(await phone.alerts()).toMatchObject([{ missed: false, firings: 2, firedAt: at('03:11') }]);
  });
});

describe('backfill', () => {
  test('an episode that is over is stored as missed, and rings at no point of the backfill', async () => {
    await hear('10:30', 128);
    for (const packet of from('10:00', heartRates(times(5, 130), times(4, 170), times(21, 130)))) {
      await phone.backfill([packet]);
      expect(await phone.ringing()).toEqual([]);
    }
    expect(await phone.alerts()).toMatchObject([
      { startAt: at('10:06'), endedAt: at('10:11'), missed: true, firings: 0 },
    ]);
    expect((await phone.samples()).at(-1).heartRate).toBe(128);
  });

  test('one that is still going on rings once, and again 10 min later', async () => {
    phone.store.clock.now = at('10:29:30');
    await phone.backfill(from('10:00', heartRates(times(30, 170))));
    expect(await phone.ringing()).toMatchObject([{ startAt: at('10:01'), firings: 1 }]);
    await hear('10:30', times(9, 170));
    expect(await phone.ringing()).toMatchObject([{ firings: 1 }]);
    await hear('10:39', 170);
    expect(await phone.ringing()).toMatchObject([{ firings: 2 }]);
  });

  test('an event whose start moves earlier keeps its acknowledgement, and does not ring again', async () => {
    await hear('10:30', 170, 170);
    await phone.acknowledge(at('10:31:10'));
    await phone.backfill(from('10:00', heartRates(times(30, 175))));
    await hear('10:32', 170);
    expect(await phone.alerts()).toMatchObject([
      { startAt: at('10:01'), extreme: 175, state: 'acknowledged' },
    ]);
    expect(phone.rings()).toEqual([at('10:31')]);
  });

  test('a second episode hidden in a hole is its own event, which the first one’s acknowledgement does not mute', async () => {
    await hear('10:00', 170, 170);
    await phone.acknowledge(at('10:01:10'));
    await hear('10:30', 190);
    await phone.backfill(from('10:02', heartRates(times(26, 130), 180, 180)));
    expect(await phone.alerts()).toMatchObject([
      { endedAt: at('10:04'), extreme: 170, acknowledgedBy: 'anna' },
      { startAt: at('10:29'), extreme: 190, state: 'open', firings: 1 },
    ]);
  });
});

describe('changing limits', () => {
  test('never rewrites history', async () => {
    await hear('03:00', 170, 170, 150, 150, 150);
    const before = await phone.alerts();
    await phone.setLimit(at('03:04:30'), 'heartRate', { high: 140 });
    await hear('03:05', 130);
    await phone.setLimit(at('03:05:30'), 'heartRate', { high: 200 });
    await hear('03:06', 130);
    expect(before).toHaveLength(1);
    expect(await phone.alerts()).toEqual(before);
  });

  test('nor does a change that reaches this phone late', async () => {
    await hear('03:00', 150, 150, 130);
    await pullRule('02:00', { high: 140 });
    await hear('03:03', 150, 150);
    expect(await phone.alerts()).toMatchObject([{ startAt: at('03:04'), limit: 140 }]);
  });

  test('backfilled readings are judged by the limits of their own time', async () => {
    await phone.setLimit(at('03:10'), 'heartRate', { high: 200 });
    phone.store.clock.now = at('04:00');
    await phone.backfill(from('03:00', heartRates(times(20, 170))));
    expect(await phone.alerts()).toMatchObject([{ startAt: at('03:01'), endedAt: at('03:12'), limit: 160 }]);
  });

  test('switching a rule off ends its event, and switching it on starts afresh', async () => {
    await hear('03:00', 170, 170);
    await phone.setLimit(at('03:01:20'), 'heartRate', { enabled: false, high: 160 });
    expect(await phone.alerts()).toMatchObject([{ state: 'resolved', endedAt: at('03:01:20') }]);
    await phone.setLimit(at('03:01:40'), 'heartRate', { high: 160 });
    await hear('03:02', 170, 170);
    expect(phone.rings()).toEqual([at('03:01'), at('03:03')]);
  });

  test('another member switching it off quiets it at once', async () => {
    await hear('03:00', 170, 170);
    await pullRule('03:01:20', { enabled: false });
    expect(await phone.ringing()).toEqual([]);
    await phone.settle('body', at('03:01:30'));
    expect(await phone.alerts()).toMatchObject([{ endedAt: at('03:01:20') }]);
  });

  test('the latest version is in force, and a save outranks one from a clock that is ahead', async () => {
    const inForce = () => phone.store.read((db) => limitsInForce(db, phone.babyId));
    await pullRule('05:00', { high: 150 });
    expect(await inForce()).toMatchObject({
      heartRate: { high: 150, setBy: 'ben' },
      spo2: { low: 92, setBy: null },
    });
    await phone.setLimit(at('04:00'), 'heartRate', { low: 100, high: 160 });
    expect((await inForce()).heartRate).toMatchObject({ high: 160, setBy: 'anna' });
  });
});
