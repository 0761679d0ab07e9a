import fc from "fast-check";
import { DAY_MS, EMPTY_KITCHEN, isOld, isRunOut, kitchenSchema, untick } from "../inventory";
import { scaleBody } from "../scaling";
import { answer, buy, confirmUses, isOpen, needsOf, toBuyRows, usesOf } from "../to-buy";
import { kitchenOf, NOW, recipeOf, stampAt } from "../to-buy/testing";
import {
  EMPTY_LIST,
  kitchenAfterShopping,
  listAfterShopping,
  listRecipe,
  listRows,
  listSchema,
  removeRecipes,
  tickOnList,
  ticksOnList,
} from "./index";

/** What is true of each food, in grams, whatever the app's tables guess. */
const FOODS = {
  egg: { one: 58, pack: 6 * 58, keeps: 30, typed: ["6 eggs", 6 * 58] },
  spinach: { pack: 200, cup: 32, keeps: 5, typed: ["1 bag (200 g) spinach", 200] },
  potato: { one: 130, pack: 1, keeps: 30, typed: ["3 potatoes", 3 * 130] },
  rice: { pack: 500, cup: 200, typed: ["2 x 500 g rice", 1000] },
  flour: { pack: 1000, cup: 130, typed: ["1 kg flour", 1000] },
  milk: { pack: 515, ml: 1.03, cup: 244, keeps: 7, typed: ["1 l milk", 1030] },
  onion: { one: 15, pack: 8 * 15, keeps: 10, typed: ["5 scallions", 5 * 15] },
};
const RECIPES = [
  ["2 eggs", "250 g spinach", "2 spring onions"],
  ["4 eggs", "1 cup milk", "2 cups flour"],
  ["1 kg potatoes", "200 ml milk", "3 scallions"],
  ["300 g rice", "150 g spinach", "1 egg"],
  ["2 potatoes", "1 cup rice", "2 cups spinach", "400 g flour"],
];

const foodOf = (name) => Object.keys(FOODS).find((food) => name.includes(food)) ?? "onion";
const gramsOf = (food, lots) =>
  lots.reduce((sum, { quantity, unit = "one" }) => {
    const sizes = { g: 1, kg: 1000, ...FOODS[food], l: 1000 * FOODS[food].ml };
    return sum + quantity * (sizes[unit] ?? sizes[unit.replace(/s$/, "")]);
  }, 0);
const restored = (schema, value) => schema.parse(JSON.parse(JSON.stringify(value)));

/** A cook who answers truly, a real cupboard, and the app. */
const createHousehold = () => {
  let [kitchen, list, day] = [EMPTY_KITCHEN, EMPTY_LIST, 0];
  const recipes = RECIPES.map((lines) => ({
    ...recipeOf(lines),
    title: "Dish",
    servings: 2,
    steps: [],
  }));
  /** Oldest first. */
  let batches = [];
  const spoiled = new Set();

  const now = () => NOW + day * DAY_MS;
  const held = (food) =>
    batches.reduce((sum, batch) => sum + (batch.food === food ? batch.grams : 0), 0);
  const isThere = ({ name, amounts }) =>
    held(foodOf(name)) >= gramsOf(foodOf(name), amounts) * 0.99;
  const listed = () => recipes.filter(({ id }) => list.recipes.some((other) => other.id === id));
  const onList = () => listRows(list, listed(), kitchen, now());
  const pick = (all, at) => all[at % all.length];

  /** What the cook calls gone, or has bought anew for being old, is thrown out. */
  const change = (next) => {
    for (const item of next.items) {
      const before = kitchen.items.find(({ id }) => id === item.id);
      const isRenewed = before && isOld(before, now()) && item.stockedAt !== before.stockedAt;
      if (
        isRunOut(item) &&
        !next.items.some((other) => foodOf(other.name) === foodOf(item.name) && !isRunOut(other))
      ) {
        batches = batches.filter(({ food }) => food !== foodOf(item.name));
      }
      if (isRenewed || isRunOut(item)) spoiled.delete(item.id);
    }
    kitchen = next;
  };

  const tick = (row, next) => {
    if (!row) return;
    const food = foodOf(row.name);
    change(next(row));
    const { id, amounts } = kitchen.ticks.at(-1);
    const { pack } = FOODS[food];
    batches.push({ food, id, day, grams: Math.ceil(gramsOf(food, amounts) / pack) * pack });
  };

  const reply = (row) => {
    if (!row) return;
    const { about, item } = row.doubt;
    const yes = about === "age" ? !spoiled.has(item.id) : isThere(row);
    // What the cook vouches for keeps: no app could know otherwise.
    for (const batch of batches) if (yes && batch.food === foodOf(row.name)) batch.day = Infinity;
    change(answer(kitchen, row, yes, stampAt(day).now));
  };

  const acts = {
    list: (at) => (list = listRecipe(list, pick(recipes, at))),
    scale: (at) => (recipes[at % recipes.length] = scaleBody(pick(recipes, at), 1 + (at % 7))),
    type: (at) => {
      const [food, { typed }] = pick(Object.entries(FOODS), at);
      change(kitchenOf([typed[0]], kitchen, stampAt(day)));
      batches.push({ food, day, grams: typed[1] });
    },
    tickOnList: (at) =>
      tick(pick(onList().filter(isOpen), at), (row) =>
        tickOnList(kitchen, list, row, stampAt(day)),
      ),
    shopFor: (at) => {
      for (const row of toBuyRows(pick(recipes, at), kitchen, now()).filter(isOpen)) {
        tick(row, () => buy(kitchen, [row], false, stampAt(day)));
      }
    },
    untick: (at) => {
      const { id } = pick(kitchen.ticks, at) ?? {};
      if (!id) return;
      batches = batches.filter((batch) => batch.id !== id);
      kitchen = untick(kitchen, [id]);
      // An old item may be back, though it was thrown out.
      for (const item of kitchen.items) if (isOld(item, now())) spoiled.add(item.id);
    },
    answerOnList: (at) =>
      reply(
        pick(
          onList().filter(({ status }) => status === "ask"),
          at,
        ),
      ),
    answer: (at) =>
      reply(toBuyRows(pick(recipes, at), kitchen, now()).find(({ status }) => status === "ask")),
    finish: () => {
      const ticks = ticksOnList(list, kitchen, now());
      list = listAfterShopping(
        list,
        onList(),
        ticks,
        recipes.map(({ id }) => id),
      );
      kitchen = kitchenAfterShopping(kitchen, ticks);
    },
    cook: (at) => {
      const recipe = pick(recipes, at);
      if (!needsOf(recipe).every(isThere)) return;
      for (const { name, amounts } of needsOf(recipe)) {
        let grams = gramsOf(foodOf(name), amounts);
        for (const batch of batches.filter(({ food }) => food === foodOf(name))) {
          const taken = Math.min(grams, batch.grams);
          [batch.grams, grams] = [batch.grams - taken, grams - taken];
        }
      }
      const uses = usesOf(recipe, kitchen);
      // Some cooks take the dialog as it comes, and some untick it all.
      const ticked = uses.filter((use) => at % 3 > 0 && use.isOffered && use.startsTicked);
      change(confirmUses(kitchen, uses, new Set(ticked.map(({ item }) => item.id))));
      list = removeRecipes(list, [recipe.id]);
      tally.cooked++;
    },
    wait: (at) => {
      day += 1 + (at % 3);
      const isOff = (batch) => day - batch.day > (FOODS[batch.food].keeps ?? Infinity);
      for (const { food } of batches.filter((batch) => isOff(batch) && batch.grams > 0)) {
        for (const item of kitchen.items) if (foodOf(item.name) === food) spoiled.add(item.id);
      }
      batches = batches.filter((batch) => !isOff(batch));
    },
    restart: () =>
      ([kitchen, list] = [restored(kitchenSchema, kitchen), restored(listSchema, list)]),
  };

  const hiddenLacks = () => {
    const met = [onList(), ...recipes.map((recipe) => toBuyRows(recipe, kitchen, now()))]
      .flat()
      .filter((row) => !isOpen(row));
    tally.met += met.length;
    return met
      .filter((row) => !isThere(row))
      .map(({ name, amounts, matches }) => ({ name, amounts, held: held(foodOf(name)), matches }));
  };
  return { acts, hiddenLacks };
};

const tally = { cooked: 0, met: 0 };

test("through weeks of shopping and cooking, no list hides what the cupboard lacks", () => {
  const act = fc.tuple(
    fc.constantFrom(...Object.keys(createHousehold().acts), "cook", "shopFor"),
    fc.nat(34),
  );
  fc.assert(
    fc.property(fc.array(act, { maxLength: 120, size: "max" }), (story) => {
      const { acts, hiddenLacks } = createHousehold();
      for (const [name, at] of story) {
        acts[name](at);
        expect(hiddenLacks()).toEqual([]);
      }
    }),
    { seed: 13, numRuns: 30 },
  );
  // A list that hid nothing at all, or a cook who never cooked, would pass too.
  expect(tally.cooked).toBeGreaterThan(30);
  expect(tally.met).toBeGreaterThan(5_000);
});
