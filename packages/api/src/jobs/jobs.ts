import type { StreamEvent } from "@recipe-writer/core/protocol";
import type { Calls, Order } from "./calls";
import { createEventLog, type EventLog } from "./event-log";
import type { JobStore } from "./job-store";

type NewJob = () => Promise<Omit<Order, "signal" | "store">>;

/** Calls that outlive their connection. Each is known by a key, and runs at most once. */
export type Jobs = {
  /** The job's events, whether it is running or has ended. Only an unknown key calls `newJob`. */
  open(key: string, newJob: NewJob): Promise<EventLog>;
  /** Resolves once the model has stopped, with the job's events if there is such a job. */
  cancel(key: string): Promise<readonly StreamEvent[] | undefined>;
};

export const createJobs = (calls: Calls, store: JobStore): Jobs => {
  const live = new Map<string, { events: Promise<EventLog>; cancel: AbortController }>();

  const replayOrStart = async (
    key: string,
    newJob: NewJob,
    signal: AbortSignal,
  ): Promise<EventLog> => {
    const stored = await store.read(key);
    if (stored) return createEventLog(stored);
    const order = { ...(await newJob()), signal };
    const events = await calls.start({ ...order, store: (all) => store.end(key, all) });
    await store.begin(key);
    return events;
  };

  return {
    open: (key, newJob) => {
      const known = live.get(key);
      if (known) return known.events;
      // Entered before anything is awaited, so that a double tap finds it.
      const cancel = new AbortController();
      const events = replayOrStart(key, newJob, cancel.signal);
      live.set(key, { events, cancel });
      const forget = (): boolean => live.delete(key);
      events.then(({ last }) => last).then(forget, forget);
      return events;
    },
    cancel: async (key) => {
      const job = live.get(key);
      if (!job) return store.read(key);
      job.cancel.abort();
      const log = await job.events.catch(() => undefined);
      await log?.last;
      return log?.events;
    },
  };
};
