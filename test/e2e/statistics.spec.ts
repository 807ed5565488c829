import { bodyPackets, heartRates, stages } from '../support/nursery';
import { hasSharedData } from '../support/sharedData';
import { collectPrints, pdfPages } from './support/printing';
import { bottle, girl, REAL_CASES } from './support/reportCases';
import { button, field, openTab, shown } from './support/steps';
import { createParent, expect, test } from './support/test';

const worn = (start, readings) =>
  bodyPackets(Date.parse(start), readings, Date.parse(start) / 60_000).map((packet) => ({
    type: 'body',
    ...packet,
  }));

// Tabs that were opened before stay in the page, hidden only from screen readers.
const chooseDate = (page, day) => page.getByRole('textbox', { name: 'Choose a date' }).fill(day);

test('a sleep across midnight shows under both days', async ({ phone }) => {
  process.env.TZ = 'America/Chicago';
  const lines = [girl('2026-01-01'), ...worn('2026-01-09T21:30', stages(['light', 465]))];
  const page = await phone(await createParent({ lines }), { path: '/sleep' });
  await expect(button(page, '21:30 – 05:15 7 h 45 min')).toHaveText([
    /5 h 15 min on this day/,
    /2 h 30 min on this day/,
  ]);
  await expect
    .poll(shown(page))
    .toMatch(/Sat 10 Jan 2026 5 h 15 min of sleep.*Fri 9 Jan 2026 2 h 30 min of sleep/);
});

test('the screens count awkward days rightly', async ({ phone }) => {
  const firstFeeds = { '07T08': 20, '07T12': 20, '08T08': 30, '08T12': 30, '10T08': 50, '10T12': 60 };
  const lines = [
    girl('2026-07-07'),
    { type: 'rule', metric: 'heartRate', enabled: true, low: 100, high: 160 },
    ...Object.entries(firstFeeds).map(([time, ml]) => ({ ...bottle(`2026-07-${time}:00`, ml), score: ml })),
    ...worn('2026-08-01T12:00', heartRates(99, 100, 130, 160, 160, 161, 130, 130, 130, 130)),
    ...worn('2026-08-15T12:00', stages(['awake', 60], ['light', 60], ['awake', 60])),
    { type: 'feed', source: 'breast', startAt: '2026-08-15T13:50', endAt: '2026-08-15T14:10' },
    bottle('2026-08-15T14:05', 90),
    ...worn('2026-10-24T22:00', stages(['light', 540], ['awake', 1080])),
  ];
  const page = await phone(await createParent({ lines }), { path: '/feeding' });

  await test.step('days before birth are in no average, and a day without feeds is no zero', async () => {
    await chooseDate(page, '2026-07-10');
    await expect
      .poll(shown(page))
      .toMatch(/Average of 3 days 35.*10 Jul 2026 2 feeds · 110 ml.*8 Jul 2026 2 feeds · 60 ml/);
    expect(await shown(page)()).not.toContain('Thu 9 Jul');
  });

  await test.step('overlapping sessions are all kept whole', async () => {
    await chooseDate(page, '2026-08-15');
    await expect.poll(shown(page)).toContain('2 feeds · 90 ml · 20 min breast');
    await openTab(page, 'Sleep');
    await expect(button(page, '13:00 – 14:00 1 h 00 min')).toBeVisible();
  });

  await test.step('the repeated autumn hour is slept', async () => {
    await expect(button(page, '22:00 – 06:00 9 h 00 min')).toHaveText([
      /7 h 00 min on this day/,
      /2 h 00 min on this day/,
    ]);
    await openTab(page, 'Today');
    await button(page, 'Insights').click();
    await chooseDate(page, '2026-10-25');
    await expect.poll(shown(page)).toMatch(/1,500 min.*Sleeping 420 min.*Playing 1,080 min/);
    await button(page, 'Back').click();
  });

  await test.step('a reading on a limit is inside it', async () => {
    await page.getByTestId('tile-heartRate').click();
    await chooseDate(page, '2026-08-01');
    await expect.poll(shown(page)).toMatch(/Lowest 99 bpm Mean 133 bpm Highest 161 bpm.*No alerts/);
  });
});

test('a day of the real year agrees on Today, Insights, Feeding, Sleep and the PDF', async ({
  phone,
  browser,
}) => {
  test.skip(!hasSharedData('a day of the real year on every screen'));
  process.env.TZ = 'UTC';
  // By the log's CSV, this day has 524 min of sleep, some from the night before, and 10 feeds: 118.3 ml and 343 min.
  const now = Date.parse('2020-02-21T23:00Z');
  const page = await phone(await createParent({ lines: REAL_CASES['the real year'].lines() }), {
    now,
    before: collectPrints,
  });

  await expect.poll(shown(page)).toContain('Sleeping 8 h 44 min Feeding 5 h 43 min');
  await button(page, 'Insights').click();
  await expect.poll(shown(page)).toMatch(/Sleeping 524 min.*Feeding 343 min/);
  await button(page, 'Back').click();
  await openTab(page, 'Feeding');
  await expect.poll(shown(page)).toContain('Today 10 feeds · 118 ml · 343 min breast');
  await openTab(page, 'Sleep');
  await expect.poll(shown(page)).toMatch(/8 h 44 min slept so far today.*Today 8 h 44 min of sleep/);

  await test.step('scrolling reads earlier pages', async () => {
    await page.mouse.move(200, 600);
    await expect
      .poll(() => page.mouse.wheel(0, 700).then(shown(page)), { intervals: [100] })
      .toContain('Wed 12 Feb');
  });

  await openTab(page, 'Reports');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await field(page, 'From').fill('2020-02-21');
  await button(page, 'Create and share').click();
  await expect.poll(() => page.printed.length).toBe(1);
  const [summary] = await pdfPages(browser, page.printed[0]);
  expect(summary).toMatch(/21 Feb\s+8 h 44\s*\*?\s+118/);
  expect(summary).toMatch(/Breastfeeding a day\s+343 min/);
});
