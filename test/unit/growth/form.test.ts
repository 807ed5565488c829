import { createFormat } from '@/lib/format';
import { BLANK_MEASURES, measurementSchema, toTypedMeasures } from '@/lib/growth/form';

const metric = createFormat({ units: 'metric', locale: 'en-GB' });
const imperial = createFormat({ units: 'imperial', locale: 'en-US' });
const girl = { sex: 'female', birthDate: '2026-05-01', dueDate: null };

/** The saved values, or each refused field with its message. */
function submit(typed, { date = '2026-05-31', today = '2026-06-15', ...context } = {}) {
  const schema = measurementSchema({ format: metric, baby: girl, ...context }, today);
  const { data, error } = schema.safeParse({ date, measures: { ...BLANK_MEASURES, ...typed } });
  return data ?? error.issues.map(({ path, message }) => `${path.at(-1)}: ${message}`).join('\n');
}

test('a decimal comma is read, and blanks stay null', () => {
  expect(submit({ weightKg: '4,25' })).toEqual({
    date: '2026-05-31',
    weightKg: 4.25,
    heightCm: null,
    headCm: null,
  });
});

test.each([
  [{}, /^weightKg: Enter a weight, length or head/],
  [{ weightKg: '4,2,5' }, /^weightKg: Use digits/],
  [{ weightKg: '4200' }, /^weightKg: .*Did you mean 4.2 kg\?$/],
  [{ weightKg: '425' }, /Did you mean 4.25 kg\?$/],
  [{ heightCm: '535' }, /^heightCm: .*Did you mean 53.5 cm\?$/],
  [{ weightKg: '0' }, /^weightKg: Too low/],
  [{ weightKg: '9'.repeat(400) }, /^weightKg: Too high/],
  [{ heightCm: '36', headCm: '53' }, /^heightCm: Too low.*\nheadCm: Too high/],
])('%j is refused', (typed, message) => {
  expect(submit(typed)).toMatch(message);
});

test('the line is drawn at a z of ±5', () => {
  expect(['2.01', '7.96'].map((weightKg) => submit({ weightKg }).weightKg)).toEqual([2.01, 7.96]);
  expect(submit({ weightKg: '2.0' })).toMatch(/Too low/);
  expect(submit({ weightKg: '8.0' })).toMatch(/Too high/);
});

test('nothing is entered for before birth or for the future', () => {
  expect(submit({ weightKg: '3.4' }, { date: '2026-04-30' })).toBe('date: That is before the birth date.');
  expect(submit({ weightKg: '4.6' }, { date: '2026-06-16' })).toBe('date: That is in the future.');
});

test('outside the tables a true value saves, and grams are still caught', () => {
  const early = { baby: { ...girl, dueDate: '2026-08-01' }, date: '2026-05-01' };
  expect(submit({ weightKg: '0.95' }, early).weightKg).toBe(0.95);
  expect(submit({ weightKg: '950' }, early)).toMatch(/Did you mean 0.95 kg/);
  const older = { date: '2034-05-01', today: '2034-05-01' };
  expect(submit({ weightKg: '45' }, older).weightKg).toBe(45);
  expect(submit({ weightKg: '26000' }, older)).toMatch(/Did you mean 26 kg/);
});

describe('pounds and ounces', () => {
  test('7 lb 11.5 oz stays 3.501 kg through a save in metric', () => {
    const stored = submit({ weightKg: '7', ounces: '11.5' }, { format: imperial });
    const again = submit(toTypedMeasures(stored, metric), { stored });
    expect([stored.weightKg, again.weightKg]).toEqual([3.501, 3.501]);
    expect(toTypedMeasures(again, imperial)).toMatchObject({ weightKg: '7', ounces: '11.5' });
  });

  test('editing one field in imperial rounds no other', () => {
    const stored = { weightKg: 4.2, heightCm: 53.5, headCm: 36.51 };
    const typed = { ...toTypedMeasures(stored, imperial), heightCm: '21.25' };
    expect(submit(typed, { format: imperial, stored })).toMatchObject({ ...stored, heightCm: 53.98 });
    expect(submit({ ...typed, ounces: '5' }, { format: imperial, stored }).weightKg).toBe(4.224);
  });

  test.each([
    [{ weightKg: '7', ounces: '16' }, /^ounces: Ounces must be under 16/],
    [{ weightKg: '7.5', ounces: '3' }, /^weightKg: Use whole pounds/],
    [{ weightKg: '7', ounces: 'x' }, /^ounces: Use digits/],
  ])('%j is refused', (typed, message) => {
    expect(submit(typed, { format: imperial })).toMatch(message);
  });
});
