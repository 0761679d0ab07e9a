import { expect, test } from "@jest/globals";
import { sortText } from "@recipe-writer/core/sorting";
import { isIos, phone } from "../testing/phone";
import { AVAILABILITIES, type OnDeviceAi } from "./contract";

const RECIPE = `# Leek soup
Serves 2

Ingredients:
- 2 leeks, sliced
- 500 ml chicken stock
Topping:
- 1 tsp smoked paprika

Tools:
- Saucepan

Method:
1. Simmer the leeks in the stock for 10 min.
2. Dust with the paprika.`;

const RIGHT = {
  ingredients: [4, 5, 7],
  foods: ["leeks", "chicken stock", "smoked paprika"],
  tools: [9],
  steps: [11, 12],
};

const launch = (): OnDeviceAi => require(".").onDeviceAi;

const sortGiven = (reply: object | string, text = RECIPE) => {
  phone.model = async () => (typeof reply === "string" ? reply : JSON.stringify(reply));
  return launch().sort(text, new AbortController().signal);
};

test.each(AVAILABILITIES)("reports %s", async (state) => {
  phone.modelState = state;
  expect(await launch().availability()).toBe(state);
});

test("builds the recipe from the model's sorting, with its title and sub-headings", async () => {
  const sorted = await sortGiven(RIGHT);
  expect(phone.prompts[0]).toContain("\n7 | - 1 tsp smoked paprika\n");
  expect(sorted).toEqual(sortText(RECIPE));
  expect(sorted).toMatchObject({ title: "Leek soup", ingredients: [{}, {}, { group: "Topping" }] });
});

test("sorts one section by itself, from a reply in a code fence", async () => {
  const reply = '```json\n{"ingredients":[],"foods":[],"tools":[],"steps":[2]}\n```';
  expect(await sortGiven(reply, "Steps:\n1. Boil the water.")).toMatchObject({
    ingredients: [],
    steps: [{ text: "Boil the water." }],
  });
});

test("takes the model's word for where an unfamiliar name ends", async () => {
  const reply = { ingredients: [2], foods: ["Vegemite"], tools: [], steps: [] };
  const sorted = await sortGiven(reply, "Ingredients:\n2 tsp vegemite scraped thin");
  expect(sorted?.ingredients).toMatchObject([
    { quantity: 2, unit: "tsp", name: "vegemite", note: "scraped thin" },
  ]);
});

test("lets no name from the model change what there is to buy", async () => {
  const sorted = await sortGiven({ ...RIGHT, foods: ["onions", "chicken", "paprika"] });
  expect(sorted?.ingredients.map(({ name }) => name)).toEqual(RIGHT.foods);
});

test.each([
  ["loses an ingredient", { ...RIGHT, ingredients: [4, 7] }],
  ["loses a step", { ...RIGHT, steps: [11] }],
  ["takes a tool for an ingredient", { ...RIGHT, ingredients: [4, 5, 7, 9], tools: [] }],
  ["sorts nothing", { ingredients: [], foods: [], tools: [], steps: [] }],
  ["is cut off", '{"ingredients":[4,5'],
  ["chats", "Sure! Here is your recipe."],
])("leaves it to the rules when the model %s", async (_fault, reply) => {
  expect(await sortGiven(reply)).toBeUndefined();
});

test("leaves it to the rules when the model refuses, is late or could not hold the text", async () => {
  const wait = new AbortController();
  expect(await launch().sort(RECIPE, wait.signal)).toBeUndefined();

  phone.model = () => new Promise(() => undefined);
  const late = launch().sort(RECIPE, wait.signal);
  wait.abort();
  expect(await late).toBeUndefined();

  expect(await sortGiven(RIGHT, RECIPE.repeat(100))).toBeUndefined();
  expect(phone.prompts).toHaveLength(2);
});

if (!isIos) {
  test("downloads Gemini Nano only on a phone that can have it", async () => {
    phone.modelState = "unsupported";
    await launch().download();
    expect(await launch().availability()).toBe("unsupported");

    phone.modelState = "downloadable";
    await launch().download();
    expect(await launch().availability()).toBe("available");
  });
}
