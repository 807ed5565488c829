import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db, Tx } from './store';
import { preferences } from './tables/preferences';

/** A value that stays on this phone, for the account or, with a `babyId`, for one baby. */
export function preference<T>(name: string, shape: z.ZodType<T>, babyId: string | null = null) {
  const key = babyId ? `${name}:${babyId}` : name;
  return {
    async read(db: Db): Promise<T | null> {
      const [row] = await db.select().from(preferences).where(eq(preferences.key, key));
      return shape.safeParse(row?.value).data ?? null;
    },
    async write({ db }: Tx, value: T): Promise<void> {
      await db
        .insert(preferences)
        .values({ key, babyId, value })
        .onConflictDoUpdate({ target: preferences.key, set: { value } });
    },
    async clear({ db }: Tx): Promise<void> {
      await db.delete(preferences).where(eq(preferences.key, key));
    },
  };
}
