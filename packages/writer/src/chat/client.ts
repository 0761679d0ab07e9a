import { Failure } from "@recipe-writer/core/protocol";
import { createParser } from "eventsource-parser";
import { z } from "zod";
import { type ChatModel, type ChatRequest, Overrun } from "./model";
import { type BodyReader, type ChatClientOptions, post } from "./post";

export type { ChatClientOptions, Fetch } from "./post";

const chunkSchema = z.object({
  type: z.unknown().optional(),
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: z
          .object({
            content: z.string().nullish(),
            refusal: z.unknown().optional(),
            /** Thoughts, as Ollama and OpenRouter name them, and as llama.cpp and DeepSeek do. */
            reasoning: z.unknown().optional(),
            reasoning_content: z.unknown().optional(),
          })
          .nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
});

/** An event holds a few words, or at most a whole reply. */
const EVENT_CHARS = 1_000_000;

const FINISHED = /^(?:stop|stop_sequence|end_turn|eos|eos_token)$/i;
const OUT_OF_TOKENS = /length|max_tokens/i;
const FILTERED = /^(?:content_filter|refusal)/;

const brokeOff = (cause?: unknown): Failure =>
  new Failure("model_failed", { message: "The model's reply broke off", cause });

const filtered = (): Failure =>
  new Failure("model_failed", { message: "The AI provider's filter stopped the reply" });

/** Providers coin their own reasons, so any that is not known to be a finish is taken for a cut. */
const failureOfEnding = (reason: string): Failure | undefined => {
  if (FINISHED.test(reason)) return undefined;
  if (OUT_OF_TOKENS.test(reason)) return new Overrun();
  return FILTERED.test(reason) ? filtered() : brokeOff();
};

// One generator for the whole job, since every word of every open stream passes through each.
async function* textOf(options: ChatClientOptions, request: ChatRequest): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  const events: string[] = [];
  const parser = createParser({
    onEvent: ({ data }) => data.trim() !== "" && events.push(data),
    maxBufferSize: EVENT_CHARS,
  });
  let reader: BodyReader | undefined;
  try {
    reader = await post(options, request);
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      parser.feed(decoder.decode(read.value, { stream: true }));
      for (const data of events.splice(0)) {
        if (data === "[DONE]") return;
        const { type, choices, error } = chunkSchema.parse(JSON.parse(data));
        const { delta, finish_reason: reason } = choices?.[0] ?? {};
        if (delta?.content) yield delta.content;
        // Anthropic keeps a model's thoughts back, so its pings are the only sign of life.
        else if (delta?.reasoning || delta?.reasoning_content || type === "ping") yield "";
        if (delta?.refusal) throw filtered();
        if (error) throw brokeOff();
        if (!reason) continue;
        const failure = failureOfEnding(reason);
        if (failure) throw failure;
        return;
      }
    }
    throw brokeOff();
  } catch (error) {
    if (request.signal.aborted) throw new Failure("cancelled");
    throw error instanceof Failure ? error : brokeOff(error);
  } finally {
    reader?.cancel().catch(() => undefined);
  }
}

/** A model behind an OpenAI-compatible address. The key is sent there and nowhere else. */
export const createChatClient = (options: ChatClientOptions): ChatModel => ({
  name: options.model,
  stream: (request) => textOf(options, request),
});
