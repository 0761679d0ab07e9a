import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { jest } from "@jest/globals";
import { Failure } from "@recipe-writer/core/protocol";
import { ConnectionLost } from "./backend-failure";
import { countUses } from "./counted-client";
import { quotaCountersSchema } from "./quota-counters";
import { collect, createCounterStore, NEVER } from "./testing/helpers";

const line = { type: "line", text: "Ingredients:" };
const error = (code) => ({ type: "error", error: new Failure(code).toJSON() });
const newOrder = () => ({ id: randomUUID(), request: {}, dayKey: "2027-01-06" });

const write = (store, order, ...updates) =>
  collect(countUses({ write: () => updates }, store).write(order, NEVER));

test("the twenty-first round of suggestions is refused unasked, until the date changes", async () => {
  const store = createCounterStore();
  const suggest = jest.fn(async () => []);
  const client = countUses({ suggest }, store);
  for (let round = 0; round < 20; round++) await client.suggest({}, NEVER);

  await expect(client.suggest({}, NEVER)).rejects.toThrow(
    "Daily limit reached, resets at midnight",
  );
  expect(suggest).toHaveBeenCalledTimes(20);

  store.dayKey = "2027-01-07";
  await client.suggest({}, NEVER);
  expect(store.used("suggest")).toBe(1);
});

test("a failed call costs nothing, and the backend's refusal fills that counter alone", async () => {
  const store = createCounterStore();
  const failing = (code) => countUses({ change: () => Promise.reject(new Failure(code)) }, store);
  await expect(failing("timeout").change({}, NEVER)).rejects.toThrow();
  expect(store.used("change")).toBe(0);

  await expect(failing("daily_limit").change({}, NEVER)).rejects.toThrow();
  expect([store.used("change"), store.used("icon")]).toEqual([20, 0]);
});

test("a limit that lifts at a midnight the device has passed does not spend its new day", async () => {
  const store = createCounterStore();
  const refusal = new Failure("daily_limit", { resetsAt: "2027-01-06T00:00:00.000Z" });
  const client = countUses({ change: () => Promise.reject(refusal) }, store);
  await expect(client.change({}, NEVER)).rejects.toBe(refusal);
  expect(store.used("change")).toBe(0);
});

test.each([
  [0, new Failure("cancelled"), 0],
  [2, new Failure("cancelled"), 1],
  [2, new ConnectionLost("unreachable"), 1],
  [2, new Failure("too_few_suggestions"), 0],
  [0, new Failure("ruled_out"), 0],
])("suggestions that stop after %i cards with %s cost %i", async (cards, failure, cost) => {
  const store = createCounterStore();
  const suggest = async (_request, _signal, onCard) => {
    for (let card = 0; card < cards; card++) onCard({});
    throw failure;
  };
  await expect(countUses({ suggest }, store).suggest({}, NEVER)).rejects.toBe(failure);
  expect(store.used("suggest")).toBe(cost);
});

test.each([
  ["no line", true, [], 1],
  ["no line", false, [], 0],
  ["a line", true, [line], 1],
  ["a line", false, [line], 0],
])(
  "a cancel made offline after %s arrives later, and the backend's %s settles the count",
  async (_, counts, updates, used) => {
    const [store, order] = [createCounterStore(), newOrder()];
    await write(store, order, ...updates);
    const offline = { cancelWrite: () => Promise.reject(new ConnectionLost("unreachable")) };
    await expect(countUses(offline, store).cancelWrite(order)).rejects.toThrow();
    await countUses(offline, store).deliverCancels();

    const cancelWrite = jest.fn(async () => counts);
    const restarted = createCounterStore(quotaCountersSchema.parse(store.read()));
    const client = countUses({ cancelWrite }, restarted);
    await Promise.all([client.deliverCancels(), client.deliverCancels()]);
    expect(cancelWrite).toHaveBeenCalledWith(expect.objectContaining({ id: order.id }));
    expect([restarted.used("write"), restarted.read().cancels]).toEqual([used, []]);
  },
);

test("a cancel of a job that the backend never had is done with", async () => {
  const store = createCounterStore();
  const cancelWrite = () => Promise.reject(new Failure("not_found"));
  await countUses({ cancelWrite }, store).cancelWrite(newOrder());
  expect([store.used("write"), store.read().cancels]).toEqual([0, []]);
});

describe("a write", () => {
  test("counts once, from its first line, however often it resumes", async () => {
    const [store, order] = [createCounterStore(), newOrder()];
    await write(store, order, { type: "queued", position: 2 });
    expect(store.used("write")).toBe(0);
    await write(store, order, line, line);
    await write(store, order, line, { type: "end" });
    expect(store.used("write")).toBe(1);
  });

  test("that fails is given back once", async () => {
    const [store, order] = [createCounterStore(), newOrder()];
    await write(store, newOrder(), line, { type: "end" });
    await write(store, order, line, error("unsound_recipe"));
    await write(store, order, error("unsound_recipe"));
    expect(store.used("write")).toBe(1);
  });

  test("that the backend refuses fills the counter", async () => {
    const store = createCounterStore();
    await write(store, newOrder(), error("daily_limit"));
    expect(store.used("write")).toBe(10);
  });

  test("that began yesterday neither takes from today nor gives back to it", async () => {
    const store = createCounterStore();
    store.dayKey = "2027-01-07";
    await write(store, { ...newOrder(), dayKey: store.dayKey }, line);
    await write(store, newOrder(), line, error("model_failed"));
    expect(store.used("write")).toBe(1);
  });
});

test("counters stored by version 1 still hold, and the day's last write still resumes", async () => {
  const stored = JSON.parse(readFileSync(new URL("fixtures/quotas-v1.json", import.meta.url)));
  const store = createCounterStore(quotaCountersSchema.parse(stored.value));
  expect([store.used("suggest"), store.used("write")]).toEqual([0, 10]);

  const order = { ...newOrder(), id: stored.value.countedWriteId };
  expect(await write(store, order, line, { type: "end" })).toHaveLength(2);
});
