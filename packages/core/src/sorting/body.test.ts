import { randomUUID } from "node:crypto";
import { SAMPLES } from "../samples";
import { LIMITS, type RecipeBody } from "../schemas";
import { bodyToText, buildBody, isFaithful, relink, sortText, toolsInProse } from ".";
import { bodyFrom } from "./testing";

const linkedNames = ({ ingredients, steps }: RecipeBody) =>
  steps.map(({ ingredientIds }) =>
    ingredients.filter(({ id }) => ingredientIds.includes(id)).map(({ name }) => name),
  );

describe("a step is linked to the ingredients it uses", () => {
  test.each([
    ["2 tomatoes; 1 onion", "Chop the tomato.", "tomatoes"],
    ["200 g penne; 50 g parmesan; 1 leek", "Toss the pasta with the cheese.", "penne; parmesan"],
    ["1 l chicken stock; 2 chicken thighs", "Brown the chicken.", "chicken thighs"],
    ["1 l chicken stock; 2 chicken thighs", "Pour in the stock.", "chicken stock"],
    ["50 g butter; 50 g peanut butter", "Melt the butter.", "butter"],
    ["1 tbsp olive oil; 1 tsp sesame oil", "Add the sesame oil.", "sesame oil"],
    ["3 eggs; 1 lemon; 1 leek", "Beat the yolks with the lemon zest.", "eggs; lemon"],
    ["4 spring onions; 1 leek", "Add the scallions.", "spring onions"],
    ["1 tsp cumin; 1 tsp oregano; basil", "Fry the spices.", "cumin; oregano"],
    ["salt; black pepper; 1 leek", "Season to taste.", "salt; black pepper"],
    ["100 g zorbleroot; 1 leek", "Grate the zorbleroot.", "zorbleroot"],
    ["1 banana; 200 ml milk", "Blend all the ingredients.", "banana; milk"],
    ["200 g rice; 1 leek", "Switch on the rice cooker.", ""],
  ])("%s: %s", (list, step, names) => {
    const body = bodyFrom(`Ingredients:\n${list.replaceAll("; ", "\n")}\nSteps:\n${step}`);
    expect(linkedNames(body)[0].join("; ")).toBe(names);
  });

  test("a food listed twice is taken from the step's own part of the dish", () => {
    const body = bodyFrom(
      "Ingredients:\nCake:\n200 g sugar\nIcing:\n50 g sugar\nSteps:\nFor the icing:\nSift the sugar.",
    );
    expect(body.steps[0].ingredientIds).toEqual([body.ingredients[1].id]);
  });
});

test("relink follows an edit and keeps everything else", () => {
  const body = bodyFrom("Ingredients:\n1 leek\n2 eggs\nSteps:\nFry the leek for 5 min.");
  const step = { ...body.steps[0], text: "Boil the eggs for 7 min.", pinned: true };
  expect(relink({ ...body, steps: [step] }).steps).toMatchObject([
    {
      id: step.id,
      pinned: true,
      ingredientIds: [body.ingredients[1].id],
      timers: [{ seconds: 420 }],
    },
  ]);
});

test("defaults fill only what the text leaves out", () => {
  const body = buildBody(
    sortText("Serves 3\nSteps:\nStir."),
    { title: "Tea", servings: 1 },
    randomUUID,
  );
  expect(body).toMatchObject({ title: "Tea", summary: "", servings: 3 });
});

test("a recipe beyond the limits is refused rather than cut", () => {
  expect(() => bodyFrom(`Steps:\n${"Stir.\n".repeat(LIMITS.steps + 1)}`)).toThrow("too long");
  expect(() => bodyFrom(`Steps:\n${"Stir. ".repeat(LIMITS.stepChars)}`)).toThrow("too long");
});

describe("a body written as text sorts back to itself", () => {
  const content = (body: RecipeBody) =>
    JSON.stringify(body, (key, value) =>
      key === "id" || key === "ingredientIds" ? undefined : value,
    );

  test.each(SAMPLES.map((text) => [text.split("\n")[0], text]))("%s", (_, text) => {
    const body = bodyFrom(text);
    expect(content(bodyFrom(bodyToText(body)))).toBe(content(body));
  });

  test("also where its words read like headings", () => {
    const plain = bodyFrom(
      "Ingredients:\n2 eggs\n1 leek\nSteps:\n1. Rest\n2. Serves 4\n3. Tip: eat it hot.",
    );
    const groups = ["Notes", undefined, "2 days ahead"];
    const body = {
      ...plain,
      title: "Method",
      summary: "Ingredients:\n2 of them.",
      steps: plain.steps.map((step, at) => ({ ...step, group: groups[at] })),
    };
    const back = bodyFrom(bodyToText(body));
    expect(JSON.parse(content(back))).toEqual(JSON.parse(content(body)));
    expect(back.steps).toHaveLength(3);
  });
});

test("tools are found in the steps, each once", () => {
  const { steps } = sortText(
    "Steps:\nHeat a frying pan.\nSift into a bowl.\nTip the bowl into the pan.",
  );
  expect(toolsInProse(steps)).toEqual(["frying pan", "bowl"]);
});

describe("a system model's sorting", () => {
  const text =
    "Ingredients:\n- 200 g red lentils, rinsed\n- 1 onion\nTools:\n- pot\nSteps:\n1. Fry the onion.\n2. Simmer for 1.5 hours.";
  const honest = sortText(text);
  const [lentils, onion] = honest.ingredients;
  const withLentils = (change: object) => ({ ingredients: [{ ...lentils, ...change }, onion] });

  test.each([
    ["as the rules sort it", {}],
    [
      "with the name parted otherwise",
      withLentils({ name: "lentils", note: "red, rinsed", unit: "grams" }),
    ],
    ["with two steps joined", { steps: [{ text: "Fry the onion. Simmer for 1.5 hours" }] }],
  ])("is faithful %s", (_, change) =>
    expect(isFaithful(text, { ...honest, ...change })).toBe(true),
  );

  test.each([
    ["loses an ingredient", { ingredients: [lentils] }],
    ["invents an ingredient", { ingredients: [lentils, onion, { name: "salt", scalable: false }] }],
    ["swaps a food", withLentils({ name: "green lentils" })],
    ["alters an amount", withLentils({ quantity: 20 })],
    ["alters a unit", withLentils({ unit: "kg" })],
    ["drops a note", withLentils({ note: undefined })],
    ["loses a tool", { tools: [] }],
    ["loses a step", { steps: honest.steps.slice(1) }],
    ["reorders the steps", { steps: honest.steps.toReversed() }],
    ["alters a time", { steps: [honest.steps[0], { text: "Simmer for 15 hours." }] }],
  ])("is not when it %s", (_, change) =>
    expect(isFaithful(text, { ...honest, ...change })).toBe(false),
  );

  test("of the steps alone need not list the foods in them", () => {
    const sorted = { ingredients: [], tools: [], steps: [{ text: "Fry the onion." }] };
    expect(isFaithful("Steps:\n1. Fry the onion.", sorted)).toBe(true);
  });
});
