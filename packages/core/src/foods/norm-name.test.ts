import fc from "fast-check";
import { normName } from "./norm-name";
import { FOOD_NAMES } from "./testing";

test.each([
  ["chillies", "chilli"],
  ["cookies", "cookie"],
  ["tomatoes", "tomato"],
  ["sloes", "sloe"],
  ["bay leaves", "bay leaf"],
  ["olives", "olive"],
  ["brioches", "brioche"],
  ["peaches", "peach"],
  ["octopuses", "octopus"],
  ["mince pies", "mince pie"],
  ["poppies", "poppy"],
  ["  Crème   Fraîche ", "creme fraiche"],
  ["Bread Crumbs", "breadcrumbs"],
  ["goat’s cheese", "goat cheese"],
  ["Half & Half", "half-and-half"],
  ["🥕 Carrots", "carrot"],
  ["mustard, Dijon", "Dijon mustard"],
  ["Milk (oat)", "oat milk"],
  ["very ripe large bananas", "banana"],
  ["hot chicken stock", "chicken stock"],
  ["firm but ripe pears", "pear"],
  ["good-quality free-range eggs", "egg"],
])("%s is %s", (one, other) => {
  expect(normName(one)).toBe(normName(other));
});

test.each([
  ["sweet potato", "potato"],
  ["smoked salmon", "salmon"],
  ["dried apricots", "apricots"],
  ["ground ginger", "ginger"],
  ["whole milk", "milk"],
  ["fresh yeast", "yeast"],
  ["chopped tomatoes", "tomatoes"],
  ["toasted sesame oil", "sesame oil"],
  ["firm tofu", "tofu"],
  ["hot sauce", "sauce"],
  ["soft cheese", "cheese"],
  ["bitters", "bitter"],
  ["🥕", "🍋"],
  ["豆腐", "味噌"],
])("%s is not %s", (one, other) => {
  expect(normName(one)).not.toBe(normName(other));
});

test("words that only look plural keep their ending", () => {
  const words = ["molasses", "hummus", "couscous", "asparagus", "watercress"];
  expect(words.map(normName)).toEqual(words);
});

test("normalising twice changes nothing", () => {
  const piece = fc.oneof(
    fc.constantFrom(...FOOD_NAMES),
    fc.constantFrom("fresh", "large", "s", "es", "ies", "ves", "(", ")", ",", "&", "'", "é", "İ"),
    fc.string({ unit: "grapheme", maxLength: 4 }),
  );
  const name = fc.tuple(fc.array(piece, { maxLength: 5 }), fc.constantFrom(" ", "", "-"));
  fc.assert(
    fc.property(name, ([pieces, gap]) => {
      const once = normName(pieces.join(gap));
      expect(normName(once)).toBe(once);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
