import fc from 'fast-check';
import { HOUR } from '@/lib/days';
import { readPacket } from '@/lib/packets';
import { readFlow } from '@/services/ingest';
import { at, openNursery } from '../../support/nursery';

const numRuns = Number(process.env.PROPERTY_RUNS ?? 20);

const BODY = {
  kind: 'body',
  period: 60,
  lengths: [1, 1, 2, 3, 6, 14, 15, 19],
  pauses: [0, 0, 0, 0, 1, 240, 300, 840, 900, 15_000],
  readings: fc.record({
    hr: fc.constantFrom(130, 130, 170, 190, 200, 80, 0),
    pos: fc.constantFrom('back', 'back', 'prone', null),
    stage: fc.constantFrom('awake', 'light', 'deep', null),
  }),
};

const BOTTLE = {
  kind: 'bottle',
  period: 1,
  lengths: [1, 4, 5, 40, 179, 181, 620],
  pauses: [0, 0, 0, 60, 179, 180, 4000],
  readings: fc.record({
    remainingMl: fc.constantFrom(120, 111, 100, 60, null),
    flowMlMin: fc.constantFrom(0, 0, 6.5, 9, null),
  }),
};

/** A sensor's packets: steady phases of lengths near each rule's edge, with pauses and counter restarts between. */
function streams({ kind, period, lengths, pauses, readings }) {
  const phase = fc.record({
    readings,
    length: fc.constantFrom(...lengths),
    pause: fc.constantFrom(...pauses),
    restart: fc.nat(7),
  });
  return fc.array(phase, { minLength: 4, maxLength: 16, size: 'max' }).map((phases) => {
    let [seq, ts] = [0, at('00:00') / 1000];
    return phases.flatMap(({ readings, length, pause, restart }) => {
      ts += pause;
      if (restart === 7) seq = 0;
      // No sensor starts again within a few seconds.
      if (seq === 0) ts += 10;
      return Array.from({ length }, () =>
        readPacket(kind, { ...readings, seq: (seq += 1), ts: (ts += period) }),
      );
    });
  });
}

/** The packets cut into pieces, some of them repeated, then shuffled and sent one or two pieces at a time. */
function deliver(packets, cuts) {
  const edges = cuts.map(({ edge }) => edge % packets.length).sort((a, b) => a - b);
  const pieces = cuts
    .flatMap(({ turns, extra }, index) =>
      turns.map((turn) => ({
        turn,
        piece: packets.slice(index && edges[index], (edges[index + 1] ?? Infinity) + extra),
      })),
    )
    .filter(({ piece }) => piece.length > 0)
    .sort((a, b) => a.turn - b.turn);
  const batches = [];
  for (const { turn, piece } of pieces)
    batches.push(turn % 4 === 1 ? [...piece, ...(batches.pop() ?? [])].reverse() : piece);
  return batches;
}

const schedules = fc.array(
  fc.noBias(
    fc.record({
      edge: fc.nat(),
      extra: fc.nat(1),
      turns: fc.array(fc.nat(999), { minLength: 1, maxLength: 2 }),
    }),
  ),
  { minLength: 2, maxLength: 14, size: 'max' },
);

const CHANGING_LIMITS = [
  [at('00:40'), 'heartRate', { low: 100, high: 160 }],
  [at('01:00'), 'position', { enabled: false }],
  [at('01:10'), 'position', { enabled: true }],
];

async function outcomeOf(batches, limits = []) {
  const phone = await openNursery();
  for (const change of limits) await phone.setLimit(...change);
  phone.store.clock.now += 100 * HOUR;
  let stored = 0;
  for (const batch of batches) stored += (await phone.backfill(batch)).stored;
  const feeds = await phone.feeds();
  const records = [...feeds, ...(await phone.sleeps()), ...(await phone.alerts())];
  return {
    stored,
    samples: (await phone.samples()).map((sample) => ({ ...sample, seq: sample.seq % 1e10 })),
    records: records.map((record) => ({ ...record, updatedAt: 0 })),
    flows: JSON.stringify(
      await Promise.all(feeds.map((feed) => phone.store.read((db) => readFlow(db, feed)))),
    ),
  };
}

test.each([BODY, BOTTLE])(
  '$kind packets give the same result in any order, batch size and repeats',
  (sensor) =>
    fc.assert(
      fc.asyncProperty(streams(sensor), schedules, async (packets, cuts) => {
        const inOrder = await outcomeOf([packets], CHANGING_LIMITS);
        expect(inOrder.stored).toBe(packets.length);
        expect(await outcomeOf(deliver(packets, cuts), CHANGING_LIMITS)).toEqual(inOrder);
      }),
      { seed: 7, numRuns, endOnFailure: true },
    ),
);

test('hearing some of them live changes only how their events rang', () => {
  const unrung = ({ records }) =>
    records.map(({ id, firings, firedAt, missed, ...rest }) => JSON.stringify(rest)).sort();
  const someLive = (batch, index) =>
    index % 2 ? batch : batch.map((packet) => ({ ...packet, heardAt: packet.ts * 1000 }));
  return fc.assert(
    fc.asyncProperty(streams(BODY), schedules, async (packets, cuts) => {
      expect(unrung(await outcomeOf(deliver(packets, cuts).map(someLive)))).toEqual(
        unrung(await outcomeOf([packets])),
      );
    }),
    { seed: 8, numRuns, endOnFailure: true },
  );
});
