import { z } from "zod";
import { failureInfoSchema } from "./failure";

export const HEARTBEAT_MS = 5_000;
/** A backend that sends nothing, not even a heartbeat, for this long has timed out. */
export const SILENCE_MS = 20_000;

/**
 * Each is the JSON `data` of one server-sent event. A write sends queued?, line*, replace?, end.
 * Suggest and change send queued?, result. Any stream may stop at an error instead.
 */
export const streamEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("queued"), position: z.int().positive() }),
  z.object({ type: z.literal("line"), text: z.string() }),
  /** The whole recipe, after a repair, in place of every line so far. */
  z.object({ type: z.literal("replace"), text: z.string() }),
  z.object({ type: z.literal("end") }),
  /** The body that the same call returns when it does not stream. */
  z.object({ type: z.literal("result"), value: z.unknown() }),
  z.object({ type: z.literal("error"), error: failureInfoSchema }),
]);

export type StreamEvent = z.infer<typeof streamEventSchema>;
export type WriteEvent = Exclude<StreamEvent, { type: "result" | "error" }>;
