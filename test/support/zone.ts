/** Moves the phone from Europe/Berlin to another zone: until the test ends or, outside a test, from here on. */
export const setZone = (zone) => globalThis.setProcessZone(zone);
