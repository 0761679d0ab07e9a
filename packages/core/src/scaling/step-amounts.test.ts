import * as fc from "fast-check";
import { bodyFrom } from "../sorting/testing";
import { scaleBody, stepAtServings, stepPieces } from ".";

const LIST =
  "400 g sugar; 2 eggs; 1 onion; 1 lemon; 4 tortillas; 2 zorbles; 3 cm ginger; 2 salmon fillets";

const scaled = (text, servings) => {
  const body = bodyFrom(`Serves 2\nIngredients:\n${LIST.replaceAll("; ", "\n")}\nSteps:\nStir.`);
  return scaleBody({ ...body, steps: [{ ...body.steps[0], text }] }, servings);
};
const shown = (text, servings = 4) => {
  const body = scaled(text, servings);
  return stepAtServings(body.steps[0], body).text;
};

test.each([
  ["Melt 25 g butter in pan", "Melt 50 g butter in pan"],
  ["Stir into 200 ml milk", "Stir into 400 ml milk"],
  ["Bring 400 ml water to the boil", "Bring 800 ml water to the boil"],
  ["Add a tablespoon of oil", "Add 2 tbsp of oil"],
  ["Stir in 50 g of the sugar", "Stir in 100 g of the sugar"],
  ["Tip in the 400g tin of chickpeas.", "Tip in the 2 × 400g tins of chickpeas."],
  ["Add 2 x 400 g tins of tomatoes.", "Add 4 × 400 g tins of tomatoes."],
  ["Add a ½ cup of stock.", "Add 1 cup of stock."],
  ["Beat an egg with half a lemon's juice.", "Beat 2 eggs with 1 lemon's juice."],
  ["Add a can (400 ml) of coconut milk.", "Add 2 × 400 ml cans of coconut milk."],
  ["Add 2 tins (400 g each) of beans.", "Add 4 × 400 g tins of beans."],
  ["Add half a tin of water.", "Add 1 tin of water."],
  ["Add the juice of 1 lemon and the zest of 2.", "Add the juice of 2 lemons and the zest of 4."],
  ["Pour 150 ml of the batter into a jug.", "Pour 300 ml of the batter into a jug."],
  ["Spoon into 12 muffin cases.", "Spoon into 24 muffin cases."],
  ["Separate 1 of the eggs.", "Separate 2 of the eggs."],
  ["Grate 2 cm of ginger over 1 zorble.", "Grate 4 cm of ginger over 2 zorbles."],
  ["Heat the remaining tablespoon of oil.", "Heat the remaining 2 tbsp of oil."],
  ["Add 1 cup (240 ml) water.", "Add 2 cups (480 ml) water."],
  ["Add ½ tsp each of cumin and salt.", "Add 1 tsp each of cumin and salt."],
  ["Shape into 4 patties, 2 cm thick.", "Shape into 8 patties, 2 cm thick."],
  ["Ladle into two warm bowls.", "Ladle into 4 warm bowls."],
  [
    "Fry in 1 tbsp oil for 3 minutes on each side.",
    "Fry in 2 tbsp oil for 3 minutes on each side.",
  ],
  ["Reserve a cup of the cooking water.", "Reserve 2 cups of the cooking water."],
  [
    "Whisk 1 heaped tsp cornflour with 2-3 tbsp cold water.",
    "Whisk 2 heaped tsp cornflour with 4–6 tbsp cold water.",
  ],
  ["Add 3 cloves garlic and 2 bay leaves.", "Add 6 cloves garlic and 4 bay leaves."],
  ["Sear 1 salmon fillet at 200C.", "Sear 2 salmon fillets at 200C."],
  ["Simmer until reduced to about 150 ml.", "Simmer until reduced to about 300 ml."],
  [
    "Pour over enough boiling water to make 1 litre.",
    "Pour over enough boiling water to make 2 l.",
  ],
  [
    "Put 100g flour in a bowl and crack in 1 egg.",
    "Put 200 g flour in a bowl and crack in 2 eggs.",
  ],
  ["Brush with one beaten egg.", "Brush with 2 beaten eggs."],
  ["Add a further 50ml stock if dry.", "Add a further 100 ml stock if dry."],
  [
    "Dissolve 1 stock cube in 500 ml water in a jug.",
    "Dissolve 2 stock cubes in 1000 ml water in a jug.",
  ],
  ["Fill a pan with 2 litres water.", "Fill a pan with 4 l water."],
  ["Add a cup and a half of rice.", "Add 3 cups of rice."],
  ["Cut 100 g butter into 1 cm cubes.", "Cut 200 g butter into 1 cm cubes."],
  ["Top with 2 slices of ham.", "Top with 4 slices of ham."],
  [
    "Add 50 g sugar, then beat in the eggs one at a time.",
    "Add 100 g sugar, then beat in the eggs one at a time.",
  ],
  ["Add 150 g dark chocolate (70%).", "Add 300 g dark chocolate (70%)."],
  ["Crumble in 1 tsp five-spice.", "Crumble in 2 tsp five-spice."],
  ["Add 2 tbsp water to the pan.", "Add 4 tbsp water to the pan."],
  ["Stir in 100 g of the spice mix.", "Stir in 200 g of the spice mix."],
  ["Whisk 2 yolks with 1 tbsp cooking oil.", "Whisk 4 yolks with 2 tbsp cooking oil."],
])("doubled, %s reads %s", (written, right) => {
  expect(shown(written)).toBe(right);
});

test.each([
  "Heat the oven to gas mark 6.",
  "Bake at 180C for 20-25 minutes.",
  "Bake at 180c (160 fan), or 350℉.",
  "Set the oven to 200 and wait 1 h 30.",
  "Pour into a 2 litre dish, a 900g loaf tin or a 9x13 pan.",
  'Line an 8" tin, and a 12-hole muffin tray.',
  "Roast a 2 kg chicken for 20 minutes per 500 g.",
  "Add half the sugar, then ⅓ of the cream.",
  "Cut the onion into 8 wedges and the lemon in half.",
  "Add the stock, 100 ml at a time.",
  "Spoon 2 tbsp filling onto each wrapper.",
  "For each pancake, pour in 50 ml.",
  "Ladle ¼ cup of batter into the pan.",
  "Roll into 30 g balls, the size of a lemon.",
  "Add the flour in ½ cup increments.",
  "Fold 3 times, as in step 2, on speed 4.",
  "Add a pinch of salt and a little sugar.",
  "Lay one tortilla in the pan and top with 30 g cheese. Repeat.",
  "Fry in 2 batches, turning with 2 forks.",
  "Cover with 2 cm of water.",
  "Microwave at 800W for 90 seconds.",
  "Stir with a tablespoon, in a cup.",
  "Keeps for 3 days.",
])("%s never scales", (text) => {
  expect(scaled(text, 4).steps[0].asWritten).toBeUndefined();
});

test("halved, a plural follows its count", () => {
  expect(shown("Beat 2 large eggs, and shape into 3 patties.", 1)).toBe(
    "Beat 1 large egg, and shape into 2 patties.",
  );
});

test("each scaled figure says what it was", () => {
  const body = scaled("Stir in 50 g of the sugar.", 4);
  expect(stepPieces(body.steps[0], body)).toEqual([
    { text: "Stir in " },
    { text: "100 g", was: "50 g" },
    { text: " of the sugar." },
  ]);
});

test("among any clauses, only the amounts change", () => {
  const fixed = fc.constantFrom(
    "bake at 180C",
    "heat to gas mark 4",
    "simmer for 10 min",
    "rest 1 hour",
    "use a 20 cm tin",
    "tip into a 2 litre dish",
  );
  const amount = fc
    .tuple(
      fc.integer({ min: 2, max: 90 }),
      fc.constantFrom("g butter", "ml water", "g of the sugar"),
    )
    .map(([tens, food]) => [`add ${tens * 10} ${food}`, `add ${tens * 20} ${food}`]);
  const clauses = fc.array(
    fc.oneof(
      amount,
      fixed.map((text) => [text, text]),
    ),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(clauses, fc.constantFrom(", ", " and ", ". ", ", then "), (all, join) => {
      const [written, right] = [0, 1].map((at) => all.map((pair) => pair[at]).join(join));
      expect(shown(written)).toBe(right);
    }),
    { seed: 1, numRuns: 200 },
  );
});
