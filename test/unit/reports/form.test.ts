import { reportFileName } from '@/lib/reportFileName';
import { checkReportForm, openingForm } from '@/lib/reportForm';

const week = { from: '2026-06-01', to: '2026-06-07' };
const facts = { today: '2026-06-15', birthDate: '2026-05-01' };

test.each([
  ['Mira', 'Mira'],
  ['Злата', 'Злата'],
  ['小雨', '小雨'],
  ['Zoë <Jo> & A/B', 'Zoë Jo & A B'],
  ['../../Mira [1]\n100%?', 'Mira 1 100'],
  ['???', 'Pipit'],
])('the report of %j is filed under %j', (name, filed) => {
  expect(reportFileName(name, week)).toBe(`${filed} 2026-06-01 to 2026-06-07.pdf`);
});

test('the longest name still fits a file system', () => {
  expect(Buffer.byteLength(reportFileName('𠮷'.repeat(60), week))).toBeLessThanOrEqual(255);
});

test('the first report is of the last 14 days, with all four sections', () => {
  expect(checkReportForm(openingForm(null, facts.today), facts).choice).toEqual({
    from: '2026-06-02',
    to: '2026-06-15',
    sections: ['growth', 'feeding', 'sleep', 'vitals'],
    earlierGrowth: false,
    question: '',
  });
});

test('a question stays for the day on which it was printed, and until then', () => {
  const last = { range: 'days7', sections: ['sleep'], earlierGrowth: false, question: 'Enough? ' };
  const made = (day, question = 'Enough?') => ({ question, createdAt: new Date(2026, 5, day, 9).getTime() });
  expect(openingForm(last, facts.today, made(15))).toEqual(last);
  expect(openingForm(last, facts.today, made(1, 'Another'))).toEqual(last);
  expect(openingForm(last, facts.today, made(14))).toEqual({ ...last, question: '' });
});
