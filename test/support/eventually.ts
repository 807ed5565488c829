import { setTimeout as sleep } from 'node:timers/promises';

/** Runs a check until it passes, and gives its result. When the time is up, its failure stands. */
export async function eventually(check, timeout = 30_000) {
  for (const deadline = Date.now() + timeout; ; await sleep(25)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}
