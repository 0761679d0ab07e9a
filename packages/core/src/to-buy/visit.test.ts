import fc from "fast-check";
import {
  editItem,
  formOf,
  itemFormSchema,
  itemText,
  type Kitchen,
  type KitchenItem,
  keptText,
  kitchenSchema,
  markNeeded,
  rememberAnswer,
} from "../inventory";
import { isOpen, NEW_VISIT, placeRows, tickRows, toBuyRows, untickRows } from "./index";
import type { NeedSource } from "./needs";
import { kitchenOf, recipeOf, STAMP } from "./testing";

const shown = ({ items }: Kitchen) => items.map((item) => itemText(item));
const keysOf = (recipe: NeedSource, kitchen: Kitchen) =>
  toBuyRows(recipe, kitchen).map(({ key }) => key);
const tickAll = (recipe: NeedSource, kitchen: Kitchen) =>
  tickRows({ kitchen, visit: NEW_VISIT }, recipe, keysOf(recipe, kitchen), STAMP);
const allRunOut = (kitchen: Kitchen) =>
  markNeeded(
    kitchen,
    kitchen.items.map(({ id }) => id),
    true,
  );

test("bought lentils join the stock", () => {
  const { kitchen } = tickAll(
    recipeOf(["250 g lentils"]),
    allRunOut(kitchenOf(["0.5 kg lentils"])),
  );
  expect(shown(kitchen)).toEqual(["lentils (750 g)"]);
});

test("two onions are never added to 300 g, and the cook is told", () => {
  const { kitchen, ticks } = tickAll(
    recipeOf(["2 onions"]),
    allRunOut(kitchenOf(["300 g onions"])),
  );
  expect(shown(kitchen)).toEqual(["onions (300 g)"]);
  expect(keptText(ticks.map(({ addition }) => addition))).toBe(
    "The units differ, so onions stays at 300 g.",
  );
});

test("a ticked spoonful stands for a jar, so it never runs short", () => {
  const { kitchen } = tickAll(recipeOf(["1 tsp cumin"]), kitchenOf([]));
  expect(toBuyRows(recipeOf(["3 tbsp cumin"]), kitchen)).toMatchObject([{ status: "have" }]);
});

test("ticking twice adds once, and unticking twice takes back once", () => {
  const recipe = recipeOf(["6 eggs"]);
  const once = tickAll(recipe, kitchenOf(["2 eggs"]));
  const twice = tickRows(once, recipe, keysOf(recipe, once.kitchen), STAMP);
  expect(shown(twice.kitchen)).toEqual(["eggs (6)"]);
  expect(shown(untickRows(untickRows(twice, once.ticks), once.ticks).kitchen)).toEqual([
    "eggs (2)",
  ]);
});

describe("unticking after the item has changed", () => {
  const ticked = tickAll(recipeOf(["6 eggs"]), kitchenOf(["2 eggs"]));
  const untickFrom = (kitchen: Kitchen) =>
    shown(untickRows({ ...ticked, kitchen }, ticked.ticks).kitchen);

  test("keeps what was added since", () => {
    expect(untickFrom(kitchenOf(["12 eggs"], ticked.kitchen))).toEqual(["eggs (14)"]);
  });

  test("leaves a count that the cook has typed since", () => {
    const item = ticked.kitchen.items[0] as KitchenItem;
    const edit = itemFormSchema.parse({ ...formOf(item), quantity: "3" });
    expect(untickFrom(editItem(ticked.kitchen, item.id, edit, "2027-02-01T00:00:00.000Z"))).toEqual(
      ["eggs (3)"],
    );
  });
});

test("settled rows keep their place for the visit, and open again if the recipe grows", () => {
  const recipe = recipeOf(["80 g butter", "butter or lard", "6 eggs"]);
  const start = kitchenOf(["2 eggs"]);
  const [butter = "", , eggs = ""] = keysOf(recipe, start);
  const { kitchen, visit } = tickRows(
    { kitchen: start, visit: NEW_VISIT },
    recipe,
    [butter, eggs],
    STAMP,
  );
  const places = (source: NeedSource, during = visit) =>
    placeRows(toBuyRows(source, kitchen), during).map(
      ({ section, tick }) => `${section}${tick ? " ticked" : ""}`,
    );

  expect(places(recipe)).toEqual(["ingredients ticked", "ingredients", "short ticked"]);
  expect(places(recipeOf(["12 eggs"]))).toEqual(["short"]);
  expect(places(recipe, NEW_VISIT)).toEqual(["kitchen", "kitchen", "kitchen"]);
});

describe("for any recipe and kitchen", () => {
  // Few foods, so that lines and items often meet.
  const food = fc.constantFrom(
    "eggs",
    "egg yolks",
    "butter",
    "Butter",
    "margarine",
    "scallions",
    "spring onion",
    "oil",
    "olive oil",
    "tomatoes",
    "pepper",
    "peppers",
    "water",
    "yuzu kosho",
  );
  const amount = fc.oneof(
    fc.constant(""),
    fc
      .tuple(
        fc.constantFrom("0", "1/3", "0.5", "2", "2-3", "120", "453"),
        fc.constantFrom("", "g", "kg", "lb", "tsp", "cups", "tins"),
      )
      .map((parts) => parts.join(" ")),
  );
  const item = fc.tuple(amount, food).map((parts) => parts.join(" "));
  const line = fc.oneof(
    item,
    item,
    fc.constantFrom("70 g butter or margarine", "2 tbsp oil or butter"),
  );
  const tools = fc.subarray(["wok", "skillet", "frying pan"]);
  const world = fc
    .tuple(
      fc.array(line, { maxLength: 8 }),
      tools,
      fc.array(item, { maxLength: 6 }),
      tools,
      fc.boolean(),
      fc.boolean(),
    )
    .map(([lines, needed, items, owned, agrees, hasRunOut]) => {
      const recipe = recipeOf(lines, needed);
      let kitchen = kitchenOf([...items, ...owned]);
      for (const row of toBuyRows(recipe, kitchen)) {
        if (row.status === "missing" && row.offer)
          kitchen = rememberAnswer(kitchen, row.offer.question, agrees);
      }
      const ids = kitchen.items.slice(0, 1).map(({ id }) => id);
      return { recipe, kitchen: markNeeded(kitchen, ids, hasRunOut) };
    });
  const RUNS = { seed: 4, numRuns: 500 };

  test("ticking all empties the list, also after a restart", () => {
    fc.assert(
      fc.property(world, ({ recipe, kitchen }) => {
        const after = tickAll(recipe, kitchen).kitchen;
        const restarted = kitchenSchema.parse(JSON.parse(JSON.stringify(after)));
        expect(toBuyRows(recipe, after).filter(isOpen)).toEqual([]);
        expect(toBuyRows(recipe, restarted).filter(isOpen)).toEqual([]);
      }),
      RUNS,
    );
  });

  test("ticking, then unticking, restores the kitchen", () => {
    fc.assert(
      fc.property(world, fc.nat(), ({ recipe, kitchen }, pick) => {
        const keys = keysOf(recipe, kitchen);
        for (const chosen of [keys, keys.filter((_, at) => at === pick % keys.length)]) {
          const ticked = tickRows({ kitchen, visit: NEW_VISIT }, recipe, chosen, STAMP);
          expect(untickRows(ticked, ticked.ticks).kitchen).toEqual(kitchen);
        }
      }),
      RUNS,
    );
  });

  test("adding an item never makes another missing", () => {
    const missing = (recipe: NeedSource, kitchen: Kitchen) =>
      toBuyRows(recipe, kitchen)
        .filter(({ status }) => status === "missing")
        .map(({ key }) => key);
    fc.assert(
      fc.property(world, item, ({ recipe, kitchen }, added) => {
        expect(missing(recipe, kitchen)).toEqual(
          expect.arrayContaining(missing(recipe, kitchenOf([added], kitchen))),
        );
      }),
      RUNS,
    );
  });
});
