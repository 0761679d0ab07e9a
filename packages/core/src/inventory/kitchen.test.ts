import { readFileSync } from "node:fs";
import { LIMITS } from "../schemas";
import { toBuyRows } from "../to-buy";
import { kitchenOf, recipeOf, STAMP } from "../to-buy/testing";
import {
  addEntries,
  additionsText,
  editItem,
  formOf,
  type ItemForm,
  itemFormSchema,
  itemText,
  KITCHEN_VERSION,
  type Kitchen,
  type KitchenItem,
  kitchenSchema,
  readEntries,
  removeItem,
  restoreItem,
  searchItems,
  takeBack,
  untick,
} from "./index";

const shown = ({ items }: Kitchen) => items.map((item) => itemText(item));
const first = ({ items }: Kitchen) => items[0] as KitchenItem;
const edit = (kitchen: Kitchen, change: Partial<ItemForm>) => {
  const form = itemFormSchema.parse({ ...formOf(first(kitchen)), ...change });
  return editItem(kitchen, first(kitchen).id, form, "2027-02-01T00:00:00.000Z");
};

describe("adding", () => {
  test.each([
    ["2 peach", "3 peaches", "peach (5)", "You now have peach (5)"],
    ["1 kg rice", "250 g Rice", "rice (1.25 kg)", "You now have rice (1.25 kg)"],
    ["eggs", "6 eggs", "eggs (6)", "You now have eggs (6)"],
    ["6 eggs", "eggs", "eggs (6)", "You already have eggs (6)"],
    [
      "300 g onions",
      "2 onions",
      "onions (300 g + 2)",
      "The units differ, so onions is kept as 300 g + 2.",
    ],
    ["6 eggs", "0 eggs", "eggs (0)", "Marked eggs as run out"],
  ])("%s and %s are one item", (held, typed, item, message) => {
    const { kitchen, additions } = addEntries(
      kitchenOf([held]),
      readEntries(typed),
      "typed",
      STAMP,
    );
    expect(shown(kitchen)).toEqual([item]);
    expect(additionsText(additions)).toBe(message);
  });

  test("a whole list can be taken back, duplicates and all", () => {
    const start = kitchenOf(["2 eggs"]);
    const added = addEntries(start, readEntries("4 eggs\n1 lime\n2 limes"), "typed", STAMP);
    expect(shown(added.kitchen)).toEqual(["eggs (6)", "lime (3)"]);
    expect(takeBack(added.kitchen, added.additions)).toEqual(start);
  });

  test("a corrected kind holds when the item is typed again", () => {
    const corrected = edit(kitchenOf(["spider"]), { kind: "tool" });
    expect(kitchenOf(["Spider"], corrected).items).toMatchObject([{ kind: "tool" }]);
  });

  test("a kitchen refuses to grow past its limit", () => {
    const entries = Array.from({ length: LIMITS.kitchenItems + 1 }, (_, at) => ({
      name: `jar${at}`,
      kind: "ingredient" as const,
    }));
    expect(() => addEntries(kitchenOf([]), entries, "typed", STAMP)).toThrow("Delete some first");
  });
});

describe("editing", () => {
  test.each([
    ["1 1/2", 1.5],
    ["0,5", 0.5],
    ["", undefined],
  ])("the quantity %j", (quantity, read) => {
    expect(first(edit(kitchenOf(["2 kg rice"]), { quantity })).quantity).toBe(read);
  });

  test.each(["-1", "lots", "2-3", "1e9"])("%s is no quantity", (quantity) => {
    expect(() => edit(kitchenOf(["rice"]), { quantity })).toThrow("Use a number");
  });

  test("a new name is matched from then on, and merges with its twin", () => {
    expect(shown(edit(kitchenOf(["2 lemmons", "3 lemons"]), { name: "lemon" }))).toEqual([
      "lemons (5)",
    ]);
  });

  test("a merge loses no quantity", () => {
    const kitchen = kitchenOf(["2 onyons", "300 g onions"]);
    expect(shown(edit(kitchen, { name: "onions" }))).toEqual(["onions (300 g + 2)"]);
  });

  test("undoing a delete merges with what was added since", () => {
    const start = kitchenOf(["2 eggs"]);
    const since = kitchenOf(["3 eggs"], removeItem(start, first(start).id));
    expect(shown(restoreItem(since, first(start)))).toEqual(["eggs (5)"]);
  });
});

test.each([
  ["JALAP", ["Jalapeños"]],
  ["onions", ["spring onion"]],
  ["scallion", ["spring onion"]],
  ["large", ["large eggs"]],
  ["tofu", []],
])("searching for %s", (query, names) => {
  const { items } = kitchenOf(["Jalapeños", "spring onion", "large eggs"]);
  expect(searchItems(items, query).map(({ name }) => name)).toEqual(names);
});

test("a kitchen stored as version 1 opens, with its keys renewed by today's rules", () => {
  const stored = readFileSync(new URL("fixtures/kitchen-v1.json", import.meta.url), "utf8");
  const { version, value } = JSON.parse(stored);
  expect(version).toBe(KITCHEN_VERSION);
  const kitchen = kitchenSchema.parse(value);
  const storedFields = value.items.map(({ normName, foodKey, ...fields }) => fields);
  expect(kitchen).toMatchObject({
    items: storedFields,
    answers: [{ need: "scallions", use: true }],
  });
  const recipe = recipeOf(["3 green chillies", "1 tsp cumin", "2 scallions"], ["Wok"]);
  expect(toBuyRows(recipe, kitchen).map(({ status }) => status)).toEqual([
    "short",
    "missing",
    "have",
    "have",
  ]);
});

test("stored ticks open, and can be undone", () => {
  const stored = readFileSync(new URL("fixtures/kitchen-v1-ticked.json", import.meta.url), "utf8");
  const kitchen = kitchenSchema.parse(JSON.parse(stored).value);
  expect(shown(kitchen)).toEqual(["eggs (6)", "cumin"]);
  expect(
    shown(
      untick(
        kitchen,
        kitchen.ticks.map(({ id }) => id),
      ),
    ),
  ).toEqual(["eggs (2)"]);
});
