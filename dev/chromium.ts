import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches `CHROMIUM_PATH`, else the `chromium` on PATH, else the one that `playwright install` brought. */
export const chromiumOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
};
