import fc from "fast-check";
import { breachesOf, rulesInForce } from "../diets";
import { isProtein } from "../foods";
import { chooseIdeas, readProvisions, readWish } from ".";

const KITCHEN =
  `eggs, milk, butter, cheddar, feta, salmon, bacon, lamb mince, chicken thighs, tofu, spinach, carrots, peppers,
  mushrooms, potatoes, courgettes, avocados, lemons, apples, raspberries, parsley, spaghetti, rice, couscous, bread, flour,
  chickpeas, red lentils, almonds, walnuts, cumin, cinnamon, olive oil, onions, garlic, sugar, bleach, air fryer`
    .split(",")
    .map((name) => name.trim());

const seeded = (seed: number) => {
  const draws = fc.sample(fc.nat(999), { seed, numRuns: 500 });
  let at = 0;
  return () => draws[at++ % draws.length] / 1000;
};

const choose = (query: string, { seed = 1, useSoon = [], seen = [], kitchen = KITCHEN } = {}) => {
  const rules = rulesInForce({}, query);
  const provisions = readProvisions(kitchen, rules);
  return chooseIdeas(
    { wish: readWish(query), provisions, rules, useSoon, seen, random: seeded(seed) },
    5,
  );
};
const namesOf = ({ foods }) => foods.map(({ name }) => name);

test("any kitchen and wish give small, different ideas that keep the rules", () => {
  const wishes = fc.constantFrom(
    "",
    "vegan supper",
    "quick, no nuts",
    "a pudding, dairy-free",
    "soup",
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(KITCHEN), wishes, fc.nat(), (kitchen, query, seed) => {
      const ideas = choose(query, { kitchen, seed });
      expect(new Set(ideas.map((idea) => idea.title)).size).toBe(ideas.length);
      for (const idea of ideas) {
        expect(idea.foods.length).toBeLessThanOrEqual(3);
        expect(idea.foods.filter(({ roles }) => roles.some(isProtein)).length).toBeLessThanOrEqual(
          1,
        );
        expect(namesOf(idea).flatMap((name) => breachesOf(rulesInForce({}, query), name))).toEqual(
          [],
        );
      }
    }),
    { seed: 12, numRuns: 30 },
  );
});

test("a pudding gets no salmon", () => {
  const ideas = choose("a pudding");
  expect(ideas).toHaveLength(5);
  expect(ideas.flatMap(namesOf).join()).not.toMatch(
    /salmon|bacon|mince|chicken|spinach|chickpeas|cumin/,
  );
});

test("the wish is kept: its food, its speed and its tool", () => {
  expect(choose("use up the mushrooms").map((idea) => namesOf(idea).includes("mushrooms"))).toEqual(
    Array(5).fill(true),
  );
  expect(
    Math.max(...choose("something quick").map(({ base }) => base.minutes)),
  ).toBeLessThanOrEqual(30);
  expect(new Set(choose("air fryer dinner").map(({ base }) => base.technique))).toEqual(
    new Set(["air-fried"]),
  );
});

test("what will not keep comes up", () => {
  for (let seed = 0; seed < 5; seed++) {
    expect(choose("", { seed, useSoon: ["courgettes"] }).flatMap(namesOf)).toContain("courgettes");
  }
});

test("over a few rounds every food that a dish can be built around comes up", () => {
  const [seen, used] = [[], new Set()];
  for (const [seed, query] of ["", "", "", "", "", "", "pudding", "pudding"].entries()) {
    for (const idea of choose(query, { seed, seen })) {
      seen.push(idea.title);
      for (const name of namesOf(idea)) used.add(name);
    }
  }
  const left = readProvisions(KITCHEN, []).filter(
    ({ name, roles }) => roles.length > 0 && !used.has(name),
  );
  expect(left.map(({ name }) => name)).toEqual([]);
});

test.each([
  ["soup, no dairy", { namesRecipe: false, saysMore: false }],
  ["pad thai for 3", { namesRecipe: true }],
  ["a packed lunch", { meal: "packed", saysMore: false }],
  ["khachapuri for dinner", { saysMore: true }],
  ["why is my phone slow", { saysMore: true }],
  [
    "got home late and the lodger wants supper in 20 mins",
    { meal: "dinner", within: 20, saysMore: false },
  ],
  [
    "supper, but the oven is broken",
    { tools: [], lackedTools: [{ name: "oven" }], saysMore: false },
  ],
  ["a dessert, we have no oven", { tools: [], lackedTools: [{ name: "oven" }], saysMore: false }],
])("%j is read as %j", (query, reading) => {
  expect(readWish(query)).toMatchObject(reading);
});

test.each([
  ["a stir fry, gluten free", /stir-fry/],
  ["wraps for lunch", /wraps/],
  ["a curry, no garlic", /curry/],
  ["something chocolatey", /chocolate/i],
  ["muffins without egg", /muffins/],
  ["no cook lunch", /salad|sandwiches|wraps|dip/],
])("%s gives only that", (query, kind) => {
  const titles = choose(query).map(({ title }) => title);
  expect(titles.length).toBeGreaterThan(0);
  for (const title of titles) expect(title).toMatch(kind);
});

test.each([
  ["lunch, but not soup", /soup/],
  ["a smooth soup", /noodle|broth|chowder/],
  ["one pan dinner", /pasta bake|rice bowl|fried rice/],
  ["a warm breakfast for one", /overnight|muffins|smoothie/],
  ["a side to go with roast chicken", /chicken/i],
  ["no-bake dessert", /crumble|baked|pie|tart/i],
])("%s gives none of that", (query, kind) => {
  const titles = choose(query).map(({ title }) => title);
  expect(titles).toHaveLength(5);
  expect(titles.join()).not.toMatch(kind);
});

test("a wish for nothing spicy gets no chilli", () => {
  const kitchen = ["kale", "chilli flakes", "garlic", "olive oil"];
  const foodsFor = (query) => choose(query, { kitchen }).flatMap(namesOf);
  expect(foodsFor("lunch")).toContain("chilli flakes");
  expect(foodsFor("lunch, not spicy")).not.toContain("chilli flakes");
});

test("a kitchen's peppers are a vegetable, and its pepper is not", () => {
  const foodsFor = (item) => choose("", { kitchen: ["eggs", item] }).flatMap(namesOf);
  expect(foodsFor("peppers")).toContain("bell peppers");
  expect(foodsFor("pepper").join()).not.toContain("pepper");
});
