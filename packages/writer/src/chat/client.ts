import { Failure } from "@recipe-writer/core/protocol";
import { createParser } from "eventsource-parser";
import { z } from "zod";
import { type ChatModel, type ChatRequest, Overrun } from "./model";
import { headersFor } from "./providers";
import { failureOfRefusal } from "./refusal";

type Reply = Pick<Response, "ok" | "status" | "body" | "text">;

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

const post = async (options: ChatClientOptions, request: ChatRequest): Promise<Reply> => {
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
  if (!reply.ok) throw failureOfRefusal(reply.status, await reply.text().catch(() => ""));
  return reply;
};

async function* eventsOf({ body }: Reply): AsyncGenerator<string> {
  if (!body) return;
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const events: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => events.push(data) });
  try {
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      parser.feed(decoder.decode(read.value, { stream: true }));
      yield* events.splice(0);
    }
  } finally {
    reader.cancel().catch(() => undefined);
  }
}

async function* textOf(reply: Reply): AsyncGenerator<string> {
  for await (const data of eventsOf(reply)) {
    if (data === "[DONE]") return;
    const { choices, error } = chunkSchema.parse(JSON.parse(data));
    const { delta, finish_reason: reason } = choices?.[0] ?? {};
    if (delta?.content) yield delta.content;
    if (reason === "length") throw new Overrun();
    if (error || reason === "error" || reason === "content_filter") break;
    if (reason) return;
  }
  throw brokeOff();
}

/** A model behind an OpenAI-compatible address. The key is sent there and nowhere else. */
export const createChatClient = (options: ChatClientOptions): ChatModel => ({
  name: options.model,
  async *stream(request): AsyncGenerator<string> {
    try {
      yield* textOf(await post(options, request));
    } catch (error) {
      if (request.signal.aborted) throw new Failure("cancelled");
      throw error instanceof Failure ? error : brokeOff(error);
    }
  },
});
