import { forgetAnswer, type Kitchen, markNeeded, rememberAnswer } from "../inventory";
import type { Kin } from "./finder";
import { listAsText, questionText, type Row, rowText, toBuyRows } from "./index";
import { kitchenOf, recipeOf } from "./testing";

const rowsFor = (lines: string[], kitchen: Kitchen = kitchenOf([]), tools: string[] = []) =>
  toBuyRows(recipeOf(lines, tools), kitchen);
const read = (rows: Row[]) => rows.map((row) => `${row.status}: ${rowText(row)}`);
const offerOf = ([row]: Row[]) => (row?.status === "missing" ? row.offer : undefined);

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
    ["10 g flour", "2 cups flour", "have"],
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

describe("kin", () => {
  const kitchen = kitchenOf(["spring onion"]);
  const offer = offerOf(rowsFor(["2 scallions"], kitchen)) as Kin;

  test("stays listed, and asks", () => {
    expect(questionText(offer)).toBe("You have spring onion. Use those?");
    const oil = offerOf(rowsFor(["2 tbsp oil"], kitchenOf(["olive oil"]))) as Kin;
    expect(questionText(oil)).toBe("You have olive oil. Use that?");
  });

  test("a yes holds for other recipes and later purchases, until it is taken back", () => {
    const agreed = rememberAnswer(kitchen, offer.question, true);
    const restocked = kitchenOf(["Spring Onions"], { ...agreed, items: [] });
    expect(rowsFor(["1 scallion, sliced"], restocked)).toMatchObject([{ status: "have" }]);
    expect(rowsFor(["2 scallions"], { ...agreed, items: [] })).toMatchObject([
      { status: "missing" },
    ]);
    expect(offerOf(rowsFor(["2 scallions"], forgetAnswer(agreed, offer.question)))).toEqual(offer);
  });

  test("a no moves on to the next kin", () => {
    const refused = rememberAnswer(kitchen, offer.question, false);
    expect(offerOf(rowsFor(["2 scallions"], refused))).toBeUndefined();
    expect(offerOf(rowsFor(["2 scallions"], kitchenOf(["green onions"], refused)))?.item.name).toBe(
      "green onions",
    );
  });

  test("a stand-in can run short too", () => {
    const eggs = kitchenOf(["2 eggs"]);
    const { question } = offerOf(rowsFor(["6 egg yolks"], eggs)) as Kin;
    expect(read(rowsFor(["6 egg yolks"], rememberAnswer(eggs, question, true)))).toEqual([
      "short: 4 egg yolks",
    ]);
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
    { status: "missing", offer: { item: { name: "spider" } } },
  ]);
});

test("the list as text holds only what is to buy, in the cook's units", () => {
  const lines = ["8 oz flour", "250 ml milk", "6 eggs", "chives (optional)"];
  const rows = rowsFor(lines, kitchenOf(["milk", "2 eggs"]), ["whisk"]);
  expect(listAsText("Pancakes", rows, "metric")).toBe(
    "To buy for Pancakes\n\n- 225 g flour\n- chives (optional)\n\nRunning short:\n- 4 eggs (have 2, need 6)\n\nTools:\n- whisk",
  );
});
