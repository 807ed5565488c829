import isEqual from 'lodash.isequal';

const CALM = { latency: () => 20, happens: () => false };

/**
 * One run of the app's connection to a MemoryDatabase. `weather` decides how long each message takes
 * and which of the faults named below happen.
 */
export function memoryServer(database, userId, { online = true, weather = CALM } = {}) {
  const { clock } = database;
  const watches = new Set();
  const unsent = [];
  let lastDelivery = 0;

  /** Reads share one stream, as Firestore's do, so their answers keep their order. */
  function deliver(callback) {
    lastDelivery = Math.max(lastDelivery, clock.now() + weather.latency());
    clock.after(lastDelivery - clock.now(), callback);
  }

  async function read(answer) {
    if (!online || weather.happens('failedRead')) throw new Error('unavailable');
    const found = answer();
    await new Promise(deliver);
    return found;
  }

  function refresh(watch) {
    const ifWatched = (tell) => deliver(() => online && watches.has(watch) && tell(watch.watcher));
    try {
      if (weather.happens('brokenWatch')) throw new Error('unavailable');
      const result = database.result(userId, watch.query);
      if (isEqual(result, watch.told) && !weather.happens('repeatedResult')) return;
      watch.told = result;
      ifWatched((watcher) => watcher.onResult(result));
    } catch (error) {
      ifWatched((watcher) => watches.delete(watch) && watcher.onError(error));
    }
  }

  function restart(watch) {
    watch.told = undefined;
    if (online) refresh(watch);
    else watch.watcher.onUnreachable?.();
  }

  const touched = new Set();
  function onWrite(collection, id) {
    for (const watch of watches) {
      const { query } = watch;
      if (touched.has(watch) || (query.collection !== collection && query.document !== `${collection}/${id}`))
        continue;
      touched.add(watch);
      // A batch shows all at once.
      queueMicrotask(() => touched.delete(watch) && online && refresh(watch));
    }
  }
  database.listeners.add(onWrite);

  const travel = () => new Promise((arrive) => clock.after(weather.latency(), arrive));

  async function commit(writes) {
    if (!online) await new Promise((resume) => unsent.push(resume));
    await travel();
    database.commit(userId, writes);
    await travel();
    if (weather.happens('lostAnswer')) throw new Error('unavailable');
    // The SDK sends a write again when its connection broke before the answer came.
    if (!online || weather.happens('repeatedWrite')) await commit(writes);
  }

  return {
    commit,
    get: (document) => read(() => database.result(userId, { document })[0] ?? null),
    page: (query) => read(() => database.page(userId, query)),
    watch(query, watcher) {
      const watch = { query, watcher };
      watches.add(watch);
      restart(watch);
      return () => void watches.delete(watch);
    },
    reconnect: async () => watches.forEach(restart),

    setOnline(value) {
      online = value;
      watches.forEach(restart);
      if (online) unsent.splice(0).forEach((resume) => resume());
    },
    close: () => database.listeners.delete(onWrite),
  };
}
