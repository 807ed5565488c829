import fc from 'fast-check';
import { MINUTE, SECOND } from '@/lib/days';
import { readFlow } from '@/services/ingest';
import { CALM, pass, startPhone } from '../../support/monitor';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 20);

/** The protocol's least: a known seq within 2 s of its stamp counts as a repeat. */
const RESTART_TAKES = 2 * SECOND;

const GARBLES = {
  none: (packets) => packets,
  twice: (packets) => packets.flatMap((packet) => [packet, packet]),
  reversed: (packets) => [...packets].reverse(),
};

const step = fc.oneof(
  { weight: 4, arbitrary: fc.constant(['send']) },
  fc.constantFrom(['lose'], ['leave'], ['return'], ['restartCounter']),
  fc.tuple(fc.constantFrom('repeat', 'stayAway', 'cutBackfill', 'killInBackfill'), fc.nat(300)),
  fc.tuple(fc.constant('garble'), fc.constantFrom(...Object.keys(GARBLES))),
);

/** Plays the faults on one sensor, then gives the link one clean connection. Gives the stamps of all packets. */
async function play(phone, sensor, period, reading, steps) {
  const made = [];
  function keep() {
    jest.setSystemTime(Date.now() + period);
    made.push(sensor.keep(reading(made.length)));
    return made.at(-1);
  }
  async function stayAway(packets) {
    sensor.setInReach(false);
    await pass();
    for (let count = 0; count < packets && made.length < 1300; count += 1) keep();
    sensor.setInReach(true);
  }
  const actions = {
    send: () => sensor.transmit(keep()),
    lose: keep,
    repeat: (back) => made.length > 0 && sensor.transmit(made.at(-1 - (back % Math.min(made.length, 5)))),
    leave: () => sensor.setInReach(false),
    return: () => sensor.setInReach(true),
    restartCounter() {
      jest.setSystemTime(Date.now() + RESTART_TAKES);
      sensor.restart();
    },
    garble: (name) => (sensor.garbleBackfill = GARBLES[name]),
    cutBackfill: (after) => (sensor.cutBackfillAfter = after),
    stayAway,
    async killInBackfill(luck) {
      let writesLeft = Infinity;
      // A killed app's later writes never happen, and nothing tells it so.
      await phone.launch({
        ...phone.store,
        write: (job) => (writesLeft-- > 0 ? phone.store.write(job) : new Promise(() => {})),
      });
      await stayAway(250);
      writesLeft = luck % 5;
      await pass();
      await phone.launch();
    },
  };
  for (const [name, amount] of steps) {
    await actions[name](amount);
    await pass();
  }
  sensor.cutBackfillAfter = Infinity;
  await stayAway(0);
  await pass();
  return made.map((text) => JSON.parse(text).ts);
}

const holds = (check) =>
  fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), check), {
    seed: 20260615,
    numRuns: RUNS,
  });

test('whatever the link does, each body packet that the sensor holds is stored exactly once', () =>
  holds(async (steps) => {
    const phone = await startPhone('00:30');
    const stamps = await play(
      phone,
      phone.body,
      MINUTE,
      (index) => ({ ...CALM, hr: 110 + (index % 60) }),
      steps,
    );
    const stored = (await phone.samples()).map(({ ts, heartRate }) => [ts, heartRate]);
    expect(stored).toEqual(stamps.map((ts, index) => [ts, 110 + (index % 60)]));
    expect(phone.notices()).not.toContain('cannotSave');
  }));

test('whatever the link does, each bottle packet ends up in the feed exactly once', () =>
  holds(async (steps) => {
    const phone = await startPhone('08:00');
    const sip = (index) => ({ remainingMl: 200 - index / 10, flowMlMin: 6, tempC: 37 });
    const stamps = await play(phone, phone.bottle, SECOND, sip, [['stayAway', 90], ...steps]);
    const [feed, ...others] = await phone.feeds();
    const flow = await phone.store.read((db) => readFlow(db, feed));
    expect([flow.map((point) => point.ts), others]).toEqual([stamps, []]);
  }));
