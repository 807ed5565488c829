import { expect } from '@playwright/test';
import { emulatorUrl, PROJECT_ID } from '../../../dev/emulatorSettings';
import { DEMO_PASSWORD } from '../../../dev/logins';
import { field } from './steps';

export const BABY_SETUP = 'Who is Pipit for?';

// Screens further down a stack stay in the page, hidden.
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const agree = (page, name) => tap(page.getByRole('alertdialog'), name);

export const shownBaby = (page, name) => page.getByRole('button', { name: `${name}, switch baby` });

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function signIn(page, email, password = DEMO_PASSWORD) {
  await fill(page, { Email: email, Password: password });
  await tap(page, 'Sign in');
}

export async function signUp(page, name, email) {
  await tap(page, /Create an account/);
  await fill(page, { 'Your name': name, Email: email, Password: DEMO_PASSWORD });
  await tap(page, 'Create account');
}

/** From Settings. */
export async function signOut(page) {
  await tap(page, /^Sign out/);
  await agree(page, 'Sign out');
}

export async function acceptNotice(page) {
  await page.getByRole('checkbox', { name: /I understand/ }).click();
  await tap(page, 'Accept and continue');
}

export async function setUpBaby(page, values) {
  await fill(page, values);
  await page.getByRole('radio', { name: 'Female' }).click();
  await tap(page, 'Continue');
}

/** The link in the latest email that Firebase Authentication sent to this address. */
export async function emailedLink(email) {
  let link;
  await expect(async () => {
    const response = await fetch(`${emulatorUrl('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    link = (await response.json()).oobCodes.findLast((sent) => sent.email === email).oobLink;
  }).toPass();
  return link;
}
