import type { StreamEvent } from "@recipe-writer/core/protocol";
import { DAY_MS } from "@recipe-writer/core/quota";
import { and, eq, gt, lte } from "drizzle-orm";
import type { Database } from "../db/client";
import { jobs } from "../db/schema";
import { describeError, type Log } from "../log";
import { interrupted } from "./calls";

const REPLAY_MS = DAY_MS;

/** A job is written twice, as it begins and as it ends. Half a recipe is not worth keeping. */
export type JobStore = {
  /** The events of a job that is no longer running. */
  read(key: string): Promise<StreamEvent[] | undefined>;
  /** These two resolve false on failure: a full disk must not stop a recipe being written. */
  begin(key: string): Promise<boolean>;
  end(key: string, events: StreamEvent[]): Promise<boolean>;
  sweep(): Promise<void>;
};

export const createJobStore = (db: Database, now: () => Date, log: Log): JobStore => {
  const expiry = (): number => now().getTime() - REPLAY_MS;

  const save = async (key: string, events: StreamEvent[] | null): Promise<boolean> => {
    const row = { savedAt: now().getTime(), events };
    // A job that fails at once ends before its beginning is saved, and must not be overwritten.
    const setWhere = events ? undefined : lte(jobs.savedAt, expiry());
    try {
      await db
        .insert(jobs)
        .values({ key, ...row })
        .onConflictDoUpdate({ target: jobs.key, set: row, setWhere });
      return true;
    } catch (error) {
      log(`Couldn't store a job: ${describeError(error)}`);
      return false;
    }
  };

  return {
    read: async (key) => {
      const [job] = await db
        .select({ events: jobs.events })
        .from(jobs)
        .where(and(eq(jobs.key, key), gt(jobs.savedAt, expiry())));
      return job && (job.events ?? [{ type: "error", error: interrupted().toJSON() }]);
    },
    begin: (key) => save(key, null),
    end: save,
    sweep: async () => {
      await db.delete(jobs).where(lte(jobs.savedAt, expiry()));
    },
  };
};
