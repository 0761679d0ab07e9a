import type { Base } from "../base";

export const SANDWICHES: Base[] = [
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
      Add the cumin, pinto beans and salt. Cook for 5 minutes, crushing the pinto beans lightly.
      Warm the tortillas in a dry pan for 20 seconds on each side.
      Fill them with the pinto beans. Top with the radishes.`,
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
      Fill them with the mixture. Top with the radishes.`,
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
  {
    technique: "toastie",
    title: "Artichoke toasties",
    own: ["artichoke"],
    takes: [["meltingCheese"], ["bread"], ["ham", "tinnedFish", "tomato"]],
    offer: { as: "toasties", meals: ["lunch", "snack"], cuisines: ["european"] },
    minutes: 15,
    serves: 2,
    ingredients:
      "4 slices bread; 25 g butter, softened; 120 g cheese, grated; 100 g jarred artichokes",
    tools: ["frying pan"],
    steps: `
      Spread one side of each slice of bread with the butter.
      Sandwich the cheese and artichokes between them, buttered sides out.
      Fry in a frying pan over medium-low heat for 4 minutes on each side, until golden and melted.`,
  },
  {
    technique: "toasted sandwich",
    title: "Turkey quesadillas",
    own: ["turkey"],
    takes: [
      ["poultry", "mince", "steak", "prawn", "quickVegetable", "greens"],
      ["wrap"],
      ["meltingCheese"],
    ],
    minutes: 25,
    serves: 2,
    ingredients:
      "1 tbsp vegetable oil; 200 g turkey breast, thinly sliced; 1/4 tsp salt; 2 large tortillas; 120 g cheese, grated",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium-high heat. Fry the turkey with the salt for 7 minutes, until cooked through.
      Cover half of each tortilla with the turkey and cheese, and fold it over.
      Wipe the pan. Toast the tortillas over medium heat for 2 minutes on each side, until golden. Cut into wedges.`,
  },
  {
    technique: "topped toast",
    title: "Radishes on toast",
    own: ["radishes", "chervil"],
    takes: [["saladVegetable"], ["bread"], ["softHerb", "chilli", "citrus"]],
    minutes: 10,
    serves: 2,
    ingredients:
      "250 g radishes, diced; 1 tbsp olive oil; 1 tbsp chopped chervil; 1/4 tsp salt; 4 slices bread",
    tools: ["bowl", "toaster"],
    steps: `
      Mix the radishes, oil, chervil and salt in a bowl, crushing lightly.
      Toast the bread for 3 minutes, until golden.
      Pile the mixture on the bread.`,
  },
  {
    technique: "hot toast",
    title: "Fried fennel on toast",
    own: ["fennel", "chervil"],
    takes: [["quickVegetable", "greens", "bean", "tinnedFish"], ["bread"], ["herb"]],
    offer: { as: "toast", meals: ["breakfast", "lunch"], cuisines: ["european"] },
    minutes: 15,
    serves: 2,
    ingredients:
      "20 g butter; 250 g fennel, sliced; 1 clove garlic, chopped; 1 tsp chervil; 1/4 tsp salt; 2 slices bread",
    tools: ["frying pan", "toaster"],
    steps: `
      Melt the butter in a frying pan over medium heat. Cook the fennel, garlic, chervil and salt for 7 minutes, until tender.
      Toast the bread for 3 minutes, and pile the fennel on top.`,
  },
  {
    technique: "baked bread",
    title: "Baguette with chervil butter",
    own: ["chervil"],
    takes: [["bread"], ["herb", "meltingCheese"]],
    minutes: 20,
    serves: 4,
    isBatch: true,
    ingredients: "1 baguette; 80 g butter, softened; 1 tbsp chopped chervil; 1/4 tsp salt",
    tools: ["bowl", "foil"],
    steps: `
      Heat the oven to 200°C. Mash the butter, chervil and salt in a bowl.
      Cut deep slits in the baguette and spread the butter in them.
      Wrap in foil and bake for 10 minutes. Unwrap and bake for 5 minutes, until crisp.`,
  },
  {
    technique: "wrap",
    title: "Seared turkey wraps",
    own: ["turkey", "radishes", "marjoram"],
    takes: [["poultry", "steak", "prawn", "fish", "tofu"], ["wrap"], ["saladVegetable"]],
    offer: { as: "wraps", meals: ["lunch"] },
    minutes: 20,
    serves: 2,
    ingredients:
      "1 tbsp vegetable oil; 250 g turkey breast, in strips; 1 tsp marjoram; 1/4 tsp salt; 2 large tortillas; 3 tbsp plain yoghurt; 80 g radishes, sliced",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium-high heat. Fry the turkey with the marjoram and salt for 8 minutes, until cooked through.
      Spread the tortillas with the yoghurt. Lay the turkey and radishes down the middle.
      Fold in the ends, roll up tightly and cut in half.`,
  },
  {
    technique: "burrito",
    title: "Turkey and rice parcels",
    own: ["turkey"],
    takes: [["poultry", "mince", "steak", "bean"], ["wrap"], ["rice"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "150 g long grain rice; 1 tbsp vegetable oil; 1 onion, chopped; 450 g turkey breast, in strips; 2 tsp ground cumin; 1/2 tsp salt; 200 g salsa; 4 large tortillas; 100 g cheese, grated",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the rice in a saucepan of water for 12 minutes, then drain.
      Heat the oil in a frying pan over medium-high heat. Fry the onion and turkey for 8 minutes, until cooked through. Stir in the cumin, salt, salsa and rice for 2 minutes.
      Warm the tortillas in a dry pan. Top with the mixture and cheese, fold in the ends and roll up.`,
  },
  {
    technique: "rolled bake",
    title: "Baked turkey tortillas",
    own: ["turkey"],
    takes: [["poultry", "mince", "bean"], ["wrap"], ["meltingCheese"]],
    offer: { as: "enchiladas", meals: ["dinner"], cuisines: ["latin"] },
    minutes: 50,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, chopped; 480 g turkey breast, in strips; 2 tsp ground cumin; 1 tsp chilli powder; 1/2 tsp salt; 500 g passata; 8 small tortillas; 150 g cheese, grated",
    tools: ["frying pan", "baking dish"],
    steps: `
      Heat the oven to 190°C. Heat the oil in a frying pan over medium-high heat. Fry the onion and turkey for 8 minutes, until cooked through.
      Stir in the cumin, chilli powder, salt and half of the passata, and simmer for 3 minutes.
      Roll the mixture up in the tortillas and lay them in a baking dish. Top with the rest of the passata and the cheese.
      Bake for 20 minutes, until bubbling.`,
  },
  {
    technique: "loaded",
    title: "Tortilla chips under cheese",
    own: ["artichoke"],
    takes: [["bean", "ham"], ["meltingCheese"]],
    minutes: 15,
    serves: 4,
    ingredients:
      "200 g tortilla chips; 200 g jarred artichokes, drained; 200 g cheese, grated; 200 g salsa",
    tools: ["baking tray"],
    steps: `
      Heat the oven to 200°C. Spread the tortilla chips on a baking tray and scatter with the artichokes and cheese.
      Bake for 8 minutes, until melted. Spoon the salsa over the top.`,
  },
  {
    technique: "rice paper rolls",
    title: "Radish rice paper rolls",
    own: ["radishes", "chervil"],
    takes: [["saladVegetable"], ["softHerb"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "80 g rice vermicelli; 12 rice paper wrappers; 250 g radishes, cut into matchsticks; 2 tbsp chervil; 4 tbsp sweet chilli sauce",
    tools: ["bowl"],
    steps: `
      Soak the vermicelli in a bowl of boiling water for 5 minutes. Drain and cool under cold water.
      Dip each wrapper in warm water for 15 seconds. Top with the vermicelli, radishes and chervil, fold in the sides and roll up.
      Serve with the sweet chilli sauce.`,
  },
  {
    technique: "filled roll",
    title: "Venison and onion rolls",
    own: ["venison", "fennel"],
    takes: [
      ["steak", "chop", "poultry", "sausage", "tofu"],
      ["quickVegetable", "saladVegetable"],
      ["meltingCheese"],
    ],
    minutes: 25,
    serves: 4,
    ingredients:
      "2 tbsp vegetable oil; 1 onion, sliced; 150 g fennel, sliced; 450 g venison steak, thinly sliced; 1/2 tsp salt; 4 long bread rolls, split; 3 tbsp mayonnaise",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium-high heat. Fry the onion and fennel for 6 minutes.
      Add the venison and salt, and fry for 6 minutes, until cooked through.
      Pile it into the rolls and top with the mayonnaise.`,
  },
  {
    technique: "open burrito",
    title: "Turkey, bean and rice bowls",
    own: ["turkey"],
    takes: [["poultry", "mince", "steak", "tofu", "prawn"], ["rice"], ["saladVegetable"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "250 g long grain rice; 1 tbsp vegetable oil; 400 g turkey breast, in strips; 2 tsp ground cumin; 1/2 tsp salt; 240 g tinned black beans, drained; 200 g salsa; 1 avocado, sliced",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the rice in a saucepan of water for 12 minutes, then drain.
      Heat the oil in a frying pan over medium-high heat. Fry the turkey with the cumin and salt for 8 minutes, until cooked through. Add the beans and heat for 2 minutes.
      Spoon the rice into bowls. Top with the turkey, beans, salsa and avocado.`,
  },
];
