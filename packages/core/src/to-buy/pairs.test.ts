import { readFileSync } from "node:fs";
import { verdictOn } from "./testing";

type Pair = { kind: string; need: string; have: string[]; buy: boolean };

/** Names alone must settle these kinds; any other may be listed with a question. */
const NEVER_ASKED = ["plural", "case-space-accent", "descriptor", "identity-word"];

const isRight = ({ kind, need, have, buy }: Pair) => {
  const verdict = verdictOn(need, have);
  if (buy) return verdict === "buy";
  return verdict === "have" || (verdict === "ask" && !NEVER_ASKED.includes(kind));
};

const pairsIn = (file: string): Pair[] =>
  readFileSync(new URL(`fixtures/${file}`, import.meta.url), "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

// All three files are model-labelled.
test("pairs with amounts: no lack is hidden, and what is plainly there is not asked about", () => {
  const wrong = pairsIn("amounts.jsonl").filter(
    ({ need, have, buy }) => buy === (verdictOn(need, have) === "have"),
  );
  expect(wrong).toEqual([]);
});

test("under a tenth of what the cook owns ends in a question", () => {
  const owned = pairsIn("pairs.jsonl").filter(({ buy }) => !buy);
  expect(owned.filter(({ need, have }) => verdictOn(need, have) === "ask").length).toBeLessThan(
    owned.length / 10,
  );
});

describe.each(["pairs.jsonl", "more-pairs.jsonl"])("%s", (file) => {
  const pairs = pairsIn(file);

  test("nothing that the cook lacks is hidden", () => {
    expect(pairs.filter(({ need, have, buy }) => buy && verdictOn(need, have) === "have")).toEqual(
      [],
    );
  });

  test("at most one pair in a hundred is wrong", () => {
    const wrong = pairs.filter((pair) => !isRight(pair));
    expect(wrong.slice(Math.floor(pairs.length / 100))).toEqual([]);
  });
});

test.each([
  ["1 red cabbage", "red cabbage (jar)"],
  ["1 tbsp lavender or acacia honey", "lavender"],
  ["3 cloves garlic, crushed to a paste with salt", "garlic"],
  ["200 g fresh pasta sheets", "pasta sheets"],
  ["2 chicken breasts", "sliced chicken breast"],
  ["1 tsp red pepper", "2 red peppers"],
  ["1 bunch thyme", "jar of thyme"],
  ["1 tsp fennel", "2 fennel bulbs"],
  ["2 cm ginger", "1 jar ginger"],
  ["200 g flour, sifted with baking powder", "flour"],
  ["1 tbsp cornflour, slaked with sherry", "cornflour"],
  ["100 g raisins, plumped in rum", "raisins"],
  ["2 chicken breasts, marinated in yogurt", "chicken breasts"],
  ["4 slices bread, spread with butter", "bread"],
  ["6 ginger or digestive biscuits", "ginger"],
  ["1 cup milk", "milk (expired)"],
  ["1 cup milk", "milk (from oats)"],
  ["300 ml cream", "cream (half and half)"],
  ["300 g tuna, sashimi grade", "3 tins tuna"],
  ["500 g fresh crab", "1 tin crab"],
  ["200 g chickpeas, soaked overnight", "2 tins chickpeas"],
  ["2 beetroot", "1 jar beetroot"],
  ["1 pumpkin", "1 can pumpkin"],
  ["1 orange", "1 carton orange"],
  ["2 apples", "1 l apple"],
  ["2 tbsp sesame oil, toasted", "sesame oil"],
  ["4 potato or wheat rolls", "potatoes"],
  ["200 g prunes, soaked overnight in brandy", "prunes"],
  ["1 tbsp gelatine, sprinkled over apple juice", "gelatine"],
  ["100 g chocolate, melted together with butter", "chocolate"],
  ["100 ml milk", "Milk, almond, 1 l"],
])("%j is not hidden by %j", (need, have) => {
  expect(verdictOn(need, [have])).not.toBe("have");
});

test.each([
  ["400 g chopped tomatoes", "chopped tomatoes"],
  ["1 tin sweetcorn", "sweetcorn"],
  ["1 tsp oregano", "1 jar oregano"],
  ["200 g tuna, packed in olive oil", "tuna"],
  ["4 slices bread, processed into breadcrumbs", "bread"],
  ["1 head garlic, separated into cloves", "garlic"],
])("%j is met by %j", (need, have) => {
  expect(verdictOn(need, [have])).not.toBe("buy");
});
