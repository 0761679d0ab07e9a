import { Failure } from "@recipe-writer/core/protocol";
import { createParser } from "eventsource-parser";
import { z } from "zod";
import { type ChatModel, type ChatRequest, Overrun } from "./model";
import { headersFor } from "./providers";
import { failureOfRefusal } from "./refusal";

type BodyReader = {
  read(): Promise<{ done?: boolean; value?: Uint8Array }>;
  cancel(): Promise<unknown>;
};

type Reply = Pick<Response, "status" | "text"> & { body: { getReader(): BodyReader } | null };

/** The part of `fetch` that Node, browsers and expo/fetch share. */
export type Fetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body: string; signal: AbortSignal },
) => Promise<Reply>;

export type ChatClientOptions = {
  baseUrl: string;
  model: string;
  key?: string;
  fetch: Fetch;
  /** The server is llama.cpp's, which takes a grammar. Others refuse fields they don't know. */
  llamaCpp?: boolean;
};

const chunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: z.object({ content: z.string().nullish() }).nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
});

/** An event holds a few words, or at most a whole reply. */
const EVENT_CHARS = 1_000_000;

const brokeOff = (cause?: unknown): Failure =>
  new Failure("model_failed", { message: "The model's reply broke off", cause });

// Hosted reasoning models refuse a temperature and spend a token cap on thinking, so they get
// neither: `readLines` caps their replies instead.
const bodyOf = ({ model, llamaCpp }: ChatClientOptions, request: ChatRequest): string =>
  JSON.stringify({
    model,
    messages: request.messages,
    stream: true,
    ...(llamaCpp && {
      max_tokens: request.maxTokens,
      temperature: request.temperature,
      grammar: request.grammar,
      chat_template_kwargs: { enable_thinking: false },
    }),
  });

const post = async (options: ChatClientOptions, request: ChatRequest): Promise<BodyReader> => {
  const { fetch, key } = options;
  const baseUrl = options.baseUrl.trim().replace(/\/$/, "");
  const reply = await fetch(`${baseUrl}/chat/completions`, {
    method: "POST",
    headers: headersFor(baseUrl, key),
    body: bodyOf(options, request),
    signal: request.signal,
  }).catch(() => {
    // No cause: an error about a malformed header quotes the key.
    throw new Failure("unreachable", { message: "Couldn't reach the AI provider" });
  });
  if (reply.status === 200 && reply.body) return reply.body.getReader();
  throw failureOfRefusal(reply.status, await reply.text().catch(() => ""));
};

// One generator for the whole job, since every word of every open stream passes through each.
async function* textOf(options: ChatClientOptions, request: ChatRequest): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  const events: string[] = [];
  const parser = createParser({
    onEvent: ({ data }) => events.push(data),
    maxBufferSize: EVENT_CHARS,
  });
  let reader: BodyReader | undefined;
  try {
    reader = await post(options, request);
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      parser.feed(decoder.decode(read.value, { stream: true }));
      for (const data of events.splice(0)) {
        if (data === "[DONE]") return;
        const { choices, error } = chunkSchema.parse(JSON.parse(data));
        const { delta, finish_reason: reason } = choices?.[0] ?? {};
        if (delta?.content) yield delta.content;
        if (reason === "length") throw new Overrun();
        if (error || reason === "error" || reason === "content_filter") throw brokeOff();
        if (reason) return;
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
