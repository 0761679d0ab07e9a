import { findFaults } from "..";
import { faultsOf, listOf, mend, recipe, written } from "../testing";

const mismatches = (list: string, step: string) =>
  findFaults(recipe(list, step)).filter(
    ({ kind }) => kind === "unlisted_food" || kind === "unused_ingredient",
  );

describe("unlisted foods", () => {
  test.each([
    ["500 g pork ribs", "Brown the beef.", "beef"],
    ["2 celery ribs", "Brown the pork.", "pork"],
    ["2 eggs", "Sprinkle with cheddar and bake.", "cheddar"],
    ["1 l chicken stock", "Brown the chicken.", "chicken"],
    ["1 tsp baking soda", "Sift in the baking powder.", "baking powder"],
    ["2 eggs", "Beat the eggs, then stir in cold milk.", "milk"],
    ["2 eggs", "Add the eggs, cream and stir.", "cream"],
    ["2 eggs", "Fry the mushrooms, then serve with the eggs.", "mushrooms"],
    ["2 eggs", "Cook until soft, then stir in the spinach.", "spinach"],
    ["2 eggs", "Crack the eggs into the milk.", "milk"],
  ])("with %s, %j is refused", (list, step, subject) => {
    expect(faultsOf("unlisted_food", mend(recipe(list, step)))).toMatchObject([
      { subject, blocking: true },
    ]);
  });

  test("the title does not stand in for the list", () => {
    const body = recipe("200 g flour", "Mix the pork with the flour.");
    expect(faultsOf("unlisted_food", body, "Pork dumplings")).toMatchObject([{ subject: "pork" }]);
  });

  test.each([
    "Cream the butter until pale.",
    "In a bowl, cream together the butter.",
    "Rub in the butter until it resembles breadcrumbs.",
    "Cut the butter into pea-sized pieces.",
    "Add 200 ml boiling water and a few ice cubes.",
    "Roll the dough into balls and pour the sauce over.",
    "Toast in a rice cooker or a cake tin.",
    "Use a butter knife.",
  ])("%j needs nothing but butter", (step) => {
    expect(faultsOf("unlisted_food", recipe("50 g butter", step))).toEqual([]);
  });

  test.each([
    ["500 g flour; 7 g yeast", "Let the bread cool."],
    ["2 avocados", "Spread the guacamole."],
    ["1 head garlic", "Squeeze out the cloves."],
    ["100 g sugar", "Boil until it turns orange and is as thick as cream."],
    ["1 cup rice", "Strain through a coffee filter."],
    ["2 eggs", "Children love it with ketchup."],
    ["400 g kielbasa", "Brown the sausage."],
    ["500 g cavatappi", "Drain the noodles."],
    ["2 cans clams", "Add the clams and the clam juice."],
    ["2 ata rodo", "Blend the scotch bonnets."],
    ["50 g butter", "Cook the butter until it smells of toffee and hazelnuts."],
    ["1 l milk", "For Greek yogurt, strain off the whey."],
    ["2 eggs", "Fry the eggs. Lovely warm with ketchup."],
    ["2 eggs", "Fry the eggs. Clean the sink with soapy water."],
    ["100 g Zorbleshire", "Sprinkle the cheese over."],
  ])("with %s, %j is not refused", (list, step) => {
    expect(
      faultsOf("unlisted_food", recipe(list, step)).filter(({ blocking }) => blocking),
    ).toEqual([]);
  });

  test.each([
    ["100 g flour; 50 g butter", "Rub the butter into the flour until you have breadcrumbs."],
    ["4 tomatoes", "Simmer the tomatoes to a thick jam."],
    ["2 eggs", "Beat the eggs. You do not need any cream."],
    ["2 eggs", "Boil the eggs. Fish out with a spoon."],
    ["1 tsp pimentón", "Stir in the paprika."],
    ["100 g mixed nuts", "Chop the almonds."],
    ["2 pork chops", "Roast the chops until they read 63°C."],
    ["300 g ground beef; 1 onion", "Simmer the meat and onion for an hour."],
    ["500 ml milk", "Warm the milk. Pour the béchamel over."],
    ["100 g oats", "Grind the oats to flour, then sift the oat flour."],
    ["2 spring onions", "Add the onion greens."],
    ["1 kg Zorbles", "Boil the potatoes."],
    ["100 g comté", "Melt the gouda."],
    ["2 eggs", "Pipe the eggs neatly in sausages."],
    ["2 eggs", "Fry the eggs. Add bacon if you like."],
    ["100 g flour; 1 egg", "Beat the egg into the dry ingredients."],
    ["2 avocados; 1 lime; 1 onion", "Mash the avocados. Stir in the remaining ingredients."],
    ["2 eggs; 2 pitas, to serve", "Fry the eggs."],
    ["200 g rice; 100 g peas", "Boil the rice and peas."],
    ["200 g cashews", "Blend the cashews. Wrap the cheese in muslin. Slice the cheese."],
    ["1 egg; 200 g flour", "Knead the flour. Brush with egg wash."],
    ["2 eggs; 50 g Zorbles", "Fry the eggs."],
    ["400 g Zorbles", "Fry the onion, celery and carrot."],
    ["300 g cod", "Mince the cod. Fry the fishcakes."],
    ["4 carrots", "Roast the carrots. Slice the “salmon”."],
    ["2 egg whites", "Whip the egg whites until the foam looks like shaving cream."],
  ])("with %s, %j needs no repair", (list, step) => {
    expect(mismatches(list, step)).toEqual([]);
  });

  test.each([
    ["what may have been made", "4 tomatoes", "Simmer the tomatoes. Stir in the ketchup."],
    ["what may be an unused line", "2 parsnips", "Boil the carrots."],
  ])("%s prompts a repair, never a refusal", (_, list, step) => {
    expect(faultsOf("unlisted_food", recipe(list, step))).toMatchObject([{ blocking: false }]);
  });

  test("a dish is not written again for a food that an unknown name may be", () => {
    const body = recipe("1 Crown Prince; 1 leek; 1 l stock", "Simmer the squash, leek and stock.");
    expect(faultsOf("wrong_dish", body, "Pumpkin soup")).toEqual([]);
  });

  test.each([
    ["100 g flour; 1 egg; 1 leek", "Beat the egg into the dry ingredients.", "leek"],
    ["2 eggs; 1 tbsp capers", "Weigh the ingredients. Beat the eggs.", "capers"],
    ["100 g flour; 1 egg", "Beat the egg and sugar into the dry ingredients.", "sugar"],
    ["2 eggs", "Boil the eggs. Drain the rice.", "rice"],
    ["2 eggs", "Boil the eggs. Bind with the mayonnaise.", "mayonnaise"],
  ])("with %s, %j does not explain the %s", (list, step, subject) => {
    expect(mismatches(list, step)).toMatchObject([{ subject }]);
  });

  test("a sauce or a stock may come of an earlier step, and soy sauce may not", () => {
    const after = (first: string, step: string) =>
      faultsOf("unlisted_food", recipe("2 chicken legs", first, step));
    expect(after("Fry the chicken.", "Pour in the teriyaki sauce.")).toEqual([]);
    expect(after("Poach the chicken.", "Add the stock.")).toEqual([]);
    expect(after("Fry the chicken.", "Add the stock.")).toHaveLength(1);
    expect(after("Fry the chicken.", "Pour in the soy sauce.")).toHaveLength(1);
  });

  test("an option is not listed on a guess", () => {
    const body = mend(recipe("2 eggs", "Fry the eggs. Add bacon if you like."));
    expect(listOf(body)).toEqual(["2 eggs"]);
  });

  test("fat for the tin and a last sprinkle need no amount", () => {
    const body = mend(recipe("2 eggs", "Butter the dish.", "Bake the eggs.", "Dust with paprika."));
    expect(listOf(body)).toEqual(["2 eggs", "butter, for greasing", "paprika, to serve"]);
  });

  test("what needs no guess at an amount is added to the list, and linked", () => {
    const body = mend(
      recipe("2 eggs", "Fry the eggs in 1 tbsp butter with salt.", "Garnish with parsley."),
    );
    expect(listOf(body)).toEqual([
      "2 eggs",
      "1 tbsp butter",
      "salt, to taste",
      "parsley, to serve",
    ]);
    expect(body.steps[0].ingredientIds).toHaveLength(3);
    expect(findFaults(body)).toEqual([]);
  });
});

test.each([
  ["50 g peanut butter", "Melt the butter with the peanut butter.", "butter"],
  ["1 tbsp olive oil", "Warm the olive oil. Add the sesame oil.", "sesame oil, to taste"],
  ["2 eggs", "Fry the eggs. Pour in the soy sauce.", "soy sauce, to taste"],
  ["2 carrots", "Fry the onion and carrots.", "1 onion"],
  ["2 leeks", "Fry the garlic and leeks.", "1 clove garlic"],
  ["2 leeks", "Simmer the leeks in hot chicken or vegetable stock.", "chicken stock, as needed"],
])("with %s, %j lists the staple, and nothing else", (list, step, added) => {
  const body = mend(recipe(list, step));
  expect(listOf(body)).toEqual([list, added]);
  expect(body.steps[0].text).toBe(step);
});

test("the butter of a bake has to be measured", () => {
  const body = mend(recipe("200 g flour", "Rub the butter into the flour. Bake at 180°C."));
  expect(faultsOf("unlisted_food", body)).toMatchObject([{ subject: "butter", blocking: true }]);
});

describe("a line that no step uses", () => {
  const CURD = ["Whisk the lemons, sugar, eggs and butter over low heat for 10 minutes."];

  test("is dropped, and no use is made up for it", () => {
    const list = "2 lemons; 100 g sugar; 2 eggs; 50 g butter";
    expect(written("Lemon curd", `${list}; 1 pinch salt; 1 tbsp capers`, ...CURD)).toMatchObject({
      list: list.split("; "),
      steps: CURD,
      faults: [],
    });
  });

  test("stays as seasoning in a savoury dish", () => {
    expect(written("Leeks", "2 leeks; 1 tsp salt", "Steam the leeks.").list).toEqual([
      "2 leeks",
      "salt, to taste",
    ]);
  });

  test.each([
    ["Chicken curry", "400 g chicken thighs; 1 onion", "Chop the onion. Fry the onion."],
    [
      "Mushroom risotto",
      "150 g arborio rice; 200 g mushrooms; 600 ml stock",
      "Simmer the mushrooms in the stock for 20 minutes.",
    ],
    [
      "Biscuits",
      "200 g flour; 100 g butter; 50 g sugar",
      "Rub the butter into the flour. Bake at 180°C for 12 minutes.",
    ],
    ["Spiced leeks", "2 leeks; 1 tsp cumin; 1 lime; 10 g mint; 1 tbsp tahini", "Steam the leeks."],
  ])("refuses %s, which is made of it", (title, list, step) => {
    expect(written(title, list, step).refusals).toContain("unused_ingredient");
  });

  test("goes in with the flour, if it is the raising agent", () => {
    const { steps, faults } = written(
      "Scones",
      "200 g flour; 2 tsp baking powder; 50 g butter; 120 ml milk",
      "Rub the butter into the flour. Add the milk.",
      "Bake at 220°C for 12 minutes.",
    );
    expect(steps[0]).toMatch(/^Mix the baking powder into the flour\. Rub/);
    expect(faults).toEqual([]);
  });
});

test("frying is given its oil, unless the food brings its own", () => {
  expect(written("Prawns", "200 g prawns", "Stir-fry the prawns for 3 minutes.")).toMatchObject({
    list: ["200 g prawns", "1 tbsp vegetable oil"],
    steps: ["Stir-fry the prawns in the oil for 3 minutes."],
  });
  expect(written("Bacon", "4 rashers bacon", "Fry the bacon for 5 minutes.").list).toHaveLength(1);
});
