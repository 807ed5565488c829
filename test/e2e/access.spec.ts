import { saveRecord } from '@/services/store';
import { accessFaults } from './support/access';
import { sensorsOf } from './support/sensors';
import { button, openTab } from './support/steps';
import { createParent, expect, test } from './support/test';

const LONGEST_NAME = 'Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley Junior';
const BACK = /^Back$/;
const CLOSE = /^Close$/;
const A_SESSION = / score$/;

/** For each tab, the buttons that lead through everything behind it. */
const TOUR = {
  Today: [
    ...[/^Heart rate,/, /^Notify Me!/, BACK, BACK, /^Position,/, BACK, /^Insights/, BACK],
    ...[/^Notes/, /^Write a note/, BACK, BACK, /^Settings/, /^Pair a sensor/, BACK, BACK],
    ...[LONGEST_NAME, /^Add a baby/, BACK],
  ],
  Feeding: [/^Add breastfeed/, CLOSE, A_SESSION, BACK],
  Sleep: [A_SESSION, BACK],
  Growth: [/^Add/, CLOSE],
  Reports: [/^Preview/, BACK],
};

async function audit(page, screen) {
  const skeletons = page.getByRole('progressbar', { name: 'Loading' }).and(page.locator(':empty'));
  await expect(skeletons).toHaveCount(0);
  // Paper's ripple is wider than its control while it fades.
  await expect(page.locator('[data-paper-ripple]:visible')).toHaveCount(0);
  expect.soft(await accessFaults(page), screen).toEqual([]);
}

async function walk(page, start, steps) {
  await audit(page, start);
  for (const step of steps) {
    await button(page, step).first().click();
    if (step !== BACK && step !== CLOSE) await audit(page, `${start}, after ${step}`);
  }
}

for (const { units, ...look } of [
  { width: 320, colorScheme: 'light', units: 'imperial', locale: 'en-US' },
  { width: 430, colorScheme: 'dark', units: 'metric' },
]) {
  test(`every screen is accessible and fits at ${look.width} wide, ${look.colorScheme}`, async ({
    phone,
  }) => {
    test.slow();
    const welcome = await phone(null, look);
    await button(welcome, /^Sign in$/).waitFor();
    await walk(welcome, 'Welcome', [/Create an account/, BACK, /Forgot/]);
    await welcome.close();

    const prepare = (store, { baby }) =>
      store.write((tx) =>
        saveRecord(tx, 'note', {
          id: baby.id,
          babyId: baby.id,
          text: 'Rash on arm',
          photoIds: [],
          createdAt: tx.now,
        }),
      );
    const parent = await createParent({
      baby: { name: LONGEST_NAME },
      days: 8,
      paired: true,
      units,
      prepare,
    });
    const page = await phone(parent, look);
    await sensorsOf(page).send('body', { hr: 190, spo2: 255, bat: 12 });
    await button(page, /^SpO2, No reading/).waitFor();
    for (const [tab, steps] of Object.entries(TOUR)) {
      await openTab(page, tab);
      await walk(page, tab, steps);
    }
    await sensorsOf(page).send('body', { hr: 190 });
    await button(page, /^Acknowledge/).waitFor();
    await audit(page, 'An alert');
  });
}
