import { HEARTBEAT_MS } from "@recipe-writer/core/protocol";
import type { Context } from "hono";
import { streamSSE } from "hono/streaming";
import type { EventLog } from "../jobs/event-log";

export const wantsStream = (c: Context): boolean =>
  c.req.header("Accept")?.toLowerCase().includes("text/event-stream") ?? false;

const HEARTBEAT = ": heartbeat\n\n";

/** Sends the events after number `after` as server-sent events, and then each as it comes. */
export const streamReply = (c: Context, events: EventLog, after = 0): Response => {
  const reply = streamSSE(c, async (stream) => {
    // A client that left before the reply began never reads the stream, so never cancels it.
    if (c.req.raw.signal.aborted) return;
    // The first one gets the headers through to a client that waits for a body.
    let sent: Promise<unknown> = stream.write(HEARTBEAT);
    const heartbeat = setInterval(() => stream.write(HEARTBEAT), HEARTBEAT_MS);
    await new Promise<void>((onClose) => {
      const unfollow = events.follow(after, {
        onEvent: (event, id) => {
          sent = stream.writeSSE({ id: String(id), data: JSON.stringify(event) });
        },
        onClose,
      });
      stream.onAbort(unfollow);
      stream.onAbort(onClose);
    });
    clearInterval(heartbeat);
    await sent;
  });
  // Proxies must neither keep nor gather the events.
  reply.headers.set("Cache-Control", "no-store, no-transform");
  reply.headers.set("X-Accel-Buffering", "no");
  return reply;
};
