import type { Draft } from '@/lib/records';
import { removeRecord, saveRecord, type Tx } from '../store';

/** What a derivation is about: the stream from `from` (ms) on, as it stands at `now`. */
export interface Scope {
  from: number;
  now: number;
  /** No more packets will come, so nothing is left going on. */
  ended: boolean;
}

/** No packet is new, so only what is going on can change. */
export const whatIsGoingOn = (now: number, ended = false): Scope => ({
  from: Number.MAX_SAFE_INTEGER,
  now,
  ended,
});

/** Makes a stretch of derived records say what the packets now say. Those that no longer follow are withdrawn. */
export async function replaceDerived<K extends 'sleep' | 'alertEvent'>(
  tx: Tx,
  kind: K,
  before: { id: string }[],
  drafts: Draft<K>[],
): Promise<void> {
  const kept = new Set<string>(drafts.map((draft) => draft.id));
  for (const { id } of before) if (!kept.has(id)) await removeRecord(tx, kind, id);
  for (const draft of drafts) await saveRecord(tx, kind, draft);
}
