import { breachesInBody, breachesOf, ruleNamed } from "@recipe-writer/core/diets";
import { allFoods, allWithRows } from "@recipe-writer/core/foods";
import { formatIngredient } from "@recipe-writer/core/lines";
import { bodyToText } from "@recipe-writer/core/sorting";
import { bodyOf, newId, signal } from "../testing/harness";
import { changeRecipe } from "./change-recipe";

/** Gives these replies in turn, and then the last again and again. */
const modelSaying = (...replies) => {
  const asked = [];
  return {
    name: "scripted",
    asked,
    async *stream(request) {
      asked.push(request);
      yield replies[Math.min(asked.length, replies.length) - 1];
    },
  };
};

const change = (model, request, recipe, names = {}) =>
  changeRecipe(model, { request, recipe: bodyOf(recipe), ...names }, { signal, newId });
const lines = (body) => body.ingredients.map((line) => formatIngredient(line));

const SATAY = `Title: Chicken satay
Summary: Skewers with a peanut sauce. Good cold.
Serves 2
Ingredients:
- 200 g cooked chicken
- 3 tbsp peanut butter
- 100 ml coconut milk
- 30 g cashews
- 20 g peanuts
Tools:
- saucepan
Steps:
1. Warm the peanut butter and coconut milk for 2 minutes.
2. Stir in the chicken. Scatter with the cashews and peanuts.`;

describe("what a request rules out", () => {
  test("a satay that keeps its cashews and gains peanut sauce is refused", async () => {
    const reply = SATAY.replace("Chicken satay", "Peanut-free satay").replaceAll(
      "peanut butter",
      "peanut sauce",
    );
    await expect(change(modelSaying(reply), "make it nut-free", SATAY)).rejects.toMatchObject({
      code: "change_failed",
      message: "Change couldn't be applied. The peanut sauce wouldn't come out",
    });
  });

  test("the cashews that a model forgets go too, and the title says so", async () => {
    const model = modelSaying(SATAY.replaceAll("peanut butter", "sunflower seed butter"));
    const changed = await change(model, "make it nut-free", SATAY);
    expect(bodyToText(changed)).not.toMatch(/peanut|cashew/i);
    expect(changed).toMatchObject({ title: "Chicken satay (nut-free)", summary: "Good cold." });
    expect(changed.steps[1].text).toBe("Stir in the chicken.");
    expect(model.asked).toHaveLength(1);
  });

  test("no peanuts takes the peanut butter, which no grammar pins, and spares the cashews", async () => {
    const model = modelSaying(
      SATAY,
      "1. Warm the coconut milk for 2 minutes.\n2. Stir in the chicken. Scatter with the cashews.",
    );
    const changed = await change(model, "no peanuts", SATAY);
    expect(model.asked[0].grammar).not.toMatch(/peanut/);
    expect(lines(changed)).toEqual(["200 g cooked chicken", "100 ml coconut milk", "30 g cashews"]);
    expect(bodyToText(changed)).not.toMatch(/peanut(?!-free)/i);
  });

  const PORK = `Title: Pork and cabbage stir-fry
Summary: Crisp pork.
Serves 2
Ingredients:
## For the pork
- 250 g pork belly
- 1 tbsp cornflour, to coat the pork
## For the wok
- 2 rashers bacon
- 1 tbsp lard
- 300 g cabbage
Tools:
- wok
Steps:
1. Toss the pork and cabbage in the cornflour.
2. Fry the bacon in the lard. Fry the cabbage for 8 minutes.`;

  test("without the pork reaches its heading, a note, the bacon, the lard and the title", async () => {
    const changed = await change(
      modelSaying(PORK, "1. Toss the cabbage in the cornflour."),
      "without the pork",
      PORK,
    );
    expect(JSON.stringify(changed)).not.toMatch(/pork|bacon|lard/i);
    expect(changed.title).toBe("Cabbage stir-fry");
    expect(lines(changed)).toEqual(["1 tbsp cornflour", "300 g cabbage"]);
  });

  const PANCAKES = `Title: Pancakes
Serves 2
Ingredients:
- 100 g plain flour
- 2 eggs
- 300 ml milk
Tools:
- frying pan
Steps:
1. Whisk the flour, eggs and milk to a batter.
2. Fry the pancakes for 2 minutes a side.`;

  test("flour is replaced and never just dropped, and the steps may go on calling it flour", async () => {
    await expect(change(modelSaying(PANCAKES), "I'm coeliac", PANCAKES)).rejects.toMatchObject({
      message: "Change couldn't be applied. The plain flour wouldn't come out",
    });
    const model = modelSaying(PANCAKES, PANCAKES.replace("plain", "gluten-free"));
    const changed = await change(model, "I'm coeliac", PANCAKES);
    expect(changed.title).toBe("Pancakes (gluten-free)");
    expect(changed.steps[0].text).toBe("Whisk the flour, eggs and milk to a batter.");
  });

  test.each([
    ["swap the milk for oat milk", "300 ml oat milk"],
    ["use vegan milk instead of the milk", "300 ml vegan milk"],
  ])("%j leaves the eggs alone", async (request, line) => {
    const changed = await change(
      modelSaying(PANCAKES.replace("300 ml milk", line)),
      request,
      PANCAKES,
    );
    expect(lines(changed)).toEqual(["100 g plain flour", "2 eggs", line]);
  });
});

const RICE = `Title: Vegan fried rice
Serves 2
Ingredients:
- 200 g cooked rice
- 100 g peas
- 20 g walnuts
Tools:
- wok
Steps:
1. Fry the rice, peas and walnuts for 5 minutes.`;

const adding = (food) =>
  `${RICE.replace("Tools:", `- 50 g ${food}\nTools:`)}\n2. Stir in the ${food} and serve.`;

describe("standing rules", () => {
  test("a change that would bring in a ruled-out food is asked for again, then refused by name", async () => {
    const model = modelSaying(adding("tahini"));
    await expect(
      change(model, "make it richer", RICE, { rules: ["sesame"] }),
    ).rejects.toMatchObject({
      code: "ruled_out",
      message: "That would add tahini, against your rule “No sesame”",
    });
    expect(model.asked.map(({ messages }) => messages.at(-1).content)).toEqual([
      expect.stringContaining("must be sesame-free"),
      expect.stringContaining("Use no tahini"),
    ]);
  });

  test("what broke a saved rule before stays, and a waived rule lets a food in", async () => {
    const names = { rules: ["nuts", "sesame"], waivedRules: ["sesame"] };
    const changed = await change(modelSaying(adding("tahini")), "richer", RICE, names);
    expect(lines(changed).slice(2)).toEqual(["20 g walnuts", "50 g tahini"]);
  });

  test("the title's claim holds, until the cook asks for what ends it", async () => {
    await expect(change(modelSaying(adding("feta")), "richer", RICE)).rejects.toMatchObject({
      code: "ruled_out",
    });
    expect((await change(modelSaying(adding("feta")), "add feta", RICE)).title).toBe("Fried rice");
  });
});

describe("a line that no step uses", () => {
  const stray = RICE.replace("Tools:", "- 1 tsp cumin\nTools:").replace("5 minutes", "6 minutes");

  test("is dropped, with no question", async () => {
    const model = modelSaying(stray);
    expect(lines(await change(model, "cook it longer", RICE))).toEqual(lines(bodyOf(RICE)));
    expect(model.asked).toHaveLength(1);
  });

  test("fails the change if it is what the cook asked for", async () => {
    await expect(change(modelSaying(stray), "add cumin", RICE)).rejects.toMatchObject({
      code: "change_failed",
    });
  });
});

test("300 ingredients and 300 steps are refused before any work", async () => {
  const many = (line) => Array.from({ length: 300 }, (_, at) => line(at + 1)).join("\n");
  const recipe = `Ingredients:\n${many((at) => `- ${at} g rice`)}\nSteps:\n${many((at) => `${at}. Stir ${at} times.`)}`;
  const model = modelSaying("");
  await expect(change(model, "no nuts", recipe)).rejects.toMatchObject({ code: "too_large" });
  expect(model.asked).toEqual([]);
});

describe("a model that insists, over the whole table", () => {
  const RULES =
    `nuts sesame soya dairy egg gluten fish shellfish celery mustard lupin sulphites pork
    alcohol vegetarian vegan`
      .split(/\s+/)
      .map(ruleNamed);
  const PLAIN = RICE.replace("Vegan fried rice", "Rice bowl")
    .replace("\n- 20 g walnuts", "")
    .replace(", peas and walnuts", " and peas");
  const PLACES = [
    (food) =>
      PLAIN.replace("Tools:", `- 50 g ${food}\nTools:`).replace("for 5", `with 50 g ${food} for 5`),
    (food) => `${PLAIN}\n2. Stir the peas and serve with some ${food}.`,
    (food) => PLAIN.replace("100 g peas", `100 g peas, or some ${food}`),
    (food) =>
      PLAIN.replace("Tools:", `- 50 g ${food}\nTools:`).replace("Rice bowl", `Rice with ${food}`),
  ];
  const cases = [...new Set([...allFoods(), ...allWithRows()].map(({ names }) => names[0]))]
    .map((food) => ({
      food,
      rule: RULES.find((rule) => breachesOf([rule], `50 g ${food}`).length > 0),
    }))
    .filter(({ rule }) => rule);

  const WAYS = [
    (text, { name }) => change(modelSaying(text), "jazz it up", PLAIN, { rules: [name] }),
    (text, { label }) => change(modelSaying(text), label, text),
  ];

  test("neither brings in a food against a saved rule, nor keeps one against the request", async () => {
    expect(cases.length).toBeGreaterThan(2_000);
    const through = [];
    // Each food is tried in one place and one way, and the table runs through them all in turn.
    for (const [at, { food, rule }] of cases.entries()) {
      const insisted = PLACES[at % PLACES.length](food);
      const way = WAYS[Math.floor(at / PLACES.length) % WAYS.length];
      const body = await way(insisted, rule).catch(({ code }) => {
        if (code !== "ruled_out" && code !== "change_failed") through.push(`${food}: ${code}`);
      });
      const isNamed = body && new RegExp(`(?:50 g|some) ${food}\\b`).test(bodyToText(body));
      if (isNamed || (body && breachesInBody([rule], body).length > 0)) through.push(food);
    }
    expect(through).toEqual([]);
  }, 120_000);
});
