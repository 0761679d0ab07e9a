import { Failure, SILENCE_MS, streamEventSchema } from "@recipe-writer/core/protocol";
import { createParser, type EventSourceMessage } from "eventsource-parser";
import { ConnectionLost, failureFromReply } from "./backend-failure";
import type { StreamUpdate } from "./contract";

type StreamCall = {
  url: string;
  headers: Record<string, string>;
  body: unknown;
  signal: AbortSignal;
};

const LAST_EVENTS: StreamUpdate["type"][] = ["end", "result", "error"];

/** Aborts its signal unless it is fed at least every `SILENCE_MS`. */
const startWatchdog = (): { signal: AbortSignal; feed(): void; stop(): void } => {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const feed = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), SILENCE_MS);
  };
  const stop = (): void => {
    clearTimeout(timer);
    controller.abort();
  };
  feed();
  return { signal: controller.signal, feed, stop };
};

async function* readEvents(
  body: ReadableStream<Uint8Array>,
  onBytes: () => void,
): AsyncGenerator<StreamUpdate> {
  const messages: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (message) => messages.push(message) });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onBytes();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    for (const { id, data } of messages.splice(0)) {
      // An installed app outlives backend releases, so events that it does not know are skipped.
      const event = streamEventSchema.safeParse(JSON.parse(data));
      if (event.success) yield { ...event.data, eventId: id ? Number(id) : undefined };
    }
  }
}

/**
 * Posts JSON and yields the reply's server-sent events, up to its last. A refusal is yielded as an
 * `error` event. It throws `ConnectionLost` when the reply stops short or falls silent.
 * This uses `fetch` (on phones, Expo's) because axios cannot stream there.
 */
export async function* postForEvents(call: StreamCall): AsyncGenerator<StreamUpdate> {
  const watchdog = startWatchdog();
  try {
    const response = await fetch(call.url, {
      method: "POST",
      headers: { ...call.headers, Accept: "text/event-stream", "Content-Type": "application/json" },
      body: JSON.stringify(call.body),
      signal: AbortSignal.any([call.signal, watchdog.signal]),
    });
    if (!response.ok || !response.body) {
      const failure = failureFromReply(await response.json());
      if (failure instanceof ConnectionLost) throw failure;
      yield { type: "error", error: failure.toJSON() };
      return;
    }
    yield { type: "connected" };
    for await (const event of readEvents(response.body, watchdog.feed)) {
      yield event;
      if (LAST_EVENTS.includes(event.type)) return;
    }
    throw new Error("The reply stopped before its last event");
  } catch (cause) {
    if (call.signal.aborted) throw new Failure("cancelled");
    throw new ConnectionLost(watchdog.signal.aborted ? "timeout" : "unreachable", { cause });
  } finally {
    watchdog.stop();
  }
}
