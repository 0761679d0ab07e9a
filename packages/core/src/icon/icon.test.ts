import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { wordsOf } from "../foods";
import { DISHES } from "../foods/language/tables/dishes";
import { VISIBLE_FOODS } from "../foods/language/tables/visible-foods";
import { buildBody, sortText } from "../sorting";
import { drawIcon, garnishesOf } from ".";
import { findLooks } from "./garnishes";
import { lookOf } from "./looks";
import { readDish } from "./read-dish";

const read = (title: string, garnishes: string[] = []) => readDish({ title, garnishes });
const shapeOf = (food: string) => findLooks(food)[0].shape;
const DISH_ROWS = Object.values(DISHES);
const DISH_PHRASES = DISH_ROWS.flatMap(([names]) => names.split(", "));
const FOOD_PHRASES = Object.values(VISIBLE_FOODS).flatMap((names) => names.split(", "));

/** Our own elements, whose attributes hold only numbers, paths and colours. No text between them. */
const ONLY_SHAPES =
  /^<svg xmlns="http:\/\/www.w3.org\/2000\/svg"(?: \w+="[\d ]+")+>(?:<(?:g|path|circle|ellipse|rect)(?: [a-z-]+="[\w #.()-]+")+\/?>|<\/g>)+<\/svg>$/;

describe("the form", () => {
  test.each([
    ["Tomato Soup", "soup"],
    ["Chicken noodle soup", "chunkySoup"],
    ["Taco salad with rice", "salad"],
    ["Chocolate chip cookies", "cookies"],
    ["Thai fish cakes", "patties"],
    ["Carrot cake", "cakeSlice"],
    ["Crème brûlée", "moulded"],
    ["Shepherd's pie", "casserole"],
    ["Mac & cheese", "shortPasta"],
    ["Beef stir-fry", "stirFry"],
    ["Eggs on toast", "toast"],
    ["Tofu with peanut sauce", "heap"],
    ["Grandma's special (a stew)", "pot"],
    ["Grandma's special", "cloche"],
    ["麻婆豆腐", "cloche"],
  ])("%s is drawn as %s", (title, form) => {
    expect(read(title).kind.form.name).toBe(form);
  });

  test("a way of cooking does not outrank the food", () => {
    expect(read("Baked salmon").kind).toBe(read("Salmon").kind);
  });
});

describe("the foods", () => {
  test("the title colours a soup, and puts its food beside the bowl", () => {
    expect(read("Pea soup").colour).not.toBe(read("Tomato soup").colour);
    expect(read("Tomato soup").emblem).toBe(shapeOf("tomato"));
  });

  test("garnishes take the place of what is usual", () => {
    const { pieces, sprinkles } = read("Pizza", ["mushrooms", "ham", "fresh thyme"]);
    expect(pieces).toEqual([shapeOf("mushroom"), shapeOf("ham")]);
    expect(sprinkles).toEqual([shapeOf("thyme")]);
  });

  test.each(["Chickpea tagine", "Vegan pizza", "Bean chilli", "Leek quiche"])(
    "%s gets no meat",
    (title) => {
      const meats = Object.keys(VISIBLE_FOODS)
        .map(lookOf)
        .flatMap((look) => (look.role === "meat" ? [look.shape] : []));
      expect(read(title).pieces.filter((piece) => meats.includes(piece))).toEqual([]);
    },
  );

  test("a recipe's garnishes are what can be seen, the last step's first", () => {
    const text = `Soup
Ingredients:
2 carrots
1 l chicken stock
2 tbsp olive oil
1 onion
black pepper
5 g chives
Steps:
1. Simmer the carrots and onion in the stock with the oil and pepper.
2. Scatter with the chives.`;
    const body = buildBody(sortText(text), { title: "Soup" }, randomUUID);
    expect(garnishesOf(body)).toEqual(["chives", "carrots"]);
  });
});

describe("the tables", () => {
  test.each([
    ["dishes", DISH_PHRASES],
    ["foods", FOOD_PHRASES],
  ])("no phrase among the %s hides another, or is too long to be found", (_, phrases) => {
    const keys = phrases.map((phrase) => wordsOf(phrase).join(" "));
    expect(keys.filter((key, place) => keys.indexOf(key) !== place)).toEqual([]);
    expect(keys.filter((key) => key.split(" ").length > 3)).toEqual([]);
  });

  test("every usual food is one that can be drawn", () => {
    const usual = DISH_ROWS.flatMap(([, foods]) => foods.split(", ").filter(Boolean));
    expect(usual.filter((food) => !findLooks(food)[0]?.shape)).toEqual([]);
  });
});

describe("the picture", () => {
  test("every dish draws as plain shapes, and each kind differs from the rest", () => {
    for (const title of DISH_PHRASES) {
      expect(drawIcon({ title, garnishes: [] })).toMatch(ONLY_SHAPES);
    }
    const kinds = DISH_ROWS.map(([words]) =>
      drawIcon({ title: words.split(", ")[0], garnishes: [] }),
    );
    expect(new Set(kinds).size).toBe(kinds.length);
  });

  test("markup in a title or a garnish never reaches it", () => {
    const markup = `"/><script>alert(1)</script><image href="x"/>`;
    const svg = drawIcon({ title: `Soup ${markup}`, garnishes: [`basil ${markup}`] });
    expect(svg).toMatch(ONLY_SHAPES);
    expect(svg).not.toMatch(/script|alert|href/);
  });

  test("any words give plain shapes, and the same ones each time", () => {
    const word = fc.oneof(
      fc.constantFrom(...DISH_PHRASES, ...FOOD_PHRASES, "with", "constructor"),
      fc.string({ unit: "binary" }),
    );
    const text = fc.array(word, { maxLength: 5 }).map((words) => words.join(" "));
    fc.assert(
      fc.property(text, fc.array(text), (title, garnishes) => {
        const svg = drawIcon({ title, garnishes });
        expect(svg).toMatch(ONLY_SHAPES);
        expect(svg).not.toMatch(/NaN|undefined|Infinity/);
        expect(drawIcon({ title, garnishes })).toBe(svg);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
