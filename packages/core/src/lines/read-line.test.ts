import * as fc from "fast-check";
import { formatIngredient, isOptional, nameForCount, packSizeOf, readIngredientLine } from ".";

const read = (line) => readIngredientLine(line)[0];
const names = (line) => readIngredientLine(line).map(({ name }) => name);
const none = undefined;

// The line, its quantity, unit and name, and how it is shown where that differs from the line.
// biome-ignore format: a table reads best with one row a line
const CASES = {
  "faults reported against other apps": [
    ["250g brown lentils", 250, "g", "brown lentils", "250 g brown lentils"],
    ["40 grams oats", 40, "g", "oats", "40 g oats"],
    ["2 leeks", 2, none, "leeks"],
    ["stock 0.75 l", 0.75, "l", "stock", "0.75 l stock"],
    ["0,75 l stock", 0.75, "l", "stock", "0.75 l stock"],
    ["80 g feta, plus 1 tbsp to finish", 80, "g", "feta"],
  ],
  "another language's link after the unit": [
    ["200 g de lardons", 200, "g", "lardons", "200 g lardons"],
    ["20 cl d'huile", 20, "cl", "huile", "20 cl huile"],
    ["100 g di pecorino", 100, "g", "pecorino", "100 g pecorino"],
    ["500 g De Cecco penne", 500, "g", "De Cecco penne"],
  ],
  numbers: [
    ["1-1/2 cups kefir", 1.5, "cup", "kefir", "1½ cups kefir"],
    ["2 ⅓ T tahini", 2.3333, "tbsp", "tahini", "2⅓ tbsp tahini"],
    ["one and a half cups kefir", 1.5, "cup", "kefir", "1½ cups kefir"],
    ["1,000 g swede", 1000, "g", "swede", "1000 g swede"],
    ["1.250 g swede", 1250, "g", "swede", "1250 g swede"],
    ["1,250 kg beef", 1.25, "kg", "beef", "1.25 kg beef"],
    ["1,500 l stock", 1.5, "l", "stock", "1.5 l stock"],
    ["1 000 g flour", 1000, "g", "flour", "1000 g flour"],
    ["1\u202f250 ml milk", 1250, "ml", "milk", "1250 ml milk"],
    ["2 400 g tins tomatoes", 2, "tin", "tomatoes", "2 tins (400 g each) tomatoes"],
    ["2 150 g steaks", 2, none, "steaks", "2 steaks (150 g each)"],
    ["Half an onion", 0.5, none, "onion", "½ onion"],
    ["a quince", 1, none, "quince", "1 quince"],
    ["2 dozen cockles", 24, none, "cockles", "24 cockles"],
    ["2 or 3 figs", 2, none, "figs", "2–3 figs"],
    ["200g-250g spelt", 200, "g", "spelt", "200–250 g spelt"],
    ["~200 g spelt", 200, "g", "spelt", "about 200 g spelt"],
  ],
  "numbers and units that belong to the name": [
    ["00 flour", none, none, "00 flour"],
    ["2:1 sugar syrup", none, none, "2:1 sugar syrup"],
    ["2% milk", none, none, "2% milk"],
    ["five-spice powder", none, none, "five-spice powder"],
    ["half and half", none, none, "half and half"],
    ["2 T-bone steaks", 2, none, "T-bone steaks"],
    ["1 rib eye steak", 1, none, "rib eye steak"],
    ["7 cloves", 7, none, "cloves"],
    ["can opener", none, none, "can opener"],
    ["9x13 baking dish", none, none, "9x13 baking dish"],
    ["23 cm cake tin", none, none, "cake tin"],
  ],
  "second measures": [
    ["160g/5½oz suet", 160, "g", "suet", "160 g (5½ oz) suet"],
    ["1 cup (240 ml) kefir", 1, "cup", "kefir"],
    ["1 lb 4 oz beef", 1.25, "lb", "beef", "1¼ lb beef"],
    ["2lb 3oz swede", 2.1875, "lb", "swede", "2 lb 3 oz swede"],
    ["4 small or 2 large leeks", 4, none, "leeks"],
    ["1 large or 2-3 small onions, sliced", 1, none, "onions"],
    ["1 US cup (240 ml) milk", 1, "US cup", "milk"],
    ["2 metric cups rice", 2, "metric cup", "rice"],
    ["1 cup plus 2 tbsp spelt flour", 1, "cup", "spelt flour"],
    ["50 g ghee or 3 tbsp oil", 50, "g", "ghee", "50 g ghee, or 3 tbsp oil"],
  ],
  packs: [
    ["2x400g tins of chopped tomatoes", 2, "tin", "chopped tomatoes", "2 tins (400 g each) chopped tomatoes"],
    ["1 (15-ounce) can hominy, drained", 1, "can", "hominy", "1 can (15 ounce) hominy, drained"],
    ["400 g tin borlotti beans", 400, "g", "borlotti beans"],
    ["1, 8-inch flan case", 1, none, "flan case", "1 flan case (8 inch)"],
    ["Two 6oz trout fillets", 2, none, "trout fillets", "2 trout fillets (6 oz each)"],
  ],
  "words around the name": [
    ["2 heaped tbsp finely chopped fresh lovage", 2, "heaped tbsp", "fresh lovage"],
    ["3 large turnips, peeled", 3, none, "turnips"],
    ["2 leeks trimmed and washed", 2, none, "leeks", "2 leeks, trimmed and washed"],
    ["6 plump garlic cloves", 6, "clove", "garlic", "6 cloves plump garlic"],
    ["a few sprigs of savory", none, "sprigs", "savory"],
    ["a pinch of sumac", none, "pinch", "sumac", "pinch of sumac"],
    ["Juice of 2 large limes", 2, none, "limes"],
    ["as needed nigella seeds", none, none, "nigella seeds", "nigella seeds, as needed"],
    ["Garnish: borage", none, none, "borage", "borage, garnish"],
    ["▢\t2 duck eggs. ", 2, none, "duck eggs", "2 duck eggs"],
  ],
  "words that change what one buys": [
    ["200 g minced veal", 200, "g", "minced veal"],
    ["1 tsp ground mace", 1, "tsp", "ground mace"],
    ["4 boneless, skinless turkey thighs", 4, none, "boneless, skinless turkey thighs"],
    ["1 cup plain (all-purpose) flour", 1, "cup", "plain (all-purpose) flour"],
    ["butter or margarine", none, none, "butter or margarine"],
    ["400 g haddock, pollock or hake, skinned", 400, "g", "haddock, pollock or hake"],
    ["1 l stock, chicken or vegetable", 1, "l", "stock"],
  ],
  "kitchen entries": [
    ["Red lentils 500g", 500, "g", "Red lentils", "500 g Red lentils"],
    ["Oats (1 kg)", 1, "kg", "Oats", "1 kg Oats"],
    ["eggs x6", 6, none, "eggs", "6 eggs"],
    ["garlic: 3 cloves, minced", 3, "clove", "garlic", "3 cloves garlic, minced"],
    ["cocoa 250 g tin", 250, "g", "cocoa", "250 g tin cocoa"],
  ],
};

describe.each(Object.entries(CASES))("%s", (_, rows) => {
  test.each(rows.map((row) => [row[0], row]))("%s", (_line, row) => {
    const [line, quantity, unit, name, shown = line] = row;
    const fields = read(line);
    expect(readIngredientLine(line)).toHaveLength(1);
    expect([fields.quantity, fields.unit, fields.name]).toEqual([quantity, unit, name]);
    expect(fields.scalable).toBe(quantity !== undefined);
    expect(formatIngredient(fields)).toBe(shown);
    expect(read(shown)).toEqual(fields);
  });
});

test("chopped before measuring and chopped after are both a note, yet stay apart", () => {
  const [before, after] = ["1 cup chopped cobnuts", "1 cup cobnuts, chopped"];
  expect([read(before).note, read(after).note]).toEqual(["chopped", "chopped"]);
  expect([before, after].map((line) => formatIngredient(read(line)))).toEqual([before, after]);
});

describe("a line of several foods", () => {
  test.each([
    ["Salt and pepper to taste", ["Salt, to taste", "pepper, to taste"]],
    ["sea salt & freshly ground black pepper", ["sea salt", "freshly ground black pepper"]],
    ["olive oil, salt and pepper", ["olive oil", "salt", "pepper"]],
    ["¼ tsp each allspice, mace and cumin", ["¼ tsp allspice", "¼ tsp mace", "¼ tsp cumin"]],
    ["1 tsp each ground cumin and coriander", ["1 tsp ground cumin", "1 tsp ground coriander"]],
    ["dried thyme, oregano and salt", ["dried thyme", "dried oregano", "salt"]],
    ["½ tsp salt and ¼ tsp pepper", ["½ tsp salt", "¼ tsp pepper"]],
    ["1 cup flour, sugar, oats", ["1 cup flour", "sugar", "oats"]],
    ["2 carrots, leek and celery, diced", ["2 carrots, diced", "leek, diced", "celery, diced"]],
    ["rice and naan (optional)", ["rice, optional", "naan, optional"]],
  ])("%s is taken apart", (line, shown) => {
    expect(readIngredientLine(line).map((fields) => formatIngredient(fields))).toEqual(shown);
  });

  test.each([
    "sweet and sour sauce",
    "tomato and basil sauce",
    "salt and vinegar crisps",
    "macaroni and cheese",
    "red and green pepper",
    "lemon, zest and juice",
    "1 cup nuts, walnuts, pecans",
    "1 l stock, chicken, beef",
    "herbs, such as basil and parsley",
  ])("%s is one food", (line) => {
    expect(names(line)).toHaveLength(1);
  });
});

test.each([
  ["capers (optional)", true],
  ["Optional: capers", true],
  ["1 tbsp optional capers, rinsed", true],
  ["capers, rinsed, if desired", true],
  ["1 tbsp capers, plus more if desired", false],
  ["1 tbsp capers, plus a few to finish (optional)", false],
  ["capers", false],
])("%s is optional: %s", (line, expected) => {
  expect(isOptional(read(line))).toBe(expected);
});

test("the cook's units apply, unless the line has a second measure of its own", () => {
  expect(formatIngredient(read("8 oz suet"), "metric")).toBe("225 g suet");
  expect(formatIngredient(read("8 oz (250 g) suet"), "metric")).toBe("8 oz (250 g) suet");
  expect(formatIngredient(read("1 lb 4 oz suet"), "metric")).toBe("565 g suet");
});

test.each([
  ["2 x 400 g tins tomatoes", { quantity: 400, unit: "g" }],
  ["1 pack (500 g) pasta", { quantity: 500, unit: "g" }],
  ["1 (15-ounce) can hominy, drained", { quantity: 15, unit: "oz" }],
  ["rice 2 x 1kg", { quantity: 1, unit: "kg" }],
  ["4 salmon fillets (150 g each)", { quantity: 150, unit: "g" }],
  ["2 trout, about 10 oz (280 g) each", { quantity: 10, unit: "oz" }],
  ["1 chicken (1.5 kg)", { quantity: 1.5, unit: "kg" }],
  ["1 box of 6 eggs", { quantity: 6 }],
  ["2 packs of 8 sausages", { quantity: 8 }],
  ["2 carrots (about 150 g)", none],
  ["1 tin tomatoes, plus 100 ml water", none],
  ["400 g tin of chickpeas", none],
])("one of %s holds %j", (line, size) => {
  expect(packSizeOf(read(line))).toEqual(size);
});

test.each([
  ["bone-in chicken thigh", "bone-in chicken thighs"],
  ["bone in chicken thigh", "bone in chicken thighs"],
  ["skin on salmon fillet", "skin on salmon fillets"],
  ["corn on the cob", "corn on the cob"],
  ["Bay Leaf", "Bay Leaves"],
  ["chipotle in adobo", "chipotles in adobo"],
  ["cookie", "cookies"],
  ["red chilli", "red chillies"],
  ["whole trout", "whole trout"],
])("one %s, several %s", (one, several) => {
  expect([nameForCount(several, 1), nameForCount(one, 20)]).toEqual([one, several]);
});

test.each(["", " \t", "-", "200 g", "2"])("%j names nothing", (line) => {
  expect(readIngredientLine(line)).toEqual([]);
});

test("a line that no recipe can hold is left whole, unread", () => {
  const line = "1 g ".repeat(47_500);
  expect(readIngredientLine(line)).toEqual([{ name: line, scalable: false }]);
});

test("any text is read without a throw, and no unknown word is lost", () => {
  const tokens =
    `2 ½ 1/2 0,5 1-2 x g cups tin cloves large chopped and or of plus each , ( ) / - ; to
    taste salt pepper juice a about quorb zindle 🍋 鸡蛋`.split(/\s+/);
  const lines = fc.array(fc.constantFrom(...tokens), { maxLength: 9 }).map((all) => all.join(" "));
  fc.assert(
    fc.property(fc.oneof(lines, lines, fc.string({ unit: "binary" })), (line) => {
      const all = readIngredientLine(line);
      const shown = all.map((fields) => formatIngredient(fields)).join(" ");
      for (const { name, quantity = 0 } of all) {
        expect(name).not.toBe("");
        expect(Number.isFinite(quantity)).toBe(true);
      }
      for (const word of line.match(/quorb|zindle|🍋|鸡蛋/gu) ?? []) expect(shown).toContain(word);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
