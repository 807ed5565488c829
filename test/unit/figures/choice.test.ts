import { presetRange, reportChoiceSchema } from '@/lib/report';

const today = '2027-01-07';
const choose = (changes) =>
  reportChoiceSchema(today).safeParse({
    from: '2026-12-09',
    to: today,
    sections: ['growth'],
    earlierGrowth: false,
    question: '',
    ...changes,
  });

it.each([
  [{ from: '2027-01-08' }, 'to', /ends before it starts/],
  [{ to: '2027-01-08' }, 'to', /in the future/],
  [{ from: '2022-01-06' }, 'from', /at most 5 years/],
  [{ from: '2026-02-30' }, 'from', /not a date/],
  [{ to: '07.01.2027' }, 'to', /not a date/],
  [{ sections: [] }, 'sections', /at least one section/],
  [{ question: 'a'.repeat(281) }, 'question', /at most 280 characters/],
])('refuses %j with one message', (changes, field, message) => {
  expect(choose(changes).error.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(message) },
  ]);
});

it('accepts what is at the limits, and tidies it', () => {
  const question = 'a'.repeat(280);
  const { data } = choose({
    from: '2022-01-07',
    sections: ['vitals', 'growth', 'vitals'],
    question: ` ${question}\n`,
  });
  expect(data).toMatchObject({ sections: ['growth', 'vitals'], question });
});

const lastReport = (to, madeOn) => ({ lastReport: { to, createdAt: Date.parse(`${madeOn}T12:00`) } });

it.each([
  ['days7', {}, '2027-01-01'],
  ['days14', {}, '2026-12-25'],
  ['days30', {}, '2026-12-09'],
  ['sinceBirth', {}, '2026-09-14'],
  ['sinceBirth', { birthDate: '2020-03-01' }, '2022-01-07'],
  ['sinceBirth', { birthDate: '2027-01-08' }, today],
  ['sinceLastReport', {}, '2026-12-25'],
  ['sinceLastReport', lastReport('2026-11-11', '2026-11-11'), '2026-11-11'],
  ['sinceLastReport', lastReport('2026-11-11', '2026-11-20'), '2026-11-12'],
  ['sinceLastReport', lastReport(today, today), today],
])('%s with %j starts on %s', (preset, facts, from) => {
  expect(presetRange(preset, { today, birthDate: '2026-09-14', ...facts })).toEqual({ from, to: today });
});
