import { isSameLimit, type Limits } from '@/lib/alerts';
import { alertRuleId } from '@/lib/records';
import { METRICS } from '@/lib/samples';
import { saveRecord, type Tx } from '../store';
import { endAlerts } from './derive';
import { limitsInForce } from './limits';

/** Puts these limits in force for every member. One that is unchanged stays with whoever set it. */
export async function saveLimits(tx: Tx, babyId: string, limits: Partial<Limits>): Promise<void> {
  const inForce = await limitsInForce(tx.db, babyId);
  for (const metric of METRICS) {
    const limit = limits[metric];
    if (!limit || isSameLimit(limit, inForce[metric])) continue;
    // It must outrank the rule that it replaces, even if that came from a phone whose clock is ahead.
    const now = Math.max(tx.now, (inForce[metric].setAt ?? 0) + 1);
    const id = alertRuleId(babyId, metric, tx.userId);
    await saveRecord({ ...tx, now }, 'alertRule', { ...limit, id, babyId, metric }, { restamp: true });
  }
  await endAlerts(tx, babyId);
}
