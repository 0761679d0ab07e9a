import { inspect } from "node:util";
import { collect, signal } from "../testing/harness";
import { startScriptedModel } from "../testing/scripted-model";
import { useScriptedModel } from "../testing/use-scripted-model";
import { createChatClient } from "./client";
import { PROVIDERS } from "./providers";
import { GO_ON } from "./request-body";
import { testKey } from "./test-key";

const scripted = useScriptedModel();
const request = {
  messages: [{ role: "user", content: "Hello" }],
  maxTokens: 9,
  temperature: 0.5,
  grammar: "root",
  signal,
};
const options = (more = {}) => ({
  baseUrl: scripted.server.url,
  model: "m",
  key: "sk-secret",
  fetch,
  ...more,
});

/** A server's reply, arriving one byte at a time. */
const replying =
  (...events) =>
  async () => {
    const bytes = Buffer.from(events.map((event) => `${event}\n\n`).join(""));
    return new Response(ReadableStream.from(Array.from(bytes, (byte) => Uint8Array.of(byte))));
  };
const delta = (content) => `data: ${JSON.stringify({ choices: [{ delta: { content } }] })}`;

test("a hosted provider gets the key in its header, and only fields that all of them take", async () => {
  await collect(createChatClient(options({ baseUrl: ` ${scripted.server.url}/` })).stream(request));
  const [{ body, headers }] = scripted.server.requests;
  expect(body).toEqual({ model: "m", messages: request.messages, stream: true });
  expect(headers.authorization).toBe("Bearer sk-secret");
});

test("llama.cpp also gets the grammar and the caps", async () => {
  await collect(createChatClient(options({ llamaCpp: true })).stream(request));
  expect(scripted.server.requests[0].body).toMatchObject({
    grammar: "root",
    max_tokens: 9,
    temperature: 0.5,
  });
});

test("llama.cpp continues a begun reply, and any other server is asked to", async () => {
  const begun = { ...request, begun: "Serves 2\n" };
  for (const llamaCpp of [true, false]) {
    await collect(createChatClient(options({ llamaCpp })).stream(begun));
  }
  const [llama, other] = scripted.server.requests.map(({ body }) => body);
  const messages = [...request.messages, { role: "assistant", content: "Serves 2\n" }];
  expect(llama).toMatchObject({
    messages,
    continue_final_message: true,
    add_generation_prompt: false,
  });
  expect(other.messages).toEqual([...messages, { role: "user", content: GO_ON }]);
});

test("Anthropic alone is told that a browser may be calling", async () => {
  const told = [];
  for (const { name, baseUrl } of PROVIDERS) {
    const fetch = (_, { headers }) => {
      if (headers["anthropic-dangerous-direct-browser-access"]) told.push(name);
      return replying("data: [DONE]")();
    };
    await collect(createChatClient(options({ baseUrl, fetch })).stream(request));
  }
  expect(told).toEqual(["Anthropic"]);
});

test("text survives any chunking, comments and events with no choices", async () => {
  const fetch = replying(
    ": waiting",
    "data:",
    "data: ",
    delta("Crème "),
    'data: {"choices":[]}',
    delta("brûlée 🍮"),
    "data: [DONE]",
  );
  expect((await collect(createChatClient(options({ fetch })).stream(request))).join("")).toBe(
    "Crème brûlée 🍮",
  );
});

test.each([
  ["stops with no finish", [delta("Half")]],
  [
    "turns into an error",
    [delta("Half"), 'data: {"error":{"message":"overloaded"}}', "data: [DONE]"],
  ],
  ["is not JSON", ["data: <html>"]],
])("a reply that %s is a failure", async (_, events) => {
  const reply = createChatClient(options({ fetch: replying(...events) })).stream(request);
  await expect(collect(reply)).rejects.toMatchObject({ code: "model_failed" });
});

test("an event that never ends is not read to its end", async () => {
  let sent = 0;
  function* endless() {
    yield Buffer.from("data: ");
    for (; sent < 1_000; sent++) yield Buffer.alloc(100_000, "a");
  }
  const fetch = async () => new Response(ReadableStream.from(endless()));
  const reply = createChatClient(options({ fetch })).stream(request);
  await expect(collect(reply)).rejects.toMatchObject({ code: "model_failed" });
  expect(sent).toBeLessThan(20);
});

test("an error's body is not read to its end", async () => {
  let sent = 0;
  function* endless() {
    for (; sent < 2_000; sent++) yield Buffer.alloc(100_000, "a");
  }
  const fetch = async () => new Response(ReadableStream.from(endless()), { status: 500 });
  const reply = createChatClient(options({ fetch })).stream(request);
  await expect(collect(reply)).rejects.toMatchObject({ code: "model_failed" });
  expect(sent).toBeLessThan(5);
});

describe("testing a key", () => {
  test("a good one passes", async () => {
    await expect(testKey(options())).resolves.toBeUndefined();
    expect(scripted.server.requests).toHaveLength(1);
  });

  test.each([
    [401, "Incorrect API key provided: sk-secret", "key_rejected"],
    [403, "", "key_rejected"],
    [400, '[{"error":{"details":[{"reason":"API_KEY_INVALID"}]}}]', "key_rejected"],
    [400, "Unknown parameter", "model_failed"],
    [404, "", "model_failed"],
    [500, "sk-secret", "model_failed"],
  ])("%i %j is %s, and never repeats the key", async (status, text, code) => {
    scripted.server.queue("other", { status, text });
    const failure = await testKey(options()).catch((error) => error);
    expect(failure.code).toBe(code);
    expect(inspect(failure)).not.toContain("sk-secret");
  });

  test("a network failure is not a rejected key", async () => {
    const gone = await startScriptedModel();
    await gone.close();
    await expect(testKey(options({ baseUrl: gone.url }))).rejects.toMatchObject({
      code: "unreachable",
    });
  });
});
