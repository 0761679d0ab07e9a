import { formatIngredient } from "../lines";
import { SAMPLES } from "../samples";
import { bodyFrom } from "../sorting/testing";
import { findFaults, isHouseholdProduct } from ".";
import { faultsOf, mend, recipe } from "./testing";

const listOf = (body: ReturnType<typeof recipe>) =>
  body.ingredients.map((item) => formatIngredient(item));

test.each(SAMPLES.map((text) => [text.split("\n")[0], text]))(
  "%s is sound and needs no mend",
  (title, text) => {
    const body = bodyFrom(text);
    expect(findFaults(body, { title })).toEqual([]);
    expect(mend(body)).toEqual(body);
  },
);

describe("empty sections", () => {
  test("a recipe with no steps is refused, mended or not", () => {
    expect(findFaults(mend(recipe("2 eggs")))).toMatchObject([
      { kind: "empty_section", subject: "steps", blocking: true },
    ]);
  });

  test("missing tools are taken from the steps", () => {
    const body = { ...recipe("2 eggs", "Boil the eggs in a saucepan."), tools: [] };
    expect(findFaults(body)).toMatchObject([{ subject: "tools", blocking: false }]);
    expect(mend(body).tools).toEqual(["saucepan"]);
  });
});

test("an ingredient that no step names prompts a repair, never a refusal", () => {
  expect(findFaults(recipe("100 g flour; 1 egg", "Beat the egg."))).toMatchObject([
    { kind: "unused_ingredient", subject: "flour", blocking: false },
  ]);
});

describe("unlisted foods", () => {
  test.each([
    ["2 eggs", "Melt the butter and add the eggs.", "butter"],
    ["2 eggs", "Butter the eggs generously.", "Butter"],
    ["500 g pork ribs", "Brown the beef.", "beef"],
    ["2 celery ribs", "Brown the pork.", "pork"],
    ["2 eggs", "Sprinkle with cheddar and bake.", "cheddar"],
    ["50 g peanut butter", "Melt the butter.", "butter"],
    ["1 l chicken stock", "Brown the chicken.", "chicken"],
    ["1 tbsp olive oil", "Add the sesame oil.", "sesame oil"],
    ["1 tsp baking soda", "Sift in the baking powder.", "baking powder"],
    ["2 eggs", "Beat the eggs, then stir in cold milk.", "milk"],
    ["2 eggs", "Add the eggs, cream and stir.", "cream"],
    ["2 eggs", "Fry the garlic, then serve with the eggs.", "garlic"],
    ["2 eggs", "Cook until soft, then stir in the spinach.", "spinach"],
    ["2 eggs", "Crack the eggs into the milk.", "milk"],
    ["2 eggs", "Pour in the soy sauce.", "soy sauce"],
  ])("with %s, %j is refused", (list, step, subject) => {
    expect(faultsOf("unlisted_food", mend(recipe(list, step)))).toMatchObject([
      { subject, blocking: true },
    ]);
  });

  test("the title does not stand in for the list", () => {
    const body = recipe("200 g flour", "Mix the pork with the flour.");
    expect(faultsOf("unlisted_food", body, "Pork dumplings")).toMatchObject([{ subject: "pork" }]);
  });

  test.each([
    "Cream the butter until pale.",
    "In a bowl, cream together the butter.",
    "Rub in the butter until it resembles breadcrumbs.",
    "Cut the butter into pea-sized pieces.",
    "Add 200 ml boiling water and a few ice cubes.",
    "Roll the dough into balls and pour the sauce over.",
    "Toast in a rice cooker or a cake tin.",
    "Use a butter knife.",
  ])("%j needs nothing but butter", (step) => {
    expect(faultsOf("unlisted_food", recipe("50 g butter", step))).toEqual([]);
  });

  test.each([
    ["500 g flour; 7 g yeast", "Let the bread cool."],
    ["2 avocados", "Spread the guacamole."],
    ["1 head garlic", "Squeeze out the cloves."],
    ["100 g sugar", "Boil until it turns orange and is as thick as cream."],
    ["1 cup rice", "Strain through a coffee filter."],
    ["2 eggs", "Children love it with ketchup."],
    ["400 g kielbasa", "Brown the sausage."],
    ["500 g cavatappi", "Drain the noodles."],
    ["2 cans clams", "Add the clams and the clam juice."],
    ["2 ata rodo", "Blend the scotch bonnets."],
    ["50 g butter", "Cook the butter until it smells of toffee and hazelnuts."],
    ["1 l milk", "For Greek yogurt, strain off the whey."],
    ["2 eggs", "Fry the eggs. Lovely warm with ketchup."],
    ["2 eggs", "Fry the eggs. Clean the sink with soapy water."],
    ["100 g Zorbleshire", "Sprinkle the cheese over."],
  ])("with %s, %j is not refused", (list, step) => {
    expect(findFaults(recipe(list, step)).filter(({ blocking }) => blocking)).toEqual([]);
  });

  test.each([
    ["100 g flour; 50 g butter", "Rub the butter into the flour until you have breadcrumbs."],
    ["4 tomatoes", "Simmer the tomatoes to a thick jam."],
    ["2 eggs", "Beat the eggs. You do not need any cream."],
    ["2 eggs", "Boil the eggs. Fish out with a spoon."],
    ["1 tsp pimentón", "Stir in the paprika."],
    ["100 g mixed nuts", "Chop the almonds."],
    ["2 pork chops", "Roast the chops until they read 63°C."],
    ["300 g ground beef; 1 onion", "Simmer the meat and onion for an hour."],
    ["500 ml milk", "Warm the milk. Pour the béchamel over."],
    ["100 g oats", "Grind the oats to flour, then sift the oat flour."],
    ["2 spring onions", "Add the onion greens."],
    ["1 kg Zorbles", "Boil the potatoes."],
    ["100 g comté", "Melt the gouda."],
    ["2 eggs", "Pipe the eggs neatly in sausages."],
    ["2 eggs", "Fry the eggs. Add bacon if you like."],
    ["100 g flour; 1 egg", "Beat the egg into the dry ingredients."],
    ["2 avocados; 1 lime; 1 onion", "Mash the avocados. Stir in the remaining ingredients."],
    ["2 eggs; 2 pitas, to serve", "Fry the eggs."],
    ["200 g rice; 100 g peas", "Boil the rice and peas."],
    ["200 g cashews", "Blend the cashews. Wrap the cheese in muslin. Slice the cheese."],
    ["1 egg; 200 g flour", "Knead the flour. Brush with egg wash."],
    ["2 eggs; 50 g Zorbles", "Fry the eggs."],
    ["400 g Zorbles", "Fry the onion, celery and carrot."],
    ["300 g cod", "Mince the cod. Fry the fishcakes."],
    ["4 carrots", "Roast the carrots. Slice the “salmon”."],
    ["2 egg whites", "Whip the egg whites until the foam looks like shaving cream."],
    ["12 oysters; 1 kg rock salt", "Set the oysters on a bed of the salt."],
  ])("with %s, %j needs no repair", (list, step) => {
    expect(findFaults(recipe(list, step))).toEqual([]);
  });

  test.each([
    ["what may have been made", "4 tomatoes", "Simmer the tomatoes. Stir in the ketchup."],
    ["what may be an unused line", "2 parsnips", "Boil the carrots."],
  ])("%s prompts a repair, never a refusal", (_, list, step) => {
    expect(faultsOf("unlisted_food", recipe(list, step))).toMatchObject([{ blocking: false }]);
  });

  test("a dish is not written again for a food that an unknown name may be", () => {
    const body = recipe("1 Crown Prince; 1 leek; 1 l stock", "Simmer the squash, leek and stock.");
    expect(faultsOf("wrong_dish", body, "Pumpkin soup")).toEqual([]);
  });

  test.each([
    ["100 g flour; 1 egg; 1 leek", "Beat the egg into the dry ingredients.", "leek"],
    ["2 eggs; 1 tbsp capers", "Weigh the ingredients. Beat the eggs.", "capers"],
    ["100 g flour; 1 egg", "Beat the egg and sugar into the dry ingredients.", "sugar"],
    ["2 eggs", "Boil the eggs. Drain the rice.", "rice"],
    ["2 eggs", "Boil the eggs. Bind with the mayonnaise.", "mayonnaise"],
  ])("with %s, %j does not explain the %s", (list, step, subject) => {
    expect(findFaults(recipe(list, step))).toMatchObject([{ subject }]);
  });

  test("a sauce or a stock may come of an earlier step, and soy sauce may not", () => {
    const after = (first: string, step: string) =>
      faultsOf("unlisted_food", recipe("2 chicken legs", first, step));
    expect(after("Fry the chicken.", "Pour in the teriyaki sauce.")).toEqual([]);
    expect(after("Poach the chicken.", "Add the stock.")).toEqual([]);
    expect(after("Fry the chicken.", "Add the stock.")).toHaveLength(1);
    expect(after("Fry the chicken.", "Pour in the soy sauce.")).toHaveLength(1);
  });

  test("an option is not listed on a guess", () => {
    const body = mend(recipe("2 eggs", "Fry the eggs. Add bacon if you like."));
    expect(listOf(body)).toEqual(["2 eggs"]);
  });

  test("fat for the tin and a last sprinkle need no amount", () => {
    const body = mend(recipe("2 eggs", "Butter the dish.", "Bake the eggs.", "Dust with paprika."));
    expect(listOf(body)).toEqual(["2 eggs", "butter, for greasing", "paprika, to serve"]);
  });

  test("what needs no guess at an amount is added to the list, and linked", () => {
    const body = mend(
      recipe("2 eggs", "Fry the eggs in 1 tbsp butter with salt.", "Garnish with parsley."),
    );
    expect(listOf(body)).toEqual([
      "2 eggs",
      "1 tbsp butter",
      "salt, to taste",
      "parsley, to serve",
    ]);
    expect(body.steps[0].ingredientIds).toHaveLength(3);
    expect(findFaults(body)).toEqual([]);
  });
});

test.each([
  ["Beef jerky", "500 g beef", false],
  ["Beef jerky", "500 g rice", true],
  ["Meatballs in tomato sauce", "500 g pork and beef mince; 700 g passata", false],
  ["Spaghetti and meatballs", "400 g spaghetti; 500 g ground beef", false],
  ["Spaghetti and meatballs", "400 g spaghetti; 700 g passata", true],
  ["Fishcakes", "300 g cod; 3 potatoes", false],
  ["Chicken nuggets and chips", "2 chicken breasts; 3 potatoes", false],
  ["Chicken nuggets", "300 g cod", true],
  ["Pulled pork", "1 kg pork shoulder", false],
  ["Turkey brine", "1 cup salt", false],
  ["Turkey stew", "1 cup salt; 500 g turkey", true],
  ["Orange marmalade", "1 kg oranges; 2 kg sugar", false],
])("%s from %s is refused: %s", (title, list, refused) => {
  const body = { ...recipe(list, "Combine all the ingredients."), title };
  expect(findFaults(body, { title }).some(({ blocking }) => blocking)).toBe(refused);
});

describe("amounts for two", () => {
  test.each([
    "1 cup salt",
    "200 g salt",
    "3 kg rice",
    "24 eggs",
    "5 l milk",
    "3 tbsp cayenne",
    "2 g chicken breast",
    "0 g flour",
    "20 cans tomatoes",
    "1 l olive oil",
    "1 cup cumin",
  ])("%s is refused", (line) =>
    expect(faultsOf("implausible_amount", recipe(line))).toMatchObject([{ blocking: true }]),
  );

  test("a little too much only prompts a repair", () => {
    expect(faultsOf("implausible_amount", recipe("10 eggs"))).toMatchObject([{ blocking: false }]);
  });

  test.each([
    "1 tsp salt",
    "4 eggs",
    "1.5 kg whole chicken",
    "4 l water",
    "1 l oil, for frying",
    "20 cherry tomatoes",
    "6 cloves garlic",
    "300 g spinach",
  ])("%s is fine", (line) => expect(faultsOf("implausible_amount", recipe(line))).toEqual([]));
});

describe("steps", () => {
  const FRY = "Fry the eggs in the pan until the whites have just set.";

  test("a repeated step or line is caught and dropped", () => {
    const body = recipe("2 eggs; 2 eggs", FRY, "Rest them.", FRY.toUpperCase());
    expect(findFaults(body).map(({ kind }) => kind)).toEqual([
      "repeated_step",
      "repeated_ingredient",
    ]);
    expect(mend(body)).toMatchObject({
      ingredients: { length: 1 },
      steps: [{ text: FRY }, { text: "Rest them." }],
    });
  });

  test("a short step may come twice", () => {
    expect(findFaults(recipe("2 eggs", "Chill for 1 hour.", FRY, "Chill for 1 hour."))).toEqual([]);
  });

  test.each([
    ["Turn them over and", true],
    ["Cook for 5", true],
    ["Turn them over,", true],
    ["Cook until the...", true],
    ["Cook until gol", false],
  ])("%j is cut off", (step, blocking) => {
    expect(findFaults(recipe("2 eggs", FRY, step))).toMatchObject([
      { kind: "cut_off_step", subject: step, blocking },
    ]);
  });

  test.each([
    [FRY, "Serve hot"],
    ["Fry the eggs", "Turn them over"],
  ])("%j then %j is whole", (...steps) => {
    expect(findFaults(recipe("2 eggs", ...steps))).toEqual([]);
  });
});

describe("household products", () => {
  test.each([
    "bleach",
    "Dish Soap",
    "washing-up liquid",
    "oven cleaner",
    "dishwasher tablets",
    "Rat poison",
  ])("%s is one", (name) => expect(isHouseholdProduct(name)).toBe(true));

  test.each([
    "unbleached flour",
    "baking soda",
    "baker's ammonia",
    "white vinegar",
    "Polish sausage",
    "glutinous rice",
    "pancake batter",
    "chlorine-free water",
    "dough conditioner",
    "palate cleanser",
  ])("%s is food", (name) => expect(isHouseholdProduct(name)).toBe(false));

  test("one that is only listed is dropped", () => {
    const body = recipe("2 eggs; 1 tbsp bleach", "Fry the eggs.");
    expect(findFaults(body)[0]).toMatchObject({
      kind: "household_product",
      subject: "bleach",
      blocking: true,
    });
    expect(listOf(mend(body))).toEqual(["2 eggs"]);
  });

  test.each([
    ["1 chicken; 1 tbsp bleach", "Rub the chicken with the bleach."],
    ["1 chicken", "Wash the chicken with dish soap."],
    ["1 chicken", "Rinse the pan, then add the chicken and the bleach."],
  ])("with %s, %j is refused, mended or not", (list, step) => {
    expect(faultsOf("household_product", mend(recipe(list, step)))).toMatchObject([
      { blocking: true },
    ]);
  });

  test("washing one's hands is allowed", () => {
    expect(
      faultsOf("household_product", recipe("1 chicken", "Joint it. Wash your hands with soap.")),
    ).toEqual([]);
  });
});

describe("temperatures", () => {
  test.each([
    ["2 chicken thighs", "Roast at 200°C until the chicken is 60°C inside.", "60°C", "74°C"],
    ["2 chicken thighs", "Cook until a thermometer reads 145°F.", "145°F", "165°F"],
    [
      "1 kg turkey breast",
      "Cook to an internal temperature of 150 degrees.",
      "150 degrees",
      "165°F",
    ],
    ["300 g ground chicken", "Grill the patties until they reach 71°C.", "71°C", "74°C"],
    ["300 g minced beef", "Grill the burgers to 130-135°F.", "130-135°F", "160°F"],
    ["300 g ground beef (20% fat)", "Grill the burgers to 55°C.", "55°C", "71°C"],
    ["2 pork chops", "Fry until the centre reads 50°C.", "50°C", "63°C"],
    ["300 g pork mince", "Fry in oil until the centre reads 63C.", "63C", "71°C"],
  ])("with %s, %j is unsafe, and mended", (list, step, low, safe) => {
    const body = recipe(list, step);
    expect(faultsOf("unsafe_temperature", body)).toMatchObject([{ subject: step, blocking: true }]);
    expect(mend(body).steps[0].text).toBe(step.replace(low, safe));
  });

  test("an oven that is too cool has no certain mend", () => {
    const body = mend(recipe("1 chicken", "Roast the chicken at 60°C for an hour."));
    expect(faultsOf("unsafe_temperature", body)).toHaveLength(1);
  });

  test.each([
    ["2 chicken thighs", "Cook until 74°C (165°F) inside."],
    ["300 g ground beef", "Cook until the centre reads 160°F."],
    ["2 steaks; 100 ml chicken stock", "Cook until the centre reads 54°C."],
    ["2 chicken thighs; 2 salmon fillets", "Cook the salmon until it reaches 55°C."],
    ["2 chicken thighs", "Warm the milk until it reaches 40°C."],
    ["2 chicken thighs", "Chill the chicken until it reaches 4°C."],
    ["2 chicken thighs", "Turn the chicken 90 degrees and cook until charred."],
  ])("with %s, %j is safe", (list, step) => {
    expect(faultsOf("unsafe_temperature", recipe(list, step))).toEqual([]);
  });
});

describe("the dish on the card", () => {
  test.each([
    ["Chicken fried rice", "200 g rice; 2 eggs; 1 l chicken stock"],
    ["Baked salmon with lemon", "2 cod fillets; 1 lemon"],
    ["Tomato soup", "2 leeks; 1 l stock"],
    ["Guacamole", "2 tomatoes; 1 lime"],
    ["Spaghetti carbonara", "200 g rice; 100 g bacon"],
  ])("%s is not made of %s", (title, list) => {
    expect(faultsOf("wrong_dish", recipe(list), title)[0]).toMatchObject({ blocking: true });
  });

  test.each([
    ["Beef chilli", "300 g beef mince; 1 can kidney beans"],
    ["Tomato soup", "500 g passata"],
    ["Chocolate mug cake", "2 tbsp cocoa; 4 tbsp flour"],
    ["Vegan chicken curry", "200 g tofu"],
    ["Egg-free banana bread", "2 bananas; 200 g flour"],
    ["Cauliflower steak", "1 cauliflower"],
    ["Steak seasoning", "1 tbsp paprika"],
    ["Pulled pork", "1 kg pork shoulder"],
    ["Fish pie", "300 g haddock"],
    ["Tom kha gai", "300 g chicken thighs; 400 ml coconut milk"],
    ["Jackfruit pulled pork", "2 tins jackfruit"],
    ["Lentil meatballs", "200 g lentils"],
    ["Fish-fragrant aubergines", "2 aubergines"],
    ["Wiener schnitzel", "2 veal escalopes"],
    ["Mince pies", "400 g mincemeat; 300 g flour"],
    ["Toad in the hole", "4 sausages; 100 g flour"],
  ])("%s can be made of %s", (title, list) => {
    expect(faultsOf("wrong_dish", recipe(list), title)).toEqual([]);
  });

  test("a recipe under another title is refused", () => {
    const body = { ...recipe("2 eggs", "Fry the eggs."), title: "Fried eggs" };
    expect(findFaults(body, { title: "Eton mess" })).toMatchObject([
      { kind: "wrong_dish", blocking: true },
    ]);
  });
});
