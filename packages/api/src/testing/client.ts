import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { type StreamEvent, streamEventSchema } from "@recipe-writer/core/protocol";
import { EventSourceParserStream } from "eventsource-parser/stream";

type Headers = Record<string, string>;

export const DISH = { title: "Spinach and egg rice", inventory: ["eggs", "spinach"] };

const readStream = (response: Response) => {
  if (!response.ok || !response.body) throw new Error(`No stream: ${response.status}`);
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  /** The next `count` events, or all that are left. */
  const take = async (count = Number.POSITIVE_INFINITY) => {
    const events: (StreamEvent & { id: number })[] = [];
    while (events.length < count) {
      const { value } = await reader.read();
      if (!value) break;
      events.push({ ...streamEventSchema.parse(JSON.parse(value.data)), id: Number(value.id) });
    }
    return events;
  };
  return { take, hangUp: () => reader.cancel() };
};

/** Calls the API over HTTP, as one install of the app would. */
export const createClient = (url: () => string, own: Headers = {}) => {
  const post = (path: string, body: unknown, headers: Headers = {}) =>
    fetch(`${url()}${path}`, {
      method: "POST",
      headers: { "Content-Type": "application/json", ...own, ...headers },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
  const stream = async (path: string, body: unknown, headers: Headers = {}) =>
    readStream(await post(path, body, { Accept: "text/event-stream", ...headers }));

  return {
    post,
    stream,
    job: (jobId: string = randomUUID(), after?: number) =>
      stream("/write", DISH, {
        "X-Job-Id": jobId,
        ...(after !== undefined && { "Last-Event-ID": String(after) }),
      }),
    cancel: (jobId: string) => fetch(`${url()}/write/${jobId}`, { method: "DELETE", headers: own }),
    /** Uses up the rest of the day's limit, to learn how much there was. */
    usesLeft: async (path = "/write", body: unknown = DISH) => {
      for (let used = 0; ; used += 1) {
        const response = await post(path, body);
        const text = await response.text();
        if (response.status === 429) return used;
        if (!response.ok) throw new Error(text);
      }
    },
  };
};

export const until = async (isDone: () => unknown) => {
  while (!(await isDone())) await sleep(10);
};
