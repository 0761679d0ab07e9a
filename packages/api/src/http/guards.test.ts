import { once } from "node:events";
import { request } from "node:http";
import { DISH } from "../testing";
import { startBackend } from "../testing/backend";

const BROWSER = { "User-Agent": "Mozilla/5.0" };

/** `fetch` will not send a Host of our choosing. */
const send = async (url, method, headers) => {
  const body = method === "POST" ? JSON.stringify(DISH) : undefined;
  const [response] = await once(request(url, { method, headers }).end(body), "response");
  response.resume();
  return response;
};

test("the backend listens on loopback unless told otherwise", async () => {
  expect((await startBackend()).url()).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
});

test.each([
  ["another site", { "Sec-Fetch-Site": "cross-site", Origin: "https://other.example" }],
  ["another port of this machine", { "Sec-Fetch-Site": "same-site" }],
  ["another site, over plain HTTP", { Origin: "http://other.example" }],
  ["a sandboxed frame", { Origin: "null" }],
  ["a name that was pointed here", { Host: "other.example", Origin: "http://other.example" }],
])("a page from %s cannot cause a write", async (_, headers) => {
  const { url, model } = await startBackend();
  const response = await send(`${url()}/write`, "POST", { ...BROWSER, ...headers });
  expect(response.statusCode).toBe(403);
  expect(model.requests).toEqual([]);
});

test.each([
  ["a phone", { "User-Agent": "okhttp/5" }],
  ["our page", { ...BROWSER, "Sec-Fetch-Site": "same-origin", Host: "localhost:8787" }],
  ["our page on the local network", { Host: "192.0.2.7:8787", Origin: "http://192.0.2.7:8787" }],
  ["our page over IPv6", { Host: "[::1]:8787", Origin: "http://[::1]:8787" }],
  ["our page under an allowed name", { Host: "cook.example", Origin: "https://cook.example" }],
])("%s is let in", async (_, headers) => {
  const { url } = await startBackend({ allowedHosts: ["cook.example"] });
  expect((await send(`${url()}/icon`, "POST", headers)).statusCode).toBe(200);
});

test("another site's image tag cannot start an import, even with no Referer", async () => {
  const { url } = await startBackend();
  const statusWith = async (headers) =>
    (await send(`${url()}/import?url=x`, "GET", { ...BROWSER, ...headers })).statusCode;
  expect(await statusWith({})).toBe(403);
  expect(await statusWith({ Referer: "http://other.example/" })).toBe(403);
  expect(await statusWith({ Referer: `${url()}/add-from-web` })).not.toBe(403);
});

test("no reply may be read or framed by another site", async () => {
  const { url } = await startBackend();
  const from = { Origin: "https://other.example", "Access-Control-Request-Method": "POST" };
  for (const [path, method] of [
    ["/health", "GET"],
    ["/write", "OPTIONS"],
  ]) {
    const { headers } = await send(`${url()}${path}`, method, from);
    expect(headers["access-control-allow-origin"]).toBeUndefined();
    expect(headers["cross-origin-resource-policy"]).toBe("same-origin");
    expect(headers["x-frame-options"]).toBe("SAMEORIGIN");
  }
});
