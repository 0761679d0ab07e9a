import { readFileSync } from "node:fs";
import fc from "fast-check";
import { allFoods, allWithRows } from "../foods";
import { readIngredientLine } from "../lines";
import {
  ALLERGEN_NAMES,
  breachesOf,
  claimsOf,
  DIET_NAMES,
  readRules,
  ruleNamed,
  rulesInForce,
  rulesListedIn,
  unjudgedLines,
  withoutRules,
} from ".";

const labels = (rules) => rules.map(({ label }) => label).join(", ");
const foodsIn = (name, text, context) =>
  breachesOf([ruleNamed(name)], text, context).map(({ food }) => food);

/** Model-labelled: each wish, with lines that break it and lines that keep it. */
const PAIRS = readFileSync(new URL("fixtures/pairs.jsonl", import.meta.url), "utf8")
  .trim()
  .split("\n")
  .map((row) => JSON.parse(row));

test.each(PAIRS)("$wish", ({ wish, breaks, keeps }) => {
  const broken = [...breaks, ...keeps].filter(
    (line) => breachesOf(readRules(wish), line).length > 0,
  );
  expect(broken).toEqual(breaks);
});

test.each([
  ["pad thai for 3, my son has a nut allergy", "No nuts", "pad thai for 3, my son has a"],
  ["something quick, vegetarian, no nuts", "Vegetarian, No nuts", "something quick"],
  ["no eggs, milk or wheat, pasta please", "No egg, No dairy, No wheat", "pasta please"],
  ["chicken curry, sesame allergy", "No sesame", "chicken curry"],
  ["prawns? I'm allergic", "No prawns", "? I'm allergic"],
  ["allergic to annona", "No annona", ""],
  ["swap the fresh basil for dried basil", "", "swap the fresh basil for dried basil"],
  ["use vegan mayo", "", "use vegan mayo"],
  ["don't add the cream until the end", "", "don't add the cream until the end"],
  ["nothing that isn't vegan", "Vegan", "nothing that isn't"],
])("%j states %j and leaves %j", (wish, rules, rest) => {
  expect([labels(readRules(wish)), withoutRules(wish)]).toEqual([rules, rest]);
});

test.each([
  ["Nut-Free Pad Thai", "No nuts"],
  ["Vegan, gluten-free brownies", "Vegan, No gluten"],
  ["Pasta with peas (vegan)", "Vegan"],
  ["Eggless banana bread", "No egg"],
  ["Stew with beans. A gluten-free supper.", "No gluten"],
  ["Burgers with vegan mayo", ""],
  ["Beef and veggie stir-fry", ""],
  ["No-bake cheesecake", ""],
  ["Kosher salt potatoes", ""],
])("%j claims %j", (title, claims) => {
  expect(labels(claimsOf(title))).toBe(claims);
});

test.each([
  ["nuts", "Chicken satay", ["satay"]],
  ["nuts", "Pear frangipane", ["frangipane"]],
  ["nuts", "Vegetable korma", ["korma"]],
  ["nuts", "Nut-Free Pad Thai: noodles in a spicy peanut sauce", ["peanut sauce"]],
  ["nuts", "Pad thai without peanuts or cashews", []],
  ["egg", "Spinach omelette", ["omelette"]],
  ["vegetarian", "Spaghetti carbonara", ["carbonara"]],
  ["vegetarian", "Lentil bolognese", []],
  ["zorblax", "2 Zorblaxes and 1 zorblax", ["zorblax"]],
])("under %s, the card %j has %j", (rule, card, foods) => {
  expect(foodsIn(rule, card)).toEqual(foods);
});

describe("a step", () => {
  const CONTEXT = ["Vegan pancakes", "200 ml oat milk", "1 tbsp peanut butter", "100 g flour"];

  test.each([
    ["Whisk the milk into the flour to make a batter.", []],
    ["Flip the pancakes, and toast the seeds.", []],
    ["Rub until it resembles fine breadcrumbs, then cream the mixture.", []],
    ["Use a cookie scoop, and cool before icing.", []],
    ["Place cookies on a lined baking sheet.", []],
    ["Crumble some cookies on top.", ["cookies"]],
    ["Melt the butter.", ["butter"]],
    ["Butter the tin.", ["Butter"]],
    ["Pour into the buttered tin.", ["buttered"]],
    ["Serve with honey and cream.", ["honey", "cream"]],
  ])("%j has %j", (step, foods) => {
    expect(foodsIn("vegan", step, CONTEXT)).toEqual(foods);
  });
});

describe("the rules in force", () => {
  test("join the saved and the stated, once each, less the waived", () => {
    const names = { rules: ["Nut-free", "eggs", "coeliac"], waivedRules: ["egg", "olives"] };
    expect(labels(rulesInForce(names, "no nuts or olives", undefined))).toBe("No nuts, No gluten");
  });

  test("switching off one food leaves the saved allergen on", () => {
    const names = { rules: ["dairy"], waivedRules: ["milk"] };
    expect(labels(rulesInForce(names, "hold the milk"))).toBe("No dairy");
  });

  test("every rule that Settings offers or stores reads back as itself", () => {
    const typed = rulesListedIn("Mushrooms, blue cheese and PEPPERS; no pork, mac and cheese, ");
    expect(typed).toHaveLength(5);
    for (const rule of [...[...DIET_NAMES, ...ALLERGEN_NAMES].map(ruleNamed), ...typed]) {
      expect(rule.covers).not.toEqual([]);
      expect(rulesInForce({ rules: [rule.name] })).toMatchObject([{ covers: rule.covers }]);
    }
  });
});

test("only an allergy names the lines that could not be judged", () => {
  const lines = ["1 onion", "200 ml water", "1 stock cube", "1 tbsp zorblax", "1 tbsp pesto"];
  const unjudged = (name) =>
    unjudgedLines([ruleNamed(name)], lines.flatMap(readIngredientLine)).map((line) => line.name);
  expect(unjudged("nuts")).toEqual(["stock cube", "zorblax"]);
  expect(unjudged("vegan")).toEqual([]);
});

describe("over the whole table", () => {
  const RULES = [...DIET_NAMES, ...ALLERGEN_NAMES].map(ruleNamed);
  const NAMES = [...allFoods(), ...allWithRows()].flatMap(({ names }) => names);
  const broken = (text) => new Set(breachesOf(RULES, text).map(({ rule }) => rule));
  const SETTINGS = [
    (name) => `2 TBSP ${name.toUpperCase()}, CHOPPED`,
    (name) => `100 g (3½ oz) **${name}**`,
    (name) => `rice, or some ${name}`,
    (name) => `1 tbsp zorblax; ${name} (optional)`,
    (name) => `Serve with some ${name}, if you like.`,
  ];

  test("no way of writing a line hides what its food breaks", () => {
    const settings = fc.constantFrom(...SETTINGS);
    fc.assert(
      fc.property(fc.constantFrom(...NAMES), settings, (name, set) => {
        const inLine = broken(set(name));
        expect([...broken(name)].filter((rule) => !inLine.has(rule))).toEqual([]);
      }),
      { seed: 1, numRuns: 3_000 },
    );
  });

  test("no claim clears a nut", () => {
    const nuts = allFoods().filter(({ parents }) => parents.some(({ id }) => id === "nut"));
    for (const name of nuts.flatMap(({ names }) => names)) {
      for (const text of [`nut-free ${name}`, `${name} (nut-free)`, `vegan ${name}, no nuts`]) {
        expect(foodsIn("nuts", text)).not.toEqual([]);
      }
    }
  });

  test("any text can be read", () => {
    const words = fc.constantFrom(
      ...NAMES.slice(0, 50),
      ..."no free or and , ( not vegan nut".split(" "),
    );
    const phrases = fc.array(words, { maxLength: 12 }).map((all) => all.join(" "));
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: "grapheme" }), phrases), (text) => {
        breachesOf([...RULES, ...readRules(text), ...claimsOf(text)], text);
        expect(withoutRules(text).length).toBeLessThanOrEqual(text.length * 2);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
