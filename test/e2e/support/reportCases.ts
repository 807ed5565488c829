import { readFileSync } from 'node:fs';
import { range } from 'd3-array';
import { composeReport } from '@/components/document';
import { DAY, dayOf, dayStart, HOUR, lastDays, MINUTE, phoneTimeZone, shiftDay } from '@/lib/days';
import { createFormat } from '@/lib/format';
import { REPORT_SECTIONS } from '@/lib/records';
import { parseRecording, playRecording } from '../../../dev/recording';
import { readReportFonts } from '../../../dev/reportFonts';
import { simulateBaby } from '../../sim/baby';
import { sharedPath } from '../../support/sharedData';
import { openTestStore } from '../../support/store';

const NOW = Date.parse('2027-01-07T14:52:00+01:00');
const TODAY = '2027-01-07';
const fonts = readReportFonts();
const played = new Map();

/** Plays a case's `lines` through the app's own ingest and store, once, and makes its report. */
export async function reportOf(
  { lines, zone = 'Europe/Berlin', now = NOW, units = 'metric', name, ...rest },
  paper = 'a4',
) {
  const { incomplete, ended, ...chosen } = rest;
  const zoneBefore = phoneTimeZone();
  process.env.TZ = zone;
  try {
    if (!played.has(lines)) {
      const store = await openTestStore({ now });
      played.set(lines, { store, ...(await playRecording(store, lines(), { ended })) });
    }
    const { store, baby, range: recorded } = played.get(lines);
    const usual = {
      ...(ended ? recorded : lastDays(30, dayOf(now))),
      sections: REPORT_SECTIONS,
      earlierGrowth: false,
      question: '',
    };
    return await composeReport(store, {
      baby: { ...baby, name: name ?? baby.name },
      choice: { ...usual, ...chosen },
      format: createFormat({ units, locale: units === 'metric' ? 'en-GB' : 'en-US' }),
      timeZone: zone,
      paper,
      now,
      fonts,
      incomplete,
    });
  } finally {
    process.env.TZ = zoneBefore;
  }
}

const iso = (instant) => new Date(instant).toISOString();

export const girl = (birthDate = '2026-09-14', more = {}) => ({
  type: 'baby',
  name: 'Mira',
  sex: 'female',
  birthDate,
  ...more,
});

/** A quarter of an hour's feed. A time without an offset is in the case's zone. */
export const bottle = (time, suckedMl) => ({
  type: 'feed',
  source: 'bottle',
  startAt: iso(time),
  endAt: iso(+new Date(time) + 15 * MINUTE),
  suckedMl,
});

export const body = (time, readings) => {
  const ts = +new Date(time) / 1000;
  return { type: 'body', seq: Math.floor(ts / 60), ts, ...readings };
};

const simulated = (options) =>
  simulateBaby({
    seed: 7,
    sex: 'female',
    birthDate: '2026-09-14',
    from: 0,
    to: NOW,
    bottlePacketsFrom: Infinity,
    ...options,
  });

/** All of four months, but the body sensor's packets only for the last of them. */
function* month() {
  const since = dayStart('2026-12-08') / 1000;
  for (const line of simulated()) if (line.type !== 'body' || line.ts >= since) yield line;
}

/** A day in every five weeks, for a child born ten weeks early. */
function* fiveYears() {
  const birthDate = '2022-01-08';
  yield girl(birthDate, { dueDate: '2022-03-19' });
  for (const age of range(5, 1826, 35)) {
    const date = shiftDay(birthDate, age);
    const from = dayStart(date);
    for (const line of simulated({
      seed: age,
      calm: age > 200,
      birthDate: shiftDay(date, -Math.min(age, 150 + (age % 170))),
      from,
      to: Math.min(NOW, from + DAY),
    })) {
      if (line.type === 'body') yield { ...line, seq: Math.floor(line.ts / 60) };
      else if (line.type === 'feed') yield line;
    }
    const years = Math.sqrt(age / 365);
    yield {
      type: 'measurement',
      date,
      weightKg: 0.8 + 7.6 * years,
      heightCm: 38 + 32 * years,
      headCm: 51 - 24 / (1 + age / 100),
    };
  }
}

const ALARMING = [{ hr: 195 }, { hr: 82 }, { spo2: 88 }, { tempC: 38.4 }, { pos: 'prone' }];

function* manyAlerts() {
  yield girl();
  for (const episode of range(200)) {
    const length = 2 + (episode % 7);
    for (const minute of range(-3, length + 4)) {
      const outside = minute >= 0 && minute < length && ALARMING[episode % ALARMING.length];
      const at = dayStart('2026-12-09') + HOUR + episode * 3.5 * HOUR + minute * MINUTE;
      yield body(at, { hr: 130 + minute, tempC: 36.6, spo2: 98, pos: 'back', ...outside });
    }
  }
}

const manyMeasurements = () => [
  girl(),
  ...range(60).map((day) => ({
    type: 'measurement',
    date: shiftDay(TODAY, day - 59),
    weightKg: 4.9 + day * 0.022,
    heightCm: 56.5 + day * 0.09,
    headCm: 38 + day * 0.04,
  })),
];

const recording = (file) => () => parseRecording(readFileSync(sharedPath(file), 'utf8')).lines;
const nothing = () => [girl()];
const filled = (text, length) => text.repeat(length).slice(0, length);

const QUESTION =
  'Mira has woken twice most nights since Christmas and takes an extra bottle after midnight. Should we offer more in the evening?';
const wordy = {
  name: 'Wilhelmina-Maximiliana Featherstonehaugh Montgomery-Wellwood',
  question: filled(`${QUESTION} `, 280),
  incomplete: true,
  earlierGrowth: true,
};

/** Reports that are hard to lay out, each with the fewest and the most pages that it may have. */
export const REPORT_CASES = {
  empty: { lines: nothing, pages: [1, 1] },
  'one reading': {
    lines: () => [girl(), body(NOW - HOUR, { hr: 128, tempC: 36.4, spo2: 97, pos: 'back' })],
    pages: [3, 3],
  },
  'one day': { lines: month, from: '2027-01-04', to: '2027-01-04', pages: [5, 6] },
  'a week without alerts': { lines: month, ...lastDays(7, '2026-12-20'), pages: [6, 6] },
  '30 days': { lines: month, earlierGrowth: true, question: QUESTION, pages: [6, 6] },
  '13 weeks': { lines: month, ...lastDays(91, TODAY), pages: [6, 6] },
  'five years': { lines: fiveYears, from: '2022-01-08', pages: [6, 6] },
  '200 alerts': { lines: manyAlerts, pages: [3, 3] },
  '60 measurements': { lines: manyMeasurements, ...lastDays(60, TODAY), pages: [2, 2] },
  '60 measurements alone': {
    lines: manyMeasurements,
    ...lastDays(60, TODAY),
    sections: ['growth'],
    pages: [2, 2],
  },
  'breastfeeds only': {
    lines: () =>
      [...simulated({ from: dayStart('2026-12-09') })].filter(
        (line) => line.type === 'baby' || line.source === 'breast',
      ),
    pages: [2, 2],
  },
  'the longest name and question': { lines: month, ...wordy, pages: [6, 6] },
  'the longest in Chinese': {
    lines: month,
    ...wordy,
    name: filled('小雨', 60),
    question: filled('她晚上醒来两次，需要加奶吗？', 280),
    pages: [6, 6],
  },
  imperial: { lines: month, units: 'imperial', ...lastDays(45, TODAY), earlierGrowth: true, pages: [6, 6] },
  'without vitals': { lines: month, sections: ['growth', 'feeding', 'sleep'], pages: [4, 5] },
  ...Object.fromEntries(
    REPORT_SECTIONS.flatMap((section) => [
      [
        `${section} alone`,
        {
          lines: month,
          ...lastDays(14, TODAY),
          sections: [section],
          pages: [1, section === 'vitals' ? 2 : 1],
        },
      ],
      [`${section} alone, wordy`, { lines: month, ...wordy, sections: [section], pages: [1, 3] }],
    ]),
  ),
};

export const REAL_CASES = {
  'the real year': { lines: recording('real/year.jsonl'), zone: 'UTC', ended: true, pages: [4, 5] },
  'the real night': {
    lines: recording('real/night.jsonl'),
    zone: 'Europe/London',
    ended: true,
    pages: [4, 4],
  },
};
