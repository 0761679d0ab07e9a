import { allFoods, describeName, type Food, listedFood } from "../index";
import { aisleOf, COMMON_STAPLES, isStaple, isUsuallyPacked, keepsDays, roughGrams } from "./index";

const food = (name: string) => listedFood(name) as Food;
const UNITS = [
  undefined,
  "cup",
  "pack",
  "clove",
  "stick",
  "slice",
  "bunch",
  "head",
  "sprig",
  "leaf",
  "sheet",
  "handful",
  "knob",
  "thumb",
  "cm",
];

test("every food has an aisle, and every row names a listed food", () => {
  expect(allFoods().filter((one) => aisleOf(one) === "Other")).toEqual([]);
  const salt = food("salt");
  expect([isStaple(salt), isUsuallyPacked(salt), keepsDays(salt)]).toEqual([
    true,
    false,
    undefined,
  ]);
  expect(UNITS.filter((unit) => roughGrams(salt, { quantity: 1, unit }))).toEqual(["cup", "pack"]);
  expect(COMMON_STAPLES.filter((name) => !describeName(name).food)).toEqual([]);
});

test.each([
  ["beef mince", "Meat and fish", 2],
  ["chicken thigh", "Meat and fish", 3],
  ["baby spinach", "Fruit and veg", 5],
  ["sourdough", "Bakery", 5],
  ["cheddar", "Dairy, eggs and chilled", 30],
  ["sultanas", "Nuts and snacks", undefined],
  ["cannellini beans", "Tins and jars", undefined],
  ["panko", "Pasta, rice and grains", undefined],
])("%s is under %s and keeps %s days", (name, aisle, days) => {
  const found = describeName(name).food as Food;
  expect([aisleOf(found), keepsDays(found)]).toEqual([aisle, days]);
});

test.each([
  ["potato", 3, undefined, 480],
  ["plain flour", 2, "cups", 250],
  ["butter", 1, "stick", 113],
  ["garlic", 3, "cloves", 12],
  ["streaky bacon", 2, "rashers", 40],
  ["beef mince", 2, undefined, undefined],
])("%s: %s %s is about %s g", (name, quantity, unit, grams) => {
  expect(roughGrams(food(name), { quantity, unit })).toBe(grams);
});
