import { Failure } from "@recipe-writer/core/protocol";
import type { ChatRequest } from "./model";
import { headersFor } from "./providers";
import { failureOfRefusal, type Refusal, retryDelayMs } from "./refusal";
import { type ChatServer, requestBody } from "./request-body";

export type BodyReader = {
  read(): Promise<{ done?: boolean; value?: Uint8Array }>;
  cancel(): Promise<unknown>;
};

type Reply = {
  status: number;
  headers?: { get(name: string): string | null };
  body: { getReader(): BodyReader } | null;
};

/** The part of `fetch` that Node, browsers and expo/fetch share. */
export type Fetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body: string; signal: AbortSignal },
) => Promise<Reply>;

export type ChatClientOptions = ChatServer & { key?: string; fetch: Fetch };

/** Enough of an error's body to tell its kind. The rest is never read. */
const REFUSAL_CHARS = 10_000;

const readRefusal = async ({ status, headers, body }: Reply): Promise<Refusal> => {
  const reader = body?.getReader();
  const decoder = new TextDecoder();
  let text = "";
  while (reader && text.length < REFUSAL_CHARS) {
    const read = await reader.read().catch(() => undefined);
    if (!read || read.done) break;
    text += decoder.decode(read.value, { stream: true });
  }
  reader?.cancel().catch(() => undefined);
  return { status, body: text, retryAfter: headers?.get("Retry-After") };
};

const pause = (ms: number, signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => {
    const wake = (): void => {
      clearTimeout(timer);
      signal.removeEventListener("abort", wake);
      resolve();
    };
    const timer = setTimeout(wake, ms);
    signal.addEventListener("abort", wake);
  });

/** Opens the reply's stream. A refusal that may pass, such as a rate limit, is tried once more. */
export const post = async (
  options: ChatClientOptions,
  request: ChatRequest,
  mayRetry = true,
): Promise<BodyReader> => {
  const { fetch, key } = options;
  const baseUrl = options.baseUrl.trim().replace(/\/$/, "");
  const reply = await fetch(`${baseUrl}/chat/completions`, {
    method: "POST",
    headers: headersFor(baseUrl, key),
    body: requestBody({ ...options, baseUrl }, request),
    signal: request.signal,
  }).catch(() => {
    // No cause: an error about a malformed header quotes the key.
    throw new Failure("unreachable", { message: "Couldn't reach the AI provider" });
  });
  if (reply.status === 200 && reply.body) return reply.body.getReader();

  const refusal = await readRefusal(reply);
  const delay = mayRetry ? retryDelayMs(refusal) : undefined;
  if (delay === undefined) throw failureOfRefusal(refusal);
  await pause(delay, request.signal);
  return post(options, request, false);
};
