import { describeName, kinKeys, listedFood, traitsAllow } from "./index";
import { FOOD_NAMES } from "./testing";
import type { Food } from "./vocabulary";

const serves = (need: string, have: string) => {
  const [needed, had] = [describeName(need), describeName(have)];
  return kinKeys(needed).has(had.foodKey) && traitsAllow(needed, had);
};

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
  expect(serves(one, other)).toBe(true);
  expect(serves(other, one)).toBe(true);
});

test.each([
  ["egg yolks", "eggs"],
  ["lemon zest", "Meyer lemons"],
  ["oil", "extra virgin olive oil"],
  ["white fish fillets", "cod"],
  ["onions", "red onions"],
  ["soy sauce", "Kikkoman soy sauce"],
  ["jam", "damson jam"],
  ["cooked rice", "rice"],
])("%s can be had from %s, but not the reverse", (need, have) => {
  expect(serves(need, have)).toBe(true);
  expect(serves(have, need)).toBe(false);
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
  expect(serves(one, other)).toBe(false);
  expect(serves(other, one)).toBe(false);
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
