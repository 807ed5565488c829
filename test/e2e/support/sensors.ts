const CALM = { hr: 132, tempC: 36.6, spo2: 98, pos: 'back', stage: 'awake', bat: 74 };

/**
 * Drives the simulated sensors of a page, which stay silent until told otherwise. Each call waits until
 * the app is connected to a sensor of that kind. A body packet's missing fields are calm readings.
 */
export function sensorsOf(page) {
  const connected = (kind) =>
    page.waitForFunction(
      (kind) =>
        globalThis.simulatedLink?.sensors.find((sensor) => sensor.kind === kind && sensor.isSubscribed()),
      kind,
    );
  const filled = (kind, fields) => (kind === 'body' ? { ...CALM, ...fields } : fields);

  /** Takes the sensor out of reach. Gives the function that buffers `{ at: ms, ...fields }` packets and brings it back. */
  async function drop(kind) {
    const sensor = await connected(kind);
    await sensor.evaluate((sensor) => sensor.setInReach(false));
    return (packets = []) =>
      sensor.evaluate(
        (sensor, packets) => {
          for (const { at, ...fields } of packets) sensor.keep(fields, at);
          sensor.setInReach(true);
        },
        packets.map((packet) => filled(kind, packet)),
      );
  }

  return {
    connected,
    drop,
    /** Sends one live packet. */
    async send(kind, fields = {}) {
      await (
        await connected(kind)
      ).evaluate((sensor, fields) => sensor.measure(fields), filled(kind, fields));
    },
    /** Delivers past packets, `{ at: ms, ...fields }`, as a reconnecting sensor would. */
    async backfill(kind, packets) {
      await (
        await drop(kind)
      )(packets);
    },
    async setRadio(state) {
      await page.waitForFunction(() => globalThis.simulatedLink);
      await page.evaluate((state) => globalThis.simulatedLink.setRadio(state), state);
    },
  };
}

// Kept as text, so that no compiler's helpers end up in the page.
const fakeNotifications = (permission) => `
  globalThis.shownNotifications = [];
  globalThis.Notification = class {
    static permission = ${JSON.stringify(permission)};
    static async requestPermission() { return (this.permission = 'granted'); }
    constructor(title, { body }) { shownNotifications.push(Object.assign(this, { title, body })); }
    close() {}
  };`;

/** Headless Chromium shows no notifications. Call this before the page loads to collect them instead. */
export async function collectNotifications(page, permission = 'granted') {
  await page.addInitScript(fakeNotifications(permission));
  await page.evaluate(`${fakeNotifications(permission)}; undefined`);
  return {
    shown: () =>
      page.evaluate(() => globalThis.shownNotifications.map(({ title, body }) => ({ title, body }))),
    tapLatest: () => page.evaluate(() => globalThis.shownNotifications.at(-1).onclick()),
  };
}
