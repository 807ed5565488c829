import { shiftDay } from '@/lib/days';
import { DEMO_PASSWORD } from '../../dev/logins';
import {
  acceptNotice,
  BABY_SETUP,
  agree,
  emailedLink,
  fill,
  heading,
  setUpBaby,
  shownBaby,
  signIn,
  signUp,
  tap,
  text,
} from './support/accounts';
import { collectPrints, pdfPages } from './support/printing';
import { openTab } from './support/steps';
import { createCaregiver, createParent, expect, freshEmail, test } from './support/test';

const inviteCode = (page) => text(page, /^[A-Z\d]{3} [A-Z\d]{3}$/);

/** Today's figures depend on the time, so each phone makes its report at the same `now`. */
async function reportText(browser, page, now) {
  await openTab(page, 'Reports');
  await page.clock.setFixedTime(now);
  await tap(page, 'Create and share');
  await expect.poll(() => page.printed.length).toBe(1);
  await page.clock.setSystemTime(Date.now());
  return (await pdfPages(browser, page.printed[0])).join('').replace(/\s+/g, ' ');
}

test('a caregiver joins by code, gets the same report, and loses the baby on removal', async ({
  browser,
  phone,
}) => {
  const now = Date.now();
  const parent = await createParent({ days: 1, upload: 'all', now });
  const [anna, sam] = await Promise.all([
    phone(parent, { before: collectPrints, permissions: ['clipboard-read', 'clipboard-write'] }),
    phone(null, { before: collectPrints }),
  ]);
  const parentsReport = await reportText(browser, anna, now);
  expect(parentsReport).toMatch(/\d+ bpm/);
  await openTab(anna, 'Today');
  await tap(anna, 'Settings');
  const code = await inviteCode(anna).innerText();
  await tap(anna, 'Share the invite code');
  await expect.poll(() => anna.evaluate('navigator.clipboard.readText()')).toContain(code);

  await signUp(sam, 'Sam', freshEmail());
  await acceptNotice(sam);
  await tap(sam, /Join with code/);
  await fill(sam, { 'Invite code': 'AAAAAA' });
  await tap(sam, 'Join');
  await expect(sam.getByRole('alert')).toHaveText(/No baby has that code/);
  await fill(sam, { 'Invite code': code.toLowerCase() });
  await tap(sam, 'Join');
  await expect(shownBaby(sam, 'Mira')).toBeVisible();
  expect(await reportText(browser, sam, now)).toBe(parentsReport);

  await tap(anna, 'Remove Sam');
  await agree(anna, 'Remove');
  await expect(text(sam, 'Mira is no longer in your account')).toBeVisible();
  await expect(inviteCode(anna)).not.toHaveText(code);
  await sam.reload();
  await expect(heading(sam, BABY_SETUP)).toBeVisible();
});

test('a parent adds a premature twin, corrects her name, switches between the two and deletes one', async ({
  phone,
}) => {
  const parent = await createParent();
  const page = await phone(parent);
  await shownBaby(page, 'Mira').click();
  await tap(page, /^Add a baby/);
  await setUpBaby(page, { Name: 'Zoe', 'Birth date': parent.baby.birthDate, Weight: '0.9' });
  await expect(page.getByRole('alert')).toHaveText([/Born early\?/, /Too low/]);
  await fill(page, { 'Due date': shiftDay(parent.baby.birthDate, 90) });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await tap(page, 'Continue');
  await expect(heading(page, 'Pair a sensor')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Settings');
  await tap(page, /^Zoe Female/);
  await fill(page, { Name: 'Zoë <Jo> & A/B' });
  await tap(page, 'Save');
  await tap(page, /^Switch or add a baby/);
  await tap(page.getByRole('dialog'), /^Mira/);

  await tap(page, /^Delete Mira/);
  await fill(page, { 'Type the baby’s name to confirm': 'Mia' });
  await tap(page, 'Delete baby');
  await expect(page.getByRole('alert')).toHaveText('Type “Mira” to confirm.');
  await fill(page, { 'Type the baby’s name to confirm': 'mira ' });
  await page.context().setOffline(true);
  await tap(page, 'Delete baby');
  await expect(page.getByRole('alert')).toHaveText(/couldn’t reach its server/);
  await page.context().setOffline(false);
  await tap(page, 'Delete baby');
  await expect(page.getByRole('dialog')).toBeHidden();

  await tap(page, 'Back');
  await shownBaby(page, 'Zoë <Jo> & A/B').click();
  await expect(page.getByRole('dialog')).toContainText('Zoë');
  await expect(page.getByRole('dialog')).not.toContainText('Mira');
});

test('a parent is led through deleting their baby and then the account, and every phone loses its copy', async ({
  phone,
}) => {
  const parent = await createParent();
  const [anna, sam] = await Promise.all([
    phone(parent, { path: '/settings' }),
    phone(await createCaregiver(parent)),
  ]);
  await expect(shownBaby(sam, 'Mira')).toBeVisible();

  await tap(anna, /^Delete account/);
  await expect(text(anna, 'First delete Mira')).toBeVisible();
  await fill(anna, { 'Type the baby’s name to confirm': 'Mira' });
  await tap(anna, 'Delete baby');
  await expect(heading(sam, BABY_SETUP)).toBeVisible();

  await fill(anna, { Password: 'not-my-password' });
  await tap(anna, 'Delete my account');
  await expect(text(anna, /don’t match/)).toBeVisible();
  await fill(anna, { Password: DEMO_PASSWORD });
  await tap(anna, 'Delete my account');
  await expect(heading(anna, 'Pipit')).toBeVisible();
  // The phone's note of an account goes last, once its database and files are gone.
  await expect.poll(() => anna.evaluate('JSON.stringify(localStorage)')).not.toContain(parent.userId);
  await signIn(anna, parent.email);
  await expect(text(anna, /don’t match/)).toBeVisible();
});

test('a caregiver cannot delete or remove, but can leave, and delete their account by link', async ({
  phone,
}) => {
  const caregiver = await createCaregiver(await createParent());
  const page = await phone(caregiver, { path: '/settings' });
  await expect(text(page, '2 members')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Remove|Delete Mira|Mira)/ })).toHaveCount(0);
  await tap(page, /^Leave Mira’s family/);
  await agree(page, 'Leave');
  await expect(heading(page, BABY_SETUP)).toBeVisible();

  await tap(page, 'Delete account');
  await tap(page, 'Email me a link instead');
  await page.goto(await emailedLink(caregiver.email));
  await tap(page, 'Delete my account');
  await expect(text(page, 'Your account has been deleted')).toBeVisible();
});
