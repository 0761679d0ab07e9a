import { jest } from "@jest/globals";
import { HEARTBEAT_MS } from "@recipe-writer/core/protocol";
import { Hono } from "hono";
import { createEventLog } from "../jobs/event-log";
import { streamReply } from "./event-stream";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

const open = (events) => new Hono().get("/", (c) => streamReply(c, events)).request("/");

test("a quiet stream sends a heartbeat every five seconds, until it closes", async () => {
  const events = createEventLog();
  const response = await open(events);
  jest.advanceTimersByTime(2 * HEARTBEAT_MS);
  events.push({ type: "line", text: "one\n\ndata: two" });
  events.push({ type: "end" });
  expect((await response.text()).split("\n\n")).toEqual([
    ...Array(3).fill(": heartbeat"),
    'data: {"type":"line","text":"one\\n\\ndata: two"}\nid: 1',
    'data: {"type":"end"}\nid: 2',
    "",
  ]);
  expect(jest.getTimerCount()).toBe(0);
});

test("a reader who leaves leaves nothing running", async () => {
  const events = createEventLog();
  await (await open(events)).body.cancel();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
  expect(() => events.push({ type: "end" })).not.toThrow();
});
