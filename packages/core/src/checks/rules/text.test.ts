import { findFaults } from "..";
import { mend, recipe, stepsOf, written } from "../testing";

const FRY = "Fry the eggs in the pan until the whites have just set.";

test("a recipe with no steps is refused, mended or not", () => {
  expect(findFaults(mend(recipe("2 eggs")))).toMatchObject([
    { kind: "empty_section", subject: "steps", blocking: true },
  ]);
});

test("missing tools are taken from the steps", () => {
  expect(mend({ ...recipe("2 eggs", "Boil the eggs in a saucepan."), tools: [] }).tools).toEqual([
    "saucepan",
  ]);
});

test("a step or a line that loops is dropped", () => {
  const body = mend(recipe("2 eggs; 2 eggs", FRY, "Rest them.", FRY.toUpperCase()));
  expect(body.ingredients).toHaveLength(1);
  expect(stepsOf(body)).toEqual([FRY, "Rest them."]);
});

test.each([
  ["Stretch and fold the dough, then cover and rest it for 30 minutes.", 3],
  ["Spread some of the mixture in the dish, and lay the sheets on top.", 2],
])("%j may come %i times", (step, times) => {
  const steps = [FRY, ...Array(times).fill(step)];
  expect(written("Eggs", "2 eggs", ...steps)).toMatchObject({ steps, faults: [] });
});

test("a short step may come twice", () => {
  const steps = ["Chill for 1 hour.", FRY, "Chill for 1 hour."];
  expect(written("Eggs", "2 eggs", ...steps)).toMatchObject({ steps, faults: [] });
});

test("but no step comes round for ever", () => {
  const steps = Array(9).fill("Stretch and fold the dough, then cover and rest it for 30 minutes.");
  expect(written("Eggs", "2 eggs", FRY, ...steps).faults[0].kind).toBe("repeated_step");
});

test.each([
  "Turn them over and",
  "Cook for 5",
  "Turn them over,",
  "Cook until the...",
  "Cook until gol",
  "Cook the oni",
  "Stir to create a l.",
  "Add the.",
  "TODO.",
  "[Insert step here]",
])("%j is refused", (step) => {
  expect(written("Eggs", "2 eggs; 1 onion", "Chop the onion.", FRY, step).faults).toMatchObject([
    { kind: "cut_off_step", subject: step, blocking: true, fromStep: 2 },
  ]);
});

test.each([
  [FRY, "Serve hot"],
  [FRY, "Pile them on top"],
  ["Fry the eggs", "Turn them over"],
  [FRY, "Slide them on to plates and enjoy your breakfast!"],
])("%j then %j is whole", (...steps) => {
  expect(written("Eggs", "2 eggs", ...steps)).toMatchObject({ steps, faults: [] });
});

test.each([
  ["Enjoy your meal! Let me know if you'd like a vegan version.", []],
  ["Serve hot. Enjoy as a light supper.", ["Serve hot."]],
  ["Serve with your choice of side dishes.", []],
  ["Serve hot. I hope you like it!", ["Serve hot."]],
])("%j loses its chatter", (step, kept) => {
  expect(written("Eggs", "2 eggs", FRY, step)).toMatchObject({ steps: [FRY, ...kept], faults: [] });
});
