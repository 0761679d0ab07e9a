import type { FailureInfo } from "@recipe-writer/core/protocol";
import type { Recipe, RecipeBody } from "@recipe-writer/core/schemas";
import { match, P } from "ts-pattern";
import { blocksNewWrite, isStuck, type JobOrder, type JobStatus, type WriteJob } from "./job";
import { furthest, progressOf, SAVED, SAVING, STARTING } from "./progress";
import { sortSoFar } from "./sorted-lines";

type Arrival =
  | { type: "connected" }
  | { type: "queued"; position: number }
  | { type: "lineArrived"; text: string }
  | { type: "repaired"; text: string }
  | { type: "ended" };

export type JobEvent =
  | { type: "ordered"; order: JobOrder }
  | (Arrival & { eventId?: number })
  | { type: "connectionLost"; failure: FailureInfo }
  | { type: "waitElapsed" }
  /** The app was started again, so nothing that was running still is. */
  | { type: "relaunched" }
  /** The app came to the front, the network came back, or the cook asked to try again. */
  | { type: "nudged" }
  | { type: "failed"; failure: FailureInfo }
  | { type: "sorted"; body: RecipeBody }
  | { type: "saveFailed"; message: string }
  | { type: "saved"; recipe: Recipe }
  | { type: "dropped" };

const STREAMING: JobStatus = { kind: "streaming" };

const withLines = (job: WriteJob, lines: string[]): WriteJob => ({
  ...job,
  lines,
  queuePosition: undefined,
  progress: furthest(job.progress, progressOf(sortSoFar(lines))),
});

const receive = (before: WriteJob, event: Arrival & { eventId?: number }): WriteJob => {
  const { eventId } = event;
  if (eventId !== undefined && eventId <= (before.lastEventId ?? -1)) return before;
  const gain = eventId === undefined ? {} : { lastEventId: eventId, losses: 0 };
  const job = { ...before, ...gain, status: STREAMING };

  return match<Arrival, WriteJob>(event)
    .with({ type: "connected" }, () => job)
    .with({ type: "queued" }, ({ position }) => ({ ...job, queuePosition: position }))
    .with({ type: "lineArrived" }, ({ text }) => withLines(job, [...job.lines, text]))
    .with({ type: "repaired" }, ({ text }) => withLines(job, text.split("\n")))
    .with({ type: "ended" }, () => ({ ...job, status: { kind: "sorting" }, progress: SAVING }))
    .exhaustive();
};

/** With no numbered event to resume from, the lines will all come again. */
const reconnect = (job: WriteJob, recoveringFrom?: FailureInfo): WriteJob => ({
  ...job,
  lines: job.lastEventId === undefined ? [] : job.lines,
  attempt: job.attempt + 1,
  status: { kind: "streaming", recoveringFrom },
});

const advance = (job: WriteJob, event: JobEvent): WriteJob => {
  const become = (status: JobStatus): WriteJob => ({ ...job, status });
  const anyWake = { type: P.union("relaunched", "nudged") };
  const anyArrival = { type: P.union("connected", "queued", "lineArrived", "repaired", "ended") };

  return (
    match<[JobStatus, JobEvent], WriteJob>([job.status, event])
      .with([{ kind: "streaming" }, anyArrival], ([, arrival]) => receive(job, arrival))
      .with([{ kind: "streaming" }, { type: "connectionLost" }], ([, { failure }]) => ({
        ...become({ kind: "interrupted", failure }),
        losses: job.losses + 1,
      }))
      .with([{ kind: "streaming" }, { type: "relaunched" }], () => reconnect(job))
      // A lock or a change of network can leave the socket dead without a word. Resuming is free,
      // so it beats waiting out the silence; an own-key write would start over, so it waits.
      .with([{ kind: "streaming" }, { type: "nudged" }], ([{ recoveringFrom }]) =>
        job.source === "ownKey" ? job : reconnect(job, recoveringFrom),
      )
      .with([{ kind: "interrupted" }, { type: "waitElapsed" }], ([{ failure }]) =>
        isStuck(job) ? job : reconnect(job, failure),
      )
      .with([{ kind: "interrupted" }, anyWake], ([{ failure }]) => ({
        ...reconnect(job, failure),
        losses: 0,
      }))
      .with([{ kind: P.union("streaming", "sorting") }, { type: "failed" }], ([, { failure }]) =>
        become({ kind: "failed", failure }),
      )
      .with([{ kind: "sorting" }, { type: "sorted" }], ([, { body }]) =>
        become({ kind: "saving", body }),
      )
      .with([{ kind: "saving" }, { type: "saveFailed" }], ([{ body }, { message }]) =>
        become({ kind: "unsaved", body, message }),
      )
      .with([{ kind: "unsaved" }, anyWake], ([{ body }]) => become({ kind: "saving", body }))
      .with([{ kind: "saving" }, { type: "saved" }], ([, { recipe }]) => ({
        ...become({ kind: "saved", recipe }),
        progress: SAVED,
      }))
      .otherwise(() => job)
  );
};

/** The whole write flow. An event that does not fit the job's status changes nothing. */
export const reduceJob = (job: WriteJob | null, event: JobEvent): WriteJob | null => {
  if (event.type === "dropped") return null;
  if (event.type !== "ordered") return job && advance(job, event);
  if (blocksNewWrite(job)) return job;
  return {
    ...event.order,
    lines: [],
    attempt: 0,
    losses: 0,
    progress: STARTING,
    status: STREAMING,
  };
};
