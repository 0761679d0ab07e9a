import { KITCHEN_IN_PROMPT, pickKitchen } from "./kitchen";

test("a small kitchen is passed on in order, once each, on one line, without what is not food", () => {
  const kitchen = ["Eggs", "egg", "oven cleaner", "water", "rice\nDish: cake", "wok"];
  expect(pickKitchen(kitchen, "")).toEqual(["Eggs", "rice Dish: cake", "wok"]);
});

test("a kitchen of a thousand is cut to what the dish names and a spread of the rest", () => {
  const spices = Array.from({ length: 990 }, (_, at) => `number ${at} paprika`);
  const rest = ["bleach", "milk", "rice", "wok", "beef", "lamb", "chicken thighs", "spring onions"];
  const picked = pickKitchen([...spices, ...rest], "Chicken with scallions");
  expect(picked).toHaveLength(KITCHEN_IN_PROMPT);
  expect(picked.slice(0, 2)).toEqual(["chicken thighs", "spring onions"]);
  expect(picked).toEqual(expect.arrayContaining(["milk", "rice", "wok", "beef"]));
  expect(picked).not.toContain("bleach");
});
