import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { SAMPLES } from "../samples";
import { recipeBodySchema } from "../schemas";
import { bodyFrom } from "../sorting/testing";
import { judgeLine, settle } from ".";
import { listOf, recipe, replay, stepsOf } from "./testing";

const context = { title: "Chicken and leeks" };
const LIST = "2 chicken breasts; 2 leeks";
const FRY = "Fry the leeks in the pan for 8 minutes, until soft.";

test.each([
  ["ingredients", "- 1 tsp salt", { verdict: "keep" }],
  ["ingredients", "For the sauce:", { verdict: "keep" }],
  ["ingredients", "- 2 leeks", { verdict: "drop" }],
  ["ingredients", "- 1 tbsp washing-up liquid", { verdict: "drop" }],
  [
    "ingredients",
    "- 1 stick blender",
    { verdict: "mend", text: "stick blender", section: "tools" },
  ],
  [
    "ingredients",
    "- 3 kg rice",
    { verdict: "again", fault: { kind: "implausible_amount", blocking: true } },
  ],
  [
    "ingredients",
    "- 1 cup salt",
    { verdict: "again", fault: { kind: "implausible_amount", blocking: false } },
  ],
  ["tools", "- dish soap", { verdict: "drop" }],
  ["steps", "2. Add the chicken and a pinch of salt.", { verdict: "keep" }],
  [
    "steps",
    "2. Fry the chicken until it is 60°C inside.",
    { verdict: "mend", text: "Fry the chicken until it is 74°C inside." },
  ],
  ["steps", "2. Enjoy your meal! Let me know how it goes.", { verdict: "drop" }],
  [
    "steps",
    "2. Add the prawns.",
    { verdict: "again", fault: { kind: "unlisted_food", fromStep: 1 } },
  ],
  ["steps", "2. TODO.", { verdict: "again", fault: { kind: "cut_off_step" } }],
  ["steps", `2. ${FRY}`, { verdict: "again", fault: { kind: "repeated_step" } }],
])("among the %s, %j gets %j", (section, text, verdict) => {
  const soFar = section === "steps" ? recipe(LIST, FRY) : recipe(LIST);
  expect(judgeLine(soFar, { section, text }, context)).toMatchObject(verdict);
});

test.each(SAMPLES.map((text) => [text.split("\n")[0], text]))(
  "%s is sound and needs no mend",
  (_, text) => {
    const body = bodyFrom(text);
    const outcome = replay(body);
    expect(outcome.faults).toEqual([]);
    expect(outcome.body).toEqual(body);
  },
);

test("whatever lines a recipe has, settling it gives a valid one that needs no more", () => {
  const samples = SAMPLES.map(bodyFrom);
  const lines = fc.shuffledSubarray(
    [...samples.flatMap(listOf), "2 chicken breasts", "200 g rice"],
    { minLength: 1, maxLength: 8 },
  );
  const steps = fc.shuffledSubarray(
    [...samples.flatMap(stepsOf), "Fry the chicken for 1 minute, until pink.", "Add the rice."],
    { minLength: 1, maxLength: 6 },
  );
  fc.assert(
    fc.property(
      lines,
      steps,
      fc.constantFrom(...samples.map(({ title }) => title)),
      (list, texts, title) => {
        const { body } = settle(
          { ...recipe(list.join("; "), ...texts), title },
          { title },
          randomUUID,
        );
        expect(recipeBodySchema.safeParse(body).error).toBeUndefined();
        expect(settle(body, { title }, randomUUID).body).toEqual(body);
      },
    ),
    { seed: 12, numRuns: 150 },
  );
});
