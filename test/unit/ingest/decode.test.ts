import fc from 'fast-check';
import { decodePacket, sampleOf } from '@/lib/packets';

const BODY = {
  seq: 812,
  ts: 1718000000,
  hr: 128,
  tempC: 36.4,
  spo2: 97,
  pos: 'back',
  stage: 'light',
  bat: 74,
};
const body = (changes) => decodePacket('body', JSON.stringify({ ...BODY, ...changes }));

test('reads both kinds of packet', () => {
  expect(body({})).toEqual({ kind: 'body', ...BODY });
  expect(sampleOf(body({}))).toEqual({
    seq: 812,
    ts: 1718000000,
    heartRate: 128,
    skinTemp: 364,
    spo2: 97,
    position: 0,
    stage: 1,
  });
  const bottle = { seq: 40, ts: 1718000000, remainingMl: 82.5, flowMlMin: 6.1, tempC: 37 };
  expect(decodePacket('bottle', JSON.stringify(bottle))).toEqual({ kind: 'bottle', bat: null, ...bottle });
});

test.each([
  ['hr', 0],
  ['hr', 255],
  ['hr', 65535],
  ['hr', '128'],
  ['spo2', 0],
  ['spo2', 101],
  ['tempC', -127],
  ['tempC', 85],
  ['pos', 'sideways'],
  ['stage', 2],
  ['bat', 255],
])('%s %p is a missing reading, and the rest of the packet is kept', (field, value) => {
  expect(body({ [field]: value })).toEqual({ kind: 'body', ...BODY, [field]: null });
});

test.each([
  ['hr', 35],
  ['hr', 260],
  ['spo2', 60],
  ['tempC', 28.5],
  ['tempC', 42.6],
])('%s %p is alarming but possible, and is kept', (field, value) => {
  expect(body({ [field]: value })[field]).toBe(value);
});

test.each([
  '',
  '{"seq":812,"ts":17',
  'null',
  '7',
  '[]',
  '{"seq":1}',
  '{"ts":1718000000}',
  '{"seq":1.5,"ts":1}',
  '{"seq":-1,"ts":1}',
  '{"seq":1,"ts":1e999}',
])('drops %p', (text) => expect(decodePacket('body', text)).toBeNull());

test('the limit of 512 is in bytes', () => {
  const room = 512 - JSON.stringify({ ...BODY, note: '' }).length;
  expect(body({ note: 'x'.repeat(room) })).not.toBeNull();
  expect(body({ note: 'x'.repeat(room + 1) })).toBeNull();
  expect(body({ note: 'é'.repeat(room) })).toBeNull();
});

test('no input throws or gives an impossible value', () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.integer({ min: -5, max: 400 }),
    fc.double(),
    fc.constantFrom('prone', 'rem', 'constructor'),
  );
  const fields = Object.fromEntries(
    [...Object.keys(BODY), 'remainingMl', 'flowMlMin'].map((field) => [field, value]),
  );
  const placed = fc.record({ ...fields, seq: fc.nat(), ts: fc.nat() }, { requiredKeys: ['seq', 'ts'] });
  const json = fc
    .oneof(placed, fc.record(fields, { requiredKeys: [] }))
    .map((packet) => JSON.stringify(packet));
  const damaged = fc
    .tuple(json, fc.nat(120), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(([text, cut, noise]) => text.slice(0, cut) + noise + text.slice(cut + 1));
  const possible = {
    hr: [1, 350],
    spo2: [1, 100],
    bat: [0, 100],
    tempC: [0, 100],
    remainingMl: [0, 1000],
    flowMlMin: [0, 1000],
  };
  let kept = 0;
  fc.assert(
    fc.property(
      fc.constantFrom('body', 'bottle'),
      fc.oneof(json, damaged, fc.string({ unit: 'binary' })),
      (kind, text) => {
        const packet = decodePacket(kind, text);
        if (!packet) return true;
        kept += 1;
        const stored = kind === 'body' ? Object.values(sampleOf(packet)) : [packet.seq, packet.ts];
        return (
          stored.every((number) => number === null || (Number.isSafeInteger(number) && number >= 0)) &&
          Object.entries(possible).every(
            ([field, [min, max]]) => (packet[field] ?? min) >= min && (packet[field] ?? min) <= max,
          )
        );
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
  expect(kept).toBeGreaterThan(300);
});
