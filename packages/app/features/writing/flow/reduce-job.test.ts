import * as fc from "fast-check";
import { describeJob } from "./describe-job";
import { isStuck } from "./job";
import { isPast } from "./progress";
import { arrivals, jobAfter, LINES, lost, ordered, statesAfter } from "./testing/jobs";

const failed = { type: "failed", failure: { code: "model_failed", message: "No" } };
const written = [...arrivals(), { type: "ended" }, { type: "sorted", body: { title: "Kept" } }];

test("the stages come in order, each told in its own words", () => {
  const states = statesAfter([
    ordered(),
    { type: "queued", position: 2 },
    { type: "queued", position: 1 },
    ...written,
    { type: "saved", recipe: {} },
  ]);
  const told = states.map(describeJob).filter((words, at, all) => words !== all[at - 1]);
  expect(told.filter((words) => words !== "Getting started")).toEqual([
    "The server is busy. You're number 2 in line",
    "The server is busy. You're next",
    "Writing the ingredients",
    "Writing the tools",
    "Writing the steps",
    "Saving",
    "Saved",
  ]);
});

test("whatever happens, progress never goes back, and is 100 only once saved", () => {
  const anyEvent = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(...LINES.map((text) => ({ type: "lineArrived", text }))),
    },
    fc.subarray(LINES).map((lines) => ({ type: "repaired", text: lines.join("\n") })),
    fc.constantFrom(
      lost,
      { type: "queued", position: 3 },
      { type: "sorted", body: {} },
      { type: "saved", recipe: {} },
      ...["connected", "waitElapsed", "nudged", "relaunched", "ended", "saveFailed"].map(
        (type) => ({ type }),
      ),
    ),
  );
  const source = fc.constantFrom("server", "ownKey");
  const property = fc.property(source, fc.array(anyEvent, { size: "medium" }), (from, events) => {
    const states = statesAfter([ordered(from), ...events]);
    for (const [at, { progress, status }] of states.entries()) {
      const before = states[at - 1]?.progress ?? progress;
      expect(progress.percent).toBeGreaterThanOrEqual(before.percent);
      expect(isPast(before.stage, progress.stage)).toBe(false);
      expect(progress.percent >= 100).toBe(status.kind === "saved");
    }
  });
  fc.assert(property, { seed: 7 });
});

test("a second order is ignored, until the first has failed", () => {
  const [first, second] = [ordered(), ordered()];
  expect(jobAfter(first, second).id).toBe(first.order.id);
  expect(jobAfter(first, ...written, { type: "saveFailed" }, second).id).toBe(first.order.id);
  expect(jobAfter(first, failed, second).id).toBe(second.order.id);
});

test("lines that are replayed are not doubled", () => {
  const replayed = [...arrivals().slice(0, 5), lost, { type: "waitElapsed" }, ...arrivals()];
  expect(jobAfter(ordered(), ...replayed).lines).toEqual(LINES);
});

test("lines go on from a replacement in mid-stream", () => {
  const line = (text) => ({ type: "lineArrived", text });
  const retaken = { type: "repaired", text: LINES.slice(0, 3).join("\n") };
  const events = [...LINES.slice(0, 3), "- 50 g walnuts"].map(line);
  expect(jobAfter(ordered(), ...events, retaken, ...LINES.slice(3).map(line)).lines).toEqual(LINES);
});

test("a place in the queue outlasts a lost connection", () => {
  const queued = { type: "queued", position: 4, eventId: 1 };
  const job = jobAfter(ordered(), queued, lost, { type: "nudged" }, { type: "connected" });
  expect(describeJob(job)).toContain("number 4");
});

test("nothing moves on to saving without the end", () => {
  const early = [...arrivals(), { type: "sorted", body: {} }, { type: "saved", recipe: {} }];
  expect(jobAfter(ordered(), ...early).status.kind).toBe("streaming");
});

describe("an own-key write", () => {
  const begun = [ordered("ownKey"), { type: "lineArrived", text: "Ingredients:" }];

  test("starts over after a kill, but not just for coming to the front", () => {
    expect(jobAfter(...begun, { type: "relaunched" })).toMatchObject({ lines: [], attempt: 1 });
    expect(jobAfter(...begun, { type: "nudged" })).toEqual(jobAfter(...begun));
  });

  test("stops spending the cook's money after two restarts, until they ask", () => {
    const restart = [lost, { type: "waitElapsed" }, begun[1]];
    expect(isStuck(jobAfter(...begun, ...restart, lost))).toBe(false);
    const thrice = [...begun, ...restart, ...restart, lost];
    expect(describeJob(jobAfter(...thrice))).toBe("Paused");
    expect(jobAfter(...thrice, { type: "nudged" }).status.kind).toBe("streaming");
  });
});
