import { isRunOut, itemText, lotsText, undoChange } from "../inventory";
import { confirmUses, toBuyRows, usesOf } from "./index";
import { kitchenOf, NOW, recipeOf, tickAll } from "./testing";

const offered = (lines, kitchen) =>
  usesOf(recipeOf(lines), kitchen)
    .filter(({ isOffered }) => isOffered)
    .map(
      ({ item, left, startsTicked }) =>
        `${startsTicked ? "✓" : "·"} ${item.name} ${left ? lotsText(left) : "all"}`,
    );

const cook = (lines, kitchen) => {
  const uses = usesOf(recipeOf(lines), kitchen);
  const ticked = uses.filter((use) => use.isOffered && use.startsTicked);
  return confirmUses(kitchen, uses, new Set(ticked.map(({ item }) => item.id)));
};
const shown = ({ items }) =>
  items.map((item) => (isRunOut(item) ? `no ${item.name}` : itemText(item)));

test.each([
  [["2 eggs", "2 egg yolks"], "6 eggs", ["✓ eggs 2"]],
  [["300 g pasta"], "1 pack (500 g) pasta", ["✓ pasta 200 g"]],
  [["1 tin (400 g) chickpeas"], "2 x 400 g tins chickpeas", ["✓ chickpeas 1 tin (400 g)"]],
  [["300 ml milk"], "1 l milk", ["✓ milk 700 ml"]],
  [["200 g spinach"], "spinach", ["✓ spinach all"]],
  [["1 tbsp milk"], "milk", ["· milk all"]],
  [["200 g rice"], "rice", ["· rice all"]],
  [["200 g potatoes"], "8 potatoes", ["· potatoes all"]],
  [["1 tsp salt"], "salt", []],
  [["200 g flour"], "1 kg flour", []],
  [["1 leek"], "rice", []],
])("cooking %j from %s offers %j", (lines, have, rows) => {
  expect(offered(lines, kitchenOf([have]))).toEqual(rows);
});

test("confirming deducts what is ticked, and Undo gives it back with its ticks", () => {
  const lines = ["4 eggs", "200 g spinach", "1 lemon", "300 g rice", "1 tsp salt"];
  const before = tickAll(recipeOf(lines), kitchenOf(["6 eggs", "salt"]));
  const after = cook(lines, before);
  expect([shown(after), after.ticks]).toEqual([
    ["eggs (2)", "salt", "no spinach", "no lemon", "rice (300 g)"],
    [],
  ]);
  expect(undoChange(after, before, after)).toEqual(before);
});

test("what was cooked with and not deducted keeps its figure, and asks once it may be short", () => {
  const once = cook(["400 g flour"], kitchenOf(["1 kg flour"]));
  const twice = cook(["400 g flour"], once);
  expect(shown(twice)).toEqual(["flour (1 kg)"]);
  const statusIn = (kitchen) => toBuyRows(recipeOf(["400 g flour"]), kitchen, NOW)[0].status;
  expect([once, twice].map(statusIn)).toEqual(["have", "ask"]);
});
