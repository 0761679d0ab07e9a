import { judgeIngredients } from "..";
import { recipe, written } from "../testing";

test.each([
  ["Rosemary focaccia", "500 g bread flour; 350 ml water; 1 tbsp rosemary", "7 g instant yeast"],
  [
    "Banana loaf",
    "220 g flour; 2 bananas; 2 eggs; 100 g butter; 100 g sugar",
    "2 tsp baking powder",
  ],
  ["Pea pilaf", "200 g basmati rice; 100 g peas", "400 ml water"],
  ["Leek soup", "3 leeks; 20 g butter", "500 ml water"],
])("the list for %s is given what its technique needs", (title, list, mend) => {
  expect(judgeIngredients(recipe(list), { title })).toMatchObject([{ blocking: true, mend }]);
});

test("a batter with no liquid is sent back", () => {
  const faults = judgeIngredients(recipe("200 g flour; 2 tsp baking powder; 30 g sugar; 1 egg"), {
    title: "Pancakes",
  });
  expect(faults).toMatchObject([
    { blocking: true, message: expect.stringMatching(/ml more liquid/) },
  ]);
});

test.each([
  ["Garlic bread", "1 baguette; 2 cloves garlic; 50 g butter"],
  ["Scones", "200 g self-raising flour; 50 g butter; 120 ml milk"],
  ["Mushroom risotto", "150 g arborio rice; 200 g mushrooms; 600 ml stock"],
])("the list for %s lacks nothing", (title, list) => {
  expect(judgeIngredients(recipe(list), { title })).toEqual([]);
});

test("a focaccia that is never left to rise is refused", () => {
  const { refusals } = written(
    "Focaccia",
    "500 g flour; 350 ml water; 7 g yeast",
    "Mix the flour, water and yeast. Bake at 220°C for 20 minutes.",
  );
  expect(refusals).toEqual(["wrong_technique"]);
});

test("rice is given liquid enough, by its own line", () => {
  const { list, faults } = written(
    "Pea pilaf",
    "200 g rice; 100 g peas; 100 ml stock",
    "Simmer the rice and peas in the stock for 15 minutes.",
  );
  expect(list).toContain("380 ml stock");
  expect(faults).toEqual([]);
});

test("a stew is not done in minutes", () => {
  const { faults } = written(
    "Beef stew",
    "400 g beef; 500 ml stock",
    "Simmer the beef in the stock for 10 minutes.",
  );
  expect(faults).toMatchObject([{ subject: "cooking time", blocking: true, fromStep: 0 }]);
});

describe("the oven", () => {
  const APPLES = "2 apples; 1 tbsp honey";

  test("is given a heat, at the start", () => {
    expect(
      written("Dish", APPLES, "Fill the apples with the honey.", "Bake for 30 minutes.").steps,
    ).toEqual(["Heat the oven to 180°C. Fill the apples with the honey.", "Bake for 30 minutes."]);
  });

  test("is not lit before a long wait", () => {
    expect(
      written("Dish", APPLES, "Steep the apples in the honey for 2 hours.", "Bake for 30 minutes.")
        .steps[1],
    ).toBe("Heat the oven to 180°C. Bake for 30 minutes.");
  });

  test("does not reach 350°C", () => {
    expect(written("Dish", APPLES, "Bake the apples and honey at 350°C.").steps).toEqual([
      "Bake the apples and honey at 350°F.",
    ]);
  });

  test.each([
    "Bake the apples and honey at gas mark 4.",
    "Bake the apples and honey in a moderate oven.",
    "Roast the apples and honey in the air fryer.",
  ])("is hot enough in %j", (step) => {
    expect(written("Dish", APPLES, step)).toMatchObject({ steps: [step], faults: [] });
  });
});
