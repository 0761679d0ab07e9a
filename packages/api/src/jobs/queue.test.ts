import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { DISH, until } from "../testing";
import { startBackend } from "../testing/backend";
import { createQueue, type Place, QUEUE_DEPTH } from "./queue";

const settled = () => new Promise(setImmediate);

/** A queue with one slot, which serves one call each time it is told to. */
const oneSlot = () => {
  const queue = createQueue(() => 1);
  const served = [];
  let current: Place;
  return {
    served,
    join: (caller) => {
      const place = queue.join(caller, () => {});
      place.turn.then(() => {
        served.push(caller);
        current = place;
      });
    },
    serve: async (count) => {
      for (let turn = 0; turn < count; turn += 1) {
        await settled();
        current.leave();
      }
      await settled();
    },
  };
};

test("callers take turns, however many calls the first one made", async () => {
  const { join, serve, served } = oneSlot();
  for (const caller of "aaaabbc") join(caller);
  await serve(7);
  expect(served.join("")).toBe("aabcaba");
});

test("a stream of newcomers does not starve a caller's later calls", async () => {
  const { join, serve, served } = oneSlot();
  for (const caller of "aaaa") join(caller);
  for (let newcomer = 0; newcomer < 12; newcomer += 1) {
    join(`new ${newcomer}`);
    await serve(1);
  }
  expect(served.filter((caller) => caller === "a")).toHaveLength(4);
});

test("the queue refuses past its depth, and one caller cannot fill it", () => {
  const { join } = oneSlot();
  for (let call = 0; call <= QUEUE_DEPTH.perCaller; call += 1) join("eager");
  expect(() => join("eager")).toThrow("busy");
  for (let call = QUEUE_DEPTH.perCaller; call < QUEUE_DEPTH.total; call += 1) join(`cook ${call}`);
  expect(() => join("one more")).toThrow("busy");
});

test("whoever joins and leaves, no slot is idle or shared while calls wait", () => {
  const moves = fc.array(fc.record({ joins: fc.boolean(), pick: fc.nat(20) }), { maxLength: 10 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3 }), moves, (slots, script) => {
      const queue = createQueue(() => slots);
      const places = [];
      for (const { joins, pick } of script) {
        if (joins) places.push(queue.join(String(pick % 3), () => {}));
        else places.splice(pick % places.length, 1)[0]?.leave();
        const running = Math.min(slots, places.length);
        expect(queue.size()).toEqual({ running, waiting: places.length - running });
      }
    }),
    { seed: 1 },
  );
});

describe("a busy backend", () => {
  const startBusy = async () => {
    const backend = await startBackend({ modelConcurrency: 1 });
    backend.model.queue("write", { holdAfterLines: 0 });
    const firstId = randomUUID();
    await backend.cook.job(firstId);
    await until(() => backend.model.requests.length === 1);
    return { ...backend, free: () => backend.cook.cancel(firstId) };
  };

  test("says where each call stands, and a call that leaves never reaches the model", async () => {
    const { newCook, model, free } = await startBusy();
    const [leaver, leaverId] = [newCook(), randomUUID()];
    await leaver.job(leaverId);
    const stayer = await newCook().job();
    expect(await stayer.take(1)).toMatchObject([{ type: "queued", position: 2 }]);

    await leaver.cancel(leaverId);
    expect(await stayer.take(1)).toMatchObject([{ type: "queued", position: 1 }]);
    await free();
    expect((await stayer.take()).at(-1).type).toBe("end");
    expect(model.requests).toHaveLength(2);
    expect(await leaver.usesLeft()).toBe(10);
  });

  test("refuses with 503 when the queue is full, and charges nothing", async () => {
    const { newCook, free } = await startBusy();
    const waiting = await Promise.all(
      Array.from({ length: QUEUE_DEPTH.total }, () => newCook().job()),
    );
    const late = newCook();
    const refusal = await late.post("/write", DISH);
    expect([refusal.status, refusal.headers.get("Retry-After")]).toEqual([503, "60"]);
    expect((await refusal.json()).error.code).toBe("busy");

    await free();
    for (const stream of waiting) expect((await stream.take()).at(-1).type).toBe("end");
    expect(await late.usesLeft()).toBe(10);
  });
});
