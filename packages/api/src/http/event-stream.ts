import { HEARTBEAT_MS } from "@recipe-writer/core/protocol";
import type { Context } from "hono";
import type { EventLog } from "../jobs/event-log";

export const wantsStream = (c: Context): boolean =>
  c.req.header("Accept")?.toLowerCase().includes("text/event-stream") ?? false;

const encoder = new TextEncoder();
const HEARTBEAT = ": heartbeat\n\n";

/** Sends the events after number `after` as server-sent events, and then each as it comes. */
export const streamReply = (c: Context, events: EventLog, after = 0): Response => {
  let stop = (): void => {};
  const body = new ReadableStream<Uint8Array>({
    start: (stream) => {
      const send = (text: string): void => stream.enqueue(encoder.encode(text));
      // The first one gets the headers through to a client that waits for a body.
      send(HEARTBEAT);
      const heartbeat = setInterval(send, HEARTBEAT_MS, HEARTBEAT);
      const unfollow = events.follow(after, {
        onEvent: (event, id) => send(`id: ${id}\ndata: ${JSON.stringify(event)}\n\n`),
        onClose: () => {
          clearInterval(heartbeat);
          stream.close();
        },
      });
      stop = () => {
        clearInterval(heartbeat);
        unfollow();
      };
    },
    cancel: () => stop(),
  });
  // A client that left before the reply began never reads the stream, so never cancels it.
  if (c.req.raw.signal.aborted) stop();
  return c.body(body, 200, {
    "Content-Type": "text/event-stream; charset=utf-8",
    "Cache-Control": "no-store, no-transform",
    "Transfer-Encoding": "chunked",
    "X-Accel-Buffering": "no",
  });
};
