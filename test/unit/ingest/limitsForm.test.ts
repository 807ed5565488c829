import { DEFAULT_LIMITS } from '@/lib/alerts';
import { limitsShape, stepLimit, typedLimits } from '@/lib/alerts/form';
import { createFormat } from '@/lib/format';

const formatFor = (units, locale = 'en-GB') => createFormat({ units, locale, uses24hourClock: true });
const [metric, imperial] = [formatFor('metric'), formatFor('imperial')];

/** The limit that would be stored, or the messages that refuse it. */
function enter(vital, fields, format = metric, stored = DEFAULT_LIMITS) {
  const typed = typedLimits(stored, format);
  const { data, error } = limitsShape(stored, format).safeParse({
    ...typed,
    [vital]: { ...typed[vital], ...fields },
  });
  return data?.[vital] ?? error.issues.map((issue) => issue.message).join(' ');
}

test.each([
  ['heartRate', { low: '180', high: '120' }, 'The low limit must be below the high limit.'],
  ['heartRate', { low: '180' }, 'The low limit must be below the high limit.'],
  ['heartRate', { low: '39' }, 'Choose a limit from 40 to 250 bpm.'],
  ['heartRate', { low: '200', high: '251' }, 'Choose a limit from 40 to 250 bpm.'],
  ['heartRate', { high: '160.5' }, 'Enter a whole number.'],
  ['skinTemp', { high: '3,7,8' }, 'Enter a number, such as 35.5.'],
  ['skinTemp', { high: '100.4' }, 'Choose a limit from 30.0 to 42.0 °C.'],
  ['skinTemp', { high: '37.85' }, 'Use one decimal place at most.'],
  ['spo2', { low: '69' }, 'Choose a limit from 70 to 100%.'],
  ['spo2', { low: ' ' }, 'Set a low or a high limit, or switch this alert off.'],
])('%s %j is refused', (vital, fields, message) => {
  expect(enter(vital, fields).replace(/\s/g, ' ')).toBe(message);
});

test.each(['37,8', '37.8', ' 37.80 '])('%p is a limit of 37.8', (high) => {
  expect(enter('skinTemp', { high }, formatFor('metric', 'en-DE'))).toEqual({
    enabled: true,
    low: 35.5,
    high: 37.8,
  });
});

test('the ends of the valid range are allowed, and so is one side alone', () => {
  expect(enter('heartRate', { low: '40', high: '250' })).toMatchObject({ low: 40, high: 250 });
  expect(enter('skinTemp', { low: '86', high: '107.6' }, imperial)).toMatchObject({ low: 30, high: 42 });
  expect(enter('heartRate', { low: '' })).toMatchObject({ low: null, high: 180 });
});

test('every limit typed in °F comes back unchanged, also after a save in metric', () => {
  for (let tenths = 861; tenths <= 1076; tenths += 1) {
    const high = (tenths / 10).toFixed(1);
    const saved = { ...DEFAULT_LIMITS, skinTemp: enter('skinTemp', { low: '86', high }, imperial) };
    expect(enter('skinTemp', {}, metric, saved)).toEqual(saved.skinTemp);
    expect(typedLimits(saved, imperial).skinTemp.high).toBe(high);
  }
});

test.each([
  ['heartRate', 'high', '180', -1, '175'],
  ['heartRate', 'low', '42', -1, '40'],
  ['heartRate', 'high', '250', 1, '250'],
  ['heartRate', 'low', '', 1, '100'],
  ['skinTemp', 'high', '37,9', 1, '38.0'],
  ['skinTemp', 'high', '37.78', 1, '37.9'],
  ['spo2', 'high', '', -1, '100'],
  ['spo2', 'high', '100', 1, ''],
])('%s %s %p steps by %d to %p', (vital, side, text, direction, stepped) => {
  expect(stepLimit(vital, side, text, direction, metric)).toBe(stepped);
});
