import * as fc from "fast-check";
import { formatIngredient, readIngredientLine } from "../lines";
import { recipeBodySchema } from "../schemas";
import { applyRewording, scaleBody, stepsToReword, withWrittenSteps } from ".";
import { otherServingsOf } from "./steps";

const idOf = (count) => `${String(count).padStart(8, "0")}-0000-4000-8000-000000000000`;

const bodyFor = (servings, lines, steps = []) => {
  const ingredients = lines
    .flatMap(readIngredientLine)
    .map((line, at) => ({ id: idOf(at), ...line }));
  const ingredientIds = ingredients.map(({ id }) => id);
  return {
    title: "Supper",
    summary: "",
    servings,
    ingredients,
    tools: [],
    steps: steps.map((text, at) => ({ id: idOf(100 + at), text, ingredientIds, timers: [] })),
  };
};

const through = (body, ...servings) => servings.reduce((last, next) => scaleBody(last, next), body);
const shown = (line, from, ...to) =>
  formatIngredient(through(bodyFor(from, [line]), ...to).ingredients[0]);

describe("faults reported against other apps", () => {
  test("doubling gives plurals and kitchen fractions", () => {
    expect(shown("1 cup rice", 2, 4)).toBe("2 cups rice");
    expect(shown("2 1/4 cups stock", 2, 4)).toBe("4½ cups stock");
  });

  test("nothing is blank or 0 from 6 servings to 1", () => {
    expect(shown("1/4 tsp cayenne", 6, 1)).toBe("1/16 tsp cayenne");
    expect(shown("1 egg", 6, 1)).toBe("½ egg");
  });

  test("rounding does not build up, tap by tap", () => {
    expect(shown("1 egg", 4, 3, 4)).toBe("1 egg");
    expect(shown("1 egg", 6, 7, 8, 9, 10, 11, 12)).toBe("2 eggs");
  });
});

test.each([
  ["200 g rice", 2, 4, "400 g rice"],
  ["200 g rice", 3, 2, "135 g rice"],
  ["salt to taste", 2, 4, "salt, to taste"],
  ["2-3 chillies", 4, 1, "½–1 chilli"],
  ["1 leg of lamb", 4, 8, "2 legs of lamb"],
  ["1 red or green pepper", 4, 8, "2 red or green peppers"],
  ["400g tin of chickpeas", 2, 4, "2 tins (400 g each) chickpeas"],
  [
    "400g/14oz tin chopped tomatoes, drained",
    4,
    5,
    "1½ tins (400 g each) chopped tomatoes, drained",
  ],
  ["4 small or 2 large leeks", 2, 4, "8 small or 4 large leeks"],
  ["1 bone in chicken thigh", 1, 10, "10 bone in chicken thighs"],
  ["2 medium or 1 large aubergine", 2, 4, "4 medium or 2 large aubergines"],
  ["1 kg 200 g lamb", 2, 4, "2.4 kg lamb"],
  ["1 tbsp butter per pancake", 2, 4, "1 tbsp butter, per pancake"],
  ["1 tsp salt, or 2 tsp kosher salt", 2, 4, "2 tsp salt, or 4 tsp kosher salt"],
  ["1 lb 4 oz beef", 2, 4, "2½ lb beef"],
  ["¼ cucumber", 4, 3, "¼ cucumber"],
  ["¼ cup tahini", 6, 1, "2 tsp tahini"],
])("%s for %i is, for %i, %s", (line, from, to, expected) => {
  expect(shown(line, from, to)).toBe(expected);
});

describe("doubling a line with numbers in its note", () => {
  test.each([
    ["1 cup (240 ml) kefir", "2 cups (480 ml) kefir"],
    ["1kg/2lb 4oz swede", "2 kg (4½ lb) swede"],
    ["80 g feta, plus 1 tbsp to finish", "160 g feta, plus 2 tbsp to finish"],
    ["1 egg + 1 yolk for glazing", "2 eggs, plus 2 yolks for glazing"],
    ["60 ml lime juice (from 2 limes)", "120 ml lime juice (from 4 limes)"],
    ["500 g swede (about 1 large)", "1000 g swede (about 2 large)"],
    ["1 tsp dried sage, or 1 tbsp fresh", "2 tsp dried sage, or 2 tbsp fresh"],
    ["2 cm (1 inch) ginger, cut 2 mm thick", "4 cm (2 inch) ginger, cut 2 mm thick"],
  ])("scales the amounts: %s", (line, expected) => {
    expect(shown(line, 2, 4)).toBe(expected);
  });

  test.each([
    ["1 can (400 g) hominy", "2 cans (400 g) hominy"],
    ["2 trout, about 10 oz (280 g) each", "4 trout, about 10 oz (280 g) each"],
    ["1 quince, cut into 6 wedges", "2 quinces, cut into 6 wedges"],
    ["1 cup beans, soaked for 8 hours", "2 cups beans, soaked for 8 hours"],
    ["1 cup water (about 40°C)", "2 cups water (about 40°C)"],
    ["1 lb prawns (21-25 count)", "2 lb prawns (21-25 count)"],
    ["100 g chocolate (70% cocoa)", "200 g chocolate (70% cocoa)"],
  ])("leaves sizes, times and heat: %s", (line, expected) => {
    expect(shown(line, 2, 4)).toBe(expected);
  });
});

test("any path of servings ends where one jump would, and comes back to the lines as written", () => {
  const lines = ["63 g (⅓ cup) rice, plus 1 tbsp", "1-2 eggs", "⅓ cup oil", "0.33 l stock", "salt"];
  const servings = fc.integer({ min: 1, max: 50 });
  const saved = (body) => recipeBodySchema.parse(JSON.parse(JSON.stringify(body)));
  fc.assert(
    fc.property(servings, fc.array(servings, { minLength: 1, maxLength: 6 }), (first, path) => {
      const written = bodyFor(first, lines, ["Boil 63 g rice.", "Serve."]);
      const scaled = path.reduce((body, next) => saved(scaleBody(body, next)), written);
      expect(scaled).toEqual(scaleBody(written, path.at(-1)));
      expect(scaleBody(scaled, first)).toEqual(written);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a line edited while scaled is scaled from the edit", () => {
  const body = scaleBody(bodyFor(2, ["200 g rice", "1 cup (240 ml) stock"]), 4);
  body.ingredients[0].quantity = 300;
  Object.assign(body.ingredients[1], { note: "hot" });
  const lines = scaleBody(body, 2).ingredients.map((line) => formatIngredient(line));
  expect(lines).toEqual(["150 g rice", "1 cup hot stock"]);
});

test("fields that we do not know survive", () => {
  const body = { ...bodyFor(2, ["200 g rice"]), rating: 5 };
  Object.assign(body.ingredients[0], { aisle: "grains" });
  expect(scaleBody(body, 3)).toMatchObject({ rating: 5, ingredients: [{ aisle: "grains" }] });
});

test.each([0, 51, 2.5, Number.NaN])("%j servings are refused", (servings) => {
  expect(() => scaleBody(bodyFor(2, []), servings)).toThrow("from 1 to 50");
});

describe("steps", () => {
  const BOIL = "Boil 200 g rice for 12 min at 100°C.";
  const doubled = (...steps) => scaleBody(bodyFor(2, ["200 g rice", "2 eggs"], steps), 4);
  const reword = (body, text) => applyRewording(body, { [body.steps[0].id]: text });

  test.each([
    [BOIL, true],
    ["Beat in two large eggs.", true],
    ["Add 1 of the eggs.", true],
    ["Boil the rice for 12 min at 100°C.", false],
    ["Tip the rice into a 2 litre dish, 3 cm deep.", false],
    ["Add the egg, 1 tbsp at a time.", false],
    ["Divide into 4 rice balls.", true],
  ])("%s needs re-wording: %s", (text, expected) => {
    expect(stepsToReword(doubled(text))).toHaveLength(expected ? 1 : 0);
  });

  test("re-wording is shown, and comes off at the next change of servings", () => {
    const reworded = reword(doubled(BOIL), BOIL.replace("200", "400"));
    expect(reworded.steps[0].text).toContain("400 g");
    expect(stepsToReword(reworded)).toEqual([]);
    expect(withWrittenSteps(reworded).steps[0].text).toBe(BOIL);

    const [step] = scaleBody(reworded, 6).steps;
    expect([step.text, otherServingsOf(step, 6)]).toEqual([BOIL, 2]);
  });

  test.each([
    "Boil 400 g rice for 24 min at 100°C.",
    "Boil 400 g rice for 12 min at 200°C.",
    " ",
    "Boil 300 g rice for 12 min at 100°C.",
    BOIL,
  ])("the re-wording %j is not taken", (text) => {
    expect(reword(doubled(BOIL), text)).toEqual(doubled(BOIL));
  });

  test.each([
    ["Beat 2 eggs with 50 g sugar.", "Beat 4 eggs with 50 g sugar."],
    ["Bake 200 g rice at gas mark 6.", "Bake 400 g rice at gas mark 12."],
    ["Tip 200 g rice into a 20 cm tin.", "Tip 400 g rice into a 40 cm tin."],
    ["Add 2 x 400 g tins of beans.", "Add 4 x 800 g tins of beans."],
  ])("%s is not re-worded as %s", (written, wrong) => {
    expect(reword(doubled(written), wrong)).toEqual(doubled(written));
  });

  test("a step with no amount is never re-worded", () => {
    expect(reword(doubled("Serve."), "Serve 4.").steps[0].text).toBe("Serve.");
  });

  test("a step edited while scaled is the written one from then on", () => {
    const body = reword(doubled(BOIL), BOIL.replace("200", "400"));
    body.steps[0].text = "Steam 400 g rice.";
    expect(withWrittenSteps(body).steps[0].text).toBe("Steam 400 g rice.");
    const [step] = scaleBody(body, 2).steps;
    expect([step.text, otherServingsOf(step, 2)]).toEqual(["Steam 400 g rice.", 4]);
  });
});
