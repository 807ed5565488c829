import { expect, test } from '@playwright/test';
import { range } from 'd3-array';
import { shiftDay } from '@/lib/days';
import { PAPERS } from '@/lib/paper';
import { hasSharedData } from '../support/sharedData';
import { pdfPages } from './support/printing';
import { body, bottle, girl, REAL_CASES, REPORT_CASES, reportOf } from './support/reportCases';
import { layoutFaults, printedPageCount } from './support/sheets';

// These tests need no app. They run in one worker, which plays each recording only once.
test.describe.configure({ mode: 'default' });

const PIXELS_PER_POINT = [1.25, 4 / 3];

/** The PDF's pages, with each run of spaces made one. */
async function textOf(browser, reportCase) {
  const pages = await pdfPages(browser, (await reportOf(reportCase)).html);
  return pages.map((page) => page.replace(/[^\S\n]+/g, ' '));
}

test.describe('nothing is clipped, overlaps or spills onto another page', () => {
  const cases = { ...REPORT_CASES, ...(hasSharedData('the pages of the real year and night') && REAL_CASES) };
  for (const [
    name,
    {
      pages: [fewest, most],
      ...reportCase
    },
  ] of Object.entries(cases)) {
    test(name, async ({ page }) => {
      for (const [paper, { points, sheet }] of Object.entries(PAPERS)) {
        const { html, pages } = await reportOf(reportCase, paper);
        expect(range(fewest, most + 1)).toContain(pages.length);
        expect(pages.map(({ markup }) => markup).join()).not.toMatch(/normal|healthy/i);
        await page.setContent(html);
        await page.evaluate('document.fonts.ready');
        for (const scale of PIXELS_PER_POINT) {
          await page.setViewportSize({
            width: Math.round(points.width * scale),
            height: Math.floor(points.height * scale),
          });
          expect(await layoutFaults(page, sheet.width), `${paper} at ${scale}`).toEqual([]);
        }
      }
    });
  }

  test('and the check would notice', async ({ page }) => {
    await page.setViewportSize(PAPERS.letter.sheet);
    await page.setContent((await reportOf(REPORT_CASES['30 days'])).html);
    await page.addStyleTag({ content: 'td,text{font-size:18px}th{font-size:8px}' });
    const faults = (await layoutFaults(page, PAPERS.a4.sheet.width)).join();
    for (const kind of ['overlaps', 'runs out of', 'too small', 'taller than the paper'])
      expect(faults).toContain(kind);
  });
});

test('six sheets print as six pages, on both papers and at both scales', async ({ page }) => {
  for (const [paper, { points }] of Object.entries(PAPERS)) {
    await page.setContent((await reportOf(REPORT_CASES['30 days'], paper)).html);
    for (const scale of PIXELS_PER_POINT) expect(await printedPageCount(page, points, scale)).toBe(6);
  }
});

test('every page has the name, the range, its number and the wellness line', async ({ browser }) => {
  const pages = await textOf(browser, { ...REPORT_CASES['30 days'], incomplete: true });
  expect(pages).toHaveLength(6);
  pages.forEach((page, index) => {
    expect(page).toContain('Mira · born 14 Sep 2026 · 9 Dec 2026 – 7 Jan 2027');
    expect(page).toContain('general wellness only');
    expect(page).toContain(`Page ${index + 1} of 6`);
    expect(page.includes('This phone lacks part of this range')).toBe(index === 0);
  });
  expect(pages[0]).toContain('Mira has woken twice most nights');
});

test('a cut table says how many rows it leaves out, and keeps the furthest values', async ({ browser }) => {
  const alerts = (await textOf(browser, REPORT_CASES['200 alerts'])).at(-1);
  const shown = alerts.match(/^ ?\d+ \w{3} \d+ \w{3} \d\d:\d\d /gm).length;
  expect(alerts).toContain(`${200 - shown} more episodes are left out`);
  for (const furthest of ['195 bpm', '82 bpm', '88%', '38.4 °C']) expect(alerts).toContain(furthest);

  const entries = (await textOf(browser, REPORT_CASES['60 measurements alone'])).at(-1);
  expect(entries).toContain(`${60 - entries.match(/ \d+ w \d d /g).length} earlier entries are left out`);
});

test('a range takes in all of its first and last days, and no more', async ({ browser }) => {
  const feeds = {
    '05-31T23:59': 60,
    '06-01T00:00': 70,
    '06-10T08:00': 80,
    '06-10T23:59:30': 90,
    '06-11T00:20': 100,
  };
  const [page] = await textOf(browser, {
    zone: 'America/New_York',
    lines: () => [
      girl('2026-05-01'),
      ...Object.entries(feeds).map(([time, ml]) => bottle(`2026-${time}`, ml)),
    ],
    from: '2026-06-01',
    to: '2026-06-10',
    sections: ['feeding'],
  });
  expect(page).toContain('3 bottle feeds, 240 ml in all');
  expect(page).toContain('Whole range 2 of 10 120');
});

for (const [zone, fedAt] of [
  ['Europe/Amsterdam', 'Mon 9 Feb 00:30'],
  ['America/Los_Angeles', 'Sun 8 Feb 15:30'],
]) {
  test(`weekdays match their dates in ${zone}`, async ({ browser }) => {
    const [summary, ...rest] = await textOf(browser, {
      zone,
      lines: () => [
        girl('2026-01-10'),
        bottle('2026-02-08T23:30Z', 80),
        { type: 'measurement', date: '2026-02-09', weightKg: 4.2 },
      ],
      from: '2026-02-07',
      to: '2026-02-09',
    });
    expect(summary).toContain(zone);
    expect(summary).toMatch(/Sat 7 Feb[^]*Sun 8 Feb[^]*Mon 9 Feb/);
    expect(summary + rest).toContain('Weight on 9 Feb');
    expect(rest.join()).toContain(`${fedAt} Bottle 80`);
  });
}

test('growth alone, without a measurement, is one page that says so', async ({ browser }) => {
  const pages = await textOf(browser, {
    lines: () => [
      girl('2026-05-01'),
      bottle('2026-06-02T08:00', 90),
      body('2026-06-02T09:00', { hr: 128, stage: 'deep' }),
    ],
    from: '2026-06-01',
    to: '2026-06-07',
    sections: ['growth'],
  });
  expect(pages).toHaveLength(1);
  expect(pages[0]).toMatch(/Growth\s+No data/);
  expect(pages[0]).not.toMatch(/feed|bottle|sleep|heart|vital|alert|sensor/i);
});

test('a table’s periods cover every day once, in order', async ({ browser }) => {
  const lines = () => [
    girl('2025-12-01'),
    ...range(90).map((day) => bottle(`${shiftDay('2026-01-01', day)}T12:00`, 51 + day)),
  ];
  const text = (
    await textOf(browser, { lines, from: '2026-01-01', to: '2026-03-31', sections: ['feeding'] })
  ).join();
  expect(text).toContain('90 bottle feeds, 8,595 ml in all');
  expect(text).toContain('Whole range 90 of 90 96');
  const weeks = [...text.matchAll(/^ ?(\d+(?: \w+)? – \d+ \w+) (\d) of \2 /gm)].map(([, week]) => week);
  expect(weeks.join('; ')).toBe(
    '1 – 6 Jan; 7 – 13 Jan; 14 – 20 Jan; 21 – 27 Jan; 28 Jan – 3 Feb; 4 – 10 Feb; 11 – 17 Feb; ' +
      '18 – 24 Feb; 25 Feb – 3 Mar; 4 – 10 Mar; 11 – 17 Mar; 18 – 24 Mar; 25 – 31 Mar',
  );
});

test('a name in any script, and whatever was typed, prints as text', async ({ browser }) => {
  const question = '</q><b>{{zone}} $t(document.brand)</b>';
  for (const name of ['Злата', '小雨', 'Zoë <Jo> & A/B', '</title><i>']) {
    const [page] = await textOf(browser, { ...REPORT_CASES.empty, name, question });
    expect(page.split(name)).toHaveLength(3);
    expect(page).toContain(question);
  }
});

test('each reader gets their own units, axes too', async ({ browser }) => {
  const day = {
    lines: () => [
      girl('2026-05-01'),
      bottle('2026-06-02T08:00', 90),
      bottle('2026-06-02T12:00', 120),
      body('2026-06-02T13:00', { tempC: 36.5 }),
    ],
    from: '2026-06-02',
    to: '2026-06-02',
  };
  const metric = (await textOf(browser, day)).join();
  for (const figure of ['210 ml in all', '105 ml', '36.5 °C', 'High 38.0']) expect(metric).toContain(figure);
  expect(metric).not.toMatch(/oz|°F/);

  const imperial = (await textOf(browser, { ...day, units: 'imperial' })).join();
  for (const figure of ['Bottle 3.0', 'Bottle 4.1', '7.1 fl oz in all', '3.6 fl oz', '97.7 °F', 'High 100.4'])
    expect(imperial).toContain(figure);
  expect(imperial).not.toMatch(/\bml\b|°C/);
});

test('growth has three drawn charts of five curves and a point, and loads nothing', async ({ page }) => {
  const { html } = await reportOf({
    lines: () => [
      girl('2026-05-01'),
      { type: 'measurement', date: '2026-05-31', weightKg: 4.2, heightCm: 53.5, headCm: 36.5 },
    ],
    from: '2026-05-01',
    to: '2026-05-31',
    sections: ['growth'],
  });
  expect(html).not.toMatch(/<img|<link|<script|\s(src|href)=|url\((?!data:)/);
  await page.context().setOffline(true);
  await page.setContent(html);
  expect(
    await page.evaluate('document.fonts.ready.then((fonts) => [...fonts].map((font) => font.status))'),
  ).toEqual(['loaded', 'loaded', 'loaded']);
  await expect(page.getByRole('img')).toHaveCount(3);
  for (const chart of await page.getByRole('img').all()) {
    await expect(chart).toContainText('3rd15th50th85th97th');
    await expect(chart.locator('path[d*="L"]')).toHaveCount(5);
    expect((await chart.locator('path[d*="c"]').getAttribute('d')).match(/M/g)).toHaveLength(1);
  }
});

test('the real year and the real night print their known figures', async ({ browser }) => {
  test.skip(!hasSharedData('the printed figures of the real year and night'));
  const year = (await textOf(browser, REAL_CASES['the real year'])).join();
  for (const figure of [
    '1,331 bottle feeds, 211,614 ml in all',
    '986 breastfeeds',
    '1,855 sleeps, 4,655 h 00 min in all',
  ])
    expect(year).toContain(figure);
  const night = (await textOf(browser, REAL_CASES['the real night'])).join();
  for (const figure of [
    '7 episodes',
    'all readings 94 – 168',
    '4 h 20 min · score 93',
    '2 h 21 min · score 95',
  ])
    expect(night).toContain(figure);
});
