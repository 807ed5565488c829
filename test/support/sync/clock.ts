import { setImmediate } from 'node:timers/promises';

/** A clock that moves only when told to. After each timer it lets every promise that can settle do so. */
export function manualClock(start) {
  let now = start;
  const timers = new Set();
  return {
    now: () => now,
    after(ms, callback) {
      const timer = { at: now + Math.max(0, ms), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms) {
      const end = now + ms;
      for (;;) {
        await setImmediate();
        let next;
        for (const timer of timers) if (timer.at <= end && !(next?.at <= timer.at)) next = timer;
        if (!next) break;
        timers.delete(next);
        now = next.at;
        next.callback();
      }
      now = end;
    },
  };
}
