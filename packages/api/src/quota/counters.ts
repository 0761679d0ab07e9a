import { DAY_MS } from "@recipe-writer/core/quota";

/** A day key is accepted for three days, so its counter must last as long. */
export const COUNTER_LIFE_MS = 3 * DAY_MS;

/** Each counter is a set of use ids. */
export type Counters = {
  /** Adds the use unless the counter is at its limit, in one atomic step. */
  take(counter: string, id: string, limit: number): Promise<boolean>;
  /** Does nothing if the use is not there. */
  release(counter: string, id: string): Promise<void>;
  /** Forgets past days. */
  sweep(): Promise<void>;
  isReachable(): boolean;
  close(): void;
};
