import { forgetAnswer, type Kitchen, markNeeded, rememberAnswer } from "../inventory";
import { buildBody, sortText } from "../sorting";
import {
  isOpen,
  linesOf,
  listAsText,
  questionText,
  type Row,
  recipeSections,
  rowText,
  stopUsing,
  toBuyRows,
} from "./index";
import { kitchenOf, NOW, recipeOf, STAMP, verdictOn } from "./testing";

const rowsFor = (lines: string[], kitchen: Kitchen = kitchenOf([]), tools: string[] = []) =>
  toBuyRows(recipeOf(lines, tools), kitchen);
const read = (rows: Row[]) => rows.map((row) => `${row.status}: ${rowText(row)}`);
const offerOf = ([row]: Row[]) => (row?.status === "ask" ? row.doubt : undefined);

describe("one row per food", () => {
  test.each([
    [["1 large carrot, grated", "2 carrots"], "3 carrots"],
    [["2 tbsp honey", "60 g honey"], "2 tbsp + 60 g honey"],
    [["80 g feta, plus 1 tbsp to finish"], "80 g + 1 tbsp feta"],
    [["1 kg flour", "250 g Flour"], "1.25 kg flour"],
    [["50 g parmesan", "extra parmesan, to serve"], "50 g parmesan"],
    [["2-3 limes", "1 lime"], "3–4 limes"],
    [["1 tsp salt", "salt, to taste"], "1 tsp salt"],
    [["2 x 400 g tins chickpeas"], "2 tins (400 g) chickpeas"],
    [["zest of 1 lemon", "juice of 1 lemon"], "1 lemon"],
    [["3 limes, zested", "juice of 2 limes", "1 lime, sliced"], "4 limes"],
    [["juice of 1 lemon", "zest and juice of 1 lemon"], "2 lemons"],
    [["2 eggs plus 1 yolk"], "3 eggs"],
    [["4 small or 2 large leeks"], "4 leeks"],
    [["1 egg + 1 yolk"], "2 eggs"],
    [["1 onion (150 g)", "2 onions"], "3 onions"],
    [
      ["1 tin (400 g) tomatoes", "1 tin (200 g) tomatoes"],
      "1 tin (400 g) + 1 tin (200 g) tinned tomatoes",
    ],
    [["4 potatoes, peeled, and cut into chips"], "4 potatoes"],
    [["50 g walnuts (or pecans)"], "50 g walnuts or pecans"],
  ])("%j", (lines, shown) => {
    expect(read(rowsFor(lines))).toEqual([`missing: ${shown}`]);
  });

  test("a row is optional only if all of its lines are", () => {
    const lines = ["chives (optional)", "1 lime (optional)", "2 limes"];
    expect(rowsFor(lines).map(({ optional }) => optional)).toEqual([true, false]);
  });

  test("a stored line that holds two foods gives two rows", () => {
    const line = { id: "1", name: "salt and pepper", scalable: false };
    const rows = toBuyRows({ ingredients: [line], tools: [] }, kitchenOf(["salt"]));
    expect(read(rows)).toEqual(["have: salt", "missing: pepper"]);
  });

  test("a second food in a note has its own row and its own amount", () => {
    expect(read(rowsFor(["2 tbsp butter, plus 1 tbsp oil"]))).toEqual([
      "missing: 2 tbsp butter",
      "missing: 1 tbsp oil",
    ]);
  });

  test("tap water and ice have none", () => {
    expect(rowsFor(["500 ml boiling water", "ice cubes"])).toEqual([]);
  });
});

describe("running short", () => {
  test("the lines of one food count together", () => {
    expect(read(rowsFor(["80 g butter", "70 g butter"], kitchenOf(["120 g butter"])))).toEqual([
      "short: 30 g butter",
    ]);
  });

  test.each([
    ["0.5 kg flour", "600 g flour", "short"],
    ["453 g flour", "1 lb flour", "have"],
    ["10 g flour", "2 cups flour", "ask"],
    ["flour", "5 kg flour", "have"],
    ["0 g flour", "2 cups flour", "missing"],
    ["2 limes", "2-3 limes", "have"],
  ])("with %s, %s is %s", (have, need, status) => {
    expect(rowsFor([need], kitchenOf([have]))).toMatchObject([{ status }]);
  });

  test("two rows do not both spend the same stock", () => {
    const lines = ["70 g butter or margarine", "80 g butter"];
    expect(read(rowsFor(lines, kitchenOf(["120 g butter"])))).toEqual([
      "short: 30 g butter or margarine",
      "have: 80 g butter",
    ]);
    expect(rowsFor(lines, kitchenOf(["120 g butter", "margarine"]))).toMatchObject([
      { status: "have" },
      { status: "have" },
    ]);
  });
});

describe("another name for the same thing, or a plain part", () => {
  test.each([
    ["2 scallions", "spring onions"],
    ["200 g feta cheese", "feta"],
    ["1 tsp ground turmeric", "turmeric"],
    ["1 tsp oregano", "dried oregano"],
    ["200 g all-purpose flour", "flour"],
    ["1 tsp ground black pepper", "pepper"],
    ["400 g tinned tomatoes", "chopped tomatoes"],
    ["3 egg yolks", "6 eggs"],
    ["500 ml chicken stock", "chicken stock cubes"],
    ["200 g peas", "peas (in the freezer)"],
  ])("%s is met by %s unasked", (need, have) => {
    expect(verdictOn(need, [have])).toBe("have");
  });

  test.each([
    ["1 bunch cilantro", "coriander"],
    ["1 tsp ground cloves", "cloves"],
    ["1 cinnamon stick", "cinnamon"],
    ["2 tbsp oil", "coconut oil"],
    ["100 ml double cream", "cream"],
    ["500 ml orange juice", "oranges"],
    ["2 tuna steaks", "tuna"],
    ["2 ears corn", "tinned sweetcorn"],
    ["2 cups carrot tops", "carrots"],
    ["100 g cheddar", "grated cheddar cheese"],
  ])("%s beside %s asks", (need, have) => {
    expect(verdictOn(need, [have])).toBe("ask");
  });

  test("the row says what stands in, and that can be taken back and given again", () => {
    const kitchen = kitchenOf(["spring onions"]);
    const [{ matches }] = rowsFor(["2 scallions"], kitchen);
    expect(matches).toMatchObject([{ item: { name: "spring onions" }, isSettled: true }]);
    const refused = stopUsing(kitchen, matches[0]);
    const [row] = rowsFor(["2 scallions"], refused);
    expect(row).toMatchObject({ status: "missing", declined: { item: { name: "spring onions" } } });
    expect(rowsFor(["2 scallions"], forgetAnswer(refused, row.declined.standIn))).toMatchObject([
      { status: "have" },
    ]);
  });

  test("parts share their whole, and the whole can run short", () => {
    const eggs = kitchenOf(["3 eggs"]);
    expect(read(rowsFor(["3 egg yolks", "3 egg whites"], eggs))).toEqual([
      "have: 3 egg yolks",
      "have: 3 egg whites",
    ]);
    expect(read(rowsFor(["2 eggs", "3 egg yolks"], eggs))).toEqual([
      "have: 2 eggs",
      "short: 2 egg yolks",
    ]);
  });
});

describe("looser kin", () => {
  const kitchen = kitchenOf(["penne"]);
  const offer = offerOf(rowsFor(["200 g pasta"], kitchen));

  test("stays listed, and asks", () => {
    expect(questionText(rowsFor(["200 g pasta"], kitchen)[0], NOW)).toBe(
      "You have penne. Use that?",
    );
  });

  test("a yes holds for other recipes and later purchases, until it is taken back", () => {
    const agreed = rememberAnswer(kitchen, offer.standIn, true);
    const restocked = kitchenOf(["Penne"], { ...agreed, items: [] });
    expect(rowsFor(["2 cups pasta"], restocked)).toMatchObject([{ status: "have" }]);
    expect(rowsFor(["200 g pasta"], { ...agreed, items: [] })).toMatchObject([
      { status: "missing" },
    ]);
    expect(offerOf(rowsFor(["200 g pasta"], stopUsing(agreed, offer)))).toEqual(offer);
  });

  test("a no moves on to the next kin", () => {
    const refused = rememberAnswer(kitchen, offer.standIn, false);
    expect(offerOf(rowsFor(["200 g pasta"], refused))).toBeUndefined();
    expect(offerOf(rowsFor(["200 g pasta"], kitchenOf(["fusilli"], refused)))?.item.name).toBe(
      "fusilli",
    );
  });

  test("a yes to dried thyme by the spoon is none for a bunch", () => {
    const dried = kitchenOf(["dried thyme"]);
    const agreed = rememberAnswer(dried, offerOf(rowsFor(["2 tbsp thyme"], dried)).standIn, true);
    expect(read(rowsFor(["1 tbsp thyme"], agreed))).toEqual(["have: 1 tbsp thyme"]);
    expect(read(rowsFor(["1 bunch thyme"], agreed))).toEqual(["missing: 1 bunch thyme"]);
  });
});

test("Need it anyway lists what has run out", () => {
  const kitchen = kitchenOf(["cumin"]);
  const ids = kitchen.items.map(({ id }) => id);
  expect(read(rowsFor(["1 tsp cumin"], markNeeded(kitchen, ids, true)))).toEqual([
    "missing: 1 tsp cumin",
  ]);
});

test("a tool matches only a tool, and anything else of that name is a question", () => {
  const kitchen = kitchenOf(["frying pan", "spider"]);
  expect(
    rowsFor([], kitchen, ["Large frying pan (for the eggs)", "wok or frying pan", "spider"]),
  ).toMatchObject([
    { status: "have" },
    { status: "have" },
    { status: "ask", doubt: { item: { name: "spider" } } },
  ]);
});

test("of two tools that a recipe offers, either will do", () => {
  const text =
    "Soup\nIngredients:\n2 leeks\nTools:\nfood processor or blender\nSteps:\nBlend the leeks in a food processor or blender.";
  const body = buildBody(sortText(text), { title: "Soup" }, STAMP.newId);
  expect(read(toBuyRows(body, kitchenOf(["leeks"])))).toEqual([
    "have: 2 leeks",
    "missing: food processor or blender",
  ]);
  expect(toBuyRows(body, kitchenOf(["leeks", "blender"])).filter(isOpen)).toEqual([]);
});

test("the list as text holds only what is to buy, in the cook's units", () => {
  const lines = ["8 oz flour", "250 ml milk", "6 eggs", "chives (optional)"];
  const rows = rowsFor(lines, kitchenOf(["milk", "2 eggs"]), ["whisk"]);
  expect(listAsText("To buy for Pancakes", recipeSections(linesOf(rows, [])), "metric")).toBe(
    "To buy for Pancakes\n\n- 225 g flour\n- chives (optional)\n\nRunning short:\n- 4 eggs (have 2, need 6)\n\nTools:\n- whisk",
  );
});
