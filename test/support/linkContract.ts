import { HOUR, MINUTE, SECOND } from '@/lib/days';
import { SimulatedSensor } from '../sim/sensor';

const READINGS = { hr: 128, tempC: 36.4, spo2: 97, pos: 'back', stage: 'light', bat: 74 };

export const pass = (ms = SECOND) => jest.advanceTimersByTimeAsync(ms);

/** Opens a session and keeps what it reports. */
export function listenTo(link, { hardwareId, kind }, address = null) {
  const heard = { greetings: [], packets: [], disconnects: 0 };
  const session = link.open(
    { hardwareId, kind, address },
    {
      onConnected: (greeting) => heard.greetings.push(greeting),
      onPacket: (text) => heard.packets.push(text),
      onDisconnected: () => (heard.disconnects += 1),
    },
  );
  async function backfill(after, texts = []) {
    await session.backfill(after, (text) => texts.push(text));
    return texts;
  }
  return { heard, backfill, close: session.close };
}

/** What every SensorLink must do. `makeLink(sensors)` gives `{ link, setBluetooth(on) }`. */
export function describeLinkContract(name, makeLink) {
  describe(`${name} keeps the SensorLink contract`, () => {
    let body, bottle, link, setBluetooth;

    beforeEach(() => {
      jest.useFakeTimers({ now: Date.parse('2026-06-15T10:00:00Z') });
      body = new SimulatedSensor('body', 'PB-0000-4F2A');
      bottle = new SimulatedSensor('bottle', 'PF-0000-91C7', { rssi: -71, batteryPct: 58 });
      ({ link, setBluetooth } = makeLink([body, bottle]));
    });

    async function connectTo(sensor) {
      const session = listenTo(link, sensor);
      await pass();
      return session;
    }

    test('a scan finds sensors by serial number, with their signal, until it is stopped', async () => {
      const found = new Map();
      const stop = link.scan((sensor) => found.set(sensor.hardwareId, sensor));
      await pass();
      expect([...found.values()]).toEqual([
        { hardwareId: 'PB-0000-4F2A', kind: 'body', rssi: -52 },
        { hardwareId: 'PF-0000-91C7', kind: 'bottle', rssi: -71 },
      ]);
      stop();
      found.clear();
      await pass();
      expect(found.size).toBe(0);
    });

    test('connecting reports firmware, battery and the clock as it was, and sets the clock', async () => {
      bottle.clockOffset = -3600;
      const { heard } = await connectTo(bottle);
      expect(heard.greetings).toMatchObject([{ firmware: '1.4.2', batteryPct: 58 }]);
      expect(heard.greetings[0].status.ts).toBe(Date.parse('2026-06-15T09:00:00Z') / 1000);
      expect(bottle.clockOffset).toBe(0);
    });

    test('each session hears its own sensor, unchanged and in order, rubbish included', async () => {
      const [fromBody, fromBottle] = [await connectTo(body), await connectTo(bottle)];
      const sent = [body.measure(READINGS), 'x'.repeat(600), '{"seq":'];
      sent.slice(1).forEach((text) => body.transmit(text));
      sent.push(body.measure(READINGS));
      const sip = bottle.measure({ remainingMl: 82.5, flowMlMin: 6.1, tempC: 37 });
      await pass();
      expect(fromBody.heard).toMatchObject({ packets: sent, disconnects: 0 });
      expect(fromBottle.heard.packets).toEqual([sip]);
    });

    test('it connects again after a loss, and a backfill brings what was missed', async () => {
      const { heard, backfill } = await connectTo(body);
      const last = JSON.parse(body.measure(READINGS));
      await pass();
      body.setInReach(false);
      const missed = [];
      for (let minute = 0; minute < 10; minute += 1) {
        await pass(MINUTE);
        missed.push(body.measure(READINGS));
      }
      await expect(backfill(last)).rejects.toThrow();
      body.setInReach(true);
      await pass();
      expect([heard.greetings.length, heard.disconnects]).toEqual([2, 1]);
      expect(await backfill(last)).toEqual(missed);
      expect(heard.packets).toHaveLength(1);
    });

    test('a sensor holds 24 hours', async () => {
      body.keep(READINGS, Date.now() - 25 * HOUR);
      const held = body.keep(READINGS, Date.now() - 23 * HOUR);
      expect(await (await connectTo(body)).backfill(null)).toEqual([held]);
    });

    test('a mark from before a counter restart brings the whole new count', async () => {
      const fresh = [1, 2, 3].map(() => body.keep(READINGS));
      const { backfill } = await connectTo(body);
      expect(await backfill({ seq: 2, ts: body.clock() - 7200 })).toEqual(fresh);
    });

    test('a backfill that is cut rejects, after handing over what came', async () => {
      const held = [1, 2, 3, 4].map(() => body.keep(READINGS));
      body.cutBackfillAfter = 2;
      const texts = [];
      await expect((await connectTo(body)).backfill(null, texts)).rejects.toThrow();
      expect(texts).toEqual(held.slice(0, 2));
    });

    test('switching Bluetooth off and on is reported, and the sensor comes back', async () => {
      const states = [];
      link.watchRadio((state) => states.push(state));
      const { heard } = await connectTo(body);
      setBluetooth(false);
      await pass(MINUTE);
      expect([heard.greetings.length, heard.disconnects]).toEqual([1, 1]);
      setBluetooth(true);
      await pass();
      expect(states).toEqual(['ready', 'off', 'ready']);
      expect(heard.greetings).toHaveLength(2);
    });

    test('a closed session hears nothing more, and lets go of the sensor', async () => {
      const { heard, close } = await connectTo(body);
      close();
      body.measure(READINGS);
      body.restart();
      await pass(MINUTE);
      expect(heard).toMatchObject({ greetings: [{}], packets: [], disconnects: 0 });
      expect(body.isSubscribed()).toBe(false);
    });

    test('a session closed while it waits never connects', async () => {
      body.setInReach(false);
      const { heard, close } = await connectTo(body);
      close();
      body.setInReach(true);
      await pass(MINUTE);
      expect(heard.greetings).toEqual([]);
    });
  });
}
