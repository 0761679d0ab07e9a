import type {
  ChangeRequest,
  IconRequest,
  StreamEvent,
  SuggestRequest,
  WriteRequest,
} from "@recipe-writer/core/protocol";
import type { RecipeBody, Suggestion } from "@recipe-writer/core/schemas";
import { z } from "zod";

export const aiSourceSchema = z.enum(["server", "ownKey", "canned"]);
export type AiSource = z.infer<typeof aiSourceSchema>;

export type WriteOrder = {
  /** Made on the device. The same id always names the same write, and is charged once. */
  id: string;
  request: WriteRequest;
  /** The local date on which it began, which is the day that pays for it. */
  dayKey: string;
  /** Resume after this event. */
  lastEventId?: number;
};

/** The wire's events, after `connected` once the backend answers. Numbered if it can resume. */
export type StreamUpdate = (StreamEvent | { type: "connected" }) & { eventId?: number };
export type WriteUpdate = Exclude<StreamUpdate, { type: "card" | "result" }>;

/** Every call rejects with a `Failure`, whose message is fit to show. */
export type AiClient = {
  source: AiSource;
  /** `onCard` hears of each card as soon as it is written. The result has all five. */
  suggest(
    request: SuggestRequest,
    signal: AbortSignal,
    onCard?: (card: Suggestion) => void,
  ): Promise<Suggestion[]>;
  /**
   * Stops at an `end` or an `error` update, and either is final. It throws only when the
   * connection is lost, and may then be called again with the same order.
   */
  write(order: WriteOrder, signal: AbortSignal): AsyncIterable<WriteUpdate>;
  /** Stops the model. Aborting `write` only stops listening to it. True if it still counts. */
  cancelWrite(order: Pick<WriteOrder, "id" | "dayKey">): Promise<boolean>;
  change(request: ChangeRequest, signal: AbortSignal): Promise<RecipeBody>;
  /** A PNG, as base64. */
  icon(request: IconRequest): Promise<string>;
};
