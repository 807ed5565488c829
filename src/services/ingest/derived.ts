import { SECOND } from '@/lib/days';
import type { Draft } from '@/lib/records';
import type { Sample } from '@/lib/samples';
import { removeRecord, saveRecord, type Tx } from '../store';

/** What a derivation is about: the stream from `from` (ms) on, as it stands at `now`. */
export interface Scope {
  from: number;
  now: number;
}

/** A record that came from the account's other phone can be here before its samples, and must outlast that. */
export const lacksSamples = (record: { startAt: number }, samples: Sample[]) =>
  !samples.some(({ ts }) => ts * SECOND === record.startAt);

/**
 * Stamps a session with how far its packets go, so that in a conflict the phone that heard more of it wins.
 * One that is restored from a backup would otherwise end last night's sleep where the backup did, for everyone.
 */
export const asOf = (tx: Tx, heardUntil: number): Tx => ({ ...tx, now: Math.min(tx.now, heardUntil) });

/** Makes a stretch of derived records say what the packets now say. Those that no longer follow are withdrawn. */
export async function replaceDerived<K extends 'sleep' | 'alertEvent'>(
  tx: Tx,
  kind: K,
  before: { id: string }[],
  drafts: (Draft<K> & { endAt?: number })[],
): Promise<void> {
  const kept = new Set<string>(drafts.map((draft) => draft.id));
  for (const { id } of before) if (!kept.has(id)) await removeRecord(tx, kind, id);
  for (const draft of drafts) await saveRecord<K>(asOf(tx, draft.endAt ?? tx.now), kind, draft);
}
