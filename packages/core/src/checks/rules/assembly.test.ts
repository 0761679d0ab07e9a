import { written } from "../testing";

const WOK = "Heat the oil in a wok.";

test.each([
  [
    "Egg fried rice",
    "150 g rice; 2 eggs; 1 tbsp oil",
    [
      "Cook the rice as the packet says.",
      `${WOK} Scramble the eggs.`,
      "Serve the egg fried rice hot.",
    ],
    /eggs\. Add the cooked rice/,
  ],
  [
    "Tofu noodles",
    "150 g egg noodles; 200 g tofu; 2 tbsp soy sauce; 1 tsp sugar; 1 tbsp oil",
    [
      "Boil the noodles for 4 minutes, then drain.",
      `${WOK} Fry the tofu for 5 minutes.`,
      "In a bowl, mix the soy sauce and sugar.",
      "Pour the sauce over the tofu and toss for 2 minutes.",
    ],
    /2 minutes\. Add the cooked egg noodles/,
  ],
  [
    "Broccoli stir-fry",
    "300 g broccoli; 2 tbsp soy sauce; 1 tbsp honey; 1 tbsp oil",
    ["In a bowl, mix the soy sauce and honey.", `${WOK} Stir-fry the broccoli for 5 minutes.`],
    /minutes\. Stir in the soy sauce mixture/,
  ],
  [
    "Beef and broccoli",
    "300 g sirloin, sliced; 300 g broccoli; 1 tbsp oil",
    [`${WOK} Fry the beef for 3 minutes and set aside.`, "Stir-fry the broccoli for 5 minutes."],
    /5 minutes\. Return the sirloin/,
  ],
])("%s gets back the part that it forgot", (title, list, steps, mended) => {
  const got = written(title, list, ...steps);
  expect(got.steps.join(" ")).toMatch(mended);
  expect(got.faults).toEqual([]);
});

test("a crumble that stays in its bowl is written again", () => {
  const steps = [
    "Put the apples in a dish.",
    "In a bowl, rub the butter into the flour and sugar.",
    "Bake at 190°C for 35 minutes.",
  ];
  expect(
    written("Apple crumble", "3 apples; 100 g flour; 60 g butter; 50 g sugar", ...steps).faults,
  ).toMatchObject([{ blocking: true, fromStep: 1 }]);
});

test.each([
  [
    "Mushroom noodles",
    "200 g mushrooms; 150 g egg noodles; 1 tbsp oil",
    [
      `${WOK} Fry the mushrooms for 8 minutes.`,
      "Boil the noodles for 4 minutes.",
      "Serve over the noodles.",
    ],
  ],
  [
    "Tofu and eggs",
    "200 g tofu; 2 eggs; 1 tbsp oil",
    [`${WOK} Fry the tofu for 5 minutes.`, "Push it aside, add the eggs and cook for 2 minutes."],
  ],
  [
    "Tomato pasta",
    "200 g penne; 400 g passata",
    [
      "Boil the penne for 10 minutes.",
      "Meanwhile, simmer the passata in a pan.",
      "Drain, and toss together.",
    ],
  ],
  [
    "Pork schnitzel with cucumber salad",
    "2 pork loin steaks; 2 tbsp oil; 1 cucumber; 1 tbsp vinegar",
    [
      "Heat the oil in a frying pan. Fry the pork for 5 minutes on each side, until cooked through.",
      "In a clean bowl, toss the cucumber with the vinegar.",
      "Serve the pork schnitzel with the cucumber salad.",
    ],
  ],
])("%s comes together", (title, list, steps) => {
  expect(written(title, list, ...steps)).toMatchObject({ steps, faults: [] });
});

test.each([
  "Simmer for 20 minutes, until the potatoes are tender.",
  "Simmer for 20 minutes. Serve the leek and potato soup hot.",
])("%j adds no potatoes", (step) => {
  const { faults } = written(
    "Leek and potato soup",
    "2 leeks; 300 g potatoes; 600 ml stock",
    "Put the leeks and stock in a pan.",
    step,
  );
  expect(faults).toContainEqual(
    expect.objectContaining({ message: "No step adds the potatoes.", blocking: true }),
  );
});

test("noodles that are mixed in are not served under the dish as well", () => {
  const steps = [
    "Boil the noodles for 4 minutes and drain.",
    `${WOK} Fry the tofu. Add the noodles.`,
    "Serve at once over the cooked noodles.",
  ];
  expect(
    written("Tofu noodles", "150 g egg noodles; 200 g tofu; 1 tbsp oil", ...steps).steps.at(-1),
  ).toBe("Serve at once.");
});
