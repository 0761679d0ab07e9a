import { once } from "node:events";
import { createServer } from "node:net";
import { createClient, DISH } from "../testing";
import { breakTable, onCleanup, startBackend } from "../testing/backend";

const ICON = { title: "Soup" };
const iconsLeft = (cook) => cook.usesLeft("/icon", ICON);

test("each feature has its own limit", async () => {
  const { cook } = await startBackend();
  expect(await cook.usesLeft("/suggest", { query: "rice" })).toBe(20);
  expect(await cook.usesLeft("/write", DISH)).toBe(10);
  expect(await iconsLeft(cook)).toBe(10);
});

test("the limit is exact under parallel requests, and holds across a restart", async () => {
  const { cook, newCook, restart } = await startBackend();
  const replies = await Promise.all(Array.from({ length: 40 }, () => cook.post("/write", DISH)));
  const statuses = replies.map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(10).fill(200), ...Array(30).fill(429)]);
  await restart();
  expect(await cook.usesLeft()).toBe(0);
  expect(await newCook().usesLeft()).toBe(10);
});

test("the 429 names the cook's own midnight, and the limit lifts then", async () => {
  const { newCook, clock } = await startBackend();
  const cook = newCook({ "X-UTC-Offset": "330" });
  await iconsLeft(cook);
  const refusal = await cook.post("/icon", ICON, { "X-Day-Key": "2027-01-06" });
  expect(await refusal.json()).toEqual({
    error: {
      code: "daily_limit",
      message: "Daily limit reached, resets at midnight",
      resetsAt: "2027-01-06T18:30:00.000Z",
    },
  });
  expect(refusal.headers.get("Retry-After")).toBe(String(6.5 * 3600));

  clock.now = new Date("2027-01-06T18:30:00Z");
  expect(await iconsLeft(cook)).toBe(10);
});

test("claiming another date frees nothing, and a date that is far out is refused", async () => {
  const { cook } = await startBackend();
  const statusOn = async (day) => (await cook.post("/icon", ICON, { "X-Day-Key": day })).status;
  await iconsLeft(cook);
  const days = ["2027-01-04", "2027-01-05", "2027-01-07", "2027-01-06", "2027-01-08", "today"];
  const statuses = [];
  for (const day of days) statuses.push(await statusOn(day));
  expect(statuses).toEqual([400, 429, 429, 429, 400, 400]);
});

test("a device whose clock is a little fast gets its new day at its own midnight, once", async () => {
  const { newCook, clock } = await startBackend();
  const headers = { "X-Install-Id": "fast", "X-UTC-Offset": "60" };
  const leftOn = (day) => iconsLeft(newCook({ ...headers, "X-Day-Key": day }));
  clock.now = new Date("2027-01-06T22:57:00Z");
  expect([await leftOn("2027-01-06"), await leftOn("2027-01-07")]).toEqual([10, 10]);
  clock.now = new Date("2027-01-07T09:00:00Z");
  expect(await leftOn("2027-01-07")).toBe(0);
});

test("a request with no id is counted by its address, in UTC", async () => {
  const { url } = await startBackend();
  await iconsLeft(createClient(url));
  const disguises = { "X-Day-Key": "2027-01-07", "X-Forwarded-For": "192.0.2.1" };
  const refusal = await createClient(url, disguises).post("/icon", ICON);
  expect((await refusal.json()).error.resetsAt).toBe("2027-01-07T00:00:00.000Z");
});

test("hopping between ids and days stops at the address's ceiling", async () => {
  const { newCook } = await startBackend({ cooksPerAddress: 2 });
  expect(await iconsLeft(newCook())).toBe(10);
  expect(await iconsLeft(newCook({ "X-Day-Key": "2027-01-05" }))).toBe(10);
  expect(await iconsLeft(newCook({ "X-Day-Key": "2027-01-07" }))).toBe(0);
});

test.each([
  ["192.0.2.1", "192.0.2.2", 10],
  ["192.0.2.1", "192.0.2.2, 192.0.2.1", 0],
  ["192.0.2.1", "::ffff:192.0.2.1", 0],
  ["2001:db8::1", "2001:db8::2", 0],
  ["2001:db8::1", "2001:db8:0:1::1", 10],
])("behind a trusted proxy, after %s uses all, %s has %i", async (first, second, left) => {
  const { url } = await startBackend({ trustProxy: true });
  await iconsLeft(createClient(url, { "X-Forwarded-For": first }));
  expect(await iconsLeft(createClient(url, { "X-Forwarded-For": second }))).toBe(left);
});

test("a use that cannot be recorded is refused, and the model is not called", async () => {
  const { cook, dataDir, model } = await startBackend();
  await breakTable(dataDir, "uses");
  const refusal = await cook.post("/write", DISH);
  expect(refusal.status).toBe(500);
  expect((await refusal.json()).error.message).toMatch(/storage may be full/);
  expect(model.requests).toEqual([]);
});

test("while Redis is away, calls are refused and health says why, without its password", async () => {
  const deaf = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  onCleanup(() => deaf.close());
  await once(deaf, "listening");
  const redisUrl = `redis://:hunter2@127.0.0.1:${deaf.address().port}`;
  const { cook, url, logged } = await startBackend({ redisUrl });

  expect((await cook.post("/icon", ICON)).status).toBe(503);
  const health = await fetch(`${url()}/health`);
  expect(health.status).toBe(503);
  const report = await health.text();
  expect(report).toMatch(/can't reach Redis/);
  expect(report + logged.join()).not.toContain("hunter2");
});
