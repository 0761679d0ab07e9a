import type { Base } from "../base";

export const CURRIES: Base[] = [
  {
    technique: "curry",
    title: "Turkey curry",
    own: ["turkey"],
    takes: [
      ["poultry", "bonyPoultry"],
      ["greens", "quickVegetable", "root"],
    ],
    offer: { as: "curry", meals: ["dinner"], cuisines: ["southAsian"] },
    minutes: 45,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "2 tbsp vegetable oil; 1 onion, chopped; 3 cloves garlic, chopped; 1 tbsp grated ginger; 2 tbsp curry powder; 600 g turkey breast, cubed; 400 g tinned tomatoes; 150 ml water; 1 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion for 8 minutes, until golden.
      Stir in the garlic, ginger and curry powder for 1 minute. Add the turkey and fry for 5 minutes.
      Add the tomatoes, water and salt. Cover and simmer for 20 minutes, until the turkey is cooked through.`,
  },
  {
    technique: "curry",
    title: "Goat curry",
    own: ["goat"],
    takes: [["stewingMeat"], ["root", "greens"]],
    offer: { as: "curry", meals: ["dinner"], cuisines: ["southAsian"] },
    minutes: 130,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "2 tbsp vegetable oil; 2 onions, chopped; 3 cloves garlic, chopped; 1 tbsp grated ginger; 2 tbsp curry powder; 700 g goat, cubed; 400 g tinned tomatoes; 300 ml water; 1 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onions for 8 minutes, until golden.
      Stir in the garlic, ginger and curry powder for 1 minute. Add the goat and brown it for 6 minutes.
      Add the tomatoes, water and salt. Cover and simmer for 1 hour 45 minutes, until the meat is tender.`,
  },
  {
    technique: "curry",
    title: "Turnip curry",
    own: ["turnip"],
    takes: [
      ["roastingVegetable", "root", "bean", "tofu"],
      ["bean", "greens"],
    ],
    offer: { as: "curry", meals: ["dinner"], cuisines: ["southAsian"] },
    minutes: 40,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "2 tbsp vegetable oil; 1 onion, chopped; 3 cloves garlic, chopped; 1 tbsp grated ginger; 2 tbsp curry powder; 600 g turnips, cubed; 400 g tinned tomatoes; 250 ml water; 1 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion for 8 minutes, until golden.
      Stir in the garlic, ginger and curry powder for 1 minute.
      Add the turnips, tomatoes, water and salt. Cover and simmer for 25 minutes, until tender.`,
  },
  {
    technique: "curry",
    title: "Coconut hake curry",
    own: ["hake"],
    takes: [
      ["fish", "prawn"],
      ["greens", "quickVegetable"],
    ],
    offer: { as: "coconut curry", meals: ["dinner"], cuisines: ["southAsian"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, chopped; 2 cloves garlic, chopped; 1 tbsp grated ginger; 1 tbsp curry powder; 400 ml coconut milk; 1/2 tsp salt; 500 g hake, in chunks",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion for 6 minutes, until soft.
      Stir in the garlic, ginger and curry powder for 1 minute. Add the coconut milk and salt, and simmer for 5 minutes.
      Add the hake and simmer gently for 6 minutes, until cooked through.`,
  },
  {
    technique: "dal",
    title: "Moong dal",
    own: ["moong dal"],
    takes: [["lentil"], ["greens", "root"]],
    offer: { as: "dal", meals: ["lunch", "dinner"], cuisines: ["southAsian"] },
    minutes: 40,
    needs: { leastMinutes: 15 },
    serves: 4,
    ingredients:
      "250 g moong dal, rinsed; 900 ml water; 1/2 tsp turmeric; 1 tsp salt; 2 tbsp vegetable oil; 1 tsp cumin seeds; 1 onion, chopped; 3 cloves garlic, chopped",
    tools: ["saucepan", "frying pan"],
    steps: `
      Put the moong dal, water, turmeric and salt in a saucepan. Bring to the boil, then simmer for 25 minutes, until soft.
      Heat the oil in a frying pan over medium heat. Fry the cumin seeds, onion and garlic for 8 minutes, until golden.
      Stir them into the moong dal and simmer for 2 minutes.`,
  },
  {
    technique: "coconut curry",
    title: "Coconut turkey curry",
    own: ["turkey", "mangetout"],
    takes: [
      ["poultry", "tofu", "steak"],
      ["quickVegetable", "greens"],
    ],
    offer: { as: "coconut curry", meals: ["dinner"], cuisines: ["southAsian", "eastAsian"] },
    minutes: 35,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, chopped; 2 cloves garlic, chopped; 2 tbsp curry powder; 500 g turkey breast, cubed; 400 ml coconut milk; 1/2 tsp salt; 200 g mangetout, sliced",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion for 6 minutes, until soft.
      Stir in the garlic and curry powder for 1 minute. Add the turkey and fry for 4 minutes.
      Add the coconut milk, salt and mangetout. Simmer for 12 minutes, until everything is cooked through.`,
  },
  {
    technique: "coconut curry",
    title: "Coconut turnip curry",
    own: ["turnips"],
    takes: [
      ["root", "roastingVegetable", "bean", "quickVegetable"],
      ["bean", "greens"],
    ],
    offer: { as: "coconut curry", meals: ["dinner"], cuisines: ["southAsian", "eastAsian"] },
    minutes: 40,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, chopped; 2 cloves garlic, chopped; 2 tbsp curry powder; 500 g turnips, cubed; 400 ml coconut milk; 100 ml water; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion for 6 minutes, until soft.
      Stir in the garlic and curry powder for 1 minute.
      Add the turnips, coconut milk, water and salt. Cover and simmer for 20 minutes, until tender.`,
  },
  {
    technique: "coconut curry",
    title: "Coconut goat curry",
    own: ["goat"],
    takes: [["stewingMeat"], ["root"]],
    minutes: 140,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, chopped; 3 cloves garlic, chopped; 2 tbsp curry powder; 700 g goat, cubed; 400 ml coconut milk; 200 ml water; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion for 6 minutes, until soft.
      Stir in the garlic and curry powder for 1 minute. Add the goat and brown it for 6 minutes.
      Add the coconut milk, water and salt. Cover and simmer over low heat for 1 hour 30 minutes.
      Uncover and simmer for 30 minutes, stirring, until the meat is tender and the sauce is thick.`,
  },
  {
    technique: "curry",
    title: "Boiled eggs in spiced tomato",
    own: [],
    takes: [["egg"], ["greens", "quickVegetable"]],
    minutes: 35,
    serves: 4,
    ingredients:
      "8 eggs; 2 tbsp vegetable oil; 2 onions, chopped; 3 cloves garlic, chopped; 2 tbsp curry powder; 400 g tinned tomatoes; 150 ml water; 3/4 tsp salt",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the eggs in a saucepan of water for 9 minutes. Cool in cold water, then peel.
      Heat the oil in a frying pan over medium heat. Cook the onions for 8 minutes. Stir in the garlic and curry powder for 1 minute.
      Add the tomatoes, water and salt, and simmer for 12 minutes. Add the eggs and simmer for 3 minutes.`,
  },
  {
    technique: "dry curry",
    title: "Dry-spiced turnips",
    own: ["turnips", "mangetout"],
    takes: [
      ["root", "roastingVegetable", "quickVegetable"],
      ["greens", "roastingVegetable", "quickVegetable"],
    ],
    minutes: 40,
    serves: 4,
    ingredients:
      "3 tbsp vegetable oil; 1 onion, chopped; 3 cloves garlic, chopped; 1 tsp cumin seeds; 1 tsp turmeric; 2 tsp garam masala; 450 g turnips, in 2 cm cubes; 150 ml water; 1 tsp salt; 300 g mangetout, chopped",
    tools: ["frying pan with a lid"],
    steps: `
      Heat the oil in a frying pan over medium heat. Cook the onion for 6 minutes. Stir in the garlic, cumin seeds, turmeric and garam masala for 1 minute.
      Add the turnips, water and salt. Cover and cook over low heat for 12 minutes.
      Stir in the mangetout. Cover and cook for 10 minutes, until everything is tender.`,
  },
];
