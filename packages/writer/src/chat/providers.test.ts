import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { collect, signal } from "../testing/harness";
import { createChatClient } from "./client";
import { Overrun } from "./model";
import { PROVIDERS } from "./providers";
import { readLines } from "./read-lines";
import { testKey } from "./test-key";

// OpenRouter's replies follow its docs, OpenAI's its SDK's types, and Ollama's and llama.cpp's their
// source. Anthropic's and Gemini's statuses follow their docs. Those show no chunks or error bodies
// for the compatible endpoints, so these follow public captures, or else the native API.

const servers = [];
afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** A loopback server that answers each call with the next reply, under the provider's address. */
const mock = async (provider, ...replies) => {
  const bodies = [];
  const server = createServer(async (request, response) => {
    bodies.push(await json(request));
    const { status = 200, headers, body, staysOpen } = replies[bodies.length - 1];
    response
      .writeHead(status, headers)
      .write(typeof body === "string" ? body : JSON.stringify(body, null, 2));
    if (!staysOpen) response.end();
  });
  servers.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const local = `http://127.0.0.1:${server.address().port}`;
  const { baseUrl = local } = PROVIDERS.find(({ name }) => name === provider) ?? {};
  const options = { baseUrl, model: "m", key: "k", fetch: (_, init) => fetch(local, init) };
  const ask = (more) =>
    collect(
      readLines(createChatClient(options), { messages: [], maxTokens: 500, signal, ...more }),
    );
  return { options, bodies, ask };
};

const events = (...each) => ({
  body: each
    .map((one) => (typeof one === "string" ? one : `data: ${JSON.stringify(one)}`))
    .map((text) => `${text}\n\n`)
    .join(""),
});
const chunk = (delta, choice = {}, rest = {}) => ({
  id: "c1",
  object: "chat.completion.chunk",
  created: 1,
  model: "m",
  choices: [{ index: 0, delta, ...choice }],
  ...rest,
});
const going = { finish_reason: null };
const usage = { prompt_tokens: 9, completion_tokens: 7, total_tokens: 16 };
const DONE = "data: [DONE]";

const error = (status, fields, headers) => ({ status, headers, body: { error: fields } });
const anthropicError = (status, code, message = "", headers = {}) =>
  error(status, { code, message, type: "invalid_request_error", param: null }, headers);
const anthropic400 = (message) => anthropicError(400, "invalid_request_error", message);
const geminiError = (code, status, message = "", details = []) => ({
  status: code,
  body: [{ error: { code, message, status, details } }],
});
const geminiQuota = (period, retryDelay) =>
  geminiError(429, "RESOURCE_EXHAUSTED", "You exceeded your current quota", [
    { violations: [{ quotaId: `GenerateRequestsPer${period}PerProjectPerModel-FreeTier` }] },
    { retryDelay },
  ]);

const WHOLE = {
  OpenAI: events(
    chunk({ role: "assistant", content: "", refusal: null }, { ...going, logprobs: null }),
    chunk({ content: "Serves 2\n- 2" }, going, { obfuscation: "x9" }),
    chunk({ content: " eggs" }, going),
    chunk({}, { finish_reason: "stop" }),
    DONE,
  ),
  Anthropic: events(
    chunk({ role: "assistant" }),
    { type: "ping" },
    chunk({ content: "Serves 2\n- 2 eggs" }),
    chunk({}, { finish_reason: "stop" }),
    DONE,
  ),
  Gemini: events(
    chunk({ role: "assistant", content: "Serves 2\n" }, {}, { usage }),
    chunk(
      { role: "assistant", content: "- 2 eggs", extra_content: { google: {} } },
      { finish_reason: "stop" },
      { usage },
    ),
    DONE,
  ),
  OpenRouter: events(
    ": OPENROUTER PROCESSING",
    chunk({ role: "assistant", content: "", reasoning: "Eggs?", reasoning_details: [] }, going),
    chunk({ content: "Serves 2\n- 2 eggs", reasoning: null }, going),
    chunk({ content: "" }, { finish_reason: "stop", native_finish_reason: "completed" }),
    { choices: [], usage },
    DONE,
  ),
  Ollama: events(
    chunk({ role: "assistant", content: "", reasoning: "- 3 bananas?\n" }, going),
    chunk({ content: "Serves 2\n- 2 eggs" }, going, { system_fingerprint: "fp_ollama" }),
    chunk({}, { finish_reason: "stop" }),
    DONE,
  ),
  "llama.cpp": events(
    chunk({ role: "assistant", content: null }, going),
    chunk({ reasoning_content: "- 3 bananas?\n" }, going),
    chunk({ content: "Serves 2\n- 2 eggs" }, going),
    chunk({}, { finish_reason: "stop" }, { timings: { predicted_n: 7 } }),
    DONE,
  ),
};
const LINES = ["Serves 2", "- 2 eggs"];

test.each(Object.keys(WHOLE))("%s's reply is read whole, without thoughts", async (provider) => {
  expect(await (await mock(provider, WHOLE[provider])).ask()).toEqual(LINES);
});

test.each([
  ["Gemini", chunk({}, { finish_reason: "content_filter: RECITATION" }), /filter/],
  ["Gemini", chunk(undefined, { finish_reason: "content_filter: PROHIBITED_CONTENT" }), /filter/],
  ["OpenAI", chunk({}, { finish_reason: "content_filter" }), /filter/],
  ["OpenAI", chunk({ refusal: "No" }, { finish_reason: "stop" }), /filter/],
  ["Anthropic", chunk({}, { finish_reason: "refusal" }), /filter/],
  ["Anthropic", { type: "error", error: { type: "overloaded_error" } }, /broke off/],
  ["OpenRouter", chunk({}, { finish_reason: "error" }, { error: { code: 502 } }), /broke off/],
])("%s's reply that ends in %j is a failure", async (provider, last, message) => {
  const { ask } = await mock(provider, events(chunk({ content: "Serves 2\n" }), last, DONE));
  await expect(ask()).rejects.toThrow(message);
});

test.each(["", "data: "])(
  "Gemini's error in mid-stream, after %j, is a failure",
  async (prefix) => {
    const last = prefix + JSON.stringify(geminiError(503, "UNAVAILABLE").body);
    const { ask } = await mock("Gemini", events(chunk({ content: "Serves 2\n" }), last));
    await expect(ask()).rejects.toThrow(/broke off/);
  },
);

test("a reply that reaches its cap is an overrun", async () => {
  const { ask } = await mock("Ollama", events(chunk({}, { finish_reason: "length" }), DONE));
  await expect(ask()).rejects.toBeInstanceOf(Overrun);
});

test.each(["reasoning", "reasoning_content"])("a key passes at the first %s", async (field) => {
  const thinking = { ...events(chunk({ content: "", [field]: "Hmm" })), staysOpen: true };
  await expect(testKey((await mock("Ollama", thinking)).options)).resolves.toBeUndefined();
});

test("a key passes at Anthropic's ping, while its model thinks unseen", async () => {
  const thinking = { ...events(chunk({ role: "assistant" }), { type: "ping" }), staysOpen: true };
  await expect(testKey((await mock("Anthropic", thinking)).options)).resolves.toBeUndefined();
});

test.each(["Anthropic", "Gemini"])("%s is sent no prefill and no tuning", async (provider) => {
  const { ask, bodies } = await mock(provider, WHOLE[provider]);
  await ask({ begun: "Serves 2", temperature: 0.2, grammar: "root" });
  expect(Object.keys(bodies[0])).toEqual(["model", "stream", "messages"]);
  expect(bodies[0].messages.at(-1).role).toBe("user");
});

test("OpenRouter alone is sent a cap, with room to think", async () => {
  const caps = {};
  for (const { name } of PROVIDERS) {
    const { ask, bodies } = await mock(name, WHOLE[name]);
    await ask();
    caps[name] = bodies[0].max_tokens;
  }
  expect(caps).toEqual({ OpenRouter: 4_500 });
});

test.each([
  ["OpenAI", error(401, { code: "invalid_api_key" }), /^Key rejected$/],
  ["OpenAI", error(429, { code: "insufficient_quota" }), /out of credit/],
  ["OpenAI", error(404, { code: "model_not_found" }), /doesn't know this model/],
  ["OpenAI", error(429, { code: "rate_limit_exceeded" }, { "Retry-After": "50" }), /rate limit/],
  ["OpenAI", error(429, { code: "credit_balance_exhausted" }), /out of credit/],
  [
    "OpenAI",
    error(429, { type: "insufficient_quota", code: "project_spend_limit_exceeded" }),
    /spending limit/,
  ],
  ["Anthropic", anthropicError(401, "authentication_error"), /^Key rejected$/],
  ["Anthropic", anthropic400("must include the anthropic-workspace-id header"), /^Key.*workspace/],
  ["Anthropic", anthropic400("Your credit balance is too low to"), /out of credit/],
  ["Anthropic", anthropicError(402, "billing_error"), /out of credit/],
  ["Anthropic", anthropic400("reached your specified API usage limits"), /spending limit/],
  ["Anthropic", anthropicError(429, "rate_limit_error", "your API usage limits"), /spending limit/],
  ["Anthropic", anthropicError(429, "rate_limit_error", "", { "Retry-After": "30" }), /rate limit/],
  ["Anthropic", anthropicError(404, "not_found_error"), /doesn't know this model/],
  ["Gemini", geminiError(400, "INVALID_ARGUMENT", "API key not valid."), /^Key rejected$/],
  ["Gemini", geminiError(400, "INVALID_ARGUMENT", "Please pass a valid API key"), /^Key rejected$/],
  ["Gemini", geminiError(400, "INVALID_ARGUMENT", "Invalid Auth key."), /^Key rejected$/],
  ["Gemini", geminiError(403, "PERMISSION_DENIED"), /^Key rejected$/],
  ["Gemini", geminiError(400, "FAILED_PRECONDITION"), /billing.*country/],
  ["Gemini", geminiError(402, "RESOURCE_EXHAUSTED"), /out of credit/],
  ["Gemini", geminiError(429, "RESOURCE_EXHAUSTED", "credits are depleted"), /out of credit/],
  ["Gemini", geminiError(429, "RESOURCE_EXHAUSTED", "monthly spending cap"), /spending limit/],
  ["Gemini", geminiQuota("Day", "2s"), /daily limit/],
  ["Gemini", geminiQuota("Minute", "42s"), /rate limit/],
  ["Gemini", geminiError(404, "NOT_FOUND"), /doesn't know this model/],
  ["OpenRouter", error(402, { code: 402, message: "Insufficient credits" }), /out of credit/],
  ["OpenRouter", error(403, { code: 403, metadata: { flagged_input: "x" } }), /declined/],
  ["OpenRouter", error(400, { code: 400, message: "x is not a valid model ID" }), /model's name/],
  ["Ollama", error(500, { type: "api_error" }), /busy or down/],
])("%s's refusal %j is put in plain words, and is final", async (provider, refusal, message) => {
  const { ask, bodies } = await mock(provider, refusal);
  await expect(ask()).rejects.toThrow(message);
  expect(bodies).toHaveLength(1);
});

test.each([
  ["OpenAI", 429],
  ["Gemini", 503],
  ["Anthropic", 529],
])("%s's passing %i is tried once more, and only once", async (provider, status) => {
  const busy = error(status, {}, { "Retry-After": "0" });
  const { ask, bodies } = await mock(provider, busy, WHOLE[provider], busy, busy);
  expect(await ask()).toEqual(LINES);
  await expect(ask()).rejects.toThrow(/^\D+Try again/);
  expect(bodies).toHaveLength(4);
});

test("a short wait that Gemini asks for in the body is waited out", async () => {
  const { ask } = await mock("Gemini", geminiQuota("Minute", "0.01s"), WHOLE.Gemini);
  expect(await ask()).toEqual(LINES);
});

test("a cancel during the wait asks no more", async () => {
  const { options, bodies } = await mock("OpenAI", error(429, {}, { "Retry-After": "5" }));
  const stop = new AbortController();
  const fetch = (url, init) =>
    options.fetch(url, init).finally(() => setTimeout(() => stop.abort(), 20));
  const request = { messages: [], maxTokens: 5, signal: stop.signal };
  const reply = createChatClient({ ...options, fetch }).stream(request);
  await expect(collect(reply)).rejects.toMatchObject({ code: "cancelled" });
  expect(bodies).toHaveLength(1);
});
