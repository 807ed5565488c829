import { dayOf, dayStart, HOUR, MINUTE } from '@/lib/days';
import { saveLimits } from '@/services/alerts';
import { collectNotifications, sensorsOf } from './support/sensors';
import { button } from './support/steps';
import { createCaregiver, createParent, expect, test } from './support/test';

const HIGH = 'Heart rate is above your limit';
const tile = (page, metric) => page.getByTestId(`tile-${metric}`);

const withLimits = (limits) => ({
  prepare: (store, { baby }) => store.write((tx) => saveLimits(tx, baby.id, limits)),
});
const HIGH_AT_160 = withLimits({ heartRate: { enabled: true, low: 100, high: 160 } });

/** A parent's phone on Today, having just paired the body sensor. */
async function watching(phone, parent, options) {
  const page = await phone(parent, { path: '/pairing?first=1', ...options });
  const notifications = await collectNotifications(page);
  await button(page, 'Pair Body sensor 4F2A').click();
  await button(page, 'Go to Today').click();
  await expect(tile(page, 'heartRate')).toBeVisible();
  return { page, notifications, sensors: sensorsOf(page) };
}

// How soon it shows is measured by `npm run bench -- live`.
test('check 2: a packet with hr 128 shows on the heart-rate tile', async ({ phone }) => {
  const { page, sensors } = await watching(phone, await createParent());
  await sensors.send('body', { hr: 128 });
  await expect(tile(page, 'heartRate')).toContainText('128');
});

test('check 3: ten minutes out of reach are backfilled, and the Day chart has no gap', async ({ phone }) => {
  // Noon yesterday, so that the ten minutes never span a midnight.
  const now = dayStart(dayOf(Date.now())) - 12 * HOUR;
  const { page, sensors } = await watching(phone, await createParent({ now }), { now });
  const reconnect = await sensors.drop('body');
  await page.clock.setSystemTime(now + 10 * MINUTE);
  await reconnect(
    Array.from({ length: 10 }, (_, index) => ({ at: now + (index + 1) * MINUTE, hr: 121 + index })),
  );

  await expect(tile(page, 'heartRate')).toContainText('130');
  await tile(page, 'heartRate').click();
  const chart = page.getByRole('img', { name: /10 readings/ });
  await expect(chart.locator('path').first()).toBeAttached();
  const strokes = await chart
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
  const penMoves = strokes.map((stroke) => stroke?.replace(/[^A-Za-z]/g, ''));
  expect(penMoves).toContain(`M${'L'.repeat(9)}`);
});

test('check 4: two packets over the limit give one notification and one open alert', async ({ phone }) => {
  const { page, sensors, notifications } = await watching(phone, await createParent(HIGH_AT_160));
  await sensors.send('body', { hr: 170 });
  await expect(tile(page, 'heartRate')).toContainText('170');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await sensors.send('body', { hr: 170 });
  await expect(page.getByRole('alert')).toContainText([`${HIGH}170 bpm now · limit 160`]);
  await expect(page.getByRole('button', { name: /\d more/ })).toHaveCount(0);
  await expect.poll(notifications.shown).toMatchObject([{ title: `Mira: ${HIGH}` }]);

  await notifications.tapLatest();
  await expect(page).toHaveURL(/vital\/heartRate/);
  await expect(page.getByRole('img', { name: /2 readings/ })).toBeVisible();
  expect(await notifications.shown()).toHaveLength(1);

  await page.reload();
  await button(page, 'Acknowledge').first().click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await notifications.shown()).toEqual([]);
});

test('an alert can be acknowledged over a sheet that no screen owns', async ({ phone }) => {
  const { page, sensors } = await watching(phone, await createParent(HIGH_AT_160));
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await sensors.send('body', { hr: 170 });
  await sensors.send('body', { hr: 170 });
  await button(page, 'Acknowledge').click();
  await expect(page.getByRole('alert').filter({ hasText: HIGH })).toHaveCount(0);
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('check 5: with the SpO2 rule off, an SpO2 of 85 raises nothing', async ({ phone }) => {
  const { page, sensors, notifications } = await watching(
    phone,
    await createParent({ baby: { calm: true } }),
  );
  await button(page, 'Notify Me!').click();
  await page.getByRole('switch', { name: 'SpO2 alert' }).click();
  await button(page, 'Save limits').click();
  await expect(page.getByText('Limits saved')).toBeVisible();

  for (let count = 0; count < 3; count += 1) await sensors.send('body', { spo2: 85 });
  // A rule that is on shows that the packets have been judged.
  await sensors.send('body', { spo2: 85, pos: 'prone' });
  await expect(page.getByRole('alert')).toContainText(['Lying on the tummy']);
  await expect.poll(notifications.shown).toMatchObject([{ title: 'Mira: Lying on the tummy' }]);
});

test('an alert reaches the caregiver once, and their acknowledgement reaches the parent', async ({
  phone,
}) => {
  const account = await createParent(HIGH_AT_160);
  let heard;
  const before = async (page) => (heard = await collectNotifications(page, 'default'));
  const caregiver = await phone(await createCaregiver(account), { path: '/growth', before });
  const parent = await watching(phone, account);

  for (const hr of [170, 172, 175]) await parent.sensors.send('body', { hr });
  await expect(caregiver.getByRole('alert')).toContainText(HIGH);
  await expect(parent.page.getByRole('alert')).toContainText(HIGH);

  await button(caregiver, 'Acknowledge').click();
  await expect(parent.page.getByRole('alert')).toHaveCount(0);
  for (const { shown } of [heard, parent.notifications]) {
    expect(await shown()).toMatchObject([{ title: `Mira: ${HIGH}` }]);
  }
});

test('a sensor is paired once Bluetooth is allowed, then renamed and unpaired in Settings', async ({
  phone,
}) => {
  const page = await phone(await createParent(), { path: '/settings' });
  const sensors = sensorsOf(page);
  await sensors.setRadio('denied');
  await page.getByRole('button', { name: 'Pair a sensor' }).click();
  await expect(page.getByText('Allow Bluetooth for Pipit')).toBeVisible();

  await sensors.setRadio('ready');
  await expect(page.getByText(/ signal$/)).toHaveText(['Strong signal', 'Good signal', 'Weak signal']);
  await button(page, 'Pair Bottle sensor 91C7').click();
  await button(page, 'Done').click();

  await page.getByRole('button', { name: 'Connected · battery 58% · firmware 1.1.0' }).click();
  await page.getByLabel('Sensor name').fill(' ');
  await button(page, 'Save name').click();
  await expect(page.getByText('Give the sensor a name.')).toBeVisible();
  await page.getByLabel('Sensor name').fill('Night bottle');
  await button(page, 'Save name').click();

  await page.getByRole('button', { name: 'Night bottle' }).click();
  await button(page, 'Unpair').click();
  await button(page.getByRole('alertdialog'), 'Unpair').click();
  await expect(page.getByText('Night bottle')).toHaveCount(0);
});
