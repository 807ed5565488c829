import { saveRecord } from '@/services/store';
import { sensorsOf } from './support/sensors';
import { button } from './support/steps';
import { createCaregiver, createParent, expect, test } from './support/test';

test('an offline edit of a note that was deleted since is undone, and its text is kept', async ({
  phone,
}) => {
  const note = { id: 'rash', text: 'Rash on arm', photoIds: [], createdAt: Date.now() };
  const prepare = (store, { baby }) =>
    store.write((tx) => saveRecord(tx, 'note', { ...note, babyId: baby.id }));
  const parent = await createParent({ prepare });
  const [tablet, page] = await Promise.all([0, 1].map(() => phone(parent, { path: '/notes' })));
  const offline = tablet.getByText('Offline – changes will sync');

  await button(tablet, 'Edit note').click();
  await tablet.getByRole('textbox', { name: 'Note' }).fill('Rash on both arms');
  await tablet.context().setOffline(true);
  await expect(offline).toBeVisible();
  await button(tablet, 'Save note').click();
  await expect(tablet.getByRole('article')).toContainText('Rash on both arms');

  await button(page, 'Edit note').click();
  await button(page, 'Delete note').click();
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await tablet.context().setOffline(false);
  await expect(tablet.getByText('No notes yet')).toBeVisible();
  await expect(offline).toBeHidden();
  await tablet.reload();
  await expect(tablet.getByText('Your change to a note wasn’t saved')).toBeVisible();
  await button(tablet, 'See what you typed').click();
  await expect(tablet.getByRole('dialog')).toContainText('Rash on both arms');
  await button(tablet, 'I don’t need this any more').click();
  await expect(tablet.getByText('wasn’t saved')).toBeHidden();
});

test("a caregiver's Today shows the readings and the bottle feed that the parent's phone hears", async ({
  phone,
}) => {
  const parent = await createParent();
  const page = await phone(parent, { path: '/pairing' });
  const caregiver = await phone(await createCaregiver(parent));
  await button(page, 'Pair Body sensor 4F2A').click();
  await button(page, 'Pair Bottle sensor 91C7').click();

  const sensors = sensorsOf(page);
  await sensors.send('bottle', { remainingMl: 120, flowMlMin: 8, tempC: 37 });
  await sensors.send('body', { hr: 141 });
  await expect(caregiver.getByTestId('tile-heartRate')).toContainText('141');
  await expect(caregiver.getByText('Bottle feed in progress')).toBeVisible();

  await sensors.drop('bottle');
  await expect(caregiver.getByText('Bottle feed in progress')).toBeHidden();
});
