import { alternativesOf, findFoods, findTools, guessKind, isTapWater } from "./index";

const names = (mentions: { name: string }[]) => mentions.map(({ name }) => name);

test("the longest name wins, and a tool is not also a food", () => {
  const step = "Put the Peanut butter and jalapeños in the rice cooker.";
  expect(names(findFoods(step))).toEqual(["Peanut butter", "jalapeños"]);
  expect(names(findTools(step))).toEqual(["rice cooker"]);
});

test("a name does not run across punctuation or small words", () => {
  expect(names(findFoods("Add the coconut, milk too; it should be an easy mix."))).toEqual([
    "coconut",
    "milk",
  ]);
});

test("a mention says where it is", () => {
  expect(findFoods("Tear the bay leaves")).toMatchObject([
    { normName: "bayleaf", start: 9, end: 19 },
  ]);
});

test("the kind is guessed from the thing itself", () => {
  const kinds = (all: string[]) => new Set(all.map(guessKind));
  expect(kinds(["20 cm cake tin", "potato masher", "egg slicer", "Wok"])).toEqual(
    new Set(["tool"]),
  );
  expect(kinds(["pot barley", "oven chips", "yuzu kosho", "zzz"])).toEqual(new Set(["ingredient"]));
});

test("tap water is only water that no one buys", () => {
  const free = ["ice-cold water", "crushed ice", "reserved pasta water", "mushroom soaking liquid"];
  const sold = ["soda water", "rose water", "ice cream", "dry ice", "water chestnuts", "iced tea"];
  expect([...free, ...sold].filter(isTapWater)).toEqual(free);
});

test.each([
  ["butter or olive oil", ["butter", "olive oil"]],
  ["walnut or hazelnut oil", ["walnut oil", "hazelnut oil"]],
  ["white or red wine vinegar", ["white wine vinegar", "red wine vinegar"]],
  ["quince or medlar jelly", ["quince jelly", "medlar jelly"]],
  ["garlic or garlic powder", ["garlic", "garlic powder"]],
  ["dried apricots or figs", ["dried apricots", "dried figs"]],
  ["chicken breasts or thighs", ["chicken breasts", "chicken thighs"]],
  ["cod, hake and/or other white fish", ["cod", "hake", "white fish"]],
  ["orange", ["orange"]],
])("the choices in %s", (name, choices) => {
  expect(alternativesOf(name)).toEqual(choices);
});

test.each([
  ["Add 50 g oats", "oats"],
  ["200 gram flour", "flour"],
  ["200 g gram flour", "gram flour"],
  ["2 T-bone steaks", "T-bone steaks"],
])("a unit is no part of the food in %j", (text, name) => {
  expect(findFoods(text).map((food) => food.name)).toEqual([name]);
});
