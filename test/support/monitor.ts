import { MINUTE } from '@/lib/days';
import { createFormat } from '@/lib/format';
import { saveLimits } from '@/services/alerts';
import { startMonitor } from '@/services/monitor';
import { createSimulatedLink } from '../sim/link';
import { SimulatedSensor } from '../sim/sensor';
import { at, openNursery } from './nursery';

export const CALM = { hr: 128, tempC: 36.5, spo2: 97, pos: 'back', stage: 'awake', bat: 74 };

const formats = {};
const formatFor = (units) =>
  (formats[units] ??= createFormat({ units, locale: 'en-GB', uses24hourClock: true }));

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const until = (time) => pass(at(time) - Date.now());

/** The system's notification tray. What is scheduled there outlives the app. */
function createTray() {
  const timers = new Map();
  const tray = {
    /** All that have rung, as "03:01 title". */
    rung: [],
    showing: new Map(),
    async show(notification) {
      tray.rung.push(`${new Date().toTimeString().slice(0, 5)} ${notification.title}`);
      tray.showing.set(notification.id, notification);
    },
    async schedule(notification, time) {
      clearTimeout(timers.get(notification.id));
      timers.set(notification.id, setTimeout(tray.show, time - Date.now(), notification));
    },
    async withdraw(id) {
      clearTimeout(timers.get(id));
      tray.showing.delete(id);
    },
  };
  return tray;
}

/** A phone with the real store and monitor, on Jest's clock, with a simulated sensor of each kind in reach. */
export async function startPhone(time, { limits, before } = {}) {
  jest.useFakeTimers({ now: typeof time === 'string' ? at(time) : time });
  const nursery = await openNursery({ now: Date.now() });
  const { store, babyId, ids } = nursery;
  Object.defineProperty(store.clock, 'now', { get: () => Date.now() });
  const body = new SimulatedSensor('body', ids.body);
  const bottle = new SimulatedSensor('bottle', ids.bottle);
  const link = createSimulatedLink([body, bottle]);
  const tray = createTray();

  const phone = {
    ...nursery,
    body,
    bottle,
    link,
    tray,
    notices: () => phone.overview.notices.map((notice) => notice.kind),
    setLimits: (changed) => store.write((tx) => saveLimits(tx, babyId, changed)),

    /** `through` stands between the monitor and the store: to fail writes, or to be another member. */
    async launch(through = store) {
      await phone.monitor?.stop();
      phone.monitor = startMonitor({
        store: through,
        link,
        notifications: tray,
        formatFor,
        clock: () => Date.now(),
      });
      phone.monitor.watch((overview) => (phone.overview = overview));
      await pass();
    },

    /** One body packet now and then one each minute. A number is a heart rate. */
    async wear(...readings) {
      for (const reading of readings.flat()) {
        body.measure({ ...CALM, ...(typeof reading === 'number' ? { hr: reading } : reading) });
        await pass(MINUTE);
      }
    },
  };
  if (limits) await phone.setLimits(limits);
  await before?.(phone);
  await phone.launch();
  return phone;
}

export const heartLimits = (low, high) => ({ limits: { heartRate: { enabled: true, low, high } } });
