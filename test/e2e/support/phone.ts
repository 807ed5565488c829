import { phoneTimeZone } from '@/lib/days';
import { APP_URL } from '../../../dev/web';

/**
 * A phone: a browser context with its own database, at `path`, signed in as `account` unless that is null.
 * `now` starts its clock at that time, `before(page)` runs ahead of loading, and the rest are context options.
 */
export async function openPhone(
  browser,
  account,
  { path = '/', width = 390, height = 844, now, before, ...options } = {},
) {
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: { width, height },
    locale: 'en-GB',
    timezoneId: phoneTimeZone(),
    reducedMotion: 'reduce',
    ...options,
  });
  const page = await context.newPage();
  // A demo that ran earlier leaves this file, which would make the simulated sensors stream by themselves.
  await context.route('**/seeds/simulation.json', (route) => route.fulfill({ contentType: 'text/html' }));
  if (now) await page.clock.setSystemTime(now);
  // Under `npm run dev`, Expo covers the footer with a toast whenever Firestore logs that it is offline.
  await page.addInitScript(`document.adoptedStyleSheets.push(new CSSStyleSheet());
    document.adoptedStyleSheets[0].replaceSync('#error-toast { display: none !important }')`);
  await before?.(page);
  await page.goto(account ? `${path}${path.includes('?') ? '&' : '?'}as=${account.email}` : path);
  return page;
}
