import { randomUUID } from "node:crypto";
import { LIMITS } from "@recipe-writer/core/schemas";
import { addressSchema } from "./address";
import { readDraft } from "./draft";

const read = (text: string) => readDraft(text, randomUUID);
const EGGS = "Ingredients:\n2 eggs\nSteps:\nBoil the eggs in a saucepan.";

test("tools come from the steps only when none are listed", () => {
  expect(read(EGGS).draft?.body.tools).toEqual(["saucepan"]);
  expect(read(`${EGGS}\nTools:\nkettle`).draft?.body.tools).toEqual(["kettle"]);
});

test("a draft knows whether its servings are a guess", () => {
  expect(read(EGGS).draft?.sorted.recipe.servings).toBeUndefined();
  expect(read(`Serves 1\n${EGGS}`).draft).toMatchObject({
    sorted: { recipe: { servings: 1 } },
    body: { servings: 1 },
  });
});

test("a long story does not stop a recipe from being read", () => {
  const { draft } = read(`Eggs\n${"It was a fine morning. ".repeat(1_000)}\n${EGGS}`);
  expect(draft?.body.summary).toMatch(/^It was a fine morning/);
  expect(draft?.sorted.leftOut).toHaveLength(1);
});

test.each([
  ["Hello there", "any ingredients or steps"],
  ["2 eggs\n1 leek", "any steps"],
  [EGGS.padEnd(LIMITS.textChars + 1), "too long"],
  [EGGS + "\nStir.".repeat(LIMITS.steps), "too long"],
  [EGGS + "\nx".repeat(50_000), "too long"],
])("text that is not one recipe gets a reason (%#)", (text, reason) => {
  expect(read(text).problem).toContain(reason);
});

test.each([
  [" recipes.example/soup ", "https://recipes.example/soup"],
  ["Try this: http://recipes.example/soup?v=2 tonight", "http://recipes.example/soup?v=2"],
  ["leek soup", undefined],
  ["", undefined],
  ["file:///soup.html", undefined],
])("the address %j is read as %s", (typed, url) => {
  expect(addressSchema.safeParse(typed).data).toBe(url);
});
