import { kinship, listedFood } from "./index";
import { FOOD_NAMES } from "./testing";
import type { Food } from "./vocabulary";

test.each([
  ["scallions", "spring onions"],
  ["aubergine dip", "eggplant dip"],
  ["Greek yoghurt", "greek yogurt"],
  ["cheddar cheese", "cheddar"],
  ["leg of lamb", "lamb leg"],
  ["mint leaves", "mint"],
  ["flour", "all-purpose flour"],
  ["unsalted butter", "butter"],
  ["skillet", "frying pan"],
])("%s and %s serve for each other", (one, other) => {
  expect(kinship(one, other)).toBeDefined();
  expect(kinship(other, one)).toBeDefined();
});

test.each([
  ["egg yolks", "eggs", "whole"],
  ["lemon zest", "Meyer lemons", "whole"],
  ["oil", "extra virgin olive oil", "kind"],
  ["white fish fillets", "cod", "kind"],
  ["onions", "red onions", "kind"],
  ["soy sauce", "Kikkoman soy sauce", "same"],
  ["jam", "damson jam", "same"],
  ["cooked rice", "rice", "same"],
])("%s can be had from %s, but not the reverse", (need, have, expected) => {
  expect(kinship(need, have)).toBe(expected);
  expect(kinship(have, need)).toBeUndefined();
});

test.each([
  ["milk", "coconut milk"],
  ["butter", "peanut butter"],
  ["yogurt", "strawberry yogurt"],
  ["pepper", "romero peppers"],
  ["limes", "lime leaves"],
  ["lemons", "limes"],
  ["red wine", "white wine"],
  ["fresh basil", "dried basil"],
  ["cumin seeds", "ground cumin"],
  ["salted butter", "unsalted butter"],
  ["mackerel", "smoked mackerel"],
  ["grapes", "grapefruit"],
  ["constructor", "prototype"],
])("%s and %s are no kin", (one, other) => {
  expect(kinship(one, other)).toBeUndefined();
  expect(kinship(other, one)).toBeUndefined();
});

describe("the tables", () => {
  test("every name can be found as it is written", () => {
    expect(FOOD_NAMES.filter((name) => !listedFood(name))).toEqual([]);
  });

  test("no food is a kind of itself", () => {
    const leadsBack = (food: Food, path: Food[]): boolean =>
      path.includes(food) || food.kinds.some((kind) => leadsBack(kind, [...path, food]));
    expect(FOOD_NAMES.filter((name) => leadsBack(listedFood(name) as Food, []))).toEqual([]);
  });
});
