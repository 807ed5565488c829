import { getTableName } from 'drizzle-orm';
import isEqual from 'lodash.isequal';
import mitt from 'mitt';
import { SECOND } from '@/lib/days';
import {
  acknowledgements,
  alertEvents,
  alertRules,
  babies,
  sensors,
  users,
  type Sensor,
} from '@/lib/records';
import type { RadioState, SensorLink } from '../sensorLink';
import type { Db } from '../store';
import { samples } from '../store/tables/samples';
import { openChannel, type Channel } from './channel';
import { createNotifier, type NotifierOptions } from './notifier';
import { oneAtATime } from './oneAtATime';
import { readOverview, UNREADABLE, type Overview } from './overview';
import { addressOf, readPairedSensors } from './pairing';

const TICK = 15 * SECOND;
const STARTING_FOR = 5 * SECOND;
const WATCHED_TABLES = [samples, alertEvents, acknowledgements, alertRules, sensors, babies, users].map(
  getTableName,
);

export interface MonitorOptions extends NotifierOptions {
  link: SensorLink;
}

export type Monitor = ReturnType<typeof startMonitor>;

/**
 * Watches over all of an account's babies, whatever is on screen: keeps this member's sensors connected,
 * and raises the notifications for alerts, which may come from a sensor or from another phone.
 */
export function startMonitor(options: MonitorOptions) {
  const { store, link, clock } = options;
  const changes = mitt<{ change: Overview }>();
  const channels = new Map<string, Channel>();
  const notify = createNotifier(options);
  const startedAt = clock();
  let overview: Overview | null = null;
  let radio: RadioState | null = null;
  let stopWatchingRadio: (() => void) | null = null;
  let alarm: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function closeChannelsExcept(own: Sensor[]) {
    for (const [id, channel] of channels) {
      if (own.some((sensor) => sensor.id === id)) continue;
      channel.close();
      channels.delete(id);
    }
    if (own.length > 0) return;
    stopWatchingRadio?.();
    stopWatchingRadio = radio = null;
  }

  async function connect(db: Db, own: Sensor[]) {
    for (const sensor of own.filter(({ id }) => !channels.has(id))) {
      const address = await addressOf(sensor).read(db);
      channels.set(sensor.id, openChannel(sensor, address, { store, link, clock, onChange: review }));
      // A phone without sensors of its own never touches Bluetooth, and so is never asked for it.
      stopWatchingRadio ??= link.watchRadio((state) => {
        radio = state;
        void review();
      });
    }
    closeChannelsExcept(own);
  }

  async function look(db: Db) {
    const paired = await readPairedSensors(db);
    const own = paired.filter((sensor) => sensor.ownerId === store.userId);
    await connect(db, own);
    const now = clock();
    const stateOf = (sensor: Sensor) => channels.get(sensor.id)?.state;
    return readOverview(db, paired, { radio, stateOf, quietUntil: startedAt + STARTING_FOR }, now);
  }

  const review: () => Promise<void> = oneAtATime(async () => {
    if (stopped) return;
    const next = await store.read(look).catch((error): Overview => {
      console.warn('The monitor could not read the store', error);
      return { ...(overview ?? UNREADABLE), notices: UNREADABLE.notices, staleAt: Infinity };
    });
    clearTimeout(alarm);
    if (next.staleAt - clock() <= TICK) alarm = setTimeout(review, next.staleAt - clock());
    if (!isEqual(next, overview)) {
      overview = next;
      changes.emit('change', next);
    }
    await notify(next);
  });

  async function refresh() {
    await Promise.all([...channels.values()].map((channel) => channel.tick()));
    await review();
  }

  const ticker = setInterval(refresh, TICK);
  const stopWatchingStore = store.onChange((tables) => {
    if (tables.has(getTableName(alertRules))) void refresh();
    else if (WATCHED_TABLES.some((table) => tables.has(table))) void review();
  });
  void review();

  return {
    /** Reports the present overview, once the store has been read, and then each change. */
    watch(listener: (overview: Overview) => void) {
      if (overview) listener(overview);
      changes.on('change', listener);
      return () => changes.off('change', listener);
    },
    /** Catches up with the clock at once, as after the app was suspended. */
    refresh,
    /** Leaves scheduled notifications in place, so that a parent hears that monitoring has stopped. */
    async stop() {
      stopped = true;
      clearInterval(ticker);
      stopWatchingStore();
      await review();
      clearTimeout(alarm);
      closeChannelsExcept([]);
    },
  };
}
