import { DAY, HOUR, SECOND } from '@/lib/days';
import { simulatePackets } from '../../test/sim/baby';
import type { SimulatedBaby } from '../../test/sim/baby/routine';
import type { Fields, SimulatedSensor } from '../../test/sim/sensor';

const SIP_ML_MIN = 24;

/** What the demo panel has laid over a sensor's readings. Null holds them back. */
export const overrides = new Map<SimulatedSensor, Fields | null>();

/** Fills a sensor's buffer with the baby's last 24 hours, and goes on measuring as time passes. */
export function wear(sensor: SimulatedSensor, baby: SimulatedBaby): void {
  const packets = (from: number, to: number) => [
    ...simulatePackets(sensor.kind, { ...baby, calm: true, from, to }),
  ];
  let plannedTo = Date.now();
  let planned: ReturnType<typeof packets> = [];
  for (const packet of packets(plannedTo - DAY, plannedTo)) sensor.keep(packet, packet.ts * SECOND);

  setInterval(() => {
    const now = Date.now();
    if (now >= plannedTo) {
      planned = [...planned, ...packets(plannedTo, now + HOUR)];
      plannedTo = now + HOUR;
    }
    for (let next = planned[0]; next && next.ts * SECOND <= now; next = planned[0]) {
      planned.shift();
      const override = overrides.get(sensor);
      if (override !== null) sensor.measure({ ...next, ...override }, next.ts * SECOND);
    }
  }, SECOND);
}

/** Sends enough extra packets for an alert to open or resolve now, and not in a few minutes. */
export function sendAtOnce(sensor: SimulatedSensor, fields: Fields, packets: number): void {
  const { seq: _seq, ts: _ts, ...latest }: Fields = JSON.parse(sensor.buffer.at(-1)?.text ?? '{}');
  for (let sent = 0; sent < packets; sent += 1) sensor.measure({ ...latest, ...fields });
}

/** Starts a brisk feed, which ends by itself when the bottle is empty. Gives the function that ends it sooner. */
export function startFeed(bottle: SimulatedSensor, onEnd: () => void): () => void {
  let remainingMl = 120;
  const timer = setInterval(() => {
    const flowMlMin = Math.round(SIP_ML_MIN * (1 + 0.4 * Math.sin(Date.now() / 4000)));
    remainingMl = Math.max(0, remainingMl - flowMlMin / 60);
    bottle.measure({ remainingMl: Number(remainingMl.toFixed(1)), flowMlMin, tempC: 36.8 });
    if (remainingMl === 0) end();
  }, SECOND);

  function end() {
    clearInterval(timer);
    overrides.delete(bottle);
    // Putting the bottle down drops its connection, which is what ends a feed at once.
    bottle.setInReach(false);
    bottle.setInReach(true);
    onEnd();
  }

  overrides.set(bottle, null);
  return end;
}
