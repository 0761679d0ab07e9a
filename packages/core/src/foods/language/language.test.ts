import * as fc from "fast-check";
import { allFoods } from "../vocabulary";
import {
  ALL_DESCRIPTORS,
  ALL_VERBS,
  isGrease,
  isPoured,
  plural,
  readVerb,
  singular,
  tagSentence,
  tagsOf,
  takesIn,
} from ".";

const textsOf = (kind, text) => tagsOf(tagSentence(text), kind).map((tag) => tag.text);

test.each([
  ["Cream the butter, then add the milk and cream.", ["Cream", "add"]],
  ["Brown the beef with the brown sugar.", ["Brown"]],
  ["In a small bowl whisk together the eggs.", ["whisk"]],
  ["Meanwhile, toast bread and grill for 5 minutes.", ["toast", "grill"]],
  ["Bring to the boil over high heat.", ["Bring", "boil"]],
  ["Stir-fry the cooked rice, stirring often.", ["Stir-fry", "stirring"]],
  ["Keep the cooking liquid, and set aside.", ["Keep", "set aside"]],
  ["Add the stock and warm milk.", ["Add"]],
])("the verbs of %j are %j", (text, verbs) => {
  expect(textsOf("verb", text)).toEqual(verbs);
});

test("a verb knows its method, its object and whether it is negated", () => {
  expect(
    tagsOf(tagSentence("Fry 200 g of the chopped onion, but do not boil."), "verb"),
  ).toMatchObject([
    { verb: { method: "fry" }, object: { name: "onion" }, isNegated: false },
    { verb: { method: "boil" }, isNegated: true },
  ]);
});

test("numbers are told apart", () => {
  const text =
    "Put 2 x 400 g tins of beans and a tablespoon of oil in a 2 litre dish, and bake at gas mark 6 (200℃) for 1 hour 10 minutes, turning 3 times.";
  expect(["amount", "size", "heat", "time", "number"].map((kind) => textsOf(kind, text))).toEqual([
    ["2 x 400 g tins", "a tablespoon"],
    ["2 litre"],
    ["gas mark 6", "200℃"],
    ["1 hour 10 minutes"],
    ["3"],
  ]);
});

test.each([
  ["gas 4", 177],
  ["Heat the oven to 350.", 177],
  ["180 degrees", 180],
  ["160 fan", 160],
  ["425ºf", 218],
])("%s is about %i°C", (text, celsius) => {
  expect(tagsOf(tagSentence(text), "heat")).toMatchObject([{ celsius }]);
});

test("a unit is not also a food or a tool", () => {
  expect(textsOf("food", "Add 2 cloves garlic, 3 cloves and 1 tsp five spice.")).toEqual([
    "garlic",
    "cloves",
    "five spice",
  ]);
  expect(textsOf("tool", "Use 1 stick blender and 2 sheet pans.")).toEqual([
    "stick blender",
    "sheet pans",
  ]);
});

test("tags are in order, never overlap, and leave out no word", () => {
  const words =
    `2 ½ 1/2 0,5 1-2 x g cups tin 180C gas mark min a half the of and or , . ( ) - stir fry
    cream butter peanut chopped bone in pan each quorb 鸡蛋`.split(/\s+/);
  const text = fc.array(fc.constantFrom(...words), { maxLength: 14 }).map((all) => all.join(" "));
  fc.assert(
    fc.property(text, (sentence) => {
      let end = 0;
      let gaps = "";
      for (const tag of tagSentence(sentence)) {
        expect(tag.start).toBeGreaterThanOrEqual(end);
        expect(tag.text).toBe(sentence.slice(tag.start, tag.end));
        gaps += sentence.slice(end, tag.start);
        end = tag.end;
      }
      expect(gaps + sentence.slice(end)).not.toMatch(/[\p{L}\d]/u);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe("the tables", () => {
  test.each([
    ["verb", ALL_VERBS],
    ["descriptor", ALL_DESCRIPTORS],
  ])("hold each %s once", (_, entries) => {
    const words = entries.map(({ word }) => word);
    expect(words.filter((word, at) => words.indexOf(word) !== at)).toEqual([]);
  });

  test("say what each verb does, and by what method if it heats", () => {
    const isWhole = ({ does, method }) =>
      does.length > 0 && does.includes("heats") === Boolean(method);
    expect(ALL_VERBS.filter((verb) => !isWhole(verb))).toEqual([]);
  });

  test("name only foods that are listed", () => {
    const named = (name) => allFoods().find(({ names }) => names.includes(name));
    expect([isGrease(named("lard")), isPoured(named("milk"))]).toEqual([true, true]);
    for (const word of "season spice vegetable meat fish fruit herb white pulse leaf".split(" ")) {
      expect(takesIn(word, named("honey"), ["honey"])).toBe(false);
    }
  });
});

test.each([
  ["frying", "fry"],
  ["fried", "fry"],
  ["baking", "bake"],
  ["chopped", "chop"],
  ["simmers", "simmer"],
  ["frozen", "freeze"],
])("%s is a form of %s", (form, word) => {
  expect(readVerb(form).verb.word).toBe(word);
});

test("every food's plural has that food's singular", () => {
  const words = allFoods().flatMap(({ names }) =>
    names.map((name) => singular(name.split(" ").at(-1))),
  );
  expect([
    ...new Set(words.filter((word) => word.length > 2 && singular(plural(word)) !== word)),
  ]).toEqual([]);
});
