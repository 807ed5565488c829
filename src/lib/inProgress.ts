import { MINUTE } from './days';
import type { Feed, Sleep } from './records';

// The pause that ends each kind of session, and three minutes for the news to reach another phone.
const FEED_OVER_AFTER = (3 + 3) * MINUTE;
const SLEEP_OVER_AFTER = (15 + 3) * MINUTE;

/** Only the sensor's phone can close a session. If that phone dies, the others must not say that it goes on. */
export const isInProgress = (session: Feed | Sleep, now: number) =>
  session.ongoing && now - session.endAt <= ('source' in session ? FEED_OVER_AFTER : SLEEP_OVER_AFTER);
