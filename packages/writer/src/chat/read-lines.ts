import { Failure, toFailure } from "@recipe-writer/core/protocol";
import { type ChatModel, type ChatRequest, Overrun } from "./model";
import { createThoughtFilter } from "./thoughts";

export const MODEL_CAPS = {
  /** The longest silence from a model, which has to cover a slow CPU reading the prompt. */
  stallMs: 90_000,
  /** The longest that one reply may take. */
  replyMs: 600_000,
  /** How often one line may appear in a reply, beyond the times that it stands in the question. */
  repeats: 6,
} as const;

/** Twice what English takes, so that `maxTokens` is never the tighter for being estimated. */
const CHARS_PER_TOKEN = 8;
/** Some servers leave a reasoning model's thoughts in the reply. */
const THOUGHT_CHARS = 40_000;

/** The model's pieces, until it finishes, stalls or is cancelled. Leaving early stops it. */
async function* watched(model: ChatModel, request: ChatRequest): AsyncGenerator<string> {
  const stop = new AbortController();
  const halt = (): void => stop.abort();
  const replyTimer = setTimeout(halt, MODEL_CAPS.replyMs);
  let stallTimer = setTimeout(halt, MODEL_CAPS.stallMs);
  request.signal.addEventListener("abort", halt);
  try {
    if (request.signal.aborted) throw new Failure("cancelled");
    for await (const piece of model.stream({ ...request, signal: stop.signal })) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(halt, MODEL_CAPS.stallMs);
      yield piece;
    }
  } catch (error) {
    if (!stop.signal.aborted && !request.signal.aborted) throw toFailure(error, "model_failed");
  } finally {
    clearTimeout(replyTimer);
    clearTimeout(stallTimer);
    request.signal.removeEventListener("abort", halt);
  }
  if (request.signal.aborted) throw new Failure("cancelled");
  if (stop.signal.aborted) {
    throw new Failure("model_failed", { message: "The model took too long, so it was stopped" });
  }
}

/** Whole lines, without the model's thoughts, up to the reply's allowance. */
async function* spokenLines(
  model: ChatModel,
  request: ChatRequest,
  onFalseStart?: () => void,
): AsyncGenerator<string> {
  const allowance = request.maxTokens * CHARS_PER_TOKEN;
  const thoughts = createThoughtFilter(onFalseStart);
  let [pending, heard, spoken] = ["", 0, 0];
  for await (const piece of watched(model, request)) {
    heard += piece.length;
    if (!thoughts.isThinking()) spoken += piece.length;
    if (spoken > allowance || heard > allowance + THOUGHT_CHARS) throw new Overrun();
    const lines = (pending + piece).split("\n");
    pending = lines.pop() ?? "";
    for (const line of lines) yield* thoughts.take(line);
  }
  yield* thoughts.take(pending);
  yield* thoughts.rest();
}

/** Counts a line, whatever its number, and returns its total. */
const tally = (counts: Map<string, number>, line: string, by: number): number => {
  const key = line.replace(/^\d+[.)] /, "");
  const count = (counts.get(key) ?? 0) + by;
  counts.set(key, count);
  return count;
};

/**
 * Each non-blank line of the reply as it ends. Throws `Overrun` at a model that loops.
 * `onFalseStart` says that the lines so far were thoughts, and that the reply begins now.
 */
export async function* readLines(
  model: ChatModel,
  request: ChatRequest,
  onFalseStart?: () => void,
): AsyncGenerator<string> {
  const seen = new Map<string, number>();
  // A recipe that is being copied may well fold its pastry five times in the same words.
  for (const line of request.messages.at(-1)?.content.split("\n") ?? []) tally(seen, line, -1);
  for await (const spoken of spokenLines(model, request, onFalseStart)) {
    const line = spoken.trim();
    if (line === "") continue;
    if (tally(seen, line, 1) > MODEL_CAPS.repeats) throw new Overrun();
    yield line;
  }
}

export const readReply = async (model: ChatModel, request: ChatRequest): Promise<string> => {
  const lines: string[] = [];
  for await (const line of readLines(model, request, () => lines.splice(0))) lines.push(line);
  return lines.join("\n");
};
