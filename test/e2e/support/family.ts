import { randomUUID } from 'node:crypto';
import { demoBaby } from '../../../dev/demoBaby';
import { seedCaregiver, seedParent } from '../../../dev/seed/family';

export const freshEmail = () => `${randomUUID()}@example.com`;

/**
 * A parent, Anna, with a baby. Its data is `lines` (a recording), or `days` of the simulated baby up to now,
 * or nothing. `baby` holds options of the simulated baby, such as name, sex, ageDays and calm.
 */
export function createParent({
  baby,
  days,
  lines,
  units,
  paired = false,
  upload = 'entries',
  prepare,
  now,
} = {}) {
  const at = now ?? Date.now();
  return seedParent(
    { email: freshEmail(), displayName: 'Anna', units },
    {
      lines: lines ?? demoBaby(at, { ...baby, ...(days === undefined ? { from: at } : { days }) }),
      paired,
      upload,
      prepare,
      clock: now && (() => now),
    },
  );
}

export const createCaregiver = (parent, { units } = {}) =>
  seedCaregiver({ email: freshEmail(), displayName: 'Sam', units }, parent.inviteCode);
