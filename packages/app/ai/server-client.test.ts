import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { setImmediate as nextTurn } from "node:timers/promises";
import { jest } from "@jest/globals";
import { HEARTBEAT_MS, SILENCE_MS } from "@recipe-writer/core/protocol";
import { createServerClient } from "./server-client";
import { collect, NEVER } from "./testing/helpers";

// What a sound backend answers is covered in the browser. These are the replies that go wrong.
let answer: (response: ServerResponse) => unknown;
let received: { headers: object; body: string };
let client: ReturnType<typeof createServerClient>;
const server = createServer(async (request, response) => {
  received = { headers: request.headers, body: await text(request) };
  answer(response);
});

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = `http://127.0.0.1:${server.address().port}`;
  client = createServerClient({ address, headers: () => ({}) });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});
afterAll(() => server.close().closeAllConnections());

const sse = (...events) =>
  events.map((event, index) => `id: ${index + 1}\ndata: ${JSON.stringify(event)}\n\n`).join("");
const refusal = (status, code) => (response) =>
  response.writeHead(status).end(JSON.stringify({ error: { code, message: `It is ${code}` } }));
const order = { id: randomUUID(), request: { title: "Soup", inventory: [] } };
const write = (fields = {}) => collect(client.write({ ...order, ...fields }, NEVER));
const recipe = { title: "Toast", summary: "", servings: 1, ingredients: [], tools: [], steps: [] };

test("lines survive arriving a byte at a time, and unknown events are skipped", async () => {
  const line = { type: "line", text: "½ jalapeño 🌶" };
  answer = async (response) => {
    for (const byte of Buffer.from(sse(line, { type: "novelty" }, { type: "end" }))) {
      await new Promise((sent) => response.write(Uint8Array.of(byte), sent));
      await nextTurn();
    }
    response.end();
  };
  expect(await write()).toEqual([
    { type: "connected" },
    { ...line, eventId: 1 },
    { type: "end", eventId: 3 },
  ]);
});

test.each([
  ["stops short", (response) => response.end(sse({ type: "line", text: "Steps:" }))],
  ["stops inside its last event", (response) => response.end(sse({ type: "end" }).slice(0, -4))],
  ["is a proxy's error page", (response) => response.writeHead(502).end("<h1>Bad gateway</h1>")],
  ["is a captive portal's page", (response) => response.end("<h1>Sign in to Wi-Fi</h1>")],
  ["never comes", (response) => response.destroy()],
])("a reply that %s is a lost connection, never an end", async (_, reply) => {
  answer = reply;
  await expect(write()).rejects.toMatchObject({ code: "unreachable" });
});

test("a refusal ends a new write, but a resumed one only if the job is gone", async () => {
  answer = refusal(503, "busy");
  expect(await write()).toMatchObject([{ type: "error", error: { message: "It is busy" } }]);
  await expect(write({ lastEventId: 4 })).rejects.toMatchObject({ code: "busy" });
  expect(received.headers).toMatchObject({ "x-job-id": order.id, "last-event-id": "4" });

  answer = refusal(404, "not_found");
  expect(await write({ lastEventId: 4 })).toMatchObject([{ error: { code: "not_found" } }]);
});

test("heartbeats keep a slow call alive, and silence ends it", async () => {
  jest.useFakeTimers();
  let wire: ReadableStreamDefaultController;
  const body = new ReadableStream({
    start: (controller) => {
      wire = controller;
    },
  });
  jest.spyOn(globalThis, "fetch").mockImplementation(async (_, { signal }) => {
    signal.addEventListener("abort", () => wire.error(signal.reason));
    return { ok: true, body };
  });
  const failed = jest.fn();
  client.suggest({ query: "soup" }, NEVER).catch(failed);

  for (let beat = 0; beat < 12; beat++) {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_MS);
    wire.enqueue(new TextEncoder().encode(":\n\n"));
  }
  await jest.advanceTimersByTimeAsync(SILENCE_MS - 1);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls).toMatchObject([[{ code: "timeout" }]]);
});

test("four suggestions are an error", async () => {
  const items = [..."abcd"].map((title) => ({ title, description: "" }));
  answer = (response) => response.end(sse({ type: "result", value: { items } }));
  await expect(client.suggest({}, NEVER)).rejects.toMatchObject({ code: "too_few_suggestions" });
});

test("a change sends no icon, history or note, and takes no mark back", async () => {
  answer = (response) => response.end(sse({ type: "result", value: { ...recipe, tested: true } }));
  const whole = { ...recipe, iconPng: "AA==", revisions: [{}], cookings: [{ note: "private" }] };
  expect(await client.change({ request: "x", recipe: whole }, NEVER)).toEqual(recipe);
  expect(JSON.parse(received.body)).toEqual({ request: "x", recipe });
});

test("a changed recipe that breaks the schema is refused", async () => {
  answer = (response) => response.end(sse({ type: "result", value: { ...recipe, servings: 0 } }));
  await expect(client.change({ request: "x", recipe }, NEVER)).rejects.toThrow(
    "Change couldn't be applied",
  );
});

test("a call that does not stream fails with the backend's words, or as unreachable", async () => {
  answer = refusal(429, "daily_limit");
  await expect(client.icon({ title: "Soup" })).rejects.toThrow("It is daily_limit");
  answer = (response) => response.destroy();
  await expect(client.icon({ title: "Soup" })).rejects.toMatchObject({ code: "unreachable" });
});
