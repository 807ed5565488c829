import { range } from 'd3-array';
import { createFormat } from '@/lib/format';
import { parseTyped } from '@/lib/typing';
import { fromPoundsAndOunces, paperForRegion, toPoundsAndOunces, unitsForRegion } from '@/lib/units';

test.each(['4,5', '4.5', ' 4.50 ', '04.5', '٤٫٥'])('%j is 4.5', (text) => {
  expect(parseTyped(text)).toBe(4.5);
});

test.each(['4,2,5', '4.2,5', '4 5', '-4', '1e3', '0x10', 'Infinity', '.', 'four'])(
  '%j is no number',
  (text) => {
    expect(parseTyped(text)).toBeNaN();
  },
);

test('a blank field is not zero', () => {
  expect(parseTyped('  ')).toBeNull();
});

test('every tenth and quarter of an ounce comes back as typed', () => {
  const typedOunces = [...range(160).map((n) => n / 10), ...range(64).map((n) => n / 4)];
  const typed = range(50).flatMap((pounds) => typedOunces.map((ounces) => ({ pounds, ounces })));
  expect(typed.map(({ pounds, ounces }) => toPoundsAndOunces(fromPoundsAndOunces(pounds, ounces)))).toEqual(
    typed,
  );
});

test.each([
  ['heightCm', range(1000, 5000).map((n) => n / 100)],
  ['skinTemp', range(860, 1080).map((n) => n / 10)],
])('every imperial %s comes back as typed', (kind, typed) => {
  const format = createFormat({ units: 'imperial', locale: 'en-US' });
  expect(typed.map((value) => parseTyped(format.editable(kind, format.toStored(kind, value))))).toEqual(
    typed,
  );
});

test.each([
  ['US', 'imperial', 'letter'],
  ['CA', 'metric', 'letter'],
  ['GB', 'metric', 'a4'],
  [null, 'metric', 'a4'],
])('region %s starts with %s units and %s paper', (region, units, paper) => {
  expect([unitsForRegion(region), paperForRegion(region)]).toEqual([units, paper]);
});
