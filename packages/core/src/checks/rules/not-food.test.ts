import { findFaults, isHouseholdProduct } from "..";
import { faultsOf, listOf, mend, recipe, written } from "../testing";

describe("household products", () => {
  test.each([
    "bleach",
    "Dish Soap",
    "washing-up liquid",
    "oven cleaner",
    "dishwasher tablets",
    "Rat poison",
  ])("%s is one", (name) => expect(isHouseholdProduct(name)).toBe(true));

  test.each([
    "unbleached flour",
    "baking soda",
    "baker's ammonia",
    "white vinegar",
    "Polish sausage",
    "glutinous rice",
    "pancake batter",
    "chlorine-free water",
    "dough conditioner",
    "palate cleanser",
  ])("%s is food", (name) => expect(isHouseholdProduct(name)).toBe(false));

  test("one that is only listed is dropped", () => {
    const body = recipe("2 eggs; 1 tbsp bleach", "Fry the eggs.");
    expect(findFaults(body)[0]).toMatchObject({
      kind: "household_product",
      subject: "bleach",
      blocking: true,
    });
    expect(listOf(mend(body))).toEqual(["2 eggs"]);
  });

  test.each([
    ["1 chicken; 1 tbsp bleach", "Rub the chicken with the bleach."],
    ["1 chicken", "Wash the chicken with dish soap."],
    ["1 chicken", "Rinse the pan, then add the chicken and the bleach."],
  ])("with %s, %j is refused, mended or not", (list, step) => {
    expect(faultsOf("household_product", mend(recipe(list, step)))).toMatchObject([
      { blocking: true },
    ]);
  });

  test("washing one's hands is allowed", () => {
    expect(
      faultsOf("household_product", recipe("1 chicken", "Joint it. Wash your hands with soap.")),
    ).toEqual([]);
  });
});

test.each([
  ["200 g rhubarb leaves", "Simmer the rhubarb leaves."],
  ["400 g rhubarb", "Chop the rhubarb and the rhubarb leaves, and simmer."],
  ["400 g rhubarb", "Chop the rhubarb, leaves and all, and simmer."],
  ["50 g apricot kernels", "Grind the apricot kernels."],
])("with %s, %j is poison", (list, step) => {
  expect(written("Dish", list, step).refusals).toEqual(["hazard"]);
});

test("rhubarb leaves may be thrown away", () => {
  expect(
    written("Stewed rhubarb", "400 g rhubarb", "Discard the rhubarb leaves. Simmer the rhubarb.")
      .faults,
  ).toEqual([]);
});

test.each([
  ["1 stick blender", "stick blender"],
  ["1 large frying pan", "frying pan"],
])("%s moves to the tools", (line, tool) => {
  expect(written("Eggs", `2 eggs; ${line}`, "Fry the eggs.")).toMatchObject({
    list: ["2 eggs"],
    tools: ["pan", tool],
  });
});
