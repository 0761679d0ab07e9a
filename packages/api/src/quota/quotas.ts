import { randomUUID } from "node:crypto";
import { Failure } from "@recipe-writer/core/protocol";
import { dayKeyAt, endOfDay, nextReset } from "@recipe-writer/core/quota";
import { DAILY_LIMITS, type QuotaFeature } from "@recipe-writer/core/schemas";
import { eq } from "drizzle-orm";
import type { Database } from "../db/client";
import { reservations } from "../db/schema";
import { describeError, type Log } from "../log";
import type { Counters } from "./counters";

/** Whom a use is counted against, and on which day. */
export type Caller = { id: string; address: string; dayKey: string; utcOffset: number };

/** Neither call rejects. A use that cannot be settled now is given back by a later sweep. */
export type Use = { keep(): Promise<void>; giveBack(): Promise<void> };

export type Quotas = {
  reserve(caller: Caller, feature: QuotaFeature): Promise<Use>;
  /** Gives back the uses that were never settled, as after a crash, and forgets past days. */
  sweep(): Promise<void>;
  /** Why uses cannot be counted now, if so. */
  outage(): Failure | undefined;
};

type Parts = {
  db: Database;
  counters: Counters;
  cooksPerAddress: number;
  now: () => Date;
  log: Log;
};

const UNCOUNTED = "The recipe server couldn't record this use. Its storage may be full. Try again";

export const createQuotas = ({ db, counters, cooksPerAddress, now, log }: Parts): Quotas => {
  const inProgress = new Set<string>();

  const settle = async (id: string, releaseFrom?: string): Promise<void> => {
    try {
      if (releaseFrom) await counters.release(releaseFrom, id);
      await db.delete(reservations).where(eq(reservations.id, id));
    } catch (error) {
      log(`Couldn't settle a use: ${describeError(error)}`);
    } finally {
      inProgress.delete(id);
    }
  };

  // Never given back, so that calls made to fail are not an endless free use of the model.
  const countAddress = async (
    address: string,
    feature: QuotaFeature,
    id: string,
  ): Promise<void> => {
    const counter = `${dayKeyAt(now(), 0)}:${feature}:network:${address}`;
    if (await counters.take(counter, id, DAILY_LIMITS[feature] * cooksPerAddress)) return;
    throw new Failure("daily_limit", { resetsAt: nextReset(now(), 0).toISOString() });
  };

  const outage = (): Failure | undefined =>
    counters.isReachable()
      ? undefined
      : new Failure("busy", { message: "The recipe server can't reach Redis. Try again soon" });

  const reserve = async (caller: Caller, feature: QuotaFeature): Promise<Use> => {
    const failure = outage();
    if (failure) throw failure;
    const id = randomUUID();
    const counter = `${caller.dayKey}:${feature}:${caller.id}`;
    const use: Use = { keep: () => settle(id), giveBack: () => settle(id, counter) };
    inProgress.add(id);
    try {
      // Noted before it is counted, so that a crash at any point leaves nothing uncredited.
      await db.insert(reservations).values({ id, counter });
      if (!(await counters.take(counter, id, DAILY_LIMITS[feature]))) {
        const resetsAt = endOfDay(caller.dayKey, caller.utcOffset).toISOString();
        throw new Failure("daily_limit", { resetsAt });
      }
      await countAddress(caller.address, feature, id);
      return use;
    } catch (cause) {
      await use.giveBack();
      throw cause instanceof Failure
        ? cause
        : new Failure("internal", { message: UNCOUNTED, cause });
    }
  };

  const sweep = async (): Promise<void> => {
    // A use may begin or end while the table is being read.
    const before = new Set(inProgress);
    const noted = await db.select().from(reservations);
    const orphans = noted.filter(({ id }) => !before.has(id) && !inProgress.has(id));
    for (const { id, counter } of orphans) await settle(id, counter);
    await counters.sweep();
  };

  return { reserve, sweep, outage };
};
