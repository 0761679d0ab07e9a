import { readIngredientLine } from "../lines";
import { createLinker, findFoodUses } from ".";

const linked = (list, text) =>
  createLinker(list.split("; ").flatMap(readIngredientLine))
    .usedBy({ text })
    .map(({ name }) => name)
    .join("; ");

describe("a step links a listed food that it calls by another word", () => {
  test.each([
    ["300 g orecchiette", "Boil the pasta."],
    ["4 chicken drumsticks", "Pat the meat dry."],
    ["1 guinea fowl", "Rub the bird all over."],
    ["2 sea bream", "Score the fish."],
    ["400 g salmon", "Lay the fillets skin side down."],
    ["500 g minced beef", "Brown the mince."],
    ["1 kg beef shin", "Sear the beef."],
    ["200 g lardons", "Fry the bacon."],
    ["150 g manchego", "Grate the cheese."],
    ["100 g gruyère", "Top with the cheese."],
    ["200 ml crème fraîche", "Stir in the cream."],
    ["150 ml dry vermouth", "Pour in the wine."],
    ["400 g tin cannellini", "Drain the beans."],
    ["2 aubergines", "Roast the eggplant."],
    ["1 bunch cilantro", "Scatter with the coriander."],
    ["2 jalapeños", "Slice the chillies."],
    ["80 g panko", "Press into the crumbs."],
    ["2 limes", "Add the zest and juice."],
    ["1 baguette", "Slice the bread."],
    ["4 brioche buns", "Toast the rolls."],
    ["2 tbsp ghee", "Melt the butter."],
    ["500 ml chicken broth", "Pour in the stock."],
    ["1 vegetable stock cube", "Add the stock."],
    ["3 eggs", "Whisk the whites to soft peaks."],
    ["250 g cavolo nero", "Wilt the greens."],
    ["200 g raspberries", "Fold in the berries."],
    ["100 g pecans", "Toast the nuts."],
    ["2 tbsp pumpkin seeds", "Scatter over the seeds."],
    ["1 tin golden mushroom soup", "Add the cream of mushroom soup."],
    ["200 g rice vermicelli", "Soak the noodles."],
    ["1 block tempeh", "Crumble the tempeh."],
    ["300 g king prawns", "Add the shrimp."],
    ["500 g mussels", "Tip in the shellfish."],
    ["1 sheet filo", "Unroll the pastry."],
    ["2 tsp bicarbonate of soda", "Sift in the baking soda."],
    ["60 ml maple syrup", "Drizzle with the syrup."],
    ["200 g puy lentils", "Rinse the pulses."],
    ["4 lamb cutlets", "Grill the chops."],
    ["100 g rocket", "Toss the leaves."],
    ["1 tbsp rapeseed oil", "Heat the vegetable oil."],
    ["olive oil spray", "Spray the tray."],
    ["1 l chicken stock", "Add the hot chicken or vegetable stock."],
  ])("%s: %s", (line, step) => {
    expect(linked(`${line}; 1 tsp cream of tartar`, step)).toBe(readIngredientLine(line)[0].name);
  });
});

test.each([
  ["200 ml cream; 100 g butter", "Cream the butter.", "butter"],
  ["100 g butter; 1 leek", "Butter the tin.", "butter"],
  ["2 chicken thighs; 1 l stock", "Add the chicken or vegetable stock.", "stock"],
  ["1 l low sodium broth; 1 leek", "Cook the leek on low.", "leek"],
  ["salt; 1 tsp cumin", "Taste, and adjust the seasoning.", "salt"],
  ["1 onion; 2 tbsp vegetable oil", "Heat the vegetable oil.", "vegetable oil"],
  ["4 pork ribs", "Brown the beef.", ""],
])("%s: %s uses only %s", (list, step, names) => {
  expect(linked(list, step)).toBe(names);
});

test.each([
  ["Fry 2 tbsp chopped sage in the butter.", "sage cooked; butter cooked"],
  ["Butter the dish, then scatter with parsley.", "Butter greasing; parsley scattered"],
  ["Serve with rice.", "rice served"],
  ["Add capers, if you like.", "capers optional"],
  ["Pour in hot chicken or vegetable stock.", "chicken stock cooked"],
  ["Rub until it looks like breadcrumbs.", ""],
  ["Shape into walnut-sized balls.", ""],
  ["Pour in the egg mixture.", ""],
  ["Fry without oil, and drain off the fat.", ""],
  ["Cream together until pale.", ""],
])("%s calls for: %s", (step, uses) => {
  const found = findFoodUses(step).map(({ name, role }) => `${name} ${role}`);
  expect(found.join("; ")).toBe(uses);
});
