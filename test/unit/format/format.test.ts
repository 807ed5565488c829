import { createFormat } from '@/lib/format';

const british = createFormat({ units: 'metric', locale: 'en-GB' });
const american = createFormat({ units: 'imperial', locale: 'en-US' });
const german = createFormat({ units: 'metric', locale: 'en-DE' });
const at = (local) => new Date(local).getTime();

describe('quantities', () => {
  test.each([
    ['weightKg', 6.2, '6.20 kg', '13 lb 10.7 oz'],
    ['weightKg', 3.628, '3.63 kg', '8 lb 0 oz'],
    ['weightKg', 3.505, '3.51 kg', '7 lb 11.6 oz'],
    ['heightCm', 51.44, '51.4 cm', '20.25 in'],
    ['volume', 90, '90 ml', '3.0 fl oz'],
    ['volume', 105, '105 ml', '3.6 fl oz'],
    ['volume', 8595, '8,595 ml', '290.6 fl oz'],
    ['flow', 8.3, '8.3 ml/min', '0.28 fl oz/min'],
    ['skinTemp', 36.5, '36.5 °C', '97.7 °F'],
    ['spo2', 90, '90%', '90%'],
    ['score', 77.5, '78 of 100', '78 of 100'],
    ['duration', 69, '1 h 09 min', '1 h 09 min'],
    ['duration', 59.6, '1 h 00 min', '1 h 00 min'],
    ['duration', 0, '0 min', '0 min'],
  ])('%s %d', (kind, value, metric, imperial) => {
    expect([british.quantity(kind, value), american.quantity(kind, value)]).toEqual([metric, imperial]);
  });

  test('a cell drops its unit only where the heading makes it clear', () => {
    expect(british.value('weightKg', 6.2)).toBe('6.20');
    expect(british.value('duration', 828)).toBe('13 h 48');
    expect(british.value('duration', 22)).toBe('22 min');
    expect(american.value('weightKg', 3.501)).toBe('7 lb 11.5 oz');
  });

  test('a change has a sign, and takes no temperature offset', () => {
    expect(british.change('weightKg', 0.28)).toBe('+0.28 kg');
    expect(british.change('weightGain', -0.07)).toBe('−70 g');
    expect(british.change('duration', -67)).toBe('−67 min');
    expect(british.change('score', -1)).toBe('−1 point');
    expect(british.change('skinTemp', -0.04)).toBe('No change');
    expect(british.changeValue('skinTemp', -0.04)).toBe('0.0');
    expect(american.change('skinTemp', 0.5)).toBe('+0.9 °F');
    expect(american.change('weightKg', 0.28)).toBe('+9.9 oz');
  });

  test('a large change moves up a unit', () => {
    expect(british.change('duration', -235)).toBe('−3 h 55 min');
    expect(british.change('weightGain', 2.99)).toBe('+2.99 kg');
    expect(american.change('weightKg', 5.194)).toBe('+11 lb 7.2 oz');
  });

  test('a change agrees with the two values shown beside it', () => {
    expect(british.changeBetween('score', 76.4, 76.6)).toBe('+1 point');
    expect(british.changeBetween('heartRate', 130.6, 131.4)).toBe('No change');
  });

  test('numbers follow the region, and a field is never filled with a thousands mark', () => {
    expect(german.quantity('weightKg', 4.25)).toBe('4,25 kg');
    expect(german.editable('weightKg', 3.501)).toBe('3,501');
    expect(german.editable('minutes', 1200)).toBe('1200');
  });

  test('only none is 0% and only all is 100%', () => {
    expect([0, 0.001, 0.95, 0.999, 1].map(british.percent)).toEqual(['0%', '<1%', '95%', '>99%', '100%']);
  });

  test('a percentile is never 0th or 100th', () => {
    expect([0, 0.99, 1, 2, 3, 11, 12, 13, 21, 52, 71.05, 99, 99.01].map(british.ordinal).join()).toBe(
      'below 1st,below 1st,1st,2nd,3rd,11th,12th,13th,21st,52nd,71st,99th,above 99th',
    );
  });
});

describe('dates', () => {
  test.each([
    ['2026-12-09', '2027-01-07', '9 Dec 2026 – 7 Jan 2027', 'Dec 9, 2026 – Jan 7, 2027'],
    ['2026-09-13', '2026-11-11', '13 Sep – 11 Nov 2026', 'Sep 13 – Nov 11, 2026'],
    ['2026-12-09', '2026-12-23', '9 – 23 Dec 2026', 'Dec 9 – 23, 2026'],
    ['2026-12-09', '2026-12-09', '9 Dec 2026', 'Dec 9, 2026'],
  ])('%s to %s', (from, to, dayFirst, monthFirst) => {
    expect([british.range(from, to), american.range(from, to)]).toEqual([dayFirst, monthFirst]);
  });

  test("the clock is the phone's choice, or else the locale's habit", () => {
    const chosen = createFormat({ units: 'imperial', locale: 'en-US', uses24hourClock: true });
    const times = [british, american, chosen].map((format) => format.time(at('2027-01-07T14:52')));
    expect(times).toEqual(['14:52', '2:52 pm', '14:52']);
    expect(american.timeRange(at('2027-01-07T13:05'), at('2027-01-07T14:14'))).toBe('1:05 – 2:14 pm');
    expect(american.timeRange(at('2027-01-07T11:05'), at('2027-01-07T14:14'))).toBe('11:05 am – 2:14 pm');
    expect([0, 18, 24].map(british.hour)).toEqual(['00:00', '18:00', '24:00']);
    expect([0, 18, 24].map(american.hour)).toEqual(['12 am', '6 pm', '12 am']);
  });

  test('a day is named from today, with its year once that differs', () => {
    const names = ['2027-01-07', '2027-01-06', '2027-01-05', '2026-12-29'].map((day) =>
      british.relativeDay(day, at('2027-01-07T00:10')),
    );
    expect(names).toEqual(['Today', 'Yesterday', 'Tue 5 Jan', 'Tue 29 Dec 2026']);
  });

  test("a reading's age is never negative", () => {
    expect([-45e3, 20e3, 299e3, 7.3e6, 9e7].map(british.ago).join()).toBe(
      '0 s ago,20 s ago,4 min ago,2 h ago,1 day ago',
    );
  });
});

test.each([
  ['2026-09-14', '2027-01-07', '3 months 24 days', '16 weeks', '16 w 3 d'],
  ['2026-09-14', '2026-09-14', 'Newborn', 'Newborn', 'Birth'],
  ['2026-09-14', '2026-09-15', '1 day', '1 day', '0 w 1 d'],
  ['2026-01-31', '2026-02-28', '1 month', '4 weeks', '4 w 0 d'],
  ['2026-01-31', '2026-03-30', '1 month 30 days', '8 weeks', '8 w 2 d'],
  ['2026-01-10', '2026-11-12', '10 months 2 days', '10 months', '10 mo 2 d'],
  ['2024-02-29', '2026-05-30', '2 years 3 months', '2 years', '2 y 3 mo'],
])('born %s, on %s', (birth, day, ...words) => {
  expect([british.age(birth, day), british.ageBrief(birth, day), british.ageShort(birth, day)]).toEqual(
    words,
  );
});
