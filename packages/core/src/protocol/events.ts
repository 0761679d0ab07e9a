import { z } from "zod";
import { suggestionSchema } from "../schemas";
import { failureInfoSchema } from "./failure";

export const HEARTBEAT_MS = 5_000;
/** A backend that sends nothing, not even a heartbeat, for this long has timed out. */
export const SILENCE_MS = 20_000;

/**
 * Each is the JSON `data` of one server-sent event. After any `queued`, a write sends lines and
 * replacements and then `end`, suggest its cards and then `result`, and change only `result`.
 * Any stream may stop at an error instead.
 */
export const streamEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("queued"), position: z.int().positive() }),
  z.object({ type: z.literal("line"), text: z.string() }),
  /** Takes the place of every line so far. More lines may follow it. */
  z.object({ type: z.literal("replace"), text: z.string() }),
  z.object({ type: z.literal("end") }),
  /** A suggestion, as soon as it is written. The result holds all five again. */
  z.object({ type: z.literal("card"), card: suggestionSchema }),
  /** The body that the same call returns when it does not stream. */
  z.object({ type: z.literal("result"), value: z.unknown() }),
  z.object({ type: z.literal("error"), error: failureInfoSchema }),
]);

export type StreamEvent = z.infer<typeof streamEventSchema>;
export type WriteEvent = Exclude<StreamEvent, { type: "card" | "result" | "error" }>;
