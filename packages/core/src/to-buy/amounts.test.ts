import { judgeStock } from "../inventory";
import { answer, questionText, rowText, shortText, toBuyRows } from "./index";
import { kitchenOf, NOW, recipeOf, STAMP, tickAll, verdictOn } from "./testing";

const rowFor = (line, kitchen) => toBuyRows(recipeOf([line]), kitchen, NOW)[0];

test.each([
  ["1 kg pasta", "1 pack (500 g) pasta", "500 g pasta", "have 500 g, need 1 kg"],
  ["3 kg rice", "rice 2 x 1kg", "1 kg rice", "have 2 kg, need 3 kg"],
  ["10 eggs", "1 box of 6 eggs", "4 eggs", "have 6, need 10"],
  [
    "1 can (28 oz) chickpeas",
    "1 can (8 oz) chickpeas",
    "1 can (28 oz) chickpeas",
    "have 8 oz, need 28 oz",
  ],
  ["12 slices bacon", "2 rashers bacon", "10 slices bacon", "have 2 rashers, need 12 slices"],
])("%s runs short of %s", (need, have, toBuy, why) => {
  const row = rowFor(need, kitchenOf([have]));
  expect([row.status, rowText(row), shortText(row)]).toEqual(["short", toBuy, why]);
});

test.each([
  ["2 cups flour", "1.5 kg flour", "have"],
  ["2 cups flour", "260 g flour", "ask"],
  ["200 g potatoes", "8 potatoes", "have"],
  ["1 kg potatoes", "1 potato", "ask"],
  ["3 cloves garlic", "1 bulb garlic", "have"],
  ["2 tbsp lemon juice", "1 lemon", "have"],
  ["250 ml lemon juice", "2 lemons", "ask"],
  ["1 tsp grains of selim", "1 jar grains of selim", "have"],
  ["200 g ackee fritters", "2 ackee fritters", "ask"],
])("where units differ, %s beside %s is %s", (need, have, verdict) => {
  expect(verdictOn(need, [have])).toBe(verdict);
});

test("the stock of two items adds up", () => {
  expect(verdictOn("4 spring onions", ["2 spring onions", "2 scallions"])).toBe("have");
});

describe("a question of amount", () => {
  const kitchen = kitchenOf(["1 potato"]);
  const row = rowFor("1 kg potatoes", kitchen);

  test("shows no guessed figure", () => {
    expect([rowText(row), questionText(row, NOW)]).toEqual([
      "1 kg potatoes",
      "You have 1 potato. Is that enough?",
    ]);
  });

  test("a yes holds for no greater need, and only for that stock", () => {
    const agreed = answer(kitchen, row, true, STAMP.now);
    expect(
      ["800 g", "1 kg", "2 kg"].map((amount) => rowFor(`${amount} potatoes`, agreed).status),
    ).toEqual(["have", "have", "ask"]);
    expect(rowFor("1 kg potatoes", judgeStock(agreed, row.doubt.item.id, row.key)).status).toBe(
      "ask",
    );
  });

  test("a no lists the whole amount", () => {
    const short = rowFor("1 kg potatoes", answer(kitchen, row, false, STAMP.now));
    expect([short.status, rowText(short), shortText(short)]).toEqual([
      "short",
      "1 kg potatoes",
      "have 1, need 1 kg",
    ]);
  });

  test("a ticked amount is the least that was bought", () => {
    const bought = tickAll(recipeOf(["2 eggs"]), kitchenOf([]));
    const more = rowFor("4 eggs", bought);
    expect([rowText(more), questionText(more, NOW)]).toEqual([
      "2 eggs",
      "You have at least 2 eggs. Is there 4 in all?",
    ]);
    expect(rowFor("8 eggs", tickAll(recipeOf(["6 eggs"]), kitchenOf(["2 eggs"]))).status).toBe(
      "ask",
    );
  });
});
