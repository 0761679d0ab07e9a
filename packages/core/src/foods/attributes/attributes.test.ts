import { listedFood } from "../describe";
import {
  allFoods,
  allWithRows,
  CONTENTS,
  contentsOf,
  foodAttribute,
  isWhollyKnown,
  riskOf,
} from ".";

const food = (name) => listedFood(name);

describe("an attribute", () => {
  const days = foodAttribute([
    [3, "@meat"],
    [1, "mince"],
    [2, "ground lamb"],
    [9, "egg"],
  ]);

  test.each([
    ["beef", 3],
    ["beef mince", 1],
    ["lamb mince", 2],
    ["egg yolk", 9],
    ["rice", undefined],
  ])("of %s comes from the nearest row: %s", (name, value) => {
    expect(days(food(name))).toBe(value);
  });

  test("refuses a name that the tables lack", () => {
    expect(() => foodAttribute([[1, "zorblax"]])(food("rice"))).toThrow("zorblax");
  });
});

test.each([
  ["minced mutton", "mince"],
  ["partridge", "poultry"],
  ["boerewors", "mince"],
  ["chicken mince", "poultry"],
  ["pork chop", "pork"],
  ["ribeye", "red meat"],
  ["salami", undefined],
  ["smoked salmon", undefined],
])("the risk of %s is %s", (name, risk) => {
  expect(riskOf(food(name))).toBe(risk);
});

test("every name in every table can be read, and each content has foods", () => {
  const names = [...allFoods(), ...allWithRows()].flatMap((each) => each.names);
  const found = new Set(names.flatMap(contentsOf));
  expect([...found].sort()).toEqual([...CONTENTS].sort());
});

test.each([
  ["meat", ["meat"]],
  ["seafood", ["fish", "crustaceans", "molluscs"]],
])("everything on the %s shelf is flesh, under each of its names", (shelf, contents) => {
  const names = allFoods().flatMap((each) => (each.shelf === shelf ? each.names : []));
  const isFlesh = (name) => contentsOf(name).some((content) => contents.includes(content));
  expect(names.filter((name) => !isFlesh(name))).toEqual([]);
});

test.each([
  ["pesto", "milk, tree nuts, lactose, rennet"],
  ["Worcestershire sauce", "fish, gluten"],
  ["chicken stock cube", "celery, meat"],
  ["walnut praline tuile", "egg, gluten, milk, peanuts, tree nuts, lactose"],
  ["50 g oats", "gluten"],
  ["200 grams flour", "gluten"],
  ["almond milk chocolate", "milk, soya, tree nuts, lactose"],
  ["wallnuts", "tree nuts"],
  ["prawnburger", "crustaceans, meat, beef"],
  ["nut-free pesto", "milk, lactose, rennet"],
  ["peanut-free cashew butter", "tree nuts"],
  ["nut-free peanut sauce", "gluten, peanuts, soya"],
  ["vegan chicken pieces", ""],
  ["vegetarian chicken curry", "meat"],
  ["halal bacon", "meat, pork"],
  ["gluten-free barley", "gluten"],
  ["gluten-free flour and breadcrumbs", "gluten"],
  ["gluten-free lemon and poppy seed cake", "egg, milk, lactose"],
  ["pasta (gluten-free if you like)", "gluten"],
  ["plain or gluten-free flour", "gluten"],
  ["whole or oat milk", "gluten, milk, lactose"],
  ["almond or rice milk", "tree nuts"],
  ["2 eggs free range", "egg"],
  ["with or without peanuts", "peanuts"],
  ...[
    "nutmeg",
    "coconut milk",
    "butter beans",
    "cream of tartar",
    "eggplant",
    "gluten-free pasta",
  ].map((name) => [name, ""]),
  ["vegan mayo", "mustard"],
])("%j contains %j", (name, contents) => {
  expect(contentsOf(name).join(", ")).toBe(contents);
});

test.each([
  ["ripe tomatoes", true],
  ["stock cube", false],
  ["magic sauce", false],
  ["zorblax flakes", false],
])("%j is wholly known: %s", (name, isKnown) => {
  expect(isWhollyKnown(name)).toBe(isKnown);
});

test.each([
  ["everything bagel seasoning", "sesame"],
  ["V8", "celery"],
])("a name that starts with a small word or holds a figure is found whole: %s", (name, content) => {
  expect(contentsOf(name)).toContain(content);
});
