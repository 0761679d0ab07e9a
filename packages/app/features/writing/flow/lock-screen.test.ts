import { createLockScreenMirror } from "./lock-screen";
import { arrivals, lost, ordered, statesAfter } from "./testing/jobs";

const displaysAfter = (...events) => {
  const displays = [];
  const start = (title) => {
    const display = { title, updates: [], ended: false };
    displays.push(display);
    return {
      update: (progress) => display.updates.push(progress),
      end: () => Object.assign(display, { ended: true }),
    };
  };
  statesAfter([ordered(), ...arrivals(), ...events]).forEach(createLockScreenMirror({ start }));
  return displays;
};

const sorted = [{ type: "ended" }, { type: "sorted", body: {} }];
const lostForGood = Array(100)
  .fill([lost, { type: "waitElapsed" }])
  .flat();

test("one display follows the stages to 100", () => {
  const [display, ...others] = displaysAfter(...sorted, { type: "saved" }, { type: "dropped" });
  expect([display.title, others]).toEqual(["Fried rice", []]);
  expect(display.updates.map(({ stage }) => stage)).toEqual(
    expect.arrayContaining(["Writing the ingredients", "Writing the tools", "Writing the steps"]),
  );
  expect(display.updates.at(-1)).toEqual({ stage: "Saved", percent: 100 });
});

test.each([
  ["a save", [...sorted, { type: "saved" }]],
  ["a cancel", [{ type: "dropped" }]],
  ["a failure", [{ type: "failed", failure: {} }]],
  ["a full disk", [...sorted, { type: "saveFailed" }]],
  ["a connection that stays lost", lostForGood],
])("%s ends it", (_, events) => {
  expect(displaysAfter(...events).filter(({ ended }) => !ended)).toEqual([]);
});

test("a short loss keeps it up", () => {
  expect(displaysAfter(lost, { type: "waitElapsed" })).toMatchObject([{ ended: false }]);
});
