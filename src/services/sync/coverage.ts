import { MINUTE, type Span } from '@/lib/days';
import { addressOf, readPairedSensors } from '../monitor/pairing';
import type { Db } from '../store';
import { PAGING, REPORTED_KINDS, type PulledKind } from './collections';
import { isMember } from './context';
import { readCursors } from './cursors';

/** A phone that last heard from the server this recently lacks nothing that a report would show. */
const JUST_NOW = 15 * MINUTE;

interface Question {
  userId: string;
  babyId: string;
  span: Span;
  now: number;
  /** The server is in reach, and the listeners have caught up. */
  live: boolean;
}

/** Whether this phone holds all that a report on the span needs, as far as it can know. */
export async function holdsSpan(db: Db, { userId, babyId, span, now, live }: Question): Promise<boolean> {
  const neverShared = !(await isMember(db, babyId, userId));
  if (neverShared) return true;

  const cursors = await readCursors(db, babyId);
  const fetched = REPORTED_KINDS.every((kind) => {
    const cursor = cursors.find((each) => each.kind === kind);
    if (!cursor || cursor.behind) return false;
    return !cursor.oldest || (PAGING[kind].need === 'range' && cursor.oldest[0] < span.startAt);
  });
  if (!fetched || live) return fetched;

  // Readings are the last to catch up, so they tell how far the phone has come. Without any, feeds do.
  const sinceOf = (kind: PulledKind) => cursors.find((cursor) => cursor.kind === kind)?.since ?? 0;
  if ((sinceOf('sampleBlock') || sinceOf('feed')) >= Math.min(span.endAt, now - JUST_NOW)) return true;

  // Out of reach, only the phone that the sensors talk to knows that it has missed no readings.
  for (const sensor of await readPairedSensors(db)) {
    const hasSentReadings = sensor.babyId === babyId && sensor.state !== 'connecting';
    if (hasSentReadings && (await addressOf(sensor).read(db)) === null) return false;
  }
  return true;
}
