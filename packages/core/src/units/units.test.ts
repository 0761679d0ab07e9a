import * as fc from "fast-check";
import { canonicalUnit, convertQuantity, formatAmount, roundQuantity, showTemperatures } from ".";

test.each([
  ["Grams", "g"],
  ["Tbsp.", "tbsp"],
  ["T", "tbsp"],
  ["t", "tsp"],
  ["fl. oz.", "fl oz"],
  ["fluid ounces", "fl oz"],
  ["heaped teaspoons", "tsp"],
  ["tins", "can"],
  ["leaves", "leaf"],
  ["constructor", undefined],
  ["", undefined],
])("the unit %j is %j", (text, name) => {
  expect(canonicalUnit(text)).toBe(name);
});

test.each([
  [0.5, "kg", "g", 500],
  [3, "tsp", "tbsp", 1],
  [2, "lb", "oz", 32],
  [2, "tins", "can", 2],
  [2, "nests", "Nest", 2],
  [3, undefined, undefined, 3],
  [100, "g", "cup", undefined],
  [2, undefined, "g", undefined],
  [2, "clove", "head", undefined],
])("%j %j in %j is %j", (quantity, from, to, expected) => {
  expect(convertQuantity(quantity, from, to)).toBe(expected);
});

describe("rounding", () => {
  test.each([
    [52.4, "g", 50],
    [52.5, "g", 55],
    [133, "ml", 135],
    [47.4, "g", 47],
    [1.3333, "kg", 1.335],
    [1.7, undefined, 1.5],
    [1.75, "clove", 2],
    [0.7, "cup", 0.6667],
  ])("%j %j gives %j", (value, unit, expected) => {
    expect(roundQuantity(value, unit)).toBe(expected);
  });

  test("never gives zero, on screen either", () => {
    const units = fc.constantFrom(
      undefined,
      "g",
      "kg",
      "l",
      "tsp",
      "tbsp",
      "cup",
      "oz",
      "lb",
      "can",
    );
    const systems = fc.constantFrom(undefined, "metric", "imperial");
    const values = fc.double({ min: 0.0001, max: 5000, noNaN: true });
    fc.assert(
      fc.property(values, units, systems, (value, unit, system) => {
        const quantity = roundQuantity(value, unit);
        expect(quantity).toBeGreaterThan(0);
        expect(formatAmount({ quantity, unit }, system)).toMatch(/^(?:0\.0*)?[1-9¼-¾⅛-⅞⅓⅔]/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  [{}, undefined, ""],
  [{ quantity: 4.5, unit: "cup" }, undefined, "4½ cups"],
  [{ quantity: 0.5, unit: "cups" }, undefined, "½ cup"],
  [{ quantity: 0.75, unit: "l" }, undefined, "0.75 l"],
  [{ quantity: 1, quantityMax: 2, unit: "large bunch" }, undefined, "1–2 large bunches"],
  [{ quantity: 1 / 24, unit: "cup" }, undefined, "2 tsp"],
  [{ quantity: 2, unit: "nest" }, undefined, "2 nest"],
  [{ quantity: 8, unit: "oz" }, "metric", "225 g"],
  [{ quantity: 3, quantityMax: 4, unit: "lb" }, "metric", "1.36–1.815 kg"],
  [{ quantity: 400, unit: "g" }, "imperial", "14 oz"],
  [{ quantity: 1, unit: "kg" }, "imperial", "2¼ lb"],
  [{ quantity: 15, unit: "ml" }, "imperial", "1 tbsp"],
  [{ quantity: 7, unit: "g" }, "imperial", "7 g"],
  [{ quantity: 2, unit: "cup" }, "metric", "2 cups"],
  [{ quantity: 1, unit: "pint" }, "metric", "1 pint"],
])("%j in %j units shows as %j", (amount, system, expected) => {
  expect(formatAmount(amount, system)).toBe(expected);
});

test.each([
  ["Bake at 180°C for 20 min.", "imperial", "Bake at 350°F for 20 min."],
  ["Heat to 425 degrees F.", "metric", "Heat to 220°C."],
  ["Cook to 74 °C inside.", "imperial", "Cook to 165°F inside."],
  ["Cook to 160F inside.", "metric", "Cook to 71°C inside."],
  ["Fry at 170-180C.", "imperial", "Fry at 340–350°F."],
  ["Freeze at -18°C.", "imperial", "Freeze at 0°F."],
  ["Bake at 200C/180C fan/400F.", "imperial", "Bake at 200C/180C fan/400F."],
  ["Bake at 180 °C.", "metric", "Bake at 180 °C."],
  ["Add 12 C water.", "imperial", "Add 12 C water."],
])("%j in %s units reads %j", (text, system, expected) => {
  expect(showTemperatures(text, system)).toBe(expected);
});
