import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { scriptedRecipe } from "@recipe-writer/writer/testing";
import { createClient, DISH, until } from "../testing";
import { breakTable, startBackend } from "../testing/backend";

const HOUR_MS = 3_600_000;
const STREAM = { Accept: "text/event-stream" };

test("a job streams numbered lines and then its end", async () => {
  const { cook } = await startBackend();
  const events = await (await cook.job()).take();
  const lines = events.flatMap((event) => (event.type === "line" ? [event.text] : []));
  expect(lines.join("\n")).toBe(scriptedRecipe(DISH.title));
  expect(events.at(-1).type).toBe("end");
  expect(events.map(({ id }) => id)).toEqual(events.map((_, index) => index + 1));
});

test("a reader cut off at every line gets each event once, for one charge", async () => {
  const { cook, model } = await startBackend();
  model.queue("write", { lineDelayMs: 15 });
  const jobId = randomUUID();
  const pieced = [];
  while (pieced.at(-1)?.type !== "end") {
    const stream = await cook.job(jobId, pieced.length);
    pieced.push(...(await stream.take(1)));
    await stream.hangUp();
  }
  expect(pieced).toEqual(await (await cook.job(jobId)).take());
  expect(model.requests).toHaveLength(1);
  expect(await cook.usesLeft()).toBe(9);
});

test("a job is written to its end with nobody listening", async () => {
  const { cook, model, logged } = await startBackend();
  model.queue("write", { holdAfterLines: 4 });
  const jobId = randomUUID();
  const stream = await cook.job(jobId);
  await stream.take(2);
  await stream.hangUp();
  await until(() => {
    model.release();
    return logged.some((line) => line.startsWith("write: done"));
  });
  expect((await (await cook.job(jobId, 2)).take()).at(-1).type).toBe("end");
});

test("a double tap starts one job", async () => {
  const { cook, model } = await startBackend();
  const jobId = randomUUID();
  const taps = await Promise.all([1, 2, 3].map(async () => (await cook.job(jobId)).take()));
  expect(taps).toEqual([taps[0], taps[0], taps[0]]);
  expect(model.requests).toHaveLength(1);
  expect(await cook.usesLeft()).toBe(9);
});

test("a request that lost its signal half sent does not hold up its retry", async () => {
  const { url } = await startBackend();
  const headers = {
    ...STREAM,
    "X-Job-Id": "stalled",
    "Content-Length": "100",
    Expect: "100-continue",
  };
  const stalled = request(`${url()}/write`, { method: "POST", headers }).on("error", () => {});
  await once(stalled, "continue");
  expect((await (await createClient(url).job("stalled")).take()).at(-1).type).toBe("end");
  stalled.destroy();
});

test("a job replays across a restart and at the daily limit, for 24 hours", async () => {
  const { cook, clock, restart } = await startBackend();
  const jobId = randomUUID();
  const events = await (await cook.job(jobId)).take();
  await cook.usesLeft();
  await restart();
  expect(await (await cook.job(jobId)).take()).toEqual(events);

  clock.now = new Date(clock.now.getTime() + 23.9 * HOUR_MS);
  expect(await (await cook.job(jobId, 3)).take()).toEqual(events.slice(3));

  clock.now = new Date(clock.now.getTime() + 0.2 * HOUR_MS);
  const late = await cook.post("/write", DISH, {
    ...STREAM,
    "X-Job-Id": jobId,
    "Last-Event-ID": "3",
  });
  expect([late.status, (await late.json()).error.code]).toEqual([404, "not_found"]);
});

test("a job without an id is given one, by which it can be resumed", async () => {
  const { cook, model } = await startBackend();
  const response = await cook.post("/write", DISH, STREAM);
  expect(await response.text()).toMatch(/^: heartbeat\n\ndata: .*\nid: 1\n/);
  expect((await (await cook.job(response.headers.get("X-Job-Id"))).take()).at(-1).type).toBe("end");
  expect(model.requests).toHaveLength(1);
});

test("one install can neither read nor cancel another's job", async () => {
  const { cook, newCook } = await startBackend();
  const jobId = randomUUID();
  await (await cook.job(jobId)).take();
  await expect(newCook().job(jobId, 1)).rejects.toThrow("404");
  expect((await newCook().cancel(jobId)).status).toBe(404);
});

test.each([
  { lines: 4, usesLeft: 9 },
  { lines: 0, usesLeft: 10 },
])("cancelling after $lines lines stops the model and leaves $usesLeft uses", async (row) => {
  const { cook, model } = await startBackend();
  model.queue("write", { holdAfterLines: row.lines });
  const jobId = randomUUID();
  const stream = await cook.job(jobId);
  await stream.take(Math.min(1, row.lines));
  await until(() => model.requests.length === 1);

  expect((await cook.cancel(jobId)).status).toBe(204);
  expect((await stream.take()).at(-1).error.code).toBe("cancelled");
  await until(() => model.requests[0].abandoned);
  expect(await cook.usesLeft()).toBe(row.usesLeft);
});

test("cancelling a finished job changes nothing", async () => {
  const { cook } = await startBackend();
  const jobId = randomUUID();
  const events = await (await cook.job(jobId)).take();
  expect((await cook.cancel(jobId)).status).toBe(204);
  expect(await (await cook.job(jobId)).take()).toEqual(events);
});

test("a model that breaks off gives an error that replays, and the use back", async () => {
  const { cook, model } = await startBackend();
  model.queue("write", { cutAfterLines: 4 });
  const jobId = randomUUID();
  const events = await (await cook.job(jobId)).take();
  expect(events.at(-1).error.code).toBe("model_failed");
  expect(await (await cook.job(jobId)).take()).toEqual(events);
  expect(await cook.usesLeft()).toBe(10);
});

test("a shutdown tells the reader, and gives the use back", async () => {
  const { cook, model, restart } = await startBackend();
  model.queue("write", { holdAfterLines: 4 });
  const stream = await cook.job();
  await stream.take(1);
  await restart();
  expect((await stream.take()).at(-1).error.message).toMatch(/stopped part way/);
  expect(await cook.usesLeft()).toBe(10);
});

test("a job that cannot be stored reaches the cook for free, and its text is not logged", async () => {
  const { cook, dataDir, logged } = await startBackend();
  await breakTable(dataDir, "jobs");
  expect((await (await cook.job()).take()).at(-1).type).toBe("end");
  expect(logged.join("\n")).toMatch(/Couldn't store a job[\s\S]*SQLITE_/);
  expect(logged.join("\n")).not.toMatch(/spinach/i);
  expect(await cook.usesLeft()).toBe(10);
});
