import { girl } from './support/reportCases';
import { button, field, openTab, shown } from './support/steps';
import { createCaregiver, createParent, expect, test } from './support/test';

async function type(page, values) {
  for (const [name, text] of Object.entries(values)) await field(page.getByRole('dialog'), name).fill(text);
}

async function save(page, values = {}) {
  await type(page, values);
  await button(page, 'Save measurement').click();
}

async function add(page, values) {
  await button(page, 'Add measurement').click();
  await save(page, values);
  await expect(page.getByRole('dialog')).toBeHidden();
}

const openGrowth = async (phone, baby, options) =>
  phone(await createParent({ lines: [girl('2026-05-01', baby)] }), { path: '/growth', ...options });

test('check 9: 4.5 kg at 30 days plots a girl between the 50th and 85th curves, after slips are refused', async ({
  phone,
}) => {
  const page = await openGrowth(phone, {}, { locale: 'en-DE' });
  await expect(page.getByText('No measurements yet')).toBeVisible();
  await button(page, 'Add measurement').click();

  await save(page, { Date: '2026-05-31' });
  await expect(page.getByRole('alert')).toHaveText('Enter a weight, length or head size.');
  await type(page, { Length: '53,5' });
  await expect(page.getByRole('alert')).toBeHidden();
  await save(page, { Length: '', Weight: '4200' });
  await expect(page.getByRole('alert')).toHaveText('Too high for this age. Did you mean 4,2 kg?');
  await expect(field(page, 'Weight')).toHaveValue('4200');
  await save(page, { Weight: '4,2,5' });
  await expect(page.getByRole('alert')).toContainText('one decimal mark');
  await expect(page.getByText('No measurements yet')).toBeVisible();

  for (const [Weight, place] of [
    ['4.2', '52nd'],
    ['4,25', '55th'],
    ['4,5', '71st'],
  ]) {
    await type(page, { Weight });
    await expect(page.getByRole('dialog')).toContainText(`${place} percentile`);
  }
  await save(page);

  const chart = page.getByRole('img', { name: 'One point: 4,50 kg, 71st percentile' });
  await expect(chart).toContainText('3rd15th50th85th97th');
  const curvesBelow = await chart.locator('path').evaluateAll((paths) => {
    const dot = paths.at(-1).getBBox();
    const [x, y] = [dot.x + dot.width / 2, dot.y + dot.height / 2];
    return paths.slice(-6, -1).filter((curve) => {
      let along = 0;
      while (along < curve.getTotalLength() && curve.getPointAtLength(along).x < x) along += 1;
      return curve.getPointAtLength(along).y > y;
    }).length;
  });
  expect(curvesBelow).toBe(3);
});

test('a gain is weekly only over a week or more, and a blank is no value', async ({ phone }) => {
  const page = await openGrowth(phone, { sex: 'male' });
  await add(page, { Date: '2026-05-01', Weight: '3.40', Length: '50.0' });
  await add(page, { Date: '2026-05-02', Weight: '3.33' });
  await expect.poll(shown(page)).toContain('Since birth −70 g over 1 day Measurements');
  await add(page, { Date: '2026-05-15', Weight: '3.75' });
  await expect.poll(shown(page)).toContain('Since birth +350 g over 14 days +175 g a week');

  await button(page, '15 May 2026').click();
  await save(page, { Date: '2026-05-31', Weight: '4.45' });
  await expect(button(page, '31 May 2026')).toHaveText(/4.45 kgWeight · 50th$/);
  await expect(button(page, 'Birth')).toHaveText(/3.40 kgWeight · 54th50.0 cmLength · 52nd$/);
  await page.getByRole('radio', { name: 'Length' }).click();
  await expect.poll(shown(page)).toContain('One point: 50.0 cm');
  expect(await shown(page)()).not.toMatch(/Since|NaN/);
  await page.getByRole('radio', { name: 'Head' }).click();
  await expect(page.getByText('No data')).toBeVisible();
});

test('7 lb 11.5 oz outlasts a save in metric, and only its author can change or delete it', async ({
  phone,
}) => {
  const parent = await createParent({ lines: [girl('2026-05-01')], units: 'imperial' });
  const page = await phone(parent, { path: '/growth' });
  await add(page, { Date: '2026-05-01', 'Weight, pounds': '7', Ounces: '11.5' });
  async function switchTo(units) {
    await openTab(page, 'Today');
    await button(page, 'Settings').click();
    await field(page, 'Units').selectOption(units);
    await button(page, 'Back').click();
    await openTab(page, 'Growth');
  }

  await switchTo('metric');
  await button(page, '3.50 kg').click();
  await expect(field(page, 'Weight')).toHaveValue('3.501');
  await save(page);
  await switchTo('imperial');

  await button(page, '7 lb 11.5 oz').click();
  await button(page, 'Delete measurement').click();
  await expect(page.getByText('No measurements yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, '7 lb 11.5 oz')).toBeVisible();

  const other = await phone(await createCaregiver(parent), { path: '/growth' });
  await expect.poll(shown(other)).toContain('by Anna 3.50 kg');
  await expect(button(other, /3.50 kg|Edit/)).toHaveCount(0);
});
