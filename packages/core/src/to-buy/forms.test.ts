import { kitchenSchema, rememberAnswer } from "../inventory";
import { toBuyRows } from "./rows";
import { kitchenOf, NOW, recipeOf, tickAll, verdictOn } from "./testing";
import { questionText } from "./text";

const rowFor = (line, kitchen) => toBuyRows(recipeOf([line]), kitchen)[0];

test.each([
  ["1 kg beef", "diced beef"],
  ["1 kg beef", "cubes of beef"],
  ["100 g cheddar, not pre-grated", "grated cheddar"],
  ["1 baguette", "day old baguette"],
  ["200 g cheese", "6 cheese slices"],
  ["4 ears corn", "2 tins corn"],
  ["200 g chicken breast", "1 tin chicken breast"],
  ["300 g rice", "2 pouches rice"],
  ["1 bunch coriander", "1 tsp coriander"],
  ["1 tsp salt", "salt (for the dishwasher)"],
  ["200 g strawberries", "strawberries (in the freezer)"],
  ["2 large potatoes", "small potatoes"],
  ["4 chicken thighs, bone-in", "chicken thighs"],
])("%j stays listed beside %j, until it is ticked", (line, have) => {
  const kitchen = kitchenOf([have]);
  expect(["missing", "ask"]).toContain(rowFor(line, kitchen).status);
  expect(rowFor(line, tickAll(recipeOf([line]), kitchen)).status).toBe("have");
});

test.each([
  ["500 g beef, cut into chunks", "diced beef"],
  ["100 g cheddar, grated", "grated cheddar"],
  ["2 slices bread", "sliced bread"],
  ["400 g chickpeas, drained", "2 tins chickpeas"],
  ["400 g tinned tomatoes", "2 tins tomatoes"],
  ["1 tbsp honey", "1 jar honey"],
  ["200 g spinach", "spinach (opened Tuesday, in the fridge)"],
  ["1 onion", "3 small onions"],
])("%j is hidden by %j", (line, have) => {
  expect(verdictOn(line, [have])).toBe("have");
});

test("a form serves only if every line of the food asks for it", () => {
  const recipe = recipeOf(["50 g cheddar, grated", "100 g cheddar"]);
  expect(toBuyRows(recipe, kitchenOf(["grated cheddar"]))).toMatchObject([{ status: "ask" }]);
});

test("the question shows the doubt, and its answer is stored for that form alone", () => {
  const kitchen = kitchenOf(["salt (for baking)"]);
  const row = rowFor("1 tsp salt", kitchen);
  expect(questionText(row, NOW)).toBe("You have salt (for baking). Use that?");
  const stored = JSON.stringify(rememberAnswer(kitchen, row.doubt.standIn, true));
  const answered = kitchenSchema.parse(JSON.parse(stored));
  expect(rowFor("1 tsp salt", answered).status).toBe("have");
  const other = kitchenOf(["salt (for the dishwasher)"], { ...answered, items: [] });
  expect(rowFor("1 tsp salt", other).status).toBe("ask");
});

test("a yes to diced beef for a stew is asked again for a roast", () => {
  const kitchen = kitchenOf(["diced beef"]);
  const [stew, roast] = [recipeOf(["500 g beef"]), recipeOf(["2 kg beef"])];
  const agreed = rememberAnswer(kitchen, toBuyRows(stew, kitchen)[0].doubt.standIn, true);
  expect(toBuyRows(stew, agreed)).toMatchObject([{ status: "have" }]);
  expect(toBuyRows(roast, agreed)).toMatchObject([{ status: "ask" }]);
});
