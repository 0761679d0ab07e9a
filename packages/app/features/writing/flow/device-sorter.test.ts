import { randomUUID } from "node:crypto";
import { jest } from "@jest/globals";
import { sortText } from "@recipe-writer/core/sorting";
import { createDeviceSorter, GRACE_MS } from "./device-sorter";
import { arrivals, LINES, ordered, statesAfter } from "./testing/jobs";

afterEach(() => jest.useRealTimers());

/** Reads as the rules do, and signs each line so that a test can tell who sorted it. */
const signed = (text) => {
  const { ingredients, tools, steps } = sortText(text);
  const sign = (line) => ({ ...line, group: "by the model" });
  return { ingredients: ingredients.map(sign), tools, steps: steps.map(sign) };
};

const follow = (answer, events = [...arrivals(), { type: "ended" }]) => {
  const sort = jest.fn(async (text) => answer(text));
  const sorter = createDeviceSorter(sort, randomUUID);
  const states = statesAfter([ordered(), ...events]);
  states.forEach(sorter.follow);
  const asked = () => sort.mock.calls.map(([text]) => text.split("\n")[0]);
  return { sort, asked, finish: () => sorter.finish(states.at(-1)) };
};

const sortedBy = ({ ingredients, steps }) =>
  [ingredients, steps].map(([first]) => first.group ?? "by the rules");

test("each section goes to the model as it ends, once, and the model's result is saved", async () => {
  expect(follow(signed, arrivals().slice(0, 5)).asked()).toEqual([]);
  const { asked, finish } = follow(signed);
  expect(asked()).toEqual(["Ingredients:", "Tools:"]);

  const body = await finish();
  expect(asked()).toEqual(["Ingredients:", "Tools:", "Steps:"]);
  expect(sortedBy(body)).toEqual(["by the model", "by the model"]);
  expect(body).toMatchObject({ title: "Fried rice", servings: 2 });
  expect(body.steps[0].ingredientIds).toEqual([body.ingredients[0].id]);
});

test("the rules stand in when the model refuses", async () => {
  expect(sortedBy(await follow(() => undefined).finish())).toEqual([
    "by the rules",
    "by the rules",
  ]);
});

test("a section that is late is the rules', and the others stay the model's", async () => {
  jest.useFakeTimers();
  const slowOnSteps = (text) => (text.startsWith("Steps") ? new Promise(() => {}) : signed(text));
  const body = follow(slowOnSteps).finish();
  await jest.advanceTimersByTimeAsync(GRACE_MS);
  expect(sortedBy(await body)).toEqual(["by the model", "by the rules"]);
});

test("a reading that would fail the checks is not saved", async () => {
  const losesRice = (text) => signed(text.replace(/^.*200 g rice\n/m, ""));
  expect((await follow(losesRice).finish()).ingredients[0].name).toBe("rice");
});

test("after a repair, the answer for the old text is not used", async () => {
  const text = LINES.join("\n").replace("200 g rice", "150 g rice");
  const events = [...arrivals(), { type: "repaired", text }, { type: "ended" }];
  const { asked, finish } = follow(signed, events);
  expect((await finish()).ingredients[0]).toMatchObject({ quantity: 150, group: "by the model" });
  expect(asked()).toEqual(["Ingredients:", "Tools:", "Ingredients:", "Steps:"]);
});

test("a cancel stops the model", () => {
  const { sort } = follow(signed, [...arrivals(), { type: "dropped" }]);
  expect(sort.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, true]);
});
