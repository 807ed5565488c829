import { eq } from 'drizzle-orm';
import type { Db, Tx } from '../store';
import { streams } from '../store/tables/samples';

export type Stream = typeof streams.$inferSelect;

export async function findStream(db: Db, sensorId: string): Promise<Stream | undefined> {
  const [stream] = await db.select().from(streams).where(eq(streams.sensorId, sensorId));
  return stream;
}

export async function openStream({ db }: Tx, sensorId: string, babyId: string): Promise<Stream> {
  return (
    (await findStream(db, sensorId)) ??
    (await db.insert(streams).values({ sensorId, babyId }).returning())[0]!
  );
}
