import { LIMITS } from "../../schemas";
import { entriesApart, readEntries, readKitchenList } from ".";

const namesIn = (text: string) => readEntries(text).map(({ name }) => name);

test.each([
  ["6 Eggs", { name: "Eggs", quantity: 6, kind: "ingredient" }],
  ["Red lentils 500g", { name: "Red lentils", quantity: 500, unit: "g" }],
  ["0,75 l stock", { name: "stock", quantity: 0.75, unit: "l" }],
  ["onions, 3", { name: "onions", quantity: 3 }],
  ["mascarpone (opened Tues)", { name: "mascarpone", note: "opened Tues" }],
  ["Milk (oat)", { name: "Milk (oat)" }],
  ["mustard, Dijon", { name: "mustard (Dijon)" }],
  ["Tea, peach", { name: "Tea (peach)" }],
  ["tin of pears", { name: "pears", quantity: 1, unit: "tin" }],
  ["spinach use by Fri", { name: "spinach", note: "use by Fri" }],
  ["chopped tomatoes", { name: "chopped tomatoes" }],
  ["eggs (none left)", { name: "eggs", quantity: 0 }],
  ["2 baking trays", { name: "baking trays", quantity: 2, kind: "tool" }],
  ["20cm cake tin", { name: "20cm cake tin", kind: "tool" }],
])("%s is one item", (text, entry) => {
  expect(readEntries(text)).toMatchObject([entry]);
});

test("a pasted list loses its headings, bullets and blank lines", () => {
  const list =
    "Fridge:\r\n- [ ] 6 eggs\r\n\r\n2. milk\n• peas, frozen\nflour, sugar,1,5 kg rice; wok";
  expect(namesIn(list)).toEqual(["eggs", "milk", "peas (frozen)", "flour", "sugar", "rice", "wok"]);
});

test.each([
  ["# Pantry\n## Fridge\n- milk", [{ name: "milk" }]],
  ["Pantry\nmilk", [{ name: "milk" }]],
  ["Pantry", []],
  ["Tools: wok, blender", ["wok", "blender"].map((name) => ({ name, kind: "tool" }))],
  ["Kitchen tools:\nThermomix", [{ name: "Thermomix", kind: "tool" }]],
  ["Acai bowls", [{ name: "Acai bowls", kind: "ingredient" }]],
  ["1 lb 4 oz beef", [{ name: "beef", quantity: 1.25, unit: "lb" }]],
  ["pots and pans", [{ name: "pots and pans", kind: "tool" }]],
  ["Olive oil (corner shop; big bottle)", [{ name: "Olive oil" }]],
  ["Eggs - out, rebuy", [{ name: "Eggs", quantity: 0 }]],
  ["Fridge: milk, eggs", [{ name: "milk" }, { name: "eggs" }]],
  ["flour;50;g", [{ name: "flour", quantity: 50, unit: "g" }]],
  ["eggs;0", [{ name: "eggs", quantity: 0 }]],
  ["threw away: limes, eggs", ["limes", "eggs"].map((name) => ({ name, quantity: 0 }))],
  ["Milk (oat), 2 l", [{ name: "Milk (oat)", quantity: 2, unit: "l" }]],
  ["bought 1 l milk\nused up the milk", [{ name: "milk", quantity: 0 }]],
  ["6 eggs\nthrew away: 2 eggs", [{ name: "eggs", quantity: 6 }]],
  ["milk, butter", [{ name: "milk" }, { name: "butter" }]],
  ["6;eggs;2;lemons", [{ quantity: 6 }, { name: "lemons", quantity: 2 }]],
  ["[x] rice [ ] oil", [{ name: "rice" }, { name: "oil", quantity: 0 }]],
  ["eggs (1 box of 6)", [{ name: "eggs", quantity: 1, unit: "box", note: "of 6" }]],
  ["tomatoes 400g x 3", [{ name: "tomatoes", quantity: 3, note: "400 g each" }]],
  ["tortillas, 1 pack of 6", [{ name: "tortillas", quantity: 1, unit: "pack", note: "of 6" }]],
  ["sausages (pack of 8)", [{ name: "sausages", quantity: 1, unit: "pack", note: "of 8" }]],
  ["fish", [{ name: "fish" }]],
  ["kitchen roll", [{ name: "kitchen roll" }]],
])("%j is read as meant", (text, entries) => expect(readEntries(text)).toMatchObject(entries));

test("headings and talk are handed back, for the review", () => {
  expect(readKitchenList("Fridge\nmilk\nDo we have jam?").leftOut).toEqual([
    "Do we have jam?",
    "Fridge",
  ]);
});

test("only a pair that reads both ways has another reading", () => {
  expect(entriesApart("Flour, rice")).toMatchObject([{ name: "Flour" }, { name: "rice" }]);
  expect(["eggs, milk", "peas, frozen", "rice flour"].filter(entriesApart)).toEqual([]);
});

test("text that names nothing adds nothing", () => {
  expect(readEntries(" \n, - \n12")).toEqual([]);
});

test.each([" ", ",", "(", "a ", "egg and ", "egg;", '"', "no ", "1 ", "a: ", "- ", "egg\t"])(
  "the longest text allowed, made only of %j, is read or refused in plain words",
  (piece) => {
    const read = () => {
      try {
        return readEntries(`milk\n${piece.repeat(LIMITS.textChars / piece.length - 5)}`)[0].name;
      } catch (error) {
        return error.message;
      }
    };
    expect(read()).toMatch(/^milk$|too long/);
  },
);

test("what is too long is refused, and says what to do", () => {
  expect(() => readEntries("a".repeat(LIMITS.nameChars + 1))).toThrow("one item on each line");
  expect(() => readEntries("egg\n".repeat(LIMITS.textChars))).toThrow("Add it in parts");
});
