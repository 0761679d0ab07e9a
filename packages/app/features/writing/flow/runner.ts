import { toFailure } from "@recipe-writer/core/protocol";
import type { Recipe, RecipeBody } from "@recipe-writer/core/schemas";
import { match } from "ts-pattern";
import type { AiClient, AiSource, WriteUpdate } from "../../../ai/contract";
import { isBeingWritten, reconnectDelayMs, type WriteJob } from "./job";
import { type JobEvent, reduceJob } from "./reduce-job";

type RunnerPorts = {
  clientFor(source: AiSource): AiClient;
  /** Turns the finished lines into a recipe. */
  sort(job: WriteJob): Promise<RecipeBody>;
  /** The same job twice must give one file. */
  save(body: RecipeBody, job: WriteJob): Promise<Recipe>;
  /** Hears every new state, before any work that follows from it. */
  onChange(job: WriteJob | null): void;
};

type Tell = (event: JobEvent) => void;

const eventOf = (update: WriteUpdate): JobEvent =>
  match<WriteUpdate, JobEvent>(update)
    .with({ type: "line" }, (line) => ({ ...line, type: "lineArrived" }))
    .with({ type: "replace" }, (text) => ({ ...text, type: "repaired" }))
    .with({ type: "end" }, (end) => ({ ...end, type: "ended" }))
    .with({ type: "error" }, ({ error }) => ({ type: "failed", failure: error }))
    .otherwise((sameName) => sameName);

const listen = async (updates: AsyncIterable<WriteUpdate>, tell: Tell): Promise<void> => {
  try {
    for await (const update of updates) tell(eventOf(update));
  } catch (cause) {
    tell({ type: "connectionLost", failure: toFailure(cause).toJSON() });
  }
};

const wait = (delayMs: number | undefined, signal: AbortSignal, tell: Tell): void => {
  if (delayMs === undefined) return;
  const timer = setTimeout(() => tell({ type: "waitElapsed" }), delayMs);
  signal.addEventListener("abort", () => clearTimeout(timer));
};

/** Starts the one piece of work that a status calls for. */
const work = (job: WriteJob, ports: RunnerPorts, signal: AbortSignal, tell: Tell): void => {
  match(job.status)
    .with({ kind: "streaming" }, () => listen(ports.clientFor(job.source).write(job, signal), tell))
    .with({ kind: "interrupted" }, () => wait(reconnectDelayMs(job), signal, tell))
    .with({ kind: "sorting" }, () =>
      ports.sort(job).then(
        (body) => tell({ type: "sorted", body }),
        (cause) => tell({ type: "failed", failure: toFailure(cause, "unsound_recipe").toJSON() }),
      ),
    )
    .with({ kind: "saving" }, ({ body }) =>
      ports.save(body, job).then(
        (recipe) => tell({ type: "saved", recipe }),
        ({ message }: Error) => tell({ type: "saveFailed", message }),
      ),
    )
    .otherwise(() => undefined);
};

const workKey = (job: WriteJob | null): string =>
  job ? `${job.id} ${job.status.kind} ${job.attempt}` : "";

/**
 * Drives the reducer. What runs depends on the state alone, so carrying on after a kill is no
 * special case: pass the stored job and dispatch `relaunched`.
 */
export const createRunner = (stored: WriteJob | null, ports: RunnerPorts): Tell => {
  let job = stored;
  let running = { key: "", controller: new AbortController() };

  const dispatch: Tell = (event) => {
    const before = job;
    job = reduceJob(before, event);
    if (job !== before || event.type === "relaunched") ports.onChange(job);
    if (before && !job && isBeingWritten(before)) {
      // A cancel that cannot reach the backend is kept, and delivered later.
      ports
        .clientFor(before.source)
        .cancelWrite(before)
        .catch(() => undefined);
    }

    if (workKey(job) === running.key) return;
    running.controller.abort();
    running = { key: workKey(job), controller: new AbortController() };
    const { signal } = running.controller;
    if (job) work(job, ports, signal, (outcome) => signal.aborted || dispatch(outcome));
  };

  return dispatch;
};
