import { openDatabase } from "./db/client";
import { type Callers, createCallers } from "./http/caller";
import { type Calls, createCalls } from "./jobs/calls";
import { createJobStore } from "./jobs/job-store";
import { createJobs, type Jobs } from "./jobs/jobs";
import { createQueue, type Queue } from "./jobs/queue";
import { describeError } from "./log";
import { type ModelSource, openModel } from "./model";
import { createQuotas, type Quotas } from "./quota/quotas";
import { openRedisCounters } from "./quota/redis-counters";
import { createSqliteCounters } from "./quota/sqlite-counters";
import type { FullSettings } from "./settings";

const SWEEP_MS = 600_000;

/** Everything that the routes work with. */
export type Services = {
  model: ModelSource;
  callers: Callers;
  quotas: Quotas;
  queue: Queue;
  calls: Calls;
  jobs: Jobs;
  now: () => Date;
  close(): Promise<void>;
};

export const openServices = async (settings: FullSettings): Promise<Services> => {
  const { now, log, cooksPerAddress } = settings;
  const db = await openDatabase(settings.dataDir);
  const counters = settings.redisUrl
    ? await openRedisCounters(settings.redisUrl, log)
    : createSqliteCounters(db, now);
  const quotas = createQuotas({ db, counters, cooksPerAddress, now, log });
  const jobStore = createJobStore(db, now, log);

  const sweep = (): Promise<unknown> =>
    Promise.all([quotas.sweep(), jobStore.sweep()]).catch((error) =>
      log(`Couldn't tidy the database: ${describeError(error)}`),
    );
  await sweep();
  const sweeper = setInterval(sweep, SWEEP_MS);

  const { modelName: name, modelUrl: url, modelKey: key } = settings;
  const model = openModel({ name, url, key }, log);
  // A model server answers in moments, while the built-in model may need downloading.
  if (url) await model.settled;
  const queue = createQueue(() => settings.modelConcurrency ?? model.concurrency);
  const calls = createCalls({ model, quotas, queue, log });

  return {
    model,
    callers: createCallers(settings.trustProxy, now),
    quotas,
    queue,
    calls,
    jobs: createJobs(calls, jobStore),
    now,
    close: async () => {
      clearInterval(sweeper);
      await model.close();
      counters.close();
      db.$client.close();
    },
  };
};
