import { MAX_PHOTO_BYTES } from '@/lib/records';
import { saveRecord } from '@/services/store';
import { emulatorUrl } from '../../dev/emulatorSettings';
import { button } from './support/steps';
import { createCaregiver, createParent, expect, test } from './support/test';

const LOCATION = 'GPS 52.5200 N 13.4050 E';
const textBox = (page) => page.getByRole('textbox', { name: 'Note' });

/** A camera's JPEG: seeded noise, which compresses worst, with a location in its EXIF segment. */
async function cameraPhoto(page, width, height) {
  const encoded = await page.evaluate(
    ([width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pixels = new ImageData(width, height);
      for (let at = 0, noise = 1; at < pixels.data.length; at += 1) {
        noise = (noise * 48271) % 2147483647;
        pixels.data[at] = at % 4 === 3 ? 255 : noise % 256;
      }
      canvas.getContext('2d').putImageData(pixels, 0, 0);
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    [width, height],
  );
  const jpeg = Buffer.from(encoded, 'base64');
  const exif = Buffer.from(`Exif\0\0${LOCATION}`);
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe1, 0, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

async function addPhotos(page, photos) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Library').click()]);
  await chooser.setFiles(photos);
}

/** Cuts the phone off from Firebase, but not from its own code, which a real phone has installed. */
async function goOffline(page) {
  const firebase = (url) =>
    ['auth', 'firestore', 'functions'].some((name) => url.origin === emulatorUrl(name));
  await page.route(firebase, (route) => route.abort('internetdisconnected'));
  await page.reload();
  return () => page.unroute(firebase);
}

test('check 10: a note made offline with 2 photos survives a restart, then reaches a second phone', async ({
  phone,
}) => {
  const parent = await createParent();
  const page = await phone(parent, { path: '/notes' });
  await expect(page.getByText('No notes yet')).toBeVisible();
  const comeOnline = await goOffline(page);
  await expect(page.getByText('Offline – changes will sync')).toBeVisible();

  await button(page, 'Write a note').click();
  await textBox(page).fill('Rash on <left> arm');
  await addPhotos(page, [await cameraPhoto(page, 1800, 1350), await cameraPhoto(page, 300, 400)]);
  await expect(page.getByText('2 of 6')).toBeVisible();
  await button(page, 'Save note').click();
  await expect(page.getByRole('article')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('article')).toContainText('Rash on <left> arm');
  await expect(page.getByRole('article').locator('img')).toHaveCount(2);

  const other = await phone(await createCaregiver(parent), { path: '/notes' });
  await expect(other.getByText('No notes yet')).toBeVisible();
  await comeOnline();
  const arrived = other.getByRole('article');
  await expect(arrived).toContainText(/Anna.*Rash on <left> arm/, { timeout: 70_000 });
  await expect(arrived.locator('img')).toHaveCount(2);
  await expect(button(other, 'Edit note')).toBeHidden();
  for (const image of await arrived.locator('img').all()) {
    const { width, bytes } = await image.evaluate(async (img) => {
      await img.decode();
      const content = await (await fetch(img.src)).arrayBuffer();
      return { width: img.naturalWidth, bytes: new TextDecoder('latin1').decode(content) };
    });
    expect(width).toBeGreaterThanOrEqual(300);
    expect(bytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
    expect(bytes.includes(LOCATION)).toBe(false);
  }

  await button(other, 'Photo 2 of 2').click();
  await button(other, 'Previous photo').click();
  await expect(other.getByRole('heading', { name: 'Photo 1 of 2' })).toBeVisible();
});

test('a draft survives the app being killed, and limits name their cause', async ({ phone }) => {
  const page = await phone(await createParent(), { path: '/notes/new' });
  await button(page, 'Save note').click();
  await expect(page.getByRole('alert')).toContainText('Write something or add a photo');

  const long = 'z'.repeat(10_003);
  await textBox(page).fill(long);
  await addPhotos(page, Array(7).fill(await cameraPhoto(page, 40, 30)));
  await expect(page.getByText('A note holds 6 photos')).toBeVisible();
  await page.goto('/notes');
  await button(page, 'Continue your note').click();
  await expect(page.getByText('6 of 6')).toBeVisible();
  await button(page, 'Save note').click();
  await expect(page.getByRole('alert')).toContainText('10,000 characters. This one has 3 too many');
  await expect(textBox(page)).toHaveValue(long);

  await button(page, 'Remove photo 1').click();
  await addPhotos(page, [
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
  ]);
  await expect(page.getByText('A photo could not be read')).toBeVisible();
});

test('notes come newest first, a page at a time, and can be edited and deleted', async ({ phone }) => {
  const prepare = (store, { baby }) =>
    store.write(async (tx) => {
      for (let n = 1; n <= 45; n += 1) {
        const createdAt = tx.now - n * 3_600_000;
        await saveRecord(tx, 'note', {
          id: `note-${n}`,
          babyId: baby.id,
          text: `Entry ${n}.`,
          photoIds: [],
          createdAt,
        });
      }
    });
  const page = await phone(await createParent({ prepare }), { path: '/notes' });
  const top = page.getByRole('article').first();
  await expect(top).toContainText('Entry 1.');
  await button(top, 'Edit note').click();
  await textBox(page).fill('First smile');
  await button(page, 'Save note').click();
  await expect(top).toContainText('First smile');
  // Seven are in sight, and the list has drawn no others while the editor covered it.
  await expect(page.getByRole('article')).toHaveCount(7);

  await button(top, 'Edit note').click();
  await button(page, 'Delete note').click();
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(page.getByText('Entry 2.')).toBeVisible();
  await expect(page.getByText('First smile')).toBeHidden();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Entry 45.')).toBeVisible({ timeout: 500 });
  }).toPass();
});
