import { confirmNameForm, joinForm, newAccountForm } from '@/lib/accountForms';
import { newBabyForm } from '@/lib/babyForm';
import { createFormat } from '@/lib/format';
import { BLANK_MEASURES } from '@/lib/growth/form';
import { startingName } from '@/lib/names';

const problems = (shape, typed) =>
  (shape.safeParse(typed).error?.issues ?? []).map(({ path, message }) => `${path.join('.')}: ${message}`);

describe('a new baby', () => {
  const form = (units = 'metric') =>
    newBabyForm('2026-06-15', createFormat({ units, locale: 'en-GB', uses24hourClock: true }));
  const typed = ({ measures = {}, ...details }) => ({
    ...{ name: ' Mira ', birthDate: '2026-05-01', sex: 'female', dueDate: null, ...details },
    measures: { ...BLANK_MEASURES, ...measures },
  });

  test('a birth weight in pounds and ounces is stored to the gram, and blanks stay null', () => {
    expect(form('imperial').parse(typed({ measures: { weightKg: '7', ounces: '11.5' } }))).toEqual({
      details: { name: 'Mira', birthDate: '2026-05-01', sex: 'female', dueDate: null },
      atBirth: { weightKg: 3.501, heightCm: null, headCm: null },
    });
  });

  test('a very small birth weight is taken once the due date explains it', () => {
    const measures = { weightKg: '0,9' };
    expect(problems(form(), typed({ measures }))).toEqual([
      expect.stringMatching(/^measures.weightKg/),
      expect.stringMatching(/^dueDate: Born early/),
    ]);
    expect(form().parse(typed({ measures, dueDate: '2026-07-31' })).atBirth.weightKg).toBe(0.9);
  });

  test.each([
    [{ name: '  ' }, /^name: Enter/],
    [{ name: 'x'.repeat(61) }, /^name: .*60 characters/],
    [{ birthDate: null, dueDate: '2026-05-01' }, /^birthDate: Choose/],
    [{ birthDate: '2026-06-16' }, /^birthDate: .*future/],
    [{ birthDate: '0026-05-01' }, /^birthDate: .*Check the year/],
    [{ birthDate: '20266-05-01' }, /^birthDate: .*Check the year/],
    [{ sex: null }, /^sex: Choose/],
    [{ dueDate: '2027-05-01' }, /^dueDate: /],
    [{ dueDate: '2026-03-01' }, /^dueDate: /],
  ])('%j is refused with its cause', (details, message) => {
    expect(problems(form(), typed(details))).toEqual([expect.stringMatching(message)]);
  });
});

test('an email address is tidied, and a password is left as typed', () => {
  expect(
    newAccountForm.parse({ displayName: 'Anna', email: ' Anna+baby@Example.com ', password: ' 123456 ' }),
  ).toEqual({
    displayName: 'Anna',
    email: 'anna+baby@example.com',
    password: ' 123456 ',
  });
});

test('a code that cannot be right never reaches the server', () => {
  expect(joinForm.parse({ code: ' gr3-n nw' })).toEqual({ code: 'GR3NNW' });
  expect(problems(joinForm, { code: 'GR3 NN' })[0]).toMatch(/6 letters and digits/);
  expect(problems(joinForm, { code: 'GR3 NN0' })[0]).toMatch(/never in a code/);
});

test.each([
  ['Zoë', 'zoe\u0308 ', true],
  ['D’Arcy', "D'Arcy", true],
  ['小雨', '小雨', true],
  ['Zoë', 'Zoe', false],
  ['Mira', '', false],
])('deleting %s after typing %j: %s', (name, typed, allowed) => {
  expect(confirmNameForm(name).safeParse({ name: typed }).success).toBe(allowed);
});

test('someone who signed in by link is named after their address', () => {
  expect(startingName({ displayName: null, email: 'sam.lee+baby@example.com' })).toBe('Sam');
  expect(startingName({ displayName: 'Grandpa', email: 'sam@example.com' })).toBe('Grandpa');
  expect(startingName({ email: `${'a'.repeat(64)}@example.com` })).toHaveLength(60);
});
