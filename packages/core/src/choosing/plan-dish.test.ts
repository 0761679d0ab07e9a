import fc from "fast-check";
import { BASES, exampleOf, lineFor } from "../bases";
import { breachesOf, readRules } from "../diets";
import { CLASSICS } from "../foods/pairing/classics";
import { listFor, planDish } from ".";

const planned = (title, { query = "", ...card } = {}) => {
  const rules = readRules(query);
  const plan = planDish({ title, inventory: [], ...card }, rules);
  const example = exampleOf(plan.base, { servings: plan.base.serves, units: "metric", rules });
  return { ...plan, list: listFor(plan, example, "metric").join("\n"), steps: plan.base.steps };
};

test.each([
  ["a classic brings its own foods", "Chicken adobo", /6 tbsp vinegar/, /sugar/],
  ["a vegetable replaces a classic's meat", "Mushroom stroganoff", /600 g mushroom/, /beef/],
  ["so does a vague one", "Vegetable lasagne", /courgettes/, /mince/],
  ["a fruit replaces a classic's fruit", "Plum clafoutis", /400 g plum/, /cherries/],
  ["a general name gets its cut", "Pork dumplings", /pork mince/, /turkey/],
  ["an unnamed main food is the usual one", "Meatballs", /500 g beef mince/, /lamb/],
  ["a style seasons", "Moroccan chickpea stew", /2 tsp ground cumin/, /fennel/],
  ["a word of a name is no style", "French toast", /eggs/, /thyme/],
  ["a sponge takes cocoa", "Chocolate cake", /45 g cocoa/, /chocolate/],
  ["a fruit gives its juice", "Lemon curd", /150 ml lemon juice/, /zested/],
  ["a weighed food is plural", "Pea soup", /700 g peas/, /parsnip/],
  ["cheese makes a bake savoury", "Kale and feta muffins", /feta/, /sugar/],
  [
    "a firm cheese is no spread",
    "Cheddar and celery wraps",
    /cream cheese\n100 g cheddar/,
    /pastrami/,
  ],
  ["a fruit loses its core", "Pear compote", /pears, cored, quartered/, /stoned/],
  ["a food keeps its own cut", "Sweetcorn fritters", /300 g sweetcorn$/m, /grated/],
])("%s: %s", (_, title, listed, unlisted) => {
  expect(planned(title).list).toMatch(listed);
  expect(planned(title).list).not.toMatch(unlisted);
});

test.each([
  ["lose a food that nothing replaces", "Pancakes", "until smooth.\n"],
  ["take a classic's swap", "Coq au vin", "Add the red wine and salt."],
  ["have a place for each other food", "Beef chilli", "stock, salt and tinned kidney beans."],
  ["end in a topping", "Cashew chicken", "Scatter with the cashews."],
  ["cook raw meat apart from a cold dish", "Chicken Caesar salad", "Fry the chicken breast"],
  ["stir a sauce apart", "Lamb burgers with dill yoghurt", "the yoghurt and dill in a clean bowl"],
  ["leave a condiment for the table", "Waffles with maple syrup", "Serve with the maple syrup."],
  [
    "name the food that does the work of another",
    "Ricotta cheesecake",
    "the ricotta and icing sugar in a bowl. Add the cream",
  ],
  ["cook a side", "Sausages and mash", "mash with the milk. Serve everything together."],
])("the example's steps %s: %s", (_, title, words) => {
  expect(planned(title).steps).toContain(words);
});

test("a ruled-out food of the example gives way to the dish's own", () => {
  expect(planned("Prawn rice bowl", { query: "pescatarian" }).steps).toContain("Fry the prawn");
});

test("prawns do not get the example's turkey's time", () => {
  expect(planned("Prawn noodle soup").steps).toContain("simmer for 3 minutes");
});

test("a description does not add a food of the title again", () => {
  const { list } = planned("Sweet potato soup", { description: "Sweet, soft potatoes." });
  expect(list.match(/potatoes/g)).toHaveLength(1);
});

test("a ruled-out seasoning is left out of the list and the steps", () => {
  const { list, steps } = planned("Chicken curry", { query: "no garlic" });
  expect(list + steps).not.toContain("garlic");
});

test("a description adds no second meat", () => {
  expect(planned("Tofu pad thai", { description: "With prawns and kale." }).list).toMatch(
    /^(?![\s\S]*prawn)[\s\S]*kale/,
  );
});

test.each([
  ["Eccles cake", false],
  ["Mississippi mud pie", false],
  ["Grandma's easy apple crumble", true],
])("a base is fitted only to a title that is understood: %s", (title, isNear) => {
  expect(planned(title).isNear).toBe(isNear);
});

const rows = CLASSICS.match(/^[^#\n].*/gm).map((row) => row.split(/: | \| /));
const plainlyNamed = rows
  .map(([names, changes]) => [
    names
      .split(", ")
      .find((name) => !/[@+]/.test(name))
      ?.replace(/[!$]/g, ""),
    changes,
  ])
  .filter(([name]) => name);

test("every classic changes only foods that its base has", () => {
  const strays = plainlyNamed.flatMap(([name, changes]) => {
    const { title } = planned(name).base;
    const base = BASES.find((one) => one.title === title);
    const changed =
      changes.match(/(?<=^|; )[^;]+(?= > )|(?<= < )(?!top)[^;]+|(?<=(?:^|; )-)[^;]+/g) ?? [];
    return changed.filter((food) => !lineFor(base, food)).map((food) => `${name}: ${food}`);
  });
  expect(strays).toEqual([]);
});

test("what a classic adds keeps the cook's rules", () => {
  const wishes = fc.constantFrom("no nuts", "vegetarian", "no pork", "no alcohol", "no sesame");
  fc.assert(
    fc.property(fc.constantFrom(...plainlyNamed), wishes, ([name], query) => {
      const lines = planned(name, { query }).list.split("\n");
      expect(lines.flatMap((line) => breachesOf(readRules(query), line))).toEqual([]);
    }),
    { seed: 12, numRuns: 200 },
  );
});
