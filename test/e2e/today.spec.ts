import { MINUTE, SECOND } from '@/lib/days';
import { sensorsOf } from './support/sensors';
import { button, field } from './support/steps';
import { createCaregiver, createParent, expect, test } from './support/test';

const at = (time, day = '2026-06-15') => Date.parse(`${day}T${time}+02:00`);
const mira = {
  type: 'baby',
  name: 'Mira',
  sex: 'female',
  birthDate: '2026-05-01',
  timeZone: 'Europe/Berlin',
};

/** One body packet a minute from `startAt`. */
const packets = (startAt, readings) =>
  readings.map((reading, minute) => {
    const ts = Math.floor(startAt / SECOND) + minute * 60;
    return {
      type: 'body',
      seq: Math.floor(ts / 60),
      ts,
      tempC: 36.5,
      spo2: 97,
      pos: 'back',
      bat: 74,
      ...reading,
    };
  });

test('without a sensor, Today shows no reading and leads to Pairing', async ({ phone }) => {
  const page = await phone(await createParent());
  await expect(button(page, /no readings yet$/)).toHaveCount(4);

  await button(page, /^SpO2/).click();
  await expect(page.getByText('No readings', { exact: true })).toBeVisible();
  await button(page, /^Back$/).click();
  await button(page, /^Pair$/).click();
  await expect(page).toHaveURL(/pairing/);
});

test('tiles say when a reading is missing or no longer live', async ({ phone }) => {
  const now = at('14:00');
  const parent = await createParent({
    lines: [mira, ...packets(now - MINUTE, [{ hr: 120 }])],
    paired: true,
    now,
  });
  const page = await phone(parent, { now });

  await sensorsOf(page).send('body', { hr: 190, spo2: 255, bat: 12 });
  await expect(button(page, /^Heart rate, 190 bpm, Above, updated \d+ s ago/)).toBeVisible();
  await expect(button(page, /^SpO2, No reading, last one \d min ago/)).toBeVisible();
  await expect(page.getByText('Body sensor battery is low')).toBeVisible();

  await page.clock.setSystemTime((await page.evaluate('Date.now()')) + 4 * MINUTE);
  await expect(button(page, 'Heart rate, 190 bpm, Not live · 4 min ago')).toBeVisible();
  await expect(button(page, /Not live/)).toHaveCount(4);
});

test('a caregiver sees the readings and the feed in progress, in their own units', async ({ phone }) => {
  const lines = [mira, ...packets(Date.now() - MINUTE, [{ hr: 120 }])];
  const bottleAtRest = { type: 'bottle', seq: 1, ts: lines[1].ts - 3600, remainingMl: 0, flowMlMin: 0 };
  const parent = await createParent({ lines: [...lines, bottleAtRest], paired: true, upload: 'all' });
  const [anna, sam] = await Promise.all([
    phone(parent),
    phone(await createCaregiver(parent, { units: 'imperial' })),
  ]);

  const sensors = sensorsOf(anna);
  await sensors.send('body', { tempC: 37, pos: 'upright' });
  const startAt = Date.now() - 61 * SECOND;
  const second = (_, index) => ({
    at: startAt + index * SECOND,
    remainingMl: 120 - index / 2,
    flowMlMin: 30,
    tempC: 37,
  });
  await sensors.backfill('bottle', Array.from({ length: 61 }, second));

  await expect(button(anna, /^Bottle feed in progress/)).toContainText('30 ml of 120 ml');
  await expect(button(sam, /^Skin temperature, 98.6 °F, updated/)).toBeVisible();
  await expect(button(sam, /^Position, Upright, updated/)).toBeVisible();
  await expect(sam.getByRole('group', { name: 'Body sensor connected' })).toBeVisible();
  await expect(button(sam, /^Bottle feed in progress/)).toContainText('1.0 fl oz of 4.1 fl oz');
});

test('Vital detail steps through days and periods, and reads a value under the finger', async ({ phone }) => {
  const rates = (...values) => values.map((hr) => ({ hr }));
  const lines = [
    mira,
    ...packets(at('18:40', '2026-06-14'), rates(130, 185, 191, 184, 130, 130, 130)),
    ...packets(at('12:00'), [{ hr: 120, stage: 'awake', pos: 'left' }]),
  ];
  const now = at('14:00');
  const page = await phone(await createParent({ lines, now }), { now });
  const chart = (name) => page.getByRole('img', { name });

  await button(page, /^Heart rate/).click();
  const today = chart('15 Jun 2026: 1 reading, lowest 120 bpm');
  const noon = await today.getByText('12:00').boundingBox();
  await page.mouse.click(noon.x + noon.width / 2, noon.y - 100);
  await expect(page.getByText('12:00 · awake')).toBeVisible();
  await expect(today.getByText('High 180')).toBeVisible();
  await expect(button(page, 'Later')).toBeDisabled();

  await test.step('a touched value does not outlast its range', async () => {
    await page.getByRole('radio', { name: 'Week' }).click();
    await expect(today).toBeHidden();
    await page.getByRole('radio', { name: 'Day' }).click();
    await expect(today.getByText('High 180')).toBeVisible();
    expect(await page.getByText('12:00 · awake').count()).toBe(0);
  });

  await button(page, 'Earlier').click();
  await expect(chart('7 readings, lowest 130 bpm, mean 154 bpm, highest 191 bpm, 1 alert')).toBeVisible();
  await expect(page.getByText('Above 180 bpm for 4 min')).toBeVisible();
  await expect(page.getByText('Alert at 18:42, ended 18:46')).toBeVisible();

  await field(page, 'Choose a date').fill('2026-06-15');
  for (const [view, from] of Object.entries({ Week: '9', Month: '17 May', Year: '1 May' })) {
    await page.getByRole('radio', { name: view }).click();
    await expect(
      chart(`${from} – 15 Jun 2026: 8 readings, lowest 120 bpm, mean 150 bpm, highest 191 bpm`),
    ).toBeVisible();
  }

  await button(page, /^Back$/).click();
  await button(page, /^Position/).click();
  await expect(chart('On back 0%, Left side 100%')).toBeVisible();
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(chart('On back 88%, Left side 13%')).toBeVisible();
});
