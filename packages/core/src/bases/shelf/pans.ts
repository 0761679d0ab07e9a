import type { Base } from "../base";

export const PANS: Base[] = [
  {
    technique: "stir-fry",
    title: "Turkey and mangetout stir-fry",
    own: ["turkey", "mangetout"],
    takes: [
      ["poultry", "steak", "prawn", "tofu"],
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
      Heat the oil in a wok over high heat. Stir-fry the turkey for 4 to 6 minutes, until just cooked through, then lift it out.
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
    offer: { as: "pan-fried", meals: ["dinner"], cuisines: ["european"] },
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
    offer: { as: "seared", meals: ["dinner"], cuisines: ["european"] },
    minutes: 15,
    serves: 2,
    ingredients:
      "2 venison steaks; 1/2 tsp salt; 1 tbsp vegetable oil; 20 g butter; 1 tsp marjoram",
    tools: ["frying pan"],
    steps: `
      Pat the steaks dry and season with the salt.
      Heat the oil in a frying pan over high heat. Sear the steaks for 4 minutes on each side.
      Add the butter and marjoram, and baste for 1 minute. Rest for 5 minutes.`,
  },
  {
    technique: "pan-fried",
    title: "Pan-fried hake with samphire",
    own: ["hake", "samphire"],
    takes: [
      ["fish", "prawn"],
      ["greens", "quickVegetable"],
      ["citrus", "herb"],
    ],
    offer: { as: "pan-fried", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 20,
    serves: 4,
    ingredients:
      "4 hake fillets; 1/2 tsp salt; 2 tbsp olive oil; 20 g butter; 250 g samphire; 2 cloves garlic, sliced",
    tools: ["frying pan"],
    steps: `
      Pat the hake dry and season with the salt.
      Heat the oil in a frying pan over medium-high heat. Fry the hake for 4 minutes on each side, until cooked through. Lift onto plates.
      Add the butter, samphire and garlic to the pan and fry for 5 minutes, until tender. Serve with the hake.`,
  },
  {
    technique: "saute",
    title: "Garlicky chard",
    own: ["chard"],
    takes: [["greens", "quickVegetable"], ["bean"], ["chilli", "citrus"]],
    offer: { as: "saute", meals: ["lunch", "side"] },
    minutes: 15,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 3 cloves garlic, sliced; 500 g chard, chopped; 3 tbsp water; 1/2 tsp salt",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Fry the garlic for 1 minute.
      Add the chard, water and salt. Cook for 7 minutes, stirring, until tender.`,
  },
  {
    technique: "crumbed",
    title: "Turkey schnitzel",
    own: ["turkey"],
    takes: [
      ["poultry", "chop", "fish"],
      ["herb", "citrus"],
    ],
    offer: { as: "schnitzel", meals: ["dinner"], cuisines: ["european"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "4 turkey steaks; 1/2 tsp salt; 50 g plain flour; 2 eggs, beaten; 120 g breadcrumbs; 6 tbsp vegetable oil",
    tools: ["frying pan"],
    steps: `
      Flatten the turkey to 1 cm thick and season with the salt.
      Coat each piece in the flour, then the eggs, then the breadcrumbs.
      Heat the oil in a frying pan over medium heat. Fry the turkey for 5 minutes on each side, until golden and cooked through.`,
  },
  {
    technique: "battered",
    title: "Battered hake",
    own: ["hake"],
    takes: [["fish", "prawn", "roastingVegetable"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "150 g plain flour; 1 tsp baking powder; 1/2 tsp salt; 220 ml cold water; 1 l vegetable oil, for frying; 500 g hake, in strips",
    tools: ["bowl", "deep pan"],
    steps: `
      Whisk the flour, baking powder, salt and water in a bowl to make a batter.
      Heat the oil to 180°C in a deep pan, no more than a third full.
      Dip the hake in the batter and fry in batches for 6 minutes, until golden and cooked through. Drain well.`,
  },
  {
    technique: "burger",
    title: "Lamb burgers",
    own: ["lamb", "marjoram"],
    takes: [["mince"], ["herb", "spice", "meltingCheese"]],
    offer: { as: "burgers", meals: ["dinner"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "500 g lamb mince; 1 tsp marjoram; 1/2 tsp salt; 1 tbsp vegetable oil; 4 burger buns",
    tools: ["bowl", "frying pan"],
    steps: `
      Mix the mince, marjoram and salt in a bowl. Shape into patties 2 cm thick.
      Heat the oil in a frying pan over medium heat. Fry the patties for 6 minutes on each side, until cooked through.
      Serve in the buns.`,
  },
  {
    technique: "burger",
    title: "Borlotti burgers",
    own: ["borlotti beans", "marjoram"],
    takes: [["bean"], ["spice", "herb"]],
    offer: { as: "burgers", meals: ["lunch", "dinner"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "480 g tinned borlotti beans, drained; 60 g breadcrumbs; 2 cloves garlic, crushed; 1 tsp marjoram; 1/2 tsp salt; 2 tbsp vegetable oil; 4 burger buns",
    tools: ["bowl", "frying pan"],
    steps: `
      Mash the beans in a bowl. Mix in the breadcrumbs, garlic, marjoram and salt, and press into patties.
      Heat the oil in a frying pan over medium heat. Fry the patties for 4 minutes on each side, until crisp.
      Serve in the buns.`,
  },
  {
    technique: "meatballs",
    title: "Lamb meatballs",
    own: ["lamb", "marjoram"],
    takes: [["mince"], ["herb", "spice"]],
    offer: { as: "meatballs", meals: ["dinner"] },
    minutes: 40,
    needs: { leastMinutes: 8 },
    serves: 4,
    ingredients:
      "500 g lamb mince; 50 g breadcrumbs; 1 egg; 1 tsp marjoram; 1 tsp salt; 1 tbsp olive oil; 2 cloves garlic, chopped; 400 g tinned tomatoes",
    tools: ["bowl", "frying pan"],
    steps: `
      Mix the mince, breadcrumbs, egg, marjoram and salt in a bowl. Roll into small balls.
      Heat the oil in a frying pan over medium heat. Brown the meatballs for 8 minutes.
      Add the garlic and tomatoes. Cover and simmer for 15 minutes, until the meatballs are cooked through.`,
  },
  {
    technique: "potato cakes",
    title: "Haddock fishcakes",
    own: ["haddock"],
    takes: [["fish", "tinnedFish"], ["herb"]],
    offer: { as: "fishcakes", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 45,
    serves: 4,
    ingredients:
      "500 g potatoes, peeled and cubed; 350 g haddock; 1/2 tsp salt; 1 egg, beaten; 80 g breadcrumbs; 3 tbsp vegetable oil",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the potatoes in a saucepan of water for 10 minutes. Add the haddock and simmer for 5 minutes. Drain well.
      Mash together with the salt, cool, and shape into cakes. Dip in the egg, then the breadcrumbs.
      Heat the oil in a frying pan over medium heat. Fry the cakes for 4 minutes on each side, until golden.`,
  },
  {
    technique: "fritters",
    title: "Parsnip fritters",
    own: ["parsnip"],
    takes: [["fritterVegetable"], ["herb", "spice", "meltingCheese"]],
    offer: { as: "fritters", meals: ["breakfast", "lunch", "snack"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "120 g plain flour; 1 tsp baking powder; 1/2 tsp salt; 2 eggs; 80 ml milk; 300 g parsnips, grated; 3 tbsp vegetable oil",
    tools: ["bowl", "frying pan"],
    steps: `
      Whisk the flour, baking powder, salt, eggs and milk in a bowl. Stir in the parsnips.
      Heat the oil in a frying pan over medium heat.
      Fry spoonfuls of the batter for 4 minutes on each side, until golden and cooked through.`,
  },
  {
    technique: "hash",
    title: "Swede hash",
    own: ["swede", "chard"],
    takes: [["root"], ["cured", "sausage", "bean"], ["greens"]],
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
    technique: "tacos",
    title: "Pinto bean tacos",
    own: ["pinto beans", "radishes"],
    takes: [["bean"], ["wrap"], ["saladVegetable", "citrus"]],
    offer: { as: "tacos", meals: ["lunch", "dinner"], cuisines: ["latin"] },
    minutes: 20,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, chopped; 2 tsp ground cumin; 480 g tinned pinto beans, drained; 1/2 tsp salt; 8 small tortillas; 100 g radishes, sliced",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Cook the onion for 5 minutes.
      Add the cumin, beans and salt. Cook for 5 minutes, crushing the beans lightly.
      Warm the tortillas in a dry pan for 20 seconds on each side.
      Fill them with the beans and top with the radishes.`,
  },
  {
    technique: "tacos",
    title: "Turkey tacos",
    own: ["turkey", "radishes"],
    takes: [["poultry", "fish", "prawn", "steak", "mince"], ["wrap"], ["saladVegetable", "citrus"]],
    offer: { as: "tacos", meals: ["dinner"], cuisines: ["latin"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "450 g turkey breast, in strips; 2 tsp ground cumin; 1/2 tsp salt; 2 tbsp vegetable oil; 1 onion, sliced; 8 small tortillas; 100 g radishes, sliced",
    tools: ["frying pan"],
    steps: `
      Toss the turkey with the cumin and salt.
      Heat the oil in a frying pan over medium-high heat. Fry the onion and turkey for 8 minutes, until cooked through.
      Warm the tortillas in a dry pan for 20 seconds on each side.
      Fill them with the turkey and top with the radishes.`,
  },
  {
    technique: "toasted sandwich",
    title: "Artichoke quesadillas",
    own: ["artichoke"],
    takes: [["meltingCheese"], ["wrap"], ["bean", "ham"]],
    offer: { as: "quesadillas", meals: ["lunch", "snack"], cuisines: ["latin", "european"] },
    minutes: 15,
    serves: 2,
    ingredients:
      "2 large tortillas; 120 g cheese, grated; 100 g jarred artichokes, chopped; 2 tsp vegetable oil",
    tools: ["frying pan"],
    steps: `
      Cover half of each tortilla with the cheese and artichokes, and fold it over.
      Heat the oil in a frying pan over medium heat. Fry for 3 minutes on each side, until golden and melted.
      Cut into wedges.`,
  },
  {
    technique: "sandwich",
    title: "Pastrami and radish sandwiches",
    own: ["pastrami", "radishes"],
    takes: [["ham", "tinnedFish", "meltingCheese"], ["bread"], ["saladVegetable"]],
    offer: { as: "sandwiches", meals: ["lunch", "packed"], cuisines: ["european"] },
    minutes: 10,
    serves: 2,
    ingredients: "4 slices bread; 20 g butter; 100 g pastrami; 60 g radishes, sliced",
    tools: ["knife"],
    steps: `
      Spread the bread with the butter.
      Layer the pastrami and radishes on half of the slices.
      Top with the other slices and cut in half.`,
  },
  {
    technique: "wrap",
    title: "Pastrami and radish wraps",
    own: ["pastrami", "radishes"],
    takes: [["ham", "tinnedFish", "bean", "meltingCheese"], ["wrap"], ["saladVegetable"]],
    offer: { as: "wraps", meals: ["lunch", "packed"] },
    minutes: 10,
    serves: 2,
    ingredients: "2 large tortillas; 60 g cream cheese; 100 g pastrami; 80 g radishes, sliced",
    tools: ["knife"],
    steps: `
      Spread the tortillas with the cream cheese.
      Lay the pastrami and radishes down the middle.
      Fold in the ends, roll up tightly and cut in half.`,
  },
  {
    technique: "sandwich",
    title: "Seared turkey sandwiches",
    own: ["turkey", "radishes"],
    takes: [
      ["poultry", "steak", "chop", "sausage", "cured", "fish"],
      ["bread"],
      ["saladVegetable"],
    ],
    minutes: 20,
    serves: 2,
    ingredients:
      "1 tbsp vegetable oil; 200 g turkey breast, thinly sliced; 4 slices bread; 2 tbsp mayonnaise; 60 g radishes, sliced",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium-high heat. Fry the turkey for 4 minutes on each side, until cooked through.
      Spread the bread with the mayonnaise.
      Layer the turkey and radishes on half of the slices, and top with the rest.`,
  },
];
