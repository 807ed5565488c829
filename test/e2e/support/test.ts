import { test as base, expect } from '@playwright/test';
import { openPhone } from './phone';

// What Chromium and Firestore log when a test cuts the network or types a wrong password.
const NETWORK_NOISE = /Failed to load resource|@firebase\/firestore/;

/** `phone(account, options)` opens a phone as `openPhone` does. Any error that one logs fails the test. */
export const test = base.extend({
  async phone({ browser }, provide) {
    const zone = process.env.TZ;
    const pages = [];
    const errors = [];
    await provide((account, options = {}) =>
      openPhone(browser, account, {
        ...options,
        async before(page) {
          pages.push(page);
          page.on('pageerror', (error) => errors.push(String(error)));
          page.on('console', (message) => {
            if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
              errors.push(message.text());
          });
          // Under `npm run dev`, an edit must not reload a page in the middle of a test.
          await page.routeWebSocket(/\/(hot|message)/, () => undefined);
          await options.before?.(page);
        },
      }),
    );
    process.env.TZ = zone;
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
export * from './family';
