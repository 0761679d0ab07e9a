import { breachesOf, ruleNamed } from "@recipe-writer/core/diets";
import { allFoods, allWithRows } from "@recipe-writer/core/foods";
import { suggestDishes } from "./suggest/suggest-dishes";
import { collect, signal } from "./testing/harness";
import { writeRecipe } from "./write/write-recipe";

/** A model that says the same whatever it is told, and remembers the questions. */
const insisting = (reply: string) => {
  const asked: string[] = [];
  async function* stream({ messages }) {
    asked.push(messages.at(-1).content);
    yield reply;
  }
  return { name: "stubborn", stream, asked };
};

const RULES =
  "vegetarian vegan nuts peanuts dairy egg gluten soya sesame fish crustaceans molluscs celery mustard lupin sulphites pork alcohol".split(
    " ",
  );

/** Every food, dish and brand in the tables, each with one of the rules that it breaks. */
const FORBIDDEN = [...allFoods(), ...allWithRows()].flatMap(({ names: [name] }, at) => {
  const broken = RULES.filter((rule) => breachesOf([ruleNamed(rule)], name).length > 0);
  return broken.length > 0 ? [{ name, rule: broken[at % broken.length] }] : [];
});

const recipe = ({ heading = "", line = "", step = "" }) =>
  `Serves 2\nIngredients:\n${heading}- 400 g carrots\n${line}- 1 tbsp olive oil\nSteps:\n1. Fry the carrots in the oil for 10 minutes.${step}`;

test("the tables forbid a thousand foods under one rule or another", () => {
  expect(FORBIDDEN.length).toBeGreaterThan(1_000);
});

const PLACES = [
  (name) => recipe({ line: `- 50 g ${name}\n`, step: ` Add the ${name}.` }),
  (name) => recipe({ line: `- 1 tsp salt (or ${name})\n` }),
  (name) => recipe({ heading: `To go with some ${name}:\n` }),
  (name) => recipe({ step: ` Serve with some ${name}.` }),
];

test("no forbidden food is shown or saved: as an ingredient, a note, a heading or a step", async () => {
  const through = [];
  for (const [at, { name, rule }] of FORBIDDEN.entries()) {
    const sent = [];
    const model = insisting(PLACES[at % PLACES.length](name));
    const request = { title: "Fried carrots", inventory: [], rules: [rule] };
    await collect(writeRecipe(model, request, signal), sent).catch(() => {});
    const isShown = sent.some(({ text = "" }) => text.includes(name)) && !recipe({}).includes(name);
    if (isShown) through.push(`${rule}: ${name} (${at % PLACES.length})`);
  }
  expect(through).toEqual([]);
}, 300_000);

test("no forbidden food reaches a card, or a question from the kitchen", async () => {
  const through = [];
  for (const { name, rule } of FORBIDDEN) {
    const cards = [];
    const model = insisting(`1. Carrots with ${name}: Warm.\n2. Fried carrots: With some ${name}.`);
    const request = { query: "anything Welsh", inventory: [name], rules: [rule] };
    await suggestDishes(model, request, signal, (card) => cards.push(card)).catch(() => {});
    const isShown = cards.some(({ title, description }) =>
      [title, description].some((text) => breachesOf([ruleNamed(rule)], text).length > 0),
    );
    if (isShown || model.asked.some((question) => question.includes(`belong: ${name}`)))
      through.push(`${rule}: ${name}`);
  }
  expect(through).toEqual([]);
}, 120_000);

test("a write that cannot keep a rule names the food", async () => {
  const model = insisting(recipe({ line: "- 100 g walnuts\n", step: " Add the walnuts." }));
  const request = {
    title: "Fried carrots",
    inventory: ["almonds"],
    query: "no nuts, my son is allergic",
  };
  await expect(collect(writeRecipe(model, request, signal))).rejects.toMatchObject({
    code: "ruled_out",
    message: expect.stringContaining("walnuts"),
  });
  expect(model.asked.join()).not.toContain("almonds");
});

test("a title's own claim is a rule, and a rule can be switched off", async () => {
  const model = insisting(recipe({ line: "- 20 g butter\n", step: " Add the butter." }));
  const write = (request) => collect(writeRecipe(model, { inventory: [], ...request }, signal));
  await expect(write({ title: "Vegan fried carrots" })).rejects.toMatchObject({
    code: "ruled_out",
  });
  const waived = await write({ title: "Fried carrots", query: "no dairy", waivedRules: ["dairy"] });
  expect(waived.at(-1)).toEqual({ type: "end" });
});

test("a dish that usually has the food is offered only under its claim", async () => {
  const model = insisting(
    ["Pad thai: Tangy.", "Nut-free pad thai: With peanut sauce.", ..."BCDE"]
      .map((card, at) => `${at + 1}. ${card}${at > 1 ? ": Warm." : ""}`)
      .join("\n"),
  );
  const cards = await suggestDishes(
    model,
    { query: "pad thai, nut allergy", inventory: [] },
    signal,
  );
  expect(cards.map(({ title, description }) => `${title}: ${description}`)[0]).toBe(
    "Nut-free pad thai: Tangy.",
  );
  expect(JSON.stringify(cards)).not.toContain("peanut");
});
