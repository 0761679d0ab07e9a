import { recipeBodySchema, recipeSchema } from "./recipe";

const id = "7b0c1c0e-5a0f-4a39-9a55-0d0d2f6f7a11";
const specOnly = {
  id,
  title: "Toast",
  summary: "",
  servings: 1,
  ingredients: [{ id, name: "bread", quantity: null, scalable: false, aisle: "bakery" }],
  tools: [],
  steps: [{ id, text: "Toast it.", ingredientIds: [id], timers: [] }],
  source: "manual",
  tested: true,
  revisions: [],
  createdAt: "2027-01-06T08:00:00Z",
  updatedAt: "2027-01-06T09:00:00+01:00",
  schemaVersion: 1,
  rating: 5,
};

test("a recipe keeps fields that we do not know, and reads null as absent", () => {
  const recipe = recipeSchema.parse(specOnly);
  expect(recipe).toMatchObject({ rating: 5, ingredients: [{ aisle: "bakery" }] });
  expect(recipe.ingredients[0].quantity).toBeUndefined();
});

test("a body cannot carry the mark, the id or the dates", () => {
  expect(Object.keys(recipeBodySchema.parse(specOnly))).toEqual([
    "title",
    "summary",
    "servings",
    "ingredients",
    "tools",
    "steps",
  ]);
});
