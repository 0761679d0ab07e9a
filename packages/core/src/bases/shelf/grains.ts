import type { Base } from "../base";

export const GRAINS: Base[] = [
  {
    technique: "pilaf",
    title: "Fennel pilaf",
    own: ["fennel"],
    takes: [["roastingVegetable", "bean"], ["rice"], ["nut", "spice"]],
    offer: { as: "pilaf", meals: ["lunch", "dinner"], cuisines: ["middleEastern", "southAsian"] },
    minutes: 35,
    needs: { liquidToRice: [1.2, 3.2], leastMinutes: 10 },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 250 g fennel, diced; 300 g long grain rice, rinsed; 550 ml vegetable stock; 1/2 tsp salt",
    tools: ["saucepan with a lid"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion, garlic and fennel for 8 minutes, until soft.
      Stir in the rice, stock and salt, and bring to the boil.
      Cover and cook over low heat for 15 minutes, until the liquid is absorbed. Rest for 5 minutes, then fluff with a fork.`,
  },
  {
    technique: "pilaf",
    title: "Turkey pilaf",
    own: ["turkey"],
    takes: [["poultry", "sausage"], ["rice"], ["roastingVegetable", "spice"]],
    offer: {
      as: "pilaf",
      meals: ["dinner"],
      cuisines: ["middleEastern", "southAsian", "european"],
    },
    minutes: 45,
    needs: { liquidToRice: [1.2, 3.2], leastMinutes: 10 },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 500 g turkey thigh, cubed; 1 onion, chopped; 2 cloves garlic, chopped; 300 g long grain rice, rinsed; 600 ml chicken stock; 1/2 tsp salt",
    tools: ["saucepan with a lid"],
    steps: `
      Heat the oil in a saucepan over medium-high heat. Brown the turkey for 6 minutes.
      Add the onion and garlic and cook for 5 minutes. Stir in the rice, stock and salt, and bring to the boil.
      Cover and cook over low heat for 18 minutes, until the rice is tender and the turkey is cooked through.`,
  },
  {
    technique: "risotto",
    title: "Fennel risotto",
    own: ["fennel"],
    takes: [["quickVegetable", "roastingVegetable"], ["risottoRice"], ["herb"]],
    offer: { as: "risotto", meals: ["dinner"], cuisines: ["european"] },
    minutes: 35,
    needs: { liquidToRice: [2, 6], leastMinutes: 12 },
    serves: 4,
    ingredients:
      "1.1 l vegetable stock; 2 tbsp olive oil; 1 onion, chopped; 300 g fennel, sliced; 300 g risotto rice; 30 g butter; 50 g parmesan, grated",
    tools: ["saucepan", "wide pan"],
    steps: `
      Keep the stock hot in a saucepan.
      Heat the oil in a wide pan over medium heat. Cook the onion and fennel for 8 minutes, until soft. Stir in the rice for 1 minute.
      Add the stock a ladle at a time, stirring, for 20 minutes, until the rice is tender and creamy.
      Take off the heat and stir in the butter and parmesan.`,
  },
  {
    technique: "fried rice",
    title: "Mangetout fried rice",
    own: ["mangetout"],
    takes: [["quickVegetable", "greens"], ["rice"], ["cured", "tofu"]],
    offer: { as: "fried rice", meals: ["lunch", "dinner"], cuisines: ["eastAsian"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "250 g long grain rice; 2 tbsp vegetable oil; 200 g mangetout, sliced; 2 cloves garlic, chopped; 2 eggs, beaten; 3 tbsp soy sauce",
    tools: ["saucepan", "wok"],
    steps: `
      Boil the rice in a saucepan of water for 11 minutes. Drain, rinse under cold water and drain well.
      Heat the oil in a wok over high heat. Stir-fry the mangetout and garlic for 5 minutes, until cooked through.
      Push them aside, pour in the eggs and stir for 1 minute, until set.
      Add the rice and soy sauce. Stir-fry for 4 minutes, until piping hot.`,
  },
  {
    technique: "grain salad",
    title: "Bulgur and radish salad",
    own: ["bulgur", "radishes"],
    takes: [["grain"], ["saladVegetable"], ["bean", "crumblyCheese", "softHerb", "dressing"]],
    offer: { as: "salad", meals: ["lunch", "packed"], cuisines: ["middleEastern", "european"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "200 g bulgur; 250 g radishes, diced; 3 tbsp olive oil; 2 tbsp lemon juice; 1/2 tsp salt",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the bulgur in a saucepan of water for 12 minutes, until tender. Drain and cool under cold water.
      Whisk the oil, lemon juice and salt in a bowl.
      Add the bulgur and radishes, and toss.`,
  },
  {
    technique: "porridge",
    title: "Fig porridge",
    own: ["figs"],
    takes: [["softFruit", "bakingFruit"], ["oats"], ["nut", "sweetSpice"]],
    offer: { as: "porridge", meals: ["breakfast"] },
    minutes: 10,
    serves: 2,
    ingredients: "100 g oats; 500 ml milk; 1 tbsp sugar; 150 g figs, chopped",
    tools: ["saucepan"],
    steps: `
      Put the oats, milk and sugar in a saucepan.
      Simmer over medium heat for 6 minutes, stirring, until thick.
      Spoon into bowls. Top with the figs.`,
  },
  {
    technique: "soaked oats",
    title: "Overnight oats with figs",
    own: ["figs"],
    takes: [["softFruit", "bakingFruit"], ["oats"], ["nut"]],
    offer: { as: "overnight oats", meals: ["breakfast"] },
    minutes: 490,
    serves: 2,
    ingredients: "100 g oats; 200 ml milk; 100 g plain yoghurt; 150 g figs, chopped",
    tools: ["bowl"],
    steps: `
      Stir the oats, milk and yoghurt together in a bowl.
      Cover and chill for 8 hours.
      Top with the figs.`,
  },
  {
    technique: "granola",
    title: "Pumpkin seed granola",
    own: ["pumpkin seeds"],
    takes: [["nut"], ["oats"], ["sweetSpice"]],
    offer: { as: "granola", meals: ["breakfast", "snack"] },
    minutes: 40,
    needs: { oven: true },
    serves: 8,
    isBatch: true,
    ingredients:
      "300 g oats; 100 g pumpkin seeds; 4 tbsp vegetable oil; 5 tbsp maple syrup; 1/4 tsp salt",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 160°C.
      Mix the oats, pumpkin seeds, oil, maple syrup and salt in a bowl. Spread on a lined baking tray.
      Bake for 25 minutes, stirring halfway, until golden. Cool on the tray.`,
  },
  {
    technique: "rice pudding",
    title: "Cardamom rice pudding",
    own: ["cardamom"],
    takes: [["sweetSpice"], ["rice"]],
    offer: { as: "rice pudding", meals: ["pudding"] },
    minutes: 45,
    needs: { liquidToRice: [4, 14], leastMinutes: 15 },
    serves: 4,
    ingredients: "120 g pudding rice; 900 ml milk; 50 g sugar; 1/2 tsp ground cardamom",
    tools: ["saucepan"],
    steps: `
      Put the rice, milk, sugar and cardamom in a saucepan and bring to a simmer.
      Cook over low heat for 35 minutes, stirring often, until the rice is soft and creamy.`,
  },
  {
    technique: "rice pudding",
    title: "Rice pudding with greengages",
    own: ["greengages"],
    takes: [["softFruit", "bakingFruit"], ["rice"]],
    offer: { as: "rice pudding", meals: ["pudding"] },
    minutes: 45,
    needs: { liquidToRice: [4, 14], leastMinutes: 15 },
    serves: 4,
    ingredients: "120 g pudding rice; 900 ml milk; 60 g sugar; 300 g greengages, chopped",
    tools: ["saucepan", "small pan"],
    steps: `
      Put the rice, milk and sugar in a saucepan and bring to a simmer.
      Cook over low heat for 35 minutes, stirring often, until the rice is soft and creamy.
      Meanwhile, simmer the greengages with a splash of water in a small pan for 8 minutes, and spoon on top.`,
  },
  {
    technique: "fried rice",
    title: "Turkey fried rice",
    own: ["turkey", "mangetout"],
    takes: [["poultry", "prawn", "chop", "steak", "mince"], ["rice"], ["quickVegetable", "greens"]],
    offer: { as: "fried rice", meals: ["lunch", "dinner"], cuisines: ["eastAsian"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "250 g long grain rice; 2 tbsp vegetable oil; 350 g turkey breast, diced; 150 g mangetout, sliced; 2 cloves garlic, chopped; 2 eggs, beaten; 3 tbsp soy sauce",
    tools: ["saucepan", "wok"],
    steps: `
      Boil the rice in a saucepan of water for 11 minutes. Drain, rinse under cold water and drain well.
      Heat the oil in a wok over high heat. Stir-fry the turkey for 4 to 6 minutes, until cooked through. Add the mangetout and garlic, and stir-fry for 2 minutes.
      Push everything aside, pour in the eggs and stir for 1 minute, until set.
      Add the rice and soy sauce. Stir-fry for 4 minutes, until piping hot.`,
  },
  {
    technique: "pilaf",
    title: "Hake and fennel rice",
    own: ["hake", "fennel", "allspice"],
    takes: [["fish", "prawn", "shellfish"], ["rice"], ["quickVegetable", "spice"]],
    needs: { liquidToRice: [1.2, 3.6], leastMinutes: 10 },
    minutes: 40,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 150 g fennel, diced; 1 tsp ground allspice; 300 g long grain rice; 600 ml stock; 1/2 tsp salt; 400 g hake, in chunks",
    tools: ["wide pan with a lid"],
    steps: `
      Heat the oil in a wide pan over medium heat. Cook the onion, garlic and fennel for 6 minutes.
      Stir in the allspice, rice, stock and salt, and bring to the boil. Cover and cook over low heat for 13 minutes.
      Lay the hake on top. Cover and cook for 7 minutes, until it is cooked through and the rice is tender.`,
  },
  {
    technique: "steamed rice",
    title: "Cardamom rice",
    own: ["cardamom"],
    takes: [["rice"], ["spice", "citrus", "softHerb"]],
    minutes: 25,
    serves: 4,
    ingredients:
      "300 g long grain rice, rinsed; 550 ml water; 1/2 tsp ground cardamom; 1/2 tsp salt",
    tools: ["saucepan with a lid"],
    steps: `
      Bring the rice, water, cardamom and salt to the boil in a saucepan.
      Cover and cook over low heat for 15 minutes, until the liquid is absorbed. Rest for 5 minutes, then fluff with a fork.`,
  },
  {
    technique: "rice bowl",
    title: "Turkey and mangetout rice bowls",
    own: ["turkey", "mangetout"],
    takes: [
      ["poultry", "mince", "steak", "tofu", "prawn", "fish"],
      ["rice"],
      ["quickVegetable", "greens"],
    ],
    offer: { as: "rice bowl", meals: ["lunch", "dinner"], cuisines: ["eastAsian"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "300 g long grain rice; 2 tbsp vegetable oil; 400 g turkey breast, sliced; 250 g mangetout, sliced; 2 cloves garlic, chopped; 3 tbsp soy sauce; 2 tsp sugar",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the rice in a saucepan of water for 12 minutes, then drain.
      Heat the oil in a frying pan over medium-high heat. Fry the turkey for 4 to 6 minutes, until cooked through, then lift out.
      Fry the mangetout and garlic for 4 minutes. Return the turkey, add the soy sauce and sugar, and toss for 1 minute.
      Spoon the rice into bowls and top with the turkey and mangetout.`,
  },
  {
    technique: "stirred meal",
    title: "Soft semolina",
    own: ["semolina"],
    takes: [["grain"]],
    minutes: 40,
    serves: 4,
    ingredients: "1 l water; 1 tsp salt; 200 g semolina; 40 g butter; 50 g parmesan, grated",
    tools: ["saucepan", "whisk"],
    steps: `
      Bring the water and salt to the boil in a saucepan. Whisk in the semolina in a thin stream.
      Cook over low heat for 30 minutes, stirring often, until thick and soft.
      Beat in the butter and parmesan.`,
  },
  {
    technique: "baked oats",
    title: "Baked oats with figs",
    own: ["figs"],
    takes: [["softFruit", "bakingFruit"], ["oats"], ["bakingNut", "sweetSpice"]],
    offer: { as: "baked oats", meals: ["breakfast"] },
    minutes: 45,
    serves: 4,
    ingredients:
      "200 g oats; 1 tsp baking powder; 3 tbsp sugar; 2 eggs; 400 ml milk; 200 g figs, chopped",
    tools: ["bowl", "baking dish"],
    steps: `
      Heat the oven to 180°C. Mix the oats, baking powder, sugar, eggs, milk and figs in a bowl.
      Pour into a lined baking dish. Bake for 35 minutes, until set and golden.`,
  },
  {
    technique: "soaked grain",
    title: "Couscous with radishes",
    own: ["radishes", "chervil"],
    takes: [["fineGrain"], ["saladVegetable"], ["bean", "crumblyCheese", "softHerb"]],
    offer: { as: "salad", meals: ["lunch", "packed"], cuisines: ["middleEastern", "european"] },
    minutes: 15,
    serves: 4,
    ingredients:
      "220 g couscous; 280 ml boiling water; 1/2 tsp salt; 3 tbsp olive oil; 2 tbsp lemon juice; 250 g radishes, diced; 2 tbsp chopped chervil",
    tools: ["bowl"],
    steps: `
      Put the couscous and water in a bowl. Cover and leave for 7 minutes, then fluff with a fork.
      Add the radishes, chervil, oil, lemon juice and salt, and toss.`,
  },
  {
    technique: "risotto",
    title: "Hake risotto",
    own: ["hake"],
    takes: [["fish", "prawn"], ["risottoRice"], ["quickVegetable", "citrus"]],
    needs: { liquidToRice: [2, 6], leastMinutes: 12 },
    minutes: 35,
    serves: 4,
    ingredients:
      "1.1 l vegetable stock; 2 tbsp olive oil; 1 onion, chopped; 300 g risotto rice; 350 g hake, in chunks; 40 g butter",
    tools: ["saucepan", "wide pan"],
    steps: `
      Keep the stock hot in a saucepan.
      Heat the oil in a wide pan over medium heat. Cook the onion for 8 minutes, until soft.
      Stir in the rice for 1 minute. Add the stock a ladle at a time, stirring, for 16 minutes.
      Add the hake and cook for 5 minutes, until it is cooked through and the rice is tender. Stir in the butter.`,
  },
  {
    technique: "pilaf",
    title: "Goat pilaf",
    own: ["goat"],
    takes: [["stewingMeat"], ["rice"], ["root", "spice"]],
    minutes: 120,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 550 g goat, cubed; 2 onions, sliced; 3 cloves garlic, chopped; 750 ml stock; 3/4 tsp salt; 300 g long grain rice, rinsed",
    tools: ["casserole pot"],
    steps: `
      Heat the oil in a casserole pot over medium-high heat. Brown the goat and onions for 10 minutes.
      Add the garlic, stock and salt. Cover tightly and simmer over low heat for 1 hour 15 minutes, until nearly tender.
      Stir in the rice. Cover and cook over low heat for 18 minutes, until the liquid is absorbed. Rest for 5 minutes.`,
  },
  {
    technique: "risotto",
    title: "Turkey and fennel risotto",
    own: ["turkey", "fennel"],
    takes: [["poultry", "sausage", "cured"], ["risottoRice"], ["quickVegetable"]],
    minutes: 45,
    serves: 4,
    ingredients:
      "1.1 l chicken stock; 2 tbsp olive oil; 350 g turkey breast, diced; 1 onion, chopped; 200 g fennel, sliced; 300 g risotto rice; 30 g butter; 50 g parmesan, grated",
    tools: ["saucepan", "wide pan"],
    steps: `
      Keep the stock hot in a saucepan.
      Heat the oil in a wide pan over medium heat. Fry the turkey, onion and fennel for 8 minutes. Stir in the rice for 1 minute.
      Add the stock a ladle at a time, stirring, for 20 minutes, until the rice is creamy and the turkey is cooked through.
      Take off the heat and stir in the butter and parmesan.`,
  },
  {
    technique: "rice balls",
    title: "Fried rice balls",
    own: ["fontina"],
    takes: [["meltingCheese"], ["risottoRice"]],
    minutes: 130,
    serves: 4,
    ingredients:
      "250 g risotto rice; 700 ml stock; 50 g parmesan, grated; 120 g fontina, cubed; 2 eggs, beaten; 120 g breadcrumbs; 1 l vegetable oil, for frying",
    tools: ["saucepan", "deep pan"],
    steps: `
      Simmer the rice and stock in a saucepan for 20 minutes, stirring, until thick and tender. Stir in the parmesan, spread on a plate and chill for 1 hour.
      Shape into balls, each around a piece of the fontina. Coat in the eggs, then the breadcrumbs.
      Heat the oil to 175°C in a deep pan, no more than a third full. Fry in batches for 5 minutes, until golden and hot through.`,
  },
  {
    technique: "tempered grain",
    title: "Spiced millet flakes",
    own: ["millet flakes"],
    takes: [["grain"], ["quickVegetable"]],
    minutes: 20,
    serves: 4,
    ingredients:
      "3 tbsp vegetable oil; 1 tsp mustard seeds; 1 onion, chopped; 1 green chilli, chopped; 200 g millet flakes; 600 ml water; 1 tsp salt; 1 tbsp lemon juice",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Fry the mustard seeds until they pop. Add the onion and chilli, and cook for 5 minutes.
      Stir in the millet flakes for 3 minutes. Gradually stir in the water and salt.
      Cover and cook over low heat for 4 minutes, until soft. Stir in the lemon juice.`,
  },
];
