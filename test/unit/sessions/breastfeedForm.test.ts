import { breastfeedSchema } from '@/lib/feeding/breastfeedForm';
import { setZone } from '../../support/zone';

const span = (start, end) => ({ startAt: Date.parse(start), endAt: Date.parse(end) });

/** The saved span, or each refused field with its message. */
function submit(minutes, start, { now = '2026-11-02T18:00Z', stored } = {}) {
  const [day, time] = start?.split(' ') ?? [];
  const schema = breastfeedSchema('2026-01-01', Date.parse(now), stored);
  const { data, error } = schema.safeParse({ minutes, start: start && { day, time } });
  return data ?? error.issues.map(({ path, message }) => `${path}: ${message}`).join('\n');
}

beforeEach(() => setZone('America/Chicago'));

test('a feed that has just ended counts back from now, also in the repeated hour', () => {
  expect(submit('20', null, { now: '2026-11-01T07:40Z' })).toEqual(
    span('2026-11-01T07:20Z', '2026-11-01T07:40Z'),
  );
});

test('a start in the repeated hour is the earlier one, and the feed keeps its length', () => {
  expect(submit('20', '2026-11-01 01:50')).toEqual(span('2026-11-01T06:50Z', '2026-11-01T07:10Z'));
});

test('a start in the skipped hour moves forward', () => {
  expect(submit('20', '2026-03-08 02:30')).toEqual(span('2026-03-08T03:30-05:00', '2026-03-08T03:50-05:00'));
});

test('an edit leaves alone what was not touched', () => {
  const stored = span('2026-11-01T07:20:10Z', '2026-11-01T07:27:40Z');
  expect(submit('8', null, { stored })).toEqual(stored);
  expect(submit('10', null, { stored })).toEqual(span('2026-11-01T07:20:10Z', '2026-11-01T07:30:10Z'));
});

test.each([
  ['', null, /^minutes: Enter from 1 to 240/],
  ['0', null, /^minutes/],
  ['241', null, /^minutes/],
  ['1,2,3', null, /^minutes/],
  ['20', '2025-12-31 23:59', /^start: That is before the birth date/],
  ['20', '2026-11-02 12:01', /^start: That is in the future/],
  ['20', '2026-11-02 11:41', /^start: That feed would end in the future/],
])('%j minutes from %s is refused', (minutes, start, message) => {
  expect(submit(minutes, start)).toMatch(message);
});
