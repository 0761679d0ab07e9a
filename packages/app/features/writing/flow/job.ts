import { failureInfoSchema, writeRequestSchema } from "@recipe-writer/core/protocol";
import {
  dayKeySchema,
  idSchema,
  recipeBodySchema,
  recipeSchema,
} from "@recipe-writer/core/schemas";
import { z } from "zod";
import { aiSourceSchema } from "../../../ai/contract";
import { progressSchema } from "./progress";

const statusSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("streaming"),
    /** What broke the last connection, until this one is answered. */
    recoveringFrom: failureInfoSchema.optional(),
  }),
  z.object({ kind: z.literal("interrupted"), failure: failureInfoSchema }),
  z.object({ kind: z.literal("sorting") }),
  z.object({ kind: z.literal("saving"), body: recipeBodySchema }),
  z.object({ kind: z.literal("unsaved"), body: recipeBodySchema, message: z.string() }),
  z.object({ kind: z.literal("saved"), recipe: recipeSchema }),
  z.object({ kind: z.literal("failed"), failure: failureInfoSchema }),
]);

/** All that is known of a write. It is stored after every event, so a relaunch carries on. */
export const writeJobSchema = z.object({
  /** Also the recipe's id, so that saving twice gives one file. */
  id: idSchema,
  request: writeRequestSchema,
  dayKey: dayKeySchema,
  /** Fixed at the start: a change in Settings does not move a write to another model. */
  source: aiSourceSchema,
  lines: z.array(z.string()),
  lastEventId: z.int().optional(),
  /** Its place in the backend's queue, until the first line. */
  queuePosition: z.int().optional(),
  /** Counts up whenever the present work must start afresh. */
  attempt: z.int(),
  /** Connections lost in a row, with nothing gained between them. */
  losses: z.int(),
  progress: progressSchema,
  status: statusSchema,
});

export type WriteJob = z.infer<typeof writeJobSchema>;
export type JobStatus = WriteJob["status"];
export type JobOrder = Pick<WriteJob, "id" | "request" | "dayKey" | "source">;

const RESUME_DELAYS_S = [0.25, 1, 2, 4, 8, ...Array<number>(30).fill(10)];
/** An own-key write starts over, and each start costs the cook money. */
const RESTART_DELAYS_S = [1, 5];

/** How long to wait before connecting again, or undefined once that is left to the cook. */
export const reconnectDelayMs = ({ source, losses }: WriteJob): number | undefined => {
  const seconds = (source === "ownKey" ? RESTART_DELAYS_S : RESUME_DELAYS_S)[losses - 1];
  return seconds && seconds * 1000;
};

/** A model may still be at work on it. */
export const isBeingWritten = ({ status }: WriteJob): boolean =>
  status.kind === "streaming" || status.kind === "interrupted";

/** It will get no further without the cook. */
export const isStuck = (job: WriteJob): boolean =>
  job.status.kind === "failed" ||
  job.status.kind === "unsaved" ||
  (job.status.kind === "interrupted" && reconnectDelayMs(job) === undefined);

/** One recipe is written at a time, and a finished one is never dropped for the next. */
export const blocksNewWrite = (job: WriteJob | null): job is WriteJob =>
  job !== null && job.status.kind !== "failed" && job.status.kind !== "saved";
