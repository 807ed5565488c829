import { and, eq, gt } from 'drizzle-orm';
import { DEFAULT_LIMITS, isSameLimit, type Limit, type LimitChange } from '@/lib/alerts';
import { secondOf } from '@/lib/packets';
import { alertRules } from '@/lib/records';
import { METRICS, type Metric } from '@/lib/samples';
import { newestSampleTs } from '../ingest/samples';
import type { Db, Tx } from '../store';
import { limitChanges } from '../store/tables/samples';

/** `setBy` and `setAt` are null while the defaults hold. */
export interface LimitInForce extends Limit {
  setBy: string | null;
  setAt: number | null;
}

export type LimitsInForce = Record<Metric, LimitInForce>;

/** Each member writes their own version of a rule, and the latest holds for all. */
export async function limitsInForce(db: Db, babyId: string): Promise<LimitsInForce> {
  const rules = await db
    .select()
    .from(alertRules)
    .where(eq(alertRules.babyId, babyId))
    .orderBy(alertRules.updatedAt, alertRules.ownerId);
  return Object.fromEntries([
    ...METRICS.map((metric) => [metric, { ...DEFAULT_LIMITS[metric], setBy: null, setAt: null }]),
    ...rules.map(({ metric, enabled, low, high, ownerId, updatedAt }) => [
      metric,
      { enabled, low, high, setBy: ownerId, setAt: updatedAt },
    ]),
  ]) as LimitsInForce;
}

/** Adds any new limits to the history and gives all of it. A change never reaches back over a stored sample. */
export async function noteLimits({ db, now }: Tx, babyId: string): Promise<LimitChange[]> {
  const inForce = await limitsInForce(db, babyId);
  const history: LimitChange[] = await db
    .select()
    .from(limitChanges)
    .where(eq(limitChanges.babyId, babyId))
    .orderBy(limitChanges.position);
  for (const metric of METRICS) {
    const { enabled, low, high, setAt } = inForce[metric];
    const last = history.filter((change) => change.metric === metric).at(-1);
    if (isSameLimit(last ?? DEFAULT_LIMITS[metric], inForce[metric])) continue;
    const afterSamples = ((await newestSampleTs(db, babyId)) ?? 0) + 1;
    const since = Math.max(secondOf(Math.min(setAt ?? now, now)), afterSamples, last?.since ?? 0);
    const change = { metric, since, enabled, low, high };
    await db.insert(limitChanges).values({ ...change, babyId });
    history.push(change);
  }
  return history;
}

/** A live reading answers to the limits in force now, even if a slow clock has stamped it before they were set. */
export async function applyLimitsFrom(
  { db }: Tx,
  babyId: string,
  history: LimitChange[],
  ts: number,
): Promise<LimitChange[]> {
  if (history.every((change) => change.since <= ts)) return history;
  await db
    .update(limitChanges)
    .set({ since: ts })
    .where(and(eq(limitChanges.babyId, babyId), gt(limitChanges.since, ts)));
  return history.map((change) => ({ ...change, since: Math.min(change.since, ts) }));
}
