import { dayOf, shiftDay } from '@/lib/days';
import { emulatorUrl } from '../../dev/emulatorSettings';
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
  signOut,
  signUp,
  tap,
  text,
} from './support/accounts';
import { field, openTab } from './support/steps';
import { createParent, expect, freshEmail, test } from './support/test';

const NOTICE = 'Pipit is not a medical device';
test('check 1: the first sign-in shows the notice, which must be accepted, then an empty Baby setup', async ({
  phone,
}) => {
  const page = await phone(null);
  await signUp(page, 'Anna', freshEmail());
  await tap(page, 'Accept and continue');
  await expect(text(page, 'Tick the box to go on.')).toBeVisible();

  await page.goto('/add-baby');
  await expect(heading(page, NOTICE)).toBeVisible();
  await expect(heading(page, BABY_SETUP)).toBeHidden();
  await acceptNotice(page);

  await expect(heading(page, BABY_SETUP)).toBeVisible();
  for (const label of ['Name', 'Birth date', 'Due date', 'Weight', 'Length', 'Head']) {
    await expect(field(page, label)).toHaveValue('');
  }
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText([/baby’s name/, /birth date/, /Choose one/]);

  await setUpBaby(page, { Name: 'Mira', 'Birth date': shiftDay(dayOf(Date.now()), -10), Weight: '3210' });
  await expect(page.getByRole('alert')).toHaveText(/3\.21 kg/);
  await setUpBaby(page, { Weight: '3,21' });
  await expect(heading(page, 'Pair Mira’s sensors')).toBeVisible();
  await tap(page, 'Pair later in Settings');

  await expect(shownBaby(page, 'Mira')).toBeVisible();
  for (const [name, content] of [
    ['Feeding', 'No feeds yet'],
    ['Sleep', 'No sleeps yet'],
    ['Growth', /3\.21/],
  ]) {
    await openTab(page, name);
    await expect(text(page, content).first()).toBeVisible();
  }
});

test('a refused sign-in says why and keeps what was typed, and a reset password works', async ({ phone }) => {
  const [{ email }, page] = await Promise.all([createParent(), phone(null)]);
  async function expectRefusal(typedEmail, message) {
    await signIn(page, typedEmail, 'not-my-password');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(field(page, 'Email')).toHaveValue(typedEmail);
    await expect(field(page, 'Password')).toHaveValue('not-my-password');
  }
  await expectRefusal('anna@example', /doesn’t look like an email address/);
  await expectRefusal(email, /don’t match/);
  await page.context().setOffline(true);
  await expectRefusal(email, /No connection/);
  await page.context().setOffline(false);
  await expectRefusal(freshEmail(), /don’t match/);

  await signUp(page, 'Anna', email);
  await expect(page.getByRole('alert')).toHaveText(/already has an account/);
  await tap(page, 'Back');

  await fill(page, { Email: email });
  await tap(page, /Reset it/);
  await tap(page, 'Email me a reset link');
  await expect(text(page, `If ${email} has an account`)).toBeVisible();
  await fetch(`${await emailedLink(email)}&newPassword=a-new-password`);
  await tap(page, 'Back to sign in');
  await signIn(page, email.toUpperCase(), 'a-new-password');
  await expect(shownBaby(page, 'Mira')).toBeVisible();
});

test('a sign-in link works once, opened or pasted', async ({ phone }) => {
  const email = freshEmail();
  const page = await phone(null);
  async function askForLink() {
    await fill(page, { Email: email });
    await tap(page, 'Email me a sign-in link');
    await expect(heading(page, 'Check your email')).toBeVisible();
    return emailedLink(email);
  }

  const first = await askForLink();
  await page.goto(first);
  await expect(heading(page, NOTICE)).toBeVisible();
  await tap(page, 'Sign out');

  const second = await askForLink();
  for (const [pasted, outcome] of [
    [second.slice(0, 60), text(page, /isn’t a link from Pipit/)],
    [first, text(page, /expired or was already used/)],
    [`Sign in to Pipit <${second}>`, heading(page, NOTICE)],
  ]) {
    await fill(page, { 'Link from the email': pasted });
    await tap(page, 'Sign in with this link');
    await expect(outcome).toBeVisible();
  }
});

test('a new phone waits for the account, follows the link that opened it, and then opens without a server', async ({
  phone,
}) => {
  const parent = await createParent({ units: 'imperial' });
  const firestore = `${emulatorUrl('firestore')}/**`;
  const page = await phone(null, {
    path: '/settings',
    async before(opening) {
      await opening.route('**/seeds/*.db', (route) => route.fulfill({ status: 404 }));
      await opening.route(firestore, (route) => route.abort());
    },
  });
  await signIn(page, parent.email);
  await expect(heading(page, 'Waiting for a connection')).toBeVisible();
  await page.unroute(firestore);
  await expect(field(page, 'Units')).toHaveValue('imperial');

  // A weak signal: requests leave, and no answer ever comes.
  for (const service of ['auth', 'firestore'])
    await page.route(`${emulatorUrl(service)}/**`, () => undefined);
  await page.reload();
  await expect(field(page, 'Units')).toHaveValue('imperial');
});

test('a second account on the phone sees nothing of the first, whose unsynced edits wait for it', async ({
  phone,
}) => {
  const parent = await createParent();
  const page = await phone(parent, { path: '/settings' });
  await tap(page, new RegExp(parent.email));
  await page.context().setOffline(true);
  await fill(page, { 'Your name': 'Annie' });
  await tap(page, 'Save');
  await tap(page, /^Sign out/);
  await expect(page.getByRole('alertdialog')).toContainText('haven’t synced yet');
  await agree(page, 'Sign out');
  await expect(heading(page, 'Pipit')).toBeVisible();
  await page.context().setOffline(false);

  await signUp(page, 'Omar', freshEmail());
  await acceptNotice(page);
  await expect(heading(page, BABY_SETUP)).toBeVisible();
  await setUpBaby(page, { Name: 'Noor', 'Birth date': dayOf(Date.now()) });
  await tap(page, 'Pair later in Settings');
  await tap(page, 'Settings');
  await tap(page, /^Switch or add a baby/);
  await expect(page.getByRole('dialog')).toContainText('Noor');
  await expect(page.locator('body')).not.toContainText(/Mira|Anna|Annie/);
  await tap(page, 'Close');
  await signOut(page);

  await signIn(page, parent.email);
  await expect(shownBaby(page, 'Mira')).toBeVisible();
  const otherPhone = await phone(parent, { path: '/settings' });
  await expect(text(otherPhone, 'Annie (you)')).toBeVisible();
});
