import { Failure } from "@recipe-writer/core/protocol";
import { IMPORT_LIMITS } from "./limits";

const MINUTE_MS = 60_000;

export type Throttle = <Result>(caller: string, work: () => Promise<Result>) => Promise<Result>;

/** Limits imports per caller and minute, and how many run at once for all callers together. */
export const createThrottle = (now: () => Date): Throttle => {
  const counts = new Map<string, number>();
  let minute = 0;
  let running = 0;

  return async (caller, work) => {
    const thisMinute = Math.floor(now().getTime() / MINUTE_MS);
    if (thisMinute !== minute) counts.clear();
    minute = thisMinute;

    const count = counts.get(caller) ?? 0;
    if (count >= IMPORT_LIMITS.perMinute) throw new Failure("rate_limited");
    if (running >= IMPORT_LIMITS.atOnce) throw new Failure("busy");
    counts.set(caller, count + 1);
    running += 1;
    try {
      return await work();
    } finally {
      running -= 1;
    }
  };
};
