import { dayOf, dayStart, HOUR, MINUTE, SECOND } from '@/lib/days';
import { drinking, resting, stages } from '../support/nursery';
import { girl } from './support/reportCases';
import { sensorsOf } from './support/sensors';
import { button, field, openTab, shown } from './support/steps';
import { createCaregiver, createParent, expect, test } from './support/test';

// Noon yesterday, so that no session spans a midnight.
const noon = () => dayStart(dayOf(Date.now())) - 12 * HOUR;

const timed = (startAt, period, readings) =>
  readings.map((fields, index) => ({ at: startAt + index * period, tempC: 37, ...fields }));

async function pairedPhone(phone, sensor, tab) {
  const now = noon();
  const page = await phone(await createParent({ baby: { ageDays: 10 }, now }), {
    path: '/pairing?first=1',
    now,
  });
  await button(page, `Pair ${sensor}`).click();
  await button(page, 'Go to Today').click();
  await openTab(page, tab);
  return page;
}

test('check 7: from 120 ml to 50 ml at a flow of 8 on day 10 shows 70 ml and a score of 92', async ({
  phone,
}) => {
  const page = await pairedPhone(phone, 'Bottle sensor 91C7', 'Feeding');
  await expect(page.getByText('No feeds yet')).toBeVisible();
  await sensorsOf(page).backfill(
    'bottle',
    timed(noon() - HOUR, SECOND, [...drinking(120, 50, 525), ...resting(50, 181)]),
  );

  const row = button(page, '11:00 · 70 ml 9 min · 8.0 ml/min · 37.0 °C 92 score');
  await row.click();
  await expect(page.getByRole('img', { name: 'Flow over 9 min' })).toBeVisible();
  await expect.poll(shown(page)).toMatch(/60 of 60 points.*70 ml of the 70 ml.*32 of 40 points.*92 of 100/);

  await button(page, 'Delete feed').click();
  await expect(page.getByText('No feeds yet')).toBeVisible();
  await button(page, 'Undo').click();
  await row.click();
  await expect(page.getByRole('img', { name: 'Flow over 9 min' })).toBeVisible();
});

test('check 8: deep 40, REM 30, light 40 and awake 10 shows a score of 75, once it has ended', async ({
  phone,
}) => {
  const page = await pairedPhone(phone, 'Body sensor 4F2A', 'Sleep');
  const sensors = sensorsOf(page);
  await sensors.backfill(
    'body',
    timed(noon() - 2 * HOUR, MINUTE, stages(['deep', 40], ['rem', 30], ['awake', 10], ['light', 40])),
  );
  await expect(button(page, /^Asleep since 10:00 2 h 00 min so far$/)).toBeVisible();

  await page.clock.setSystemTime(noon() + 16 * MINUTE);
  await sensors.backfill('body', timed(noon(), MINUTE, stages(['awake', 16])));
  await button(page, '10:00 – 12:00 2 h 00 min 75 score').click();
  await expect(
    page.getByRole('img', { name: 'Deep 40 min, Light 40 min, REM 30 min, Awake 10 min' }),
  ).toBeVisible();
  await expect.poll(shown(page)).toContain('Sleep score 75 of 100');
});

test('a breastfeed takes three taps, keeps its length across a clock change, and only its author edits it', async ({
  phone,
}) => {
  process.env.TZ = 'America/Chicago';
  const parent = await createParent({ lines: [girl('2026-03-01')] });
  const page = await phone(parent, { path: '/feeding' });
  async function add(date, time, checkForm) {
    await button(page, 'Add breastfeed').click();
    await page.getByRole('radio', { name: '20' }).click();
    if (date) await field(page, 'Date').fill(date);
    if (time) await field(page, 'Start time').fill(time);
    await checkForm(page.getByRole('dialog'));
    await button(page, 'Save breastfeed').click();
  }

  await add(null, null, (form) => expect(form).toContainText('just ended'));
  await expect.poll(shown(page)).toMatch(/Last feed began 2[01] min ago/);
  await add('2026-11-01', '01:50', (form) => expect(form).toContainText('01:50 – 01:10'));
  await add('2026-03-08', '02:30', (form) => expect(field(form, 'Start time')).toHaveValue('03:30'));
  await expect(button(page, '01:50 · Breastfeed')).toHaveText(/Breastfeed20 min/);

  await button(page, '03:30 · Breastfeed, 20 min').click();
  await field(page, 'Duration').fill('2500');
  await button(page, 'Save breastfeed').click();
  await expect(page.getByRole('alert')).toHaveText('Enter from 1 to 240 minutes.');
  await field(page, 'Duration').fill('25');
  await button(page, 'Save breastfeed').click();

  const other = await phone(await createCaregiver(parent), { path: '/feeding' });
  await expect.poll(shown(other)).toContain('03:30 · Breastfeed 25 min · by Anna');
  await expect(button(other, '· Breastfeed')).toHaveCount(0);
});
