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
  if (now) await page.clock.setSystemTime(now);
  await before?.(page);
  await page.goto(account ? `${path}${path.includes('?') ? '&' : '?'}as=${account.email}` : path);
  return page;
}
