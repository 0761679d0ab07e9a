import type { RequestListener } from "node:http";
import { gzipSync } from "node:zlib";
import { replyToError } from "../http/errors";
import { IMPORT_LIMITS } from "../import/limits";
import { startSite, TART_PAGE } from "../import/testing/site";
import { createImportRoute } from "./import";

const UNREADABLE = {
  status: 422,
  error: { code: "unreadable_page", message: "Couldn't read a recipe on this page" },
};

const sites: Awaited<ReturnType<typeof startSite>>[] = [];
afterEach(() => Promise.all(sites.splice(0).map((site) => site.close())));

const serve = async (listener: RequestListener = (_, response) => response.end(TART_PAGE)) => {
  const site = await startSite(listener);
  sites.push(site);
  return site;
};

const redirectTo = (location: string) =>
  serve((_, response) => response.writeHead(302, { location }).end());

const importer = (options: Parameters<typeof createImportRoute>[0]) => {
  const route = createImportRoute(options).onError(
    replyToError(
      () => new Date(),
      () => {},
    ),
  );
  return async (url: string, init?: RequestInit) => {
    const response = await route.request(`/import?${new URLSearchParams({ url })}`, init);
    return { status: response.status, ...(await response.json()) };
  };
};

/** Stands in for the public internet: the tests' own sites are the only ones allowed. */
const ownSites = { allowsAddress: (address: string) => address === "127.0.0.1" };

test("a page's recipe comes back as text, after redirects", async () => {
  const moved = await redirectTo((await serve()).url);
  expect(await importer(ownSites)(moved.url)).toEqual({
    status: 200,
    text: expect.stringContaining("- 200 g flour"),
  });
});

test("a page is decoded in its own character set", async () => {
  const site = await serve((_, response) => {
    response.setHeader("Content-Type", "text/html; charset=ISO-8859-1");
    response.end(Buffer.from(TART_PAGE.replace("Plum tart", "Crème brûlée"), "latin1"));
  });
  expect((await importer(ownSites)(site.url)).text).toContain("Crème brûlée");
});

describe("the guard", () => {
  test.each(["127.0.0.1", "localhost", "2130706433", "[::ffff:127.0.0.1]"])(
    "by default sends nothing to this machine, named as %s",
    async (host) => {
      const site = await serve();
      expect(await importer({})(site.url.replace("127.0.0.1", host))).toEqual(UNREADABLE);
      expect(site.asked).toEqual([]);
    },
  );

  test("is asked again after a redirect", async () => {
    const inner = await serve();
    const outer = await redirectTo(inner.url);
    const allowsAddress = () => outer.asked.length === 0;
    expect(await importer({ allowsAddress })(outer.url)).toEqual(UNREADABLE);
    expect([outer.asked, inner.asked]).toEqual([["/"], []]);
  });

  test("covers https", async () => {
    const asked: string[] = [];
    const allowsAddress = (address: string) => asked.push(address) < 0;
    const site = await serve();
    expect(await importer({ allowsAddress })(site.url.replace("http", "https"))).toEqual(
      UNREADABLE,
    );
    expect(asked).toEqual(["127.0.0.1"]);
  });

  test("follows no redirect to another scheme or with a password", async () => {
    const inner = await serve();
    for (const start of ["ftp://", "http://me:pw@"]) {
      const outer = await redirectTo(inner.url.replace("http://", start));
      expect(await importer(ownSites)(outer.url)).toEqual(UNREADABLE);
    }
    expect(inner.asked).toEqual([]);
  });

  test("gives up on a loop of redirects", async () => {
    const site = await redirectTo("/again");
    expect(await importer(ownSites)(site.url)).toEqual(UNREADABLE);
    expect(site.asked).toHaveLength(IMPORT_LIMITS.redirects + 1);
  });

  test("explains an address that is not one", async () => {
    expect(await importer({})("soup")).toMatchObject({
      status: 400,
      error: { code: "bad_request" },
    });
  });
});

const OVERSIZE = TART_PAGE + " ".repeat(IMPORT_LIMITS.pageBytes);

test.each<[string, RequestListener]>([
  ["is missing", (_, response) => response.writeHead(404).end(TART_PAGE)],
  ["is a picture", (_, response) => response.setHeader("Content-Type", "image/png").end(TART_PAGE)],
  ["holds no recipe", (_, response) => response.end("<p>Hello</p>")],
  ["is too large", (_, response) => response.end(OVERSIZE)],
  [
    "unpacks too large",
    (_, response) => response.setHeader("Content-Encoding", "gzip").end(gzipSync(OVERSIZE)),
  ],
])("a page that %s cannot be read", async (_, listener) => {
  expect(await importer(ownSites)((await serve(listener)).url)).toEqual(UNREADABLE);
});

test("a page that never ends is given up on", async () => {
  const site = await serve((_, response) => response.write(TART_PAGE));
  expect(await importer({ ...ownSites, timeoutMs: 50 })(site.url)).toEqual(UNREADABLE);
});

test("each caller has an allowance a minute", async () => {
  let now = new Date("2027-01-06T12:00:00Z");
  const get = importer({ now: () => now, addressOf: (c) => c.req.header("X-Caller") ?? "" });
  const { url } = await serve();
  for (let use = 0; use < IMPORT_LIMITS.perMinute; use += 1)
    expect((await get(url)).status).toBe(422);
  expect(await get(url)).toMatchObject({ status: 429, error: { code: "rate_limited" } });
  expect((await get(url, { headers: { "X-Caller": "another" } })).status).toBe(422);
  now = new Date("2027-01-06T12:01:00Z");
  expect((await get(url)).status).toBe(422);
});

test("only so many imports run at once, and one that is abandoned frees its place", async () => {
  const get = importer({ ...ownSites, addressOf: () => crypto.randomUUID() });
  const silent = await serve(() => {});
  const leave = new AbortController();
  const waiting = Array.from({ length: IMPORT_LIMITS.atOnce }, () =>
    get(silent.url, { signal: leave.signal }),
  );
  const { url } = await serve();
  expect(await get(url)).toMatchObject({ status: 503, error: { code: "busy" } });
  leave.abort();
  await Promise.all(waiting);
  expect((await get(url)).status).toBe(200);
});
