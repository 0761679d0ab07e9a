import { faultsOf, recipe, written } from "../testing";

describe("amounts for two", () => {
  test.each([
    "1 cup salt",
    "200 g salt",
    "3 kg rice",
    "24 eggs",
    "5 l milk",
    "3 tbsp cayenne",
    "2 g chicken breast",
    "0 g flour",
    "20 cans tomatoes",
    "1 l olive oil",
    "1 cup cumin",
  ])("%s is refused", (line) =>
    expect(faultsOf("implausible_amount", recipe(line))).toMatchObject([{ blocking: true }]),
  );

  test("a little too much only prompts a repair", () => {
    expect(faultsOf("implausible_amount", recipe("10 eggs"))).toMatchObject([{ blocking: false }]);
  });

  test.each([
    "1 tsp salt",
    "4 eggs",
    "1.5 kg whole chicken",
    "4 l water",
    "1 l oil, for frying",
    "20 cherry tomatoes",
    "6 cloves garlic",
    "300 g spinach",
  ])("%s is fine", (line) => expect(faultsOf("implausible_amount", recipe(line))).toEqual([]));
});

test.each([
  ["Omelette", "3 eggs; 1 tbsp salt", "Beat the eggs with the salt and fry.", "¼ tsp salt"],
  [
    "Mug cake",
    "40 g flour; 1 tsp baking soda; 45 ml milk",
    "Mix the flour, baking soda and milk. Microwave for 1 minute.",
    "⅛ tsp baking soda",
  ],
])("a %s that is over-seasoned for its size gets less", (title, list, step, line) => {
  expect(written(title, list, step).list).toContain(line);
});

test("salt for the pasta water is not eaten", () => {
  const list = "200 g spaghetti; 1 tbsp salt";
  expect(
    written("Spaghetti", list, "Boil the spaghetti with the salt for 10 minutes.").list,
  ).toEqual(list.split("; "));
});

test("sugar may be listed twice, where two steps use it", () => {
  const list = "2 apples; 50 g sugar; 100 g oats; 50 g sugar";
  const steps = [
    "Toss the apples with the sugar.",
    "Top with the oats and sugar. Bake at 180°C for 30 minutes.",
  ];
  expect(written("Baked apples", list, ...steps).list).toEqual(list.split("; "));
  expect(
    written("Baked apples", list, "Bake the apples, oats and sugar at 180°C for 30 minutes.").list,
  ).toHaveLength(3);
});

test("a step that repeats the amount is put right with its line", () => {
  const { list, steps } = written(
    "Eggs",
    "4 eggs; 1 tbsp salt",
    "Beat the eggs with 1 tbsp salt, and fry.",
  );
  expect(steps).toEqual([`Beat the eggs with ${list[1]}, and fry.`]);
  expect(list[1]).toMatch(/ tsp salt$/);
});
