import { toBuyRows } from "../to-buy";
import { kitchenOf, recipeOf, stampAt, tickAll } from "../to-buy/testing";
import { itemsInDoubt, itemsToUseSoon, itemText, markStillGood } from "./index";

// Day 0 is Wednesday 6 January 2027.
const dayOf = (days: number) => Date.parse(stampAt(days).now);
const firstDayInDoubt = (kitchen) =>
  Array.from({ length: 100 }, (_, day) => day).find(
    (day) => itemsInDoubt(kitchen, dayOf(day)).length > 0,
  );

test.each([
  ["spinach", 6],
  ["beef mince", 3],
  ["rice", undefined],
  ["frozen spinach", undefined],
  ["chicken breasts (in the freezer)", undefined],
  ["2 tins tomatoes", undefined],
  ["dried basil", undefined],
  ["leftover rice", 4],
])("%s is in doubt from day %s", (text, day) => {
  expect(firstDayInDoubt(kitchenOf([text]))).toBe(day);
});

test.each([
  "use by 20 Jan",
  "use by Jan 20",
  "best before 20/1",
  "exp 1/20/27",
  "use by 2027-01-20",
])("the date in %j counts, and not how long milk keeps", (note) => {
  // The date ends at local midnight.
  expect([14, 15]).toContain(firstDayInDoubt(kitchenOf([`milk (${note})`])));
});

test("two lots keep both dates, the earlier first, in whichever order they came", () => {
  const lots = ["5 eggs (use by 9 Feb)", "3 eggs (use by 20 Feb)"];
  for (const texts of [lots, [...lots].reverse()]) {
    expect(kitchenOf(texts).items).toMatchObject([
      { quantity: 8, note: "use by 9 Feb, use by 20 Feb" },
    ]);
  }
});

test("what to use soon is what has two days left, soonest first", () => {
  const kitchen = kitchenOf(["spinach", "raspberries", "beef mince", "carrots"]);
  expect(itemsToUseSoon(kitchen, dayOf(3.5)).map(({ name }) => name)).toEqual([
    "raspberries",
    "spinach",
  ]);
});

describe("spinach from nine days ago", () => {
  const kitchen = kitchenOf(["200 g spinach"]);
  const recipe = recipeOf(["100 g spinach"]);
  const statusOn = (day: number, held = kitchen) => toBuyRows(recipe, held, dayOf(day))[0].status;

  test("asks, and a yes holds for a few days", () => {
    const checked = markStillGood(kitchen, [kitchen.items[0].id], stampAt(9).now);
    expect([statusOn(9), statusOn(10, checked), statusOn(13, checked)]).toEqual([
      "ask",
      "have",
      "ask",
    ]);
  });

  test("is replaced by what is bought", () => {
    const bought = tickAll(recipe, kitchen, stampAt(9));
    expect([itemText(bought.items[0]), statusOn(12, bought)]).toEqual(["spinach (100 g)", "have"]);
  });
});
