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
  ["Leek soup", "3 leeks; 20 g butter", "350 ml water"],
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

test("a batter that is drowned gets less milk", () => {
  const { list } = written(
    "Pancakes",
    "150 g self-raising flour; 1 egg; 900 ml milk",
    "Whisk the flour, egg and milk. Fry for 2 minutes a side.",
  );
  expect(Number.parseInt(list[2], 10)).toBeLessThan(300);
});

test("a sweet bake is given sugar, and loses its bacon", () => {
  expect(
    judgeIngredients(recipe("200 g flour; 140 g butter"), { title: "Shortbread" }),
  ).toMatchObject([{ mend: expect.stringMatching(/g sugar$/) }]);
  const granola = written(
    "Almond granola",
    "200 g oats; 50 g almonds; 3 tbsp honey; 100 g bacon",
    "Mix the oats, almonds and honey. Bake at 160°C for 25 minutes.",
  );
  expect(granola).toMatchObject({ list: { length: 3 }, faults: [] });
});

test("a panna cotta has to set", () => {
  const { refusals } = written(
    "Panna cotta",
    "300 ml cream; 40 g sugar; 1 tsp gelatine",
    "Warm the cream, sugar and gelatine. Pour into glasses and serve.",
  );
  expect(refusals).toEqual(["wrong_technique"]);
});

test.each(["Bake at 180°C.", "Bake at 180°C for 2 hours."])(
  "shortbread takes its base's time in place of %j",
  (step) => {
    const { steps } = written(
      "Shortbread",
      "200 g flour; 140 g butter; 60 g sugar",
      "Rub together the flour, butter and sugar.",
      step,
    );
    expect(steps[1]).toMatch(/^Bake at 180°C for (about )?[12]\d minutes\.$/);
  },
);

test("a cake is baked before it is drizzled, and has one amount of milk", () => {
  const list =
    "200 g self-raising flour; 3 tbsp milk; 150 g butter; 150 g sugar; 3 eggs; 125 ml milk; 1 lemon";
  const got = written(
    "Lemon cake",
    list,
    "Beat the flour, butter, sugar, eggs and milk.",
    "Squeeze the lemon. Drizzle over the cake.",
    "Bake at 180°C for 45 minutes.",
  );
  expect(got.refusals).toEqual(["wrong_technique"]);
  expect(got.list).not.toContain("125 ml milk");
});
