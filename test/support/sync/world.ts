import { SECOND } from '@/lib/days';
import { membershipId, SERVER_OWNER } from '@/lib/records';
import { documentPath } from '@/lib/records/cloud';
import { manualClock } from './clock';
import { MemoryDatabase } from './memoryDatabase';
import { Phone } from './phone';

/** A server, a clock and any number of phones. `join` and `remove` do what the Cloud Functions would. */
export function syncWorld({ now = Date.parse('2026-06-15T06:00:00Z'), weather } = {}) {
  const clock = manualClock(now);
  const database = new MemoryDatabase(clock);
  const pathOf = (babyId, userId) => documentPath('membership', membershipId(babyId, userId));
  const world = {
    clock,
    database,
    weather,
    phones: [],
    join(babyId, userId, role = 'caregiver') {
      const stamp = { ownerId: SERVER_OWNER, updatedAt: clock.now() };
      const id = membershipId(babyId, userId);
      database.put(pathOf(babyId, userId), { id, babyId, userId, role, displayName: userId, ...stamp });
    },
    remove: (babyId, userId) => database.put(pathOf(babyId, userId), null),
    addPhone(userId, { image, online = true } = {}) {
      const phone = Object.assign(new Phone(world, userId, image), { online });
      world.phones.push(phone);
      return phone.start();
    },
    /** Long enough for whatever is sent at once to arrive. */
    moment: () => clock.advance(5 * SECOND),
  };
  return world;
}
