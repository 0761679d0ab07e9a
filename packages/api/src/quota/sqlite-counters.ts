import { and, eq, lt, sql } from "drizzle-orm";
import type { Database } from "../db/client";
import { uses } from "../db/schema";
import { COUNTER_LIFE_MS, type Counters } from "./counters";

export const createSqliteCounters = (db: Database, now: () => Date): Counters => {
  // Built once: building this query takes longer than running it, and each call runs it twice.
  const slot = sql.placeholder;
  const used = db.$count(uses, eq(uses.counter, slot("counter")));
  const row = sql`${slot("counter")}, ${slot("id")}, ${slot("takenAt")}`;
  const addUse = db
    .insert(uses)
    .select(sql`select ${row} where ${used} < ${slot("limit")}`)
    .prepare();

  return {
    take: async (counter, id, limit) =>
      (await addUse.run({ counter, id, limit, takenAt: now().getTime() })).rowsAffected === 1,
    release: async (counter, id) => {
      await db.delete(uses).where(and(eq(uses.counter, counter), eq(uses.id, id)));
    },
    sweep: async () => {
      await db.delete(uses).where(lt(uses.takenAt, now().getTime() - COUNTER_LIFE_MS));
    },
    isReachable: () => true,
    close: () => {},
  };
};
