import { and, eq } from 'drizzle-orm';
import type { Db, Tx } from '../store';
import { cursors, type Cursor } from '../store/tables/sync';

export const readCursors = (db: Db, babyId: string) =>
  db.select().from(cursors).where(eq(cursors.babyId, babyId));

export const moveCursor = ({ db }: Tx, { babyId, kind }: Cursor, change: Partial<Cursor>) =>
  db
    .update(cursors)
    .set(change)
    .where(and(eq(cursors.babyId, babyId), eq(cursors.kind, kind)));
