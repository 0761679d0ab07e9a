import { bodyOf } from "../testing/harness";
import { demandsOf } from "./demands";
import { planRemoval } from "./removal";
import { takeServings } from "./servings";

test.each([
  ["make it for four, without the pork", 4, "without the pork"],
  ["Make it for 6", 6, ""],
  ["serves 3 please", 3, ""],
  ["can you make this for 12 people?", 12, ""],
  ["no onions and make it for one", 1, "no onions"],
  ["make it vegan for 8 people", 8, "make it vegan"],
  ["double it and add chilli", 4, "add chilli"],
  ["halve the recipe", 1, ""],
  ["for a family of five", 5, ""],
  ["scale it up to ten", 10, ""],
])("%j asks for %i servings and %j", (request, servings, rest) => {
  expect(takeServings(request, 2)).toEqual({ servings, rest });
});

test.each([
  "bake for 20 minutes",
  "bake it for 20",
  "swap the egg for 2 bananas",
  "swap the egg for 1.5 tbsp flax",
  "double the garlic",
  "cut the tomatoes in half",
  "cut the sugar by half",
  "don't double it",
  "add 2 servings",
  "use 1 egg for 2 people",
])("%j sets no servings", (request) => {
  expect(takeServings(request, 2)).toEqual({ servings: 2, rest: request });
});

test.each(["for 0", "make it for 200 people"])("%j is refused with the limits", (request) => {
  expect(() => takeServings(request, 2)).toThrow("from 1 to 50");
});

const recipe = bodyOf(`Ingredients:
- 200 g pork mince
- 2 tomatoes
- 100 ml milk
- 1 tbsp peanut butter
- 1 onion
Steps:
1. Cook it all.`);

test.each([
  ["without the pork", ["pork mince"]],
  ["No onions or tomatoes, please", ["tomatoes", "onion"]],
  ["swap the milk for oat milk", ["milk"]],
  ["use tofu instead of pork", ["pork mince"]],
  ["make it spicier but leave out the onion", ["onion"]],
  ["no butter", []],
  ["don't remove the pork", []],
  ["remove the seeds from the tomatoes", []],
  ["no more than one onion", []],
  ["without an oven", []],
])("%j takes out %j", (request, names) => {
  const { body, toReplace } = planRemoval(demandsOf(request, {}, recipe));
  const gone = recipe.ingredients.filter(
    (line) => !body.ingredients.includes(line) || toReplace.includes(line.name),
  );
  expect(gone.map(({ name }) => name)).toEqual(names);
});

test.each([
  ["without the pork", true],
  ["Please leave out the onion and tomatoes.", true],
  ["no pork, and spicier", false],
  ["use tofu instead of pork", false],
  ["no garlic", false],
])("%j asks only to go without: %s", (request, isAll) => {
  expect(planRemoval(demandsOf(request, {}, recipe)).isAll).toBe(isAll);
});
