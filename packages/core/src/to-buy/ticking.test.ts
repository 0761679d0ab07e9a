import fc from "fast-check";
import {
  editItem,
  formOf,
  itemFormSchema,
  itemText,
  type Kitchen,
  kitchenSchema,
  markNeeded,
  untick,
} from "../inventory";
import { answer, isOpen, linesOf, recipeSections, ticksFor, toBuyRows } from "./index";
import { kitchenOf, NOW, recipeOf, STAMP, stampAt, tickAll } from "./testing";

const shown = ({ items }: Kitchen) => items.map((item) => itemText(item));
const allRunOut = (kitchen: Kitchen) =>
  markNeeded(
    kitchen,
    kitchen.items.map(({ id }) => id),
    true,
  );
const restarted = (kitchen: Kitchen) => kitchenSchema.parse(JSON.parse(JSON.stringify(kitchen)));
const untickAll = (kitchen: Kitchen) =>
  untick(
    kitchen,
    kitchen.ticks.map(({ id }) => id),
  );
const statusOf = (line: string, kitchen: Kitchen) =>
  toBuyRows(recipeOf([line]), kitchen, NOW)[0].status;

test.each([
  ["4 eggs", "4 eggs", "eggs (4)"],
  ["1 potato", "1 kg potatoes", "potato (1 kg)"],
])("%s that ran out start from nothing", (held, line, item) => {
  expect(shown(tickAll(recipeOf([line]), allRunOut(kitchenOf([held]))))).toEqual([item]);
});

test.each([
  [["0.5 kg lentils"], ["750 g lentils"], ["lentils (750 g)"]],
  [["1 potato"], ["1 kg potatoes"], ["potato (1 + 1 kg)"]],
  [[], ["¼ tsp cayenne"], ["cayenne"]],
  [[], ["2 tbsp butter", "60 g butter"], ["butter (60 g + 2 tbsp)"]],
  [[], ["3 egg yolks"], ["eggs (3)"]],
  [["2 spring onions"], ["6 scallions"], ["spring onions (6)"]],
])("with %j, ticking %j stores %j", (have, lines, items) => {
  expect(shown(tickAll(recipeOf(lines), kitchenOf(have)))).toEqual(items);
});

test("a ticked spoonful stands for a jar: other spoonfuls are met, and a bottleful asks", () => {
  const kitchen = tickAll(recipeOf(["1 tsp cumin", "1 tbsp olive oil"]), kitchenOf([]));
  expect(
    ["3 tbsp cumin", "100 ml olive oil", "1 l olive oil"].map((line) => statusOf(line, kitchen)),
  ).toEqual(["have", "have", "ask"]);
});

test("a ticked pack keeps its size", () => {
  const kitchen = restarted(tickAll(recipeOf(["2 x 400 g tins chickpeas"]), kitchenOf([])));
  expect(
    ["800 g tinned chickpeas", "2 x 800 g tins chickpeas"].map((line) => statusOf(line, kitchen)),
  ).toEqual(["have", "ask"]);
});

describe("unticking", () => {
  const ticked = tickAll(recipeOf(["6 eggs"]), kitchenOf(["2 eggs"]));

  test("works after a restart, and only once", () => {
    const ids = ticked.ticks.map(({ id }) => id);
    expect(shown(untick(untick(restarted(ticked), ids), ids))).toEqual(["eggs (2)"]);
  });

  test("keeps what was added since", () => {
    expect(shown(untickAll(kitchenOf(["12 eggs"], ticked)))).toEqual(["eggs (14)"]);
  });

  test("leaves a count that the cook has typed since", () => {
    const [item] = ticked.items;
    const edit = itemFormSchema.parse({ ...formOf(item), quantity: "3" });
    expect(shown(untickAll(editItem(ticked, item.id, edit, stampAt(1).now)))).toEqual(["eggs (3)"]);
  });

  test("an earlier tick leaves a later one of the same food, and then nothing", () => {
    const both = tickAll(
      recipeOf(["1 l olive oil"]),
      tickAll(recipeOf(["1 tbsp olive oil"]), kitchenOf([])),
    );
    const later = untick(both, [both.ticks[0].id]);
    expect(shown(later)).toEqual(["olive oil (1 l)"]);
    expect(shown(untickAll(later))).toEqual([]);
  });
});

test("a tick stays where its row stood, and the row opens again under it if the recipe grows", () => {
  const recipe = recipeOf(["1 lemon", "6 eggs"], ["whisk"]);
  const kitchen = tickAll(recipe, kitchenOf(["2 eggs"]));
  const read = (source) =>
    recipeSections(linesOf(toBuyRows(source, kitchen, NOW), ticksFor(kitchen, recipe.id, NOW))).map(
      ({ title, lines }) => [
        title,
        ...lines.map(({ row, tick }) => (row ? row.name : `✓ ${tick.name}`)),
      ],
    );
  expect(read(recipe)).toEqual([
    [undefined, "✓ lemon"],
    ["Running short", "✓ eggs"],
    ["Tools", "✓ whisk"],
  ]);
  expect(read(recipeOf(["2 lemons"]))[0]).toEqual([undefined, "✓ lemon", "lemons"]);
  expect(ticksFor(kitchen, recipe.id, Date.parse(stampAt(3).now))).toEqual([]);
});

describe("for any recipe and kitchen", () => {
  // Few foods, so that lines and items often meet.
  const food = fc.constantFrom(
    ..."eggs,egg yolks,butter,Butter,margarine,scallions,spring onion,oil,olive oil,tomatoes,pepper,peppers,water,yuzu kosho,thyme,lemon juice,lemons".split(
      ",",
    ),
  );
  const amount = fc.oneof(
    fc.constant(""),
    fc
      .tuple(
        fc.constantFrom("0", "1/3", "0.5", "2", "2-3", "120", "453"),
        fc.constantFrom("", "g", "kg", "lb", "tsp", "cups", "tins", "packs (200 g)"),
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
      for (const row of toBuyRows(recipe, kitchen, NOW)) {
        if (row.status === "ask" && row.doubt.about === "kin")
          kitchen = answer(kitchen, row, agrees, STAMP.now);
      }
      const ids = kitchen.items.slice(0, 1).map(({ id }) => id);
      return {
        recipe,
        kitchen: markNeeded(kitchen, ids, hasRunOut),
        [fc.toStringMethod]: () => JSON.stringify([lines, items, agrees, hasRunOut]),
      };
    });
  const RUNS = { seed: 4, numRuns: 300 };

  test("ticking all empties the list, also after a restart", () => {
    fc.assert(
      fc.property(world, ({ recipe, kitchen }) => {
        const after = tickAll(recipe, kitchen);
        expect(toBuyRows(recipe, after, NOW).filter(isOpen)).toEqual([]);
        expect(toBuyRows(recipe, restarted(after), NOW).filter(isOpen)).toEqual([]);
      }),
      RUNS,
    );
  });

  test("unticking in any order restores the kitchen", () => {
    fc.assert(
      fc.property(world, fc.infiniteStream(fc.nat()), ({ recipe, kitchen }, picks) => {
        let left = restarted(tickAll(recipe, kitchen));
        while (left.ticks.length > 0)
          left = untick(left, [left.ticks[picks.next().value % left.ticks.length].id]);
        expect(left).toEqual(kitchen);
      }),
      RUNS,
    );
  });

  test("adding an item never makes another missing", () => {
    const missing = (recipe, kitchen: Kitchen) =>
      toBuyRows(recipe, kitchen, NOW)
        .filter(({ status }) => status === "missing")
        .map(({ key }) => key);
    fc.assert(
      fc.property(
        world,
        item.filter((text) => !text.startsWith("0 ")),
        ({ recipe, kitchen }, added) => {
          expect(missing(recipe, kitchen)).toEqual(
            expect.arrayContaining(missing(recipe, kitchenOf([added], kitchen))),
          );
        },
      ),
      RUNS,
    );
  });
});
