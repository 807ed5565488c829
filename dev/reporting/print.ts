import type { Browser, Page } from '@playwright/test';
import pTimeout from 'p-timeout';
import { SECOND } from '@/lib/days';
import { Refusal } from '@/lib/refusal';
import { chromiumOptions } from '../chromium';

const PATIENCE_SECONDS = 30;

export async function launchChromium(): Promise<Browser> {
  // Loaded late, since it takes a second and figures alone need no browser.
  const { chromium } = await import('@playwright/test');
  try {
    return await chromium.launch({ ...chromiumOptions, timeout: PATIENCE_SECONDS * SECOND });
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    throw new Refusal(`Chromium did not start. Install it, or set CHROMIUM_PATH to it. (${reason})`);
  }
}

export async function printOn(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  await page.evaluate('document.fonts.ready.then(() => undefined)');
  return page.pdf({ preferCSSPageSize: true, printBackground: true });
}

export async function printPdf(html: string): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    return await pTimeout(
      browser.newPage().then((page) => printOn(page, html)),
      {
        milliseconds: PATIENCE_SECONDS * SECOND,
        message: new Refusal(`Chromium did not finish printing in ${PATIENCE_SECONDS} s. Try again.`),
      },
    );
  } finally {
    await browser.close();
  }
}
