import { normName } from "@recipe-writer/core/foods";
import { cardFoods } from "./card-foods";

test("a needed food that is in the kitchen, ticked or not, is not to buy", () => {
  const card = { uses: ["spinach"], needs: ["egg", "feta"] };
  expect(cardFoods(card, new Set(["Eggs", "spinach"].map(normName)))).toEqual({
    have: ["spinach", "egg"],
    toBuy: ["feta"],
  });
});
