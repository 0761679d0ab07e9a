import type { Base } from "../base";

export const COLD: Base[] = [
  {
    technique: "salad",
    title: "Radish and fennel salad",
    own: ["radishes", "fennel"],
    takes: [
      ["saladVegetable"],
      ["bean", "crumblyCheese", "tinnedFish", "ham", "saladVegetable"],
      ["softHerb", "dressing", "nut"],
    ],
    offer: {
      as: "salad",
      meals: ["lunch", "packed", "side"],
      cuisines: ["european", "middleEastern", "latin"],
    },
    minutes: 10,
    serves: 4,
    ingredients:
      "300 g radishes, chopped; 250 g fennel, thinly sliced; 3 tbsp olive oil; 1 tbsp vinegar; 1/4 tsp salt",
    tools: ["bowl"],
    steps: `
      Put the radishes and fennel in a bowl.
      Whisk the oil, vinegar and salt to make a dressing.
      Pour it over the salad and toss.`,
  },
  {
    technique: "salad",
    title: "Warm turkey and radish salad",
    own: ["turkey", "radishes"],
    takes: [
      ["poultry", "steak", "prawn", "tofu"],
      ["saladVegetable"],
      ["nut", "softHerb", "dressing"],
    ],
    offer: { as: "warm … salad", meals: ["lunch"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "450 g turkey breast, in strips; 1/2 tsp salt; 4 tbsp olive oil; 1 tbsp vinegar; 300 g radishes, sliced",
    tools: ["frying pan", "bowl"],
    steps: `
      Season the turkey with the salt. Heat a little of the oil in a frying pan over medium-high heat.
      Fry the turkey for 8 minutes, until cooked through.
      Whisk the rest of the oil with the vinegar in a bowl. Add the radishes and turkey, and toss.`,
  },
  {
    technique: "salad",
    title: "Boiled celeriac salad",
    own: ["celeriac"],
    takes: [["root"], ["herb"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "700 g celeriac, cubed; 4 tbsp mayonnaise; 1 tbsp vinegar; 1/2 tsp salt; 3 spring onions, sliced",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the celeriac in a saucepan of water for 12 minutes, until tender. Drain and cool.
      Mix the mayonnaise, vinegar and salt in a bowl.
      Fold in the celeriac and spring onions.`,
  },
  {
    technique: "dip",
    title: "Crushed broad bean dip",
    own: ["broad beans"],
    takes: [["bean"], ["citrus"], ["spice", "herb", "dressing"]],
    offer: { as: "dip", meals: ["snack", "side"] },
    minutes: 10,
    serves: 4,
    ingredients:
      "350 g cooked broad beans; 1 clove garlic, crushed; 2 tbsp lemon juice; 1 tbsp olive oil; 1/2 tsp salt",
    tools: ["bowl", "fork"],
    steps: `
      Mash the broad beans in a bowl with a fork.
      Stir in the garlic, lemon juice, oil and salt.`,
  },
  {
    technique: "blended sauce",
    title: "Sorrel sauce",
    own: ["sorrel"],
    takes: [["herb", "greens"], ["nut"]],
    minutes: 10,
    serves: 4,
    ingredients: "60 g sorrel; 1 clove garlic; 90 ml olive oil; 1 tbsp lemon juice; 1/4 tsp salt",
    tools: ["blender"],
    steps: `
      Blend the sorrel, garlic, oil, lemon juice and salt until nearly smooth.
      Serve at once, or keep in the fridge for up to 3 days.`,
  },
  {
    technique: "pickle",
    title: "Quick pickled radishes",
    own: ["radishes"],
    takes: [["saladVegetable"], ["spice"]],
    minutes: 75,
    serves: 8,
    isBatch: true,
    ingredients:
      "300 g radishes, thinly sliced; 150 ml vinegar; 150 ml water; 2 tbsp sugar; 1 tsp salt",
    tools: ["saucepan", "jar"],
    steps: `
      Pack the radishes into a clean jar.
      Boil the vinegar, water, sugar and salt in a saucepan for 1 minute, then pour it over.
      Cool for 1 hour. Keep in the fridge for up to 2 weeks.`,
  },
  {
    technique: "smoothie",
    title: "Fig smoothie",
    own: ["figs"],
    takes: [["softFruit"], ["softFruit"]],
    offer: { as: "smoothie", meals: ["breakfast", "drink"] },
    minutes: 5,
    serves: 2,
    ingredients: "250 g figs; 150 g plain yoghurt; 250 ml milk",
    tools: ["blender"],
    steps: `
      Put the figs, yoghurt and milk in a blender.
      Blend for 1 minute, until smooth, and pour into glasses.`,
  },
  {
    technique: "drink",
    title: "Grapefruit cooler",
    own: ["grapefruit"],
    takes: [["citrus", "softFruit"]],
    offer: { as: "cooler", meals: ["drink"] },
    minutes: 10,
    serves: 4,
    ingredients: "60 g sugar; 100 ml hot water; 200 ml grapefruit juice; 600 ml cold water",
    tools: ["jug"],
    steps: `
      Stir the sugar into the hot water in a jug until it dissolves.
      Add the grapefruit juice and cold water, stir and pour into glasses.`,
  },
  {
    technique: "slaw",
    title: "Creamy kohlrabi salad",
    own: ["kohlrabi", "radishes"],
    takes: [["saladVegetable"], ["saladVegetable", "bakingFruit", "tinnedFish"], ["nut"]],
    minutes: 10,
    serves: 4,
    ingredients:
      "5 tbsp mayonnaise; 1 tbsp lemon juice; 1/4 tsp salt; 350 g kohlrabi, shredded; 150 g radishes, thinly sliced",
    tools: ["bowl"],
    steps: `
      Mix the mayonnaise, lemon juice and salt in a bowl to make a dressing.
      Add the kohlrabi and radishes, and toss.`,
  },
  {
    technique: "composed salad",
    title: "Salad with boiled eggs and mangetout",
    own: ["mangetout", "radishes"],
    takes: [["quickVegetable"], ["saladVegetable"], ["tinnedFish", "ham"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "4 eggs; 200 g mangetout, trimmed; 4 tbsp olive oil; 1 1/2 tbsp vinegar; 1/4 tsp salt; 150 g lettuce, torn; 250 g radishes, quartered",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the eggs in a saucepan of water for 5 minutes. Add the mangetout and boil for 4 minutes more. Cool in cold water, then peel and quarter the eggs.
      Whisk the oil, vinegar and salt in a bowl.
      Add the lettuce, mangetout and radishes, and toss. Top with the eggs.`,
  },
  {
    technique: "blended dip",
    title: "Smooth borlotti dip",
    own: ["borlotti beans", "marjoram"],
    takes: [["bean"], ["dressing"], ["spice", "herb"]],
    offer: { as: "dip", meals: ["snack", "side"] },
    minutes: 10,
    serves: 4,
    ingredients:
      "250 g tinned borlotti beans, drained; 1 clove garlic; 2 tbsp lemon juice; 2 tbsp olive oil; 3 tbsp water; 1/2 tsp marjoram; 1/2 tsp salt",
    tools: ["blender"],
    steps: `
      Put the borlotti beans, garlic, lemon juice, oil, water, marjoram and salt in a blender.
      Blend for 2 minutes, until smooth, and spoon into a bowl.`,
  },
  {
    technique: "stirred dip",
    title: "Radish yoghurt",
    own: ["radishes", "chervil"],
    takes: [["saladVegetable"], ["softHerb", "spice"]],
    minutes: 10,
    serves: 4,
    ingredients:
      "200 g radishes, grated; 300 g Greek yoghurt; 1 tbsp chopped chervil; 1/4 tsp salt",
    tools: ["grater", "bowl"],
    steps: `
      Squeeze the radishes dry in a clean towel.
      Mix the radishes, yoghurt, chervil and salt in a bowl.`,
  },
  {
    technique: "roast dip",
    title: "Roast marrow dip",
    own: ["marrow", "marjoram"],
    takes: [
      ["roastingVegetable", "root"],
      ["dressing", "spice"],
    ],
    minutes: 60,
    serves: 4,
    ingredients:
      "700 g marrow; 1 clove garlic, crushed; 2 tbsp lemon juice; 2 tbsp olive oil; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["baking tray", "bowl"],
    steps: `
      Heat the oven to 220°C. Prick the marrow and roast it whole on a baking tray for 45 minutes, until very soft. Cool.
      Scoop the flesh into a bowl and mash with the garlic, lemon juice, oil, marjoram and salt.`,
  },
  {
    technique: "fruit salad",
    title: "Fig and greengage salad",
    own: ["figs", "greengages"],
    takes: [["softFruit"], ["bakingFruit", "softFruit"]],
    offer: { as: "fruit salad", meals: ["breakfast", "pudding"] },
    minutes: 15,
    serves: 4,
    ingredients: "300 g figs; 300 g greengages, chopped; 2 tbsp lemon juice; 1 tbsp sugar",
    tools: ["bowl"],
    steps: `
      Put the figs and greengages in a bowl.
      Toss with the lemon juice and sugar, and leave for 10 minutes.`,
  },
  {
    technique: "hot drink",
    title: "Hot malted milk",
    own: ["malt extract"],
    takes: [["cocoa", "sweetSpice"]],
    minutes: 10,
    serves: 2,
    ingredients: "500 ml milk; 2 tbsp malt extract; 1 1/2 tbsp sugar",
    tools: ["saucepan", "whisk"],
    steps: `
      Whisk the milk, malt extract and sugar in a saucepan over medium heat for 5 minutes, until steaming.
      Pour into mugs.`,
  },
  {
    technique: "mulled",
    title: "Mulled grape juice",
    own: ["grape juice"],
    takes: [["citrus"], ["sweetSpice"]],
    minutes: 20,
    serves: 6,
    isBatch: true,
    ingredients:
      "750 ml grape juice; 1 orange, sliced; 2 cinnamon sticks; 4 whole cloves; 50 g sugar",
    tools: ["saucepan"],
    steps: `
      Warm the grape juice, orange, cinnamon, cloves and sugar in a saucepan over low heat for 15 minutes. Do not let it boil.
      Strain into mugs.`,
  },
];
