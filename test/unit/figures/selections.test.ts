import { composeReport } from '@/components/document';
import { createFormat } from '@/lib/format';
import { REPORT_SECTIONS } from '@/lib/records';
import { readRangeContents } from '@/services/figures';
import { placeEntry, saveRecord } from '@/services/store';
import { playRecording } from '../../../dev/recording';
import { simulateBaby } from '../../sim/baby';
import { differences, numbersOf, plainNumbers } from '../../support/plainFigures';
import { recorded } from '../../support/recorded';

// These days hold a long gap, an alert, a measurement and a part day.
const NOW = '2026-12-30T14:52';
const RANGE = { from: '2026-12-27', to: '2026-12-30' };
const simulate = (seed) => [
  ...simulateBaby({
    seed,
    birthDate: '2026-09-14',
    sex: 'female',
    from: Date.parse('2026-12-27T12:00'),
    to: Date.parse(NOW),
    bottlePacketsFrom: Date.parse('2026-12-30T12:00'),
  }),
];

const TABLES = {
  growth: ['measurements'],
  feeding: ['feeds'],
  sleep: ['sleeps', 'stage_days'],
  vitals: [
    'vital_days',
    'vital_months',
    'alert_rules',
    'alert_events',
    'acknowledgements',
    'samples',
    'streams',
  ],
};

/** What a line says of these sections. A body packet belongs to two. */
function partOf(line, sections) {
  const ifChecked = (section, value) => (sections.includes(section) ? value : undefined);
  if (line.type === 'baby') return line;
  if (line.type !== 'body')
    return ifChecked({ rule: 'vitals', measurement: 'growth' }[line.type] ?? 'feeding', line);
  const { type, seq, ts, stage, ...vitals } = line;
  const packet = { type, seq, ts, stage: ifChecked('sleep', stage), ...ifChecked('vitals', vitals) };
  return ifChecked('sleep', packet) ?? ifChecked('vitals', packet);
}

async function compose({ store, baby }, sections) {
  const tables = new Set();
  const { html } = await composeReport(
    { read: (job) => store.read(job, tables) },
    {
      baby,
      choice: { ...RANGE, sections, earlierGrowth: true, question: '' },
      format: createFormat({ units: 'metric', locale: 'en-GB' }),
      paper: 'a4',
      now: store.clock.now,
      timeZone: 'Europe/Berlin',
      fonts: { regular: '', bold: '', display: '' },
    },
  );
  return { html, tables };
}

let lines, family;

beforeAll(async () => {
  lines = simulate(1);
  family = await recorded(lines, { now: NOW });
  await playRecording(family.store, simulate(2), { babyId: 'twin' });
  const babyId = family.baby.id;
  await family.store.write(async (tx) => {
    await saveRecord(tx, 'note', {
      id: 'note',
      babyId,
      text: 'Rash on arm',
      photoIds: [],
      createdAt: tx.now,
    });
    await placeEntry(tx, 'invite', {
      id: babyId,
      babyId,
      code: 'K7M2QX',
      ownerId: 'server',
      updatedAt: tx.now,
    });
  });
});

const SELECTIONS = Array.from({ length: 15 }, (_, index) => [
  REPORT_SECTIONS.filter((_, bit) => (index + 1) & (1 << bit)),
]);

it.each(SELECTIONS)(
  'a report of %j is the same bytes without any other data, and queries only its own tables',
  async (sections) => {
    const alone = await recorded(
      lines.flatMap((line) => partOf(line, sections) ?? []),
      { now: NOW },
    );
    const { html, tables } = await compose(family, sections);
    expect(html === (await compose(alone, sections)).html).toBe(true);
    expect(tables).toEqual(new Set(sections.flatMap((section) => TABLES[section])));
  },
);

it('names the due date of a baby whose age is corrected', async () => {
  const htmlFor = async (dueDate) =>
    (await compose({ ...family, baby: { ...family.baby, dueDate } }, ['growth'])).html;
  expect(await htmlFor('2026-11-02')).toMatch(/due 2\sNov\s2026/);
  expect(await htmlFor('2026-10-05')).not.toMatch(/due 5\sOct/);
});

it('gives the numbers that the raw rows give', async () => {
  const { store, baby, figures } = family;
  const plain = await store.read((db) => plainNumbers(db, baby, RANGE, store.clock.now));
  expect(differences(numbersOf(await figures(RANGE.from, RANGE.to)), plain)).toEqual([]);
});

it('tells the section cards what the report will hold', async () => {
  const contentsOf = ({ frame }) => family.store.read((db) => readRangeContents(db, family.baby.id, frame));
  const figures = await family.figures(RANGE.from, RANGE.to);
  expect(await contentsOf(figures)).toEqual({
    growth: { entries: 1, latest: '2026-12-28' },
    feeding: { feeds: figures.feeding.whole.stats.totals.feeds, days: 4 },
    sleep: { sessions: figures.sleep.sessions, days: 3 },
    vitals: { tracked: figures.vitals.coverage.share, alerts: 1 },
  });
  expect(await contentsOf(await family.figures('2026-11-01', '2026-11-30'))).toEqual({
    growth: null,
    feeding: null,
    sleep: null,
    vitals: null,
  });
});
