import type { SensorLink } from '@/services/sensorLink';

/** A browser cannot hold a connection through the night, so sensors need the phone app. */
export const sensorLink: SensorLink = {
  requestAccess: async () => {},
  watchRadio(listener) {
    listener('unavailable');
    return () => {};
  },
  scan: () => () => {},
  open: () => ({
    backfill: () => Promise.reject(new Error('Bluetooth needs the phone app')),
    close: () => {},
  }),
};
