import { written } from "../testing";

test.each([
  [
    "Frittata",
    "4 eggs; 1 onion",
    "Fry the onion for 5 minutes. Beat the eggs and pour them over. Serve.",
  ],
  ["Pork rice", "200 g ground pork; 200 g rice", "Boil the rice for 12 minutes. Stir in the pork."],
  [
    "Chicken soup",
    "400 g chicken; 1 l stock",
    "Simmer the stock for 40 minutes, then add the chicken.",
  ],
  [
    "Chicken curry",
    "400 g chicken; 1 onion",
    "Dice the chicken. Fry the onion for 15 minutes. Serve.",
  ],
  [
    "Chicken dip",
    "200 g chicken breast; 100 g cream cheese",
    "Chop the chicken and mix with the cream cheese.",
  ],
  [
    "Stew",
    "300 g stewing beef; 100 g minced mutton; 500 ml stock",
    "Simmer the meat in the stock for 2 hours. Stir in the mutton and serve.",
  ],
  [
    "Noodles",
    "150 g egg noodles; 2 eggs, beaten (optional)",
    "Boil the noodles for 4 minutes and drain. If desired, add the beaten eggs on top.",
  ],
  [
    "Egg mayonnaise",
    "2 eggs; 50 g mayonnaise",
    "Beat the eggs until fully cooked. Stir in the mayonnaise.",
  ],
  [
    "Potato salad",
    "400 g potatoes; 2 tbsp mayonnaise",
    "Dice the potatoes and toss with the mayonnaise.",
  ],
  [
    "Shortbread",
    "150 g flour; 100 g butter",
    "Rub the butter into the flour. Press into a tin and slice.",
  ],
  ["Cod with lemon", "2 cod fillets; 1 lemon", "Squeeze the lemon over the cod and serve."],
])("%s is refused while its main food stays raw", (title, list, step) => {
  expect(written(title, list, step).faults).toContainEqual(
    expect.objectContaining({ kind: "uncooked_food", blocking: true, fromStep: 0 }),
  );
});

test.each([
  [
    "Carbonara",
    "200 g spaghetti; 2 eggs",
    "Boil the spaghetti for 10 minutes and drain. Toss with the eggs.",
  ],
  [
    "Chocolate mousse",
    "100 g chocolate; 2 eggs",
    "Melt the chocolate. Whisk the eggs and fold in. Chill.",
  ],
  ["Ceviche", "200 g sea bass; 3 limes", "Dice the sea bass and steep in the lime juice."],
  ["Tuna salad", "1 can tuna; 1 can chickpeas", "Toss the tuna and chickpeas."],
  [
    "Fried rice",
    "300 g cooked rice; 2 eggs",
    "Scramble the eggs. Add the rice and fry for 3 minutes.",
  ],
  ["Mash", "400 g potatoes", "Peel the potatoes. Put in a pan of water. Boil for 20 minutes."],
  [
    "Rice",
    "150 g rice; 300 ml water",
    "Bring the rice and water to the boil. Cover and leave for 15 minutes.",
  ],
  ["Noodles", "200 g egg noodles", "Cook the noodles as the packet says."],
  [
    "Falafel",
    "200 g dried chickpeas",
    "Soak the chickpeas overnight. Blitz, shape and deep-fry for 4 minutes.",
  ],
])("%s is left alone", (title, list, step) => {
  expect(written(title, list, step)).toMatchObject({ steps: [step], faults: [] });
});

test.each([
  [
    "Egg fried rice",
    "150 g rice; 2 eggs",
    "Scramble the eggs.",
    "Add the rice and fry for 4 minutes.",
    /^Boil the rice .*15 minutes/,
  ],
  [
    "Leek pasta",
    "200 g penne; 2 leeks",
    "Steam the leeks for 8 minutes.",
    "Toss with the penne.",
    /^Boil the penne .*10 minutes/,
  ],
  [
    "Bean salad",
    "200 g dried kidney beans",
    "Soak the beans overnight.",
    "Toss the beans and serve.",
    /^Boil the .*beans hard .*10 minutes, then simmer/,
  ],
  [
    "Beans and onions",
    "200 g dried kidney beans; 1 onion",
    "Steam the onion.",
    "Add the beans and simmer for 5 minutes.",
    /^Soak .* Boil the .*beans hard/,
  ],
])("%s gets the boiling that it lacks", (title, list, first, second, added) => {
  expect(written(title, list, first, second)).toMatchObject({
    steps: [first, expect.stringMatching(added), second],
    faults: [],
  });
});

test("a slow cooker does not make dried kidney beans safe", () => {
  const { steps } = written(
    "Chilli",
    "200 g dried kidney beans; 500 ml stock",
    "Put the beans and stock in the slow cooker. Cook on low for 8 hours.",
  );
  expect(steps[0]).toMatch(/Boil the .*beans hard/);
});

test("beans that are only warmed through are called tinned", () => {
  expect(written("Beans", "400 g kidney beans", "Simmer the beans for 5 minutes.").list).toEqual([
    "400 g kidney beans, tinned or cooked",
  ]);
});

test.each([
  ["400 g potatoes", "Boil the potatoes for 3 minutes.", "for 15 minutes"],
  ["200 g spaghetti", "Boil the spaghetti for 2 minutes.", "for 10 minutes"],
  [
    "200 g green lentils; 700 ml stock",
    "Simmer the lentils in the stock for 10 minutes.",
    "for 25 minutes",
  ],
  [
    "400 g stewing beef; 500 ml stock",
    "Simmer the beef in the stock for 20 minutes.",
    "for 100 minutes",
  ],
  ["1.5 kg whole chicken", "Roast the chicken at 200°C for 30 minutes.", "for 80 minutes"],
  ["4 chicken drumsticks", "Bake the drumsticks at 200°C for 10 minutes.", "for 30 minutes"],
])("with %s, %j is given longer", (list, step, time) => {
  expect(written("Dish", list, step)).toMatchObject({
    steps: [expect.stringContaining(time)],
    faults: [],
  });
});

test.each([
  [
    "Couscous salad",
    "150 g couscous; 1 cucumber",
    "Toss the couscous with the cucumber.",
    /^Cover the couscous with boiling water/,
  ],
  [
    "Pasta bake",
    "200 g penne; 200 g passata",
    "Mix the penne and passata. Bake at 200°C for 15 minutes.",
    /^Boil the penne/,
  ],
])("%s is not left dry", (title, list, step, added) => {
  expect(written(title, list, step)).toMatchObject({
    steps: [expect.stringMatching(added), step],
    faults: [],
  });
});

test.each([
  ["2 salmon fillets", "Bake the salmon at 200°C for 60 minutes.", "for 15 minutes"],
  ["200 g prawns", "Fry the prawns for 25 minutes.", "for 4 minutes"],
])("with %s, %j is cut short", (list, step, time) => {
  expect(written("Dish", list, step).steps).toEqual([expect.stringContaining(time)]);
});

test("potatoes are drained before they are mashed", () => {
  const { steps } = written(
    "Mash",
    "400 g potatoes; 30 g butter",
    "Boil the potatoes for 20 minutes.",
    "Add the butter, and mash.",
  );
  expect(steps[0]).toBe("Boil the potatoes for 20 minutes. Drain.");
});

test.each([
  ["Wedges", "2 sweet potatoes, cut into wedges", "Roast the wedges at 200°C for 30 minutes."],
  [
    "Spinach tart",
    "1 sheet shortcrust pastry; 200 g spinach",
    "Line a tin with the pastry. Wilt the spinach and spoon in. Bake at 180°C for 35 minutes.",
  ],
])("%s is seen to be cooked", (title, list, step) => {
  expect(written(title, list, step)).toMatchObject({ steps: [step], faults: [] });
});

test("pasta keeps its time in the oven", () => {
  const { steps } = written(
    "Courgette lasagne",
    "300 g courgettes; 400 g passata; 6 lasagne sheets",
    "Heat the oven to 190°C. Layer the courgettes, passata and lasagne sheets in a dish.",
    "Bake for 40 minutes, until bubbling.",
  );
  expect(steps.at(-1)).toContain("40 minutes");
});
