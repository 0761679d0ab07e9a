import { and, eq, lt, sql } from "drizzle-orm";
import type { Database } from "../db/client";
import { uses } from "../db/schema";
import { COUNTER_LIFE_MS, type Counters } from "./counters";

export const createSqliteCounters = (db: Database, now: () => Date): Counters => ({
  take: async (counter, id, limit) => {
    const used = db.$count(uses, eq(uses.counter, counter));
    const { rowsAffected } = await db
      .insert(uses)
      .select(sql`select ${counter}, ${id}, ${now().getTime()} where ${used} < ${limit}`);
    return rowsAffected === 1;
  },
  release: async (counter, id) => {
    await db.delete(uses).where(and(eq(uses.counter, counter), eq(uses.id, id)));
  },
  sweep: async () => {
    await db.delete(uses).where(lt(uses.takenAt, now().getTime() - COUNTER_LIFE_MS));
  },
  isReachable: () => true,
  close: () => {},
});
