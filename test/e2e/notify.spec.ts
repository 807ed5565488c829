import { collectNotifications } from './support/sensors';
import { createCaregiver, createParent, expect, test } from './support/test';

const limit = (page, name) => page.getByRole('textbox', { name: `${name} limit` });
const press = (page, name) => page.getByRole('button', { name }).click();

test('check 6: a low of 180 and a high of 120 are refused with a message', async ({ phone }) => {
  const page = await phone(await createParent());
  await press(page, 'Notify Me!');
  await limit(page, 'Heart rate low').fill('180');
  await limit(page, 'Heart rate high').fill('120');
  await press(page, 'Save limits');
  const message = page.getByText('The low limit must be below the high limit.');
  await expect(message).toBeVisible();
  await expect(page.getByText('Set by you')).toHaveCount(1);

  await test.step('leaving asks first, and nothing was saved', async () => {
    await press(page, 'Back');
    await press(page, 'Keep editing');
    await expect(limit(page, 'Heart rate low')).toHaveValue('180');
    await limit(page, 'Heart rate high').fill('190');
    await expect(message).toBeHidden();
    await press(page, 'Back');
    await press(page, 'Discard');
    await press(page, 'Notify Me!');
    await expect(limit(page, 'Heart rate low')).toHaveValue('100');
  });

  await test.step('a decimal comma is saved, and so are the defaults', async () => {
    await limit(page, 'Skin temperature high').fill('37,8');
    await press(page, 'Save limits');
    await expect(limit(page, 'Skin temperature high')).toHaveValue('37.8');
    await press(page, 'Use defaults');
    await press(page, 'Back');
    await press(page, 'Keep editing');
    await press(page, 'Decrease Heart rate high limit');
    await press(page, 'Save limits');
    await expect(page.getByText('Set by you')).toHaveCount(3);
    await press(page, 'Back');
    await press(page, 'Notify Me!');
    await expect(limit(page, 'Heart rate high')).toHaveValue('175');
    await expect(limit(page, 'Skin temperature high')).toHaveValue('38.0');
    await expect(page.getByRole('switch', { name: 'Tummy position alert' })).toBeChecked();
  });
});

test('a caregiver’s limit in °F reaches a parent who is typing, and says who set it', async ({ phone }) => {
  const parent = await createParent({ days: 0.01, paired: true, baby: { calm: true } });
  const anna = await phone(parent, { path: '/notify' });
  const sam = await phone(await createCaregiver(parent, { units: 'imperial' }), { path: '/notify' });
  await expect(sam.getByText('Keep Pipit open on this phone')).toBeVisible();
  await limit(anna, 'Heart rate high').fill('165');
  await expect(anna.getByText('Keep Pipit open on this phone')).toBeHidden();

  await limit(sam, 'Skin temperature high').fill('99.5');
  await press(sam, 'Save limits');
  await expect(anna.getByText('Set by Sam')).toBeVisible();
  await expect(limit(anna, 'Skin temperature high')).toHaveValue('37.5');
  await expect(limit(anna, 'Heart rate high')).toHaveValue('165');

  await press(anna, 'Save limits');
  await expect(limit(sam, 'Heart rate high')).toHaveValue('165');
  await expect(limit(sam, 'Skin temperature high')).toHaveValue('99.5');
  await expect(sam.getByText('Set by Anna')).toHaveCount(1);
});

test('with notifications denied a banner warns, and once allowed the test alert comes', async ({ phone }) => {
  const page = await phone(await createParent(), {
    path: '/notify',
    before: (page) => collectNotifications(page, 'denied'),
  });
  await expect(page.getByText('Alerts still show in Pipit')).toBeVisible();
  await press(page, 'Send a test alert');
  await expect(page.getByText('nothing was sent')).toBeVisible();

  const notifications = await collectNotifications(page, 'default');
  await press(page, 'Send a test alert');
  await expect.poll(notifications.shown).toHaveLength(1);
  await expect(page.getByText('Alerts still show in Pipit')).toBeHidden();
});
