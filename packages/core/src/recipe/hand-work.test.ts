import { readRecipeFile, writeRecipeFile } from "../files";
import { keysOf, lineText } from ".";
import { act, edit, editIngredient, friedRice, recipeOf, scale } from "./testing/recipes";

const withLine = (line, servings = 4, step = "Cook it all.") =>
  recipeOf(`Dish\nServes ${servings}\nIngredients:\n${line}\nSteps:\n${step}`);
const shown = (recipe, section = "ingredients", units = undefined) => {
  const stored = readRecipeFile(writeRecipeFile(recipe));
  return keysOf(stored, section).map((key) => lineText(stored, { section, key }, units));
};
const retype = (recipe, section, place, text, units) =>
  edit(recipe, { section, key: keysOf(recipe, section)[place], text, units });
const add = (recipe, text, section = "ingredients") => edit(recipe, { section, text });
const move = (recipe, place, by, section = "ingredients") =>
  act(recipe, { type: "moved", line: { section, key: keysOf(recipe, section)[place] }, by });

describe("at other servings", () => {
  test.each([
    ["1 onion, chopped", 1, "½ onion, sliced", "1 onion, sliced"],
    ["1 onion, chopped", 1, "½ red onion, chopped", "1 red onion, chopped"],
    ["3 carrots", 1, "1 carrot, grated", "3 carrots, grated"],
    ["1 egg", 8, "2 duck eggs", "1 duck egg"],
    ["125 g flour", 1, "31 g plain flour", "125 g plain flour"],
    ["1 cup milk (240 ml)", 2, "½ cup oat milk (120 ml), warm", "1 cup oat milk (240 ml), warm"],
    ["1 onion", 1, "1 onion, sliced", "4 onions, sliced"],
  ])("%s, retyped for %i as %s, is %s for four", (line, servings, typed, forFour) => {
    const edited = editIngredient(scale(withLine(line), servings), 0, typed);
    expect([shown(edited), shown(scale(edited, 4))]).toEqual([[typed], [forFour]]);
  });

  test("an edit that is saved after the servings changed is for those it was typed at", () => {
    const base = friedRice();
    const change = { section: "ingredients", key: base.ingredients[0].id, text: "300 g rice" };
    const saved = act(scale(base, 8), { type: "edited", base, edit: change });
    expect([saved.servings, shown(saved)[0]]).toEqual([8, "600 g rice"]);
  });

  describe("a step for eight, set to two,", () => {
    const step = "Rub 110 g butter into 3 eggs for 2 minutes.";
    const forTwo = scale(withLine("110 g butter\n3 eggs", 8, step), 2);
    const forEight = (typed) => shown(scale(retype(forTwo, "steps", 0, typed), 8), "steps")[0];

    test("is edited with the figures for two", () => {
      expect(shown(forTwo, "steps")).toEqual(["Rub 28 g butter into 1 egg for 2 minutes."]);
    });

    test.each([
      "Gently rub 28 g butter into 1 egg for 5 minutes.",
      "Gently rub 110 g butter into 3 eggs for 5 minutes.",
    ])("is still for eight after “%s”", (typed) => {
      expect(forEight(typed)).toBe("Gently rub 110 g butter into 3 eggs for 5 minutes.");
    });

    test.each([
      ["Rub 50 g butter into 1 egg.", "Rub 200 g butter into 4 eggs."],
      ["Rub 128 g butter in.", "Rub 510 g butter in."],
      ["Rub 28 g butter in, with 10 ml milk.", "Rub 110 g butter in, with 40 ml milk."],
      [step, "Rub 440 g butter into 12 eggs for 2 minutes."],
    ])("is for two once an amount is typed: “%s”", (typed, scaled) => {
      expect(shown(retype(forTwo, "steps", 0, typed), "steps")).toEqual([typed]);
      expect(forEight(typed)).toBe(scaled);
    });
  });

  test("a deleted line comes back in its place, after other servings and other edits", () => {
    const from = friedRice();
    const since = editIngredient(scale(editIngredient(from, 1, ""), 8), 0, "500 g rice");
    const line = { section: "ingredients", key: from.ingredients[1].id };
    const back = act(since, { type: "linePutBack", line, from });
    expect(shown(back).slice(0, 3)).toEqual(["500 g rice", "2 eggs", "½ tsp cayenne"]);
    expect(back.steps[1].ingredientIds).toContain(line.key);
    expect(act(back, { type: "linePutBack", line, from })).toBe(back);
  });
});

describe("in either units", () => {
  test.each([
    ["metric", "4 oz butter"],
    ["imperial", "115 g butter"],
    ["metric", "2 lb potatoes"],
  ])("under %s, %s reads as typed", (units, typed) => {
    expect(
      shown(retype(friedRice(), "ingredients", 0, typed, units), "ingredients", units)[0],
    ).toBe(typed);
  });

  test("the editor shows the cook's units, and an amount left alone stays as stored", () => {
    expect(shown(friedRice(), "ingredients", "imperial")[0]).toBe("7 oz rice");
    const edited = retype(friedRice(), "ingredients", 0, "7 oz brown rice", "imperial");
    expect(shown(edited)[0]).toBe("200 g brown rice");
  });

  test("a heat reads as typed, and one left alone stays as stored", () => {
    const recipe = withLine("1 egg", 4, "Bake at 190°C.");
    const reworded = retype(recipe, "steps", 0, "Bake well at 375°F.", "imperial");
    expect(reworded.steps[0].text).toBe("Bake well at 190°C.");
    const typed = retype(recipe, "steps", 0, "Bake at 400°F.", "metric");
    expect(shown(typed, "steps", "metric")).toEqual(["Bake at 400°F."]);
  });
});

describe("a heading", () => {
  const oats = () => withLine("100 g oats");

  test.each([
    ["For the topping:", "For the topping"],
    ["For the topping", "For the topping"],
    ["Sauce:", "Sauce"],
    ["## To serve", "To serve"],
    ["For the 20 cm tin:", "For the 20 cm tin"],
  ])("%s is no ingredient, and heads the next line that is added", (typed, heading) => {
    const headed = add(oats(), typed);
    expect([headed.ingredients.length, shown(headed)]).toEqual([1, ["100 g oats", `${heading}:`]]);
    const filled = add(headed, "1 apple");
    expect([filled.ingredients[1].group, filled.emptyHeadings]).toEqual([heading, undefined]);
  });

  test("can be typed among lines, or with its first line", () => {
    const { ingredients } = add(oats(), "1 egg\nGlaze:\n1 lime\nFor the top: 2 figs");
    expect(ingredients.map(({ group }) => group)).toEqual([
      undefined,
      undefined,
      "Glaze",
      "For the top",
    ]);
  });

  test.each([
    ["ingredients", "2 eggs:"],
    ["ingredients", "salt, for the water"],
    ["steps", "For a crisper top: grill it for 2 minutes."],
    ["steps", "For the sauce, melt the butter."],
    ["steps", "Put all of these in a large bowl and mix:"],
  ])("is not made of the %s line “%s”", (section, typed) => {
    expect(add(oats(), typed, section)[section]).toHaveLength(2);
  });

  test("is renamed or deleted without touching its lines", () => {
    const recipe = add(oats(), "Top:\n1 fig\n1 lime");
    expect(shown(retype(recipe, "ingredients", 1, "Garnish"))).toEqual([
      "100 g oats",
      "Garnish:",
      "1 fig",
      "1 lime",
    ]);
    expect(shown(retype(recipe, "ingredients", 1, ""))).toEqual(["100 g oats", "1 fig", "1 lime"]);
  });

  test("outlives the last line that moves out from under it", () => {
    const recipe = add(oats(), "Top:\n1 fig\nSide:\n1 lime");
    const moved = move(recipe, 2, -1);
    expect(shown(moved)).toEqual(["100 g oats", "1 fig", "Top:", "Side:", "1 lime"]);
    expect(shown(move(moved, 1, 1))).toEqual(shown(recipe));
  });
});

test("a step or a tool moves one place, and not past the end", () => {
  const recipe = add(friedRice(), "spatula", "tools");
  const moved = move(recipe, 0, 1, "steps");
  expect(shown(moved, "steps")).toEqual(shown(recipe, "steps").reverse());
  expect(moved.revisions.at(-1).summary).toBe("Moved “Boil 200 g rice for 12 minutes.” down");
  expect(move(recipe, 1, -1, "tools").tools).toEqual(["spatula", "wok"]);
  expect(move(recipe, 0, -1, "steps")).toBe(recipe);
});
