import { createRecipe, EditConflict } from ".";
import {
  act,
  edit,
  editIngredient,
  friedRice,
  mark,
  newId,
  scale,
  THIRD_OF_MAY,
} from "./testing/recipes";

describe("a hand edit", () => {
  test("is read again, keeps its id and unknown fields, and adds one revision", () => {
    const recipe = friedRice();
    Object.assign(recipe.ingredients[0], { aisle: "grains" });
    const edited = editIngredient(recipe, 0, "1 cup rice, rinsed");
    expect(edited.ingredients[0]).toMatchObject({
      id: recipe.ingredients[0].id,
      quantity: 1,
      unit: "cup",
      note: "rinsed",
      aisle: "grains",
    });
    expect(edited.revisions).toMatchObject([
      { summary: "Changed “200 g rice” to “1 cup rice, rinsed”" },
    ]);
  });

  test("drops an amount that the cook took out", () => {
    const [rice] = editIngredient(friedRice(), 0, "rice").ingredients;
    expect([rice.quantity, rice.unit]).toEqual([undefined, undefined]);
  });

  test("renews a step's timers and links", () => {
    const recipe = friedRice();
    const [step] = edit(recipe, {
      section: "steps",
      key: recipe.steps[0].id,
      text: "Boil the egg for 7 min.",
    }).steps;
    expect(step.timers).toMatchObject([{ seconds: 420 }]);
    expect(step.ingredientIds).toEqual([recipe.ingredients[1].id]);
  });

  test("unlinks a deleted ingredient from every step", () => {
    const recipe = friedRice();
    const { steps, ingredients } = editIngredient(recipe, 0, "");
    expect(ingredients).toHaveLength(3);
    expect(steps.flatMap((step) => step.ingredientIds)).not.toContain(recipe.ingredients[0].id);
  });

  test("adds a pasted list line by line", () => {
    const { steps, revisions } = edit(friedRice(), {
      section: "steps",
      text: "3. Rest.\r\n\r\n4. Serve.\r\n",
    });
    expect(steps.slice(2).map(({ text }) => text)).toEqual(["Rest.", "Serve."]);
    expect(revisions).toHaveLength(1);
  });

  test("that changes nothing is no write at all", () => {
    const recipe = friedRice();
    expect(editIngredient(recipe, 0, " 200g rice ")).toBe(recipe);
    expect(edit(recipe, { section: "title", text: " " })).toBe(recipe);
  });

  test("made at other servings holds exactly there, and leaves the other lines as written", () => {
    const edited = editIngredient(scale(friedRice(), 1), 0, "63 g rice");
    expect(scale(scale(edited, 7), 1).ingredients[0].quantity).toBe(63);
    expect(scale(edited, 4).ingredients.map(({ quantity }) => quantity)).toEqual([
      250,
      1,
      0.25,
      undefined,
    ]);
  });

  test("joins an outside edit of another line, and conflicts with one of the same line", () => {
    const base = friedRice();
    const outside = editIngredient(base, 0, "300 g rice");
    const mine = (place) => ({
      type: "edited",
      base,
      edit: { section: "ingredients", key: base.ingredients[place].id, text: "2 eggs" },
    });
    expect(act(outside, mine(1)).ingredients.slice(0, 2)).toMatchObject([
      { quantity: 300 },
      { quantity: 2 },
    ]);
    expect(() => act(outside, mine(0))).toThrow(EditConflict);
  });
});

describe("an accepted change", () => {
  test("is refused when the recipe changed meanwhile", () => {
    const base = friedRice();
    const change = { type: "changed", base, body: { ...base, title: "New" }, request: "rename it" };
    expect(() => act(editIngredient(base, 0, "1 kg rice"), change)).toThrow(
      "changed in the meantime",
    );
  });

  test("cannot set or clear the mark", () => {
    const plain = friedRice();
    const tested = mark(plain);
    const change = (base, reply) =>
      act(base, { type: "changed", base, body: { ...reply, title: "New" }, request: "x" });
    expect(change(plain, tested).tested).toBe(false);
    expect(change(tested, plain)).toMatchObject({ tested: true, revisions: [{ request: "x" }] });
  });
});

test("scaling and drawing an icon add no revision", () => {
  expect(act(scale(friedRice(), 6), { type: "iconDrawn", iconPng: "AA==" }).revisions).toEqual([]);
});

test("a new recipe is untested, whatever its body claims", () => {
  const recipe = createRecipe(mark(friedRice()), { id: newId(), source: "web", now: THIRD_OF_MAY });
  expect([recipe.tested, recipe.testedAt, recipe.testedCopy]).toEqual([
    false,
    undefined,
    undefined,
  ]);
});
