import { readFileSync } from "node:fs";
import { canCook, createTally, packNeeds, tallyOf, toBuyRows } from "./index";
import { kitchenOf, NOW, recipeOf } from "./testing";

test("questions and tools count apart, and optional lines nowhere", () => {
  const recipe = recipeOf(
    ["6 eggs", "1 leek", "200 g pasta", "chives (optional)", "1 tsp salt"],
    ["wok"],
  );
  const tallyWith = (have: string[]) => createTally(kitchenOf(have), NOW)(packNeeds(recipe));
  expect(tallyWith(["2 eggs", "penne", "salt"])).toEqual({ toBuy: 2, questions: 1, tools: 1 });
  expect(canCook(tallyWith(["eggs", "leeks", "penne", "salt"]))).toBe(false);
  expect(canCook(tallyWith(["eggs", "leeks", "pasta", "salt"]))).toBe(true);
});

test.each(["pairs.jsonl", "amounts.jsonl"])(
  "packed needs tally as the recipe's own list does, over %s",
  (file) => {
    for (const line of readFileSync(new URL(`fixtures/${file}`, import.meta.url), "utf8")
      .trim()
      .split("\n")) {
      const { need, have } = JSON.parse(line);
      const [recipe, kitchen] = [recipeOf([need]), kitchenOf(have)];
      const rows = toBuyRows(recipe, kitchen, NOW);
      expect([need, createTally(kitchen, NOW)(packNeeds(recipe))]).toEqual([
        need,
        tallyOf(rows, rows),
      ]);
    }
  },
);
