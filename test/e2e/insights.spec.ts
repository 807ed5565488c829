import { at, bodyPackets, stages } from '../support/nursery';
import { createParent, expect, test } from './support/test';

const feed = (source, start, end, more) => ({
  type: 'feed',
  source,
  startAt: new Date(at(start)).toISOString(),
  endAt: new Date(at(end)).toISOString(),
  ...more,
});

test('Insights splits a chosen day into minutes that add up', async ({ phone }) => {
  process.env.TZ = 'Europe/Berlin';
  const worn = bodyPackets(at('12:00'), stages(['awake', 60], ['light', 60], ['awake', 60]));
  const lines = [
    { type: 'baby', name: 'Mira', sex: 'female', birthDate: '2025-10-26' },
    ...worn.map((packet) => ({ type: 'body', ...packet })),
    feed('breast', '13:50', '14:10'),
    feed('bottle', '14:05', '14:20', { suckedMl: 90 }),
  ];
  const page = await phone(await createParent({ lines }), { path: '/insights' });
  await expect(page.getByText('Nothing tracked yet today')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Later' })).toBeDisabled();

  await page.getByLabel('Choose a date').fill('2026-06-15');
  await expect(page.getByRole('group')).toContainText([
    /^Sleeping50\smin/,
    /^Feeding30\smin/,
    /^Playing100\smin/,
    /^Not tracked1,260\smin/,
  ]);
  await expect(page.getByText('1,440 min')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Feeding once, for 30 min from 13:50' })).toBeVisible();

  await test.step('the day of birth is the earliest, and had the repeated autumn hour', async () => {
    await page.getByLabel('Choose a date').fill('2025-10-26');
    await expect(page.getByText('1,500 min', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Earlier' })).toBeDisabled();
  });
});
