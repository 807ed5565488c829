import { parseRecording } from '../../../dev/recording';
import { instantOf } from '../../../dev/recording/lines';
import { babyLine, bottleFeed, sleep } from '../../support/recorded';

const textOf = (...lines) =>
  lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line))).join('\n');
const feed = bottleFeed('2026-06-10T08:00:00+02:00', 90);
const rule = { type: 'rule', metric: 'heartRate', enabled: true };

it.each([
  ['{"type":"body","seq":1,', 'it is not JSON'],
  ['[1, 2]', 'each line must be one JSON object'],
  ['null', 'each line must be one JSON object'],
  [{ type: 'nappy' }, 'type must be one of baby, rule, feed, sleep, measurement, body, bottle'],
  [babyLine(), 'a recording can hold only one baby'],
  [{ ...feed, suckedMl: '90' }, 'suckedMl must be a number (it is "90")'],
  [{ ...feed, suckedMl: -5 }, 'suckedMl cannot be negative'],
  [{ ...feed, startAt: '10.06.2026 08:00' }, 'startAt must be a time like'],
  [{ ...feed, endAt: '2026-06-10T07:00:00+02:00' }, 'endAt is before startAt'],
  [
    { ...sleep(feed.startAt, feed.endAt), deepMin: undefined },
    'deepMin must be a whole number of minutes (it is missing)',
  ],
  [{ ...rule, low: 180, high: 120 }, 'low must be under the high limit'],
  [{ ...rule, high: 400 }, 'high must be from 40 to 250'],
  [{ type: 'measurement', date: '2026-02-30', weightKg: 5 }, 'date must be a date like'],
  [{ type: 'measurement', date: '2026-01-01', weight: 4.2 }, 'a measurement needs at least one of weightKg'],
  [{ type: 'measurement', date: '2026-01-01', weightKg: 4200 }, 'weightKg 4200 is too far from'],
  [{ type: 'measurement', date: '2025-01-01', weightKg: 4.2 }, 'date 2025-01-01 is before the birth'],
  [{ type: 'body', seq: 1, ts: 1796860800000 }, 'ts must be seconds since 1970'],
])('names the line and the cause of %j', (line, cause) => {
  expect(() => parseRecording(textOf(babyLine(), '', feed, line, feed))).toThrow(
    `Cannot read line 4: ${cause}`,
  );
});

it.each([
  ['', 'The recording is empty'],
  [feed, 'line 1: a recording must begin with a line of type "baby"'],
  [babyLine({ timeZone: 'Mars/Olympus' }), 'line 1: timeZone must be a zone like'],
  [babyLine({ name: 'M'.repeat(61) }), 'line 1: name can have at most 60 characters'],
])('refuses a recording that begins with %j', (line, message) => {
  expect(() => parseRecording(textOf(line))).toThrow(message);
});

it('reads a file as Windows saves it', () => {
  const text = textOf(babyLine(), feed, '');
  expect(parseRecording(`\ufeff${text.replaceAll('\n', ' \r\n')}`).lines).toEqual([babyLine(), feed]);
});

it('keeps a packet with a bad reading, and drops one without seq, as a phone does', () => {
  const packet = { type: 'body', seq: 1, ts: 1796860800, hr: 255 };
  expect(parseRecording(textOf(babyLine(), packet, { ...packet, seq: undefined }))).toMatchObject({
    lines: [babyLine(), packet],
    dropped: [3],
  });
});

it.each(['2026-06-10 08:00:00+02:00', '2026-06-10T08:00:00+0200', '2026-06-10T06:00Z', '2026-06-10T08:00'])(
  'reads the time %s',
  (startAt) => {
    const [, line] = parseRecording(textOf(babyLine(), { ...feed, source: ' Bottle', startAt })).lines;
    expect([line.source, instantOf(line.startAt)]).toEqual(['bottle', Date.parse('2026-06-10T06:00:00Z')]);
  },
);
