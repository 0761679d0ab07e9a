import { once } from "node:events";
import { Agent, request } from "node:http";
import { text } from "node:stream/consumers";
import { failureBodySchema } from "@recipe-writer/core/protocol";
import { DISH } from "../testing";
import { onCleanup, startBackend } from "../testing/backend";
import { MAX_BODY_BYTES } from "./input";

const nested = `{"title":"Soup","extra":${"[".repeat(100_000)}${"]".repeat(100_000)}}`;

test.each([
  ["a cut-off body", "/write", '{"title": "Sou', {}, 400, /must be JSON/],
  ["an empty body", "/suggest", "", {}, 400, /must be JSON/],
  ["a blank title", "/write", { title: "  " }, {}, 400, /^title: /],
  ["a wrong type", "/write", { title: "Soup", inventory: [1] }, {}, 400, /^inventory\.0: /],
  ["nothing to go on", "/suggest", {}, {}, 400, /Name a dish/],
  ["a huge body", "/icon", { title: "x".repeat(MAX_BODY_BYTES) }, {}, 413, /too large/],
  ["deep nesting", "/write", nested, {}, 413, /nested/],
  ["a bad install id", "/write", DISH, { "X-Install-Id": "a/b" }, 400, /X-Install-Id/],
  ["a bad offset", "/write", DISH, { "X-UTC-Offset": "9000" }, 400, /X-UTC-Offset/],
  ["an unknown path", "/cook", DISH, {}, 404, /Not found/],
])("%s is refused in the one error shape", async (_, path, body, headers, status, message) => {
  const { cook, model } = await startBackend();
  const response = await cook.post(path, body, headers);
  expect(response.status).toBe(status);
  expect(failureBodySchema.parse(await response.json()).error.message).toMatch(message);
  expect(model.requests).toEqual([]);
});

test("a huge body that does not state its length is refused too", async () => {
  const { url } = await startBackend();
  const body = new Blob(["x".repeat(MAX_BODY_BYTES + 1)]).stream();
  const response = await fetch(`${url()}/write`, { method: "POST", body, duplex: "half" });
  expect(response.status).toBe(413);
});

test("the call after a huge body works", async () => {
  const { url } = await startBackend();
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onCleanup(() => agent.destroy());
  const post = async (body) => {
    const call = request(`${url()}/icon`, { method: "POST", agent }).on("error", () => {});
    // Only the headers go, so that the refusal cannot race the upload.
    if (body) call.end(JSON.stringify(body));
    else call.setHeader("Content-Length", 2 * MAX_BODY_BYTES).flushHeaders();
    const [response] = await once(call, "response");
    await text(response);
    return [response.statusCode, response.headers.connection];
  };
  expect(await post()).toEqual([413, "close"]);
  expect(await post(DISH)).toEqual([200, "keep-alive"]);
});

test("JSON with a byte-order mark and no content type is read", async () => {
  const { url } = await startBackend();
  const body = Buffer.from(`\uFEFF${JSON.stringify(DISH)}`);
  expect((await fetch(`${url()}/icon`, { method: "POST", body })).status).toBe(200);
});
