import { openStore } from '@/services/store';
import { nodeDriver } from '../../dev/nodeDriver';

/** The real store over SQLite in memory. Move its time by setting `store.clock.now`. */
export async function openTestStore({
  userId = 'anna',
  now = Date.parse('2026-06-15T10:00:00Z'),
  source,
} = {}) {
  const clock = { now };
  const driver = nodeDriver(source);
  const store = await openStore(driver, { userId, clock: () => clock.now });
  return { ...store, clock, driver };
}
