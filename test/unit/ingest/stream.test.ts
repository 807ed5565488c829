import { DAY, HOUR, MINUTE } from '@/lib/days';
import { placeSamples, readSampleBlock, sampleBlockId } from '@/services/ingest';
import { placeEntry } from '@/services/store';
import { outbox } from '@/services/store/tables/outbox';
import {
  at,
  bodyPackets,
  bottlePackets,
  drinking,
  heartRates,
  openNursery,
  times,
} from '../../support/nursery';

const steady = (time, minutes, firstSeq) => bodyPackets(at(time), heartRates(times(minutes, 130)), firstSeq);
const restamped = (packets, ms) => packets.map((packet) => ({ ...packet, ts: packet.ts + ms / 1000 }));
const timesOf = (packets) => packets.map((packet) => packet.ts);

let phone;
beforeEach(async () => {
  phone = await openNursery();
});

describe('repeats, holes and restarts', () => {
  test('a packet that comes again every minute stays one sample, at its own time', async () => {
    const [packet] = steady('02:00', 1, 500);
    for (let minute = 0; minute <= 10; minute += 1)
      await phone.hear([packet], () => at('02:00') + minute * MINUTE);
    expect(await phone.samples()).toMatchObject([{ seq: 500, ts: packet.ts }]);
  });

  test('a live packet that overtakes the backfill leaves the cursor before the hole', async () => {
    const packets = steady('10:00', 21);
    expect(await phone.cursor('body')).toBeNull();
    expect(await phone.hear(packets.slice(0, 10))).toMatchObject({ gap: false });
    expect(await phone.hear(packets.slice(20))).toMatchObject({ gap: true });
    expect(await phone.cursor('body')).toEqual({ seq: 10, ts: packets[9].ts });
    expect(await phone.backfill(packets.slice(10))).toMatchObject({ stored: 10 });
    expect(await phone.cursor('body')).toEqual({ seq: 21, ts: packets[20].ts });
  });

  test('a hole older than the sensor’s 24 h is given up', async () => {
    await phone.hear([...steady('10:00', 2), ...steady('10:10', 2, 11)]);
    phone.store.clock.now = at('10:09') + DAY;
    expect((await phone.cursor('body')).seq).toBe(2);
    phone.store.clock.now += MINUTE;
    expect((await phone.cursor('body')).seq).toBe(12);
  });

  test('a sensor first heard in mid-count is asked for everything', async () => {
    await phone.hear(steady('10:00', 1, 812));
    expect(await phone.cursor('body')).toBeNull();
  });

  test('a known seq with a new ts is stored under a raised base, and both counts stay deduplicated', async () => {
    const packets = [...steady('10:00', 3), ...steady('10:03', 5)];
    await phone.hear(packets);
    expect(await phone.backfill(packets)).toMatchObject({ stored: 0 });
    const seqs = (await phone.samples()).map((sample) => sample.seq);
    expect(seqs).toEqual([1, 2, 3, ...[1, 2, 3, 4, 5].map((seq) => 1e10 + seq)]);
  });

  test('bottle packets stay deduplicated after their feed is packed, and their holes are asked for', async () => {
    const packets = bottlePackets(at('08:00'), drinking(120, 100, 120));
    await phone.backfill([...packets.slice(0, 40), ...packets.slice(50)]);
    expect((await phone.cursor('bottle')).seq).toBe(40);
    expect(await phone.backfill(packets)).toMatchObject({ stored: 10 });
    expect(await phone.backfill(packets)).toMatchObject({ stored: 0 });
    expect((await phone.cursor('bottle')).seq).toBe(121);
    expect(await phone.backfill(restamped(packets, 3 * HOUR))).toMatchObject({ stored: 121 });
    expect(await phone.feeds()).toHaveLength(2);
  });
});

describe('a wrong clock', () => {
  test('future stamps are stored at their arrival, and flagged when over 2 min off', async () => {
    expect(await phone.hear(steady('12:00:45', 1, 50), () => at('12:00'))).toMatchObject({
      clockWrong: false,
    });
    const tomorrow = restamped(steady('12:01', 1, 51), DAY);
    expect(await phone.hear(tomorrow, () => at('12:01'))).toMatchObject({ clockWrong: true });
    expect(await phone.backfill(tomorrow)).toMatchObject({ stored: 0 });
    expect(timesOf(await phone.samples())).toEqual(timesOf(steady('12:00', 2)));
  });

  test.each([-at('00:00'), -3 * HOUR, 10 * MINUTE, DAY])(
    'off by %d ms, it does not silence a live alert',
    async (off) => {
      await phone.hear(
        restamped(bodyPackets(at('03:00'), heartRates(200, 200)), off),
        (packet) => packet.ts * 1000 - off,
      );
      expect(await phone.ringing()).toMatchObject([{ startAt: at('03:01'), firings: 1 }]);
    },
  );

  test('a clock that has stopped does not silence a live alert', async () => {
    const stuck = bodyPackets(at('03:00'), times(2, { hr: 200, ts: 0 }));
    await phone.hear(stuck, (packet) => at('03:00') + packet.seq * MINUTE);
    expect(await phone.ringing()).toHaveLength(1);
  });

  test('a live packet that was held up on its way does not look fresh', async () => {
    const packets = steady('03:00', 2);
    await phone.hear(packets.slice(0, 1));
    await phone.hear(packets.slice(1), () => at('03:11'));
    expect(timesOf(await phone.samples())).toEqual(timesOf(packets));
  });

  test.each([-HOUR, 10 * MINUTE])(
    'a backfill is moved by the error of %d ms found on connecting',
    async (off) => {
      const packets = steady('09:00', 60);
      phone.store.clock.now = at('10:00');
      await phone.backfill(restamped(packets.slice(0, 30), off), off / 1000);
      await phone.backfill(restamped(packets.slice(30), off), off / 1000);
      expect(timesOf(await phone.samples())).toEqual(timesOf(packets));
    },
  );

  test('packets from before the clock went wrong keep their time, and later ones are placed by their count', async () => {
    const packets = steady('09:00', 30);
    await phone.backfill([
      ...packets.slice(0, 10),
      ...restamped(packets.slice(10, 20), -at('09:10')),
      ...restamped(packets.slice(20), 48 * HOUR),
    ]);
    expect(timesOf(await phone.samples())).toEqual(timesOf(packets));
  });

  test('packets that nothing can place wait as a hole until a live one shows the time', async () => {
    const packets = steady('09:00', 6);
    const lost = restamped(packets.slice(0, 5), 48 * HOUR);
    expect(await phone.backfill(lost)).toMatchObject({ stored: 0 });
    expect(await phone.hear(packets.slice(5))).toMatchObject({ gap: true });
    await phone.backfill(lost);
    expect(timesOf(await phone.samples())).toEqual(timesOf(packets));
  });
});

describe('samples between phones', () => {
  const alarming = bodyPackets(at('08:00'), times(70, { hr: 200, stage: 'deep' }));
  const queued = async ({ store }) =>
    (await store.read((db) => db.select().from(outbox)))
      .filter((row) => row.kind === 'sampleBlock')
      .map((row) => row.id);

  test('they travel in blocks, and pulled ones derive and queue nothing', async () => {
    await phone.backfill(alarming);
    const blockIds = await queued(phone);
    expect(blockIds).toEqual([sampleBlockId(phone.ids.body, 1), sampleBlockId(phone.ids.body, 60)]);
    const other = await openNursery();
    for (const id of [...blockIds, ...blockIds].reverse()) {
      const { sensorId, babyId, samples } = await phone.store.read((db) => readSampleBlock(db, id));
      await other.store.write((tx) => placeSamples(tx, sensorId, babyId, samples));
    }
    expect(await other.samples()).toEqual(await phone.samples());
    expect([await other.alerts(), await other.sleeps(), await queued(other)]).toEqual([[], [], []]);
    expect(await other.backfill(alarming)).toMatchObject({ stored: 0 });
  });

  describe('on the account’s other phone, records that come before their samples', () => {
    let other;
    beforeEach(async () => {
      phone.store.clock.now = at('09:00');
      await phone.backfill(alarming.slice(0, 60));
      const [[event], [sleep], samples] = [await phone.alerts(), await phone.sleeps(), await phone.samples()];
      other = await openNursery();
      await other.store.write(async (tx) => {
        await placeEntry(tx, 'alertEvent', event);
        await placeEntry(tx, 'sleep', sleep);
        await placeSamples(tx, other.ids.body, other.babyId, samples.slice(-1));
      });
    });

    test('outlast a change of limits, and are ended whole by unpairing', async () => {
      await other.setLimit(at('09:00'), 'spo2', { low: 90 });
      expect(await other.ringing()).toHaveLength(1);
      await other.settle('body', at('09:00'), 'unpair');
      expect(await other.alerts()).toMatchObject([{ startAt: at('08:01'), endedAt: at('08:59') }]);
      expect(await other.sleeps()).toMatchObject([{ deepMin: 60, ongoing: false }]);
    });

    test('are kept when that phone takes the sensor over, and silence nothing', async () => {
      await other.hear(alarming.slice(60));
      expect(await other.alerts()).toMatchObject([
        { startAt: at('08:01'), endedAt: at('09:00') },
        { state: 'open', firings: 1 },
      ]);
      expect(await other.sleeps()).toMatchObject([
        { deepMin: 60, ongoing: false },
        { deepMin: 10, ongoing: true },
      ]);
    });
  });
});
