export const button = (page, name) => page.getByRole('button', { name });
export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** All that a screen reader finds, on one line. It leaves out the tabs and screens behind the one shown. */
export const shown = (page) => async () =>
  (await page.locator('body').ariaSnapshot())
    .replace(/^\s*- \w+:?|\[level=\d\]|":?/gm, '')
    .replace(/\s+/g, ' ');
