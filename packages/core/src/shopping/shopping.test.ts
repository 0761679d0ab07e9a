import { readFileSync } from "node:fs";
import { itemText, rememberAnswer } from "../inventory";
import { confirmUses, isOpen, listAsText, rowText, usesOf } from "../to-buy";
import { kitchenOf, NOW, recipeOf, STAMP, tickAll } from "../to-buy/testing";
import {
  addTyped,
  aisleSections,
  EMPTY_LIST,
  LIST_VERSION,
  listAfterShopping,
  listRecipe,
  listRows,
  listSchema,
  putBack,
  tickOnList,
  ticksOnList,
} from "./index";

const dish = (...lines: string[]) => ({ ...recipeOf(lines), title: "Dish", servings: 2 });
const listOf = (recipes) => recipes.reduce(listRecipe, EMPTY_LIST);
const toGet = (recipes, kitchen = kitchenOf([])) =>
  listRows(listOf(recipes), recipes, kitchen, NOW)
    .filter(isOpen)
    .map((row) => rowText(row));

test.each([
  [["250 g spinach", "150 g spinach"], ["200 g spinach"], ["200 g spinach"]],
  [["2 scallions", "3 spring onions"], [], ["5 scallions"]],
  [["200 g plain flour", "100 g flour"], [], ["300 g plain flour"]],
  [["1 red onion", "2 onions"], [], ["1 red onion", "2 onions"]],
  [["½ onion", "1 onion"], [], ["2 onions"]],
  [["1 lemon", "2 tbsp lemon juice"], [], ["1 lemon", "2 tbsp lemon juice"]],
  [["1 tsp thyme", "1 bunch thyme"], ["dried thyme"], ["1 bunch thyme"]],
  [["1 tbsp thyme", "2 tbsp fresh thyme"], [], ["3 tbsp fresh thyme"]],
  [["1 cup (125 g) flour", "1 cup flour"], [], ["2 cups flour"]],
])("recipes that need %j, with %j at home, list %j", (lines, have, rows) => {
  expect(
    toGet(
      lines.map((line) => dish(line)),
      kitchenOf(have),
    ),
  ).toEqual(rows);
});

test("two names that the cook has told apart are not summed", () => {
  const question = { kind: "ingredient", need: "scallions", have: "spring onions" } as const;
  const kitchen = rememberAnswer(kitchenOf(["spring onions"]), question, false);
  expect(toGet([dish("3 spring onions"), dish("2 scallions")], kitchen)).toEqual(["2 scallions"]);
});

test("rows stand in the aisle of the state that is asked for", () => {
  const recipe = dish(
    "200 g frozen spinach",
    "1 tsp thyme",
    "1 bunch basil",
    "1 tin tomatoes",
    "2 eggs",
  );
  const rows = listRows(
    addTyped(listOf([recipe]), "bath salts", STAMP),
    [recipe],
    kitchenOf([]),
    NOW,
  );
  expect(listAsText("List", aisleSections(rows, [])).split("\n\n")).toEqual([
    "List",
    "Fruit and veg:\n- 1 bunch basil",
    "Dairy, eggs and chilled:\n- 2 eggs",
    "Tins and jars:\n- 1 tin tinned tomatoes",
    "Herbs and spices:\n- 1 tsp thyme",
    "Frozen:\n- 200 g frozen spinach",
    "Other:\n- bath salts",
  ]);
});

test("only the extras that are food go into the kitchen", () => {
  const list = addTyped(
    EMPTY_LIST,
    "2 lemons\noat milk\nbin bags\ncoconut shampoo\ndishwasher salt\ncat milk\nfoil",
    STAMP,
  );
  const rows = listRows(list, [], kitchenOf([]), NOW);
  const kitchen = rows.reduce((before, row) => tickOnList(before, list, row, STAMP), kitchenOf([]));
  expect(kitchen.items.map((item) => itemText(item))).toEqual(["lemons (2)", "oat milk"]);
  expect(listRows(list, [], kitchen, NOW).filter(isOpen)).toEqual([]);
});

test("an extra stays ticked once it has been cooked with", () => {
  const list = addTyped(EMPTY_LIST, "2 lemons", STAMP);
  const bought = tickOnList(kitchenOf([]), list, listRows(list, [], kitchenOf([]), NOW)[0], STAMP);
  const cooked = confirmUses(
    bought,
    usesOf(dish("1 lemon"), bought),
    new Set([bought.items[0].id]),
  );
  expect(listRows(list, [], cooked, NOW).filter(isOpen)).toEqual([]);
});

test("Done shopping keeps what is still to get, and a recipe that could not be read", () => {
  const [bought, half, unread] = [
    dish("2 eggs", "chives (optional)"),
    dish("1 leek"),
    dish("1 pear"),
  ];
  const list = listOf([bought, half, unread]);
  const kitchen = tickAll(
    { ...bought, ingredients: bought.ingredients.slice(0, 1) },
    kitchenOf([]),
  );
  const ticks = ticksOnList(list, kitchen, NOW);
  expect(ticks).toMatchObject([{ name: "eggs" }]);
  const after = listAfterShopping(list, listRows(list, [bought, half], kitchen, NOW), ticks, [
    bought.id,
    half.id,
  ]);
  expect(after.recipes.map(({ id }) => id)).toEqual([half.id, unread.id]);
  expect(putBack(after, list, after)).toEqual(list);
});

test("a list refuses to grow past its limits", () => {
  expect(() => listOf(Array.from({ length: 101 }, () => dish()))).toThrow("up to 100 recipes");
  expect(() => addTyped(EMPTY_LIST, "pears\n".repeat(501), STAMP)).toThrow("up to 500");
});

test("a list stored as version 1 opens", () => {
  const { version, value } = JSON.parse(
    readFileSync(new URL("fixtures/list-v1.json", import.meta.url), "utf8"),
  );
  expect(version).toBe(LIST_VERSION);
  expect(listSchema.parse(value)).toEqual(value);
});
