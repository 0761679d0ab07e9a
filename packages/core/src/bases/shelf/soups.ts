import type { Base } from "../base";

export const SOUPS: Base[] = [
  {
    technique: "blended soup",
    title: "Parsnip soup",
    own: ["parsnip"],
    takes: [
      ["soupVegetable", "root"],
      ["soupVegetable", "bean"],
      ["herb", "spice"],
    ],
    offer: { as: "soup", meals: ["lunch", "dinner"] },
    minutes: 40,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 700 g parsnips, chopped; 800 ml vegetable stock; 1/2 tsp salt",
    tools: ["saucepan", "blender"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion and garlic for 5 minutes, until soft.
      Add the parsnips, stock and salt. Cover and simmer for 20 minutes, until tender.
      Take off the heat and blend until smooth.`,
  },
  {
    technique: "chunky soup",
    title: "Turnip and borlotti soup",
    own: ["turnip", "borlotti beans"],
    takes: [["bean"], ["greens", "soupVegetable"], ["root", "soupVegetable"]],
    offer: { as: "hearty … soup", meals: ["lunch", "dinner"] },
    minutes: 40,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 300 g turnips, diced; 400 g tinned borlotti beans, drained; 1 l vegetable stock; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion and garlic for 5 minutes, until soft.
      Add the turnips, borlotti beans, stock and salt, and bring to the boil.
      Simmer for 20 minutes, until the vegetables are tender.`,
  },
  {
    technique: "chunky soup",
    title: "Turkey and turnip soup",
    own: ["turkey", "turnip"],
    takes: [["poultry"], ["soupVegetable"], ["root", "greens"]],
    offer: { as: "soup", meals: ["lunch", "dinner"] },
    minutes: 45,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 300 g turnips, diced; 400 g turkey breast, diced; 1.2 l chicken stock; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion and turnips for 6 minutes.
      Add the turkey, stock and salt, and bring to the boil.
      Simmer for 20 minutes, until the turkey is cooked through and the vegetables are tender.`,
  },
  {
    technique: "chowder",
    title: "Haddock chowder",
    own: ["haddock"],
    takes: [["fish", "prawn"], ["quickVegetable"]],
    offer: { as: "chowder", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 35,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "30 g butter; 1 onion, chopped; 400 g potatoes, diced; 500 ml vegetable stock; 400 ml milk; 400 g haddock, in chunks; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Melt the butter in a saucepan over medium heat. Cook the onion for 5 minutes, until soft.
      Add the potatoes, stock and salt. Simmer for 12 minutes, until tender.
      Add the milk and haddock. Simmer gently for 5 minutes, until the haddock is cooked through.`,
  },
  {
    technique: "broth",
    title: "Enoki broth",
    own: ["enoki"],
    takes: [
      ["tofu", "prawn"],
      ["greens", "quickVegetable"],
    ],
    offer: { as: "broth", meals: ["lunch"], cuisines: ["eastAsian"] },
    minutes: 15,
    serves: 4,
    ingredients:
      "1 l vegetable stock; 150 g enoki, trimmed; 1 tbsp soy sauce; 2 spring onions, sliced",
    tools: ["saucepan"],
    steps: `
      Bring the stock to a gentle simmer in a saucepan.
      Add the enoki and simmer for 4 minutes.
      Take off the heat, stir in the soy sauce and scatter with the spring onions.`,
  },
  {
    technique: "noodle soup",
    title: "Turkey noodle soup",
    own: ["turkey", "choy sum"],
    takes: [
      ["poultry", "steak", "chop", "prawn", "tofu"],
      ["noodle"],
      ["greens", "quickVegetable"],
    ],
    offer: { as: "noodle soup", meals: ["lunch", "dinner"], cuisines: ["eastAsian"] },
    minutes: 25,
    needs: { leastMinutes: 3 },
    serves: 4,
    ingredients:
      "1.5 l vegetable stock; 2 cloves garlic, sliced; 2 tbsp soy sauce; 350 g turkey breast, thinly sliced; 200 g noodles; 200 g choy sum, sliced",
    tools: ["saucepan"],
    steps: `
      Bring the stock, garlic and soy sauce to a simmer in a saucepan.
      Add the turkey and simmer for 8 minutes, until cooked through.
      Add the noodles and choy sum. Simmer for 4 minutes, until tender, then ladle into bowls.`,
  },
  {
    technique: "pulse soup",
    title: "Moong and turnip soup",
    own: ["moong dal", "turnips", "marjoram"],
    takes: [["lentil"], ["soupVegetable"], ["spice", "herb"]],
    offer: { as: "soup", meals: ["lunch", "dinner"] },
    minutes: 55,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 250 g turnips, diced; 2 cloves garlic, chopped; 1 tsp marjoram; 220 g moong dal, rinsed; 1.3 l vegetable stock; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion and turnips for 6 minutes. Stir in the garlic and marjoram for 1 minute.
      Add the moong dal, stock and salt, and bring to the boil.
      Cover and simmer for 40 minutes, stirring now and then, until soft.`,
  },
  {
    technique: "chunky soup",
    title: "Venison and turnip soup",
    own: ["venison", "turnips"],
    takes: [["stewingMeat"], ["root", "soupVegetable"], ["grain", "greens"]],
    minutes: 125,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 450 g stewing venison, diced; 1 onion, chopped; 1.5 l stock; 1/2 tsp salt; 350 g turnips, diced",
    tools: ["large saucepan"],
    steps: `
      Heat the oil in a large saucepan over high heat. Brown the venison and onion for 8 minutes.
      Add the stock and salt. Cover and simmer for 1 hour 10 minutes.
      Add the turnips. Simmer for 40 minutes, until everything is tender.`,
  },
  {
    technique: "chowder",
    title: "Fennel chowder",
    own: ["fennel"],
    takes: [["quickVegetable"], ["cured"]],
    minutes: 35,
    serves: 4,
    ingredients:
      "30 g butter; 1 onion, chopped; 400 g potatoes, diced; 500 ml vegetable stock; 1/2 tsp salt; 400 ml milk; 350 g fennel",
    tools: ["saucepan"],
    steps: `
      Melt the butter in a saucepan over medium heat. Cook the onion for 5 minutes, until soft.
      Add the potatoes, stock and salt. Simmer for 12 minutes, until tender.
      Add the milk and fennel. Simmer gently for 7 minutes, then crush some of the potatoes to thicken it.`,
  },
  {
    technique: "browned soup",
    title: "Browned fennel soup with toasts",
    own: ["fennel"],
    takes: [["soupVegetable"]],
    minutes: 80,
    serves: 4,
    ingredients:
      "50 g butter; 900 g fennel, thinly sliced; 1.2 l stock; 1/2 tsp salt; 4 slices bread; 120 g cheese, grated",
    tools: ["large saucepan", "grill"],
    steps: `
      Melt the butter in a large saucepan over medium-low heat. Cook the fennel for 45 minutes, stirring often, until deep brown.
      Add the stock and salt, and simmer for 20 minutes.
      Top the bread with the cheese and grill for 3 minutes, until bubbling. Ladle the soup into bowls and float the bread on top.`,
  },
  {
    technique: "cold soup",
    title: "Chilled radish soup",
    own: ["radishes"],
    takes: [["saladVegetable"], ["saladVegetable"]],
    minutes: 135,
    serves: 4,
    ingredients:
      "800 g radishes, chopped; 1 clove garlic; 4 tbsp olive oil; 2 tbsp vinegar; 100 ml cold water; 3/4 tsp salt",
    tools: ["blender"],
    steps: `
      Put the radishes, garlic, oil, vinegar, water and salt in a blender. Blend for 2 minutes, until smooth.
      Chill for 2 hours, and serve cold.`,
  },
  {
    technique: "rice soup",
    title: "Turkey and rice porridge",
    own: ["turkey"],
    takes: [["poultry", "fish", "quickVegetable"], ["rice"]],
    minutes: 80,
    serves: 4,
    ingredients:
      "180 g long grain rice, rinsed; 1.8 l stock; 1 tbsp grated ginger; 300 g turkey breast, thinly sliced; 1 tbsp soy sauce; 2 spring onions, sliced",
    tools: ["large saucepan"],
    steps: `
      Bring the rice, stock and ginger to the boil in a large saucepan. Simmer over low heat for 1 hour, stirring occasionally.
      Stir in the turkey. Simmer for 10 minutes, until thick and cooked through.
      Top with the soy sauce and spring onions.`,
  },
  {
    technique: "roast soup",
    title: "Roast marrow soup",
    own: ["marrow"],
    takes: [["soupVegetable", "roastingVegetable", "root"], ["soupVegetable"], ["herb", "spice"]],
    minutes: 55,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "900 g marrow, in chunks; 1 onion, in wedges; 4 cloves garlic; 3 tbsp olive oil; 1/2 tsp salt; 700 ml vegetable stock",
    tools: ["roasting tin", "saucepan", "blender"],
    steps: `
      Heat the oven to 200°C. Toss the marrow, onion and garlic with the oil and salt in a roasting tin. Roast for 35 minutes, until soft and browned.
      Tip into a saucepan, add the stock and simmer for 5 minutes.
      Take off the heat and blend until smooth.`,
  },
  {
    technique: "noodle soup",
    title: "Choy sum noodle soup",
    own: ["choy sum"],
    takes: [["greens", "quickVegetable"], ["noodle"], ["chilli", "dressing"]],
    minutes: 15,
    serves: 4,
    ingredients:
      "1.5 l vegetable stock; 2 cloves garlic, sliced; 2 tbsp soy sauce; 400 g choy sum, sliced; 250 g noodles",
    tools: ["saucepan"],
    steps: `
      Simmer the stock, garlic and soy sauce in a saucepan for 5 minutes.
      Add the choy sum and noodles. Simmer for 5 minutes, until tender, then ladle into bowls.`,
  },
];
