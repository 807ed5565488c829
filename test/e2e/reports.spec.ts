import { collectPrints, pdfPages } from './support/printing';
import { button } from './support/steps';
import { createCaregiver, createParent, expect, test } from './support/test';

const section = (page, name) => page.getByRole('checkbox', { name });
const printsReach = (page, count) => expect.poll(() => page.printed.length).toBe(count);
const atReports = { path: '/reports', before: collectPrints };

test('check 11: a growth-only report holds only growth, and goes to be shared', async ({
  phone,
  browser,
}) => {
  const page = await phone(await createParent({ days: 16 }), { before: collectPrints });
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(section(page, 'Feeding')).toContainText(/\d+ feeds on 1[34] days/);
  for (const name of ['Feeding', 'Sleep', 'Vitals']) await section(page, name).click();
  await button(page, 'Create and share').dblclick({ force: true });
  await printsReach(page, 1);

  const [text, ...more] = await pdfPages(browser, page.printed[0]);
  expect(more).toEqual([]);
  expect(text).toMatch(/Mira[^]*Growth[^]*Weight[^]*percentile/);
  expect(text).not.toMatch(/feed|bottle|sleep|heart|SpO|temperature|alert|vital/i);
  await expect(page.getByText(/^Growth · made/)).toHaveCount(1);

  await page.reload();
  await expect(page.getByText('1 of 4 sections')).toBeVisible();
});

test('a preview shows the pages that get shared, and a past report opens, repeats and goes', async ({
  phone,
}) => {
  const page = await phone(await createParent({ days: 16 }), atReports);
  await page.getByLabel('Question for the visit').fill('Is <b>this</b> enough?');
  await button(page, 'Preview').click();
  await expect(
    page.frameLocator('iframe[title=Summary]').first().getByText('Is <b>this</b> enough?'),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Vitals' }).click();
  await expect(page.getByText('Page 5 of 6')).toBeVisible();
  await button(page, 'Share PDF').click();
  await printsReach(page, 1);
  await button(page, 'Change').click();

  const rows = button(page, /All sections/);
  const choose = async (action) => {
    await rows.first().click();
    await button(page.getByRole('dialog'), action).click();
  };
  await choose('Open');
  await expect(page.getByText('Page 1 of 6')).toBeVisible();
  await button(page, 'Share PDF').click();
  await printsReach(page, 2);
  expect(page.printed[1]).toBe(page.printed[0]);
  await button(page, 'Back').click();

  await choose('Make again');
  await expect(rows).toHaveCount(2);
  await choose('Delete');
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(rows).toHaveCount(1);

  const toast = await page.getByText('Report deleted').boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await button(page, 'Create and share').boundingBox()).y);
});

test('a report that cannot be made says why', async ({ phone }) => {
  const page = await phone(await createParent(), atReports);
  const create = button(page, 'Create and share');
  await expect(section(page, 'Sleep')).toContainText('No data');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('From', { exact: true }).fill('2001-01-01');
  await expect(page.getByRole('alert')).toContainText('5 years');
  await expect(create).toBeDisabled();
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(create).toBeEnabled();

  for (const name of ['Growth', 'Feeding', 'Sleep', 'Vitals']) await section(page, name).click();
  await expect(page.getByText(/at least one section/)).toBeVisible();
  await expect(create).toBeDisabled();
});

test('another phone lists a report, and offers to make it again', async ({ phone }) => {
  const parent = await createParent({ days: 1, upload: 'all' });
  await button(await phone(parent, atReports), 'Create and share').click();
  const other = await phone(await createCaregiver(parent), atReports);
  await button(other, /All sections/).click();
  await expect(other.getByText('Its PDF is on the phone that made it.')).toBeVisible();
  await expect(button(other, 'Delete')).toBeHidden();
  await button(other, 'Make again').click();
  await printsReach(other, 1);
});
