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
    offer: { as: "hearty soup", meals: ["lunch", "dinner"] },
    minutes: 40,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 300 g turnips, diced; 400 g tinned borlotti beans, drained; 1 l vegetable stock; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion and garlic for 5 minutes, until soft.
      Add the turnips, beans, stock and salt, and bring to the boil.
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
    takes: [["poultry", "prawn", "tofu"], ["noodle"], ["greens", "quickVegetable"]],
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
];
