import type { Base } from "../base";

export const PANS: Base[] = [
  {
    technique: "stir-fry",
    title: "Turkey and mangetout stir-fry",
    own: ["turkey", "mangetout"],
    takes: [
      ["poultry", "steak", "chop", "prawn", "tofu"],
      ["quickVegetable", "greens"],
      ["nut", "chilli", "dressing"],
    ],
    offer: { as: "stir-fry", meals: ["lunch", "dinner"], cuisines: ["eastAsian"] },
    minutes: 20,
    needs: { leastMinutes: 3 },
    serves: 4,
    ingredients:
      "3 tbsp soy sauce; 2 tsp sugar; 4 tbsp water; 2 tbsp vegetable oil; 450 g turkey breast, thinly sliced; 300 g mangetout, sliced; 2 cloves garlic, chopped",
    tools: ["wok"],
    steps: `
      Stir the soy sauce, sugar and water together to make a sauce.
      Heat the oil in a wok over high heat. Stir-fry the turkey for 4 to 6 minutes, until just cooked through, then lift out.
      Add the mangetout and garlic, and stir-fry for 4 minutes.
      Return the turkey, pour in the sauce and toss for 1 minute.`,
  },
  {
    technique: "pan-fried",
    title: "Pan-fried turkey with marjoram",
    own: ["turkey", "marjoram"],
    takes: [
      ["poultry", "chop"],
      ["herb", "citrus"],
    ],
    offer: { as: "pan-fried …", meals: ["dinner"], cuisines: ["european"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "4 turkey steaks; 1/2 tsp salt; 1 tbsp olive oil; 20 g butter; 2 cloves garlic, chopped; 1 tsp marjoram",
    tools: ["frying pan"],
    steps: `
      Pat the turkey dry and season with the salt.
      Heat the oil in a frying pan over medium-high heat. Fry the turkey for 7 minutes on each side, until cooked through.
      Add the butter, garlic and marjoram, and baste for 1 minute. Rest for 3 minutes.`,
  },
  {
    technique: "pan-fried",
    title: "Seared venison with marjoram",
    own: ["venison", "marjoram"],
    takes: [["steak"], ["herb", "quickVegetable"]],
    offer: { as: "seared …", meals: ["dinner"], cuisines: ["european"] },
    minutes: 15,
    serves: 2,
    ingredients:
      "2 venison steaks; 1/2 tsp salt; 1 tbsp vegetable oil; 20 g butter; 1 tsp marjoram",
    tools: ["frying pan"],
    steps: `
      Pat the venison dry and season with the salt.
      Heat the oil in a frying pan over high heat. Sear the venison for 4 minutes on each side.
      Add the butter and marjoram, and baste for 1 minute. Rest for 5 minutes.`,
  },
  {
    technique: "pan-fried",
    title: "Pan-fried hake with samphire",
    own: ["hake", "samphire"],
    takes: [["fish"], ["greens", "quickVegetable"], ["citrus", "herb"]],
    offer: { as: "pan-fried …", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 20,
    serves: 4,
    ingredients:
      "4 hake fillets; 1/2 tsp salt; 2 tbsp olive oil; 20 g butter; 250 g samphire; 2 cloves garlic, sliced",
    tools: ["frying pan"],
    steps: `
      Pat the hake dry and season with the salt.
      Heat the oil in a frying pan over medium-high heat. Fry the hake for 4 minutes on each side, until cooked through. Lift onto plates.
      Fry the samphire for 5 minutes, until tender. Stir the butter and garlic in the pan for 1 minute, and spoon over the hake.`,
  },
  {
    technique: "saute",
    title: "Garlicky chard",
    own: ["chard"],
    takes: [["greens", "quickVegetable"], ["bean"], ["chilli", "citrus"]],
    offer: { as: "sautéed …", meals: ["lunch", "side"] },
    minutes: 15,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 3 cloves garlic, sliced; 400 g chard, chopped; 5 tbsp water; 1/2 tsp salt",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Fry the garlic for 1 minute.
      Add the chard, water and salt. Cover and cook for 8 minutes, stirring twice, until tender.`,
  },
  {
    technique: "hash",
    title: "Swede hash",
    own: ["swede", "chard"],
    takes: [["root"], ["cured", "bean"], ["greens"]],
    offer: { as: "hash", meals: ["breakfast", "lunch", "dinner"] },
    minutes: 30,
    needs: { leastMinutes: 8 },
    serves: 4,
    ingredients:
      "700 g swede, diced; 3 tbsp olive oil; 1 onion, chopped; 150 g chard, chopped; 1/2 tsp salt",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the swede in a saucepan of water for 7 minutes, then drain.
      Heat the oil in a frying pan over medium-high heat. Fry the onion and swede for 12 minutes, until golden.
      Add the chard and salt, and fry for 5 minutes, until everything is cooked through.`,
  },
  {
    technique: "grill",
    title: "Marjoram turkey skewers",
    own: ["turkey", "marjoram"],
    takes: [["poultry", "chop"], ["spice", "herb"], ["citrus"]],
    offer: { as: "skewers", meals: ["dinner"], cuisines: ["middleEastern", "european"] },
    minutes: 50,
    serves: 4,
    ingredients:
      "600 g turkey breast, cubed; 2 tbsp olive oil; 2 cloves garlic, crushed; 2 tsp marjoram; 1/2 tsp salt",
    tools: ["bowl", "skewers", "grill"],
    steps: `
      Mix the turkey, oil, garlic, marjoram and salt in a bowl. Chill for 30 minutes.
      Heat the grill to high. Thread the turkey onto skewers.
      Grill for 14 minutes, turning often, until browned and cooked through.`,
  },
  {
    technique: "stir-fry",
    title: "Mangetout stir-fry",
    own: ["mangetout", "baby corn"],
    takes: [
      ["quickVegetable", "greens", "roastingVegetable"],
      ["quickVegetable", "greens"],
      ["nut", "chilli"],
    ],
    offer: { as: "stir-fry", meals: ["lunch", "side"], cuisines: ["eastAsian"] },
    minutes: 15,
    serves: 4,
    ingredients:
      "2 tbsp soy sauce; 2 tsp sugar; 4 tbsp water; 2 tbsp vegetable oil; 350 g mangetout, sliced; 250 g baby corn, sliced; 2 cloves garlic, chopped",
    tools: ["wok"],
    steps: `
      Stir the soy sauce, sugar and water together to make a sauce.
      Heat the oil in a wok over high heat. Stir-fry the mangetout and baby corn for 6 minutes.
      Add the garlic and sauce, and toss for 2 minutes, until the vegetables are just tender.`,
  },
  {
    technique: "stir-fry",
    title: "Stir-fried lamb mince",
    own: ["lamb", "mangetout"],
    takes: [["mince"], ["quickVegetable", "greens"], ["chilli", "softHerb"]],
    minutes: 20,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 450 g lamb mince; 3 cloves garlic, chopped; 200 g mangetout, sliced; 2 tbsp soy sauce; 2 tsp sugar; 4 tbsp water",
    tools: ["wok"],
    steps: `
      Heat the oil in a wok over high heat. Fry the mince for 7 minutes, breaking it up, until browned and cooked through.
      Add the garlic and mangetout, and stir-fry for 2 minutes.
      Stir in the soy sauce, sugar and water, and simmer for 3 minutes.`,
  },
  {
    technique: "pan-fried",
    title: "Scallops with chervil",
    own: ["scallops", "chervil"],
    takes: [["prawn"], ["chilli", "softHerb", "citrus"]],
    offer: { as: "pan-fried …", meals: ["lunch"] },
    minutes: 10,
    serves: 4,
    ingredients:
      "1 tbsp olive oil; 500 g scallops; 1/4 tsp salt; 40 g butter; 3 cloves garlic, chopped; 1 tbsp chopped chervil",
    tools: ["frying pan"],
    steps: `
      Pat the scallops dry and season with the salt.
      Heat the oil in a frying pan over medium-high heat. Fry the scallops for 2 minutes on each side, until cooked through.
      Add the butter, garlic and chervil, and toss for 1 minute.`,
  },
  {
    technique: "pan sauce",
    title: "Turkey in chervil cream",
    own: ["turkey", "fennel", "chervil"],
    takes: [
      ["poultry", "chop"],
      ["quickVegetable", "greens"],
      ["herb", "dressing"],
    ],
    offer: { as: "creamy …", meals: ["dinner"], cuisines: ["european"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "4 turkey steaks; 1/2 tsp salt; 2 tbsp olive oil; 200 g fennel, sliced; 1 onion, finely chopped; 150 ml stock; 150 ml cream; 1 tsp chervil",
    tools: ["frying pan"],
    steps: `
      Season the turkey with the salt. Heat the oil in a frying pan over medium-high heat. Fry the turkey for 5 minutes on each side, then lift out.
      Add the onion and fennel, and cook over medium heat for 6 minutes.
      Stir in the stock, cream and chervil. Return the turkey and simmer gently for 8 minutes, until cooked through.`,
  },
  {
    technique: "pan sauce",
    title: "Venison in chervil cream",
    own: ["venison", "fennel", "chervil"],
    takes: [["steak"], ["quickVegetable"], ["herb", "dressing"]],
    minutes: 25,
    serves: 4,
    ingredients:
      "500 g venison steak; 1/2 tsp salt; 2 tbsp olive oil; 250 g fennel, sliced; 1 onion, finely chopped; 150 ml stock; 150 ml cream; 1 tsp chervil",
    tools: ["frying pan"],
    steps: `
      Season the venison with the salt. Heat the oil in a frying pan over high heat. Sear the venison for 5 minutes, turning once, then lift out.
      Add the onion and fennel, and cook over medium heat for 7 minutes.
      Add the stock and chervil, and simmer for 3 minutes. Stir in the cream, return the venison and warm gently for 2 minutes.`,
  },
  {
    technique: "pan sauce",
    title: "Fennel in chervil cream",
    own: ["fennel", "chervil"],
    takes: [
      ["quickVegetable", "greens", "bean"],
      ["herb", "dressing"],
    ],
    minutes: 25,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, finely chopped; 600 g fennel, sliced; 150 ml vegetable stock; 1 tsp chervil; 1/2 tsp salt; 150 ml cream",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium-high heat. Cook the onion and fennel for 10 minutes, until tender.
      Add the stock, chervil and salt, and simmer for 4 minutes.
      Stir in the cream and warm gently for 2 minutes.`,
  },
  {
    technique: "pan sauce",
    title: "Hake in chervil cream",
    own: ["hake", "samphire", "chervil"],
    takes: [["fish", "prawn"], ["greens"], ["herb", "dressing", "citrus"]],
    minutes: 20,
    serves: 4,
    ingredients:
      "4 hake fillets; 1/2 tsp salt; 2 tbsp olive oil; 2 cloves garlic, chopped; 100 g samphire; 200 ml cream; 1 tsp chervil",
    tools: ["frying pan"],
    steps: `
      Season the hake with the salt. Heat the oil in a frying pan over medium-high heat. Fry the hake for 3 minutes on each side, then lift out.
      Add the garlic and samphire, and cook over medium heat for 1 minute.
      Stir in the cream and chervil. Return the hake and simmer gently for 3 minutes, until cooked through.`,
  },
  {
    technique: "glazed",
    title: "Treacle-glazed turkey",
    own: ["turkey", "treacle"],
    takes: [
      ["poultry", "chop", "tofu"],
      ["chilli", "citrus"],
    ],
    minutes: 25,
    serves: 4,
    ingredients:
      "3 tbsp soy sauce; 3 tbsp treacle; 4 tbsp water; 3 cloves garlic, chopped; 1 tbsp vegetable oil; 600 g boneless turkey thighs",
    tools: ["frying pan"],
    steps: `
      Stir the soy sauce, treacle, water and garlic together to make a sauce.
      Heat the oil in a frying pan over medium heat. Fry the turkey for 7 minutes on each side, until golden and cooked through.
      Pour in the sauce and simmer for 3 minutes, turning, until sticky.`,
  },
  {
    technique: "glazed",
    title: "Treacle-glazed hake",
    own: ["hake", "treacle"],
    takes: [
      ["fish", "prawn"],
      ["chilli", "citrus"],
    ],
    minutes: 15,
    serves: 4,
    ingredients:
      "3 tbsp soy sauce; 2 tbsp treacle; 3 tbsp water; 2 cloves garlic, chopped; 1 tbsp vegetable oil; 4 hake fillets",
    tools: ["frying pan"],
    steps: `
      Stir the soy sauce, treacle, water and garlic together to make a sauce.
      Heat the oil in a frying pan over medium heat. Fry the hake for 3 minutes on each side.
      Pour in the sauce and simmer for 2 minutes, basting, until sticky and cooked through.`,
  },
  {
    technique: "glazed",
    title: "Treacle-glazed turnips",
    own: ["turnips", "treacle"],
    takes: [["root"], ["herb"]],
    minutes: 25,
    serves: 4,
    ingredients: "600 g turnips, sliced; 30 g butter; 2 tbsp treacle; 1/4 tsp salt",
    tools: ["saucepan"],
    steps: `
      Boil the turnips in a saucepan of water for 7 minutes, until nearly tender, then drain.
      Add the butter, treacle and salt. Cook over medium heat for 5 minutes, tossing, until glossy and tender.`,
  },
  {
    technique: "boiled",
    title: "Buttered mangetout",
    own: ["mangetout"],
    takes: [
      ["quickVegetable", "greens"],
      ["citrus", "herb", "nut"],
    ],
    minutes: 10,
    serves: 4,
    ingredients: "500 g mangetout, trimmed; 20 g butter; 1/4 tsp salt",
    tools: ["saucepan with a lid"],
    steps: `
      Bring 2 cm of water to the boil in a saucepan. Add the mangetout, cover and steam for 5 minutes, until just tender.
      Drain, then toss with the butter and salt.`,
  },
  {
    technique: "glazed",
    title: "Treacle-glazed marrow",
    own: ["marrow", "treacle"],
    takes: [
      ["roastingVegetable", "quickVegetable"],
      ["chilli", "nut"],
    ],
    minutes: 40,
    serves: 4,
    ingredients:
      "800 g marrow, in thick slices; 3 tbsp vegetable oil; 3 tbsp treacle; 2 tbsp water",
    tools: ["baking tray"],
    steps: `
      Heat the oven to 200°C. Toss the marrow with the oil on a lined baking tray, and roast for 25 minutes.
      Stir the treacle and water together and brush it on. Roast for 8 minutes, until sticky and tender.`,
  },
  {
    technique: "pan-fried",
    title: "Chipolatas in onion gravy",
    own: ["chipolatas"],
    takes: [["sausage"], ["herb", "dressing"]],
    minutes: 35,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 8 chipolatas; 2 onions, sliced; 1 1/2 tbsp plain flour; 400 ml stock",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Fry the chipolatas for 12 minutes, turning often, then lift them out.
      Cook the onions for 10 minutes, until golden. Stir in the flour, then the stock.
      Return the chipolatas and simmer for 8 minutes, until cooked through.`,
  },
  {
    technique: "riced",
    title: "Riced fennel",
    own: ["fennel"],
    takes: [
      ["roastingVegetable", "quickVegetable"],
      ["softHerb", "spice"],
    ],
    minutes: 15,
    serves: 4,
    ingredients: "700 g fennel; 2 tbsp olive oil; 1/2 tsp salt",
    tools: ["food processor", "frying pan"],
    steps: `
      Pulse the fennel in a food processor to small grains.
      Heat the oil in a frying pan over medium-high heat. Fry the fennel with the salt for 6 minutes, until tender.`,
  },
  {
    technique: "crisp stir-fry",
    title: "Crisp venison in plum sauce",
    own: ["venison", "plum sauce", "mangetout"],
    takes: [["steak", "poultry", "chop", "tofu", "prawn"], ["quickVegetable"], ["chilli"]],
    minutes: 25,
    serves: 4,
    ingredients:
      "450 g venison steak, in thin strips; 4 tbsp cornflour; 1/2 tsp salt; 6 tbsp vegetable oil; 150 g mangetout, sliced; 2 cloves garlic, chopped; 5 tbsp plum sauce",
    tools: ["bowl", "wok"],
    steps: `
      Toss the venison with the cornflour and salt in a bowl.
      Heat the oil in a wok over high heat. Fry the venison in two batches for 6 minutes each, until crisp and cooked through. Lift it out and pour off most of the oil.
      Stir-fry the mangetout and garlic for 2 minutes. Add the venison and plum sauce, and toss for 1 minute.`,
  },
];
